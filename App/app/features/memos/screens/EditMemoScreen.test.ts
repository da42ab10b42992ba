import { screen } from '@testing-library/react-native';

import {
  choose,
  hold,
  openTab,
  press,
  restart,
  type,
} from '@dev/testing/driveApp';
import { lastAnnouncement } from '@dev/testing/journeys';
import { memoRows, openAppWith, PILLS, SOUP, tagOf } from '@dev/testing/memos';

async function typeNewTitle() {
  const phone = await openAppWith([PILLS, SOUP]);
  await press(/^Pills/);
  await press('Edit title and label');
  await type('Title (optional)', 'Evening pills');
  return phone;
}

test('a new title is stored, and puts its memo first', async () => {
  const phone = await typeNewTitle();

  await press('Save');
  await restart(phone);

  expect(memoRows()[0]).toHaveAccessibleName(/^Evening pills/);
});

test('a new tag label is saved without its stray spaces', async () => {
  await typeNewTitle();

  await type('Tag label', ' Kitchen ');
  await press('Save');

  expect(screen.getByText('Kitchen').children).toEqual(['Kitchen']);
});

test('Cancel asks before it discards what was typed', async () => {
  const phone = await typeNewTitle();
  phone.answerAlerts(false);

  await press('Cancel');

  expect(phone.alerts).toMatchObject([{ title: 'Discard your changes?' }]);
  expect(screen.getByDisplayValue('Evening pills')).toBeOnTheScreen();
});

test('a failed save says so, and keeps what was typed', async () => {
  const phone = await typeNewTitle();
  phone.set({ diskFull: true });

  await press('Save');

  expect(lastAnnouncement(phone)).toMatch(/^Not saved/);
  expect(screen.getByDisplayValue('Evening pills')).toBeOnTheScreen();
});

test('Save keeps a use-by date that was set while the form was open', async () => {
  const phone = await typeNewTitle();
  await hold(phone, tagOf(PILLS));
  await press(/^Use-by date/);
  await choose(/^In a year/);
  await press('Back');

  await press('Save');

  expect(screen.getByText('7 Jan 2028')).toBeOnTheScreen();
});

test('with titles on tags, Edit title says that the tag keeps the old one', async () => {
  await openAppWith([PILLS]);
  await openTab('Settings');
  await press(/^Write titles on tags/, 'switch');
  await openTab('My tags');
  await press(/^Pills/);

  await press('Edit title and label');

  expect(screen.getByText(/written on the tag stays there/)).toBeOnTheScreen();
});
