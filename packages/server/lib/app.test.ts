import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startInstance } from '../dev/testing/testServer';
import { ADMIN_OPERATIONS } from './openapi/adminOperations';

const { api } = await startInstance();

test('the health check passes while the database answers', async () => {
  assert.equal(await api.status('/healthz'), 200);
});

test('an unknown route is answered with a problem', async () => {
  const response = await api.get('/nowhere');

  assert.match(
    response.headers.get('Content-Type'),
    /^application\/problem\+json/,
  );
  assert.deepEqual(await response.json(), {
    status: 404,
    title: 'Not Found',
    detail: 'There is no such route.',
  });
});

test('a broken percent sign in the address is a 400', async () => {
  assert.equal(await api.status('/places/%E0%A4%A'), 400);
});

test('answers forbid content sniffing', async () => {
  const { headers } = await api.get('/plans');

  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
});

test('the admin API is off without ADMIN_TOKEN', async () => {
  const instance = await startInstance({ ADMIN_TOKEN: '' });

  assert.equal(await instance.api.asAdmin().status('/admin/places'), 404);
});

for (const path of [
  '/admin/orders?status=paid',
  '/admin/places?venue=museum',
  '/admin/usage?since=2027-01-01',
]) {
  test(`the misspelt filter in ${path} is refused`, async () => {
    assert.equal(await api.asAdmin().status(path), 400);
  });
}

for (const { method, path } of ADMIN_OPERATIONS) {
  test(`a device token cannot ${method} ${path}`, async () => {
    const device = await api.asNewDevice();

    const response = await device.send(method, path);

    assert.equal(response.status, 401);
  });
}
