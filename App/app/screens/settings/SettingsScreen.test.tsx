import { fireEvent, screen } from '@testing-library/react-native';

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

async function tapAtOneSpot(label) {
  const touch = { nativeEvent: { pageX: 200, pageY: 200 } };
  fireEvent.press(screen.getByLabelText(label), touch);
  await wait(200);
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

test('Features says which tags work on metal', async () => {
  await openSettings();

  await press('Features');

  expect(screen.getByText(/on-metal tags/)).toBeOnTheScreen();
});

test('the privacy policy opens in the app’s language', async () => {
  const phone = await openSettings();

  await press('Privacy policy', 'link');

  expect(phone.output).toEqual(['Opened: https://tapeko.test/privacy?lang=en']);
});

describe('a setting that could not be stored', () => {
  async function openSettingsOnFullPhone() {
    const phone = await openSettings();
    phone.set({ diskFull: true });
    return phone;
  }

  test('is shown as an error', async () => {
    await openSettingsOnFullPhone();

    await press('Auto-play on scan', 'switch');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });

  test.each([
    ['Language, System', 'English'],
    ['Speech rate, Normal', 'Fast'],
  ])('is shown on the screen behind "%s"', async (row, choice) => {
    await openSettingsOnFullPhone();
    await press(row);

    await choose(choice);

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });

  test('is no longer shown once the settings are stored', async () => {
    const phone = await openSettingsOnFullPhone();
    await press('Auto-play on scan', 'switch');
    phone.set({ diskFull: false });

    await press('Auto-play on scan', 'switch');

    expect(screen.queryByText(/^Not saved/)).toBeNull();
  });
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

  test('is not chosen by a double tap on Language', async () => {
    await openSettings();
    await wait(1000);

    await tapAtOneSpot('Language, System');
    await tapAtOneSpot('Deutsch');

    expect(heading('Language')).toBeOnTheScreen();
    expect(selectedChoice()).toHaveAccessibleName('System');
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
