import resetAppState from '@dev/libraryDoubles/appState';
import resetNfcManager, {
  Ndef,
  NfcAdapter,
  physicalTag,
} from '@dev/libraryDoubles/nfcManager';
import { onlyOn } from '@dev/libraryDoubles/platform';
import log from '@dev/libraryDoubles/testLogger';
import trackPromise from '@dev/libraryDoubles/trackPromise';

import createNfc from './createNfc';

const textTag = physicalTag({ records: [Ndef.textRecord('Spare keys')] });
let chip, nfc, heard;

beforeEach(() => {
  jest.useFakeTimers();
  resetAppState();
  chip = resetNfcManager();
  nfc = createNfc(log);
  heard = [];
  nfc.onTag(tag => heard.push(tag));
});

const scan = () =>
  nfc.runSession({ prompt: '', describeError: String }, async held => held);
const settle = () => jest.advanceTimersByTimeAsync(0);

test.each(['on', 'absent'])('a phone whose NFC is %s says so', async state => {
  chip.state = state;

  expect(await nfc.getAvailability()).toBe(state);
});

test('starting on a phone without NFC does not fail', async () => {
  chip.faults.start = 'no nfc support';

  await expect(nfc.start()).resolves.toBeUndefined();
});

test('a scan on a phone without NFC is refused at once', async () => {
  chip.state = 'absent';

  await expect(scan()).rejects.toThrow('absent');
});

test('an ordinary launch has no tag', async () => {
  expect(await nfc.takeLaunchTag()).toBeNull();
});

onlyOn('ios', () => {
  test('starting opens no sheet', async () => {
    await nfc.start();

    expect(chip.isInSession).toBe(false);
  });
});

onlyOn('android', () => {
  const readerMode = { isReaderModeEnabled: true, readerModeFlags: 0x10f };

  beforeEach(() => nfc.start());

  test('the open app hears every tag, repeats and bank cards included', () => {
    chip.touch(textTag);
    chip.touch(textTag);
    chip.touch(physicalTag({ kind: 'bankCard' }));

    expect(heard.map(tag => tag.access)).toEqual([
      'writable',
      'writable',
      'unsupported',
    ]);
  });

  test('the system plays no chime of its own for a tag', () => {
    const { readerModeFlags } = chip.registration;

    expect(
      readerModeFlags & NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
    ).not.toBe(0);
  });

  test('a tag that the system hands over before registration is heard too', () => {
    chip.registration = null;

    chip.touch(textTag);

    expect(heard).toHaveLength(1);
  });

  test('the tag that a session gets is not heard a second time', async () => {
    const session = scan();
    await settle();

    chip.touch(textTag);
    await session;

    expect(heard).toEqual([]);
  });

  test('reader mode stays on after a session, so the system never opens the held tag', async () => {
    scan();
    await settle();

    chip.touch(textTag);
    await jest.runAllTimersAsync();

    expect(chip.registration).toMatchObject(readerMode);
  });

  test('a new activity is registered again', async () => {
    chip.registration = null;

    await nfc.start();

    expect(chip.registration).toMatchObject(readerMode);
  });

  test('reader mode comes back after NFC is switched off and on', async () => {
    chip.switchTo('off');
    chip.switchTo('on');
    await settle();

    expect(chip.registration).toMatchObject(readerMode);
  });

  test('listeners hear of the switch, but not of the steps between', () => {
    const states = [];
    nfc.onAvailabilityChange(state => states.push(state));

    chip.switchTo('off');
    chip.switchTo('on');

    expect(states).toEqual(['off', 'on']);
  });

  test('a scan with NFC off is refused at once', async () => {
    chip.switchTo('off');

    await expect(scan()).rejects.toThrow('off');
  });

  test('switching NFC off ends a wait', async () => {
    const session = trackPromise(scan());
    await settle();

    chip.switchTo('off');
    await settle();

    expect(session.value.code).toBe('off');
  });

  test('having no activity is not taken for having no NFC', async () => {
    chip.faults.isSupported = 'fail to get current activity';

    expect(await nfc.getAvailability()).toBe('on');
  });

  test('the tag that launched the app is handed over once', async () => {
    chip.launchTag = textTag;

    expect(await nfc.takeLaunchTag()).toMatchObject({
      records: [{ type: 'T' }],
    });
    expect(await nfc.takeLaunchTag()).toBeNull();
  });

  test.each(['start', 'takeLaunchTag'])(
    '%s never feeds the old launch tag to a waiting scan',
    async method => {
      chip.launchTag = textTag;
      const session = trackPromise(scan());
      await settle();

      nfc[method]();
      await settle();

      expect(session.state).not.toBe('resolved');
    },
  );
});
