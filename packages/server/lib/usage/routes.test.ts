import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startInstance } from '../../dev/testing/testServer';

const { api } = await startInstance();

async function total(event, query = '') {
  const counts = await api.asAdmin().json(`/admin/usage?${query}`);
  return counts
    .filter(row => row.event === event)
    .reduce((sum, row) => sum + row.count, 0);
}

function report(...events) {
  return api.sendJson('POST', '/events', { events });
}

test('events add up, within a report and across reports', async () => {
  await Promise.all([
    report('memo_played', 'app_opened', 'memo_played'),
    report('app_opened', 'memo_played'),
  ]);

  assert.equal(await total('memo_played'), 3);
});

test('counts outside the days asked for are left out', async () => {
  await report('tag_locked');

  assert.equal(await total('tag_locked', 'to=2020-01-01'), 0);
});

test('a day that the database cannot hold is a 400', async () => {
  assert.equal(await api.asAdmin().status('/admin/usage?from=0000-01-01'), 400);
});

test('an empty report is accepted', async () => {
  assert.equal((await report()).status, 204);
});

test('a name outside the list is refused', async () => {
  assert.equal((await report('Blood pressure pills')).status, 400);
});

test('a report that carries anything besides names is refused', async () => {
  const response = await api.sendJson('POST', '/events', {
    events: [],
    tagUid: '04a1',
  });

  assert.equal(response.status, 400);
});
