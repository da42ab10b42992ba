import type { Tag } from '@tapeko/data/tags/tag';

import { AppError, type ErrorCode, getErrorCode } from '@app/errors';
import type { ScanPurpose } from '@app/routes';
import type { Services } from '@app/services';
import type { HeldTag, NfcService } from '@app/services/nfc';

import needsLiftFirst from './needsLiftFirst';
import { tagScanEvent } from './scanEvents';

/** What an error means to someone who was asked to hold a tag for writing. */
const WRITE_ERRORS: Record<
  NfcService['reading'],
  Partial<Record<ErrorCode, ErrorCode>>
> = {
  always: { readFailed: 'writeFailed', timeout: 'timeoutLiftFirst' },
  systemSheet: {
    readFailed: 'writeFailed',
    unsupported: 'unsupportedOrUnformatted',
  },
};

/**
 * Asks the user to hold a tag, and runs `work` on it in the same NFC session.
 * Resolves the tag as it was read, or null if the user cancelled. The purpose
 * `touch` waits in silence and without a sheet, which only Android can do.
 */
export default async function withTag(
  services: Services,
  purpose: ScanPurpose | 'touch',
  work?: (tag: HeldTag) => Promise<void>,
): Promise<Tag | null> {
  const { i18n, nfc, router, scans, speaker } = services;
  const isSilent = purpose === 'touch';
  const prompt = isSilent ? '' : i18n.t(`scanSheet.${purpose}`);
  const showsOwnSheet = !isSilent && nfc.reading === 'always';
  let wasFormatted = false;

  function toUserError(cause: unknown): unknown {
    if (purpose === 'scan' || purpose === 'touch') return cause;
    const code = WRITE_ERRORS[nfc.reading][getErrorCode(cause)];
    return code ? new AppError(code, { cause }) : cause;
  }

  async function handleTag(heldTag: HeldTag): Promise<Tag> {
    // The tag goes into the store and into routes, so it must be plain data.
    const { write, lock, ...tag } = heldTag;
    try {
      await work?.({
        ...heldTag,
        async write(message) {
          const records = await heldTag.write(message);
          wasFormatted = records === null;
          return records;
        },
      });
      return tag;
    } finally {
      // A tag that stays against the phone afterwards is not a new scan.
      scans.rememberScan(tagScanEvent(tag));
    }
  }

  if (!isSilent) speaker.silence();
  if (showsOwnSheet) {
    router.open('ScanSheet', { purpose });
    if (needsLiftFirst(purpose))
      speaker.announce(i18n.t('scanSheet.liftFirst'));
    speaker.announce(prompt);
  }

  let tag: Tag;
  try {
    tag = await nfc.runSession(
      {
        prompt,
        // The screen gives the reason. In the sheet too, VoiceOver would say it twice.
        describeError: () => i18n.t('scanSheet.failed'),
      },
      handleTag,
    );
  } catch (error) {
    if (getErrorCode(error) === 'cancelled') return null;
    throw toUserError(error);
  } finally {
    if (showsOwnSheet) router.close('ScanSheet');
  }
  if (!wasFormatted) return tag;

  // The write formatted the tag, which can be read back only on a second touch.
  return withTag(services, 'confirm', async sameTag => {
    if (sameTag.uid !== tag.uid) throw new AppError('differentTag');
    await work?.(sameTag);
  });
}
