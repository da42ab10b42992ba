import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { PILLS, SOUP } from '../../dev/testing/samples';
import { startInstance } from '../../dev/testing/testServer';

const { api } = await startInstance();
const owner = await api.asNewDevice();
const other = await api.asNewDevice();

test('the same key again gives the same share', async () => {
  const phone = owner.withKey(randomUUID());

  assert.deepEqual(await phone.share(), await phone.share());
});

test('parallel uploads with one key make one share', async () => {
  const phone = owner.withKey(randomUUID());

  const links = await Promise.all([1, 2, 3, 4].map(() => phone.share()));

  assert.equal(new Set(links.map(link => link.shareId)).size, 1);
});

test('each upload without a key is a new share', async () => {
  assert.notDeepEqual(await owner.share(), await owner.share());
});

test('another device cannot change a share', async () => {
  const link = await owner.share({ audio: PILLS });

  const response = await other.update(link, { audio: SOUP });

  assert.equal(response.status, 403);
  assert.deepEqual(await api.listen(link), PILLS);
});

test('another device cannot revoke a share with a key of its own', async () => {
  const link = await owner.withKey(randomUUID()).share();

  const response = await other.withKey(randomUUID()).revoke(link);

  assert.equal(response.status, 403);
  assert.equal(await api.status(link.url), 200);
});

test('a new device that holds the key can change the share', async () => {
  const key = randomUUID();
  const link = await owner.withKey(key).share({ audio: PILLS });

  await other.withKey(key).update(link, { audio: SOUP });

  assert.deepEqual(await api.listen(link), SOUP);
});

test('a new device that holds the key can revoke the share', async () => {
  const key = randomUUID();
  const link = await owner.withKey(key).share();

  await other.withKey(key).revoke(link);

  assert.equal(await api.status(link.url), 410);
});

test('the key alone revokes a share whose id never arrived', async () => {
  const phone = owner.withKey(randomUUID());
  const link = await phone.share();

  await phone.send('DELETE', '/shares');

  assert.equal(await api.status(link.url), 410);
});

test('revoking with neither id nor key is a 400', async () => {
  assert.equal((await owner.send('DELETE', '/shares')).status, 400);
});

test('revoking an unknown share is a 404', async () => {
  assert.equal((await owner.send('DELETE', '/shares/unknown')).status, 404);
});

test('the operator can take any share down', async () => {
  const link = await owner.share();

  await api.asAdmin().send('DELETE', `/admin/shares/${link.shareId}`);

  assert.equal(await api.status(link.url), 410);
});
