import type { Request, RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { hashSecret } from '../secrets';
import { HttpError } from './httpError';

const HOUR_MS = 60 * 60 * 1000;

export function bearerToken(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new HttpError(401, 'Send "Authorization: Bearer <token>".');
  return token;
}

/** Tokens are compared by their hashes, which also prevents timing attacks. */
export function bearerTokenHash(request: Request): string {
  return hashSecret(bearerToken(request));
}

export function requireAdmin(adminToken: string | undefined): RequestHandler {
  return (request, _response, next) => {
    if (!adminToken) {
      throw new HttpError(404, 'The admin API is off. Set ADMIN_TOKEN.');
    }
    if (bearerTokenHash(request) !== hashSecret(adminToken)) {
      throw new HttpError(401, 'This is not the admin token.');
    }
    next();
  };
}

/** Counts by client address, since anyone can get a fresh device token. */
export function limitPerHour(limit: number): RequestHandler {
  const detail = `More than ${limit} such requests in an hour from this address.`;
  return rateLimit({
    limit,
    windowMs: HOUR_MS,
    standardHeaders: true,
    legacyHeaders: false,
    // This check would print the client's address.
    validate: { ip: false },
    handler: (_request, _response, next) => next(new HttpError(429, detail)),
  });
}
