import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { type Request, Router } from 'express';
import pLimit from 'p-limit';

import {
  importQuerySchema,
  type ImportReport,
} from '@tapeko/data/api/admin/spreadsheets';
import { idSchema } from '@tapeko/data/api/fields';

import type { Context } from '../context';
import { HttpError, validate } from '../http/httpError';
import { idParam } from '../http/params';
import { randomId } from '../secrets';
import { exportVenue, venueLanguages } from './export';
import { importSheet } from './import';
import { MAX_FILE_BYTES } from './limits';
import { buildImportReport } from './report';
import { readSheet } from './sheet';

/**
 * Reads the body through a temporary file. `express.raw` would hold it in memory
 * twice, which takes the largest imports past an instance's 512 MB.
 */
async function readBody(request: Request, folder: string): Promise<Buffer> {
  async function* chunksUpToLimit(): AsyncGenerator<Buffer> {
    let received = 0;
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      received += chunk.length;
      if (received > MAX_FILE_BYTES) {
        throw new HttpError(
          413,
          `The body is larger than ${MAX_FILE_BYTES} bytes.`,
        );
      }
      yield chunk;
    }
  }

  if (request.get('Content-Encoding')) {
    throw new HttpError(415, 'Send the body without a Content-Encoding.');
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const path = join(folder, randomId());
  try {
    await writeFile(path, chunksUpToLimit());
    return await readFile(path);
  } finally {
    await rm(path, { force: true });
  }
}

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
      const sheet = await readSheet(await readBody(request, uploadFolder), {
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
