import { zipFile } from '@dev/standIns/fileDialogs';
import type { PhoneSwitches } from '@dev/standIns/switches';
import { blankTag } from '@dev/standIns/tags';

import { hold, inTurn, press, restore, set, skipOnboarding } from './steps';
import type { Stop } from './tour';

export const FIRST_STEPS: Stop[] = [
  {
    screen: 'Onboarding',
    state: 'scanning',
    shows: 'onboarding.scan.text',
    reach: inTurn(),
  },
  {
    screen: 'Onboarding',
    state: 'recording',
    shows: 'onboarding.record.text',
    reach: press('onboarding.next'),
  },
  {
    screen: 'Onboarding',
    state: 'places',
    shows: 'onboarding.places.text',
    reach: press('onboarding.next'),
  },
  {
    screen: 'Home',
    state: 'empty',
    shows: 'home.empty',
    reach: press('onboarding.start'),
  },
  {
    screen: 'ScanSheet',
    state: 'waiting',
    shows: 'scanSheet.scan',
    reach: press('scan.button'),
  },
  {
    screen: 'Home',
    state: 'NFC off',
    shows: 'errors.off',
    reach: inTurn(press('scanSheet.cancel'), set({ nfc: 'off' })),
  },
  {
    screen: 'Home',
    state: 'no NFC',
    shows: 'errors.absent',
    reach: set({ nfc: 'absent' }),
  },
];

export const SETTINGS: Stop[] = [
  {
    screen: 'Settings',
    state: 'as installed',
    shows: 'settings.autoPlay',
    reach: inTurn(skipOnboarding, press('tabs.Settings')),
  },
  {
    screen: 'Language',
    state: 'system',
    shows: 'settings.machineMade',
    reach: press('settings.language'),
  },
  {
    screen: 'SpeechRate',
    state: 'normal',
    shows: 'settings.speechRateDetail',
    reach: press('common.backTo', 'settings.speechRate'),
  },
  {
    screen: 'RecentlyDeleted',
    state: 'empty',
    shows: 'deleted.empty',
    reach: press('common.backTo', 'deleted.title'),
  },
  {
    screen: 'Features',
    state: 'all',
    shows: 'features.scan.text',
    reach: press('common.backTo', 'features.title'),
  },
  {
    screen: 'Backup',
    state: 'never made',
    shows: 'backup.explanation',
    reach: press('common.backTo', 'backup.title'),
  },
  {
    screen: 'Restore',
    state: 'ready',
    shows: 'restore.explanation',
    reach: press('common.backTo', 'restore.title'),
  },
  {
    screen: 'Restore',
    state: 'damaged file',
    shows: 'errors.backupDamaged',
    reach: restore(zipFile(new Uint8Array(100))),
  },
];

function reopenPaywall(switches: Partial<PhoneSwitches>) {
  return inTurn(press('common.notNow'), set(switches), hold(blankTag()));
}

export const PAYING: Stop[] = [
  {
    screen: 'Paywall',
    state: 'before the trial',
    shows: 'plans.terms',
    reach: inTurn(
      skipOnboarding,
      set({ entitlement: 'none' }),
      hold(blankTag()),
    ),
  },
  {
    screen: 'Paywall',
    state: 'after the trial',
    shows: 'plans.lifetime.name',
    reach: reopenPaywall({ entitlement: 'expired' }),
  },
  {
    screen: 'Paywall',
    state: 'nothing to restore',
    shows: 'errors.nothingToRestore',
    reach: press('plans.restore'),
  },
  {
    screen: 'Paywall',
    state: 'purchase failed',
    shows: 'errors.purchaseFailed',
    reach: inTurn(set({ nextPurchase: 'fails' }), press('plans.continue')),
  },
  {
    screen: 'Paywall',
    state: 'order pending',
    shows: 'plans.pending',
    reach: reopenPaywall({ offer: 'orderPending' }),
  },
  {
    screen: 'Paywall',
    state: 'nothing on sale',
    shows: 'plans.nothingOnSale',
    reach: reopenPaywall({ offer: 'nothingOnSale' }),
  },
  {
    screen: 'Paywall',
    state: 'offline',
    shows: 'errors.pricesOutOfReach',
    reach: reopenPaywall({ offline: true }),
  },
];
