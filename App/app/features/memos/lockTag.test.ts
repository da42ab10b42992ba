import { screen } from '@testing-library/react-native';

import { hold, press } from '@dev/testing/driveApp';
import { goHome, lastAnnouncement, scan } from '@dev/testing/journeys';
import { openMemo, PILLS, sharedOnline, SOUP, tagOf } from '@dev/testing/memos';

test('a confirmed lock makes the tag read-only', async () => {
  const phone = await openMemo(PILLS);
  const tag = tagOf(PILLS);

  await press('Lock tag');
  await hold(phone, tag);

  expect(tag.locked).toBe(true);
});

test('a lock is announced and shown', async () => {
  const phone = await openMemo(PILLS);
  const tag = tagOf(PILLS);

  await press('Lock tag');
  await hold(phone, tag);

  expect(lastAnnouncement(phone)).toBe('Tag locked. It is now read-only.');
  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

test('the warning says that a lock cannot be undone', async () => {
  const phone = await openMemo(PILLS);

  await press('Lock tag');

  expect(phone.alerts[0].message).toMatch(/can’t be undone/);
});

test('declining the warning asks for no tag', async () => {
  const phone = await openMemo(PILLS);
  phone.answerAlerts(false);

  await press('Lock tag');

  expect(phone.isWaitingForTag()).toBe(false);
});

test.each([
  ['another memo’s tag', tagOf(SOUP), /^This is a different tag/],
  [
    'a tag that has lost its link',
    { ...tagOf(PILLS), bytes: [] },
    /no longer holds the memo’s link/,
  ],
  [
    'a tag whose chip has no lock',
    { ...tagOf(PILLS), lockable: false },
    /^This kind of tag can’t be locked/,
  ],
])('%s is not locked, and the user hears why', async (_name, tag, words) => {
  const phone = await openMemo(PILLS);

  await press('Lock tag');
  await hold(phone, tag);

  expect(tag.locked).toBe(false);
  expect(lastAnnouncement(phone)).toMatch(words);
  expect(screen.queryByText('Locked')).toBeNull();
});

describe('a lock that took hold although it was reported as failed', () => {
  async function lockWithSlip(tag) {
    const phone = await openMemo(PILLS, { slip: 'written' });
    await press('Lock tag');
    await hold(phone, tag);
    return phone;
  }

  test('a second try confirms it', async () => {
    const tag = tagOf(PILLS);
    const phone = await lockWithSlip(tag);

    await press('Lock tag');
    await hold(phone, tag);

    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  test('the next scan notices it', async () => {
    const tag = tagOf(PILLS);
    const phone = await lockWithSlip(tag);
    await goHome();

    await scan(phone, tag);

    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });
});

test.each([
  ['is not on the tag yet', null, 'Lock this tag without its share link?'],
  ['is on the tag', 'shared', 'Lock this tag for good?'],
])(
  'the question fits a share whose link %s',
  async (_state, tagShareId, title) => {
    const phone = await openMemo({ ...sharedOnline(PILLS), tagShareId });

    await press('Lock tag');

    expect(phone.alerts).toMatchObject([{ title }]);
  },
);
