import compression from 'compression';
import { Router } from 'express';

import { idSchema } from '@tapeko/data/api/fields';
import {
  type PlaceAnswer,
  placeQuerySchema,
  venueChangesQuerySchema,
  type VenuePlaces,
  venuePlacesQuerySchema,
} from '@tapeko/data/api/places';

import type { Context } from '../context';
import { HttpError, validate } from '../http/httpError';
import { idParam } from '../http/params';
import { parseLanguageList, requestedLanguages } from '../languages';
import { listVenueChanges } from './changes';
import { localizePlace } from './localize';
import { listItems } from './queries';

/** Never rate-limited: a museum's visitors share one address. */
export function placeRoutes({
  readDatabase,
  placeCache,
  sendPage,
}: Context): Router {
  const router = Router();
  // Only lists are compressed. For one place it would take longer than it saves.
  const compress = compression();

  router.get('/places/:id', async (request, response) => {
    const { lang } = validate(placeQuerySchema, request.query, 'query');
    const item = await placeCache.findActive(idParam(request, 'id'));
    if (!item) throw new HttpError(404, 'This place is unknown or inactive.');
    response.json({
      ...localizePlace(item, parseLanguageList(lang)),
      venueRevision: item.venueRevision,
    } satisfies PlaceAnswer);
  });

  router.get('/venues/:venueId/places', compress, async (request, response) => {
    const query = validate(venuePlacesQuerySchema, request.query, 'query');
    const wanted = parseLanguageList(query.lang);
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

  router.get(
    '/venues/:venueId/changes',
    compress,
    async (request, response) => {
      const venueId = validate(idSchema, request.params.venueId, 'venueId');
      const query = validate(venueChangesQuerySchema, request.query, 'query');
      response.json(await listVenueChanges(readDatabase, venueId, query));
    },
  );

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
