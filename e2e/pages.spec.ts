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
const NEW_RECORDING = path.join(RECORDING, '../blood-pressure-pills.m4a');

test.use({ baseURL: SERVER_URL, viewport: { width: 320, height: 640 } });

async function deviceHeaders(request: APIRequestContext) {
  const { token } = await (await request.post('/devices')).json();
  return { Authorization: `Bearer ${token}` };
}

async function shareMemo(request: APIRequestContext, useBy = '') {
  const headers = await deviceHeaders(request);
  const multipart = {
    title: 'Lentil soup',
    useBy,
    audio: createReadStream(RECORDING),
  };
  const response = await request.post('/shares', { headers, multipart });
  const { shareId, url } = await response.json();
  return {
    url,
    replace: () =>
      request.put(`/shares/${shareId}`, {
        headers,
        multipart: { title: 'Pills', audio: createReadStream(NEW_RECORDING) },
      }),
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

/** Starts the recording, and pauses it as soon as it sounds. */
async function playAndPause(page: Page) {
  const playing = page.evaluate(
    () =>
      new Promise(resolve => {
        const audio = document.querySelector('audio');
        audio.addEventListener('playing', () => resolve(audio.pause()), {
          once: true,
        });
      }),
  );
  await page.getByRole('button', { name: 'Play' }).click();
  await playing;
}

/** Collects what is spoken. With `ends` off, the first utterance goes on for ever. */
async function listenToSpeech(page: Page, { ends = true } = {}) {
  const spoken: string[] = [];
  await page.exposeFunction('hear', (line: string) => spoken.push(line));
  await page.addInitScript(`speechSynthesis.speak = async utterance => {
    utterance.dispatchEvent(new Event('start'));
    await hear(utterance.lang + ': ' + utterance.text);
    if (${ends}) utterance.dispatchEvent(new Event('end'));
  }`);
  return spoken;
}

const PAGES = {
  Tapeko: async () => ({ url: '/' }),
  privacy: async () => ({ url: '/privacy' }),
  'an invitation': async () => ({ url: '/f/invitation#key' }),
  'a venue': async () => ({ url: '/more/harbour-lens' }),
  'a place': async () => ({ url: '/p/quay-menu' }),
  'an unknown place': async () => ({ url: '/p/unknown' }),
  'an unknown address': async () => ({ url: '/nowhere' }),
  'a personal tag': async () => ({ url: `/m/${randomUUID()}` }),
  'a shared memo': request => shareMemo(request, '2020-01-01'),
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
  const spoken = await listenToSpeech(page);
  await page.goto('/p/harbour-bell?lang=de');

  await page.getByRole('button', { name: 'Anhören' }).click();

  await expect
    .poll(() => spoken)
    .toEqual([
      'de: Die Nebelglocke',
      expect.stringMatching(/^de: Die Seeleute/),
      'de: Ende des Textes.',
    ]);
});

test('a section is spoken from its heading, which comes into view', async ({
  page,
}) => {
  const spoken = await listenToSpeech(page, { ends: false });
  await page.goto('/p/quay-menu');
  await page.getByRole('button', { name: 'Listen' }).click();

  await page.getByText('Sections').click();
  await page.getByRole('link', { name: 'Desserts' }).click();

  await expect.poll(() => spoken).toEqual(['en: Dinner menu', 'en: Desserts']);
  await expect(
    page.getByRole('heading', { name: 'Desserts' }),
  ).toBeInViewport();
});

test('Stop turns into Replay', async ({ page }) => {
  await listenToSpeech(page, { ends: false });
  await page.goto('/p/quay-menu');
  await page.getByRole('button', { name: 'Listen' }).click();

  await page.getByRole('button', { name: 'Stop' }).click();

  await expect(page.getByRole('button', { name: 'Replay' })).toBeVisible();
});

test('the pill is in view at 200% text', async ({ page }) => {
  await page.goto('/p/quay-menu');

  await page.evaluate("document.documentElement.style.fontSize = '200%'");

  await expect(page.getByRole('button', { name: 'Listen' })).toBeInViewport({
    ratio: 1,
  });
});

test('More at this venue leads to another item in the chosen language', async ({
  page,
}) => {
  await page.goto('/p/harbour-lens?lang=de');

  await page.getByRole('link', { name: 'Mehr an diesem Ort' }).click();
  await page.getByRole('link', { name: 'Die Nebelglocke' }).click();

  await expect(page.getByText('Die Seeleute')).toBeVisible();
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

  await expect(page.getByRole('status')).toContainText('no longer shared');
});

for (const name of ['Play', 'Back 10 s']) {
  test(`${name} after a pause plays the recording that replaced the old one`, async ({
    page,
    request,
  }) => {
    const share = await shareMemo(request);
    await page.goto(share.url);
    await playAndPause(page);
    await share.replace();
    const { mediaUrl } = await (await request.get(share.url)).json();

    await page.getByRole('button', { name }).click();

    await expect(page.locator('audio')).toHaveJSProperty(
      'currentSrc',
      mediaUrl,
    );
  });
}

test("the browser's own controls cannot resume a revoked memo", async ({
  page,
  request,
}) => {
  const share = await shareMemo(request);
  await page.goto(share.url);
  await playAndPause(page);
  await page.getByRole('button', { name: 'Play' }).waitFor();
  await share.revoke();

  await page.evaluate("void document.querySelector('audio').play()");

  await expect(page.getByRole('status')).toContainText('no longer shared');
});

test('a server failure is not blamed on the connection', async ({
  page,
  request,
}) => {
  const { url } = await shareMemo(request);
  await page.goto(url);
  await page.route(url, route => route.fulfill({ status: 503 }));

  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByRole('status')).toContainText('server has a problem');
});

test('Play says so when the listener is offline', async ({ page, request }) => {
  await page.goto((await shareMemo(request)).url);
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByRole('status')).toContainText('Unavailable offline');
});

test('a use-by warning that cannot be spoken is announced', async ({
  page,
  request,
}) => {
  await page.addInitScript(
    "speechSynthesis.speak = utterance => utterance.dispatchEvent(new Event('error'))",
  );
  await page.clock.install({ time: '2027-03-01T12:00:00Z' });
  await page.goto((await shareMemo(request, '2020-01-01')).url);
  await page.clock.pauseAt('2027-03-02T12:00:00Z');

  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByRole('alert')).toContainText('date has passed');
});

test.describe('a day ahead of UTC', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test("the use-by warning is spoken by the listener's calendar", async ({
    page,
    request,
  }) => {
    const spoken = await listenToSpeech(page);
    await page.clock.setFixedTime('2027-03-01T20:00:00Z');
    await page.goto((await shareMemo(request, '2027-03-02')).url);

    await page.getByRole('button', { name: 'Play' }).click();

    await expect.poll(() => spoken).toEqual(['en: The use-by date is today.']);
  });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false, locale: 'de-AT' });

  test("a place is readable in the browser's language", async ({ page }) => {
    await page.goto('/p/harbour-lens');

    await expect(page.getByText('Diese Linse ist so groß')).toBeVisible();
  });

  test('a link changes the language', async ({ page }) => {
    await page.goto('/p/harbour-lens');

    await page.getByText('Sprache').click();
    await page.getByRole('link', { name: 'Français' }).click();

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(
      'La lentille du phare',
    );
  });
});
