import { json } from '@dev/standIns/server/answers';

import type { Driver } from '../driver';

const LENS = {
  id: 'lens',
  venueId: 'harbour',
  venueName: 'Harbour Museum',
  title: 'The lighthouse lens',
  text: 'This lens is as tall as a person. Its rings of cut glass gathered the light of one oil lamp into a beam. You may touch the brass frame.',
  lang: 'en',
  defaultLang: 'en',
  languages: ['en', 'pt-BR', 'nl'],
};

const MENU = {
  ...LENS,
  id: 'menu',
  venueName: 'Gaststätte zum Binnenschifffahrtsmuseum',
  title: 'Mittagsspeisekarte mit Allergenkennzeichnung',
  text: [
    'Kartoffelcremesuppe mit Räucherlachsstreifen und Vollkornbrot, 7,50 Euro.',
    'Rote-Bete-Salat mit Ziegenfrischkäse und Walnüssen, 9 Euro.',
    'Schollenfilet mit Petersilienkartoffeln, 18 Euro.',
    'Graupenrisotto mit Waldpilzen, 15 Euro.',
  ].join('\n'),
  lang: 'de',
  languages: ['de'],
};

export async function visit(driver: Driver) {
  driver.serve('/places/slow', 'noAnswer');
  driver.serve('/places/lens', json(LENS));
  driver.serve('/places/menu', json(MENU));
  await driver.launch();
  await driver.press('tabs.Places');
  await driver.check('Places', 'empty', { shows: 'places.empty' });

  await driver.holdLink('/p/slow');
  await driver.check('PlacePlayer', 'loading', { shows: 'common.loading' });

  await driver.holdLink('/p/gone');
  await driver.check('PlacePlayer', 'gone', { inView: 'errors.placeGone' });

  await driver.holdLink('/p/menu');
  await driver.check('PlacePlayer', 'long text', {
    inView: /^Kartoffelcremesuppe/,
  });

  await driver.finishSound();
  await driver.check('PlacePlayer', 'second paragraph', {
    inView: /^Rote-Bete-Salat/,
  });

  await driver.holdLink('/p/lens');
  await driver.check('PlacePlayer', 'short text', {
    shows: 'settings.language',
  });

  await driver.press('settings.language');
  await driver.check('PlacePlayer', 'choosing a language', {
    shows: /^Nederlands/,
  });

  await driver.set({ offline: true });
  await driver.holdLink('/p/cellar');
  await driver.check('PlacePlayer', 'offline', {
    inView: 'errors.placeOffline',
  });

  await driver.holdLink('/p/lens');
  await driver.check('PlacePlayer', 'saved copy', {
    shows: 'places.savedCopy',
  });

  await driver.press('common.backTo');
  await driver.check('Places', 'visited', { shows: 'places.recent' });
}
