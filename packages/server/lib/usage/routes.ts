import { Router } from 'express';

import { usageQuerySchema } from '@tapeko/data/api/admin/usage';
import { usageReportSchema } from '@tapeko/data/api/usage';

import type { Context } from '../context';
import { limitPerHour } from '../http/access';
import { readJson } from '../http/body';
import { validate } from '../http/problems';
import { countEvents, listCounts } from './queries';

export function usageRoutes({ settings, database }: Context): Router {
  const limit = limitPerHour(settings.EVENTS_PER_HOUR);

  return Router().post('/events', limit, async (request, response) => {
    const { events } = await readJson(request, usageReportSchema);
    await countEvents(database, events);
    response.status(204).end();
  });
}

export function adminUsageRoutes({ database }: Context): Router {
  return Router().get('/admin/usage', async (request, response) => {
    const query = validate(usageQuerySchema, request.query, 'query');
    response.json(await listCounts(database, query));
  });
}
