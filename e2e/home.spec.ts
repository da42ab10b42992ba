import { expect, test } from './support/fixtures';
import { finishOnboarding, scan } from './support/journeys';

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
