import { Router } from 'express';

import { pageQuerySchema } from '@tapeko/data/api/paging';

import type { Context } from '../context';
import { validate } from '../http/httpError';
import { idParam } from '../http/params';
import { requestedLanguages } from '../languages';
import { localizePlace } from '../places/localize';
import { listItems } from '../places/queries';

const VENUE_PAGE_SIZE = 50;

/** Serves the pages that no tag links to. */
export function pageRoutes({
  settings,
  readDatabase,
  placeCache,
  sendPage,
}: Context): Router {
  const router = Router();

  router.get('/', (_request, response) => {
    sendPage(response, { template: 'home' });
  });

  router.get('/privacy', (_request, response) => {
    sendPage(response, {
      template: 'privacy',
      operator: settings.OPERATOR_NAME ?? new URL(settings.PUBLIC_URL).host,
      contact: settings.OPERATOR_CONTACT,
    });
  });

  router.get('/more/:placeId', async (request, response) => {
    const { after } = validate(pageQuerySchema, request.query, 'query');
    const current = await placeCache.findActive(idParam(request, 'placeId'));
    if (!current) {
      sendPage(response.status(404), { template: 'notice', notice: 'noPlace' });
      return;
    }

    const { venueId, venueName } = current;
    const { items, next } = await listItems(readDatabase, {
      venueId,
      onlyActive: true,
      exceptId: current.id,
      after,
      limit: VENUE_PAGE_SIZE,
    });
    const wanted = requestedLanguages(request);
    const places = items.map(item => localizePlace(item, wanted));
    sendPage(response, { template: 'venue', venueName, places, next });
  });

  return router;
}
