import { readFile, rm } from 'node:fs/promises';

import type { Request, Response } from 'express';
import pLimit from 'p-limit';

import { shareFieldsSchema } from '@tapeko/data/api/shares';

import type { Context } from '../context';
import { inTransaction } from '../database/connection';
import { receiveAudioForm } from '../http/audioForm';
import { HttpError, validate } from '../http/httpError';
import { assertAacInMp4 } from './audioFormat';
import { nextUploadNumber, updateShare } from './changes';
import { identifyCaller, lockOrCreateShare, lockOwnShare } from './ownership';

/** Uploads wait on disk, so that only three at a time are in memory. */
const limitConcurrency = pLimit(3);

/**
 * Stores the request's form in the share `shareId` or, without one, in the
 * share of the caller's key, which it creates if needed. Returns the share's id.
 */
export async function saveUpload(
  context: Context,
  request: Request,
  response: Response,
  shareId?: string,
): Promise<string> {
  const { database, audioLimits, uploadFolder } = context;
  const caller = await identifyCaller(database, request);
  // Number the upload before its body arrives, so that a slow upload that the
  // phone gave up on cannot overwrite a newer one.
  const uploadNumber = await nextUploadNumber(database);
  const file = await receiveAudioForm(request, response, uploadFolder);

  try {
    if (file) audioLimits.chargeUpload(request, file.size);
    const fields = validate(shareFieldsSchema, request.body, 'body');
    if ('audio' in request.body) {
      throw new HttpError(400, 'audio: Send it as a file, with a file name.');
    }
    if (!file && shareId === undefined) {
      throw new HttpError(400, 'audio: The file is missing.');
    }
    if (!file && Object.keys(fields).length === 0) {
      throw new HttpError(400, 'Send at least one of audio, title and useBy.');
    }

    return await limitConcurrency(async () => {
      const audio = file && (await readFile(file.path));
      if (audio) await assertAacInMp4(audio);

      return inTransaction(database, async transaction => {
        const share =
          shareId === undefined
            ? await lockOrCreateShare(transaction, caller)
            : await lockOwnShare(transaction, shareId, caller);
        const upload = { ...fields, audio, uploadNumber };
        await updateShare(context, transaction, share, upload);
        return share.id;
      });
    });
  } finally {
    if (file) await rm(file.path, { force: true });
  }
}
