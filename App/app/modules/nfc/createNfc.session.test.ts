import resetAppState from '@dev/libraryDoubles/appState';
import resetNfcManager, {
  coreNfcError,
  physicalTag,
} from '@dev/libraryDoubles/nfcManager';
import { isIos, onlyOn } from '@dev/libraryDoubles/platform';
import log from '@dev/libraryDoubles/testLogger';
import trackPromise from '@dev/libraryDoubles/trackPromise';

import createNfc from './createNfc';

/** An iPhone leaves room for the system's chime. */
const READ_TO_RESULT_MS = isIos ? 500 : 0;

const texts = {
  prompt: 'Hold near the tag',
  describeError: error => `Sorry: ${error.message}`,
};
let app, chip, nfc;

beforeEach(async () => {
  jest.useFakeTimers();
  app = resetAppState();
  chip = resetNfcManager();
  nfc = createNfc(log);
  await nfc.start();
});

const advance = ms => jest.advanceTimersByTimeAsync(ms);

async function begin(work = async held => held.access) {
  const session = trackPromise(nfc.runSession(texts, work));
  await advance(0);
  return session;
}

async function touch(tag = physicalTag()) {
  chip.touch(tag);
  await advance(READ_TO_RESULT_MS);
}

test('a touch gives the result of the work, and closes the session', async () => {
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

  await advance(60_000);

  expect(session.value.code).toBe('timeout');
});

test.each([5, 15, 25, 35])(
  'a cancel %i ms into a slow request leaves no session open',
  async ms => {
    chip.latencyMs = 10;
    const session = await begin();
    await advance(ms);

    nfc.cancel();
    await advance(100);

    expect(session.value.code).toBe('cancelled');
    expect(chip.isInSession).toBe(false);
  },
);

test('a new wait replaces one that is still waiting', async () => {
  const first = await begin();
  const second = await begin();

  await advance(1000);
  await touch();

  expect([first.value.code, second.value]).toEqual(['cancelled', 'writable']);
});

test('neither the cancel nor the deadline of an earlier wait ends a later one', async () => {
  await begin();
  await advance(30_000);
  nfc.cancel();
  const later = await begin();

  await advance(45_000);
  await touch();

  expect(later.value).toBe('writable');
});

test('a cancel does not disturb work on a held tag', async () => {
  const session = await begin(async held => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    return held.write({ url: 'https://tapeko.example/m/token' });
  });
  await touch();

  nfc.cancel();
  await advance(1000);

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
    await advance(0);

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
    await advance(0);

    expect(session.value.code).toBe(failure);
  });

  test('the result comes while the sheet is still closing', async () => {
    chip.sheetCloseMs = 3000;
    const session = await begin();

    await touch();

    expect([session.value, chip.isInSession]).toEqual(['writable', true]);
  });

  test('the result waits for the system’s chime', async () => {
    const session = await begin();

    chip.touch(physicalTag());
    await advance(400);

    expect(session.state).toBe('pending');
  });

  test('the next sheet does not open while the last one closes', async () => {
    chip.sheetCloseMs = 3000;
    await begin();
    await touch();

    await begin();
    await advance(2500);

    expect(chip.sheetTexts).toHaveLength(1);
  });

  describe('after a sheet that never reported closing', () => {
    beforeEach(async () => {
      chip.sheetHangs = true;
      await begin();
      await touch();
      await advance(5000);
      chip.sheetHangs = false;
    });

    test('the next scan works', async () => {
      const session = await begin();

      await touch();

      expect(session.value).toBe('writable');
    });

    test('a reader that stays busy is reported as stuck', async () => {
      chip.faults.requestTechnology = coreNfcError('systemBusy');

      const session = await begin();
      await advance(1000);

      expect(session.value.code).toBe('nfcStuck');
    });
  });

  test('the next sheet opens only after a cooldown', async () => {
    await begin();
    await touch();

    await begin();
    expect(chip.isInSession).toBe(false);
    await advance(1000);

    expect(chip.isInSession).toBe(true);
  });

  test('a busy reader is tried again', async () => {
    const session = await begin();

    chip.endSheet(coreNfcError('systemBusy'));
    await advance(1000);
    await touch();

    expect(session.value).toBe('writable');
  });

  test('a reader that stays busy is a failed read', async () => {
    chip.faults.requestTechnology = coreNfcError('systemBusy');

    const session = await begin();
    await advance(1000);

    expect(session.value.code).toBe('readFailed');
  });
});
