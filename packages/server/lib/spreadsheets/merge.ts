import { isDeepStrictEqual } from 'node:util';

import type { PlaceItem } from '@tapeko/data/api/admin/places';
import type {
  CellError,
  ImportQuery,
} from '@tapeko/data/api/admin/spreadsheets';

import type { Entry } from './entry';

export type ImportOptions = ImportQuery & { venueId: string };

function omitLanguages(
  languages: string[],
  translations: Record<string, string>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(translations).filter(([lang]) => !languages.includes(lang)),
  );
}

/**
 * The stored translations that the row would leave stale, because it changes
 * the default language and the file has no columns for them.
 */
export function findStaleLanguages(
  stored: PlaceItem,
  entry: Entry,
  fileLanguages: string[],
  { defaultLang = stored.defaultLang }: ImportOptions,
): string[] {
  const changesOriginal = [stored.defaultLang, defaultLang]
    .filter(lang => fileLanguages.includes(lang) && stored.text[lang])
    .some(
      lang =>
        entry.text[lang] !== stored.text[lang] ||
        entry.title[lang] !== stored.title[lang],
    );
  if (!changesOriginal) return [];
  return Object.keys(omitLanguages(fileLanguages, stored.text));
}

/**
 * Replaces only the given languages, so a translator's file with one language
 * erases no other. An empty cell removes that translation.
 */
export function mergeEntry(
  item: PlaceItem,
  entry: Entry,
  languages: string[],
  options: ImportOptions,
): PlaceItem {
  return {
    id: entry.id,
    venueId: item.venueId,
    venueName: options.venueName ?? item.venueName,
    title: { ...entry.title, ...omitLanguages(languages, item.title) },
    text: { ...entry.text, ...omitLanguages(languages, item.text) },
    defaultLang: options.defaultLang ?? item.defaultLang,
    active: entry.active ?? item.active,
  };
}

export function isChanged(before: PlaceItem, after: PlaceItem): boolean {
  return !isDeepStrictEqual(before, { ...before, ...after });
}

export function checkItem(
  item: PlaceItem,
  row: number,
  venueId: string,
): CellError[] {
  if (item.venueId !== venueId) {
    const message = `This id belongs to the venue ${item.venueId}`;
    return [{ row, column: 'id', message }];
  }
  return (['title', 'text'] as const)
    .filter(field => !item[field][item.defaultLang])
    .map(field => ({
      row,
      column: `${field}_${item.defaultLang}`,
      message: `Every item needs a ${field} in its default language`,
    }));
}
