import { desc, eq, sql } from 'drizzle-orm';
import { Router } from 'express';
import * as z from 'zod';

import { largestQuerySchema } from '@tapeko/data/api/admin/storage';

import type { Context } from '../context';
import { inTransaction } from '../database/connection';
import { recordings, shares } from '../database/schema';
import { HttpError, validate } from '../http/httpError';
import { idParam } from '../http/params';
import { revokeShare } from './changes';
import { lockDeviceShares, lockShare } from './ownership';

const deviceIdSchema = z.coerce.number().int();

export function adminShareRoutes({ database }: Context): Router {
  const router = Router();

  router.get('/admin/shares', async (request, response) => {
    const { limit } = validate(largestQuerySchema, request.query, 'query');
    const largest = await database
      .select({
        shareId: shares.id,
        deviceId: sql<string>`${shares.deviceId}::text`,
        bytes: recordings.size,
        createdAt: shares.createdAt,
      })
      .from(shares)
      .innerJoin(recordings, eq(recordings.shareId, shares.id))
      .orderBy(desc(recordings.size))
      .limit(limit);
    response.json(largest);
  });

  router.delete('/admin/shares/:shareId', async (request, response) => {
    const id = idParam(request, 'shareId');
    await inTransaction(database, async transaction => {
      const share = await lockShare(transaction, id);
      await revokeShare(transaction, share);
    });
    response.status(204).end();
  });

  router.delete(
    '/admin/devices/:deviceId/shares',
    async (request, response) => {
      const deviceId = validate(
        deviceIdSchema,
        request.params.deviceId,
        'deviceId',
      );
      await inTransaction(database, async transaction => {
        const deviceShares = await lockDeviceShares(transaction, deviceId);
        if (deviceShares.length === 0) {
          throw new HttpError(
            404,
            'No device with this id has shared anything.',
          );
        }
        for (const share of deviceShares) await revokeShare(transaction, share);
      });
      response.status(204).end();
    },
  );

  return router;
}
