import resetAppState from '@dev/libraryDoubles/appState';
import resetNfcManager, {
  coreNfcError,
  Ndef,
  physicalTag,
} from '@dev/libraryDoubles/nfcManager';
import { onlyOn } from '@dev/libraryDoubles/platform';
import log from '@dev/libraryDoubles/testLogger';

import createNfc from './createNfc';

const url = 'https://tapeko.example/m/token';
const link = {
  tnf: 1,
  type: 'U',
  payload: [4, ...Buffer.from('tapeko.example/m/token')],
};
const title = { text: 'Χάπια', lang: 'el' };
let chip, nfc;

beforeEach(async () => {
  jest.useFakeTimers();
  resetAppState();
  chip = resetNfcManager();
  nfc = createNfc(log);
  await nfc.start();
});

async function hold(tag, work) {
  const session = nfc.runSession(
    { prompt: 'Hold still', describeError: String },
    work,
  );
  await jest.advanceTimersByTimeAsync(0);
  chip.touch(tag);
  // An iPhone waits for the system's chime.
  await Promise.allSettled([session, jest.advanceTimersByTimeAsync(500)]);
  return session;
}

const read = tag => hold(tag, async ({ write, lock, ...found }) => found);
const write = (tag, message = { url }) =>
  hold(tag, held => held.write(message));
const lock = tag => hold(tag, held => held.lock());

describe('reading', () => {
  test('a new tag is blank and writable', async () => {
    expect(await read(physicalTag())).toEqual({
      uid: '04A1B2C3D4E580',
      access: 'writable',
      capacity: 137,
      records: [],
    });
  });

  test('a locked tag is read-only and still gives its records', async () => {
    const tag = physicalTag({ isLocked: true, records: [Ndef.uriRecord(url)] });

    expect(await read(tag)).toMatchObject({
      access: 'readOnly',
      records: [link],
    });
  });

  test('UTF-16 text keeps its status byte, language and byte-order mark', async () => {
    const payload = [0x82, 0x65, 0x6e, 0xff, 0xfe, 0x48, 0, 0x69, 0];

    const { records } = await read(
      physicalTag({ records: [Ndef.record(1, 'T', [], payload)] }),
    );

    expect(records).toEqual([{ tnf: 1, type: 'T', payload }]);
  });

  test('a tag erased to one empty record is blank', async () => {
    const erased = physicalTag({ records: [Ndef.record(0, '', [], [])] });

    expect((await read(erased)).records).toEqual([]);
  });

  test('a bank card is unsupported', async () => {
    expect(await read(physicalTag({ kind: 'bankCard' }))).toMatchObject({
      access: 'unsupported',
      capacity: null,
    });
  });

  test('a random id counts as none', async () => {
    expect((await read(physicalTag({ id: '08C1D2E3' }))).uid).toBeNull();
  });

  test('an ISO 15693 id is kept even if its bytes begin with 08', async () => {
    const id = '08C1D2E3500104E0';

    expect((await read(physicalTag({ id }))).uid).toBe(id);
  });

  test('a FeliCa tag is known by its IDm', async () => {
    const id = '012E4CD257C3A1B0';

    expect((await read(physicalTag({ kind: 'felica', id }))).uid).toBe(id);
  });

  onlyOn('ios', () => {
    test('a failed read is never taken for a blank tag', async () => {
      chip.faults.getNdefMessage = coreNfcError('tagConnectionLost');

      await expect(
        read(physicalTag({ records: [Ndef.uriRecord(url)] })),
      ).rejects.toThrow('readFailed');
    });

    test('an iPhone cannot use an unformatted tag', async () => {
      expect((await read(physicalTag({ kind: 'unformatted' }))).access).toBe(
        'unsupported',
      );
    });
  });

  onlyOn('android', () => {
    test('an unformatted tag has no capacity yet', async () => {
      expect(await read(physicalTag({ kind: 'unformatted' }))).toMatchObject({
        access: 'unformatted',
        capacity: null,
      });
    });

    test.each(['ndef', 'unformatted'])(
      'lost contact with an %s tag is a failed read',
      async kind => {
        chip.losesContact = true;

        await expect(read(physicalTag({ kind }))).rejects.toThrow('readFailed');
      },
    );
  });
});

describe('writing', () => {
  test('a blank tag gets the link first, then the title in its language', async () => {
    expect(await write(physicalTag(), { url, title })).toEqual([
      link,
      { tnf: 1, type: 'T', payload: [2, ...Buffer.from('elΧάπια')] },
    ]);
  });

  test('the read-back shows the new message, not the one first found', async () => {
    const tag = physicalTag({ records: [Ndef.textRecord('Spare keys')] });

    expect(await write(tag)).toEqual([link]);
  });

  test('a message that fills the tag exactly is written', async () => {
    expect(await write(physicalTag({ capacity: 27 }))).toEqual([link]);
  });

  test('a message too long is refused before it can erase the tag', async () => {
    const records = [Ndef.textRecord('Spare keys')];
    const tag = physicalTag({ capacity: 26, records });

    await expect(write(tag)).rejects.toThrow('tooSmall');
    expect(tag.records).toBe(records);
  });

  test('a locked tag is refused as read-only even if it is too small', async () => {
    await expect(
      write(physicalTag({ isLocked: true, capacity: 10 })),
    ).rejects.toThrow('readOnly');
  });

  test('a failed write carries none of the library’s text', async () => {
    chip.faults.writeNdefMessage = 'Tag (ID: 04 A1 B2) is out of date';

    await expect(write(physicalTag())).rejects.toThrow(/^writeFailed$/);
  });

  test('a write that cannot be read back has failed', async () => {
    const tag = physicalTag({ records: [Ndef.textRecord('Spare keys')] });
    const writing = hold(tag, held => {
      chip.faults.getNdefMessage = 'The tag was lost';
      return held.write({ url });
    });

    await expect(writing).rejects.toThrow('writeFailed');
  });

  onlyOn('ios', () => {
    test.each([
      ['tagNotWritable', 'readOnly'],
      ['tagSizeTooSmall', 'tooSmall'],
      ['tagUpdateFailure', 'writeFailed'],
      ['userCancel', 'writeFailed'],
    ])('%s during a write means %s', async (error, failure) => {
      chip.faults.writeNdefMessage = coreNfcError(error);

      await expect(write(physicalTag())).rejects.toThrow(failure);
    });
  });

  test('a failed write keeps the library’s error as its cause', async () => {
    chip.faults.writeNdefMessage = 'The tag was lost';

    await expect(write(physicalTag())).rejects.toMatchObject({
      cause: { message: 'The tag was lost' },
    });
  });

  onlyOn('android', () => {
    test('a used tag that looked blank is not overwritten', async () => {
      const records = [Ndef.textRecord('Spare keys')];
      const tag = physicalTag({ records });
      chip.missesRecords = true;

      await expect(write(tag)).rejects.toThrow('notBlank');
      expect(tag.records).toBe(records);
    });

    test('a tag that looks blank is not written if it cannot be read again', async () => {
      const tag = physicalTag();
      chip.faults.getNdefMessage = 'The tag was lost';

      await expect(write(tag)).rejects.toThrow('writeFailed');
      expect(tag.records).toEqual([]);
    });

    describe('on a phone where the second read breaks the write', () => {
      beforeEach(async () => {
        chip.reconnectHelps = false;
        await expect(write(physicalTag())).rejects.toThrow('writeFailed');
      });

      test('the next try on the same tag succeeds', async () => {
        expect(await write(physicalTag())).toEqual([link]);
      });

      test('another tag is still read again', async () => {
        const records = [Ndef.textRecord('Spare keys')];
        chip.missesRecords = true;

        await expect(
          write(physicalTag({ id: '04FFFFFFFFFF80', records })),
        ).rejects.toThrow('notBlank');
      });
    });

    test('an unformatted tag is formatted with the link alone, and not read back', async () => {
      const tag = physicalTag({ kind: 'unformatted' });

      expect(await write(tag, { url, title })).toBeNull();
      expect(tag.records).toMatchObject([link]);
    });
  });
});

describe('locking', () => {
  test('a writable tag becomes read-only', async () => {
    const tag = physicalTag();

    await lock(tag);

    expect(tag.isLocked).toBe(true);
  });

  test('a refusal is never taken for success', async () => {
    chip.refusesLock = true;

    await expect(lock(physicalTag())).rejects.toThrow('lockFailed');
  });

  test('a tag that is locked already is refused as read-only', async () => {
    await expect(lock(physicalTag({ isLocked: true }))).rejects.toThrow(
      'readOnly',
    );
  });

  onlyOn('android', () => {
    test('a kind of tag that has no lock is refused as such', async () => {
      await expect(lock(physicalTag({ isLockable: false }))).rejects.toThrow(
        'notLockable',
      );
    });
  });
});
