import { DARK, LIGHT } from '../../App/app/theme/palettes';
import { rgbOf } from '../../App/dev/testing/sweep/contrast';
import { TOURS } from '../../App/dev/testing/sweep/tours';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { faultsAlong } from './browserTourist';
import {
  axeViolations,
  faintTexts,
  layoutFaults,
  smallTargets,
} from './faults';
import { measureScreen } from './measureScreen';

const PALETTES = { light: LIGHT, dark: DARK };

async function measureIn(colorScheme: 'light' | 'dark', phone: Phone) {
  const title = phone.app.locator('h1 [dir]').last();
  await phone.page.emulateMedia({ colorScheme });
  await expect(title).toHaveCSS(
    'color',
    `rgb(${rgbOf(PALETTES[colorScheme].text).join(', ')})`,
  );
  return measureScreen(phone);
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`targets are large, text is clear in both themes and axe finds nothing: ${name}`, async ({
    phone,
  }) => {
    const faults = await faultsAlong(tour, phone, 'en', async () => {
      const dark = await measureIn('dark', phone);
      const light = await measureIn('light', phone);
      return [
        ...smallTargets(light),
        ...faintTexts(light),
        ...faintTexts(dark),
        ...(await axeViolations(phone)),
      ];
    });

    expect(faults).toEqual([]);
  });
}

for (const language of ['de', 'el', 'ja'] as const) {
  test.describe(`at 200% text on a small screen, in ${language}`, () => {
    test.use({ locale: language });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`nothing is cut off or overlaps: ${name}`, async ({ phone }) => {
        await phone.panel.choose('Text size', '200%');
        await phone.panel.choose('Screen', '320×568');

        const faults = await faultsAlong(tour, phone, language, async () => {
          const measures = await measureScreen(phone);
          return [...layoutFaults(measures), ...smallTargets(measures)];
        });

        expect(faults).toEqual([]);
      });
    }
  });
}
