import { expect, type Page } from '@playwright/test';

import type { UiLanguage } from '@tapeko/data/languages';

import { answerTo } from '../../App/dev/testing/sweep/answers';
import { RECORDING } from '../../App/dev/testing/sweep/library';
import { labelled, textsIn } from '../../App/dev/testing/sweep/texts';
import {
  nameOf,
  type Stop,
  type Tourist,
} from '../../App/dev/testing/sweep/tour';
import { SERVER_URL } from '../support/addresses';
import { STEADY_PRESS_MS } from '../support/journeys';
import type { Phone } from '../support/Phone';

const STEADIED = [
  'record.record',
  'common.stop',
  'common.save',
  'scanSheet.cancel',
];

/** Changes what the dev panel has saved, as another of the browser's tabs would. */
function changeSaved(page: Page, key: string, changes: object) {
  return page.evaluate(
    saved => {
      const before = JSON.parse(localStorage.getItem(saved.key) ?? '{}');
      localStorage.setItem(
        saved.key,
        JSON.stringify({ ...before, ...saved.changes }),
      );
      window.dispatchEvent(new StorageEvent('storage', { key: saved.key }));
    },
    { key, changes },
  );
}

function browserTourist(phone: Phone, language: UiLanguage): Tourist {
  const { app, page } = phone;
  const texts = textsIn(language);
  const control = (label: RegExp) =>
    app.getByLabel(label).filter({ visible: true });

  return {
    origin: SERVER_URL,
    async press(key) {
      if (STEADIED.includes(key)) await page.waitForTimeout(STEADY_PRESS_MS);
      await control(texts.label(key)).click();
    },
    async open(name) {
      // A list draws a row only once it has been scrolled near.
      await expect(async () => {
        await app.getByRole('button').last().scrollIntoViewIfNeeded();
        await control(labelled(name)).waitFor({ timeout: 200 });
      }).toPass();
      await control(labelled(name)).click();
    },
    type: (key, text) => control(texts.label(key)).fill(text),
    async hold(tag) {
      await changeSaved(page, `tags/${SERVER_URL}`, { tags: [tag] });
      await phone.hold(1);
    },
    speak: () =>
      app
        .getByText(/^0:(?!00)\d\d$/)
        .filter({ visible: true })
        .waitFor(),
    set: switches => changeSaved(page, 'phone-1/switches', switches),
    async restart() {
      await phone.closeApp();
      await phone.openApp();
    },
    pickNext({ name, mimeType, bytes }) {
      page.once('filechooser', chooser =>
        chooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) }),
      );
    },
  };
}

/** Takes a tour, and resolves what `findFaults` finds at its stops. */
export async function faultsAlong(
  tour: Stop[],
  phone: Phone,
  language: UiLanguage,
  findFaults: (stop: Stop) => Promise<string[]>,
) {
  const { alert, app, page } = phone;
  await page.route(`${SERVER_URL}/**`, async route =>
    route.fulfill(await answerTo(route.request().url())),
  );
  await page.route(`${SERVER_URL}/*.m4a`, route =>
    route.fulfill({ path: RECORDING }),
  );
  await page.addLocatorHandler(alert, () =>
    alert.getByRole('button').first().click(),
  );

  const faults: string[] = [];
  for (const stop of tour) {
    await stop.reach(browserTourist(phone, language));
    const proof = app.getByText(textsIn(language).text(stop.shows));
    await expect(
      proof.filter({ visible: true }).first(),
      nameOf(stop),
    ).toBeVisible();
    const found = await findFaults(stop);
    faults.push(...found.map(fault => `${nameOf(stop)}: ${fault}`));
  }
  return faults;
}
