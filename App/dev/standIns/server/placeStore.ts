import { v4 as uuid } from 'uuid';

import type { PlaceItem } from '@tapeko/data/api/admin/places';
import {
  type Place,
  type PlaceAnswer,
  type VenueChanges,
  venueChangesQuerySchema,
} from '@tapeko/data/api/places';
import { preferredLanguage } from '@tapeko/data/languages';

import type { HttpResponse } from '@app/services/network';

import { json, problem } from './answers';

type PlaceStore = {
  put(item: PlaceItem): void;
  get(id: string, query: URLSearchParams): HttpResponse;
  /** Answers with one page of the venue's changes. */
  listVenue(venueId: string, query: URLSearchParams): HttpResponse;
};

type Edit = { item: PlaceItem; revision: string };

function inLanguage(item: PlaceItem, wanted: string): Place {
  const languages = Object.keys(item.text);
  const lang =
    preferredLanguage(wanted.split(','), languages) ?? item.defaultLang;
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
  const edits: Edit[] = [];
  const lastEdits = new Map<string, Edit>();
  const venueRevisions = new Map<string, string>();

  return {
    put(item) {
      const edit = { item, revision: uuid() };
      edits.push(edit);
      lastEdits.set(item.id, edit);
      venueRevisions.set(item.venueId, edit.revision);
    },
    get(id, query) {
      const item = lastEdits.get(id)?.item;
      if (!item?.active) return problem(404);
      return json({
        ...inLanguage(item, query.get('lang') ?? ''),
        venueRevision: venueRevisions.get(item.venueId) ?? '',
      } satisfies PlaceAnswer);
    },
    listVenue(venueId, query) {
      const {
        lang = '',
        since,
        limit,
      } = venueChangesQuerySchema.parse(Object.fromEntries(query));
      const start = edits.findIndex(edit => edit.revision === since);
      const rest = edits
        .slice(start + 1)
        .filter(edit => edit.item.venueId === venueId)
        .filter(edit => edit === lastEdits.get(edit.item.id));
      const page = rest.slice(0, limit);
      const items = page.map(edit => edit.item);
      return json({
        isReset: since !== undefined && start === -1,
        items: items
          .filter(item => item.active)
          .map(item => inLanguage(item, lang)),
        hiddenIds: items.filter(item => !item.active).map(item => item.id),
        revision: (page.at(-1) ?? edits[start])?.revision ?? null,
        hasMore: rest.length > limit,
      } satisfies VenueChanges);
    },
  };
}
