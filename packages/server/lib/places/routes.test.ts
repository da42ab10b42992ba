import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually, startInstance } from '../../dev/testing/testServer';

const { api } = await startInstance();
const admin = api.asAdmin();

test('a place is read in the language asked for, without a token', async () => {
  const { id, venueId } = await admin.putPlace();

  const { venueRevision, ...place } = await api.json(`/places/${id}?lang=de`);

  assert.deepEqual(place, {
    id,
    venueId,
    venueName: 'Harbour Museum',
    title: 'Die Glocke',
    text: 'Sie läutete.',
    lang: 'de',
    defaultLang: 'en',
    languages: ['en', 'de', 'pt-BR'],
  });
});

for (const [asked, given] of [
  ['de-AT', 'de'],
  ['pt-PT', 'pt-BR'],
  ['PT_br', 'pt-BR'],
  ['ja', 'en'],
  ['sv, de-AT,en', 'de'],
  ['constructor', 'en'],
  ['', 'en'],
]) {
  test(`the language "${asked}" falls back to ${given}`, async () => {
    const { id } = await admin.putPlace();

    const place = await api.json(`/places/${id}?lang=${asked}`);

    assert.equal(place.lang, given);
  });
}

test('a text without a title borrows the default title', async () => {
  const { id } = await admin.putPlace({ title: { en: 'The bell' } });

  const place = await api.json(`/places/${id}?lang=de`);

  assert.deepEqual([place.title, place.text], ['The bell', 'Sie läutete.']);
});

test('a language with only a title is not offered', async () => {
  const { id } = await admin.putPlace({ text: { en: 'It rang.' } });

  const place = await api.json(`/places/${id}?lang=de`);

  assert.deepEqual(place.languages, ['en']);
});

test('an unknown place is a 404', async () => {
  assert.equal(await api.status('/places/unknown'), 404);
});

test('an id that no place could have is a 404', async () => {
  assert.equal(await api.status('/places/a%00b'), 404);
});

test('an inactive place is a 404', async () => {
  const { id } = await admin.putPlace({ active: false });

  assert.equal(await api.status(`/places/${id}`), 404);
});

test('an edit shows at once on its own instance', async () => {
  const { id, venueId } = await admin.putPlace();
  await api.json(`/places/${id}`);

  await admin.putPlace({ id, venueId, text: { en: 'It cracked.' } });

  assert.equal((await api.json(`/places/${id}`)).text, 'It cracked.');
});

test('an edit reaches another instance', async () => {
  const { api: other } = await startInstance();
  const { id, venueId } = await admin.putPlace();
  await other.json(`/places/${id}`);

  await admin.putPlace({ id, venueId, text: { en: 'It cracked.' } });

  await eventually(async () =>
    assert.equal((await other.json(`/places/${id}`)).text, 'It cracked.'),
  );
});

test("a venue's list holds its active items in one language", async () => {
  const { venueId } = await admin.putPlace();
  await admin.putPlace({ venueId, active: false });
  await admin.putPlace();

  const { items } = await api.json(`/venues/${venueId}/places?lang=de`);

  assert.deepEqual(
    items.map(item => item.title),
    ['Die Glocke'],
  );
});

test("a venue's list goes on where its last page ended", async () => {
  await Promise.all(
    ['a', 'b', 'c'].map(id => admin.putPlace({ id, venueId: 'paged' })),
  );

  const first = await api.json('/venues/paged/places?limit=2');
  const second = await api.json(
    `/venues/paged/places?limit=2&after=${first.next}`,
  );

  assert.deepEqual(
    [...first.items, ...second.items].map(item => item.id),
    ['a', 'b', 'c'],
  );
});

test("the last page of a venue's list has no next page", async () => {
  const { venueId } = await admin.putPlace();

  const { next } = await api.json(`/venues/${venueId}/places?limit=1`);

  assert.equal(next, null);
});

test('a browser from Taiwan gets the page in Traditional Chinese', async () => {
  const { id } = await admin.putPlace({
    text: { en: 'It rang.', 'zh-Hans': '钟响了。', 'zh-Hant': '鐘響了。' },
  });

  assert.match(
    await api.asBrowser('zh-TW,zh;q=0.9').text(`/p/${id}`),
    /鐘響了。/,
  );
});
