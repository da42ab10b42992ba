import { AppError } from '@app/errors';
import type { Logger } from '@app/services/logger';

/** Names the error and its causes. Their messages can hold paths, titles or tag ids. */
function errorNames(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const name = error instanceof AppError ? error.code : error.name;
  return error.cause ? `${name}, caused by ${errorNames(error.cause)}` : name;
}

/** The release's logger. It writes to the phone's system log. */
export default function logger(scope: string): Logger {
  return {
    warn: (message, error) =>
      console.warn(`[${scope}] ${message}: ${errorNames(error)}`),
    error: (message, error) =>
      console.error(`[${scope}] ${message}: ${errorNames(error)}`),
  };
}
