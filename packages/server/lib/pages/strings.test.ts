import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { UI_LANGUAGES } from '@tapeko/data/languages';

import { STRINGS } from './strings';

const APP_LOCALES = new URL(
  '../../../../App/app/i18n/locales/',
  import.meta.url,
);

for (const lang of UI_LANGUAGES) {
  const app = JSON.parse(readFileSync(new URL(`${lang}.json`, APP_LOCALES)));
  const { sharing, usage } = STRINGS[lang].privacy.sections;

  test(`the ${lang} privacy page names the Settings tab as the app does`, () => {
    assert.match(usage.text, new RegExp(app.tabs.Settings));
  });

  test(`the ${lang} privacy page names the use-by date as the app does`, () => {
    assert.match(sharing.text, new RegExp(app.useBy.title, 'i'));
  });
}
