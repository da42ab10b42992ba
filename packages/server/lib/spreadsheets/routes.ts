import { pipeline } from 'node:stream/promises';

import { Router } from 'express';

import {
  importQuerySchema,
  type ImportReport,
} from '@tapeko/data/api/admin/spreadsheets';
import { idSchema } from '@tapeko/data/api/fields';

import type { Context } from '../context';
import { createLargeBodyReader } from '../http/body';
import { lookupId } from '../http/params';
import { HttpError, validate } from '../http/problems';
import { exportVenue, venueLanguages } from './export';
import { importSheet } from './import';
import { MAX_FILE_BYTES } from './limits';
import { reportImport } from './report';
import { readSheet } from './sheet';

export function spreadsheetRoutes({
  settings,
  database,
  placeCache,
}: Context): Router {
  const router = Router();
  const origin = settings.PUBLIC_URL;
  const readFile = createLargeBodyReader({
    maxBytes: MAX_FILE_BYTES,
    atOnce: 1,
  });

  router.post('/admin/venues/:venueId/import', async (request, response) => {
    const venueId = validate(idSchema, request.params.venueId, 'venueId');
    const query = validate(importQuerySchema, request.query, 'query');
    const report = await readFile(request, async file => {
      const sheet = await readSheet(file);
      const items = await importSheet(database, sheet, { ...query, venueId });
      return reportImport(sheet, items, origin);
    });
    placeCache.clear();
    response.json({ dryRun: query.dryRun, ...report } satisfies ImportReport);
  });

  router.get('/admin/venues/:venueId/export', async (request, response) => {
    const venueId = lookupId(request, 'venueId');
    const languages = await venueLanguages(database, venueId);
    if (languages.length === 0) {
      throw new HttpError(404, 'No venue has this id.');
    }
    response.attachment(`${venueId}.csv`);
    await pipeline(exportVenue(database, venueId, languages, origin), response);
  });

  return router;
}
