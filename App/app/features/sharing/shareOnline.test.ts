import { createTestServer } from '@dev/standIns/server/createTestServer';
import { createRelative } from '@dev/testing/family';
import { PILLS } from '@dev/testing/memos';
import {
  announcements,
  createSharingOwner,
  putShare,
  setOffline,
} from '@dev/testing/sharing';

import { checkShare, stopSharing } from './shareOnline';

describe('the owner’s shared tag', () => {
  test('plays offline', async () => {
    const { owner, phone, tag } = await createSharingOwner();
    await setOffline(phone, true);

    expect(await owner.scan(tag)).toEqual(['Pills']);
  });

  test('plays after the share is revoked', async () => {
    const { owner, tag } = await createSharingOwner();
    await owner.run(stopSharing(PILLS.id));

    expect(await owner.scan(tag)).toEqual(['Pills']);
  });
});

describe('Stop sharing', () => {
  test('revokes a share by its key, which is all that a restored phone has', async () => {
    const { server, owner, phone } = await createSharingOwner();

    await owner.run(stopSharing(PILLS.id));

    expect(server.liveShares()).toEqual([]);
    expect(announcements(phone)).toEqual(['No longer shared: Pills']);
  });

  test('changes nothing when the user cancels', async () => {
    const { server, owner, phone } = await createSharingOwner();
    phone.answerAlerts(false);

    await owner.run(stopSharing(PILLS.id));

    expect(server.liveShares()).toHaveLength(1);
  });

  test('works after the server has refused the device token', async () => {
    const { server, owner } = await createSharingOwner();
    server.forgetDevices();

    await owner.run(stopSharing(PILLS.id));

    expect(server.liveShares()).toEqual([]);
  });

  test('warns that a locked tag can never hold a new link', async () => {
    const server = createTestServer();
    const { memo } = await putShare(server, { ...PILLS, locked: true });
    const owner = await createRelative('Mum', server, [memo]);

    await owner.run(stopSharing(PILLS.id));

    expect(owner.phone.alerts[0].message).toContain('never hold a new link');
  });
});

test('a check that the server cannot answer ends no share', async () => {
  const { server, owner } = await createSharingOwner();
  server.failNext(503, 'GET /s/');

  await owner.run(checkShare(PILLS.id));

  expect(owner.memo(PILLS.id).shareState).toBe('shared');
});
