import { json, problem } from '@dev/standIns/server/answers';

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
  venueRevision: 'first',
};

const MENU = {
  ...LENS,
  id: 'menu',
  venueId: 'inn',
  venueName: 'Gaststätte zum Binnenschifffahrtsmuseum',
  title: 'Mittagsspeisekarte mit Allergenkennzeichnung',
  text: [
    '# Vorspeisen',
    'Kartoffelcremesuppe mit Räucherlachsstreifen und Vollkornbrot, 7,50 Euro.',
    'Rote-Bete-Salat mit Ziegenfrischkäse und Walnüssen, 9 Euro.',
    '# Hauptgerichte',
    'Schollenfilet mit Petersilienkartoffeln, 18 Euro.',
    'Graupenrisotto mit Waldpilzen, 15 Euro.',
  ].join('\n'),
  lang: 'de',
  languages: ['de'],
};

const BELL = { ...LENS, id: 'bell', title: 'The fog bell' };
const BOAT = {
  ...LENS,
  id: 'boat',
  title: 'The last wooden lifeboat of the harbour',
};

function venueWith(items: object[]) {
  return json({
    isReset: false,
    items,
    hiddenIds: [],
    revision: 'first',
    hasMore: false,
  });
}

async function openPlaces(driver: Driver) {
  driver.serve('/places/lens', json(LENS));
  driver.serve('/places/menu', json(MENU));
  await driver.launch();
  await driver.press('tabs.Places');
}

export async function visit(driver: Driver) {
  driver.serve('/venues/harbour/changes', venueWith([LENS, BELL, BOAT]));
  driver.serve('/venues/inn/changes', venueWith([MENU]));
  await openPlaces(driver);
  await driver.check('Places', 'empty', { shows: 'places.empty' });

  await driver.holdLink('/p/menu');
  await driver.check('PlacePlayer', 'long text', { shows: 'places.sections' });

  await driver.press('places.sections');
  await driver.check('PlaceSections', 'two sections', {
    shows: /^Hauptgerichte/,
  });

  await driver.press(/^Hauptgerichte/);
  await driver.waitFor('common.stop');
  await driver.finishSound();
  await driver.check('PlacePlayer', 'second section', {
    inView: /^Schollenfilet/,
  });

  await driver.press('places.more');
  await driver.check('VenuePlaces', 'empty', { shows: 'places.nothingMore' });

  await driver.holdLink('/p/lens');
  await driver.check('PlacePlayer', 'short text', {
    shows: 'settings.language',
  });

  await driver.press('places.more');
  await driver.check('VenuePlaces', 'list', { shows: /^The fog bell/ });

  await driver.press('common.back');
  await driver.waitFor('settings.language');
  await driver.press('common.backTo');
  await driver.check('Places', 'visited', { shows: 'places.recent' });
}

export async function noConnection(driver: Driver) {
  driver.serve('/places/slow', 'noAnswer');
  driver.serve('/places/broken', problem(503));
  await openPlaces(driver);

  await driver.holdLink('/p/lens');
  await driver.press('places.more');
  await driver.check('VenuePlaces', 'not fetched', {
    shows: 'places.listIncomplete',
  });

  await driver.holdLink('/p/slow');
  await driver.check('PlacePlayer', 'loading', { shows: 'common.loading' });

  await driver.holdLink('/p/gone');
  await driver.check('PlacePlayer', 'gone', { inView: 'errors.placeGone' });

  await driver.holdLink('/p/broken');
  await driver.check('PlacePlayer', 'server failed', {
    inView: 'errors.placeServerFailed',
  });

  await driver.set({ offline: true });
  await driver.holdLink('/p/lens');
  await driver.check('PlacePlayer', 'saved copy', {
    shows: 'places.savedCopy',
  });

  await driver.press('settings.language');
  await driver.check('PlaceLanguage', 'offline', { shows: /^Nederlands/ });

  await driver.press(/^Nederlands/);
  await driver.check('PlacePlayer', 'language not saved', {
    shows: 'places.savedInOtherLanguage',
  });

  await driver.holdLink('/p/cellar');
  await driver.check('PlacePlayer', 'offline', {
    inView: 'errors.placeOffline',
  });
}
