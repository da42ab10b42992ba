import cors from 'cors';

import { createLog } from '../lib/log';
import { runUntilStopped } from '../lib/process';
import { startServer } from '../lib/server';
import { readSettings } from '../lib/settings';
import { seedDemoVenues } from './demoVenues';
import { ensureDatabase } from './postgres';
import { DEV_SETTINGS } from './settings';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?\/?$/;

const allowPreview = cors({
  origin: LOCAL_ORIGIN,
  exposedHeaders: ['Accept-Ranges', 'Content-Range', 'Retry-After'],
});

await runUntilStopped(async () => {
  const { PORT, PUBLIC_URL, DEV_DATABASE } = process.env;
  const publicUrl = PUBLIC_URL || `http://localhost:${PORT || 3000}`;
  const settings = readSettings({
    ...DEV_SETTINGS,
    LOG_LEVEL: 'error',
    // The dev admin token is public, so listen on loopback unless PUBLIC_URL says otherwise.
    HOST: LOCAL_ORIGIN.test(publicUrl) ? '127.0.0.1' : undefined,
    ...process.env,
    PUBLIC_URL: publicUrl,
    DATABASE_URL: await ensureDatabase(DEV_DATABASE || 'tapeko_dev'),
  });

  const log = createLog(settings.LOG_LEVEL);
  await seedDemoVenues(settings.DATABASE_URL, log);
  const server = await startServer(settings, log, [allowPreview]);
  console.log(`Server: ${settings.PUBLIC_URL}`);
  console.log(`A place's page: ${settings.PUBLIC_URL}/p/harbour-lens`);
  console.log(`Admin token: ${settings.ADMIN_TOKEN}`);
  return server;
});
