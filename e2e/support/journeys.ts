import { expect } from '@playwright/test';

import type { Phone } from './Phone';

export async function finishOnboarding(phone: Phone) {
  await phone.press('Next');
  await phone.press('Next');
  await phone.press('Get started');
  await expect(
    phone.app.getByRole('heading', { name: 'My tags' }),
  ).toBeVisible();
}

export async function openTab(phone: Phone, name: string) {
  await phone.tap(phone.app.getByRole('tab', { name }));
}

export async function goHome(phone: Phone) {
  await phone.press('Back to My tags');
}

export async function holdWhenAsked(phone: Phone, tag: number) {
  await expect(phone.app.getByRole('dialog')).toBeVisible();
  await phone.hold(tag);
}

export async function scan(phone: Phone, tag: number) {
  await phone.press('Scan tag');
  await holdWhenAsked(phone, tag);
}

export async function recordTake(phone: Phone, seconds = 1) {
  const clock = phone.app.getByText(/^0:\d\d$/).visible();
  await phone.press('Record');
  await expect
    .poll(async () => Number((await clock.innerText()).slice(2)), {
      intervals: [100],
      timeout: 60_000,
    })
    .toBeGreaterThanOrEqual(seconds);
  await phone.press('Stop');
}

/** From Home to Home. Resolves the new memo's tag. */
export async function labelTag(phone: Phone, title: string, seconds = 1) {
  const tag = await phone.panel.newBlankTag();
  await scan(phone, tag);
  await phone.app.getByLabel('Title (optional)').fill(title);
  await recordTake(phone, seconds);
  await phone.press('Save');
  await holdWhenAsked(phone, tag);
  await goHome(phone);
  return tag;
}
