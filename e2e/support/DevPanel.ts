import type { Locator, Page } from '@playwright/test';

type Toggle =
  | 'Offline'
  | 'Microphone denied'
  | 'No voice'
  | 'Disk full'
  | 'Show a keyboard'
  | 'Sounds never end'
  | 'Tag slips on the next write'
  | 'Record a spoken sample';

type Choices = {
  'Reads tags like': 'Android' | 'iPhone';
  NFC: 'On' | 'Off' | 'Absent';
  'Entitlement state': 'None' | 'Trial' | 'Yearly' | 'Lifetime' | 'Expired';
  'Next purchase': 'Succeeds' | 'Fails' | 'Is cancelled';
  'Text size': '100%' | '200%';
  Screen: '390×844' | '320×568';
  '…and is left': 'Unchanged' | 'Erased' | 'Written';
};

/** The numbers of the tags that the panel starts with. */
export const TAGS = {
  spareKeys: 1,
  harbourLens: 2,
  harbourBell: 3,
  harbourCafe: 4,
  quayMenu: 5,
  locked: 6,
  tooSmall: 7,
  unformatted: 8,
  unsupported: 9,
  anotherPhones: 10,
};

/** A tag is known by its number, which is the same on every phone. */
export class DevPanel {
  readonly region: Locator;

  constructor(page: Page) {
    this.region = page.getByRole('complementary', { name: 'Dev panel' });
  }

  /** The tag's row, which shows what it holds and whether it is locked. */
  tag(number: number): Locator {
    return this.region.getByRole('listitem').nth(number - 1);
  }

  /** Resolves the number of the tag whose row shows this text. */
  async findTag(text: string): Promise<number> {
    const row = this.region.getByRole('listitem').filter({ hasText: text });
    const button = await row.getByRole('button').innerText();
    return Number(button.replace('Hold tag ', ''));
  }

  newBlankTag(): Promise<number> {
    return this.addTag('New blank tag');
  }

  async newTagFromBytes(hex: string): Promise<number> {
    await this.region.getByLabel('NDEF hex').fill(hex);
    return this.addTag('New tag from bytes');
  }

  async turnOn(name: Toggle) {
    await this.region.getByRole('checkbox', { name }).check();
  }

  async turnOff(name: Toggle) {
    await this.region.getByRole('checkbox', { name }).uncheck();
  }

  async choose<Name extends keyof Choices>(name: Name, label: Choices[Name]) {
    await this.region
      .getByRole('combobox', { name, exact: true })
      .selectOption({ label });
  }

  /** Makes the app's next file dialog return what a phone last sent or saved. */
  async pickSentFileNext() {
    await this.region.getByRole('checkbox', { name: /^Pick / }).check();
  }

  async press(name: string) {
    await this.region.page().bringToFront();
    await this.region.getByRole('button', { name, exact: true }).click();
  }

  private async addTag(button: string): Promise<number> {
    const number = (await this.region.getByRole('listitem').count()) + 1;
    await this.press(button);
    await this.tag(number).waitFor();
    return number;
  }
}
