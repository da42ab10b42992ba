import { blankTag } from '@dev/standIns/tags';

import type { Driver } from '../driver';

export async function paywall(driver: Driver) {
  await driver.launch();
  await driver.set({ entitlement: 'none' });
  await driver.hold(blankTag());
  await driver.check('Paywall', 'before the trial', { shows: 'plans.terms' });

  await driver.press('common.notNow');
  await driver.set({ entitlement: 'expired' });
  await driver.hold(blankTag());
  await driver.check('Paywall', 'after the trial', {
    shows: 'plans.lifetime.name',
  });

  await driver.press('plans.restore');
  await driver.check('Paywall', 'nothing to restore', {
    inView: 'errors.nothingToRestore',
  });

  await driver.set({ nextPurchase: 'fails' });
  await driver.press('plans.continue');
  await driver.check('Paywall', 'purchase failed', {
    inView: 'errors.purchaseFailed',
  });

  await driver.press('common.notNow');
  await driver.set({ offer: 'orderPending' });
  await driver.hold(blankTag());
  await driver.check('Paywall', 'order pending', { shows: 'plans.pending' });

  await driver.press('common.notNow');
  await driver.set({ offer: 'nothingOnSale' });
  await driver.hold(blankTag());
  await driver.check('Paywall', 'nothing on sale', {
    shows: 'plans.nothingOnSale',
  });

  await driver.press('common.notNow');
  await driver.set({ offline: true });
  await driver.hold(blankTag());
  await driver.check('Paywall', 'offline', {
    inView: 'errors.pricesOutOfReach',
  });
}

export async function renewal(driver: Driver) {
  await driver.launch();
  await driver.set({ entitlement: 'yearly' });
  await driver.press('tabs.Settings');
  await driver.press('plans.manage');
  await driver.check('Paywall', 'renewal', { shows: 'plans.lifetime.name' });
}
