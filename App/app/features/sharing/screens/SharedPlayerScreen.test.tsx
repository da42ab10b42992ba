import { screen } from '@testing-library/react-native';

import { createTestServer } from '@dev/standIns/server/createTestServer';
import { lockedTag, textTag } from '@dev/standIns/tags';
import {
  act,
  button,
  heading,
  hold,
  launch,
  newPhone,
  openTab,
  press,
  wait,
} from '@dev/testing/driveApp';
import { heard, openApp, scan } from '@dev/testing/journeys';
import { PILLS, SOUP } from '@dev/testing/memos';
import { createScreenReaderUser } from '@dev/testing/screenReaderUser';
import {
  announcements,
  putShare,
  setOffline,
  streamedWords,
} from '@dev/testing/sharing';

const GONE = 'This memo is no longer shared';
const FETCH = 'GET /s/';

/** A listener on My tags, and a share whose owner can act meanwhile. */
async function openListener(options = {}, memo = PILLS) {
  const server = createTestServer();
  const share = await putShare(server, memo);
  const phone = await openApp({ server, ...options });
  return { server, share, phone };
}

async function listen(options = {}, memo = PILLS) {
  const listener = await openListener(options, memo);
  await scan(listener.phone, listener.share.tag);
  return listener;
}

test('a shared tag shows its title and plays without a plan', async () => {
  const { server, phone } = await listen({ entitlement: 'expired' });

  expect(screen.getByText('Pills')).toBeOnTheScreen();
  expect(streamedWords(phone, server)).toBe('Pills');
});

test('a shared tag plays once on first launch, ahead of the introduction', async () => {
  const server = createTestServer();
  const phone = newPhone({ server });
  phone.hold((await putShare(server)).tag);

  await launch(phone);

  expect(streamedWords(phone, server)).toBe('Pills');
  expect(heard(phone)).toHaveLength(1);
});

test('with auto-play off, a scan only announces the title', async () => {
  const { share, phone } = await openListener();
  await openTab('Settings');
  await press(/^Auto-play on scan/, 'switch');
  await openTab('My tags');

  await scan(phone, share.tag);

  expect(announcements(phone)).toContain('Pills');
  expect(heard(phone)).toEqual([]);
});

describe('a use-by date that is near', () => {
  const DATED = { ...PILLS, useBy: '2027-01-10' };

  test('is spoken before the recording', async () => {
    const { phone } = await listen({}, DATED);

    await act(phone.finishSpeaking);

    expect(heard(phone)).toEqual([
      expect.stringMatching(/^Spoke.*3 days/),
      expect.stringMatching(/^Played/),
    ]);
  });

  test('is shown', async () => {
    await listen({}, DATED);

    expect(screen.getByText('Use in 3 days')).toBeOnTheScreen();
  });

  test('is spoken if it was set during a pause', async () => {
    const { share, phone } = await listen();
    await press('Pause');
    await share.setUseBy(DATED.useBy);

    await press('Play');

    expect(heard(phone).at(-1)).toMatch(/^Spoke.*3 days/);
  });
});

describe.each([
  ['Play after the end', phone => act(phone.finishPlaying), 'Play'],
  ['Play after a pause', () => press('Pause'), 'Play'],
  [
    'Play after leaving the app',
    phone => act(() => phone.setAppState('background')),
    'Play',
  ],
  ['Back 10 s after a pause', () => press('Pause'), /10 seconds/],
  [
    'Back 10 s while playing',
    phone => act(() => phone.playFor(500)),
    /10 seconds/,
  ],
])('%s', (_name, interrupt, control) => {
  test('plays the new recording', async () => {
    const { server, share, phone } = await listen();
    await interrupt(phone);
    await share.replace('Two pills');

    await press(control);

    expect(streamedWords(phone, server)).toBe('Two pills');
  });

  test('learns of a revocation', async () => {
    const { share, phone } = await listen();
    await interrupt(phone);
    await share.revoke();

    await press(control);

    expect(announcements(phone)).toContain(GONE);
    expect(phone.playback()).toBeNull();
  });
});

test('Back 10 s rewinds an unchanged recording', async () => {
  const { phone } = await listen();
  await act(() => phone.playFor(500));

  await press(/10 seconds/);

  expect(phone.playback().positionMs).toBe(0);
  expect(heard(phone)).toHaveLength(1);
});

describe('after a pause', () => {
  async function pauseHalfASecondIn() {
    const listener = await listen();
    await act(() => listener.phone.playFor(500));
    await press('Pause');
    return listener;
  }

  test('an unchanged recording goes on from the same position', async () => {
    const { phone } = await pauseHalfASecondIn();

    await press('Play');

    expect(phone.playback()).toMatchObject({ positionMs: 500, paused: false });
  });

  test('nothing plays offline, as the recording may have changed', async () => {
    const { phone } = await pauseHalfASecondIn();
    await setOffline(phone, true);

    await press('Play');

    expect(phone.playback()).toBeNull();
  });

  test('a slow server is explained', async () => {
    const { server, phone } = await pauseHalfASecondIn();
    server.hangNext(FETCH);
    await press('Play');

    await wait(2000);

    expect(announcements(phone).at(-1)).toBe('Checking for a newer recording…');
  });

  test('an answer that arrives after the user left the app plays nothing', async () => {
    const { server, phone } = await pauseHalfASecondIn();
    const answer = server.hangNext(FETCH);
    await press('Play');
    await act(() => phone.setAppState('background'));

    await act(answer);

    expect(phone.playback().paused).toBe(true);
  });
});

describe('a revoked share’s tag', () => {
  test('can be used for a new memo', async () => {
    const { share, phone } = await openListener();
    await share.revoke();
    await scan(phone, share.tag);

    await press('Use this tag for a memo');

    expect(heading('New memo')).toBeOnTheScreen();
  });

  test('is not offered for a new memo if it is locked', async () => {
    const { share, phone } = await openListener();
    await share.revoke();

    await scan(phone, lockedTag(share.tag));

    expect(screen.getByText(GONE)).toBeOnTheScreen();
    expect(button('Use this tag for a memo')).toBeNull();
  });
});

test('offline, a shared tag says that it is unavailable', async () => {
  await listen({ offline: true });

  expect(screen.getByText('Unavailable offline')).toBeOnTheScreen();
});

test('Try again plays the memo once the phone is online', async () => {
  const { server, phone } = await listen({ offline: true });
  await setOffline(phone, false);

  await press('Try again');

  expect(streamedWords(phone, server)).toBe('Pills');
});

test('a server that is down is named as the cause', async () => {
  const { server, share, phone } = await openListener();
  server.failNext(503, FETCH);

  await scan(phone, share.tag);

  expect(screen.getByText(/^Tapeko’s server has a problem/)).toBeOnTheScreen();
});

test('a server that hangs gives a loading state, then the cause', async () => {
  const { server, share, phone } = await openListener();
  server.hangNext(FETCH);
  await scan(phone, share.tag);

  await wait(8000);

  expect(announcements(phone).slice(-2)).toEqual([
    'Loading…',
    expect.stringMatching(/^Tapeko’s server is not answering/),
  ]);
});

test('a late answer does not play over a newer scan', async () => {
  const { server, share, phone } = await openListener({ reading: 'always' });
  const answer = server.hangNext(FETCH);
  await hold(phone, share.tag);
  await hold(phone, textTag('Spare keys'));

  await act(answer);

  expect(heard(phone)).toEqual(['Spoke [en]: Spare keys']);
});

describe('with a screen reader', () => {
  test('hearing it again takes one gesture', async () => {
    const { phone } = await listen();
    await act(phone.finishPlaying);
    const user = createScreenReaderUser(phone);

    await user.activate('Play');

    expect(user.gestures()).toBe(1);
  });

  test('hearing the next box takes two gestures', async () => {
    const { server, phone } = await listen();
    const { tag } = await putShare(server, SOUP);
    await act(phone.finishPlaying);
    const user = createScreenReaderUser(phone);

    await user.activate('Scan next');
    await hold(phone, tag);

    expect(user.gestures()).toBe(2);
    expect(streamedWords(phone, server)).toBe('Soup');
  });
});
