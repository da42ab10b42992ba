import NfcManager, { Ndef, NfcError } from 'react-native-nfc-manager';

import type { NdefRecord, Tag, TagMessage } from '@tapeko/data/tags/tag';

import { AppError } from '@app/errors';
import type { HeldTag, NfcErrorCode } from '@app/services/nfc';

import { getRecords } from './tagEvents';

function encode({ url, title }: TagMessage): number[] {
  // The first record decides which app the system opens.
  const records = [Ndef.uriRecord(url)];
  if (title) records.push(Ndef.textRecord(title.text, title.lang));
  return Ndef.encodeMessage(records);
}

function getWriteErrorCode(error: unknown): NfcErrorCode {
  if (error instanceof NfcError.TagNotWritable) return 'readOnly';
  if (error instanceof NfcError.TagSizeTooSmall) return 'tooSmall';
  return 'writeFailed';
}

/** Adds `write` and `lock` to the tag that the library is connected to. */
export default function createHeldTag(
  tag: Tag,
  { isLockable }: { isLockable: boolean },
): HeldTag {
  async function write(message: TagMessage): Promise<NdefRecord[] | null> {
    if (tag.access === 'readOnly') throw new AppError('readOnly');
    if (tag.access === 'unsupported') throw new AppError('writeFailed');
    // Android does not check the size, and a failed write can erase the tag.
    const bytes = encode(message);
    if (tag.capacity !== null && bytes.length > tag.capacity) {
      throw new AppError('tooSmall');
    }

    try {
      if (tag.access === 'unformatted') {
        // The capacity is still unknown, so the title might not fit.
        const linkOnly = encode({ url: message.url });
        await NfcManager.ndefFormatableHandlerAndroid.formatNdef(linkOnly);
        return null;
      }
      await NfcManager.ndefHandler.writeNdefMessage(bytes);
      return getRecords(await NfcManager.ndefHandler.getNdefMessage());
    } catch (cause) {
      throw new AppError(getWriteErrorCode(cause), { cause });
    }
  }

  async function lock(): Promise<void> {
    if (tag.access === 'readOnly') throw new AppError('readOnly');
    if (tag.access !== 'writable' || !isLockable) {
      throw new AppError('notLockable');
    }

    // The call is typed as void, but Android resolves false if the tag refuses.
    let result: unknown;
    try {
      result = await NfcManager.ndefHandler.makeReadOnly();
    } catch (cause) {
      throw new AppError('lockFailed', { cause });
    }
    if (result === false) throw new AppError('lockFailed');
  }

  return { ...tag, write, lock };
}
