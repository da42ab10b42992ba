import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { Router } from 'express';
import pLimit from 'p-limit';

import {
  importQuerySchema,
  type ImportReport,
} from '@tapeko/data/api/admin/spreadsheets';
import { idSchema } from '@tapeko/data/api/fields';

import type { Context } from '../context';
import { withBodyFile } from '../http/bodyFile';
import { HttpError, validate } from '../http/httpError';
import { idParam } from '../http/params';
import { exportVenue, venueLanguages } from './export';
import { importSheet } from './import';
import { MAX_FILE_BYTES } from './limits';
import { buildImportReport } from './report';
import { readSheet } from './sheet';

export function spreadsheetRoutes({
  settings,
  database,
  placeCache,
  sliceCache,
  uploadFolder,
}: Context): Router {
  const router = Router();
  const origin = settings.PUBLIC_URL;
  // A large import takes most of an instance's memory.
  const oneAtATime = pLimit(1);

  router.post('/admin/venues/:venueId/import', async (request, response) => {
    const venueId = validate(idSchema, request.params.venueId, 'venueId');
    const query = validate(importQuerySchema, request.query, 'query');
    const report = await oneAtATime(async () => {
      // Give the import the memory that cached audio holds.
      sliceCache.clear();
      // `express.raw` would hold the body twice, which takes the largest imports past 512 MB.
      const body = await withBodyFile(
        request,
        { folder: uploadFolder, limit: MAX_FILE_BYTES },
        path => readFile(path),
      );
      const sheet = await readSheet(body, {
        defaultLang: query.defaultLang,
        origin,
      });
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
