import type { ParseKeys } from 'i18next';

import type { UiLanguage } from '@tapeko/data/languages';

import { createI18n } from '@app/i18n/createI18n';

function escape(text: string) {
  return text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
}

/** Matches a label that is the name, or a row's label that goes on after it. */
export function labelled(name: string) {
  return new RegExp(`^${escape(name)}(, |$)`);
}

/** Finds the app's texts by their keys. A blank in a text matches anything. */
export function textsIn(language: UiLanguage) {
  const { t } = createI18n(language);
  const pattern = (key: ParseKeys) => escape(t(key)).replace(/{{\w+}}/g, '.+');
  return {
    label: (key: ParseKeys) => new RegExp(`^${pattern(key)}(, |$)`),
    text: (key: ParseKeys) => new RegExp(`^${pattern(key)}$`),
  };
}
