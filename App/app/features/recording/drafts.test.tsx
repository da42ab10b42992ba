import { screen } from '@testing-library/react-native';

import {
  act,
  button,
  heading,
  press,
  restart,
  type,
  wait,
} from '@dev/testing/driveApp';
import { goHome, heard, saveTo, say, scan } from '@dev/testing/journeys';
import { storedAudio } from '@dev/testing/memos';
import {
  openLabelSeveral,
  openRecord,
  openRecordWithTake,
  rescan,
} from '@dev/testing/recording';

describe('leaving Record', () => {
  test('with nothing recorded asks nothing', async () => {
    const { phone } = await openRecord();

    await press('Cancel');

    expect(phone.alerts).toEqual([]);
    expect(button('Scan tag')).toBeOnTheScreen();
  });

  test('in the middle of a take keeps it if the user stays', async () => {
    const { phone } = await openRecord();
    await say(phone, 'Aspirin');
    phone.answerAlerts(false);

    await press('Cancel');
    await press('Listen');

    expect(heard(phone)).toEqual(['Played: Aspirin']);
  });

  test('and discarding leaves nothing on the phone', async () => {
    const { phone } = await openRecordWithTake('Aspirin');

    await press('Cancel');
    await restart(phone);

    expect(button(/^Unsaved memo/)).toBeNull();
    expect(await storedAudio(phone)).toEqual([]);
  });

  test('after a failed write can keep the take for later', async () => {
    const { phone, tag } = await openRecordWithTake('Aspirin', {
      slip: 'unchanged',
    });
    await saveTo(phone, tag);

    await press('Keep for later');

    expect(button(/^Unsaved memo/)).toBeOnTheScreen();
  });
});

describe('after the app is killed', () => {
  test('an unsaved take can be saved from Home', async () => {
    const { phone, tag } = await openRecordWithTake('Aspirin');
    await restart(phone);

    await press(/^Unsaved memo/);
    await saveTo(phone, tag);

    expect(await rescan(phone, tag)).toEqual(['Played: Aspirin']);
  });

  test('scanning the tag of an unsaved take offers that take', async () => {
    const { phone, tag } = await openRecordWithTake('Aspirin');
    await restart(phone);

    await scan(phone, tag);
    await press('Listen');

    expect(heard(phone)).toEqual(['Played: Aspirin']);
  });

  test('another blank tag is not offered the take', async () => {
    const { phone, tag } = await openRecordWithTake('Aspirin');
    await restart(phone);

    await scan(phone, { ...tag, uid: '04AABBCCDDEEFF' });

    expect(button('Record')).toBeOnTheScreen();
  });

  test('scanning a tag whose write landed completes the save', async () => {
    const { phone, tag } = await openRecordWithTake('Aspirin', {
      slip: 'written',
    });
    await saveTo(phone, tag);
    await restart(phone);

    await scan(phone, tag);
    await goHome();

    expect(heard(phone)).toEqual(['Played: Aspirin']);
    expect(button(/^Unsaved memo/)).toBeNull();
  });

  test('typed text is still there', async () => {
    const { phone } = await openRecord();
    await press('Type instead');
    await type('Memo text', 'Two at night');
    await wait(1000);
    await restart(phone);

    await press(/^Unsaved memo/);

    expect(screen.getByLabelText('Memo text')).toHaveDisplayValue(
      'Two at night',
    );
  });

  test('a take that was closed but not yet noted is found', async () => {
    const { phone } = await openRecord();
    await say(phone, 'Aspirin');
    await phone.services.recorder.stop();
    await restart(phone);

    await press(/^Unsaved memo/);
    await press('Listen');

    expect(heard(phone)).toEqual(['Played: Aspirin']);
  });

  test('a take that was cut off is said to be lost', async () => {
    const { phone } = await openRecord();
    await say(phone, 'Aspirin');

    await restart(phone);

    expect(phone.output).toContainEqual(
      expect.stringMatching(/^Announced: .+that recording was lost/),
    );
  });

  test('a lost take is mentioned only until the user has looked', async () => {
    const { phone } = await openRecord();
    await say(phone, 'Aspirin');
    await restart(phone);

    await press(/^A recording was lost/);
    await goHome();

    expect(button(/^A recording was lost/)).toBeNull();
  });

  test('a lost second take is not reported again at the next launch', async () => {
    const { phone } = await openRecordWithTake('Aspirin');
    await press('Record again');
    await restart(phone);

    await restart(phone);

    expect(button(/^A recording was lost/)).toBeNull();
  });

  test('a second take that was cut off leaves the first', async () => {
    const { phone } = await openRecordWithTake('Aspirin');
    await press('Record again');
    await restart(phone);

    await press(/^A recording was lost/);
    await press(/^Recording of 10 seconds/);
    await press('Listen');

    expect(heard(phone)).toEqual(['Played: Aspirin']);
  });
});

describe('an unreadable draft', () => {
  async function restartWithDamagedDraft() {
    const { phone, tag } = await openRecordWithTake('Aspirin', {
      slip: 'written',
    });
    await saveTo(phone, tag);
    const { storage } = phone.services;
    const key = (await storage.keys()).find(each => each.startsWith('draft/'));
    await storage.set({ [key]: '{' });
    await restart(phone);
    return { phone, tag };
  }

  test('is not counted as a memo that a backup could repair', async () => {
    await restartWithDamagedDraft();

    await press('An unsaved memo can’t be read');
    await goHome();

    expect(button(/can’t be read/)).toBeNull();
  });

  test('keeps its tag from passing for a free one', async () => {
    const { phone, tag } = await restartWithDamagedDraft();

    await scan(phone, tag);

    expect(heading('This tag’s memo is damaged')).toBeOnTheScreen();
  });
});

test('several unsaved memos are one row that opens a list of them', async () => {
  const phone = await openLabelSeveral();
  for (const seconds of [3, 4]) {
    await say(phone, `${seconds} eggs`, seconds * 1000);
    await act(phone.interruptRecording);
    await press('Keep for later');
  }
  await press('Done');

  await press('2 unsaved memos');
  await press(/^Recording of 4 seconds/);
  await press('Listen');

  expect(heard(phone)).toEqual(['Played: 4 eggs']);
});
