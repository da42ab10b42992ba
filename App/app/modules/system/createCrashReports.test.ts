import { close } from '@sentry/react-native';

import createCrashReports from './createCrashReports';

// These tests run Sentry itself, and read what it hands to the network.

const DSN = 'https://key@sentry.example/1';
const TOKEN = '7d444840-9dc0-41d1-b245-5ffdce74fad2';
const PRIVATE = new RegExp(`Blood pressure|${TOKEN}`);
const fetchDouble = jest.fn();
let crashReports;

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchDouble;
  fetchDouble.mockReset().mockResolvedValue(new Response('{}'));
  crashReports = createCrashReports(DSN, '1.2.3');
});

beforeAll(() => ErrorUtils.setGlobalHandler(() => {}));

afterEach(async () => {
  close();
  await sent();
});

async function sent() {
  await jest.advanceTimersByTimeAsync(60_000);
  return fetchDouble.mock.calls.map(([, { body }]) => body);
}

/** An error with the stack that Hermes gives it in a release build. */
function crash(message = `No audio for "Blood pressure pills" (${TOKEN})`) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at playMemo (address at index.android.bundle:1:4242)`;
  return error;
}

test('nothing is sent before reports are allowed', async () => {
  crashReports.report(crash());

  expect(await sent()).toEqual([]);
});

test('nothing is sent by a build without a DSN', async () => {
  const withoutDsn = createCrashReports('', '1.2.3');

  withoutDsn.setEnabled(true);
  withoutDsn.report(crash());

  expect(await sent()).toEqual([]);
});

describe('with reports allowed', () => {
  beforeEach(() => crashReports.setEnabled(true));

  test('starting sends nothing', async () => {
    expect(await sent()).toEqual([]);
  });

  test('a report holds the error’s type and stack, and nothing about the phone', async () => {
    crashReports.report(crash());

    const [envelope] = await sent();
    const { exception, ...rest } = JSON.parse(envelope.split('\n').at(-1));
    expect(exception.values).toMatchObject([
      {
        type: 'TypeError',
        stacktrace: { frames: [{ function: 'playMemo', colno: 4242 }] },
      },
    ]);
    expect(Object.keys(rest).sort()).toEqual([
      'environment',
      'event_id',
      'level',
      'platform',
      'release',
      'sdk',
      'timestamp',
    ]);
  });

  test('an iPhone’s stack is sent without the folder of this install', async () => {
    const error = crash();
    error.stack = `TypeError\n    at playMemo (address at /private/var/containers/Bundle/Application/${TOKEN}/Tapeko.app/main.jsbundle:1:42)`;

    crashReports.report(error);

    const [envelope] = await sent();
    expect(envelope).toContain('app:///main.jsbundle');
    expect(envelope).not.toMatch(PRIVATE);
  });

  test.each([
    ['in its message', crash()],
    [
      'on a line that looks like a frame',
      crash(`Bad tag\nBlood pressure@https://tapeko.example/m/${TOKEN}:1:2`),
    ],
    ['in a thrown object', { title: 'Blood pressure pills', [TOKEN]: true }],
    ['in a thrown text', `Blood pressure pills ${TOKEN}`],
  ])(
    'a crash with a title and a token %s is sent with neither',
    async (_where, error) => {
      crashReports.report(error);

      expect(await sent()).toEqual([expect.not.stringMatching(PRIVATE)]);
    },
  );

  test('an uncaught fatal error is sent, just as bare', async () => {
    ErrorUtils.getGlobalHandler()(crash(), true);

    expect(await sent()).toEqual([expect.not.stringMatching(PRIVATE)]);
  });

  test('an error that the app survives is not sent', async () => {
    ErrorUtils.getGlobalHandler()(crash(), false);

    expect(await sent()).toEqual([]);
  });

  test('nothing is sent after the user opts out', async () => {
    crashReports.setEnabled(false);

    ErrorUtils.getGlobalHandler()(crash(), true);

    expect(await sent()).toEqual([]);
  });

  test('a report that cannot be delivered is dropped, not retried', async () => {
    fetchDouble.mockRejectedValue(new Error('offline'));

    crashReports.report(crash());

    expect(await sent()).toHaveLength(1);
  });
});
