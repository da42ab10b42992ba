import { fireEvent, screen } from '@testing-library/react-native';

import { blankTag, textTag, unformattedTag } from '@dev/standIns/tags';
import { act, hold, press, restart } from '@dev/testing/driveApp';
import { lastAnnouncement, recordTake } from '@dev/testing/journeys';
import { openMemo, PILLS, tagOf } from '@dev/testing/memos';
import { openRecordWithTake, rescan } from '@dev/testing/recording';

function stopOnAndroid(words = 'Aspirin', options = {}) {
  return openRecordWithTake(words, { reading: 'always', ...options });
}

describe('touching the tag after Stop saves', () => {
  test('a new memo', async () => {
    const { phone, tag } = await stopOnAndroid();

    await hold(phone, tag);

    expect(await rescan(phone, tag)).toEqual(['Played: Aspirin']);
  });

  test('a replacement', async () => {
    const phone = await openMemo(PILLS, { reading: 'always' });
    await press(/^Replace recording/);
    await recordTake(phone, 'Two a day');

    await hold(phone, tagOf(PILLS));

    expect(await rescan(phone, tagOf(PILLS))).toEqual(['Played: Two a day']);
  });

  test('after a failed write', async () => {
    const { phone, tag } = await stopOnAndroid('Aspirin', { slip: 'erased' });
    await hold(phone, tag);

    await hold(phone, tag);

    expect(await rescan(phone, tag)).toEqual(['Played: Aspirin']);
  });

  test('after Save was cancelled', async () => {
    const { phone, tag } = await stopOnAndroid();
    await press('Save');
    await press('Cancel scan');

    await hold(phone, tag);

    expect(await rescan(phone, tag)).toEqual(['Played: Aspirin']);
  });

  test('to an unformatted tag, with a second hold', async () => {
    const { phone, tag } = await stopOnAndroid('Aspirin', {
      tag: unformattedTag(),
    });

    await hold(phone, tag);
    await hold(phone, tag);

    expect(await rescan(phone, tag)).toEqual(['Played: Aspirin']);
  });
});

describe('a touch writes nothing', () => {
  test('within a second of Stop, and says so', async () => {
    const { phone, tag } = await stopOnAndroid();

    await act(() => phone.hold(tag));

    expect(tag.bytes).toEqual([]);
    expect(lastAnnouncement(phone)).toMatch(/^Not saved yet/);
  });

  test('and asks for no second hold if an unformatted tag comes too early', async () => {
    const { phone, tag } = await stopOnAndroid('Aspirin', {
      tag: unformattedTag(),
    });

    await act(() => phone.hold(tag));

    expect(lastAnnouncement(phone)).toMatch(/^Not saved yet/);
  });

  test('while a field is edited', async () => {
    const { phone, tag } = await stopOnAndroid();
    await act(() =>
      fireEvent(screen.getByLabelText('Title (optional)'), 'focus'),
    );

    await hold(phone, tag);

    expect(tag.bytes).toEqual([]);
  });

  test('while a date is chosen', async () => {
    const { phone, tag } = await stopOnAndroid();
    await press(/^Use-by date/);

    await hold(phone, tag);

    expect(tag.bytes).toEqual([]);
  });

  test('if it is a wobble of the scan that reopened the draft', async () => {
    const { phone, tag } = await stopOnAndroid();
    await restart(phone);
    await hold(phone, tag);

    await act(() => phone.hold(tag));

    expect(tag.bytes).toEqual([]);
  });

  test('if the take is silent', async () => {
    const { phone, tag } = await stopOnAndroid('');

    await hold(phone, tag);

    expect(tag.bytes).toEqual([]);
  });

  test('to a tag other than the one scanned', async () => {
    const { phone } = await stopOnAndroid();
    const other = blankTag();

    await hold(phone, other);

    expect(other.bytes).toEqual([]);
    expect(screen.getByText(/^This is a different tag/)).toBeOnTheScreen();
  });

  test('over what another app has written, unless the user agrees', async () => {
    const { phone, tag } = await stopOnAndroid();
    tag.bytes = textTag('Spare keys').bytes;
    phone.answerAlerts(false);

    await hold(phone, tag);

    expect(tag.bytes).toEqual(textTag('Spare keys').bytes);
  });

  test('once the take has been kept for later', async () => {
    const { phone, tag } = await stopOnAndroid('Aspirin', {
      slip: 'unchanged',
    });
    await hold(phone, tag);
    await press('Keep for later');

    await hold(phone, tag);

    expect(tag.bytes).toEqual([]);
  });
});
