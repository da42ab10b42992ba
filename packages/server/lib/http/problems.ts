import { STATUS_CODES } from 'node:http';

import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import type { z } from 'zod';

import type { Problem } from '@tapeko/data/api/problem';

import { logFailure } from '../log';

const DISCARD_BODY_MS = 30_000;
const MAX_DETAIL_LENGTH = 500;

/** Throw one to answer with a problem. `extra` joins the problem's fields. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    detail: string,
    readonly extra: object = {},
  ) {
    super(detail);
  }
}

/** Checks a part of a request. `name` stands for it in the message. */
export function validate<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  name: string,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const causes = result.error.issues.map(
    ({ path, message }) => `${[name, ...path].join('.')}: ${message}.`,
  );
  throw new HttpError(400, causes.join(' ').slice(0, MAX_DETAIL_LENGTH));
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof URIError) {
    return new HttpError(400, 'The address has a broken percent sign.');
  }
  if (error instanceof DrizzleQueryError) {
    return new HttpError(503, 'The database is unavailable. Try again.');
  }
  return new HttpError(500, 'The server failed. Its log has the cause.');
}

/**
 * Phones read the answer only once they have sent everything, so the rest of
 * a refused body is let through. An endless one is cut off.
 */
function discardBody(request: Request): void {
  if (request.complete) return;
  const timer = setTimeout(() => request.destroy(), DISCARD_BODY_MS).unref();
  request.once('close', () => clearTimeout(timer)).resume();
}

export function answerWithProblem(log: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, message, extra } = toHttpError(error);
    const clientLeft = response.destroyed && status === 500;
    if (status >= 500 && !clientLeft) logFailure(log, error);

    if (response.headersSent || response.destroyed) {
      response.destroy();
      return;
    }
    const title = STATUS_CODES[status] ?? 'Error';
    const problem: Problem = { status, title, detail: message, ...extra };
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    discardBody(request);
    response.status(status).type('application/problem+json').json(problem);
  };
}
