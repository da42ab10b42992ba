import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import Papa from 'papaparse';

import { startInstance } from '../../dev/testing/testServer';

const { api } = await startInstance();
const admin = api.asAdmin();

async function exportedRows(venueId) {
  const csv = await admin.text(`/admin/venues/${venueId}/export`);
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

test("an export has each tag's address", async () => {
  const { id, venueId } = await admin.putPlace();

  const [row] = await exportedRows(venueId);

  assert.equal(row.url, `https://tapeko.example/p/${id}`);
});

test('an export holds every item of a large venue', async () => {
  const rows = Array.from(
    { length: 1001 },
    (_, index) => `item-${index},a,b\n`,
  );
  await admin.importVenue('large', `id,title_en,text_en\n${rows.join('')}`);

  assert.equal((await exportedRows('large')).length, 1001);
});

for (const text of ['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1']) {
  test(`the text ${JSON.stringify(text)} cannot run as a formula`, async () => {
    const { venueId } = await admin.putPlace({ text: { en: text } });

    const [row] = await exportedRows(venueId);

    assert.equal(row.text_en, `'${text}`);
  });
}

test('an export imports back unchanged', async () => {
  const awkwardText = fc
    .string({
      unit: fc.constantFrom(...'\'"=+-@,;|\t\r\n aé語💊'),
      maxLength: 6,
    })
    .filter(text => text.trim() !== '');

  const property = fc.asyncProperty(
    awkwardText,
    awkwardText,
    fc.boolean(),
    async (title, text, active) => {
      const { id, venueId } = await admin.putPlace({
        title: { de: title, fr: title },
        text: { en: text, de: text },
        defaultLang: 'de',
        active,
      });
      const before = await admin.json(`/admin/places/${id}`);
      const csv = await admin.text(`/admin/venues/${venueId}/export`);

      const response = await admin.importVenue(venueId, csv, '');

      assert.equal((await response.json()).unchanged, 1);
      assert.deepEqual(await admin.json(`/admin/places/${id}`), before);
    },
  );

  await fc.assert(property, {
    seed: 1,
    numRuns: 50,
    examples: [["'=1", "''+1", true]],
  });
});

test('exporting an unknown venue is a 404', async () => {
  assert.equal(await admin.status('/admin/venues/unknown/export'), 404);
});
