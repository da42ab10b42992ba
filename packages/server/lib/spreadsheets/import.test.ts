import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { runSql } from '../../dev/postgres';
import { problemOf } from '../../dev/testing/client';
import { MUSEUM_CSV } from '../../dev/testing/samples';
import { startInstance, testDatabase } from '../../dev/testing/testServer';
import { sampleFile } from '../../dev/testing/workbook';

const { api } = await startInstance();
const admin = api.asAdmin();

const HEADER = 'id,title_en,text_en\n';
const ITALIAN = 'id,title_it,text_it\nbell,La campana,Suonava.';
const CRACKED = `${HEADER}bell,The bell,It cracked.`;

beforeEach(() => runSql('delete from places', testDatabase.url));

async function importMuseum(file, query) {
  return (await admin.importVenue('museum', file, query)).json();
}

function putBell(changes) {
  return admin.putPlace({ id: 'bell', venueId: 'museum', ...changes });
}

test('an import gives the address for each tag', async () => {
  const { items } = await importMuseum(MUSEUM_CSV);

  assert.deepEqual(
    items.map(item => item.url),
    [
      'https://tapeko.example/p/harbour-lens',
      'https://tapeko.example/p/harbour-bell',
      'https://tapeko.example/p/harbour-cafe',
    ],
  );
});

test('an import reports missing translations', async () => {
  const { missingTranslations } = await importMuseum(MUSEUM_CSV);

  assert.deepEqual(missingTranslations, [
    { row: 4, id: 'harbour-cafe', columns: ['title_fr', 'text_fr'] },
  ]);
});

test('an import counts new and changed items', async () => {
  await putBell();

  const { created, updated } = await importMuseum(
    `${HEADER}bell,a,b\nlens,c,d\nmap,e,f`,
    'otherLanguages=keep',
  );

  assert.deepEqual({ created, updated }, { created: 2, updated: 1 });
});

test('an import names the columns it ignored', async () => {
  const { ignoredColumns } = await importMuseum(`Room,${HEADER}2,bell,a,b`);

  assert.deepEqual(ignoredColumns, ['Room']);
});

test('an import shows to visitors at once', async () => {
  await putBell();
  await api.json('/places/bell');

  await importMuseum(CRACKED, 'otherLanguages=keep');

  assert.equal((await api.json('/places/bell')).text, 'It cracked.');
});

test('a dry run reports what it would create', async () => {
  const report = await importMuseum(MUSEUM_CSV, 'venueName=Museum&dryRun=true');

  assert.equal(report.created, 3);
});

test('a dry run saves nothing', async () => {
  await importMuseum(MUSEUM_CSV, 'venueName=Museum&dryRun=true');

  assert.deepEqual((await admin.json('/admin/places')).items, []);
});

test('a misspelt dry run is refused', async () => {
  const problem = await importMuseum(
    MUSEUM_CSV,
    'venueName=Museum&dryrun=true',
  );

  assert.match(problem.detail, /dryrun/);
});

test('an error in the last of many rows saves none of them', async () => {
  const rows = Array.from({ length: 600 }, (_, index) => `item-${index},a,b\n`);

  await importMuseum(`${HEADER}${rows.join('')}last,Title,`);

  assert.deepEqual((await admin.json('/admin/places')).items, []);
});

test('every error is named by row and column', async () => {
  const { faults } = await importMuseum(
    `${HEADER}bell,,b\n\nno id,c,d\nlens,e,`,
  );

  assert.deepEqual(
    faults.map(({ row, column }) => `${row} ${column}`),
    ['2 title_en', '4 id', '5 text_en'],
  );
});

test("an import never takes over another venue's id", async () => {
  await putBell({ venueId: 'church' });

  const response = await admin.importVenue('museum', `${HEADER}bell,a,b`);

  assert.match(
    (await problemOf(response)).detail,
    /belongs to the venue church/,
  );
  assert.equal((await api.json('/places/bell')).text, 'It rang.');
});

test('a file with one language erases no other', async () => {
  const { text } = await putBell();

  await importMuseum(ITALIAN);

  assert.deepEqual((await admin.json('/admin/places/bell')).text, {
    ...text,
    it: 'Suonava.',
  });
});

test('the languages that a file left untouched are reported', async () => {
  await putBell();

  const { keptLanguages } = await importMuseum(ITALIAN);

  assert.deepEqual(keptLanguages, ['en', 'de', 'pt-BR']);
});

test('an emptied cell removes its translation', async () => {
  await putBell();

  await importMuseum('id,title_de,text_de\nbell,,');

  assert.deepEqual((await api.json('/places/bell')).languages, ['en', 'pt-BR']);
});

test('the active column alone deactivates an item', async () => {
  await putBell();

  await importMuseum('id,active\nbell,FALSE');

  assert.equal(await api.status('/places/bell'), 404);
});

test('a new venue needs a name', async () => {
  assert.match((await importMuseum(MUSEUM_CSV, '')).detail, /venueName/);
});

test("a new item takes its venue's name", async () => {
  await putBell({ venueName: 'Old Port' });

  await importMuseum(`${HEADER}lens,a,b`, '');

  assert.equal((await api.json('/places/lens')).venueName, 'Old Port');
});

test('a new venue name also reaches the items outside the file', async () => {
  await putBell({ venueName: 'Old Port' });

  await importMuseum(`${HEADER}lens,a,b`, 'venueName=New+Port');

  assert.equal((await api.json('/places/bell')).venueName, 'New Port');
});

test('the default language can be chosen', async () => {
  await importMuseum(MUSEUM_CSV, 'venueName=Museum&defaultLang=de');

  assert.equal((await api.json('/places/harbour-bell?lang=ja')).lang, 'de');
});

test('English is the default language wherever its columns are', async () => {
  await importMuseum(`title_de,text_de,${HEADER}a,b,bell,c,d`);

  assert.equal((await api.json('/places/bell')).lang, 'en');
});

test('a language with gaps does not become the default', async () => {
  await importMuseum(`title_de,text_de,${HEADER}a,b,bell,,`);

  assert.equal((await api.json('/places/bell')).lang, 'de');
});

test('a change that would leave translations stale is refused, naming them', async () => {
  await putBell();

  const { detail } = await importMuseum(CRACKED);

  assert.match(detail, /bell changes, .* old text in de, pt-BR/);
});

test('the operator can keep the translations of a changed text', async () => {
  const { text } = await putBell();

  await importMuseum(CRACKED, 'otherLanguages=keep');

  assert.deepEqual((await admin.json('/admin/places/bell')).text, {
    ...text,
    en: 'It cracked.',
  });
});

test('the operator can remove the translations of a changed text', async () => {
  await putBell();

  await importMuseum(CRACKED, 'otherLanguages=remove');

  assert.equal((await api.json('/places/bell?lang=de')).text, 'It cracked.');
});

test('removing stale translations spares those of an unchanged text', async () => {
  const { text } = await putBell();

  await importMuseum(
    `${HEADER}bell,The bell,It rang.`,
    'otherLanguages=remove',
  );

  assert.deepEqual((await admin.json('/admin/places/bell')).text, text);
});

test('removed translations are reported', async () => {
  await putBell();

  const report = await importMuseum('id,title_de,text_de\nbell,,');

  assert.deepEqual(report.removedTranslations, [
    { id: 'bell', languages: ['de'] },
  ]);
});

test('rows that change nothing are not counted as updated', async () => {
  await importMuseum(MUSEUM_CSV);

  const { updated, unchanged } = await importMuseum(MUSEUM_CSV);

  assert.deepEqual({ updated, unchanged }, { updated: 0, unchanged: 3 });
});

test('an id that differs from a stored one only in capitals is refused', async () => {
  await putBell();

  const { detail } = await importMuseum(`${HEADER}Bell,a,b`);

  assert.match(detail, /Row 2, column id: .* from bell only in capitals/);
});

test('two new ids that differ only in capitals are refused', async () => {
  const { detail } = await importMuseum(`${HEADER}bell,a,b\nBELL,c,d`);

  assert.match(detail, /Row 3, column id: .* from bell only in capitals/);
});

test("an id that disagrees with its row's url is refused", async () => {
  const { detail } = await importMuseum(
    `url,${HEADER}https://tapeko.example/p/007,7,a,b`,
  );

  assert.match(detail, /Row 2, column id: .* has the id 007/);
});

test("another site's url is ignored", async () => {
  const { created } = await importMuseum(
    `url,${HEADER}https://shop.example/p/007,7,a,b`,
  );

  assert.equal(created, 1);
});

test('HTML becomes plain text with its paragraphs', async () => {
  await importMuseum(sampleFile('html-in-text.csv'));

  const { title, text } = await api.json('/places/out-html');

  assert.equal(title, 'Bell & clapper');
  assert.equal(text, 'Cast in 1890.\n\nTin\u00a0and copper.\nIt rang in fog.');
});

test('converted HTML is reported', async () => {
  const { convertedHtml } = await importMuseum(sampleFile('html-in-text.csv'));

  assert.deepEqual(convertedHtml, [
    { row: 2, id: 'out-html', columns: ['title_en', 'text_en'] },
  ]);
});

for (const name of ['merged-cells.xlsx', 'formula-without-value.xlsx']) {
  test(`${name} erases no translation`, async () => {
    await importMuseum(sampleFile('before-two-languages.csv'));

    await importMuseum(sampleFile(name));

    assert.equal(
      (await api.json('/places/out-b?lang=de')).text,
      'Enthält Nüsse.',
    );
  });
}

test("a venue's name is read as the manual's curl command encodes it", async () => {
  await importMuseum(CRACKED, 'venueName=Caf%c3%a9+M%c3%bcller');

  assert.equal((await api.json('/places/bell')).venueName, 'Café Müller');
});

test('plain title and text columns are in the default language', async () => {
  await importMuseum(
    'id,title,text\nbell,Glocke,Sie läutete.',
    'venueName=Museum&defaultLang=de',
  );

  assert.equal((await api.json('/places/bell')).lang, 'de');
});
