import { Router } from 'express';

import { usageQuerySchema } from '@tapeko/data/api/admin/usage';
import { usageReportSchema } from '@tapeko/data/api/usage';

import type { Context } from '../context';
import { limitPerHour } from '../http/access';
import { jsonBody } from '../http/body';
import { validate } from '../http/httpError';
import { countEvents, listCounts } from './queries';

export function usageRoutes({ settings, database }: Context): Router {
  const router = Router();
  const limit = limitPerHour(settings.EVENTS_PER_HOUR);

  router.post('/events', limit, jsonBody(), async (request, response) => {
    const { events } = validate(usageReportSchema, request.body, 'body');
    await countEvents(database, events);
    response.status(204).end();
  });

  return router;
}

export function adminUsageRoutes({ database }: Context): Router {
  return Router().get('/admin/usage', async (request, response) => {
    const query = validate(usageQuerySchema, request.query, 'query');
    response.json(await listCounts(database, query));
  });
}
