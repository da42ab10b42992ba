import { LRUCache } from 'lru-cache';

import type { Price } from '@tapeko/data/api/orders';
import {
  isHeading,
  paragraphsOf,
  withoutHeadingMark,
} from '@tapeko/data/paragraphs';

export { linesOf } from '@tapeko/data/paragraphs';

const languageNames = new LRUCache<string, string>({
  max: 500,
  memoMethod: tag => {
    const name =
      new Intl.DisplayNames(tag, { type: 'language' }).of(tag) ?? tag;
    return name.charAt(0).toLocaleUpperCase(tag) + name.slice(1);
  },
});

/** What a language calls itself, such as "Deutsch". */
export function languageName(tag: string): string {
  return languageNames.memo(tag);
}

type PlaceParagraph = { id: string; text: string; isHeading: boolean };

/** Each paragraph gets an id, so that Sections can link to the headings. */
export function placeParagraphs(text: string): PlaceParagraph[] {
  return paragraphsOf(text).map((paragraph, index) => ({
    id: `paragraph-${index + 1}`,
    text: withoutHeadingMark(paragraph),
    isHeading: isHeading(paragraph),
  }));
}

export function contactUrl(contact: string): string {
  return URL.canParse(contact) ? contact : `mailto:${contact}`;
}

export function price({ amount, currency }: Price, lang: string): string {
  return amount.toLocaleString(lang, { style: 'currency', currency });
}

export function day(isoTime: string, lang: string): string {
  return new Date(isoTime).toLocaleDateString(lang, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
}

export function isWebAddress(line: string): boolean {
  return /^https:\/\/\S+$/.test(line);
}
