import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { runSql } from '../../dev/postgres';
import { problemOf } from '../../dev/testing/client';
import { startInstance, testDatabase } from '../../dev/testing/testServer';
import {
  CHART,
  rowXml,
  sampleFile,
  sheetXml,
  workbook,
} from '../../dev/testing/workbook';
import { MAX_CSV_DELIMITERS, MAX_ITEMS, MAX_UNPACKED_BYTES } from './limits';

const { api } = await startInstance();
const admin = api.asAdmin();

beforeEach(() => runSql('delete from places', testDatabase.url));

const NAMES = ['id', 'title_en', 'text_en'];
const CELLS = ['cafe', 'Café', 'Soup, 7; cake, 4.\nTea.'];
const HEADER = 'id,title_en,text_en\n';
const ROW = 'cafe,Café,"Soup, 7; cake, 4.\nTea."\n';

const SAME_AS_CLEAN = {
  commas: HEADER + ROW,
  semicolons: `id;title_en;text_en\ncafe;Café;"${CELLS[2]}"`,
  tabs: `id\ttitle_en\ttext_en\ncafe\tCafé\t"${CELLS[2]}"`,
  'a byte-order mark': `\ufeff${HEADER}${ROW}`,
  'marked UTF-16': Buffer.from(`\ufeff${HEADER}${ROW}`, 'utf16le'),
  'Windows line ends': (HEADER + ROW).replaceAll('\n', '\r\n'),
  'old Mac line ends': (HEADER + ROW).replaceAll('\n', '\r'),
  'capitals and spaces in the header': ` ID ,Title EN, TEXT_En \n${ROW}`,
  'language names in the header': `id,Title (English),Text (English)\n${ROW}`,
  'a column named Text author': `Text author,${HEADER}Curator,${ROW}`,
  'a calculated formula': workbook(
    sheetXml([
      NAMES,
      ['cafe', { xml: 't="str"><f>Z1</f><v>Café</v>' }, CELLS[2]],
    ]),
  ),
  'empty rows': `\n${HEADER},,\n\n${ROW},,\n`,
  'a title row': `Our café; menu, 2027\n\n${HEADER}${ROW}`,
  'empty columns': `,id,title_en,text_en,\n,${ROW}`,
  'rows that stop early': `id,title_en,text_en,title_de,text_de\n${ROW}`,
  'empty HTML for a missing translation': `title_de,text_de,${HEADER},<p>&nbsp;</p>,${ROW}`,
  'the xlsx format': workbook(sheetXml([NAMES, CELLS])),
  'a cover sheet': workbook(sheetXml([['Notes']]), sheetXml([NAMES, CELLS])),
  'a chart sheet': workbook(sheetXml([NAMES, CELLS]), CHART),
};

for (const [kind, file] of Object.entries(SAME_AS_CLEAN)) {
  test(`a file with ${kind} is read as written`, async () => {
    await admin.importVenue('museum', file);

    const { id, title, text } = await api.json('/places/cafe');

    assert.deepEqual([id, title, text], CELLS);
  });
}

const FAR_CORNER = [...Array(16_000).fill(''), 'x'];

const REFUSED = [
  ['nothing in it', '', /No header/],
  [
    'double-encoded text',
    sampleFile('double-encoded.csv'),
    /Row 2, column title_de: A wrong encoding/,
  ],
  [
    'merged cells',
    sampleFile('merged-cells.xlsx'),
    /Row 2, column text_de: .* merged/,
  ],
  [
    'a formula without a value',
    sampleFile('formula-without-value.xlsx'),
    /Row 3, column text_de: .* no value/,
  ],
  [
    'the xls format or a password',
    sampleFile('old-or-password-signature.xls'),
    /save it as xlsx/,
  ],
  ['the ods format', sampleFile('venue.ods'), /save it as xlsx/],
  [
    'no cell addresses',
    sampleFile('no-cell-addresses.xlsx'),
    /save it as xlsx/,
  ],
  ['no language at all', `id,title,text\n${ROW}`, /needs defaultLang/],
  [
    'a misspelt language',
    `Title Germn,Text Germn,${HEADER}a,b,${ROW}`,
    /column Title Germn: End the name with a language/,
  ],
  [
    'deeply nested HTML',
    `${HEADER}cafe,Café,${'<b>'.repeat(6000)}Soup</b>`,
    /too many HTML tags/,
  ],
  ['only a header', HEADER, /No rows/],
  [
    'an unknown encoding',
    Buffer.from(HEADER + ROW, 'latin1'),
    /encoding is unknown/,
  ],
  [
    'a character lost earlier',
    workbook(sheetXml([NAMES, ['cafe', 'Caf\ufffd', 'Soup']])),
    /Row 2, column title_en: A wrong encoding/,
  ],
  [
    'an open quotation mark',
    `${HEADER}cafe,Café,"Soup`,
    /Row 2 has a quotation mark/,
  ],
  [
    'an unquoted separator',
    `${HEADER}cafe,Café,Soup, nuts`,
    /Row 2, column D: /,
  ],
  [
    'a column twice',
    `id,title_en,text_en,Text EN\n${ROW}`,
    /text_en: .* twice/,
  ],
  [
    'a title column alone',
    `id,title_en,text_en,title_de\n${ROW}`,
    /text_de is missing/,
  ],
  [
    'a country for a language',
    `id,title_en,text_en,text_jp\n${ROW}`,
    /text_jp: /,
  ],
  [
    'an id twice',
    `${HEADER}${ROW}\n${ROW}`,
    /Row 4, column id: Row 2 has the same id/,
  ],
  ['a space in an id', `${HEADER}our cafe,Café,Soup`, /Row 2, column id: /],
  [
    'cells shifted into an empty column',
    'id,title_en,text_en,notes\nbell,a,b,\ncafe,Café,Soup, nuts,',
    /Row 3, column E: .*more cells/,
  ],
  [
    'a text that spills into the next title',
    'id,title_en,text_en,title_de,text_de\ncafe,Café,Soup, with nuts',
    /Row 2, column title_de: .*needs quotation marks/,
  ],
  [
    'a failed formula saved as CSV',
    `${HEADER}cafe,Café,#NAME?`,
    /Row 2, column text_en: #NAME\? is a failed formula/,
  ],
  [
    'a failed formula in a workbook',
    workbook(sheetXml([NAMES, ['a', 'b', { xml: 't="e"><v>#N/A</v>' }]])),
    /Row 2, column text_en: #N\/A is a failed formula/,
  ],
  [
    'a title turned into a fraction',
    workbook(sheetXml([NAMES, ['a', { xml: '><v>0.5</v>' }, 'c']])),
    /Row 2, column title_en: .*number 0\.5/,
  ],
  ['a second header', HEADER + ROW + HEADER, /Row 3, .*second header/],
  ['an unclear active cell', `active,${HEADER}maybe,${ROW}`, /column active: /],
  [
    'too many items',
    HEADER + 'a,b,c\n'.repeat(MAX_ITEMS + 1),
    /at most \d+ items/,
  ],
  [
    'millions of empty cells',
    HEADER + ','.repeat(MAX_CSV_DELIMITERS),
    /separators/,
  ],
  ['a damaged zip', workbook(sheetXml([NAMES])).subarray(0, 200), /damaged/],
  [
    'two sheets of items',
    workbook(sheetXml([NAMES, CELLS]), sheetXml([NAMES, CELLS])),
    /"Sheet1" and "Sheet2"/,
  ],
  [
    'a title turned into a date',
    workbook(sheetXml([NAMES, ['a', { xml: 's="1"><v>46000</v>' }, 'c']])),
    /Row 2, column title_en: .*date/,
  ],
  [
    'an id whose leading zeros are only a format',
    workbook(sheetXml([NAMES, [{ xml: 's="2"><v>7</v>' }, 'b', 'c']])),
    /Row 2, column id: .*formatted number/,
  ],
  [
    'highly compressed sheets',
    workbook(' '.repeat(MAX_UNPACKED_BYTES)),
    /too large/,
  ],
  [
    'a cell in the far corner',
    workbook(rowXml(FAR_CORNER, 1_000_000)),
    /too large/,
  ],
];

for (const [kind, file, cause] of REFUSED) {
  test(`a file with ${kind} is refused with its cause`, async () => {
    const response = await admin.importVenue('museum', file);

    assert.match((await problemOf(response)).detail, cause);
  });
}

for (const text of [
  'a < b and c > d',
  'Contains <nuts>',
  'R&D; fish & chips',
  '„Gruß“',
  '“MAÇÃ”',
  '«\u00a0café\u00a0»',
  'Úžasný',
]) {
  test(`the text ${text} stays as typed`, async () => {
    await admin.importVenue('museum', `${HEADER}cafe,Café,${text}`);

    assert.equal((await api.json('/places/cafe')).text, text);
  });
}

for (const [html, text] of [
  ['<del>No nuts.</del> Contains nuts.', 'Contains nuts.'],
  ['<s>5</s>4 euros', '4 euros'],
  ['Cake 4<sup>1</sup>', 'Cake 4 1'],
  ['<dl><dt>Soup</dt><dd>7</dd><dt>Cake</dt></dl>', 'Soup\n\n7\n\nCake'],
]) {
  test(`the HTML ${html} is read as it looks`, async () => {
    await admin.importVenue('museum', `${HEADER}cafe,Café,${html}`);

    assert.equal((await api.json('/places/cafe')).text, text);
  });
}

test('a whole number in a workbook can be a title', async () => {
  const title = { xml: 's="3" t="n"><v>1984</v>' };

  await admin.importVenue(
    'museum',
    workbook(sheetXml([NAMES, ['room', title, 'Maps']])),
  );

  assert.equal((await api.json('/places/room')).title, '1984');
});
