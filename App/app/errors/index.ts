import type { i18n as I18n } from 'i18next';

import type en from '@app/i18n/locales/en.json';

export type ErrorCode = keyof typeof en.errors;

/** An error with a message for the user. `code` is the message's translation key. */
export class AppError extends Error {
  readonly code: ErrorCode;
  /** The memo that the message names, if it names one. */
  readonly memoName?: string;

  constructor(
    code: ErrorCode,
    { cause, memoName }: { cause?: unknown; memoName?: string } = {},
  ) {
    super(code, { cause });
    this.name = 'AppError';
    this.code = code;
    this.memoName = memoName;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

export function describeError(error: unknown, i18n: I18n): string {
  const name = error instanceof AppError ? error.memoName : undefined;
  return i18n.t(`errors.${getErrorCode(error)}`, { name });
}
