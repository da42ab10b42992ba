import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import {
  type APIRequestContext,
  expect,
  type Page,
  test,
} from '@playwright/test';

import { SERVER_URL } from './support/addresses';

const RECORDING = path.join(
  __dirname,
  '../packages/server/dev/testing/lentil-soup.m4a',
);

test.use({ baseURL: SERVER_URL, viewport: { width: 320, height: 640 } });

async function deviceHeaders(request: APIRequestContext) {
  const { token } = await (await request.post('/devices')).json();
  return { Authorization: `Bearer ${token}` };
}

async function shareMemo(request: APIRequestContext) {
  const headers = await deviceHeaders(request);
  const multipart = {
    title: 'Lentil soup',
    audio: createReadStream(RECORDING),
  };
  const response = await request.post('/shares', { headers, multipart });
  const { shareId, url } = await response.json();
  return {
    url,
    revoke: () => request.delete(`/shares/${shareId}`, { headers }),
  };
}

async function openOrder(request: APIRequestContext) {
  const headers = await deviceHeaders(request);
  const data = { key: randomUUID(), plan: 'yearly' };
  return (await request.post('/orders', { headers, data })).json();
}

/** Gives the name of the event that the playback ended with. */
async function playToTheEnd(page: Page) {
  const outcome = page.evaluate(
    () =>
      new Promise(resolve => {
        for (const name of ['ended', 'error'])
          document.addEventListener(name, () => resolve(name), {
            capture: true,
          });
      }),
  );
  await page.getByRole('button', { name: 'Play' }).click();
  return outcome;
}

const PAGES = {
  'a place': async () => ({ url: '/p/quay-menu' }),
  'an unknown place': async () => ({ url: '/p/unknown' }),
  'an unknown address': async () => ({ url: '/nowhere' }),
  'a personal tag': async () => ({ url: `/m/${randomUUID()}` }),
  'a shared memo': shareMemo,
  'an order': openOrder,
};

for (const colorScheme of ['light', 'dark'] as const) {
  for (const [subject, prepare] of Object.entries(PAGES)) {
    test(`the ${colorScheme} page of ${subject} has no accessibility violations`, async ({
      page,
      request,
    }) => {
      await page.emulateMedia({ colorScheme });
      await page.goto((await prepare(request)).url);

      const { violations } = await new AxeBuilder({ page })
        .options({ rules: { 'color-contrast-enhanced': { enabled: true } } })
        .analyze();

      expect(violations).toEqual([]);
    });
  }
}

test("Listen speaks a place's title and text in their language", async ({
  page,
}) => {
  const spoken: string[] = [];
  await page.exposeFunction('hear', (line: string) => spoken.push(line));
  await page.addInitScript(
    'speechSynthesis.speak = ({ lang, text }) => hear(`${lang}: ${text}`)',
  );
  await page.goto('/p/harbour-bell?lang=de');

  await page.getByRole('button', { name: 'Anhören' }).click();

  await expect
    .poll(() => spoken)
    .toEqual([
      'de: Die Nebelglocke',
      expect.stringMatching(/^de: Die Seeleute/),
    ]);
});

test('Listen says so when the browser cannot speak', async ({ page }) => {
  await page.addInitScript(
    "speechSynthesis.speak = utterance => utterance.dispatchEvent(new Event('error'))",
  );
  await page.goto('/p/harbour-bell');

  await page.getByRole('button', { name: 'Listen' }).click();

  await expect(page.getByRole('status')).toContainText(
    'cannot read this language aloud',
  );
});

test('Play plays a shared memo to its end', async ({ page, request }) => {
  await page.goto((await shareMemo(request)).url);

  const ended = playToTheEnd(page);

  await expect(ended).resolves.toBe('ended');
});

test('a page left open does not replay a memo that was revoked since', async ({
  page,
  request,
}) => {
  const share = await shareMemo(request);
  await page.goto(share.url);
  await playToTheEnd(page);
  await share.revoke();

  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByRole('status')).toContainText('could not be played');
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false, locale: 'de-AT' });

  test("a place is readable in the browser's language", async ({ page }) => {
    await page.goto('/p/harbour-lens');

    await expect(page.getByText('Diese Linse ist so groß')).toBeVisible();
  });

  test('a link changes the language', async ({ page }) => {
    await page.goto('/p/harbour-lens');

    await page.getByRole('link', { name: 'Français' }).click();

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(
      'La lentille du phare',
    );
  });
});
