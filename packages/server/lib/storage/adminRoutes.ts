import { Router } from 'express';

import {
  largestQuerySchema,
  type StorageReport,
} from '@tapeko/data/api/admin/storage';

import { MB } from '../bytes';
import type { Context } from '../context';
import { validate } from '../http/httpError';
import { countStoredBytes, listLargestOwners } from './queries';

export function adminStorageRoutes({ settings, database }: Context): Router {
  const router = Router();

  router.get('/admin/storage', async (request, response) => {
    const { limit } = validate(largestQuerySchema, request.query, 'query');
    response.json({
      totalBytes: await countStoredBytes(database),
      quotaBytes: Math.floor(settings.STORAGE_QUOTA_MB * MB),
      largest: await listLargestOwners(database, limit),
    } satisfies StorageReport);
  });

  return router;
}
