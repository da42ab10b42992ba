import assert from 'node:assert/strict';
import { test } from 'node:test';

import { UI_LANGUAGES } from '@tapeko/data/languages';

import { startInstance } from '../../dev/testing/testServer';
import { STRINGS } from './strings';

const { api } = await startInstance({
  OPERATOR_NAME: 'Harbour Trust',
  OPERATOR_CONTACT: 'data@harbour.example',
});
const admin = api.asAdmin();
const browser = api.asBrowser();

function linkedPlaces(page) {
  return Array.from(page.matchAll(/href="\/p\/([^"]+)"/g), match => match[1]);
}

/** The ids are the venue's, followed by 100, 101 and so on. */
function importNumberedItems(venueId, length) {
  const rows = Array.from(
    { length },
    (_, index) => `${venueId}${100 + index},a,b\n`,
  );
  return admin.importVenue(venueId, `id,title_en,text_en\n${rows.join('')}`);
}

test('the privacy page names the operator and their contact', async () => {
  assert.match(
    await browser.text('/privacy'),
    /Harbour Trust.*href="mailto:data@harbour\.example"/s,
  );
});

test('without an operator, the privacy page names the host and where to ask', async () => {
  const instance = await startInstance({
    OPERATOR_NAME: '',
    OPERATOR_CONTACT: '',
  });

  assert.match(
    await instance.api.text('/privacy'),
    />tapeko\.example<.*where you got the app/s,
  );
});

for (const lang of UI_LANGUAGES) {
  test(`the privacy page is served in ${lang}`, async () => {
    const page = await browser.text(`/privacy?lang=${lang}`);

    assert.ok(page.includes(STRINGS[lang].privacy.operator.heading));
  });
}

test('More at this venue lists the other items that are not hidden', async () => {
  const { id, venueId } = await admin.putPlace();
  const other = await admin.putPlace({ venueId });
  await admin.putPlace({ venueId, active: false });

  assert.deepEqual(linkedPlaces(await browser.text(`/more/${id}`)), [other.id]);
});

test("a large venue's list continues on a second page", async () => {
  await importNumberedItems('large', 52);

  const [query] = /\?after=\w+/.exec(await browser.text('/more/large100'));

  assert.deepEqual(linkedPlaces(await browser.text(`/more/large100${query}`)), [
    'large151',
  ]);
});

test("a venue's list offers no second page that would be empty", async () => {
  await importNumberedItems('exact', 51);

  assert.doesNotMatch(await browser.text('/more/exact150'), /Show more/);
});
