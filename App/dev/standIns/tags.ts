import Ndef from 'react-native-nfc-manager/dist/ndef-lib';

import { parseMessage } from '@tapeko/data/tags/ndef';
import type { Tag, TagMessage } from '@tapeko/data/tags/tag';

/** The longest messages that two common chips hold. */
export const NTAG213_CAPACITY = 137;
const NTAG210_CAPACITY = 46;

/** A physical tag. Writing and locking change it in place, and so may a test. */
export type SimulatedTag = {
  uid: string | null;
  format: 'ndef' | 'unformatted' | 'unsupported';
  /** The NDEF message. */
  bytes: number[];
  capacity: number;
  locked: boolean;
  lockable: boolean;
};

/** Seven bytes, of which the first names the maker. */
function randomUid(): string {
  const serial = Math.floor(Math.random() * 2 ** 48);
  return `04${serial.toString(16).padStart(12, '0').toUpperCase()}`;
}

function tagHolding(bytes: number[]): SimulatedTag {
  return {
    uid: randomUid(),
    format: 'ndef',
    bytes,
    capacity: Math.max(NTAG213_CAPACITY, bytes.length),
    locked: false,
    lockable: true,
  };
}

export function encodeMessage({ url, title }: TagMessage): number[] {
  const records = [Ndef.uriRecord(url)];
  if (title) records.push(Ndef.textRecord(title.text, title.lang));
  return Ndef.encodeMessage(records);
}

export function blankTag(): SimulatedTag {
  return tagHolding([]);
}

export function textTag(text: string, lang = 'en'): SimulatedTag {
  return tagHolding(Ndef.encodeMessage([Ndef.textRecord(text, lang)]));
}

export function linkTag(url: string): SimulatedTag {
  return tagHolding(encodeMessage({ url }));
}

/** Accepts the usual ways of writing bytes: `D1 01`, `d1:01` or `0xD1, 0x01`. */
export function tagFromHex(hex: string): SimulatedTag {
  const digits = hex.replace(/\b0x|[\s:,-]/gi, '');
  if (/[^0-9a-f]/i.test(digits) || digits.length % 2 !== 0) {
    throw new Error('Write each byte as two hex digits, such as D1 01.');
  }
  const pairs = digits.match(/../g) ?? [];
  return tagHolding(pairs.map(pair => parseInt(pair, 16)));
}

export function lockedTag(tag = blankTag()): SimulatedTag {
  return { ...tag, locked: true };
}

export function tooSmallTag(): SimulatedTag {
  return { ...blankTag(), capacity: NTAG210_CAPACITY };
}

export function unformattedTag(): SimulatedTag {
  return { ...blankTag(), format: 'unformatted' };
}

/** A tag that cannot hold NDEF, such as a bank card. */
export function unsupportedTag(): SimulatedTag {
  return { ...blankTag(), format: 'unsupported' };
}

/** What a phone finds on touching the tag. An iPhone cannot format one. */
export function readTag(tag: SimulatedTag, canFormat = true): Tag {
  const { uid, format, capacity } = tag;
  if (format === 'ndef') {
    const access = tag.locked ? 'readOnly' : 'writable';
    return { uid, access, capacity, records: parseMessage(tag.bytes) };
  }
  const access = canFormat ? format : 'unsupported';
  return { uid, access, capacity: null, records: [] };
}
