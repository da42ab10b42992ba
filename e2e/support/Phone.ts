import { setTimeout as sleep } from 'node:timers/promises';

import { expect, type Locator, type Page, test } from '@playwright/test';

import { DevPanel } from './DevPanel';

/** The app ignores a second tap within 500 ms, and the same tag within a second. */
const BETWEEN_TAPS_MS = 550;
const BETWEEN_HOLDS_MS = 1100;

/** One phone of the preview: the app, its dev panel and its output log. */
export class Phone {
  readonly page: Page;
  /** The phone's screen, with the system's dialogs. */
  readonly app: Locator;
  readonly alert: Locator;
  readonly panel: DevPanel;
  /** Every line of output since the page was loaded. */
  readonly output: Locator;

  private lastTapAt = -Infinity;
  private lastHeldTag: number | null = null;

  constructor(page: Page) {
    this.page = page;
    this.app = page.getByRole('main', { name: 'Phone' });
    this.alert = this.app.getByRole('alertdialog');
    this.panel = new DevPanel(page);
    this.output = page
      .getByRole('log', { name: 'Phone output' })
      .getByRole('paragraph');
  }

  async load(number: number) {
    await this.page.goto(`/?phone=${number}`);
    await this.waitForApp();
  }

  /** A string is the button's whole name. */
  button(name: string | RegExp): Locator {
    return this.app.getByRole('button', { name, exact: true });
  }

  async press(name: string | RegExp) {
    await this.tap(this.button(name));
  }

  /**
   * Use this in place of `click`, which the app may take for a double tap. The
   * pause counts from the end of the last tap, so a slow machine only lengthens it.
   */
  async tap(control: Locator) {
    await sleep(
      Math.max(0, this.lastTapAt + BETWEEN_TAPS_MS - performance.now()),
    );
    // Chromium slows down a tab that lies behind the other phone's.
    await this.page.bringToFront();
    await control.click();
    this.lastTapAt = performance.now();
  }

  async answerAlert(name: string) {
    await this.alert.getByRole('button', { name, exact: true }).click();
  }

  async hold(tag: number) {
    if (tag === this.lastHeldTag) await sleep(BETWEEN_HOLDS_MS);
    await this.panel.press(`Hold tag ${tag}`);
    this.lastHeldTag = tag;
  }

  async openLink(url: string) {
    await this.panel.region.getByLabel('Link from a message').fill(url);
    await this.panel.press('Open on this phone');
  }

  async addSampleMemos() {
    await this.panel.press('Add sample memos');
    await expect(this.lines(/^Sample memos added/)).toBeVisible();
    await this.waitForApp();
  }

  /** Opens the link that a phone last sent through the share sheet. */
  async openSentLink() {
    await this.panel.press('Open link');
  }

  lines(text: string | RegExp): Locator {
    return this.output.filter({ hasText: text });
  }

  /** Resolves the `Played: <file> (<length>)` line that an action leads to. */
  async playedAfter(action: () => Promise<void>): Promise<string> {
    const played = this.lines(/^Played: /);
    const earlier = await played.count();
    await action();
    return played.nth(earlier).innerText();
  }

  /** Resolves the path of the file that an action saves or sends. */
  async fileSavedBy(action: () => Promise<void>): Promise<string> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      action(),
    ]);
    const path = test.info().outputPath(download.suggestedFilename());
    await download.saveAs(path);
    return path;
  }

  /** Chooses a file in the dialog that an action opens. */
  async pickFile(path: string, action: () => Promise<void>) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      action(),
    ]);
    await chooser.setFiles(path);
  }

  async closeApp() {
    await this.panel.press('Close the app');
  }

  async openApp() {
    await this.press('Open Tapeko');
    await this.waitForApp();
  }

  async reinstall() {
    await this.panel.press('Reinstall');
    await this.waitForApp();
  }

  async reload() {
    await this.page.reload();
    await this.waitForApp();
  }

  private async waitForApp() {
    await expect(this.app.getByRole('heading').first()).toBeVisible();
  }
}
