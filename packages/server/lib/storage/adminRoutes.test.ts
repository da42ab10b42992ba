import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import {
  largestSharesSchema,
  storageReportSchema,
} from '@tapeko/data/api/admin/storage';

import { runSql } from '../../dev/postgres';
import { recordingOfSize } from '../../dev/testing/samples';
import { startInstance, testDatabase } from '../../dev/testing/testServer';

const { api } = await startInstance({ STORAGE_QUOTA_MB: '1' });
const admin = api.asAdmin();

beforeEach(() => runSql('delete from recordings', testDatabase.url));

async function shareFromNewDevice(...sizes) {
  const device = await api.asNewDevice();
  return Promise.all(
    sizes.map(size => device.share({ audio: recordingOfSize(size) })),
  );
}

test('the operator sees how much of the quota is used', async () => {
  await shareFromNewDevice(50_000, 60_000);

  const { totalBytes, quotaBytes } = await admin.json('/admin/storage');

  assert.deepEqual([totalBytes, quotaBytes], [110_000, 1_048_576]);
});

test('the devices that store the most are listed first', async () => {
  await shareFromNewDevice(40_000);
  await shareFromNewDevice(90_000);
  await shareFromNewDevice(50_000, 60_000);

  const report = storageReportSchema.parse(
    await admin.json('/admin/storage?limit=2'),
  );

  assert.deepEqual(
    report.largest.map(owner => [owner.bytes, owner.recordings]),
    [
      [110_000, 2],
      [90_000, 1],
    ],
  );
});

test('the largest share is listed first', async () => {
  const [, large] = await shareFromNewDevice(50_000, 90_000, 60_000);

  const [first] = largestSharesSchema.parse(await admin.json('/admin/shares'));

  assert.deepEqual([first.shareId, first.bytes], [large.shareId, 90_000]);
});

test("the operator can take down one device's shares, and no others", async () => {
  const links = [
    ...(await shareFromNewDevice(50_000, 60_000)),
    ...(await shareFromNewDevice(40_000)),
  ];
  const { largest } = await admin.json('/admin/storage');

  await admin.send('DELETE', `/admin/devices/${largest[0].id}/shares`);

  assert.deepEqual(
    await Promise.all(links.map(link => api.status(link.url))),
    [410, 410, 200],
  );
});

test("taking down an unknown device's shares is a 404", async () => {
  const response = await admin.send('DELETE', '/admin/devices/999999/shares');

  assert.equal(response.status, 404);
});
