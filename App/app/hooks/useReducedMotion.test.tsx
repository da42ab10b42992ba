import { AccessibilityInfo, StyleSheet } from 'react-native';
import { renderHook, screen } from '@testing-library/react-native';

import { act, press, wait } from '@dev/testing/driveApp';
import { openApp } from '@dev/testing/journeys';
import LevelBars from '@app/features/recording/components/LevelBars';

import useReducedMotion from './useReducedMotion';

function turnOnReducedMotion() {
  const { calls } = jest.mocked(AccessibilityInfo.addEventListener).mock;
  const listeners = calls.filter(([event]) => event === 'reduceMotionChanged');
  return act(() => listeners.forEach(([, listener]) => listener(true)));
}

function heightsOfLevelBars() {
  const views = screen.UNSAFE_getByType(LevelBars).findAllByType('View');
  return views.map(view => StyleSheet.flatten(view.props.style).height);
}

test('a change to the setting is followed while the app runs', async () => {
  const { result } = renderHook(useReducedMotion);
  await wait();

  await turnOnReducedMotion();

  expect(result.current).toBe(true);
});

test('the level bars stand still when motion is reduced', async () => {
  const phone = await openApp();
  await press('Label several');
  await press('Record');
  await turnOnReducedMotion();
  const inSilence = heightsOfLevelBars();

  await act(() => phone.speakIntoMicrophone('Lentil soup'));

  expect(heightsOfLevelBars()).toEqual(inSilence);
});
