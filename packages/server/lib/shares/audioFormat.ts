import { parseBuffer } from 'music-metadata';

import { KB } from '../http/body';

const MAX_BOXES = 1000;
/** Five minutes need about 60 KB. The parser's work grows with this size. */
const MAX_METADATA_BYTES = 512 * KB;
const UNPARSED_BOXES = ['mdat', 'free'];
const MP3_CODECS = [0x69, 0x6b];

type Box = { type: string; size: number };

/** A size of 0 means "to the end", and 1 that a 64-bit size follows the type. */
function boxSize(file: Buffer, offset: number): number {
  const size = file.readUInt32BE(offset);
  if (size === 0) return file.length - offset;
  if (size === 1) return Number(file.readBigUInt64BE(offset + 8));
  return size;
}

/** An MP4 file is a row of boxes. Each begins with its size and its type. */
function topLevelBoxes(file: Buffer): Box[] {
  const boxes: Box[] = [];
  let offset = 0;
  while (offset < file.length && boxes.length < MAX_BOXES) {
    const size = boxSize(file, offset);
    boxes.push({ type: file.toString('latin1', offset + 4, offset + 8), size });
    offset += size;
  }
  return boxes;
}

function totalSize(boxes: Box[]): number {
  return boxes.reduce((sum, box) => sum + box.size, 0);
}

/** The parser accepts a file cut short, which would say only part of a dose. */
function isWholeMp4(file: Buffer): boolean {
  const boxes = topLevelBoxes(file);
  const metadata = boxes.filter(box => !UNPARSED_BOXES.includes(box.type));
  return (
    boxes[0]?.type === 'ftyp' &&
    boxes.filter(box => box.type === 'moov').length === 1 &&
    boxes.some(box => box.type === 'mdat') &&
    totalSize(boxes) === file.length &&
    totalSize(metadata) <= MAX_METADATA_BYTES
  );
}

/** Skips a descriptor's tag and its length, whose last byte is below 0x80. */
function descriptorBody(file: Buffer, start: number): number {
  let at = start + 1;
  while (file.readUInt8(at) >= 0x80) at += 1;
  return at + 1;
}

/**
 * The parser calls MP3 in MP4 "AAC" too. The `esds` box tells them apart: its
 * stream descriptor has three bytes, then a descriptor that names the codec.
 */
function holdsMp3(file: Buffer): boolean {
  const stream = descriptorBody(file, file.indexOf('esds\0\0\0\0') + 8);
  return MP3_CODECS.includes(file.readUInt8(descriptorBody(file, stream + 3)));
}

/** Goes by the bytes, since phones disagree on the part's content type. */
export async function isAacInMp4(file: Buffer): Promise<boolean> {
  try {
    if (!isWholeMp4(file)) return false;
    const { format } = await parseBuffer(file, 'audio/mp4');
    return format.codec === 'MPEG-4/AAC' && !format.hasVideo && !holdsMp3(file);
  } catch {
    return false;
  }
}
