import { TNF } from '../lib/tags/ndef';
import type { NdefRecord } from '../lib/tags/tag';

const SHORT_RECORD = 0x10;
const NO_URI_PREFIX = 0;

export function utf8(text: string): number[] {
  return [...new TextEncoder().encode(text)];
}

export function wellKnownRecord(type: string, payload: number[]): NdefRecord {
  return { tnf: TNF.wellKnown, type, payload };
}

export function textRecord(text: string, lang = 'en'): NdefRecord {
  return wellKnownRecord('T', [lang.length, ...utf8(lang + text)]);
}

export function uriRecord(uri: string): NdefRecord {
  return wellKnownRecord('U', [NO_URI_PREFIX, ...utf8(uri)]);
}

export function posterRecord(...records: NdefRecord[]): NdefRecord {
  return wellKnownRecord(
    'Sp',
    records.flatMap(({ tnf, type, payload }) => [
      SHORT_RECORD | tnf,
      type.length,
      payload.length,
      ...utf8(type),
      ...payload,
    ]),
  );
}
