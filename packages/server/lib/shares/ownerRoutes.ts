import { type Request, type Response, Router } from 'express';

import {
  SHARE_KEY_HEADER,
  shareKeySchema,
  type ShareLink,
} from '@tapeko/data/api/shares';
import { linkUrl } from '@tapeko/data/links';

import type { Context } from '../context';
import {
  type Database,
  inTransaction,
  type Queries,
} from '../database/connection';
import { authenticateDevice } from '../devices/authenticate';
import { limitPerHour } from '../http/access';
import { createLargeBodyReader } from '../http/body';
import { lookupId } from '../http/params';
import { HttpError, validate } from '../http/problems';
import { hashSecret } from '../secrets';
import { type Change, changeShare, revokeShare, takeTurn } from './changes';
import {
  type Caller,
  lockOrCreateShare,
  lockOwnShare,
  lockShare,
  type Share,
} from './ownership';
import { MAX_FORM_BYTES, parseUpload } from './upload';

type ShareLocker = (transaction: Queries) => Promise<Share>;

async function identify(database: Queries, request: Request): Promise<Caller> {
  const deviceId = await authenticateDevice(database, request);
  const header = request.get(SHARE_KEY_HEADER);
  const key = validate(shareKeySchema.optional(), header, SHARE_KEY_HEADER);
  return { deviceId, keyHash: key && hashSecret(key) };
}

function revoke(database: Database, lock: ShareLocker): Promise<void> {
  return inTransaction(database, async transaction =>
    revokeShare(transaction, await lock(transaction)),
  );
}

export function ownerRoutes({ settings, database }: Context): Router {
  const router = Router();
  const limitUploads = limitPerHour(settings.UPLOADS_PER_HOUR);
  // Counted apart, so that an address that may not upload can still revoke.
  const limitKeyRevokes = limitPerHour(settings.UPLOADS_PER_HOUR);
  const readForm = createLargeBodyReader({
    maxBytes: MAX_FORM_BYTES,
    atOnce: 3,
  });

  async function receive(
    request: Request,
    response: Response,
    handle: (change: Change) => Promise<ShareLink>,
  ): Promise<ShareLink> {
    const turn = await takeTurn(database);
    return readForm(request, async body =>
      handle({ ...(await parseUpload(request, response, body)), turn }),
    );
  }

  function save(change: Change, lock: ShareLocker): Promise<ShareLink> {
    return inTransaction(database, async transaction => {
      const share = await lock(transaction);
      await changeShare(transaction, share, change, settings.DEVICE_QUOTA_MB);
      const url = linkUrl({ kind: 'share', id: share.id }, settings.PUBLIC_URL);
      return { shareId: share.id, url };
    });
  }

  router.post('/shares', limitUploads, async (request, response) => {
    const caller = await identify(database, request);
    const link = await receive(request, response, change => {
      if (!change.audio)
        throw new HttpError(400, 'audio: The file is missing.');
      return save(change, transaction =>
        lockOrCreateShare(transaction, caller),
      );
    });
    response.status(201).json(link);
  });

  router.put('/shares/:shareId', limitUploads, async (request, response) => {
    const id = lookupId(request, 'shareId');
    const caller = await identify(database, request);
    const link = await receive(request, response, change => {
      if (!change.audio && change.title === undefined) {
        throw new HttpError(400, 'Send audio, title or both.');
      }
      return save(change, transaction => lockOwnShare(transaction, id, caller));
    });
    response.json(link);
  });

  router.delete('/shares/:shareId', async (request, response) => {
    const id = lookupId(request, 'shareId');
    const caller = await identify(database, request);
    await revoke(database, transaction =>
      lockOwnShare(transaction, id, caller),
    );
    response.status(204).end();
  });

  router.delete('/shares', limitKeyRevokes, async (request, response) => {
    const caller = await identify(database, request);
    if (!caller.keyHash) {
      throw new HttpError(400, `${SHARE_KEY_HEADER}: The header is missing.`);
    }
    // An unknown key gets a revoked share, which stops an upload on its way.
    await revoke(database, transaction =>
      lockOrCreateShare(transaction, caller),
    );
    response.status(204).end();
  });

  return router;
}

export function adminShareRoutes({ database }: Context): Router {
  return Router().delete(
    '/admin/shares/:shareId',
    async (request, response) => {
      const id = lookupId(request, 'shareId');
      await revoke(database, transaction => lockShare(transaction, id));
      response.status(204).end();
    },
  );
}
