import { eq } from 'drizzle-orm';
import { Router } from 'express';

import {
  type PlaceItem,
  placeItemInputSchema,
  placeItemsQuerySchema,
  type TaggedPlaceItem,
} from '@tapeko/data/api/admin/places';
import { idSchema } from '@tapeko/data/api/fields';
import { linkUrl } from '@tapeko/data/links';

import { MB } from '../bytes';
import type { Context } from '../context';
import { places } from '../database/schema';
import { jsonBody } from '../http/body';
import { HttpError, validate } from '../http/httpError';
import { idParam } from '../http/params';
import { deactivateItem, findItem, listItems, saveItems } from './queries';

const UNKNOWN_ITEM = 'No item has this id.';

export function adminPlaceRoutes({
  settings,
  database,
  placeCache,
}: Context): Router {
  const router = Router();

  function withUrl(item: PlaceItem): TaggedPlaceItem {
    const url = linkUrl({ kind: 'place', id: item.id }, settings.PUBLIC_URL);
    return { ...item, url };
  }

  router.get('/admin/places', async (request, response) => {
    const query = validate(placeItemsQuerySchema, request.query, 'query');
    const { items, next } = await listItems(database, query);
    response.json({ items: items.map(withUrl), next });
  });

  router.get('/admin/places/:id', async (request, response) => {
    const item = await findItem(database, idParam(request, 'id'));
    if (!item) throw new HttpError(404, UNKNOWN_ITEM);
    response.json(withUrl(item));
  });

  router.put('/admin/places/:id', jsonBody(MB), async (request, response) => {
    const id = validate(idSchema, request.params.id, 'id');
    const item = {
      id,
      ...validate(placeItemInputSchema, request.body, 'body'),
    };
    if (item.id !== id) {
      throw new HttpError(400, 'body.id: Differs from the id in the address.');
    }
    const isSameVenue = eq(places.venueId, item.venueId);
    if ((await saveItems(database, [item], isSameVenue)) === 0) {
      const stored = await findItem(database, id);
      throw new HttpError(
        409,
        `body.venueId: This id belongs to the venue ${stored?.venueId}. Use another id.`,
      );
    }
    placeCache.clear();
    response.json(withUrl(item));
  });

  router.delete('/admin/places/:id', async (request, response) => {
    const exists = await deactivateItem(database, idParam(request, 'id'));
    if (!exists) throw new HttpError(404, UNKNOWN_ITEM);
    placeCache.clear();
    response.status(204).end();
  });

  return router;
}
