import assert from 'node:assert/strict';
import { test } from 'node:test';

import { UI_LANGUAGES } from '@tapeko/data/languages';

import { startInstance } from '../../dev/testing/testServer';
import { STRINGS } from './strings';

const { api } = await startInstance({
  PLAY_STORE_URL: 'https://store.example/tapeko',
});
const admin = api.asAdmin();
const browser = api.asBrowser();
const owner = await api.asNewDevice();

const MARKUP = '"><b>bold</b>';

test("a place is shown in the first of the browser's languages that it has", async () => {
  const { id } = await admin.putPlace();

  const page = await api.asBrowser('ja,de;q=0.8,en;q=0.5').text(`/p/${id}`);

  assert.match(page, /<article lang="de">.*Sie läutete\./s);
});

test("a language link outranks the browser's language", async () => {
  const { id } = await admin.putPlace();

  assert.match(
    await api.asBrowser('de').text(`/p/${id}?lang=pt-BR`),
    /Ele tocava\./,
  );
});

test("each of a place's lines is a paragraph", async () => {
  const { id } = await admin.putPlace({ text: { en: 'Soup.\r\n\r\nCake.' } });

  assert.match(
    await browser.text(`/p/${id}`),
    /<p>Soup\.<\/p>\s*<p>Cake\.<\/p>/,
  );
});

test('a long line is split between sentences, so that the page can follow the speech', async () => {
  const en = 'It rang in fog. '.repeat(40);
  const { id } = await admin.putPlace({ text: { en } });

  assert.match(await browser.text(`/p/${id}`), /in fog\.<\/p>\s*<p>It rang/);
});

test("markup in a place's texts stays text", async () => {
  const { id } = await admin.putPlace({
    venueName: MARKUP,
    title: { en: MARKUP },
    text: { en: MARKUP },
  });

  const page = await browser.text(`/p/${id}`);

  assert.match(page, /&lt;b&gt;bold/);
  assert.doesNotMatch(page, /<b>/);
});

test("markup in a share's title stays text", async () => {
  const { url } = await owner.share({ title: MARKUP });

  const page = await browser.text(url);

  assert.match(page, /&lt;b&gt;bold/);
  assert.doesNotMatch(page, /<b>/);
});

test('the page of a long text in eleven languages is under 25 KB', async () => {
  const text = Object.fromEntries(
    UI_LANGUAGES.map(lang => [lang, 'Λέξη '.repeat(500)]),
  );
  const { id } = await admin.putPlace({ text });

  const page = await browser.text(`/p/${id}?lang=el`);

  assert.ok(Buffer.byteLength(page) < 25_000);
});

test("an unknown place's page says that it is gone", async () => {
  const response = await browser.get('/p/unknown');

  assert.equal(response.status, 404);
  assert.match(await response.text(), /This place is no longer available/);
});

test("a revoked share's page says that it is gone", async () => {
  const link = await owner.share();
  await owner.revoke(link);

  const response = await browser.get(link.url);

  assert.equal(response.status, 410);
  assert.match(await response.text(), /This memo is no longer shared/);
});

for (const [path, heading] of [
  ['/', 'Touch a tag, hear what it is'],
  ['/nowhere', 'Page not found'],
  ['/f/unknown', 'You are invited to a family'],
  ['/more/unknown', 'This place is no longer available'],
  ['/p/50%', 'Page not found'],
  ['/s/unknown', 'This memo is no longer shared'],
  ['/orders/unknown', 'Order not found'],
]) {
  test(`a browser at ${path} reads "${heading}"`, async () => {
    assert.ok((await browser.text(path)).includes(`<h1>${heading}</h1>`));
  });
}

test('a page may load nothing that its policy does not name', async () => {
  const { headers } = await browser.get('/m/token');

  assert.match(headers.get('Content-Security-Policy'), /default-src 'none'/);
});

test('a page links to the stores that the operator named', async () => {
  assert.match(
    await browser.text('/m/token'),
    /href="https:\/\/store\.example\/tapeko"/,
  );
});

test("a page's address is not passed on to the sites it links to", async () => {
  const { headers } = await browser.get('/m/token');

  assert.equal(headers.get('Referrer-Policy'), 'no-referrer');
});

test('the font comes from this server', async () => {
  assert.equal(await api.status('/fonts/latin-400.woff2'), 200);
});

test('a range beyond the end of the font is no failure', async () => {
  const client = api.with({ Range: 'bytes=9999999-' });

  assert.equal(await client.status('/fonts/latin-400.woff2'), 200);
});

for (const lang of UI_LANGUAGES) {
  test(`a personal tag is explained in ${lang}`, async () => {
    const page = await api.asBrowser(lang).text('/m/token');

    assert.ok(page.includes(`<html lang="${lang}">`));
    assert.ok(page.includes(STRINGS[lang].notices.memoTag.heading));
  });
}
