import { Platform } from 'react-native';
import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { createTestServer } from '@dev/standIns/server/createTestServer';
import { blankTag, linkTag } from '@dev/standIns/tags';
import { button, heading, hold, press } from '@dev/testing/driveApp';
import { PILLS } from '@dev/testing/memos';
import {
  announcements,
  openShareScreen,
  putShare,
  setOffline,
  shareMemo,
} from '@dev/testing/sharing';

describe('Share online', () => {
  test('writes the link to the tag', async () => {
    const { server, tag } = await shareMemo();

    expect(tag.bytes).toEqual(linkTag(server.liveShares()[0].url).bytes);
  });

  test('asks for the tag last, after saying that the memo is shared', async () => {
    const { phone } = await openShareScreen();

    await press('Share online');

    expect(phone.output.join(' ')).toMatch(
      /Shared online: Pills.*Hold your phone/,
    );
    expect(phone.isWaitingForTag()).toBe(true);
  });

  test('writes nothing to a different tag', async () => {
    const { phone } = await openShareScreen();
    const other = blankTag();
    await press('Share online');

    await hold(phone, other);

    expect(other.bytes).toEqual([]);
    expect(screen.getByText(/^This is a different tag/)).toBeOnTheScreen();
  });

  test('shows and announces an upload that is under way', async () => {
    const { server, phone } = await openShareScreen();
    server.hangNext('POST /shares');

    await press('Share online');

    expect(
      screen.getByRole('progressbar', { name: 'Uploading…' }),
    ).toBeOnTheScreen();
    expect(announcements(phone)).toContain('Uploading…');
  });

  test('offline, says that it needs the internet', async () => {
    await openShareScreen(PILLS, { offline: true });

    await press('Share online');

    expect(
      screen.getByText(/not shared yet. Connect to the internet/),
    ).toBeOnTheScreen();
  });

  test('shows why the server refused', async () => {
    const { server } = await openShareScreen();
    server.failNext(409, 'POST /shares');

    await press('Share online');

    expect(
      screen.getByText(/could not be shared. There is no room/),
    ).toBeOnTheScreen();
  });

  test('can be tried again after a failure', async () => {
    const { server } = await openShareScreen();
    server.failNext(409, 'POST /shares');
    await press('Share online');

    await press('Try again');

    expect(server.liveShares()).toHaveLength(1);
  });
});

describe('sharing a memo whose tag is locked', () => {
  test('gives a link to send', async () => {
    const { server, phone } = await openShareScreen({ ...PILLS, locked: true });
    await press('Share online');

    await press('Send link');

    expect(phone.sentTexts).toEqual([server.liveShares()[0].url]);
  });

  test('does not ask for the tag', async () => {
    const { phone } = await openShareScreen({ ...PILLS, locked: true });

    await press('Share online');

    expect(phone.isWaitingForTag()).toBe(false);
  });
});

test('Stop sharing, offline, says that others can still play the memo', async () => {
  const { phone } = await shareMemo();
  await setOffline(phone, true);

  await press('Stop sharing');

  expect(screen.getByText(/^Others can still play/)).toBeOnTheScreen();
});

describe('a share that was revoked elsewhere', () => {
  async function openRevokedShare() {
    const server = createTestServer();
    const { memo, revoke } = await putShare(server);
    await revoke();
    return openShareScreen(memo, { server });
  }

  test('is noticed when the screen opens', async () => {
    const { phone } = await openRevokedShare();

    expect(announcements(phone).at(-1)).toMatch(/^Sharing has ended/);
    expect(button('Send link')).toBeNull();
  });

  test('can be shared again', async () => {
    const { server } = await openRevokedShare();

    await press('Share again');

    expect(server.liveShares()).toHaveLength(1);
  });
});

test('Send audio file hands over an m4a named after the memo', async () => {
  const { phone } = await openShareScreen();

  await press(/^Send audio file/);

  const [file] = phone.sentFiles;
  expect(file).toMatchObject({ name: 'Pills.m4a', mimeType: 'audio/mp4' });
  expect(strFromU8(file.bytes)).toBe('Pills');
});

test('Send audio file does not mention the other platform', async () => {
  await openShareScreen();

  expect(
    screen.queryByText(
      Platform.select({ ios: /Quick Share/, android: /AirDrop/ }),
    ),
  ).toBeNull();
});

test('a recording that the family has replaced is not sent', async () => {
  const { phone } = await openShareScreen({ ...PILLS, isOutdated: true });

  await press(/^Send audio file/);

  expect(phone.sentFiles).toEqual([]);
});

test('a typed memo is sent as text', async () => {
  const { phone } = await openShareScreen({
    ...PILLS,
    audioPath: null,
    text: 'One a day',
  });

  await press(/^Send text/);

  expect(phone.sentTexts).toEqual(['One a day']);
});

test('a row leads to Family', async () => {
  await openShareScreen();

  await press(/^Family/);

  expect(heading('Family')).toBeOnTheScreen();
});
