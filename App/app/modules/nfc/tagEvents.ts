import { Ndef, type TagEvent } from 'react-native-nfc-manager';

import type { NdefRecord, Tag } from '@tapeko/data/tags/tag';

/** ISO 14443 marks an id that changes on every touch with a first byte of 08. */
const RANDOM_UID = /^08[0-9A-F]{6}$/;

export function uidOf(event: TagEvent): string | null {
  const uid = event.id ?? event.idm;
  return uid && !RANDOM_UID.test(uid) ? uid : null;
}

/** Leaves out empty records, which is how other apps erase a tag. */
export function recordsOf(event: TagEvent | null): NdefRecord[] {
  return (event?.ndefMessage ?? [])
    .filter(({ tnf }) => tnf !== Ndef.TNF_EMPTY)
    .map(({ tnf, type, payload }) => ({
      tnf,
      type: typeof type === 'string' ? type : String.fromCharCode(...type),
      payload,
    }));
}

function accessOf(event: TagEvent): Tag['access'] {
  if (event.isWritable) return 'writable';
  if (event.isWritable === false || event.ndefMessage) return 'readOnly';
  return event.techTypes?.includes('android.nfc.tech.NdefFormatable')
    ? 'unformatted'
    : 'unsupported';
}

/** Android reads the whole tag as it discovers it. */
export function fromAndroidTag(event: TagEvent): Tag {
  return {
    uid: uidOf(event),
    access: accessOf(event),
    capacity: event.maxSize ?? null,
    records: recordsOf(event),
  };
}
