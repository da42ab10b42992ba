import { Router } from 'express';

import type { Context } from '../context';
import { inTransaction } from '../database/connection';
import { idParam } from '../http/params';
import { revokeShare } from './changes';
import { lockShare } from './ownership';

export function adminShareRoutes({ database }: Context): Router {
  const router = Router();

  router.delete('/admin/shares/:shareId', async (request, response) => {
    const id = idParam(request, 'shareId');
    await inTransaction(database, async transaction => {
      const share = await lockShare(transaction, id);
      await revokeShare(transaction, share);
    });
    response.status(204).end();
  });

  return router;
}
