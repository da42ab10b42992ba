import { DrizzleQueryError } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import pino, { type Logger } from 'pino';

import type { Settings } from './settings';

const MAX_QUERY_LENGTH = 1000;

export function createLog(level: Settings['LOG_LEVEL']): Logger {
  // Buffered, because a write for each request would slow place reads.
  const output = { sync: false, minLength: 8192, periodicFlush: 1000 };
  return pino({ level, base: null }, pino.destination(output));
}

/** Logs the route's pattern. The real path would hold a token or an id. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('close', () =>
      log.info({
        method: request.method,
        route: request.route?.path,
        status: response.headersSent ? response.statusCode : undefined,
        ms: Math.round(performance.now() - start),
      }),
    );
    next();
  };
}

/** Leaves out messages, because they can quote a token, a title or a text. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { error: typeof error };
  return {
    error: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    // The SQL has placeholders such as $1 in place of its values.
    query:
      error instanceof DrizzleQueryError
        ? error.query.slice(0, MAX_QUERY_LENGTH)
        : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** Logs an error and its causes, without anything private. */
export function logError(log: Logger, error: unknown, message: string): void {
  log.error(describeError(error), message);
}
