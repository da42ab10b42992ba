import type { PlaceItem } from '@tapeko/data/api/admin/places';
import { linkUrl } from '@tapeko/data/links';

import {
  TEST_ORIGIN,
  type TestPhone,
  type TestPhoneOptions,
} from '@dev/standIns/createTestPhone';
import { createTestServer } from '@dev/standIns/server/createTestServer';
import { linkTag } from '@dev/standIns/tags';

import { act, choose, press } from './driveApp';
import { goHome, openApp, scan } from './journeys';

export const BELL: PlaceItem = {
  id: 'bell',
  venueId: 'museum',
  venueName: 'Harbour Museum',
  title: { en: 'The fog bell', de: 'Die Nebelglocke' },
  text: { en: 'It rang in fog.', de: 'Sie läutete bei Nebel.' },
  defaultLang: 'en',
  active: true,
};

export const MENU: PlaceItem = {
  ...BELL,
  id: 'menu',
  title: { en: 'Café menu' },
  text: { en: '# Soups\nFish soup\n# Desserts\nApple cake' },
};

export function placeTag({ id }: PlaceItem) {
  return linkTag(linkUrl({ kind: 'place', id }, TEST_ORIGIN));
}

export function serverWith(items: PlaceItem[]) {
  const server = createTestServer();
  items.forEach(server.putPlace);
  return server;
}

/** A fresh install on Home, whose server has the bell and the menu. */
export async function enterMuseum(options: TestPhoneOptions = {}) {
  const server = serverWith([BELL, MENU]);
  return { server, phone: await openApp({ server, ...options }) };
}

/** From Home to Home. What the phone put out on the way is forgotten. */
export async function visitEarlier(phone: TestPhone, item: PlaceItem) {
  await scan(phone, placeTag(item));
  await goHome();
  phone.output.length = 0;
}

/** Lets the phone finish all that it has to say. */
export async function hearToEnd(phone: TestPhone) {
  while (phone.isSpeaking()) await act(phone.finishSpeaking);
}

export async function scanAndHear(phone: TestPhone, item: PlaceItem) {
  await scan(phone, placeTag(item));
  await hearToEnd(phone);
}

/** From a place's screen back to it. */
export async function chooseLanguage(name: string) {
  await press(/^Language/);
  await choose(new RegExp(`^${name}`));
}
