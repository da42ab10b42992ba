import { Router } from 'express';

import { SHARE_KEY_HEADER, type ShareLink } from '@tapeko/data/api/shares';
import { linkUrl } from '@tapeko/data/links';

import type { Context } from '../context';
import { inTransaction } from '../database/connection';
import { limitPerHour } from '../http/access';
import { HttpError } from '../http/httpError';
import { idParam } from '../http/params';
import { revokeShare } from './changes';
import { identifyCaller, lockOrCreateShare, lockOwnShare } from './ownership';
import { saveUpload } from './upload';

export function ownerRoutes(context: Context): Router {
  const { settings, database } = context;
  const router = Router();
  const limitUploads = limitPerHour(settings.UPLOADS_PER_HOUR);
  // Revokes have their own counter, so that a client past its upload limit can still revoke.
  const limitKeyRevokes = limitPerHour(settings.UPLOADS_PER_HOUR);

  function linkTo(shareId: string): ShareLink {
    const url = linkUrl({ kind: 'share', id: shareId }, settings.PUBLIC_URL);
    return { shareId, url };
  }

  router.post('/shares', limitUploads, async (request, response) => {
    const id = await saveUpload(context, request, response);
    response.status(201).json(linkTo(id));
  });

  router.put('/shares/:shareId', limitUploads, async (request, response) => {
    const id = idParam(request, 'shareId');
    await saveUpload(context, request, response, id);
    response.json(linkTo(id));
  });

  router.delete('/shares/:shareId', async (request, response) => {
    const id = idParam(request, 'shareId');
    const caller = await identifyCaller(database, request);
    await inTransaction(database, async transaction => {
      const share = await lockOwnShare(transaction, id, caller);
      await revokeShare(transaction, share);
    });
    response.status(204).end();
  });

  router.delete('/shares', limitKeyRevokes, async (request, response) => {
    const caller = await identifyCaller(database, request);
    if (!caller.keyHash) {
      throw new HttpError(400, `${SHARE_KEY_HEADER}: The header is missing.`);
    }
    // An unknown key gets a tombstone, so that an upload still in flight is refused.
    await inTransaction(database, async transaction => {
      const share = await lockOrCreateShare(transaction, caller);
      await revokeShare(transaction, share);
    });
    response.status(204).end();
  });

  return router;
}
