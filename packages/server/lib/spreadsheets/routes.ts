import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import express, { Router } from 'express';
import pLimit from 'p-limit';

import {
  importQuerySchema,
  type ImportReport,
} from '@tapeko/data/api/admin/spreadsheets';
import { idSchema } from '@tapeko/data/api/fields';

import type { Context } from '../context';
import { HttpError, validate } from '../http/httpError';
import { idParam } from '../http/params';
import { exportVenue, venueLanguages } from './export';
import { importSheet } from './import';
import { MAX_FILE_BYTES } from './limits';
import { buildImportReport } from './report';
import { readSheet } from './sheet';

const readBody = promisify(
  express.raw({ type: () => true, limit: MAX_FILE_BYTES, inflate: false }),
);

export function spreadsheetRoutes({
  settings,
  database,
  placeCache,
}: Context): Router {
  const router = Router();
  const origin = settings.PUBLIC_URL;
  // A large import takes most of an instance's memory.
  const oneAtATime = pLimit(1);

  router.post('/admin/venues/:venueId/import', async (request, response) => {
    const venueId = validate(idSchema, request.params.venueId, 'venueId');
    const query = validate(importQuerySchema, request.query, 'query');
    const report = await oneAtATime(async () => {
      await readBody(request, response);
      const sheet = await readSheet(request.body ?? Buffer.alloc(0));
      const items = await importSheet(database, sheet, { ...query, venueId });
      return buildImportReport(sheet, items, origin);
    });
    placeCache.clear();
    response.json({ dryRun: query.dryRun, ...report } satisfies ImportReport);
  });

  router.get('/admin/venues/:venueId/export', async (request, response) => {
    const venueId = idParam(request, 'venueId');
    const languages = await venueLanguages(database, venueId);
    if (languages.length === 0) {
      throw new HttpError(404, 'No venue has this id.');
    }
    response.attachment(`${venueId}.csv`);
    await pipeline(exportVenue(database, venueId, languages, origin), response);
  });

  return router;
}
