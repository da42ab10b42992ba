import { LRUCache } from 'lru-cache';

import type { Price } from '@tapeko/data/api/orders';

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

export function paragraphs(text: string): string[] {
  return text.split('\n').filter(line => line.trim());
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
