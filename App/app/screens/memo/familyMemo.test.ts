import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { asDeleted } from '@tapeko/data/memos/changes';

import { act, button, heading, hold, press, wait } from '@dev/testing/driveApp';
import {
  createDadsFamily,
  join,
  joinDadWith,
  openInvitation,
  TWO_CHECKS_MS,
} from '@dev/testing/familyJourneys';
import { goHome, heard } from '@dev/testing/journeys';
import { openAppWith, PILLS, SOUP, tagOf } from '@dev/testing/memos';
import { updateMemo } from '@app/features/memos/library';
import { saveUseBy } from '@app/features/memos/saveUseBy';

const NOT_ARRIVED = 'Dad doesn’t have your change yet.';
const ONE_CHECK_MS = 30_000;

async function playFromRow(name) {
  await act(() => fireEvent(button(name), 'accessibilityAction'));
}

/** On Home, with Dad's pills and soup. */
async function joinDad() {
  const { server, dad, url } = await createDadsFamily([PILLS, SOUP]);
  const phone = await openAppWith([], { server });
  await openInvitation(phone, url);
  await join();
  await goHome();
  return { phone, server, dad };
}

test('a memo’s screen names the phone that lacks the change', async () => {
  await joinDadWith([PILLS]);
  await goHome();

  await press(/^Pills/);

  expect(screen.getByText(NOT_ARRIVED)).toBeOnTheScreen();
});

test('that notice goes once the change has arrived', async () => {
  await joinDadWith([PILLS]);
  await goHome();
  await press(/^Pills/);

  await wait(TWO_CHECKS_MS);

  expect(screen.queryByText(NOT_ARRIVED)).toBeNull();
});

test('a memo that the family deletes does not close another’s screen above its own', async () => {
  const { phone, dad } = await joinDad();
  await press(/^Pills/);
  await press('Edit title and label');
  await hold(phone, tagOf(SOUP));

  await dad.run(updateMemo(PILLS.id, asDeleted));
  await wait(ONE_CHECK_MS);

  expect(heading('Soup')).toBeOnTheScreen();
});

test('another phone’s change is never announced as this phone’s own', async () => {
  const { server, dad, url } = await createDadsFamily([PILLS]);
  const phone = await openAppWith([], { server });
  await openInvitation(phone, url);
  await join();
  await goHome();
  await press(/^Pills/);
  const { storage } = phone.services;
  const store = storage.set;
  // The screen draws between a slow disk's writes.
  storage.set = async entries => {
    await new Promise(resolve => setTimeout(resolve, 100));
    await store(entries);
  };
  await dad.replace(PILLS.id, 'Two a day');

  await act(() => phone.set({ offline: true }));
  await act(() => phone.set({ offline: false }));
  for (let step = 0; step < 10; step++) await wait(100);

  expect(phone.output.join()).not.toContain(NOT_ARRIVED);
});

test('a row’s Play warns when the last check is days old', async () => {
  const { phone } = await joinDadWith([PILLS]);
  await goHome();
  await act(() => phone.set({ offline: true }));
  jest.setSystemTime(addDays(Date.now(), 2));

  await playFromRow(/^Pills/);

  expect(heard(phone)[0]).toContain('Last checked');
});

describe('a memo whose new recording has not arrived', () => {
  /** On Home, with the sync stuck on Dad's new recording for Pills. */
  async function outdatePills() {
    const { phone, server, dad } = await joinDad();
    server.hangNext('GET /family/recordings');
    await dad.replace(PILLS.id, 'Two a day');
    await wait(ONE_CHECK_MS);
    return { phone, server, dad };
  }

  test('does not ask for the internet while it is downloading', async () => {
    await outdatePills();

    await press(/^Pills, Needs an update/);

    expect(screen.queryByText(/Connect to the internet/)).toBeNull();
  });

  test('asks for the internet when there is none', async () => {
    const { phone } = await outdatePills();
    await act(() => phone.set({ offline: true }));

    await press(/^Pills, Needs an update/);

    expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();
  });

  test('is fetched by Play', async () => {
    const { phone } = await outdatePills();
    await press(/^Pills, Needs an update/);

    await press('Play');

    expect(heard(phone)).toEqual(['Played: Two a day']);
  });

  test('is fetched by its row’s Play action', async () => {
    const { phone } = await outdatePills();

    await playFromRow(/^Pills, Needs an update/);

    expect(heard(phone)).toEqual(['Played: Two a day']);
  });

  test('warns from its row of a date that changed during the download', async () => {
    const { phone, server, dad } = await outdatePills();
    const sendRecording = server.hangNext('GET /family/recordings');
    await playFromRow(/^Pills, Needs an update/);
    await dad.run(saveUseBy({ memoId: PILLS.id }, '2027-01-05'));
    await wait(ONE_CHECK_MS);

    await act(sendRecording);

    expect(heard(phone)).toEqual([
      'Spoke [en]: The use-by date has passed. It was 5 January.',
    ]);
  });

  test('stays silent if another row was played during the download', async () => {
    const { phone, server } = await outdatePills();
    const sendRecording = server.hangNext('GET /family/recordings');
    await playFromRow(/^Pills, Needs an update/);
    await playFromRow(/^Soup/);

    await act(sendRecording);

    expect(heard(phone)).toEqual(['Played: Soup']);
  });

  test('announces no failure once another tag has been scanned', async () => {
    const { phone, server } = await outdatePills();
    await press(/^Pills, Needs an update/);
    const sendRecording = server.hangNext('GET /family/recordings');
    await press('Play');
    await press('Scan next');
    await hold(phone, tagOf(SOUP));
    await act(phone.finishPlaying);
    phone.output.length = 0;

    phone.set({ diskFull: true });
    await act(sendRecording);

    expect(phone.output.join()).not.toContain('changed on another phone');
  });
});
