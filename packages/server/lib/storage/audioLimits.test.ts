import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';

import { runSql } from '../../dev/postgres';
import { problemOf } from '../../dev/testing/client';
import { recordingOfSize, SOUP } from '../../dev/testing/samples';
import { startInstance, testDatabase } from '../../dev/testing/testServer';

/** One of these fits in 1 MB, and two do not. */
const audio = recordingOfSize(700_000);

afterEach(() => runSql('delete from recordings', testDatabase.url));

async function uploadFromNewDevice(api, address = '192.0.2.1') {
  const device = await api.with({ 'X-Forwarded-For': address }).asNewDevice();
  return device.upload({ audio });
}

test("a new device token does not reset its address's daily limit", async () => {
  const { api } = await startInstance({ UPLOAD_MB_PER_DAY: '1' });
  await uploadFromNewDevice(api);

  const response = await uploadFromNewDevice(api);

  assert.equal(response.status, 429);
  assert.equal(
    (await problemOf(response)).detail,
    'An address can upload 1 MB a day.',
  );
});

test('an address past its daily limit is told to wait a day', async () => {
  const { api } = await startInstance({ UPLOAD_MB_PER_DAY: '1' });
  await uploadFromNewDevice(api);

  const { headers } = await uploadFromNewDevice(api);

  assert.equal(Math.round(headers.get('Retry-After') / 3600), 24);
});

test('each address has a daily limit of its own', async () => {
  const { api } = await startInstance({
    UPLOAD_MB_PER_DAY: '1',
    TRUSTED_PROXIES: '1',
  });
  await uploadFromNewDevice(api, '192.0.2.1');

  const response = await uploadFromNewDevice(api, '192.0.2.2');

  assert.equal(response.status, 201);
});

test('the addresses of one IPv6 subnet share a daily limit', async () => {
  const { api } = await startInstance({
    UPLOAD_MB_PER_DAY: '1',
    TRUSTED_PROXIES: '1',
  });
  await uploadFromNewDevice(api, '2001:db8::1');

  const response = await uploadFromNewDevice(api, '2001:db8::2');

  assert.equal(response.status, 429);
});

test('an address past its daily limit can still correct a use-by date', async () => {
  const { api } = await startInstance({ UPLOAD_MB_PER_DAY: '1' });
  const owner = await api.asNewDevice();
  const link = await owner.share({ audio });
  await owner.upload({ audio });

  const response = await owner.update(link, { useBy: '2027-09-30' });

  assert.equal(response.status, 200);
});

test('the storage quota counts audio that another instance stored', async () => {
  const first = await startInstance({ STORAGE_QUOTA_MB: '1' });
  const second = await startInstance({ STORAGE_QUOTA_MB: '1' });
  await uploadFromNewDevice(first.api);

  const response = await uploadFromNewDevice(second.api);

  assert.equal(response.status, 409);
  assert.match((await problemOf(response)).detail, /no room for more audio/);
});

test('a full server tells its operator in the log', async () => {
  const { api, logLines } = await startInstance({ STORAGE_QUOTA_MB: '1' });
  await uploadFromNewDevice(api);

  await uploadFromNewDevice(api);

  assert.match(logLines.join(), /STORAGE_QUOTA_MB is used up/);
});

test('space that a revoke frees can be used at once', async () => {
  const { api } = await startInstance({ STORAGE_QUOTA_MB: '1' });
  const owner = await api.asNewDevice();
  await owner.revoke(await owner.share({ audio }));

  const response = await uploadFromNewDevice(api);

  assert.equal(response.status, 201);
});

test('a server over its quota accepts a shorter recording for a share', async () => {
  const roomy = await startInstance();
  const owner = await roomy.api.asNewDevice();
  const link = await owner.share({ audio });
  const { api } = await startInstance({ STORAGE_QUOTA_MB: '0.01' });

  await api.with(owner.headers).update(link, { audio: SOUP });

  assert.deepEqual(await api.listen(link), SOUP);
});
