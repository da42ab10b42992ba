import { MAX_UPLOAD_BYTES } from '@tapeko/data/limits';

import { createTestPhone } from '@dev/standIns/createTestPhone';
import { json, loginPage } from '@dev/standIns/server/answers';
import { createTestServer } from '@dev/standIns/server/createTestServer';

import { getDeviceToken } from './device';
import { getHttpStatus } from './request';
import { createShare, getSharedMemo, revokeShare, updateShare } from './shares';

const KEY = '00000003-0000-4000-8000-000000000001';
const OTHER_KEY = '00000003-0000-4000-8000-000000000002';
const UPLOAD = { key: KEY, title: 'Pills', audio: new Blob(['One pill']) };

function setUp(server = createTestServer()) {
  const phone = createTestPhone({ server });
  return { server, phone, services: phone.services };
}

function pathsAsked(phone) {
  return phone.requests.map(({ url }) => new URL(url).pathname);
}

describe('the device token', () => {
  test('is asked for once and kept across restarts', async () => {
    const { phone, services } = setUp();
    await getDeviceToken(services);
    phone.close();

    await createShare(phone.services, UPLOAD);

    expect(pathsAsked(phone)).toEqual(['/devices', '/shares']);
  });

  test('is renewed only once for a call that is refused', async () => {
    const { server, phone, services } = setUp();
    server.failNext(401, 'POST /shares');
    server.failNext(401, 'POST /shares');

    const status = await createShare(services, UPLOAD).catch(getHttpStatus);

    expect(status).toBe(401);
    expect(pathsAsked(phone)).toEqual([
      '/devices',
      '/shares',
      '/devices',
      '/shares',
    ]);
  });

  test('is not needed from a broken keychain in order to revoke', async () => {
    const { server, phone, services } = setUp();
    await createShare(services, UPLOAD);
    const fail = () => Promise.reject(new Error('The keychain is locked'));
    const secrets = { get: fail, set: fail };

    await revokeShare({ ...phone.services, secrets }, KEY);

    expect(server.liveShares()).toEqual([]);
  });
});

test('a refusal carries the server’s status', async () => {
  const { services } = setUp();
  const audio = new Blob([new Uint8Array(MAX_UPLOAD_BYTES + 1)]);

  const status = await createShare(services, { ...UPLOAD, audio }).catch(
    getHttpStatus,
  );

  expect(status).toBe(413);
});

test('a Wi-Fi login page does not pass for a revocation', async () => {
  const { server, services } = setUp();
  server.answerNext(loginPage(), 'DELETE /shares');

  await expect(revokeShare(services, KEY)).rejects.toThrow();
});

test('one device cannot change another’s share', async () => {
  const { server, services } = setUp();
  const { shareId } = await createShare(services, UPLOAD);
  const stranger = setUp(server).services;

  const status = await updateShare(stranger, shareId, {
    ...UPLOAD,
    key: OTHER_KEY,
  }).catch(getHttpStatus);

  expect(status).toBe(403);
});

test('a new device that holds the key can change the share', async () => {
  const { server, services } = setUp();
  const { shareId } = await createShare(services, UPLOAD);
  const newDevice = setUp(server).services;

  await updateShare(newDevice, shareId, { ...UPLOAD, title: 'Drops' });

  expect(server.liveShares()).toMatchObject([{ title: 'Drops' }]);
});

test('shared audio on another host is refused', async () => {
  const { server, services } = setUp();
  server.answerNext(
    json({ title: '', mediaUrl: 'https://tapeko.test.example/a.m4a' }),
  );

  await expect(getSharedMemo(services, 'id')).rejects.toThrow(
    'not on our server',
  );
});
