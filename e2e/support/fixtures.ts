import { expect, type Page, test as base } from '@playwright/test';

import { Phone } from './Phone';

export { TAGS } from './DevPanel';
export { expect };

type Fixtures = {
  /** A fresh install, on the first day of the trial. */
  phone: Phone;
  /** Another fresh install, with its own storage and the same tags. */
  secondPhone: Phone;
  thirdPhone: Phone;
};

async function openPhone(page: Page, number: number) {
  const phone = new Phone(page);
  await phone.load(number);
  return phone;
}

export const test = base.extend<Fixtures>({
  async context({ context }, use) {
    const uncaught: Error[] = [];
    context.on('weberror', report => uncaught.push(report.error()));
    await use(context);
    expect(uncaught, 'errors that the app left uncaught').toEqual([]);
  },
  async phone({ page }, use) {
    await use(await openPhone(page, 1));
  },
  async secondPhone({ context }, use) {
    await use(await openPhone(await context.newPage(), 2));
  },
  async thirdPhone({ context }, use) {
    await use(await openPhone(await context.newPage(), 3));
  },
});
