import { screen } from '@testing-library/react-native';

import { numberedId } from '@tapeko/data/dev/sampleMemo';
import { asDeleted } from '@tapeko/data/memos/changes';

import { createTestServer } from '@dev/standIns/server/createTestServer';
import { linkTag } from '@dev/standIns/tags';
import { button, hold, press, wait } from '@dev/testing/driveApp';
import { scan } from '@dev/testing/journeys';
import { openAppWith, openMemo, PILLS, tagOf } from '@dev/testing/memos';
import { failTimes, putShare, setOffline } from '@dev/testing/sharing';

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
