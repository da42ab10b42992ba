import { STATUS_CODES } from 'node:http';

import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';

import type { Problem } from '@tapeko/data/api/problem';

import { isDatabaseOutage } from '../database/outage';
import { logError } from '../log';
import { type PageSender, prefersHtml } from '../pages/send';
import { HttpError } from './httpError';

const DISCARD_BODY_MS = 30_000;
/** The codes of a client that leaves while it sends, or while it receives. */
const DISCONNECT_CODES = ['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE'];

function toHttpError(cause: Error): HttpError {
  if (cause instanceof HttpError) return cause;
  if (cause instanceof URIError) {
    return new HttpError(400, 'The address has a broken percent sign.', {
      cause,
      notice: 'noPage',
    });
  }
  // Express's body parsers throw errors that carry a 4xx status.
  if (
    'status' in cause &&
    typeof cause.status === 'number' &&
    cause.status < 500
  ) {
    const detail =
      'limit' in cause
        ? `The body is larger than ${cause.limit} bytes.`
        : `The body cannot be read: ${cause.message}.`;
    return new HttpError(cause.status, detail, { cause });
  }
  if (isDatabaseOutage(cause)) {
    return new HttpError(503, 'The database is unavailable. Try again.', {
      cause,
    });
  }
  return new HttpError(500, 'The server failed. Its log has the cause.', {
    cause,
  });
}

/**
 * Phones read the response only after sending their whole body, so the rest of
 * a refused body is read and dropped, for a limited time.
 */
function discardBody(request: Request): void {
  if (request.complete) return;
  const timer = setTimeout(() => request.destroy(), DISCARD_BODY_MS).unref();
  request.once('close', () => clearTimeout(timer)).resume();
}

export function errorHandler(
  log: Logger,
  sendPage: PageSender,
): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, message, options } = toHttpError(error);
    const clientDisconnected = DISCONNECT_CODES.includes(error.code);
    if (status >= 500 && !clientDisconnected) {
      logError(log, error, 'request failed');
    }

    if (response.headersSent || response.destroyed) {
      response.destroy();
      return;
    }
    discardBody(request);
    response.status(status).set(options.headers ?? {});
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');

    const notice = status >= 500 ? 'failure' : options.notice;
    if (notice && prefersHtml(request)) {
      sendPage(response, { template: 'notice', notice });
      return;
    }
    const title = STATUS_CODES[status] ?? 'Error';
    const problem: Problem = {
      status,
      title,
      detail: message,
      code: options.code,
    };
    response.type('application/problem+json');
    response.json({ ...problem, faults: options.cellErrors });
  };
}
