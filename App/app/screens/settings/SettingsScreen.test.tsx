import { screen } from '@testing-library/react-native';

import {
  choices,
  choose,
  heading,
  launch,
  newPhone,
  openTab,
  press,
  restart,
  selectedChoice,
  wait,
} from '@dev/testing/driveApp';
import { openApp } from '@dev/testing/journeys';
import { TRANSLATIONS } from '@app/i18n/translations';

async function openSettings() {
  const phone = await openApp();
  await openTab('Settings');
  return phone;
}

test('Settings shows the version', async () => {
  await openSettings();

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test('Features describes what the app can do', async () => {
  await openSettings();

  await press('Features');

  expect(screen.getByText(/^Record a memo for a tag/)).toBeOnTheScreen();
});

test.each([
  [/^Auto-play on scan/, false],
  [/^Write titles on tags/, true],
  [/^Send usage counts/, false],
])(
  'the switch %s keeps its new position after a restart',
  async (name, checked) => {
    const phone = await openSettings();
    await press(name, 'switch');
    await wait(100);

    await restart(phone);
    await openTab('Settings');

    expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
  },
);

test('choosing a speech rate speaks a sample at that rate', async () => {
  const phone = await openSettings();
  const speak = jest.spyOn(phone.services.speech, 'speak');
  await press('Speech rate, Normal');

  await choose('Very fast');

  expect(speak).toHaveBeenCalledWith('This is how fast Tapeko reads aloud.', {
    lang: 'en',
    rate: 1.5,
  });
});

test('the chosen speech rate is marked', async () => {
  await openSettings();
  await press('Speech rate, Normal');

  await choose('Very fast');

  expect(selectedChoice()).toHaveAccessibleName('Very fast');
});

describe('the language', () => {
  test('is a choice of eleven and the system’s', async () => {
    await openSettings();

    await press('Language, System');

    expect(choices()).toHaveLength(12);
  });

  test('is the first of the phone’s that the app speaks', async () => {
    const phone = newPhone();
    phone.setLanguages(['sv-SE', 'de-AT', 'en-US']);

    await launch(phone);

    expect(heading(TRANSLATIONS.de.onboarding.scan.title)).toBeOnTheScreen();
  });

  test('changes as soon as another is chosen', async () => {
    await openSettings();
    await press(/^Language/);

    await choose('Deutsch');

    expect(heading('Sprache')).toBeOnTheScreen();
  });

  test('stays as chosen after a restart', async () => {
    const phone = await openSettings();
    await press(/^Language/);
    await choose('Deutsch');
    await wait(100);

    await restart(phone);

    expect(heading(TRANSLATIONS.de.tabs.Home)).toBeOnTheScreen();
  });

  test('goes back to the phone’s with System', async () => {
    await openSettings();
    await press(/^Language/);
    await choose('Deutsch');

    await choose(TRANSLATIONS.de.settings.system);

    expect(heading('Language')).toBeOnTheScreen();
  });
});
