import assert from 'node:assert/strict';
import { test } from 'node:test';

import pg from 'pg';

import { runSql } from '../../dev/postgres';
import { startHangingProxy } from '../../dev/testing/hangingProxy';
import { PILLS } from '../../dev/testing/samples';
import { spawnServer } from '../../dev/testing/serverProcess';
import { stallUpload } from '../../dev/testing/stallUpload';
import {
  eventually,
  startInstance,
  testDatabase,
} from '../../dev/testing/testServer';
import { READ_POOL } from './connection';

/** Far above the timers under test, and below the 30 seconds that a write may take. */
const BEFORE_A_WRITE_TIMES_OUT = { timeout: 28_000 };

test('reads of a locked table leave no statement waiting in PostgreSQL', async t => {
  const { api } = await startInstance();
  const locker = new pg.Client(testDatabase.url);
  await locker.connect();
  t.after(() => locker.end());
  await locker.query('begin; lock table places');

  await Promise.all(
    Array.from({ length: 20 }, (_, id) => api.status(`/places/${id}`)),
  );

  await eventually(async () => {
    const waiting = await runSql(
      "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      testDatabase.url,
    );
    assert.deepEqual(waiting, []);
  });
});

test("a read's timeouts add up to less than 5 seconds", () => {
  assert.ok(READ_POOL.connectionTimeoutMillis + READ_POOL.query_timeout < 5000);
});

test(
  'every public read gets 503 while the database hangs',
  BEFORE_A_WRITE_TIMES_OUT,
  async t => {
    const proxy = await startHangingProxy(testDatabase.url);
    t.after(proxy.close);
    const { api } = await startInstance({ DATABASE_URL: proxy.url });
    await api.status('/healthz');
    const paths = [
      '/healthz',
      '/places/a',
      '/p/b',
      '/venues/a/places',
      '/s/a',
      '/media/a/b.m4a',
      '/orders/a',
    ];

    proxy.hang();
    const statuses = await Promise.all(paths.map(path => api.status(path)));

    assert.deepEqual(new Set(statuses), new Set([503]));
  },
);

test('SIGTERM does not wait for a write to a hanging database', async t => {
  const proxy = await startHangingProxy(testDatabase.url);
  t.after(proxy.close);
  const server = await spawnServer(proxy.url);
  const owner = await server.api.asNewDevice();
  proxy.hang();
  const upload = await stallUpload(owner, { audio: PILLS });

  const exitCode = await server.stop('SIGTERM');

  assert.equal(exitCode, 0);
  // A server that waited for the write to time out would have answered 503.
  assert.ok((await upload.finish()) instanceof Error);
});
