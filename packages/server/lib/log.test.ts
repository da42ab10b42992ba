import assert from 'node:assert/strict';
import { test } from 'node:test';

import { shareForm } from '../dev/testing/client';
import { PILLS } from '../dev/testing/samples';
import { stallUpload } from '../dev/testing/slowRequests';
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
  const upload = await stallUpload(
    owner,
    'POST',
    '/shares',
    shareForm({ audio: PILLS }),
  );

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
