import { screen } from '@testing-library/react-native';

import { blankTag, linkTag } from '@dev/standIns/tags';
import { makeBackup, reinstallWith } from '@dev/testing/backup';
import { act, hold, press, restart } from '@dev/testing/driveApp';
import { heard, scan } from '@dev/testing/journeys';
import {
  openOnePill,
  openShareScreen,
  setOffline,
  shareMemo,
} from '@dev/testing/sharing';

describe('Share online', () => {
  test('uploads the recording with its title', async () => {
    const { server } = await shareMemo();

    expect(server.liveShares()).toMatchObject([
      { title: 'One pill', words: 'One pill' },
    ]);
  });

  test('writes the link to the tag', async () => {
    const { server, tag } = await shareMemo();

    expect(tag.bytes).toEqual(linkTag(server.liveShares()[0].url).bytes);
  });

  test('asks for the tag last, after saying that the memo is shared', async () => {
    const { phone } = await openShareScreen();

    await press(/^Share online/);

    expect(phone.output.slice(-2)).toEqual([
      'Announced: Shared online: One pill',
      expect.stringContaining('Hold your phone near this memo’s tag'),
    ]);
  });

  test('writes nothing to a different tag', async () => {
    const { phone } = await openShareScreen();
    const other = blankTag();
    await press(/^Share online/);

    await hold(phone, other);

    expect(other.bytes).toEqual([]);
    expect(screen.getByText(/^This is a different tag/)).toBeOnTheScreen();
  });

  test('lets the link be written later if the user had left', async () => {
    const { server, phone, tag } = await openShareScreen();
    const finishUpload = server.hangNext('POST /shares');
    await press(/^Share online/);
    await press('Back');
    await act(finishUpload);

    await press(/^Write link to tag/);
    await hold(phone, tag);

    expect(tag.bytes).toEqual(linkTag(server.liveShares()[0].url).bytes);
  });
});

describe('sharing a memo whose tag is locked', () => {
  async function shareLockedMemo() {
    const { server, phone, tag } = await openShareScreen();
    await press('Back');
    await press('Lock tag');
    await hold(phone, tag);
    await press('Share');
    await press(/^Share online/);
    return { server, phone };
  }

  test('gives a link to send', async () => {
    const { server, phone } = await shareLockedMemo();

    await press('Send link');

    expect(phone.sentTexts).toEqual([server.liveShares()[0].url]);
  });

  test('does not ask for the tag', async () => {
    const { phone } = await shareLockedMemo();

    expect(phone.isWaitingForTag()).toBe(false);
  });
});

describe('the owner’s shared tag', () => {
  test('plays offline', async () => {
    const { phone, tag } = await shareMemo();
    await setOffline(phone, true);
    await restart(phone);

    await scan(phone, tag);

    expect(heard(phone)).toEqual(['Played: One pill']);
  });

  test('plays after the share is revoked', async () => {
    const { phone, tag } = await shareMemo();
    await press('Stop sharing');
    await restart(phone);

    await scan(phone, tag);

    expect(heard(phone)).toEqual(['Played: One pill']);
  });
});

describe('Stop sharing', () => {
  test('revokes the share and says so', async () => {
    const { server, phone } = await shareMemo();

    await press('Stop sharing');

    expect(server.liveShares()).toEqual([]);
    expect(phone.output.at(-1)).toBe('Announced: No longer shared: One pill');
  });

  test('changes nothing when the user cancels', async () => {
    const { server, phone } = await shareMemo();
    phone.answerAlerts(false);

    await press('Stop sharing');

    expect(server.liveShares()).toHaveLength(1);
  });

  test('works after the server has refused the device token', async () => {
    const { server } = await shareMemo();
    server.forgetDevices();

    await press('Stop sharing');

    expect(server.liveShares()).toEqual([]);
  });

  test('works after a reinstall and a restore', async () => {
    const { server, phone } = await shareMemo();
    await restart(phone);
    await reinstallWith(phone, await makeBackup(phone));
    await openOnePill();
    await press('Share');

    await press('Stop sharing');

    expect(server.liveShares()).toEqual([]);
  });

  test('offline, says that others can still play the memo', async () => {
    const { phone } = await shareMemo();
    await setOffline(phone, true);

    await press('Stop sharing');

    expect(screen.getByText(/Others can still play it/)).toBeOnTheScreen();
  });
});
