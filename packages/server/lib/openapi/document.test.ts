import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startInstance } from '../../dev/testing/testServer';

const { api } = await startInstance();
const { paths } = await api.json('/openapi.json');

test('every described operation has a route', async () => {
  const operations = Object.keys(paths).flatMap(path =>
    Object.keys(paths[path]).map(method => ({ method, path })),
  );

  assert.notEqual(operations.length, 0);
  for (const { method, path } of operations) {
    const response = await api.asAdmin().send(method, path);
    assert.doesNotMatch(await response.text(), /no such route/, path);
  }
});

test('a place is described with the fields it really has', async () => {
  const { id } = await api.asAdmin().putPlace();

  const place = await api.json(`/places/${id}`);

  const { content } = paths['/places/{id}'].get.responses[200];
  assert.deepEqual(
    content['application/json'].schema.required,
    Object.keys(place),
  );
});
