import assert from 'node:assert/strict';
import { test } from 'node:test';

import pg from 'pg';
import pino from 'pino';

import { eventually, testDatabase } from '../../dev/testing/testServer';
import { migrateDatabase } from './migrate';

test('instances that start together on an empty database all migrate', async () => {
  const log = pino({ level: 'silent' });

  const migrations = [1, 2, 3].map(() =>
    migrateDatabase(testDatabase.url, log),
  );

  await assert.doesNotReject(Promise.all(migrations));
});

test('a wait for the migration lock is logged', async t => {
  const lines = [];
  const log = pino({}, { write: line => lines.push(line) });
  const otherInstance = new pg.Client(testDatabase.url);
  await otherInstance.connect();
  await otherInstance.query("select pg_advisory_lock(hashtext('migrations'))");

  const migration = migrateDatabase(testDatabase.url, log);
  t.after(() => Promise.all([otherInstance.end(), migration]));

  await eventually(() =>
    assert.match(lines.join(), /waiting for the migration lock/),
  );
});
