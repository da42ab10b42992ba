import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import pg from 'pg';

import { venueChangesSchema } from '@tapeko/data/api/places';

import { runSql } from '../../dev/postgres';
import {
  eventually,
  startInstance,
  testDatabase,
} from '../../dev/testing/testServer';

const { api } = await startInstance();
const admin = api.asAdmin();

const MENU = `id,title_en,text_en,title_de,text_de
soup,Soup,Lentils.,Suppe,Linsen.
cake,Cake,No peanuts.,Kuchen,Keine Erdnüsse.
tea,Tea,Green.,Tee,Grün.`;

beforeEach(async () => {
  await runSql(
    'truncate places, place_changes, place_revisions',
    testDatabase.url,
  );
  await admin.importVenue('cafe', MENU, 'venueName=Cafe');
});

async function getChanges(query = {}) {
  return venueChangesSchema.parse(
    await api.json(`/venues/cafe/changes?${new URLSearchParams(query)}`),
  );
}

function changeCake(text = 'Contains peanuts.') {
  return admin.putPlace({ id: 'cake', venueId: 'cafe', text: { en: text } });
}

function textsOf({ items }) {
  return items.map(item => item.text);
}

test('a phone without a copy gets every item in its language', async () => {
  const changes = await getChanges({ lang: 'sv,de' });

  assert.deepEqual(textsOf(changes), ['Linsen.', 'Keine Erdnüsse.', 'Grün.']);
});

test('a place names the revision that a complete copy has', async () => {
  const { revision } = await getChanges();

  assert.equal((await api.json('/places/soup')).venueRevision, revision);
});

test('a place names a new revision once another item has changed', async () => {
  const before = await api.json('/places/soup');

  await changeCake();

  assert.notEqual(
    (await api.json('/places/soup')).venueRevision,
    before.venueRevision,
  );
});

test('a phone that is behind gets only what was changed or hidden', async () => {
  const { revision } = await getChanges();
  await changeCake('May contain peanuts.');
  await changeCake('Contains peanuts.');
  await admin.send('DELETE', '/admin/places/tea');

  const changes = await getChanges({ since: revision });

  assert.deepEqual(
    [changes.isReset, textsOf(changes), changes.hiddenIds],
    [false, ['Contains peanuts.'], ['tea']],
  );
});

test('an item that is shown again comes back', async () => {
  await admin.send('DELETE', '/admin/places/cake');
  const { revision } = await getChanges();

  await changeCake();

  assert.deepEqual(textsOf(await getChanges({ since: revision })), [
    'Contains peanuts.',
  ]);
});

test('renaming the venue changes all its items', async () => {
  const { revision } = await getChanges();

  await admin.importVenue(
    'cafe',
    'id,title_en,text_en\nsoup,Soup,Lentils.',
    'venueName=Bistro',
  );

  const { items } = await getChanges({ since: revision });
  assert.deepEqual(
    items.map(item => item.venueName),
    ['Bistro', 'Bistro', 'Bistro'],
  );
});

for (const [edit, statement] of [
  ['deleted', "delete from places where id = 'tea'"],
  [
    'moved to another venue',
    "update places set venue_id = 'bar' where id = 'tea'",
  ],
]) {
  test(`an item that is ${edit} in SQL counts as hidden`, async () => {
    const { revision } = await getChanges();

    await runSql(statement, testDatabase.url);

    assert.deepEqual((await getChanges({ since: revision })).hiddenIds, [
      'tea',
    ]);
  });
}

for (const [edit, makeEdit] of [
  [
    'importing the same file',
    () => admin.importVenue('cafe', MENU, 'venueName=Cafe'),
  ],
  [
    'saving an item as it was',
    async () => admin.putPlace(await admin.json('/admin/places/cake')),
  ],
  [
    'adding a hidden item',
    () => admin.putPlace({ venueId: 'cafe', active: false }),
  ],
  ['changing another venue', () => admin.putPlace()],
]) {
  test(`${edit} keeps the revision`, async () => {
    const { revision } = await getChanges();

    await makeEdit();

    assert.deepEqual(await getChanges({ since: revision }), {
      isReset: false,
      items: [],
      hiddenIds: [],
      revision,
      hasMore: false,
    });
  });
}

test('a download that is resumed also gets what changed on its earlier pages', async () => {
  const first = await getChanges({ limit: 2 });
  await changeCake();

  const second = await getChanges({ limit: 2, since: first.revision });

  assert.deepEqual(textsOf(second), ['Green.', 'Contains peanuts.']);
  assert.deepEqual([first.hasMore, second.hasMore], [true, false]);
});

test('a phone that is ahead of a restored dump starts again', async () => {
  await changeCake();
  const { revision } = await getChanges();
  // A restored database gives the same number to another change, under a new id.
  await runSql(
    `update place_revisions set id = default where id = '${revision}'`,
    testDatabase.url,
  );

  const { isReset, items } = await getChanges({ since: revision });

  assert.deepEqual([isReset, items.length], [true, 3]);
});

test('an edit waits for an earlier one to commit, so that a phone skips neither', async t => {
  const { revision } = await getChanges();
  const slowEditor = new pg.Client(testDatabase.url);
  await slowEditor.connect();
  t.after(() => slowEditor.end());
  await slowEditor.query(
    `begin; update places set text = '{"en":"Black."}' where id = 'tea'`,
  );

  const laterEdit = changeCake();
  await eventually(async () => {
    const waiting = await runSql(
      "select 1 from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
      testDatabase.url,
    );
    assert.equal(waiting.length, 1);
  });
  await slowEditor.query('commit');
  await laterEdit;

  assert.deepEqual(textsOf(await getChanges({ since: revision })), [
    'Black.',
    'Contains peanuts.',
  ]);
});

for (const list of ['changes', 'places']) {
  test(`a venue's ${list} are compressed`, async () => {
    await changeCake('Contains peanuts. '.repeat(100));

    const { headers } = await api
      .with({ 'Accept-Encoding': 'gzip' })
      .get(`/venues/cafe/${list}`);

    assert.equal(headers.get('Content-Encoding'), 'gzip');
  });
}
