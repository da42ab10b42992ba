import { expect, type Locator } from '@playwright/test';

import type { Phone } from './Phone';

/** For `toBeInViewport`. It allows for rounding. */
export const WHOLLY = { ratio: 0.99 };

/** Fills a field at 200% text on a small screen with the keyboard up, and resolves it. */
export async function typeWithLeastRoom(
  phone: Phone,
  name: string,
): Promise<Locator> {
  await phone.panel.choose('Text size', '200%');
  await phone.panel.choose('Screen', '320×568');
  await phone.panel.turnOn('Show a keyboard');
  const field = phone.app.getByRole('textbox', { name });
  await field.fill('Blood pressure pills, half a tablet every morning');
  await expect(phone.app.getByText('Keyboard')).toBeVisible();
  return field;
}
