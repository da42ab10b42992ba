import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { SHARE_KEY_HEADER } from '@tapeko/data/api/shares';

import { createTestServer } from '@dev/standIns/server/createTestServer';
import { linkTag } from '@dev/standIns/tags';
import {
  fixture,
  indexIn,
  makeBackup,
  openAppRestoredFrom,
} from '@dev/testing/backup';
import { press } from '@dev/testing/driveApp';
import { heard, scan } from '@dev/testing/journeys';
import { tagOf } from '@dev/testing/memos';
import { requestsTo } from '@dev/testing/sharing';

const version1 = fixture('backup-v1.zip');
const [voice, typed, , shared, deleted] = indexIn(version1).memos;

function recordingOf({ audioPath }) {
  return strFromU8(unzipSync(version1.bytes)[`audio/${audioPath}`]);
}

describe.each(['backup-v1.zip', 'backup-v1-repacked.zip'])('%s', name => {
  test('restores every field of every memo, and the order key', async () => {
    const phone = await openAppRestoredFrom(fixture(name));

    const saved = await makeBackup(phone);

    const { memos, orderKeys } = indexIn(version1);
    expect(indexIn(saved)).toMatchObject({
      memos: memos.map(({ nearby, received, ...memo }) => memo),
      orderKeys,
    });
  });

  test('restores a recording that its tag plays', async () => {
    const phone = await openAppRestoredFrom(fixture(name));

    await scan(phone, tagOf(voice));

    expect(heard(phone)).toEqual([`Played: ${recordingOf(voice)}`]);
  });
});

describe('from a version 1 backup', () => {
  test('a typed memo is spoken', async () => {
    const phone = await openAppRestoredFrom(version1);

    await scan(phone, tagOf(typed));

    expect(heard(phone)).toEqual([
      'Spoke [en]: Crème fraîche, opened on Saturday',
    ]);
  });

  test('a locked memo shows its lock', async () => {
    await openAppRestoredFrom(version1);

    await press(/^Lentil soup/);

    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  test('a shared memo’s tag plays offline', async () => {
    const phone = await openAppRestoredFrom(version1, { offline: true });

    await scan(phone, linkTag(shared.shareUrl));

    expect(heard(phone)).toEqual([`Played: ${recordingOf(shared)}`]);
  });

  test('the share of a deleted memo is revoked', async () => {
    const phone = await openAppRestoredFrom(version1, {
      server: createTestServer(),
    });

    const revoked = requestsTo(phone, 'DELETE /shares').map(
      request => request.headers[SHARE_KEY_HEADER],
    );

    expect(revoked).toEqual([deleted.keysToRevoke[0]]);
  });
});
