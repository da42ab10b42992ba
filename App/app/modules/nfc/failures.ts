import { NfcError as LibraryError } from 'react-native-nfc-manager';

import { NfcError, type NfcFailure } from '@app/services/nfc';

// The library's errors differ by class alone: they have no name or code.

export function readFailureOf(error: unknown): NfcFailure {
  if (error instanceof NfcError) return error.failure;
  if (error instanceof LibraryError.UserCancel) return 'cancelled';
  if (error instanceof LibraryError.Timeout) return 'timeout';
  if (error instanceof LibraryError.RadioDisabled) return 'off';
  if (error instanceof LibraryError.UnsupportedFeature) return 'absent';
  // A build without the NFC entitlement: trying again cannot help.
  if (error instanceof LibraryError.SecurityViolation) return 'absent';
  return 'readFailed';
}

export function writeFailureOf(error: unknown): NfcFailure {
  if (error instanceof LibraryError.TagNotWritable) return 'readOnly';
  if (error instanceof LibraryError.TagSizeTooSmall) return 'tooSmall';
  return 'writeFailed';
}
