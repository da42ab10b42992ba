import { fireEvent, screen } from '@testing-library/react-native';

import { act, button, hold, press, wait } from '@dev/testing/driveApp';
import {
  createDadsFamily,
  join,
  joinDadWith,
  openInvitation,
  TWO_CHECKS_MS,
} from '@dev/testing/familyJourneys';
import { goHome, heard } from '@dev/testing/journeys';
import { openAppWith, PILLS, SOUP, tagOf } from '@dev/testing/memos';

const NOT_ARRIVED = 'Dad doesn’t have your change yet.';
const ONE_CHECK_MS = 30_000;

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

describe('a memo whose new recording has not arrived', () => {
  /** On Home, with the sync stuck on Dad's new recording for Pills. */
  async function outdatePills() {
    const { server, dad, url } = await createDadsFamily([PILLS, SOUP]);
    const phone = await openAppWith([], { server });
    await openInvitation(phone, url);
    await join();
    await goHome();
    server.hangNext('GET /family/recordings');
    await dad.replace(PILLS.id, 'Two a day');
    await wait(ONE_CHECK_MS);
    return { phone, server };
  }

  async function playFromRow(name) {
    await act(() => fireEvent(button(name), 'accessibilityAction'));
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
