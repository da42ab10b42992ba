import RNFS from 'react-native-fs';

import type { Logger } from '@app/services/logger';

/** An m4a file is a tree of boxes, and each starts with its size and a four-letter name. */
const HEADER_BYTES = 8;
/** A size of 1 means that the real size follows the name, in eight bytes. */
const EXTENDED_SIZE = 1;

/** Decodes only the requested bytes. Four base64 characters hold three bytes. */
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

/** Returns the offset of the contents of the next box with this name. */
function findBox(base64: string, name: string, from: number): number | null {
  let offset = from;
  while (readBytes(base64, offset + 4, 4) !== name) {
    let size = readNumber(base64, offset, 4);
    if (size === EXTENDED_SIZE)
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

  // The header holds a version and flags, two dates, units per second, and the length in units.
  const timeBytes = readNumber(base64, header, 1) === 1 ? 8 : 4;
  const afterDates = header + 4 + 2 * timeBytes;
  const unitsPerSecond = readNumber(base64, afterDates, 4);
  const units = readNumber(base64, afterDates + 4, timeBytes);
  if (units === 0 || unitsPerSecond === 0) return null;
  return Math.round((units / unitsPerSecond) * 1000);
}

/**
 * Resolves a recording's length in milliseconds, or null if the file is missing
 * or unfinished. The player cannot do this: it reports a length only while playing.
 */
export default async function measureRecording(
  path: string,
  log: Logger,
): Promise<number | null> {
  try {
    // This reads the whole file, because the library's partial `read` throws on iOS.
    return readDurationMs(await RNFS.readFile(path, 'base64'));
  } catch (error) {
    // The file is missing if the app was killed before the microphone opened.
    log.warn('Could not read a recording', error);
    return null;
  }
}
