import type { PlaceItem } from '@tapeko/data/api/admin/places';
import type { Place } from '@tapeko/data/api/places';
import { preferredLanguage } from '@tapeko/data/languages';

/** Returns the item in the first wanted language that it has, or else in its default one. */
export function localizePlace(item: PlaceItem, wanted: string[]): Place {
  const { id, venueId, venueName, defaultLang } = item;
  const languages = Object.keys(item.text);
  const lang = preferredLanguage(wanted, languages) ?? defaultLang;
  const title = item.title[lang] ?? item.title[defaultLang] ?? '';
  const text = item.text[lang] ?? '';
  return { id, venueId, venueName, title, text, lang, defaultLang, languages };
}
