import { NfcError } from 'react-native-nfc-manager';

import { type NfcErrorCode } from '@app/services/nfc';

// The library's errors differ by class alone: they have no name or code.

export function readFailureOf(error: unknown): NfcErrorCode {
  if (error instanceof NfcError.UserCancel) return 'cancelled';
  if (error instanceof NfcError.Timeout) return 'timeout';
  if (error instanceof NfcError.RadioDisabled) return 'off';
  if (error instanceof NfcError.UnsupportedFeature) return 'absent';
  // A build without the NFC entitlement: trying again cannot help.
  if (error instanceof NfcError.SecurityViolation) return 'absent';
  return 'readFailed';
}

export function writeFailureOf(error: unknown): NfcErrorCode {
  if (error instanceof NfcError.TagNotWritable) return 'readOnly';
  if (error instanceof NfcError.TagSizeTooSmall) return 'tooSmall';
  return 'writeFailed';
}
