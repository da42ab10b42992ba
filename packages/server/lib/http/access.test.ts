import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { startInstance } from '../../dev/testing/testServer';

for (const [setting, path] of [
  ['DEVICES_PER_HOUR', '/devices'],
  ['UPLOADS_PER_HOUR', '/shares'],
  ['ORDERS_PER_HOUR', '/orders'],
  ['EVENTS_PER_HOUR', '/events'],
]) {
  test(`${path} asks for a wait beyond ${setting}`, async () => {
    const { api } = await startInstance({ [setting]: '1' });
    await api.send('POST', path);

    const response = await api.send('POST', path);

    assert.equal(response.status, 429);
    assert.ok(response.headers.has('Retry-After'));
  });
}

test('an address that has used up its uploads can still revoke', async () => {
  const { api } = await startInstance({ UPLOADS_PER_HOUR: '1' });
  const owner = await api.withKey(randomUUID()).asNewDevice();
  await owner.share();

  const response = await owner.send('DELETE', '/shares');

  assert.equal(response.status, 204);
});

test('clients behind a trusted proxy are counted apart', async () => {
  const { api } = await startInstance({
    DEVICES_PER_HOUR: '1',
    TRUSTED_PROXIES: '1',
  });
  await api.with({ 'X-Forwarded-For': '192.0.2.1' }).send('POST', '/devices');

  const response = await api
    .with({ 'X-Forwarded-For': '192.0.2.2' })
    .send('POST', '/devices');

  assert.equal(response.status, 201);
});
