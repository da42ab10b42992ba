import { screen } from '@testing-library/react-native';

import { textTag } from '@dev/standIns/tags';
import { act, heading } from '@dev/testing/driveApp';
import { openApp, scan } from '@dev/testing/journeys';
import { LIGHT } from '@app/theme/palettes';

test('a line that starts with "# " is a heading', async () => {
  const phone = await openApp();

  await scan(phone, textTag('# Starters\nSoup'));

  expect(heading('Starters')).toBeOnTheScreen();
});

test('the highlight follows the speech', async () => {
  const phone = await openApp();
  await scan(phone, textTag('Soup\nFish'));

  await act(phone.finishSpeaking);

  expect(screen.getByText('Soup')).toHaveStyle({ color: LIGHT.text });
  expect(screen.getByText('Fish')).toHaveStyle({ color: LIGHT.tint });
});

test('the highlight moves on within one long paragraph', async () => {
  const phone = await openApp();
  await scan(phone, textTag(`It is ${'very '.repeat(50)}long. It ends here.`));

  await act(phone.finishSpeaking);

  expect(screen.getByText('It ends here.')).toHaveStyle({ color: LIGHT.tint });
});
