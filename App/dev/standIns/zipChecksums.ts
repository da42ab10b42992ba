import { gzipSync } from 'fflate';

import type { Bytes } from './disk';

const DIRECTORY_END = 0x06054b50;

function viewOf(bytes: Bytes): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** fflate offers its CRC-32 only as the trailer of a gzip file. */
export function checksumOf(bytes: Bytes): number {
  const gzip = gzipSync(bytes, { level: 0 });
  return viewOf(gzip).getUint32(gzip.length - 8, true);
}

/** The checksums in a zip's central directory, which fflate does not read. */
export function listedChecksums(zip: Bytes): Set<number> {
  const view = viewOf(zip);
  const short = (offset: number): number => view.getUint16(offset, true);
  const long = (offset: number): number => view.getUint32(offset, true);

  let end = zip.length - 22;
  while (long(end) !== DIRECTORY_END) end -= 1;

  const checksums = new Set<number>();
  let entry = long(end + 16);
  for (let left = short(end + 10); left > 0; left -= 1) {
    checksums.add(long(entry + 16));
    // A header is followed by the entry's name, extra field and comment.
    entry += 46 + short(entry + 28) + short(entry + 30) + short(entry + 32);
  }
  return checksums;
}
