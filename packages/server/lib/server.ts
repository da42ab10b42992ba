import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import { createApp } from './app';
import type { Context } from './context';
import {
  AUDIO_POOL,
  MAIN_POOL,
  openDatabase,
  READ_POOL,
} from './database/connection';
import { migrateDatabase } from './database/migrate';
import { removeAbandonedRecordings } from './families/recordings';
import { logError } from './log';
import { createPageSender } from './pages/send';
import { createPlaceCache } from './places/cache';
import { randomId } from './secrets';
import type { Settings } from './settings';
import { createSliceCache } from './shares/sliceCache';
import { createAudioLimits } from './storage/audioLimits';

/** Leaves time to exit before a process manager's SIGKILL at 10 seconds. */
const SHUTDOWN_GRACE_MS = 9500;
const SOCKET_TIMEOUT_MS = 120_000;
/** Longer than a load balancer's usual minute, so that it hangs up first. */
const KEEP_ALIVE_MS = 65_000;
const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export type RunningServer = { port: number; stop: () => Promise<void> };

/** Lets requests under way finish, then closes the database connections. */
async function closeGracefully(
  server: Server,
  context: Context,
): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
  await once(server.close(), 'close');
  clearInterval(idleTimer);

  await Promise.all([
    context.database.$client.end(),
    context.readDatabase.$client.end(),
    context.audioDatabase.$client.end(),
  ]);
}

/** Migrates, then listens. `middleware` runs before every route. */
export async function startServer(
  settings: Settings,
  log: Logger,
  middleware: RequestHandler[] = [],
): Promise<RunningServer> {
  await migrateDatabase(settings.DATABASE_URL, log);
  const readDatabase = openDatabase(settings.DATABASE_URL, log, READ_POOL);
  const audioDatabase = openDatabase(settings.DATABASE_URL, log, AUDIO_POOL);
  const context: Context = {
    settings,
    database: openDatabase(settings.DATABASE_URL, log, MAIN_POOL),
    readDatabase,
    audioDatabase,
    audioLimits: createAudioLimits(settings, log),
    placeCache: createPlaceCache(readDatabase),
    sliceCache: createSliceCache(audioDatabase),
    sendPage: createPageSender(settings),
    uploadFolder: join(tmpdir(), `tapeko-uploads-${randomId()}`),
  };

  const server = createServer(createApp(context, log, middleware));
  server.timeout = SOCKET_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server.listen(settings.PORT, settings.HOST), 'listening');

  const cleanupTimer = setInterval(async () => {
    try {
      await removeAbandonedRecordings(context.database);
    } catch (error) {
      // The next run removes what this one left.
      logError(log, error, 'cleanup failed');
    }
  }, CLEANUP_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(cleanupTimer);
      await Promise.race([
        closeGracefully(server, context),
        sleep(SHUTDOWN_GRACE_MS, undefined, { ref: false }),
      ]);
      server.closeAllConnections();
      await rm(context.uploadFolder, { recursive: true, force: true });
      // pino's own flush at exit retries forever if the log's reader is gone.
      await new Promise(resolve => log.flush(resolve));
    },
  };
}
