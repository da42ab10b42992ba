import { DrizzleQueryError } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import pino, { type Logger } from 'pino';

import type { Settings } from './settings';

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

/** Leaves out the message, which can quote a query's values. */
export function logFailure(log: Logger, failure: unknown): void {
  const error = failure instanceof DrizzleQueryError ? failure.cause : failure;
  if (!(error instanceof Error)) {
    log.error({ error: typeof error });
    return;
  }
  log.error({
    error: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
  });
}
