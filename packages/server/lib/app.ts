import { sql } from 'drizzle-orm';
import express, { type Express, type RequestHandler } from 'express';
import type { Logger } from 'pino';

import type { Context } from './context';
import { deviceRoutes } from './devices/routes';
import { adminFamilyRoutes, familyRoutes } from './families/routes';
import { requireAdmin } from './http/access';
import { errorHandler } from './http/errorHandler';
import { commonHeaders } from './http/headers';
import { HttpError } from './http/httpError';
import { linkRoutes } from './links/routes';
import { logRequests } from './log';
import { describeApi } from './openapi/document';
import { adminOrderRoutes, orderRoutes } from './orders/routes';
import { fontRoutes } from './pages/fonts';
import { pageRoutes } from './pages/routes';
import { adminPlaceRoutes } from './places/adminRoutes';
import { placeRoutes } from './places/routes';
import { adminShareRoutes } from './shares/adminRoutes';
import { listenerRoutes } from './shares/listenerRoutes';
import { ownerRoutes } from './shares/ownerRoutes';
import { spreadsheetRoutes } from './spreadsheets/routes';
import { adminStorageRoutes } from './storage/adminRoutes';
import { adminUsageRoutes, usageRoutes } from './usage/routes';

export function createApp(
  context: Context,
  log: Logger,
  middleware: RequestHandler[],
): Express {
  const { settings, readDatabase, sendPage } = context;
  const apiDescription = describeApi(settings.PUBLIC_URL);

  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.use(logRequests(log), ...commonHeaders, ...middleware);

  app.use(
    placeRoutes(context),
    listenerRoutes(context),
    ownerRoutes(context),
    familyRoutes(context),
    deviceRoutes(context),
    orderRoutes(context),
    usageRoutes(context),
    linkRoutes(context),
    pageRoutes(context),
    fontRoutes(),
  );
  app.get('/openapi.json', (_request, response) => {
    response.json(apiDescription);
  });
  app.get('/healthz', async (_request, response) => {
    await readDatabase.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });

  app.use('/admin', requireAdmin(settings.ADMIN_TOKEN));
  app.use(
    adminPlaceRoutes(context),
    spreadsheetRoutes(context),
    adminShareRoutes(context),
    adminFamilyRoutes(context),
    adminStorageRoutes(context),
    adminOrderRoutes(context),
    adminUsageRoutes(context),
  );

  app.use(() => {
    throw new HttpError(404, 'There is no such route.', { notice: 'noPage' });
  });
  app.use(errorHandler(log, sendPage));
  return app;
}
