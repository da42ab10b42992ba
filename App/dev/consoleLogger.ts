import type { Logger } from '@app/services/logger';

/** Logs whole errors, whose messages can hold private data, so it never ships. */
export default function consoleLogger(scope: string): Logger {
  return {
    warn: (message, error) => console.warn(`[${scope}] ${message}`, error),
    error: (message, error) => console.error(`[${scope}] ${message}`, error),
  };
}
