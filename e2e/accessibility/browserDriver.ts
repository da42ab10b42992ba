import { readFileSync } from 'node:fs';

import { expect, type Locator, type Page } from '@playwright/test';

import type { UiLanguage } from '@tapeko/data/languages';
import { audioFilesOf } from '@tapeko/data/memos/memo';

import { linkTag, type SimulatedTag } from '../../App/dev/standIns/tags';
import type {
  Driver,
  TextQuery,
} from '../../App/dev/testing/accessibilityAudit/driver';
import { createStubServer } from '../../App/dev/testing/accessibilityAudit/stubServer';
import {
  createPatterns,
  RUNNING_TIMER,
} from '../../App/dev/testing/accessibilityAudit/texts';
import {
  RECORDING_PATH,
  storageWith,
} from '../../App/dev/testing/accessibilityAudit/tourMemos';
import { SERVER_URL } from '../support/addresses';
import { Phone } from '../support/Phone';
import {
  addTag,
  openEmptyPage,
  setPreviewSwitches,
  setSwitches,
  storeRows,
} from '../support/previewStorage';

const AUDIO_FOLDER = '/documents/audio';

/** A screen that a tour has brought into the state that it wants audited. */
export type Checkpoint = {
  /** Such as "Record, write failed". */
  name: string;
  phone: Phone;
  /** The text that the tour wants in view, if it names one. */
  liveText?: Locator;
};

export async function createBrowserDriver(
  page: Page,
  language: UiLanguage,
  onCheck: (checkpoint: Checkpoint) => Promise<void>,
): Promise<Driver> {
  const phone = new Phone(page);
  const patterns = createPatterns(language);
  const server = createStubServer();
  const tagNumbers = new Map<SimulatedTag, number>();

  await page.route(`${SERVER_URL}/**`, async route =>
    route.fulfill(await server.respond(route.request().url())),
  );
  await page.route(`${SERVER_URL}/*.m4a`, route =>
    route.fulfill({ path: RECORDING_PATH }),
  );
  await page.addLocatorHandler(phone.alert, () =>
    phone.alert.getByRole('button').first().click(),
  );
  await openEmptyPage(page);
  // Every state must last for as long as its check takes.
  await setPreviewSwitches(page, { endlessSounds: true, noTimeouts: true });

  function findText(text: TextQuery) {
    return phone.app
      .getByText(patterns.text(text))
      .filter({ visible: true })
      .first();
  }

  function findControl(label: TextQuery) {
    return phone.app
      .getByLabel(patterns.label(label))
      .filter({ visible: true });
  }

  async function hold(tag: SimulatedTag) {
    if (!tagNumbers.has(tag)) tagNumbers.set(tag, await addTag(page, tag));
    await phone.hold(tagNumbers.get(tag));
  }

  return {
    origin: SERVER_URL,
    async launch(memos = []) {
      const audio = new Uint8Array(readFileSync(RECORDING_PATH));
      const files = { [AUDIO_FOLDER]: 'folder' };
      for (const name of memos.flatMap(audioFilesOf)) {
        files[`${AUDIO_FOLDER}/${name}`] = audio;
      }
      await storeRows(page, 'disk', files);
      await storeRows(page, 'storage', storageWith(memos));
      await phone.load(1);
    },
    launchFirstTime: () => phone.load(1),
    async restart() {
      await phone.closeApp();
      await phone.openApp();
    },
    press: label => phone.tap(findControl(label)),
    type: (label, text) => findControl(label).fill(text),
    hold,
    holdLink: path => hold(linkTag(SERVER_URL + path)),
    openLink: path => phone.openLink(SERVER_URL + path),
    speak: () => expect(findText(RUNNING_TIMER)).toBeVisible(),
    finishSound: () => phone.panel.press('Finish the sound'),
    set: switches => setSwitches(page, switches),
    serve: server.serve,
    pickNext({ name, mimeType, bytes }) {
      page.once('filechooser', chooser =>
        chooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) }),
      );
    },
    waitFor: text => expect(findText(text)).toBeVisible(),
    async check(screen, state, { shows, inView }) {
      const name = `${screen}, ${state}`;
      const liveText = inView && findText(inView);
      if (shows) await expect(findText(shows), name).toBeVisible();
      if (liveText) await expect(liveText, name).toBeVisible();
      await onCheck({ name, phone, liveText });
    },
  };
}
