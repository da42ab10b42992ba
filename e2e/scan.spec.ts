import { expect, TAGS, test } from './support/fixtures';
import { finishOnboarding, labelTag, scan } from './support/journeys';

test('a memo still plays after the plan has expired', async ({ phone }) => {
  await finishOnboarding(phone);
  const tag = await labelTag(phone, 'Blood pressure pills');
  await phone.panel.choose('Entitlement state', 'Expired');
  await expect(phone.app.getByText('Trial or plan ended')).toBeVisible();

  await scan(phone, tag);

  await expect(phone.lines(/^Played: /)).toHaveCount(1);
  await expect(
    phone.app.getByRole('heading', { name: 'Blood pressure pills' }),
  ).toBeVisible();
});

test('a text tag is shown and spoken', async ({ phone }) => {
  await finishOnboarding(phone);

  await scan(phone, TAGS.spareKeys);

  await expect(phone.app.getByText('Spare keys')).toBeVisible();
  await expect(phone.lines('Spoke [en]: Spare keys')).toHaveCount(1);
});

test('a memo’s tag launches the closed app and plays once', async ({
  phone,
}) => {
  await finishOnboarding(phone);
  const tag = await labelTag(phone, 'Lentil soup');
  await phone.closeApp();

  await phone.playedAfter(() => phone.hold(tag));

  await expect(
    phone.app.getByRole('heading', { name: 'Lentil soup' }),
  ).toBeVisible();
  await expect(phone.button('Play')).toBeVisible();
  await expect(phone.lines(/^Played: /)).toHaveCount(1);
});

test('a phone that reads like an iPhone plays a memo through its scan sheet', async ({
  phone,
}) => {
  await phone.panel.choose('Reads tags like', 'iPhone');
  await finishOnboarding(phone);
  const tag = await labelTag(phone, 'Lentil soup');

  await scan(phone, tag);

  await expect(phone.lines(/^Played: /)).toHaveCount(1);
  await expect(
    phone.app.getByRole('heading', { name: 'Lentil soup' }),
  ).toBeVisible();
});
