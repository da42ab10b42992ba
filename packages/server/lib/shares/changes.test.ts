import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { runSql } from '../../dev/postgres';
import { PILLS, recordingOfSize, SOUP } from '../../dev/testing/samples';
import { stallUpload } from '../../dev/testing/stallUpload';
import {
  eventually,
  startInstance,
  testDatabase,
} from '../../dev/testing/testServer';

const { api } = await startInstance({ DEVICE_QUOTA_MB: '1' });
const MOST_OF_QUOTA = recordingOfSize(700_000);

function newOwner() {
  return api.withKey(randomUUID()).asNewDevice();
}

/** Returns once the server has numbered the upload. */
async function beginSlowUpload(owner, form) {
  const readSequence = () =>
    runSql('select * from upload_turns', testDatabase.url);
  const before = await readSequence();
  const upload = await stallUpload(owner, form);
  await eventually(async () =>
    assert.notDeepEqual(await readSequence(), before),
  );
  return upload;
}

test('a new recording plays under the same link', async () => {
  const owner = await newOwner();
  const link = await owner.share({ audio: PILLS });

  await owner.update(link, { audio: SOUP });

  assert.deepEqual(await api.listen(link), SOUP);
});

test('a new recording keeps the title', async () => {
  const owner = await newOwner();
  const link = await owner.share({ title: 'Pills' });

  await owner.update(link, { audio: SOUP });

  assert.equal((await api.open(link)).title, 'Pills');
});

test('emptying the title changes nothing else', async () => {
  const owner = await newOwner();
  const link = await owner.share({ title: 'Pills', useBy: '2027-09-30' });
  const before = await api.open(link);

  await owner.update(link, { title: '' });

  assert.deepEqual(await api.open(link), { ...before, title: '' });
});

for (const [change, form, useBy] of [
  ['a new recording keeps', { audio: SOUP }, '2027-09-30'],
  ['a new date replaces', { useBy: '2028-01-31' }, '2028-01-31'],
  ['an empty date removes', { useBy: '' }, ''],
]) {
  test(`${change} the use-by date`, async () => {
    const owner = await newOwner();
    const link = await owner.share({ useBy: '2027-09-30' });

    await owner.update(link, form);

    assert.equal((await api.json(link.url)).useBy, useBy);
  });
}

test('a slow upload cannot bring back an older use-by date', async () => {
  const owner = await newOwner();
  const slowUpload = await beginSlowUpload(owner, {
    audio: PILLS,
    useBy: '2028-01-31',
  });
  const link = await owner.share({ useBy: '2027-09-30' });

  await slowUpload.finish();

  assert.equal((await api.open(link)).useBy, '2027-09-30');
});

test('a retried upload brings the recording that was made meanwhile', async () => {
  const owner = await newOwner();
  const link = await owner.share({ audio: PILLS });

  await owner.share({ audio: SOUP });

  assert.deepEqual(await api.listen(link), SOUP);
});

test('a slow upload cannot bring back an older recording', async () => {
  const owner = await newOwner();
  const slowUpload = await beginSlowUpload(owner, { audio: PILLS });
  const link = await owner.share({ audio: SOUP });

  await slowUpload.finish();

  assert.deepEqual(await api.listen(link), SOUP);
});

test('a revoke by key stops an upload that is still on its way', async () => {
  const owner = await newOwner();
  const slowUpload = await beginSlowUpload(owner, { audio: PILLS });

  await owner.send('DELETE', '/shares');

  assert.equal(await slowUpload.finish(), 410);
});

test('an upload that breaks off leaves the old recording whole', async () => {
  const owner = await newOwner();
  const link = await owner.share({ audio: PILLS });
  const slowUpload = await beginSlowUpload(owner, { audio: SOUP });

  slowUpload.abandon();

  assert.deepEqual(await api.listen(link), PILLS);
});

test('revoking erases the audio, the title and the use-by date', async () => {
  const owner = await newOwner();
  const link = await owner.share({ useBy: '2027-09-30' });

  await owner.revoke(link);

  const rows = await runSql(
    `select title, use_by, audio from shares left join recordings on share_id = shares.id
     where shares.id = '${link.shareId}'`,
    testDatabase.url,
  );
  assert.deepEqual(rows, [{ title: '', use_by: '', audio: null }]);
});

test('revoking again is a 204', async () => {
  const owner = await newOwner();
  const link = await owner.share();
  await owner.revoke(link);

  assert.equal((await owner.revoke(link)).status, 204);
});

test('an update cannot revive a revoked share', async () => {
  const owner = await newOwner();
  const link = await owner.share();
  await owner.revoke(link);

  assert.equal((await owner.update(link, { audio: SOUP })).status, 410);
});

test('parallel uploads cannot pass the quota together', async () => {
  const device = await api.asNewDevice();

  const responses = await Promise.all(
    [1, 2, 3].map(() => device.upload({ audio: MOST_OF_QUOTA })),
  );

  assert.deepEqual(
    responses.map(({ status }) => status).sort(),
    [201, 409, 409],
  );
});

test('a replaced recording no longer counts against the quota', async () => {
  const device = await api.asNewDevice();
  const link = await device.share({ audio: MOST_OF_QUOTA });

  const response = await device.update(link, { audio: MOST_OF_QUOTA });

  assert.equal(response.status, 200);
});
