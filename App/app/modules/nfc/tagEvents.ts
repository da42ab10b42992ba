import { Ndef, type TagEvent } from 'react-native-nfc-manager';

import type { NdefRecord } from '@tapeko/data/tags/tag';

/** In ISO 14443, a four-byte UID that starts with 08 changes on every touch. */
const RANDOM_UID = /^08[0-9A-F]{6}$/;

export function getUid(event: TagEvent): string | null {
  const uid = event.id ?? event.idm;
  return uid && !RANDOM_UID.test(uid) ? uid : null;
}

/** Other apps erase a tag by writing an empty record, so those are left out. */
export function getRecords(event: TagEvent | null): NdefRecord[] {
  return (event?.ndefMessage ?? [])
    .filter(({ tnf }) => tnf !== Ndef.TNF_EMPTY)
    .map(({ tnf, type, payload }) => ({
      tnf,
      type: typeof type === 'string' ? type : String.fromCharCode(...type),
      payload,
    }));
}
