import RNFS from 'react-native-fs';

/** An m4a file is a tree of boxes, each led by its size and a four-letter name. */
const HEADER_BYTES = 8;
/** This size says that the real one follows the name, in eight bytes. */
const SIZE_FOLLOWS = 1;

/** Decodes only the bytes asked for: four characters hold three bytes. */
function readBytes(base64: string, offset: number, length: number): string {
  const groups = base64.slice(
    Math.floor(offset / 3) * 4,
    Math.ceil((offset + length) / 3) * 4,
  );
  const skipped = offset % 3;
  return atob(groups).slice(skipped, skipped + length);
}

function readNumber(base64: string, offset: number, length: number): number {
  return [...readBytes(base64, offset, length)].reduce(
    (value, byte) => value * 256 + byte.charCodeAt(0),
    0,
  );
}

/** Where the contents of the next box with this name begin. */
function findBox(base64: string, name: string, from: number): number | null {
  let offset = from;
  while (readBytes(base64, offset + 4, 4) !== name) {
    let size = readNumber(base64, offset, 4);
    if (size === SIZE_FOLLOWS)
      size = readNumber(base64, offset + HEADER_BYTES, 8);
    if (size < HEADER_BYTES) return null;
    offset += size;
  }
  return offset + HEADER_BYTES;
}

function readDurationMs(base64: string): number | null {
  // A recorder writes the movie box last, so an unclosed file has none.
  const movie = findBox(base64, 'moov', 0);
  const header = movie === null ? null : findBox(base64, 'mvhd', movie);
  if (header === null) return null;

  // Version and flags, two dates, units a second, then the length in units.
  const timeBytes = readNumber(base64, header, 1) === 1 ? 8 : 4;
  const afterDates = header + 4 + 2 * timeBytes;
  const unitsPerSecond = readNumber(base64, afterDates, 4);
  const units = readNumber(base64, afterDates + 4, timeBytes);
  if (units === 0 || unitsPerSecond === 0) return null;
  return Math.round((units / unitsPerSecond) * 1000);
}

/** Reads the file's header, as the player tells a length only while it sounds. */
export default function measureRecording(path: string): Promise<number | null> {
  // The library's partial `read` throws on iOS.
  return RNFS.readFile(path, 'base64').then(readDurationMs, () => null);
}
