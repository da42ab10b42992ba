import { AppError } from '@app/errors';
import { type HeldTag } from '@app/services/nfc';

import type { PhoneSwitches, Switches } from './switches';
import { encodeMessage, readTag, type SimulatedTag } from './tags';

export function createHeldTag(tag: SimulatedTag, switches: Switches): HeldTag {
  const found = readTag(tag, switches.get().reading === 'always');

  function consumeSlipSwitch(): PhoneSwitches['slip'] {
    const { slip } = switches.get();
    switches.set({ slip: 'none' });
    return slip;
  }

  return {
    ...found,

    async write(message) {
      if (found.access === 'unsupported') throw new AppError('writeFailed');
      if (tag.locked) throw new AppError('readOnly');
      // The capacity is unknown while formatting, so the title is left out.
      const isFormatting = found.access === 'unformatted';
      const bytes = encodeMessage(
        isFormatting ? { url: message.url } : message,
      );
      if (bytes.length > tag.capacity) throw new AppError('tooSmall');

      const slip = consumeSlipSwitch();
      if (slip !== 'unchanged') {
        tag.format = 'ndef';
        tag.bytes = slip === 'erased' ? [] : bytes;
      }
      if (slip !== 'none') throw new AppError('writeFailed');
      return isFormatting ? null : readTag(tag).records;
    },

    async lock() {
      if (tag.locked) return;
      if (found.access !== 'writable' || !tag.lockable) {
        throw new AppError('notLockable');
      }
      const slip = consumeSlipSwitch();
      tag.locked = slip === 'none' || slip === 'written';
      if (slip !== 'none') throw new AppError('lockFailed');
    },
  };
}
