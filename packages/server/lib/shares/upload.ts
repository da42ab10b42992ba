import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { shareTitleSchema } from '@tapeko/data/api/shares';
import { MAX_UPLOAD_BYTES } from '@tapeko/data/limits';

import { KB } from '../http/body';
import { HttpError, validate } from '../http/problems';
import { isAacInMp4 } from './audioFormat';

/** Leaves room for the title and the form's own lines. */
export const MAX_FORM_BYTES = MAX_UPLOAD_BYTES + 16 * KB;

export type Upload = { audio?: Buffer; title?: string };

/** Checks the multipart `body` that was read from the request. */
export async function parseUpload(
  request: Request,
  response: Response,
  body: Buffer,
): Promise<Upload> {
  if (!request.is('multipart/form-data')) {
    throw new HttpError(415, 'Send the body as multipart/form-data.');
  }
  const parseForm = multer({
    limits: { fileSize: MAX_UPLOAD_BYTES, parts: 8, fieldNestingDepth: 0 },
    streamHandler: (_request, parser) => parser.end(body),
  }).single('audio');

  await promisify(parseForm)(request, response).catch(error => {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new HttpError(413, `audio: Larger than ${MAX_UPLOAD_BYTES} bytes.`)
      : new HttpError(400, `The form is malformed: ${error.message}.`);
  });

  if ('audio' in request.body) {
    throw new HttpError(400, 'audio: Send it as a file, with a file name.');
  }
  const audio = request.file?.buffer;
  if (audio && !(await isAacInMp4(audio))) {
    throw new HttpError(415, 'audio: Not a whole AAC recording in MP4 (m4a).');
  }
  const title = validate(
    shareTitleSchema.optional(),
    request.body.title,
    'title',
  );
  return { audio, title };
}
