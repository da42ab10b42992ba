import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { runSql } from '../../dev/postgres';
import {
  ciphertext,
  refusalOf,
  startFamily,
} from '../../dev/testing/familyPhone';
import {
  eventually,
  startInstance,
  testDatabase,
} from '../../dev/testing/testServer';
import { KB, MB } from '../bytes';

const { api } = await startInstance();
const admin = api.asAdmin();

beforeEach(() => runSql('delete from families', testDatabase.url));

/** The app encrypts 48 KB at a time, which adds 40 bytes to each chunk. */
function chunksFor(audioBytes) {
  const length = Math.ceil(audioBytes / (48 * KB));
  return Array.from({ length }, () => ciphertext(48 * KB + 40));
}

test('a recording of 5 MB reaches another phone chunk for chunk', async () => {
  const mum = await startFamily(api);
  const dad = await mum.addPhone();
  const chunks = chunksFor(5 * MB);

  const response = await dad.getRecording(await mum.upload(chunks));

  assert.deepEqual(await response.json(), { chunks });
});

test('a recording of 6 MB is refused', async () => {
  const mum = await startFamily(api);

  const response = await mum.putRecording(randomUUID(), chunksFor(6 * MB));

  assert.equal(response.status, 413);
});

for (const [shape, body] of [
  ['a million chunks', `{"chunks":[${'{},'.repeat(1_000_000)}{}]}`],
  ['a million nested lists', '['.repeat(1_000_000) + ']'.repeat(1_000_000)],
]) {
  test(`a recording of ${shape} is refused as too large`, async () => {
    const mum = await startFamily(api);

    const response = await mum.api.send(
      'PUT',
      `/family/recordings/${randomUUID()}`,
      body,
    );

    assert.equal(response.status, 413);
  });
}

test('a recording that is not JSON is refused', async () => {
  const mum = await startFamily(api);

  const response = await mum.api.send(
    'PUT',
    `/family/recordings/${randomUUID()}`,
    '{"chunks":[',
  );

  assert.equal(response.status, 400);
});

test('uploading to an id that exists keeps the first recording', async () => {
  const mum = await startFamily(api);
  const chunks = [ciphertext()];
  const id = await mum.upload(chunks);

  const response = await mum.putRecording(id, [ciphertext()]);

  assert.equal(response.status, 204);
  assert.deepEqual(await (await mum.getRecording(id)).json(), { chunks });
});

test("a family cannot download another's recording", async () => {
  const mum = await startFamily(api);
  const neighbour = await startFamily(api);

  const response = await neighbour.getRecording(await mum.upload());

  assert.equal(await refusalOf(response), '404 recordingMissing');
});

test("a family that uses and drops the id of another's recording leaves it whole", async () => {
  const mum = await startFamily(api);
  const neighbour = await startFamily(api);
  const chunks = [ciphertext()];
  const recordingId = await mum.upload(chunks);

  await neighbour.putRecording(recordingId);
  await neighbour.write({}, await neighbour.write({ recordingId }));

  assert.deepEqual(await (await mum.getRecording(recordingId)).json(), {
    chunks,
  });
});

test('a replaced recording is removed at once', async () => {
  const mum = await startFamily(api);
  const record = await mum.write({ recordingId: await mum.upload() });

  await mum.write({ recordingId: await mum.upload() }, record);

  assert.equal((await mum.getRecording(record.recordingId)).status, 404);
});

test('a recording stays when its record changes and still names it', async () => {
  const mum = await startFamily(api);
  const recordingId = await mum.upload();

  await mum.write({ recordingId }, await mum.write({ recordingId }));

  assert.equal((await mum.getRecording(recordingId)).status, 200);
});

test('a family keeps only its 24 newest recordings that no record names', async () => {
  const mum = await startFamily(api);
  const ids = [];

  for (let count = 0; count < 25; count += 1) ids.push(await mum.upload());

  assert.equal((await mum.getRecording(ids[0])).status, 404);
  assert.equal((await mum.getRecording(ids[1])).status, 200);
});

test('the hourly cleanup removes only recordings that no record has named for a day', async t => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  await startInstance();
  const mum = await startFamily(api);
  const abandoned = await mum.upload();
  const { recordingId: named } = await mum.write({
    recordingId: await mum.upload(),
  });
  await runSql(
    "update family_recordings set unclaimed_since = unclaimed_since - interval '26 hours'",
    testDatabase.url,
  );
  const recent = await mum.upload();

  t.mock.timers.tick(60 * 60 * 1000);

  await eventually(async () =>
    assert.equal((await mum.getRecording(abandoned)).status, 404),
  );
  assert.equal((await mum.getRecording(named)).status, 200);
  assert.equal((await mum.getRecording(recent)).status, 200);
});

for (const [upload, send] of [
  [
    'recordings',
    phone => phone.putRecording(randomUUID(), [ciphertext(60_000)]),
  ],
  ['records', phone => phone.putRecord({ data: ciphertext(60_000) })],
]) {
  test(`${upload} count towards the address's daily limit`, async () => {
    const limited = await startInstance({ UPLOAD_MB_PER_DAY: '0.1' });
    await send(await startFamily(limited.api));

    const response = await send(await startFamily(limited.api));

    assert.equal(response.status, 429);
  });

  test(`${upload} count towards the server's quota`, async () => {
    const limited = await startInstance({ STORAGE_QUOTA_MB: '0.1' });
    await send(await startFamily(api));

    const response = await send(await startFamily(limited.api));

    assert.equal(await refusalOf(response), '409 familyStorageFull');
  });
}

test("the operator sees a family's recordings and data", async () => {
  const mum = await startFamily(api);
  const recordingId = await mum.upload([ciphertext(50_000)]);
  const { data } = await mum.write({ recordingId });

  const { largest } = await admin.json('/admin/storage');

  assert.deepEqual(
    largest.map(owner => [owner.kind, owner.bytes, owner.recordings]),
    [['family', 50_000 + data.length, 1]],
  );
});

test('the operator can erase the largest family, and no other', async () => {
  const large = await startFamily(api);
  const small = await startFamily(api);
  const largeId = await large.upload([ciphertext(50_000)]);
  const smallId = await small.upload();
  const { largest } = await admin.json('/admin/storage');

  await admin.send('DELETE', `/admin/families/${largest[0].id}`);

  assert.equal((await large.getRecording(largeId)).status, 401);
  assert.equal((await small.getRecording(smallId)).status, 200);
});
