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
 * A file changes only the columns it has, so a translator's file with one
 * language erases no other. An empty cell removes that translation.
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
