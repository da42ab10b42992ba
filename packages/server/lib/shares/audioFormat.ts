import { parseBuffer } from 'music-metadata';

const BOX_HEADER_BYTES = 8;
const MAX_BOXES = 1000;

/** A size of 0 means "to the end", and 1 that a 64-bit size follows the type. */
function boxSize(file: Buffer, offset: number): number {
  const size = file.readUInt32BE(offset);
  if (size === 0) return file.length - offset;
  if (size === 1) return Number(file.readBigUInt64BE(offset + 8));
  return size;
}

/** A file cut short keeps its metadata, but would play only part of a dose. */
function isWholeMp4(file: Buffer): boolean {
  const types: string[] = [];
  let offset = 0;
  while (offset < file.length && types.length < MAX_BOXES) {
    types.push(file.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES));
    offset += boxSize(file, offset);
  }
  return (
    offset === file.length && types[0] === 'ftyp' && types.includes('mdat')
  );
}

/** Goes by the bytes, since phones disagree on the part's content type. */
export async function isAacInMp4(file: Buffer): Promise<boolean> {
  try {
    if (!isWholeMp4(file)) return false;
    const { format } = await parseBuffer(file, 'audio/mp4', {
      skipCovers: true,
    });
    return format.codec === 'MPEG-4/AAC' && !format.hasVideo;
  } catch {
    return false;
  }
}
