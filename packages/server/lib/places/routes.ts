import { Router } from 'express';

import { idSchema } from '@tapeko/data/api/fields';
import {
  placeQuerySchema,
  type VenuePlaces,
  venuePlacesQuerySchema,
} from '@tapeko/data/api/places';

import type { Context } from '../context';
import { HttpError, validate } from '../http/httpError';
import { idParam } from '../http/params';
import { requestedLanguages } from '../languages';
import { localizePlace } from './localize';
import { listItems } from './queries';

/** Never rate-limited: a museum's visitors share one address. */
export function placeRoutes({
  readDatabase,
  placeCache,
  sendPage,
}: Context): Router {
  const router = Router();

  router.get('/places/:id', async (request, response) => {
    const { lang } = validate(placeQuerySchema, request.query, 'query');
    const item = await placeCache.findActive(idParam(request, 'id'));
    if (!item) throw new HttpError(404, 'This place is unknown or inactive.');
    response.json(localizePlace(item, lang ? [lang] : []));
  });

  router.get('/venues/:venueId/places', async (request, response) => {
    const query = validate(venuePlacesQuerySchema, request.query, 'query');
    const wanted = query.lang ? [query.lang] : [];
    const { items, next } = await listItems(readDatabase, {
      ...query,
      venueId: validate(idSchema, request.params.venueId, 'venueId'),
      onlyActive: true,
    });
    response.json({
      items: items.map(item => localizePlace(item, wanted)),
      next,
    } satisfies VenuePlaces);
  });

  router.get('/p/:id', async (request, response) => {
    const item = await placeCache.findActive(idParam(request, 'id'));
    if (item) {
      const place = localizePlace(item, requestedLanguages(request));
      sendPage(response, { template: 'place', place });
    } else {
      sendPage(response.status(404), { template: 'notice', notice: 'noPlace' });
    }
  });

  return router;
}
