import { screen } from '@testing-library/react-native';

import { restart } from '@dev/testing/driveApp';
import { heard, labelTag, openApp, scan } from '@dev/testing/journeys';

test('a saved memo appears on Home', async () => {
  const phone = await openApp();

  await labelTag(phone, 'Blood pressure pills');

  expect(
    screen.getByRole('button', { name: /^Blood pressure pills/ }),
  ).toBeOnTheScreen();
});

test('a tag plays its memo after a restart', async () => {
  const phone = await openApp();
  const tag = await labelTag(phone, 'Blood pressure pills');
  await restart(phone);

  await scan(phone, tag);

  expect(heard(phone)).toEqual(['Played: Blood pressure pills']);
});
