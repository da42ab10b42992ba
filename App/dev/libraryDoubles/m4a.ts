export function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

export function box(name: string, ...contents: Buffer[]): Buffer {
  const body = Buffer.concat(contents);
  return Buffer.concat([uint32(8 + body.length), Buffer.from(name), body]);
}

export const FILE_TYPE_BOX = box('ftyp', Buffer.from('M4A \0\0\0\0isom'));

export function movieBox(durationMs: number): Buffer {
  const versionAndDates = Buffer.alloc(12);
  return box(
    'moov',
    box('mvhd', versionAndDates, uint32(10_000), uint32(durationMs * 10)),
  );
}

/** While a recorder runs, its file has audio data without a size, and no header. */
export const UNCLOSED_M4A = Buffer.concat([
  FILE_TYPE_BOX,
  uint32(0),
  Buffer.from('mdat sound'),
]);

export function closedM4a(durationMs: number): Buffer {
  return Buffer.concat([
    FILE_TYPE_BOX,
    box('mdat', Buffer.from('sound')),
    movieBox(durationMs),
  ]);
}
