import type { i18n as I18n } from 'i18next';

import { NfcError } from '@app/services/nfc';

import type en from './locales/en.json';

export type FailureReason = keyof typeof en.failures;

/** An error that has words for the user. */
export class Failure extends Error {
  readonly reason: FailureReason;
  /** The memo that the message names, if it names one. */
  readonly memoName: string;

  constructor(reason: FailureReason, memoName = '') {
    super(reason);
    this.name = 'Failure';
    this.reason = reason;
    this.memoName = memoName;
  }
}

/** For `.catch`: gives words to an error that has none. */
export function failAs(reason: FailureReason): (error: unknown) => never {
  return error => {
    throw error instanceof Failure ? error : new Failure(reason);
  };
}

export function reasonOf(error: unknown): FailureReason {
  if (error instanceof Failure) return error.reason;
  if (error instanceof NfcError) return error.failure;
  return 'unexpected';
}

export function describeError(error: unknown, i18n: I18n): string {
  const name = error instanceof Failure ? error.memoName : '';
  return i18n.t(`failures.${reasonOf(error)}`, { name });
}
