import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import createMicrophone from './createMicrophone';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const microphone = createMicrophone({ warn: jest.fn() });

beforeEach(() => jest.clearAllMocks());

test('it asks for this platform’s microphone permission', async () => {
  await microphone.request();

  expect(request).toHaveBeenCalledWith(
    Platform.select({
      ios: 'ios.permission.MICROPHONE',
      android: 'android.permission.RECORD_AUDIO',
    }),
  );
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('the answer "%s" means %s', async (answer, isAllowed) => {
  request.mockResolvedValueOnce(answer);

  expect(await microphone.request()).toBe(isAllowed);
});

test.each([
  ['request', request],
  ['isAllowed', check],
])('%s answers no if the system’s call fails', async (method, systemCall) => {
  systemCall.mockRejectedValueOnce(new Error('Not attached to an Activity'));

  expect(await microphone[method]()).toBe(false);
});

test('checking shows no dialog', async () => {
  check.mockResolvedValueOnce('denied');

  expect(await microphone.isAllowed()).toBe(false);
  expect(request).not.toHaveBeenCalled();
});

test('a refusal is forgotten once the user allows it in Settings', async () => {
  request.mockResolvedValueOnce('blocked');
  await microphone.request();

  await microphone.openSettings();
  check.mockResolvedValueOnce('granted');

  expect(await microphone.isAllowed()).toBe(true);
});
