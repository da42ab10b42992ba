import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sendEndlessly } from '../../dev/testing/slowRequests';
import { startInstance } from '../../dev/testing/testServer';

const { api } = await startInstance();
const admin = api.asAdmin();
const device = await api.asNewDevice();

const JSON_ROUTES = [
  [api, 'POST', '/events'],
  [device, 'POST', '/orders'],
  [admin, 'PUT', '/admin/places/bell'],
];
const FILE_ROUTES = [
  [device, 'POST', '/shares'],
  [admin, 'POST', '/admin/venues/museum/import'],
];

for (const [client, method, path] of [...JSON_ROUTES, ...FILE_ROUTES]) {
  test(`${path} refuses an endless body`, async () => {
    assert.equal(await sendEndlessly(client, method, path), 413);
  });
}

const BAD_JSON = {
  'no body': undefined,
  'broken JSON': '{"events":',
  'deeply nested JSON': '['.repeat(8000) + ']'.repeat(8000),
  'bytes that are not UTF-8': Buffer.from([0x22, 0xe9, 0x22]),
};

for (const [client, method, path] of JSON_ROUTES) {
  for (const [kind, body] of Object.entries(BAD_JSON)) {
    test(`${path} refuses ${kind}`, async () => {
      const response = await client.send(method, path, body);

      assert.equal(response.status, 400);
    });
  }
}

test('a compressed body is refused unread', async () => {
  const client = api.with({ 'Content-Encoding': 'gzip' });

  const response = await client.send('POST', '/events', 'x');

  assert.equal(response.status, 415);
});
