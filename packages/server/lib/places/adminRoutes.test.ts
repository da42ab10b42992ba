import assert from 'node:assert/strict';
import { test } from 'node:test';

import { problemOf } from '../../dev/testing/client';
import { placeItem } from '../../dev/testing/samples';
import { startInstance } from '../../dev/testing/testServer';

const { api } = await startInstance();
const admin = api.asAdmin();

test("an item comes back whole, with its tag's address", async () => {
  const item = await admin.putPlace();

  assert.deepEqual(await admin.json(`/admin/places/${item.id}`), {
    ...item,
    url: `https://tapeko.example/p/${item.id}`,
  });
});

test('language tags are stored in their usual spelling', async () => {
  const { id } = await admin.putPlace({
    title: { PT_br: 'O sino' },
    text: { 'pt-br': 'Ele tocava.' },
    defaultLang: 'pt_BR',
  });

  const place = await api.json(`/places/${id}`);

  assert.deepEqual([place.title, place.lang], ['O sino', 'pt-BR']);
});

test('deleting hides an item from visitors at once', async () => {
  const { id } = await admin.putPlace();
  await api.json(`/places/${id}`);

  await admin.send('DELETE', `/admin/places/${id}`);

  assert.equal(await api.status(`/places/${id}`), 404);
});

test("a deleted item stays in the operator's list", async () => {
  const { id, venueId, text } = await admin.putPlace();

  await admin.send('DELETE', `/admin/places/${id}`);

  const { items } = await admin.json(`/admin/places?venueId=${venueId}`);
  assert.deepEqual(
    items.map(item => [item.text, item.active]),
    [[text, false]],
  );
});

test('deleting an unknown item is a 404', async () => {
  const response = await admin.send('DELETE', '/admin/places/unknown');

  assert.equal(response.status, 404);
});

for (const [flaw, changes, cause] of [
  ['no text in its default language', { defaultLang: 'fr' }, /body\.text: /],
  [
    'a key that is no language',
    { text: { en: 'x', english: 'x' } },
    /body\.text\.english: /,
  ],
  ['a null character', { venueName: 'a\0b' }, /body\.venueName: /],
  ['an unknown key', { Active: false }, /Unrecognized key: "Active"/],
  ['another id than its address', { id: 'lens' }, /body\.id: /],
]) {
  test(`an item with ${flaw} is refused by field`, async () => {
    const item = placeItem({ id: 'bell', ...changes });

    const response = await admin.sendJson('PUT', '/admin/places/bell', item);

    assert.equal(response.status, 400);
    assert.match((await problemOf(response)).detail, cause);
  });
}

test('an item that was read can be sent back', async () => {
  const { id } = await admin.putPlace();
  const item = await admin.json(`/admin/places/${id}`);

  const response = await admin.sendJson('PUT', `/admin/places/${id}`, item);

  assert.deepEqual(await response.json(), item);
});

test("another venue's id is refused, and its item stays", async () => {
  const { id } = await admin.putPlace({ venueId: 'museum' });
  const cake = placeItem({ id, venueId: 'cafe', text: { en: 'Walnut cake' } });

  const response = await admin.sendJson('PUT', `/admin/places/${id}`, cake);

  assert.equal(response.status, 409);
  assert.match(
    (await problemOf(response)).detail,
    /belongs to the venue museum/,
  );
  assert.equal((await api.json(`/places/${id}`)).text, 'It rang.');
});
