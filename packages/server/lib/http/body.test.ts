import assert from 'node:assert/strict';
import { test } from 'node:test';

import { placeItem } from '../../dev/testing/samples';
import { startInstance } from '../../dev/testing/testServer';
import { MB } from '../bytes';

const { api } = await startInstance();
const admin = api.asAdmin();
const device = await api.asNewDevice();

const JSON_ROUTES = [
  [api, 'POST', '/events'],
  [device, 'POST', '/orders'],
  [admin, 'PUT', '/admin/places/bell'],
];
const IMPORT_ROUTE = [admin, 'POST', '/admin/venues/museum/import'];

for (const [client, method, path] of [...JSON_ROUTES, IMPORT_ROUTE]) {
  test(`${path} refuses a body over its limit`, async () => {
    const response = await client.send(method, path, Buffer.alloc(25 * MB));

    assert.equal(response.status, 413);
    assert.match((await response.json()).detail, /larger than \d+ bytes/);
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

test('a place in Latin-1 is refused, not stored with letters missing', async () => {
  const body = Buffer.from(JSON.stringify(placeItem({ id: 'bell' })), 'latin1');

  const response = await admin.send('PUT', '/admin/places/bell', body);

  assert.equal(response.status, 400);
});

test('JSON is read whatever its content type', async () => {
  const response = await api.send('POST', '/events', '{"events":[]}');

  assert.equal(response.status, 204);
});
