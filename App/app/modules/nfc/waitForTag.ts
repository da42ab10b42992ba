import { NfcError } from 'react-native-nfc-manager';

import { AppError } from '@app/errors';
import type { HeldTag, NfcErrorCode } from '@app/services/nfc';

import { waitFor } from '../waiting';

/** Android has no timeout of its own, and that of iOS never fires if the sheet hangs. */
const TIMEOUT_MS = 60_000;

/** The library's errors have no name or code, and differ by class alone. */
function getReadErrorCode(error: unknown): NfcErrorCode {
  if (error instanceof NfcError.UserCancel) return 'cancelled';
  if (error instanceof NfcError.Timeout) return 'timeout';
  if (error instanceof NfcError.RadioDisabled) return 'off';
  if (error instanceof NfcError.UnsupportedFeature) return 'absent';
  // This build lacks the NFC entitlement, so trying again cannot help.
  if (error instanceof NfcError.SecurityViolation) return 'absent';
  return 'readFailed';
}

/** Waits for a read until a timeout or an abort. Every failure is an `AppError`. */
export default async function waitForTag(
  reading: Promise<HeldTag>,
  signal: AbortSignal,
): Promise<HeldTag> {
  try {
    const tag = await waitFor(reading, { timeoutMs: TIMEOUT_MS, signal });
    if (tag) return tag;
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError(getReadErrorCode(cause), { cause });
  }
  throw new AppError(signal.aborted ? 'cancelled' : 'timeout');
}
