import { AccessibilityInfo } from 'react-native';
import { screen } from '@testing-library/react-native';

import { TEST_ORIGIN } from '@dev/standIns/createTestPhone';
import { act, press } from '@dev/testing/driveApp';
import { labelTag, openApp } from '@dev/testing/journeys';

/** What the native stack is told about each screen above the tabs. */
function screensOverTabs() {
  const natives = screen.root.findAll(
    view => view.type === 'RNSScreen' && view.props.screenId,
  );
  return natives.slice(1).map(view => view.props);
}

afterEach(() => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
});

async function openEditTitle() {
  const phone = await openApp();
  await labelTag(phone, 'Lentil soup');
  await press(/^Lentil soup/);
  await press('Edit title and label');
  return phone;
}

test('a screen slides in, and one for editing rises from the bottom', async () => {
  await openEditTitle();

  expect(screensOverTabs().map(props => props.stackAnimation)).toEqual([
    'default',
    'slide_from_bottom',
  ]);
});

test('no screen moves on a phone set to reduce motion', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

  await openEditTitle();

  expect(screensOverTabs().map(props => props.stackAnimation)).toEqual([
    'none',
    'none',
  ]);
});

test('a link opens a whole screen, not a sheet, over one for editing', async () => {
  const phone = await openEditTitle();

  await act(() => phone.openLink(`${TEST_ORIGIN}/p/lens`));

  expect(screensOverTabs().map(props => props.stackPresentation)).toEqual([
    'push',
    'push',
    'push',
  ]);
});
