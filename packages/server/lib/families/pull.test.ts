import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { runSql } from '../../dev/postgres';
import { ciphertext, startFamily } from '../../dev/testing/familyPhone';
import { startInstance, testDatabase } from '../../dev/testing/testServer';

const { api } = await startInstance();

function writeMany(phone, length, fields) {
  return Promise.all(Array.from({ length }, () => phone.write(fields)));
}

test('a phone gets what was written after its cursor, oldest first', async () => {
  const mum = await startFamily(api);
  const dad = await mum.addPhone();
  const known = await mum.write();
  const later = [await mum.write(), await mum.write()];

  assert.deepEqual(await dad.pullAll(known.revision.id), later);
});

test('a cursor stays known after its record is written again', async () => {
  const mum = await startFamily(api);
  await mum.write();
  const first = await mum.write();
  const second = await mum.write({}, first);

  const { isReset, records } = await mum.pull(first.revision.id);

  assert.deepEqual([isReset, records], [false, [second]]);
});

test('an unknown cursor gets a reset and page one', async () => {
  const mum = await startFamily(api);
  const record = await mum.write();

  const { isReset, records } = await mum.pull(randomUUID());

  assert.deepEqual([isReset, records], [true, [record]]);
});

test("another family's cursor reveals none of its records or phones", async () => {
  const mum = await startFamily(api);
  const neighbour = await startFamily(api);
  const { revision } = await mum.write();
  await mum.write();

  const { isReset, records, phones } = await neighbour.pull(revision.id);

  assert.deepEqual(
    [isReset, records, phones.map(({ id }) => id)],
    [true, [], [neighbour.id]],
  );
});

test('a page holds at most 200 records', async () => {
  const mum = await startFamily(api);
  for (let count = 0; count < 201; count += 1) await mum.write();

  const { records, remaining } = await mum.pull();

  assert.deepEqual([records.length, remaining], [200, 1]);
});

test('a page holds at most 512 KB of data', async () => {
  const mum = await startFamily(api);
  await writeMany(mum, 6, { data: ciphertext(96 * 1024) });

  const { records, remaining } = await mum.pull();

  assert.deepEqual([records.length, remaining], [4, 2]);
});

test('a check already shows how far the phone says it has got', async () => {
  const mum = await startFamily(api);
  const { revision } = await mum.write();

  const { phones } = await mum.pull(revision.id, 1);

  assert.equal(phones[0].hasRevision, 1);
});

test("a check moves its own phone's time, and no other's", async () => {
  const longAgo = '2020-01-01T00:00:00.000Z';
  const mum = await startFamily(api);
  await mum.addPhone();
  await runSql(
    `update family_phones set last_checked_at = '${longAgo}'`,
    testDatabase.url,
  );

  const { phones } = await mum.pull();

  assert.deepEqual(
    phones.map(phone => phone.lastCheckedAt > longAgo),
    [true, false],
  );
});

test('how far a phone has got is ignored on a reset', async () => {
  const mum = await startFamily(api);

  const { phones } = await mum.pull(randomUUID(), 40);

  assert.equal(phones[0].hasRevision, 0);
});

test('a reader misses none of the writes that race through two instances', async () => {
  const other = await startInstance();
  const reader = await startFamily(api);
  const writers = [await reader.addPhone(), await reader.addPhone(other.api)];
  let isWriting = true;

  const writes = Promise.all(
    writers.map(phone => writeMany(phone, 30)),
  ).finally(() => {
    isWriting = false;
  });
  const pulled = [];
  while (isWriting)
    pulled.push(...(await reader.pullAll(pulled.at(-1)?.revision.id)));
  pulled.push(...(await reader.pullAll(pulled.at(-1)?.revision.id)));

  const written = (await writes).flat();
  assert.deepEqual(
    pulled,
    written.toSorted((a, b) => a.revision.number - b.revision.number),
  );
});
