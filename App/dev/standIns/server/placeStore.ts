import type { PlaceItem } from '@tapeko/data/api/admin/places';
import { type Place, venuePlacesQuerySchema } from '@tapeko/data/api/places';
import { closestLanguage } from '@tapeko/data/languages';

import type { HttpResponse } from '@app/services/network';

import { json, problem } from './answers';

type PlaceStore = {
  put(item: PlaceItem): void;
  get(id: string, query: URLSearchParams): HttpResponse;
  listVenue(venueId: string, query: URLSearchParams): HttpResponse;
};

function inLanguage(item: PlaceItem, wanted: string): Place {
  const languages = Object.keys(item.text);
  const lang = closestLanguage(wanted, languages) ?? item.defaultLang;
  return {
    id: item.id,
    venueId: item.venueId,
    venueName: item.venueName,
    title: item.title[lang] ?? item.title[item.defaultLang] ?? '',
    text: item.text[lang] ?? '',
    lang,
    defaultLang: item.defaultLang,
    languages,
  };
}

export function createPlaceStore(): PlaceStore {
  const items = new Map<string, PlaceItem>();

  return {
    put: item => void items.set(item.id, item),
    get(id, query) {
      const item = items.get(id);
      if (!item?.active) return problem(404);
      return json(inLanguage(item, query.get('lang') ?? ''));
    },
    listVenue(venueId, query) {
      const {
        lang = '',
        after = '',
        limit,
      } = venuePlacesQuerySchema.parse(Object.fromEntries(query));
      const rest = [...items.values()]
        .filter(item => item.venueId === venueId && item.active)
        .filter(item => item.id > after)
        .sort((one, other) => (one.id < other.id ? -1 : 1));
      const page = rest.slice(0, limit).map(item => inLanguage(item, lang));
      const next = rest.length > limit ? page.at(-1)?.id : null;
      return json({ items: page, next });
    },
  };
}
