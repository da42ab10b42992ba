import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runSql } from '../dev/postgres';
import { PILLS } from '../dev/testing/samples';
import { stallUpload } from '../dev/testing/stallUpload';
import {
  eventually,
  startInstance,
  testDatabase,
} from '../dev/testing/testServer';

test('a request is logged by its route pattern, and nothing that identifies it', async () => {
  const { api, logLines } = await startInstance();

  await api.asAdmin().status('/m/private-token?lang=de');

  await eventually(() => {
    const { level, time, ms, ...line } = JSON.parse(logLines[0]);
    assert.deepEqual(line, { method: 'GET', route: '/m/:token', status: 200 });
  });
});

test('the path of an unknown route is not logged', async () => {
  const { api, logLines } = await startInstance();

  await api.status('/private-token');

  await eventually(() => assert.equal(logLines.length, 1));
  assert.doesNotMatch(logLines[0], /private-token/);
});

test('an upload that breaks off is not logged as a failure', async () => {
  const { api, logLines } = await startInstance();
  const owner = await api.asNewDevice();
  const upload = await stallUpload(owner, { audio: PILLS });

  upload.abandon();
  await owner.share();

  assert.doesNotMatch(logLines.join(), /"error"/);
});

test('a failed query is logged without its values', async t => {
  const { api, logLines } = await startInstance();
  await testDatabase.allowConnections(false);
  t.after(() => testDatabase.allowConnections(true));

  await api.status('/s/private-id');

  assert.match(logLines[0], /DatabaseError/);
  assert.doesNotMatch(logLines.join(), /private-id/);
});

test('a bug in a query is a 500, logged with its SQL and its cause', async t => {
  const { api, logLines } = await startInstance();
  await runSql('alter table places rename to gone', testDatabase.url);
  t.after(() => runSql('alter table gone rename to places', testDatabase.url));

  const status = await api.status('/places/bell');

  const { query, cause } = JSON.parse(logLines[0]);
  assert.equal(status, 500);
  assert.match(query, /from "places"/);
  assert.equal(cause.code, '42P01');
});

test('a row that PostgreSQL rejects is not quoted in the log', async t => {
  const { api, logLines } = await startInstance();
  const owner = await api.asNewDevice();
  await runSql(
    "alter table shares add constraint bug check (title <> 'Insulin')",
    testDatabase.url,
  );
  t.after(() =>
    runSql('alter table shares drop constraint bug', testDatabase.url),
  );

  const response = await owner.upload({ title: 'Insulin' });

  assert.equal(response.status, 500);
  assert.doesNotMatch(logLines.join(), /Insulin/);
});
