import { blankTag } from '@dev/standIns/tags';
import {
  heading,
  hold,
  kill,
  launch,
  press,
  restart,
} from '@dev/testing/driveApp';
import { goHome, heard, lastAnnouncement, scan } from '@dev/testing/journeys';
import { openMemo, PILLS, SOUP, tagOf } from '@dev/testing/memos';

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
