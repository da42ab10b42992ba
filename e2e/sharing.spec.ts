import { expect, test } from './support/fixtures';
import {
  finishOnboarding,
  goHome,
  holdWhenAsked,
  labelTag,
  openTab,
  recordTake,
  scan,
} from './support/journeys';
import type { Phone } from './support/Phone';

const NO_LONGER_SHARED = 'This memo is no longer shared';

async function openShareScreen(phone: Phone) {
  await phone.press(/^Heart pills/);
  await phone.press(/^Share(,|$)/);
}

/** From Home to the Share screen. Resolves the tag, which holds the link. */
async function shareNewMemo(phone: Phone, seconds = 1) {
  const tag = await labelTag(phone, 'Heart pills', seconds);
  await openShareScreen(phone);
  await phone.press(/^Share online/);
  await holdWhenAsked(phone, tag);
  await expect(phone.lines('The link is on the tag')).toHaveCount(1);
  return tag;
}

async function stopSharing(phone: Phone) {
  await phone.press('Stop sharing');
  await phone.answerAlert('Stop sharing');
  await expect(phone.lines('No longer shared: Heart pills')).toHaveCount(1);
}

/** From Home to Home. */
async function restore(phone: Phone, file: string) {
  await openTab(phone, 'Settings');
  await phone.press(/^Restore/);
  await phone.pickFile(file, () => phone.press('Choose a file'));
  await expect(phone.app.getByText('1 memo restored')).toBeVisible();
  await phone.press('Done');
  await openTab(phone, 'My tags');
}

/** Recordings are told apart by their length, which ends a `Played` line. */
async function secondsPlayed(phone: Phone, tag: number) {
  const line = await phone.playedAfter(() => scan(phone, tag));
  return parseFloat(line.slice(line.lastIndexOf('(') + 1));
}

test.slow(true, 'Each test drives two phones');

test.beforeEach(async ({ phone, secondPhone }) => {
  await finishOnboarding(secondPhone);
  await finishOnboarding(phone);
});

test('a shared tag plays on a phone with no plan', async ({
  phone,
  secondPhone,
}) => {
  const tag = await shareNewMemo(phone);
  await secondPhone.panel.choose('Entitlement state', 'Expired');

  await scan(secondPhone, tag);

  await expect(
    secondPhone.app.getByRole('heading', { name: 'Heart pills' }),
  ).toBeVisible();
  await expect(secondPhone.lines(/^Played: /)).toHaveCount(1);
});

test('a revoked link says on another phone that it is no longer shared', async ({
  phone,
  secondPhone,
}) => {
  await shareNewMemo(phone);
  await phone.press('Send link');
  await stopSharing(phone);

  await secondPhone.openSentLink();

  await expect(secondPhone.app.getByText(NO_LONGER_SHARED)).toBeVisible();
});

test('a listener who has paused cannot play on after a revocation', async ({
  phone,
  secondPhone,
}) => {
  const tag = await shareNewMemo(phone, 10);
  await scan(secondPhone, tag);
  await secondPhone.press('Pause');
  await stopSharing(phone);

  await secondPhone.press('Play');

  await expect(secondPhone.app.getByText(NO_LONGER_SHARED)).toBeVisible();
});

test('a listener hears the new recording after Replace', async ({
  phone,
  secondPhone,
}) => {
  const tag = await shareNewMemo(phone);
  const oldSeconds = await secondsPlayed(secondPhone, tag);
  await goHome(secondPhone);

  await phone.press('Back');
  await phone.press(/^Replace recording/);
  await recordTake(phone, oldSeconds + 3);
  await phone.press('Save');
  await expect(phone.lines('Your shared memo is up to date')).toHaveCount(1);

  expect(await secondsPlayed(secondPhone, tag)).toBeGreaterThan(oldSeconds);
});

test('a share can be revoked after a reinstall and a restore', async ({
  phone,
  secondPhone,
}) => {
  const tag = await shareNewMemo(phone);
  await phone.press('Back');
  await goHome(phone);
  await openTab(phone, 'Settings');
  await phone.press(/^Backup/);
  const backup = await phone.fileSavedBy(() => phone.press('Make a backup'));
  await phone.reinstall();
  await finishOnboarding(phone);
  await restore(phone, backup);

  await openShareScreen(phone);
  await stopSharing(phone);
  await scan(secondPhone, tag);

  await expect(secondPhone.app.getByText(NO_LONGER_SHARED)).toBeVisible();
});
