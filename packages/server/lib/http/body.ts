import { isUtf8 } from 'node:buffer';

import express, { type RequestHandler } from 'express';

import { KB } from '../bytes';
import { HttpError } from './httpError';

/** Parses a JSON body of up to `limit` bytes into `request.body`. */
export function jsonBody(limit: number = 16 * KB): RequestHandler {
  return express.json({
    limit,
    inflate: false,
    // Accept any Content-Type, because `curl -d` labels JSON as a form.
    type: () => true,
    // Express would silently replace the accented letters of a Latin-1 body.
    verify(_request, _response, body) {
      if (!isUtf8(body)) throw new HttpError(400, 'The body is not in UTF-8.');
    },
  });
}
