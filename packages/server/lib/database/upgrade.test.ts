import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { runSql } from '../../dev/postgres';
import { bytesOf } from '../../dev/testing/client';
import { PILLS, placeItem, SOUP } from '../../dev/testing/samples';
import { startInstance, testDatabase } from '../../dev/testing/testServer';

const DUMP = readFileSync(
  new URL('../../dev/testing/database-484e60b.sql', import.meta.url),
  'utf8',
);

// What the phone that filled the dump holds.
const DEVICE_TOKEN = '36QuHRMpvIxrxrafi2__AIl1eZa7T9yBz2GoK6My0vY';
const KEY_PREFIX = '00000000-0000-4000-8000-00000000000';
const LIVE_SHARE = {
  key: `${KEY_PREFIX}1`,
  shareId: '3toypZ2EhGandDgS32zsQw',
  url: '/s/3toypZ2EhGandDgS32zsQw',
  mediaUrl: '/media/3toypZ2EhGandDgS32zsQw/TH8cGZ1UIVFK5srK79CBWQ.m4a',
};
const REVOKED_SHARE = {
  key: `${KEY_PREFIX}2`,
  url: '/s/JuoBkJKWg6S8qEQzkOEXfg',
};
const ORDERS = [
  [`${KEY_PREFIX}3`, 'yearly', 'pending', 'RDFQ-PDE6', null],
  [`${KEY_PREFIX}4`, 'yearly', 'paid', 'NYA9-PNXW', '2028-01-08T02:17:04.375Z'],
  [`${KEY_PREFIX}5`, 'lifetime', 'paid', '4KX3-QG4R', null],
  [`${KEY_PREFIX}6`, 'yearly', 'refunded', '6KUH-M9PM', null],
];

/** Restores the dump and starts today's server on it, which migrates it. */
async function startOnOldDatabase() {
  await runSql(
    `drop schema if exists public, drizzle cascade; create schema public; ${DUMP}`,
    testDatabase.url,
  );
  const { api } = await startInstance();
  return api;
}

test('an old place keeps all its languages', async () => {
  const api = await startOnOldDatabase();

  const { title, text } = await api.asAdmin().json('/admin/places/bell');

  assert.deepEqual([title, text], [placeItem().title, placeItem().text]);
});

test('visitors get the active old places only', async () => {
  const api = await startOnOldDatabase();

  const { items } = await api.json('/venues/museum/places?lang=de');

  assert.deepEqual(
    items.map(item => [item.id, item.venueName, item.text]),
    [['bell', 'Harbour Museum', 'Sie läutete.']],
  );
});

test("an old venue's changes hold all its places", async () => {
  const api = await startOnOldDatabase();

  const { items, hiddenIds } = await api.json('/venues/museum/changes');

  assert.deepEqual(
    [items.map(item => item.id), hiddenIds],
    [['bell'], ['hidden']],
  );
});

test('an old inactive place is still stored', async () => {
  const api = await startOnOldDatabase();

  assert.equal(
    (await api.asAdmin().json('/admin/places/hidden')).active,
    false,
  );
});

test('an old share keeps its title', async () => {
  const api = await startOnOldDatabase();

  assert.equal((await api.open(LIVE_SHARE)).title, 'Χάπια 💊');
});

test('an old share plays byte for byte at its old address', async () => {
  const api = await startOnOldDatabase();

  assert.deepEqual(await bytesOf(await api.get(LIVE_SHARE.mediaUrl)), SOUP);
});

test('an old device token can replace the recording of its share', async () => {
  const api = await startOnOldDatabase();
  const owner = api.with({ Authorization: `Bearer ${DEVICE_TOKEN}` });

  await owner.update(LIVE_SHARE, { audio: PILLS });

  assert.deepEqual(await api.listen(LIVE_SHARE), PILLS);
});

test('an old share key can revoke its share', async () => {
  const api = await startOnOldDatabase();
  const newPhone = await api.withKey(LIVE_SHARE.key).asNewDevice();

  await newPhone.send('DELETE', '/shares');

  assert.equal(await api.status(LIVE_SHARE.url), 410);
});

test('an old revoked share stays revoked', async () => {
  const api = await startOnOldDatabase();

  assert.equal(await api.status(REVOKED_SHARE.url), 410);
});

test('an old revoked key still refuses uploads', async () => {
  const api = await startOnOldDatabase();
  const owner = await api.withKey(REVOKED_SHARE.key).asNewDevice();

  assert.equal((await owner.upload()).status, 410);
});

for (const [key, plan, state, reference, expiresAt] of ORDERS) {
  test(`an old ${state} ${plan} order is unchanged`, async () => {
    const api = await startOnOldDatabase();

    const order = await api.json(`/orders/${key}`);

    assert.deepEqual(
      [order.plan, order.state, order.reference, order.expiresAt],
      [plan, state, reference, expiresAt],
    );
  });
}

test('old usage counts are unchanged', async () => {
  const api = await startOnOldDatabase();

  assert.deepEqual(await api.asAdmin().json('/admin/usage'), [
    { day: '2027-01-08', event: 'app_opened', count: 2 },
    { day: '2027-01-08', event: 'nearby_sent', count: 1 },
  ]);
});

test('an old share has no use-by date', async () => {
  const api = await startOnOldDatabase();

  assert.equal((await api.json(LIVE_SHARE.url)).useBy, '');
});

test('an old order has the price it was opened at', async () => {
  const api = await startOnOldDatabase();

  const { amount, currency } = await api.json(`/orders/${KEY_PREFIX}3`);

  assert.deepEqual([amount, currency], [19.99, 'EUR']);
});
