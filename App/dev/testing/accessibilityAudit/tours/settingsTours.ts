import type { Driver } from '../driver';

export async function introduction(driver: Driver) {
  await driver.launchFirstTime();
  await driver.check('Onboarding', 'scanning', {
    shows: 'onboarding.scan.always',
  });

  await driver.press('onboarding.next');
  await driver.check('Onboarding', 'recording', {
    shows: 'onboarding.record.text',
  });

  await driver.press('onboarding.next');
  await driver.check('Onboarding', 'places', {
    shows: 'onboarding.places.text',
  });
}

export async function preferences(driver: Driver) {
  await driver.launch();
  await driver.press('tabs.Settings');
  await driver.check('Settings', 'as installed', {
    shows: 'settings.autoPlay',
  });

  await driver.press('settings.language');
  await driver.check('Language', 'system', { shows: 'settings.machineMade' });

  await driver.press('common.backTo');
  await driver.press('settings.speechRate');
  await driver.check('SpeechRate', 'normal', {
    shows: 'settings.speechRateDetail',
  });

  await driver.press('common.backTo');
  await driver.press('features.title');
  await driver.check('Features', 'all', { shows: 'features.scan.text' });

  await driver.press('common.backTo');
  await driver.set({ diskFull: true });
  await driver.press('settings.analytics');
  await driver.check('Settings', 'not stored', { inView: 'errors.notStored' });
}

export async function crash(driver: Driver) {
  await driver.launch();
  await driver.set({ offer: 'garbled' });
  await driver.press('tabs.Settings');
  await driver.press('plans.manage');
  await driver.check('CrashPage', 'crashed', { shows: 'crash.message' });
}
