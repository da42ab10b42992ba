import { type IAudioMetadata, parseBuffer } from 'music-metadata';

import { KB } from '../bytes';
import { HttpError } from '../http/httpError';

const BOX_HEADER_BYTES = 8;
const MAX_BOXES = 1000;
/** Five minutes need about 60 KB. The parser's work grows with this size. */
const MAX_METADATA_BYTES = 512 * KB;
/** Apple's Voice Memos leaves a few bytes after the last box. */
const MAX_TRAILING_BYTES = 64;
const NOT_AAC = 'audio: Not a whole AAC recording in MP4 (m4a).';

type Box = { type: string; size: number };

/**
 * An MP4 file is a sequence of boxes, each starting with its size and type.
 * Returns the boxes before the first incomplete one.
 */
function readCompleteBoxes(file: Buffer): Box[] {
  const boxes: Box[] = [];
  let rest = file;
  while (rest.length >= BOX_HEADER_BYTES && boxes.length < MAX_BOXES) {
    // A size of 0 means "to the end", and 1 that a 64-bit size follows the type.
    let size = rest.readUInt32BE(0) || rest.length;
    if (size === 1 && rest.length >= 16) size = Number(rest.readBigUInt64BE(8));
    if (size < BOX_HEADER_BYTES || size > rest.length) break;

    boxes.push({ type: rest.toString('latin1', 4, 8), size });
    rest = rest.subarray(size);
  }
  return boxes;
}

function totalSize(boxes: Box[]): number {
  return boxes.reduce((sum, box) => sum + box.size, 0);
}

/** Checks the bytes, because phones disagree on an m4a file's content type. */
export async function assertAacInMp4(file: Buffer): Promise<void> {
  // music-metadata accepts a truncated file, which could say only half a dose.
  const boxes = readCompleteBoxes(file);
  const metadata = boxes.filter(
    ({ type }) => type !== 'mdat' && type !== 'free',
  );
  const isComplete =
    boxes[0]?.type === 'ftyp' &&
    boxes.filter(box => box.type === 'moov').length === 1 &&
    boxes.some(box => box.type === 'mdat') &&
    file.length - totalSize(boxes) <= MAX_TRAILING_BYTES;
  if (!isComplete || totalSize(metadata) > MAX_METADATA_BYTES) {
    throw new HttpError(415, NOT_AAC);
  }

  let parsed: IAudioMetadata;
  try {
    parsed = await parseBuffer(file.subarray(0, totalSize(boxes)), 'audio/mp4');
  } catch (cause) {
    throw new HttpError(415, NOT_AAC, { cause });
  }
  if (parsed.format.codec !== 'MPEG-4/AAC' || parsed.format.hasVideo) {
    throw new HttpError(415, NOT_AAC);
  }
}
