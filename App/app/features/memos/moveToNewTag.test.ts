import { blankTag } from '@dev/standIns/tags';
import {
  act,
  button,
  heading,
  hold,
  kill,
  launch,
  press,
  restart,
} from '@dev/testing/driveApp';
import { goHome, heard, lastAnnouncement, scan } from '@dev/testing/journeys';
import { openMemo, PILLS, sharedOnline, SOUP, tagOf } from '@dev/testing/memos';

async function movePillsTo(tag, options) {
  const phone = await openMemo(PILLS, options);
  await press('Move to a new tag');
  await hold(phone, tag);
  return phone;
}

test('after a move the new tag plays the memo', async () => {
  const tag = blankTag();
  const phone = await movePillsTo(tag);
  await restart(phone);

  await scan(phone, tag);

  expect(heard(phone)).toEqual(['Played: Pills']);
});

test('after a move the old tag is silent, even when it launches the app', async () => {
  const phone = await movePillsTo(blankTag());
  kill(phone);
  phone.hold(tagOf(PILLS));

  await launch(phone);

  expect(heard(phone)).toEqual([]);
  expect(heading('This tag is no longer in use')).toBeOnTheScreen();
});

test('a move never overwrites a tag that holds something', async () => {
  const tag = tagOf(SOUP);

  const phone = await movePillsTo(tag);

  expect(tag).toEqual(tagOf(SOUP));
  expect(lastAnnouncement(phone)).toMatch(/^This tag already holds something/);
});

test('after a failed move the old tag still plays', async () => {
  const phone = await movePillsTo(blankTag(), { slip: 'unchanged' });
  await goHome();

  await scan(phone, tagOf(PILLS));

  expect(heard(phone)).toEqual(['Played: Pills']);
});

test('a scan finishes a move whose write was never confirmed', async () => {
  const tag = blankTag();
  const phone = await movePillsTo(tag, { slip: 'written' });
  await restart(phone);

  await scan(phone, tag);
  await hold(phone, tagOf(PILLS));

  expect(heard(phone)).toEqual(['Played: Pills']);
  expect(heading('This tag is no longer in use')).toBeOnTheScreen();
});

test('a scan that finishes a move says that the memo has moved', async () => {
  const tag = blankTag();
  const phone = await movePillsTo(tag, { slip: 'written' });
  await restart(phone);

  await scan(phone, tag);
  await act(phone.finishPlaying);

  expect(phone.output.join('\n')).toMatch(/has moved to this tag/);
});

test('a memo can move back to its former tag', async () => {
  const formerTag = tagOf(PILLS);
  const phone = await movePillsTo(blankTag());

  await press('Move to a new tag');
  await hold(phone, formerTag);
  await restart(phone);
  await scan(phone, formerTag);

  expect(heard(phone)).toEqual(['Played: Pills']);
});

test('moving a shared memo asks before it ends the share', async () => {
  const phone = await openMemo(sharedOnline(PILLS));
  phone.answerAlerts(false);

  await press('Move to a new tag');

  expect(phone.alerts).toMatchObject([
    { title: 'Move this memo and stop sharing it?' },
  ]);
  expect(phone.isWaitingForTag()).toBe(false);
});

describe('a date that the user says no longer holds', () => {
  async function moveDatedPillsTo(tag, options) {
    const phone = await openMemo({ ...PILLS, useBy: '2027-09-30' }, options);
    await press('Move to a new tag');
    await hold(phone, tag);
    return phone;
  }

  test('goes with the move', async () => {
    const phone = await moveDatedPillsTo(blankTag());

    expect(phone.alerts.at(-1).title).toBe(
      'Is the use-by date still 30 September?',
    );
    expect(button('Use-by date, None')).toBeOnTheScreen();
  });

  test('stays with the old box if the move fails', async () => {
    await moveDatedPillsTo(blankTag(), { slip: 'unchanged' });

    expect(button('Use-by date, 30 September')).toBeOnTheScreen();
  });

  test('goes when a later scan finishes the move', async () => {
    const tag = blankTag();
    const phone = await moveDatedPillsTo(tag, { slip: 'written' });
    await restart(phone);

    await scan(phone, tag);

    expect(button('Use-by date, None')).toBeOnTheScreen();
  });
});
