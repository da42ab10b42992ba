import type { ParseKeys } from 'i18next';

import type { UiLanguage } from '@tapeko/data/languages';

import { createI18n } from '@app/i18n/createI18n';

import type { TextQuery } from './driver';

/** A clock that has counted at least a second. */
export const RUNNING_TIMER = /^(?!0:00)\d:\d\d$/;

function escapeRegExp(text: string) {
  return text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
}

/** Matches these words alone, or as the first part of a row's label. */
export function named(words: string) {
  return new RegExp(`^${escapeRegExp(words)}(, |$)`);
}

/** Turns queries into patterns in one language. A placeholder matches anything. */
export function createPatterns(language: UiLanguage) {
  const { t } = createI18n(language);

  function source(key: ParseKeys) {
    return escapeRegExp(t(key)).replace(/{{.+?}}/g, '.+');
  }

  return {
    label: (query: TextQuery) =>
      query instanceof RegExp ? query : new RegExp(`^${source(query)}(, |$)`),
    text: (query: TextQuery) =>
      query instanceof RegExp ? query : new RegExp(`^${source(query)}$`),
  };
}
