import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PILLS } from '../dev/testing/samples';
import { spawnServer } from '../dev/testing/serverProcess';
import { stallUpload } from '../dev/testing/stallUpload';
import { eventually, testDatabase } from '../dev/testing/testServer';

test('SIGTERM ends the server with exit code 0', async () => {
  const server = await spawnServer(testDatabase.url);
  await server.api.status('/healthz');

  assert.equal(await server.stop('SIGTERM'), 0);
});

test('shutdown ends even when nobody reads the log any more', async () => {
  const server = await spawnServer(testDatabase.url);
  server.closeLog();
  await server.api.status('/healthz');

  assert.equal(await server.stop('SIGTERM'), 0);
});

test('an upload under way finishes during shutdown', async () => {
  const server = await spawnServer(testDatabase.url);
  const owner = await server.api.asNewDevice();
  const upload = await stallUpload(owner, { audio: PILLS });

  const stopped = server.stop('SIGTERM');
  await eventually(() => assert.rejects(server.api.status('/healthz')));

  assert.equal(await upload.finish(), 201);
  await stopped;
});
