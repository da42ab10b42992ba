import { fireEvent, screen } from '@testing-library/react-native';

import { blankTag } from '@dev/standIns/tags';
import {
  act,
  launch,
  newPhone,
  openTab,
  press,
  wait,
} from '@dev/testing/driveApp';
import { labelTag, openApp, scan } from '@dev/testing/journeys';

const SETTLED_MS = 5000;

function describeView({ props }) {
  return props.role === 'heading'
    ? `heading ${props.children.props.children}`
    : `${props.role} ${props.accessibilityLabel}`;
}

/** Where the app puts the screen reader from now until all has settled. */
async function nextFocusMoves(phone) {
  const earlier = phone.focused.length;
  await wait(SETTLED_MS);
  return phone.focused.slice(earlier).map(describeView);
}

test('focus lands on the heading of a screen that opens', async () => {
  const phone = await openApp();
  await openTab('Settings');

  await press('Features');

  expect(await nextFocusMoves(phone)).toEqual(['heading Features']);
});

test('focus lands on the heading of the next onboarding page', async () => {
  const phone = newPhone();
  await launch(phone);

  await press('Next');

  expect(await nextFocusMoves(phone)).toEqual([
    'heading Label things\nby speaking',
  ]);
});

test('focus lands on the heading of a tab, whatever was last pressed there', async () => {
  const phone = await openApp();
  await openTab('Settings');
  await press('Auto-play on scan', 'switch');
  await openTab('Places');

  await openTab('Settings');

  expect(await nextFocusMoves(phone)).toEqual(['heading Settings']);
});

test('focus returns to the control that opened a modal', async () => {
  const phone = await openApp();
  await press('Label several');

  await press('Done');

  expect(await nextFocusMoves(phone)).toEqual(['button Label several']);
});

test('focus returns to Scan tag after the scan sheet', async () => {
  const phone = await openApp({ reading: 'always' });
  await press('Scan tag');

  await press('Cancel scan');

  expect(await nextFocusMoves(phone)).toEqual(['button Scan tag']);
});

test('focus stays put while a memo plays', async () => {
  const phone = await openApp();
  const tag = await labelTag(phone, 'Lentil soup');

  await scan(phone, tag);

  expect(await nextFocusMoves(phone)).toEqual([]);
});

test('focus lands on the pill once the memo has ended', async () => {
  const phone = await openApp();
  await scan(phone, await labelTag(phone, 'Lentil soup'));
  await wait(SETTLED_MS);
  phone.focused.length = 0;

  await act(phone.finishPlaying);

  expect(phone.focused.map(describeView)).toEqual(['button Play']);
});

test('focus stays put once the microphone is open, however soon that is', async () => {
  const phone = await openApp();
  await scan(phone, blankTag());

  await act(() =>
    fireEvent.press(screen.getByRole('button', { name: 'Record' })),
  );

  expect(await nextFocusMoves(phone)).toEqual([]);
  expect(phone.isRecording()).toBe(true);
});
