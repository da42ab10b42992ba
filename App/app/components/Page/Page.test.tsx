import { DeviceEventEmitter, Dimensions, ScrollView } from 'react-native';
import { screen, within } from '@testing-library/react-native';

import { textTag } from '@dev/standIns/tags';
import { act } from '@dev/testing/driveApp';
import { openApp, scan } from '@dev/testing/journeys';

const REGULAR = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LARGE_TEXT = { ...REGULAR, fontScale: 2 };
const SMALL_SCREEN = { ...REGULAR, width: 320, height: 568 };
const BUTTONS_AND_PILL = ['Previous paragraph', 'Next paragraph', 'Stop'];

async function openPageWithButtons(window) {
  Dimensions.set({ window });
  await scan(await openApp(), textTag('Soup\nFish'));
}

function labelsOf(buttons) {
  return buttons.map(button => button.props.accessibilityLabel);
}

function pinnedButtons() {
  const scrolling = screen
    .UNSAFE_getAllByType(ScrollView)
    .flatMap(view => within(view).queryAllByRole('button'));
  return screen
    .getAllByRole('button')
    .filter(button => !scrolling.includes(button));
}

test('the secondary buttons and the pill are pinned', async () => {
  await openPageWithButtons(REGULAR);

  expect(labelsOf(pinnedButtons())).toEqual(BUTTONS_AND_PILL);
});

test('with the keyboard open only the pill is pinned', async () => {
  await openPageWithButtons(REGULAR);
  const event = { endCoordinates: { screenY: 500, height: 344 } };

  await act(() => DeviceEventEmitter.emit('keyboardWillShow', event));
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', event));

  expect(labelsOf(pinnedButtons())).toEqual(['Stop']);
});

describe.each([
  ['with large text', LARGE_TEXT],
  ['on a small screen', SMALL_SCREEN],
])('%s', (_name, window) => {
  test('only the pill is pinned', async () => {
    await openPageWithButtons(window);

    expect(labelsOf(pinnedButtons())).toEqual(['Stop']);
  });

  test('the secondary buttons are read directly before the pill', async () => {
    await openPageWithButtons(window);

    expect(labelsOf(screen.getAllByRole('button')).slice(-3)).toEqual(
      BUTTONS_AND_PILL,
    );
  });
});
