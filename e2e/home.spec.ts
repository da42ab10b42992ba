import { expect, test } from './support/fixtures';
import { finishOnboarding, scan } from './support/journeys';
import { WHOLLY } from './support/keyboard';

test.beforeEach(async ({ phone }) => {
  await finishOnboarding(phone);
  await phone.addSampleMemos();
});

test('the sample memos fill My tags', async ({ phone }) => {
  await expect(phone.app.getByText(/^32 memos/).first()).toBeVisible();
});

test('a sample memo’s tag plays its own recording', async ({ phone }) => {
  const tag = await phone.panel.findTag('Lentil soup');

  const played = await phone.playedAfter(() => scan(phone, tag));

  expect(played).toMatch(/^Played: lentil-soup/);
});

test('three whole memos are in view below a reminder and Use soon', async ({
  phone,
}) => {
  await expect(phone.button(/^Back up your memos/)).toBeVisible();
  await expect(
    phone.button('Use soon, 1 past its date, 2 this week'),
  ).toBeVisible();

  await expect(phone.button(/^Blood pressure pills,/)).toBeInViewport(WHOLLY);
  await expect(phone.button(/^Lentil soup,/)).toBeInViewport(WHOLLY);
  await expect(phone.button(/^Freezer \d+,/).first()).toBeInViewport(WHOLLY);
});

test('on a small phone, a search result is in view above the keyboard', async ({
  phone,
}) => {
  await phone.panel.choose('Screen', '320×568');
  await phone.panel.turnOn('Show a keyboard');
  await phone.press('Find');

  await phone.app
    .getByRole('textbox', { name: 'Search memos' })
    .pressSequentially('curry');

  await expect(phone.app.getByText('Keyboard')).toBeVisible();
  await expect(phone.button(/^Chicken curry,/)).toBeInViewport(WHOLLY);
});
