import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sql } from 'drizzle-orm';
import pino from 'pino';

import { PILLS } from '../../dev/testing/samples';
import {
  eventually,
  startInstance,
  testDatabase,
} from '../../dev/testing/testServer';
import { inTransaction, openDatabase } from './connection';

const { api } = await startInstance();
const silentLog = pino({ level: 'silent' });

async function duringOutage(action) {
  await testDatabase.allowConnections(false);
  await testDatabase.cutConnections();
  try {
    return await action();
  } finally {
    await testDatabase.allowConnections(true);
  }
}

test('the health check fails while the database is down', async () => {
  assert.equal(await duringOutage(() => api.status('/healthz')), 503);
});

test('a good token gets 503, not 401, while the database is down', async () => {
  const owner = await api.asNewDevice();

  const response = await duringOutage(() => owner.upload());

  assert.equal(response.status, 503);
});

test('a browser is asked to reload while the database is down', async () => {
  const page = await duringOutage(() => api.asBrowser().text('/p/bell'));

  assert.match(page, /Wait a moment, then reload this page/);
});

test('shares play again after an outage, without a restart', async () => {
  const owner = await api.asNewDevice();
  const link = await owner.share();

  await duringOutage(() => api.status(link.url));

  assert.deepEqual(await api.listen(link), PILLS);
});

test('a place read that failed is not remembered', async () => {
  const { id } = await api.asAdmin().putPlace();

  await duringOutage(() => api.status(`/places/${id}`));

  assert.equal(await api.status(`/places/${id}`), 200);
});

test('a connection lost inside a transaction is replaced', async t => {
  const database = openDatabase(testDatabase.url, silentLog, { max: 1 });
  t.after(() => database.$client.end());

  await assert.rejects(inTransaction(database, testDatabase.cutConnections));

  await assert.doesNotReject(async () => database.execute(sql`select 1`));
});

test('a connection lost before BEGIN does not stay taken', async t => {
  const database = openDatabase(testDatabase.url, silentLog, { max: 1 });
  t.after(() => database.$client.end());
  database.$client.once('acquire', client => client.end());

  await assert.rejects(inTransaction(database, async () => {}));

  await eventually(() => assert.equal(database.$client.totalCount, 0));
});
