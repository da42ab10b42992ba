import { Router } from 'express';

import { SHARE_KEY_HEADER, type ShareLink } from '@tapeko/data/api/shares';
import { linkUrl } from '@tapeko/data/links';

import type { Context } from '../context';
import { inTransaction } from '../database/connection';
import { limitPerHour } from '../http/access';
import { createLargeBodyReader } from '../http/body';
import { lookupId } from '../http/params';
import { HttpError } from '../http/problems';
import { identifyCaller } from './caller';
import { changeShare, revokeShare, takeTurn } from './changes';
import { lockOrCreateShare, lockOwnShare } from './ownership';
import { MAX_FORM_BYTES, parseUpload } from './upload';

export function ownerRoutes({ settings, database }: Context): Router {
  const router = Router();
  const quotaMb = settings.DEVICE_QUOTA_MB;
  const limitUploads = limitPerHour(settings.UPLOADS_PER_HOUR);
  // Counted apart, so that an address that may not upload can still revoke.
  const limitKeyRevokes = limitPerHour(settings.UPLOADS_PER_HOUR);
  const readForm = createLargeBodyReader({
    maxBytes: MAX_FORM_BYTES,
    atOnce: 3,
  });

  function linkTo(shareId: string): ShareLink {
    const url = linkUrl({ kind: 'share', id: shareId }, settings.PUBLIC_URL);
    return { shareId, url };
  }

  router.post('/shares', limitUploads, async (request, response) => {
    const caller = await identifyCaller(database, request);
    const turn = await takeTurn(database);
    const id = await readForm(request, async body => {
      const { audio, title } = await parseUpload(request, response, body);
      if (!audio) throw new HttpError(400, 'audio: The file is missing.');
      return inTransaction(database, async transaction => {
        const share = await lockOrCreateShare(transaction, caller);
        await changeShare(transaction, share, { audio, title, turn }, quotaMb);
        return share.id;
      });
    });
    response.status(201).json(linkTo(id));
  });

  router.put('/shares/:shareId', limitUploads, async (request, response) => {
    const id = lookupId(request, 'shareId');
    const caller = await identifyCaller(database, request);
    const turn = await takeTurn(database);
    await readForm(request, async body => {
      const { audio, title } = await parseUpload(request, response, body);
      if (!audio && title === undefined) {
        throw new HttpError(400, 'Send audio, title or both.');
      }
      await inTransaction(database, async transaction => {
        const share = await lockOwnShare(transaction, id, caller);
        await changeShare(transaction, share, { audio, title, turn }, quotaMb);
      });
    });
    response.json(linkTo(id));
  });

  router.delete('/shares/:shareId', async (request, response) => {
    const id = lookupId(request, 'shareId');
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
    // An unknown key gets a revoked share, which stops an upload on its way.
    await inTransaction(database, async transaction => {
      const share = await lockOrCreateShare(transaction, caller);
      await revokeShare(transaction, share);
    });
    response.status(204).end();
  });

  return router;
}
