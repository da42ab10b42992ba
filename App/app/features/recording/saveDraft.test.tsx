import { screen } from '@testing-library/react-native';

import { blankTag, lockedTag, textTag } from '@dev/standIns/tags';
import { act, heading, hold, press, restart } from '@dev/testing/driveApp';
import { recordTake, saveTo } from '@dev/testing/journeys';
import { SOUP, tagOf } from '@dev/testing/memos';
import {
  contentOf,
  openRecord,
  openRecordWithTake,
  rescan,
  WRITE_FAILED,
} from '@dev/testing/recording';
import { writeMemos } from '@app/features/memos/memoStorage';

async function failToSave(slip) {
  const { phone, tag } = await openRecordWithTake('Aspirin', { slip });
  await saveTo(phone, tag);
  return { phone, tag };
}

describe('a tag that slips away', () => {
  test('gets the write-failed message, shown and announced', async () => {
    const { phone } = await failToSave('unchanged');

    expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
    expect(phone.output).toContain(`Announced: ${WRITE_FAILED}`);
  });

  test('before it is read gets the same message', async () => {
    const { phone } = await openRecordWithTake('Aspirin');
    await press('Save');

    await act(() => phone.failScan('readFailed'));

    expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
  });

  test('makes no memo', async () => {
    const { phone } = await failToSave('written');

    await restart(phone);

    expect(screen.getByText(/^No tags yet/)).toBeOnTheScreen();
  });

  test.each(['erased', 'written'])(
    'and is left %s takes the memo on the next try',
    async slip => {
      const { phone, tag } = await failToSave(slip);

      await saveTo(phone, tag);

      expect(await rescan(phone, tag)).toEqual(['Played: Aspirin']);
    },
  );
});

describe('a tag other than the one scanned', () => {
  test('is refused and left as it was', async () => {
    const { phone } = await openRecordWithTake('Aspirin');
    const other = blankTag();

    await saveTo(phone, other);

    expect(screen.getByText(/^This is a different tag/)).toBeOnTheScreen();
    expect(other.bytes).toEqual([]);
  });

  test('gets the write-failed message if it is locked', async () => {
    const { phone } = await openRecordWithTake('Aspirin');

    await saveTo(phone, lockedTag());

    expect(
      screen.getByText(new RegExp(`^${WRITE_FAILED}.+another tag`)),
    ).toBeOnTheScreen();
  });
});

describe('Use another tag', () => {
  test('saves the take under a token that the first tag lacks', async () => {
    const { phone, tag } = await failToSave('written');
    const other = blankTag();

    await press('Use another tag');
    await hold(phone, other);

    expect(await rescan(phone, other)).toEqual(['Played: Aspirin']);
    expect(contentOf(other).uris).not.toEqual(contentOf(tag).uris);
  });

  test('refuses a tag that holds something', async () => {
    const { phone } = await failToSave('unchanged');
    const other = textTag('Spare keys');

    await press('Use another tag');
    await hold(phone, other);

    expect(screen.getByText(/already holds something/)).toBeOnTheScreen();
    expect(other.bytes).toEqual(textTag('Spare keys').bytes);
  });

  test('given up halfway leaves Save bound to the first tag', async () => {
    const { phone } = await failToSave('unchanged');
    await press('Use another tag');
    await act(() => phone.failScan('cancelled'));

    await saveTo(phone, blankTag());

    expect(screen.getByText(/^This is a different tag/)).toBeOnTheScreen();
  });
});

describe('on a full disk', () => {
  test('Save says so and leaves the tag alone', async () => {
    const { phone, tag } = await openRecordWithTake('Aspirin');
    phone.set({ diskFull: true });

    await saveTo(phone, tag);

    expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
    expect(tag.bytes).toEqual([]);
  });

  test('the take waits until there is room', async () => {
    const { phone, tag } = await openRecordWithTake('Aspirin');
    phone.set({ diskFull: true });
    await saveTo(phone, tag);
    phone.set({ diskFull: false });

    await saveTo(phone, tag);

    expect(await rescan(phone, tag)).toEqual(['Played: Aspirin']);
  });
});

test('Save says so if NFC has been switched off', async () => {
  const { phone } = await openRecordWithTake('Aspirin');
  await act(() => phone.set({ nfc: 'off' }));

  await press('Save');

  expect(screen.getByText(/^NFC is off/)).toBeOnTheScreen();
});

test('a tag whose write landed is free once its take has gone to another tag', async () => {
  const { phone, tag } = await failToSave('written');
  await press('Use another tag');
  await hold(phone, blankTag());

  await rescan(phone, tag);

  expect(heading('New memo')).toBeOnTheScreen();
});

describe('a tag that another app wrote while the draft waited', () => {
  const { bytes } = textTag('Spare keys');

  test('keeps its text unless the user agrees', async () => {
    const { phone, tag } = await openRecordWithTake('Aspirin');
    tag.bytes = [...bytes];
    phone.answerAlerts(false);

    await saveTo(phone, tag);

    expect(phone.alerts).toMatchObject([{ confirmLabel: 'Erase and save' }]);
    expect(tag.bytes).toEqual(bytes);
  });

  test('takes the memo on the hold after a yes', async () => {
    const { phone, tag } = await openRecordWithTake('Aspirin');
    tag.bytes = [...bytes];
    await saveTo(phone, tag);

    await hold(phone, tag);

    expect(await rescan(phone, tag)).toEqual(['Played: Aspirin']);
  });
});

test('a tag whose memo was restored while the draft waited is not overwritten', async () => {
  const { phone, tag } = await openRecord({ tag: tagOf(SOUP) });
  await press(/^Replace/);
  await recordTake(phone, 'Aspirin');
  await writeMemos(phone.services.storage, [SOUP]);
  await restart(phone);
  await press(/^Unsaved memo/);

  await saveTo(phone, tag);

  expect(screen.getByText(/already has one of your memos/)).toBeOnTheScreen();
  expect(tag.bytes).toEqual(tagOf(SOUP).bytes);
});
