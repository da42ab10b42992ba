import type { NdefRecord } from './tag';

/** Type name formats: what a record's `type` means. */
export const TNF = {
  empty: 0,
  wellKnown: 1,
  mime: 2,
  absoluteUri: 3,
  external: 4,
  nextChunk: 6,
} as const;

const LAST_RECORD = 0x40;
const SHORT_RECORD = 0x10;
const HAS_ID = 0x08;
const TNF_BITS = 0x07;

/** Reads the whole records of an NDEF message. A cut-off record is left out. */
export function parseMessage(bytes: number[]): NdefRecord[] {
  const records: NdefRecord[] = [];
  let offset = 0;

  function take(count: number): number[] {
    offset += count;
    return bytes.slice(offset - count, offset);
  }
  function takeNumber(size: number): number {
    return take(size).reduce((number, byte) => number * 256 + byte, 0);
  }

  while (offset < bytes.length) {
    const flags = takeNumber(1);
    const typeLength = takeNumber(1);
    const payloadLength = takeNumber(flags & SHORT_RECORD ? 1 : 4);
    const idLength = flags & HAS_ID ? takeNumber(1) : 0;
    const type = String.fromCharCode(...take(typeLength));
    take(idLength);
    const payload = take(payloadLength);
    if (offset > bytes.length) break;

    const tnf = flags & TNF_BITS;
    const chunked = tnf === TNF.nextChunk ? records.at(-1) : undefined;
    if (chunked) chunked.payload = chunked.payload.concat(payload);
    else records.push({ tnf, type, payload });
    if (flags & LAST_RECORD) break;
  }
  return records;
}
