/** A message is a fixed sentence. It never holds a title, text, token or key. */
export type Logger = {
  /** For a failure that the app recovers from. */
  warn(message: string, error: unknown): void;
  /** For a failure that the user is told of, and for a bug. */
  error(message: string, error: unknown): void;
};

/** Returns the logger of one part of the app, such as `scan`. */
export type LoggerService = (scope: string) => Logger;
