import { mkdir } from 'node:fs/promises';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { MAX_UPLOAD_BYTES } from '@tapeko/data/limits';

import { KB } from '../bytes';
import { HttpError } from './httpError';

const FORM_LIMITS = {
  fileSize: MAX_UPLOAD_BYTES,
  fieldSize: 16 * KB,
  parts: 8,
  fieldNestingDepth: 0,
};

/**
 * Reads a multipart form. Its text fields go to `request.body`, and its `audio`
 * part to a file in `folder`, which the caller must delete.
 */
export async function receiveAudioForm(
  request: Request,
  response: Response,
  folder: string,
): Promise<Express.Multer.File | undefined> {
  if (!request.is('multipart/form-data')) {
    throw new HttpError(415, 'Send the body as multipart/form-data.');
  }
  // Create the folder each time, because systems delete unused temporary ones.
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const parseForm = multer({ dest: folder, limits: FORM_LIMITS }).single(
    'audio',
  );

  try {
    await promisify(parseForm)(request, response);
  } catch (cause) {
    if (cause instanceof MulterError && cause.code === 'LIMIT_FILE_SIZE') {
      throw new HttpError(
        413,
        `audio: Larger than ${MAX_UPLOAD_BYTES} bytes.`,
        { cause },
      );
    }
    // A failed system call, such as a write to a full disk, is not the client's fault.
    if (!(cause instanceof Error) || 'syscall' in cause) throw cause;
    throw new HttpError(400, `The form is malformed: ${cause.message}.`, {
      cause,
    });
  }
  return request.file;
}
