import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import { createApp } from './app';
import { openDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createPageSender } from './pages/send';
import { createPlaceCache } from './places/cache';
import { randomId } from './secrets';
import type { Settings } from './settings';

const SHUTDOWN_GRACE_MS = 10_000;
const SOCKET_TIMEOUT_MS = 120_000;
/** Longer than a load balancer's usual minute, so that it hangs up first. */
const KEEP_ALIVE_MS = 65_000;

export type RunningServer = { port: number; stop: () => Promise<void> };

/** Lets requests under way finish, and closes each connection once it idles. */
async function closeGracefully(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadline);
}

/** Migrates, then listens. `middleware` runs before every route. */
export async function startServer(
  settings: Settings,
  log: Logger,
  middleware: RequestHandler[] = [],
): Promise<RunningServer> {
  await migrateDatabase(settings.DATABASE_URL);
  const database = openDatabase(settings.DATABASE_URL, log, 10);
  const audioDatabase = openDatabase(settings.DATABASE_URL, log, 5);
  const placeCache = createPlaceCache(database);
  const sendPage = createPageSender(settings);
  const uploadFolder = join(tmpdir(), `tapeko-uploads-${randomId()}`);
  const context = {
    settings,
    database,
    audioDatabase,
    placeCache,
    sendPage,
    uploadFolder,
  };

  const server = createServer(createApp(context, log, middleware));
  server.timeout = SOCKET_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server.listen(settings.PORT, settings.HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await closeGracefully(server);
      await Promise.all([database.$client.end(), audioDatabase.$client.end()]);
      await rm(uploadFolder, { recursive: true, force: true });
      // pino's own flush at exit retries forever if the log's reader is gone.
      await new Promise(resolve => log.flush(resolve));
    },
  };
}
