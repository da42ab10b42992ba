import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runSql } from '../../dev/postgres';
import { startInstance, testDatabase } from '../../dev/testing/testServer';

const { api } = await startInstance();

test('a device token is not stored as it was given out', async () => {
  const { token } = await (await api.send('POST', '/devices')).json();

  const rows = await runSql('select * from devices', testDatabase.url);

  assert.notEqual(rows.length, 0);
  assert.ok(!JSON.stringify(rows).includes(token));
});

test('sharing without a token is a 401', async () => {
  assert.equal((await api.upload()).status, 401);
});

test('sharing with an unknown token is a 401', async () => {
  const stranger = api.with({ Authorization: 'Bearer unknown' });

  assert.equal((await stranger.upload()).status, 401);
});
