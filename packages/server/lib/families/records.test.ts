import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { MAX_FAMILY_BYTES, MAX_FAMILY_MEMOS } from '@tapeko/data/api/family';

import { runSql } from '../../dev/postgres';
import {
  ciphertext,
  refusalOf,
  startFamily,
} from '../../dev/testing/familyPhone';
import { startInstance, testDatabase } from '../../dev/testing/testServer';
import { MB } from '../bytes';

const { api } = await startInstance();

beforeEach(() => runSql('delete from families', testDatabase.url));

function setFamilySize(bytes) {
  return runSql(`update families set size = ${bytes}`, testDatabase.url);
}

function addRecords(count, { daysOld = 0, recordingId = 'null' } = {}) {
  return runSql(
    `insert into family_records (family_id, id, revision_id, revision_number, data, recording_id, size, written_at)
     select id, gen_random_uuid(), gen_random_uuid(), revision_number + n, 'AAAA', ${recordingId}, 4, now() - interval '${daysOld} days'
     from families, generate_series(1, ${count}) n;
     update families set revision_number = revision_number + ${count}`,
    testDatabase.url,
  );
}

test('a write based on an older revision is stale and changes nothing', async () => {
  const mum = await startFamily(api);
  const first = await mum.write();
  const second = await mum.write({}, first);

  const response = await mum.putRecord(
    { baseRevisionId: first.revision.id },
    first.id,
  );

  assert.equal(await refusalOf(response), '409 staleWrite');
  assert.deepEqual(await mum.pullAll(), [second]);
});

test('writing an existing record as a new one is stale', async () => {
  const mum = await startFamily(api);
  const { id } = await mum.write();

  assert.equal(await refusalOf(await mum.putRecord({}, id)), '409 staleWrite');
});

test('a repeated write gets the same revision', async () => {
  const mum = await startFamily(api);
  const { id, data, revision } = await mum.write();

  const response = await mum.putRecord({ data }, id);

  assert.deepEqual(await response.json(), revision);
});

test('of two changes to one record through two instances, one is stale', async () => {
  const other = await startInstance();
  const mum = await startFamily(api);
  const dad = await mum.addPhone(other.api);
  const { id, revision } = await mum.write();

  const responses = await Promise.all(
    [mum, dad].map(phone =>
      phone.putRecord({ baseRevisionId: revision.id }, id),
    ),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a record whose recording is not stored stays invisible', async () => {
  const mum = await startFamily(api);

  const response = await mum.putRecord({ recordingId: randomUUID() });

  assert.equal(await refusalOf(response), '404 recordingMissing');
  assert.deepEqual(await mum.pullAll(), []);
});

test("a family cannot change another's record", async () => {
  const mum = await startFamily(api);
  const neighbour = await startFamily(api);
  const record = await mum.write();

  await neighbour.putRecord({ baseRevisionId: record.revision.id }, record.id);
  await neighbour.putRecord({}, record.id);

  assert.deepEqual(await mum.pullAll(), [record]);
});

test("a record cannot name another family's recording", async () => {
  const mum = await startFamily(api);
  const neighbour = await startFamily(api);

  const response = await neighbour.putRecord({
    recordingId: await mum.upload(),
  });

  assert.equal(await refusalOf(response), '404 recordingMissing');
});

test('the memo after the 20,000th is refused', async () => {
  const mum = await startFamily(api);
  await addRecords(MAX_FAMILY_MEMOS - 1, {
    daysOld: 31,
    recordingId: 'gen_random_uuid()',
  });
  await mum.write();

  assert.equal(await refusalOf(await mum.putRecord()), '409 tooManyMemos');
});

test('a family with 20,000 memos can still change one', async () => {
  const mum = await startFamily(api);
  const record = await mum.write();
  await addRecords(MAX_FAMILY_MEMOS - 1);

  await assert.doesNotReject(mum.write({}, record));
});

test('tombstones stop counting as memos after 30 days', async () => {
  const mum = await startFamily(api);
  await addRecords(MAX_FAMILY_MEMOS, { daysOld: 31 });

  assert.equal((await mum.putRecord()).status, 200);
});

test('a new memo that would pass 2 GB is refused', async () => {
  const mum = await startFamily(api);
  await setFamilySize(MAX_FAMILY_BYTES - 5000);
  await mum.write({ recordingId: await mum.upload([ciphertext(3000)]) });

  const response = await mum.putRecord({ data: ciphertext(3000) });

  assert.equal(await refusalOf(response), '409 familyStorageFull');
});

test('a full family can replace a recording with a somewhat longer one', async () => {
  const mum = await startFamily(api);
  const record = await mum.write({
    recordingId: await mum.upload([ciphertext(50_000)]),
  });
  await setFamilySize(MAX_FAMILY_BYTES);

  const recordingId = await mum.upload([ciphertext(60_000)]);

  await assert.doesNotReject(mum.write({ recordingId }, record));
});

test('longer recordings cannot grow a full family without end', async () => {
  const mum = await startFamily(api);
  const record = await mum.write();
  await setFamilySize(MAX_FAMILY_BYTES + 64 * MB);

  const recordingId = await mum.upload([ciphertext(60_000)]);

  await assert.rejects(mum.write({ recordingId }, record), /familyStorageFull/);
});

test('a family with no room at all can still mark a memo deleted', async () => {
  const mum = await startFamily(api);
  const record = await mum.write({ data: ciphertext(600) });
  await setFamilySize(MAX_FAMILY_BYTES + 64 * MB);

  await assert.doesNotReject(mum.write({ data: ciphertext(630) }, record));
});

test('dropping a recording makes room for a new memo', async () => {
  const mum = await startFamily(api);
  const record = await mum.write({
    recordingId: await mum.upload([ciphertext(3000)]),
  });
  await setFamilySize(MAX_FAMILY_BYTES);

  await mum.write({ recordingId: null }, record);

  assert.equal((await mum.putRecord()).status, 200);
});
