import { readFile } from 'node:fs/promises';

import type { Logger } from 'pino';

import { MAIN_POOL, openDatabase } from '../lib/database/connection';
import { migrateDatabase } from '../lib/database/migrate';
import { importSheet } from '../lib/spreadsheets/import';
import { readSheet } from '../lib/spreadsheets/sheet';

const VENUES = [
  { venueId: 'harbour-museum', venueName: 'Harbour Museum' },
  { venueId: 'quay-kitchen', venueName: 'Quay Kitchen' },
];

export async function seedDemoVenues(
  databaseUrl: string,
  log: Logger,
): Promise<void> {
  await migrateDatabase(databaseUrl, log);
  const database = openDatabase(databaseUrl, log, MAIN_POOL);
  for (const venue of VENUES) {
    const path = new URL(`venues/${venue.venueId}.csv`, import.meta.url);
    const sheet = await readSheet(await readFile(path));
    await importSheet(database, sheet, {
      ...venue,
      dryRun: false,
      otherLanguages: 'keep',
    });
  }
  await database.$client.end();
}
