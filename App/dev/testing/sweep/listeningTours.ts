import {
  lockedTag,
  textTag,
  tooSmallTag,
  unsupportedTag,
} from '@dev/standIns/tags';

import { STRANGERS_TOKEN } from './library';
import { hold, holdLink, inTurn, press, set, skipOnboarding } from './steps';
import type { Stop } from './tour';

export const VISITING: Stop[] = [
  {
    screen: 'Places',
    state: 'empty',
    shows: 'places.empty',
    reach: inTurn(skipOnboarding, press('tabs.Places')),
  },
  {
    screen: 'PlacePlayer',
    state: 'loading',
    shows: 'common.loading',
    reach: holdLink('/p/slow'),
  },
  {
    screen: 'PlacePlayer',
    state: 'gone',
    shows: 'errors.placeGone',
    reach: holdLink('/p/gone'),
  },
  {
    screen: 'PlacePlayer',
    state: 'long text',
    shows: 'reader.previous',
    reach: holdLink('/p/menu'),
  },
  {
    screen: 'PlacePlayer',
    state: 'short text',
    shows: 'settings.language',
    reach: inTurn(press('common.backTo'), holdLink('/p/lens')),
  },
  {
    screen: 'PlacePlayer',
    state: 'choosing a language',
    shows: 'settings.language',
    reach: press('settings.language'),
  },
  {
    screen: 'PlacePlayer',
    state: 'offline',
    shows: 'errors.placeOffline',
    reach: inTurn(set({ offline: true }), holdLink('/p/cellar')),
  },
  {
    screen: 'PlacePlayer',
    state: 'saved copy',
    shows: 'places.savedCopy',
    reach: holdLink('/p/lens'),
  },
  {
    screen: 'Places',
    state: 'visited',
    shows: 'places.recent',
    reach: press('common.backTo'),
  },
];

export const OTHERS_TAGS: Stop[] = [
  {
    screen: 'TextReader',
    state: 'speaking',
    shows: 'reader.useForMemo',
    reach: inTurn(skipOnboarding, hold(textTag('Spare keys'))),
  },
  {
    screen: 'TextReader',
    state: 'no voice',
    shows: 'reader.noVoice',
    reach: inTurn(set({ noVoice: true }), hold(textTag('Vara-avaimet', 'fi'))),
  },
  {
    screen: 'TagNotice',
    state: 'another phone',
    shows: 'notice.otherPhone.title',
    reach: holdLink(`/m/${STRANGERS_TOKEN}`),
  },
  {
    screen: 'TagNotice',
    state: 'unsupported',
    shows: 'notice.unsupported.message',
    reach: inTurn(
      press('common.backTo', 'scan.button'),
      hold(unsupportedTag()),
    ),
  },
  {
    screen: 'TagNotice',
    state: 'too small',
    shows: 'notice.tooSmall.message',
    reach: hold(tooSmallTag()),
  },
  {
    screen: 'TagNotice',
    state: 'locked',
    shows: 'notice.readOnly.message',
    reach: hold(lockedTag()),
  },
  {
    screen: 'SharedPlayer',
    state: 'loading',
    shows: 'common.loading',
    reach: holdLink('/s/slow'),
  },
  {
    screen: 'SharedPlayer',
    state: 'playing',
    shows: 'share.sharedWithYou',
    reach: holdLink('/s/soup'),
  },
  {
    screen: 'SharedPlayer',
    state: 'revoked',
    shows: 'errors.shareGone',
    reach: holdLink('/s/revoked'),
  },
  {
    screen: 'SharedPlayer',
    state: 'offline',
    shows: 'errors.shareOffline',
    reach: inTurn(set({ offline: true }), holdLink('/s/soup')),
  },
];
