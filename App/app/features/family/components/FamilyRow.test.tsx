import { button, openTab, wait } from '@dev/testing/driveApp';
import {
  joinDadWith,
  removeMum,
  TWO_CHECKS_MS,
} from '@dev/testing/familyJourneys';
import { goHome } from '@dev/testing/journeys';

test('Settings shows how many phones the family has', async () => {
  await joinDadWith([]);
  await goHome();

  await openTab('Settings');

  expect(button('Family, 2 phones')).toBeVisible();
});

test('Settings shows that a removed phone is not updated', async () => {
  const { dad } = await joinDadWith([]);
  await goHome();
  await openTab('Settings');

  await removeMum(dad);
  await wait(TWO_CHECKS_MS);

  expect(button('Family, Not updated')).toBeVisible();
});
