import path from 'node:path';

import { expect, test } from './support/fixtures';
import {
  finishOnboarding,
  goHome,
  labelTag,
  openTab,
  scan,
} from './support/journeys';
import type { Phone } from './support/Phone';

const REPACKED = path.join(
  __dirname,
  '../App/dev/fixtures/backup-v1-repacked.zip',
);

/** Resolves the file and length that each tag plays. */
async function playEach(phone: Phone, tags: number[]) {
  const played: string[] = [];
  for (const tag of tags) {
    played.push(await phone.playedAfter(() => scan(phone, tag)));
    await goHome(phone);
  }
  return played;
}

async function restoreOnFirstLaunch(phone: Phone, file: string) {
  await phone.press('Restore a backup');
  await phone.pickFile(file, () => phone.press('Choose a file'));
  await expect(phone.app.getByText(/^\d+ memos restored$/)).toBeVisible();
  await phone.press('Done');
}

test('three memos play again after backup, reinstall and restore', async ({
  phone,
}) => {
  await finishOnboarding(phone);
  const tags = [
    await labelTag(phone, 'Eye drops', 1),
    await labelTag(phone, 'Lentil soup', 2),
    await labelTag(phone, 'Spare keys', 3),
  ];
  const playedBefore = await playEach(phone, tags);
  await openTab(phone, 'Settings');
  await phone.press(/^Backup/);
  const backup = await phone.fileSavedBy(() => phone.press('Make a backup'));

  await phone.reinstall();
  await restoreOnFirstLaunch(phone, backup);

  expect(await playEach(phone, tags)).toEqual(playedBefore);
});

test('a backup packed again by another program restores and plays', async ({
  phone,
}) => {
  await restoreOnFirstLaunch(phone, REPACKED);
  await phone.press(/^Blood pressure pills/);

  const played = await phone.playedAfter(() => phone.press('Play'));

  expect(played).toMatch(/\.m4a \(9\.\d s\)$/);
});
