import { Router } from 'express';

import { idSchema } from '@tapeko/data/api/fields';
import {
  placeQuerySchema,
  type VenuePlaces,
  venuePlacesQuerySchema,
} from '@tapeko/data/api/places';

import type { Context } from '../context';
import { lookupId } from '../http/params';
import { HttpError, validate } from '../http/problems';
import { readerLanguages } from '../languages';
import { inLanguage } from './language';
import { listItems } from './queries';

/** Never rate-limited: a museum's visitors share one address. */
export function placeRoutes({
  database,
  placeCache,
  sendPage,
}: Context): Router {
  const router = Router();

  router.get('/places/:id', async (request, response) => {
    const { lang } = validate(placeQuerySchema, request.query, 'query');
    const item = await placeCache.findActive(lookupId(request, 'id'));
    if (!item) throw new HttpError(404, 'This place is unknown or inactive.');
    response.json(inLanguage(item, lang ? [lang] : []));
  });

  router.get('/venues/:venueId/places', async (request, response) => {
    const query = validate(venuePlacesQuerySchema, request.query, 'query');
    const wanted = query.lang ? [query.lang] : [];
    const { items, next } = await listItems(database, {
      ...query,
      venueId: validate(idSchema, request.params.venueId, 'venueId'),
      onlyActive: true,
    });
    response.json({
      items: items.map(item => inLanguage(item, wanted)),
      next,
    } satisfies VenuePlaces);
  });

  router.get('/p/:id', async (request, response) => {
    const item = await placeCache.findActive(lookupId(request, 'id'));
    if (item) {
      const place = inLanguage(item, readerLanguages(request));
      sendPage(response, { template: 'place', place });
    } else {
      sendPage(response.status(404), { template: 'notice', notice: 'noPlace' });
    }
  });

  return router;
}
