import { screen } from '@testing-library/react-native';

import { numberedId } from '@tapeko/data/dev/sampleMemo';
import { asDeleted, withDetails } from '@tapeko/data/memos/changes';

import { createTestServer } from '@dev/standIns/server/createTestServer';
import { linkTag } from '@dev/standIns/tags';
import { button, hold, press, restart, wait } from '@dev/testing/driveApp';
import {
  joinDadWith,
  removeMum,
  startFullFamily,
} from '@dev/testing/familyJourneys';
import { scan } from '@dev/testing/journeys';
import { openAppWith, openMemo, PILLS, tagOf } from '@dev/testing/memos';
import { SHARED_ONLINE } from '@dev/testing/recording';
import { failTimes, putShare, setOffline } from '@dev/testing/sharing';
import { writeMemos } from '@app/features/memos/memoStorage';

describe('a memo that was shared offline and uploaded later', () => {
  async function goOnlineOnMyTags() {
    const server = createTestServer();
    const memo = {
      ...PILLS,
      shareState: 'uploading',
      shareKey: numberedId(3, 1),
    };
    const phone = await openAppWith([memo], { server, offline: true });
    await setOffline(phone, false);
    return { server, phone };
  }

  test('has its link written from My tags', async () => {
    const { server, phone } = await goOnlineOnMyTags();
    const tag = tagOf(PILLS);

    await press('Write link to tag, Pills');
    await press('Write link to tag');
    await hold(phone, tag);

    expect(tag.bytes).toEqual(linkTag(server.liveShares()[0].url).bytes);
  });

  test('offers to write its link at the next scan', async () => {
    const { phone } = await goOnlineOnMyTags();

    await scan(phone, tagOf(PILLS));

    expect(button('Write link to tag')).toBeOnTheScreen();
  });
});

describe('a correction that the server does not take', () => {
  async function failToCorrect() {
    const server = createTestServer();
    const { memo } = await putShare(server);
    failTimes(server, 3, 'PUT /shares');
    await openAppWith([{ ...memo, shareUpdate: 'audio' }], { server });
  }

  test('needs nobody in its first seconds', async () => {
    await failToCorrect();

    await wait(3000);

    expect(button(/^Others hear an old recording/)).toBeNull();
  });

  test('then shows on My tags and on its row', async () => {
    await failToCorrect();

    await wait(7000);

    expect(button('Others hear an old recording, Pills')).toBeOnTheScreen();
    expect(button(/^Pills,.*Share out of date/)).toBeOnTheScreen();
  });

  test('shows on the memo, with its cause', async () => {
    await failToCorrect();
    await wait(7000);

    await press(/^Pills,/);

    expect(
      screen.getByText(
        /^Others still hear the old recording. Tapeko’s server has a problem/,
      ),
    ).toBeOnTheScreen();
  });

  test('is sent at once by Try again', async () => {
    await failToCorrect();
    await wait(7000);
    await press(/^Pills,/);

    await press('Try again');

    expect(screen.queryByText(/^Others still hear/)).toBeNull();
  });
});

describe('a correction that waits for the family', () => {
  const SHARED = { ...PILLS, ...SHARED_ONLINE };

  async function restartWithNewTitle(phone) {
    const renamed = withDetails(SHARED, { title: 'Aspirin' }, new Date());
    await writeMemos(phone.services.storage, [renamed]);
    await restart(phone);
    await wait(7000);
  }

  test('says so if the phone is cut off', async () => {
    const { phone, dad } = await joinDadWith([SHARED]);
    await removeMum(dad);
    await restartWithNewTitle(phone);

    await press(/^Aspirin,/);

    expect(
      screen.getByText(
        /old title or date. This phone is no longer in the family/,
      ),
    ).toBeOnTheScreen();
    expect(button('Try again')).toBeNull();
  });

  test('says so if the family has no room for it', async () => {
    const phone = await startFullFamily([SHARED]);
    await restartWithNewTitle(phone);

    await press(/^Aspirin,/);

    expect(
      screen.getByText(/old title or date. The family has no room/),
    ).toBeOnTheScreen();
  });
});

test('a deleted memo that others can still play shows on My tags', async () => {
  const { memo } = await putShare(createTestServer());

  await openAppWith([asDeleted(memo, new Date())], { offline: true });

  expect(button('Sharing has not stopped yet, Pills')).toBeOnTheScreen();
});

test('a phone without NFC is not asked to write a link', async () => {
  const { memo } = await putShare(createTestServer());

  await openAppWith([{ ...memo, tagShareId: null }], { nfc: 'absent' });

  expect(button(/^Write link to tag/)).toBeNull();
});

test('the notice of an ended share can be dismissed', async () => {
  await openMemo({ ...PILLS, shareState: 'ended' });

  await press('Leave it unshared');

  expect(screen.queryByText(/^Sharing has ended/)).toBeNull();
});
