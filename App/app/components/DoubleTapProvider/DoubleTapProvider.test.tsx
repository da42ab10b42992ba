import { fireEvent, screen } from '@testing-library/react-native';

import { button, heading, openTab, wait } from '@dev/testing/driveApp';
import { openApp } from '@dev/testing/journeys';

async function openSettings() {
  await openApp();
  await openTab('Settings');
  await wait(1000);
}

async function tap(label, pageY) {
  const control = screen.getByLabelText(label, { includeHiddenElements: true });
  fireEvent.press(control, { nativeEvent: { pageX: 200, pageY } });
  await wait(200);
}

async function activateWithVoiceOver(label) {
  fireEvent(button(label), 'accessibilityTap', { nativeEvent: {} });
  await wait(200);
}

async function activateWithTalkBack(label) {
  fireEvent(button(label), 'click', { nativeEvent: {} });
  await wait(200);
}

test('a double tap does not press what the next screen has on that spot', async () => {
  await openSettings();

  await tap('Features', 300);
  await tap('Back to Settings', 310);

  expect(heading('Features')).toBeOnTheScreen();
});

test('a double tap flips a switch once', async () => {
  await openSettings();

  await tap('Auto-play on scan', 300);
  await tap('Auto-play on scan', 300);

  expect(
    screen.getByRole('switch', { name: 'Auto-play on scan' }),
  ).not.toBeChecked();
});

test('a quick tap on another spot works', async () => {
  await openSettings();

  await tap('Features', 300);
  await tap('Back to Settings', 70);

  expect(heading('Settings')).toBeOnTheScreen();
});

test('a tap on the same spot works after half a second', async () => {
  await openSettings();
  await tap('Features', 300);

  await wait(300);
  await tap('Back to Settings', 300);

  expect(heading('Settings')).toBeOnTheScreen();
});

test.each([
  ['VoiceOver', activateWithVoiceOver],
  ['TalkBack', activateWithTalkBack],
])('a quick second activation with %s is ignored', async (_name, activate) => {
  await openSettings();

  await activate('Features');
  await activate('Back to Settings');

  expect(heading('Features')).toBeOnTheScreen();
});
