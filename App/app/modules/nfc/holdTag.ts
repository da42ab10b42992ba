import NfcManager, { Ndef } from 'react-native-nfc-manager';

import type { NdefRecord, Tag, TagMessage } from '@tapeko/data/tags/tag';

import { AppError } from '@app/errors';
import { type HeldTag } from '@app/services/nfc';

import { writeFailureOf } from './failures';
import { recordsOf } from './tagEvents';

function encode({ url, title }: TagMessage): number[] {
  // The first record decides which app the system opens.
  const records = [Ndef.uriRecord(url)];
  if (title) records.push(Ndef.textRecord(title.text, title.lang));
  return Ndef.encodeMessage(records);
}

async function write(
  tag: Tag,
  message: TagMessage,
): Promise<NdefRecord[] | null> {
  if (tag.access === 'readOnly') throw new AppError('readOnly');
  if (tag.access === 'unsupported') throw new AppError('writeFailed');
  // Android checks no size, and a write that fails can erase the tag.
  const bytes = encode(message);
  if (tag.capacity !== null && bytes.length > tag.capacity) {
    throw new AppError('tooSmall');
  }

  try {
    if (tag.access === 'unformatted') {
      // The capacity is still unknown, so the title might not fit.
      const linkAlone = encode({ url: message.url });
      await NfcManager.ndefFormatableHandlerAndroid.formatNdef(linkAlone);
      return null;
    }
    await NfcManager.ndefHandler.writeNdefMessage(bytes);
    return recordsOf(await NfcManager.ndefHandler.getNdefMessage());
  } catch (error) {
    throw new AppError(writeFailureOf(error), { cause: error });
  }
}

async function lock(tag: Tag, isLockable: boolean): Promise<void> {
  if (tag.access === 'readOnly') throw new AppError('readOnly');
  if (tag.access !== 'writable' || !isLockable)
    throw new AppError('notLockable');

  // Typed as void, but Android resolves false when the tag refuses.
  const answer: unknown = await NfcManager.ndefHandler
    .makeReadOnly()
    .catch(() => false);
  if (answer === false) throw new AppError('lockFailed');
}

export default function holdTag(
  tag: Tag,
  { isLockable }: { isLockable: boolean },
): HeldTag {
  return {
    ...tag,
    write: message => write(tag, message),
    lock: () => lock(tag, isLockable),
  };
}
