import { Linking } from 'react-native';

import resetAppState from '@dev/libraryDoubles/appState';
import { onlyOn } from '@dev/libraryDoubles/platform';
import log from '@dev/libraryDoubles/testLogger';

import createLinks from './createLinks';

const url = 'https://tapeko.example/m/token';
let app, links;

beforeEach(() => {
  jest.useFakeTimers();
  Linking.getInitialURL.mockResolvedValue(url);
  app = resetAppState();
  links = createLinks(log);
});

test('the address that launched the app is handed over once', async () => {
  expect([await links.takeLaunchUrl(), await links.takeLaunchUrl()]).toEqual([
    url,
    null,
  ]);
});

test('a slow launch still gets its address', async () => {
  app.moveTo('active');

  jest.advanceTimersByTime(30_000);

  expect(await links.takeLaunchUrl()).toBe(url);
});

test('scanning the launch tag again is heard', async () => {
  const listener = jest.fn();
  links.onUrl(listener);
  await links.takeLaunchUrl();

  const [, emit] = Linking.addEventListener.mock.lastCall;
  emit({ url });

  expect(listener).toHaveBeenCalledWith(url);
});

onlyOn('android', () => {
  test('a tag launches the app again after Back closed its activity', async () => {
    await links.takeLaunchUrl();

    app.moveTo('background');
    jest.advanceTimersByTime(3_600_000);
    app.moveTo('active');

    expect(await links.takeLaunchUrl()).toBe(url);
  });
});
