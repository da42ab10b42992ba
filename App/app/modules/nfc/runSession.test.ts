import resetAppState from '@dev/libraryDoubles/appState';
import resetNfcManager, {
  coreNfcError,
  physicalTag,
} from '@dev/libraryDoubles/nfcManager';
import { onlyOn } from '@dev/libraryDoubles/platform';
import watch from '@dev/libraryDoubles/watch';

import createNfc from './createNfc';

const texts = {
  prompt: 'Hold near the tag',
  describeError: error => `Sorry: ${error.message}`,
};
let app, chip, nfc;

beforeEach(async () => {
  jest.useFakeTimers();
  app = resetAppState();
  chip = resetNfcManager();
  nfc = createNfc();
  await nfc.start();
});

const pass = ms => jest.advanceTimersByTimeAsync(ms);

async function begin(work = async held => held.access) {
  const session = watch(nfc.runSession(texts, work));
  await pass(0);
  return session;
}

async function touch(tag = physicalTag()) {
  chip.touch(tag);
  await pass(0);
}

test('the result comes without delay, and the session is closed', async () => {
  const session = await begin();

  await touch();

  expect(session.value).toBe('writable');
  expect(chip.isInSession).toBe(false);
});

test('what the work throws reaches the caller unchanged', async () => {
  const refusal = new Error('another tag');
  const session = await begin(() => Promise.reject(refusal));

  await touch();

  expect(session.value).toBe(refusal);
});

test('a minute without a tag is a timeout, not a cancel', async () => {
  const session = await begin();

  await pass(60_000);

  expect(session.value.code).toBe('timeout');
});

test.each([5, 15, 25, 35])(
  'a cancel %i ms into a slow request leaves no session open',
  async ms => {
    chip.latencyMs = 10;
    const session = await begin();
    await pass(ms);

    nfc.cancel();
    await pass(100);

    expect(session.value.code).toBe('cancelled');
    expect(chip.isInSession).toBe(false);
  },
);

test('a new wait replaces one that is still waiting', async () => {
  const first = await begin();
  const second = await begin();

  await pass(1000);
  await touch();

  expect([first.value.code, second.value]).toEqual(['cancelled', 'writable']);
});

test('neither the cancel nor the deadline of an earlier wait ends a later one', async () => {
  await begin();
  await pass(30_000);
  nfc.cancel();
  const later = await begin();

  await pass(45_000);
  await touch();

  expect(later.value).toBe('writable');
});

test('a cancel does not disturb work on a held tag', async () => {
  const session = await begin(async held => {
    await new Promise(resolve => setTimeout(resolve, 100));
    return held.write({ url: 'https://tapeko.example/m/token' });
  });
  await touch();

  nfc.cancel();
  await pass(100);

  expect(session.value).toHaveLength(1);
});

test.each(['inactive', 'background'])(
  'a moment in the %s state does not end a wait',
  async state => {
    const session = await begin();

    app.moveTo(state);
    app.moveTo('active');
    await touch();

    expect(session.value).toBe('writable');
  },
);

onlyOn('ios', () => {
  test('the sheet shows the prompt, then why the work failed', async () => {
    await begin(() => Promise.reject(new Error('another tag')));

    await touch();

    expect(chip.sheetTexts).toEqual([
      'Hold near the tag',
      'Sorry: another tag',
    ]);
  });

  test('the sheet shows no error for a cancel', async () => {
    await begin();

    nfc.cancel();
    await pass(0);

    expect(chip.sheetTexts).toEqual(['Hold near the tag']);
  });

  test.each([
    ['userCancel', 'cancelled'],
    ['timeout', 'timeout'],
    ['radioDisabled', 'off'],
    ['securityViolation', 'absent'],
    ['unexpected', 'readFailed'],
  ])('a sheet that ends with %s means %s', async (error, failure) => {
    const session = await begin();

    chip.endSheet(coreNfcError(error));
    await pass(0);

    expect(session.value.code).toBe(failure);
  });

  test('the result waits until the sheet no longer covers the app', async () => {
    const session = await begin();
    app.moveTo('inactive');
    await touch();
    expect(session.state).toBe('pending');

    app.moveTo('active');
    await pass(0);

    expect(session.value).toBe('writable');
  });

  test('a sheet that never reports closing does not hold the result forever', async () => {
    const session = await begin();
    chip.sheetHangs = true;
    app.moveTo('inactive');

    await touch();
    await pass(7000);

    expect(session.value).toBe('writable');
  });

  test('the next sheet opens only after a cooldown', async () => {
    await begin();
    await touch();

    await begin();
    expect(chip.isInSession).toBe(false);
    await pass(1000);

    expect(chip.isInSession).toBe(true);
  });

  test('a busy reader is tried again', async () => {
    const session = await begin();

    chip.endSheet(coreNfcError('systemBusy'));
    await pass(1000);
    await touch();

    expect(session.value).toBe('writable');
  });

  test('a reader that stays busy is a failed read', async () => {
    chip.faults.requestTechnology = coreNfcError('systemBusy');

    const session = await begin();
    await pass(1000);

    expect(session.value.code).toBe('readFailed');
  });
});
