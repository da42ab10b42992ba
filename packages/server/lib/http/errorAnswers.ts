import { STATUS_CODES } from 'node:http';

import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';

import type { Problem } from '@tapeko/data/api/problem';

import { logFailure } from '../log';
import { type PageSender, prefersPage } from '../pages/send';
import { HttpError } from './problems';

const DISCARD_BODY_MS = 30_000;

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof URIError) {
    return new HttpError(400, 'The address has a broken percent sign.', {
      notice: 'noPage',
    });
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

export function answerErrors(
  log: Logger,
  sendPage: PageSender,
): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, message, extra } = toHttpError(error);
    const clientLeft = response.destroyed && status === 500;
    if (status >= 500 && !clientLeft) logFailure(log, error);

    if (response.headersSent || response.destroyed) {
      response.destroy();
      return;
    }
    discardBody(request);
    response.status(status);
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');

    const notice = status >= 500 ? 'failure' : extra.notice;
    if (notice && prefersPage(request)) {
      sendPage(response, { template: 'notice', notice });
      return;
    }
    const title = STATUS_CODES[status] ?? 'Error';
    const problem: Problem = { status, title, detail: message };
    response.type('application/problem+json');
    response.json({ ...problem, faults: extra.faults });
  };
}
