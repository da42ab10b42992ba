import path from 'node:path';

import type { Page } from '@playwright/test';

import type { UiLanguage } from '@tapeko/data/languages';

import { TOURS_BY_AREA } from '../../App/dev/testing/accessibilityAudit/tours';
import { expect, test } from '../support/fixtures';
import { setPreviewSwitches } from '../support/previewStorage';
import { type Checkpoint, createBrowserDriver } from './browserDriver';
import { findOutOfView } from './inView';
import { measureScreen, waitUntilStill } from './measureScreen';
import {
  findAxeViolations,
  findLayoutProblems,
  findLowContrast,
  findSmallTargets,
} from './violations';

/** If set, each check also saves its screenshots in this folder. */
const { SCREENSHOTS } = process.env;

const DISPLAYS = {
  light: { colorScheme: 'light', textSize: 'normal', screenSize: 'regular' },
  dark: { colorScheme: 'dark', textSize: 'normal', screenSize: 'regular' },
  large: { colorScheme: 'light', textSize: 'double', screenSize: 'regular' },
  largeOnSmall: {
    colorScheme: 'light',
    textSize: 'double',
    screenSize: 'small',
  },
} as const;

type Display = keyof typeof DISPLAYS;

/**
 * A tour runs once in each language, on the first display. Each check switches
 * through the others. German, Greek and Japanese are the hardest to fit.
 */
const RUNS: { language: UiLanguage; displays: Display[] }[] = [
  { language: 'en', displays: ['light', 'dark', 'large', 'largeOnSmall'] },
  { language: 'de', displays: ['largeOnSmall'] },
  { language: 'el', displays: ['largeOnSmall'] },
  { language: 'ja', displays: ['largeOnSmall'] },
];

async function setDisplay(page: Page, display: Display) {
  const { colorScheme, ...sizes } = DISPLAYS[display];
  await page.emulateMedia({ colorScheme });
  await setPreviewSwitches(page, sizes);
}

async function findViolations(
  { phone, liveText }: Checkpoint,
  display: Display,
) {
  await waitUntilStill(phone);
  const measures = await measureScreen(phone);
  return [
    ...findSmallTargets(measures),
    ...findLowContrast(measures),
    ...findLayoutProblems(measures),
    ...(await findOutOfView(phone, liveText)),
    // axe is slow, and roles and names are the same on every display.
    ...(display === 'light' ? await findAxeViolations(phone) : []),
  ];
}

for (const { language, displays } of RUNS) {
  test.describe(() => {
    test.use({ locale: language });

    for (const [area, tours] of Object.entries(TOURS_BY_AREA)) {
      for (const [tourName, tour] of Object.entries(tours)) {
        test(`${area}/${tourName} has no violations in ${language}`, async ({
          page,
        }) => {
          let checkCount = 0;

          async function audit(checkpoint: Checkpoint) {
            checkCount += 1;
            for (const display of displays) {
              await setDisplay(page, display);
              const violations = await findViolations(checkpoint, display);
              expect
                .soft(violations, `${checkpoint.name} (${display})`)
                .toEqual([]);

              if (SCREENSHOTS) {
                const file = `${checkCount} ${checkpoint.name} (${language} ${display}).png`;
                await checkpoint.phone.app.screenshot({
                  path: path.join(SCREENSHOTS, area, tourName, file),
                });
              }
            }
            await setDisplay(page, displays[0]);
          }

          const driver = await createBrowserDriver(page, language, audit);
          await setDisplay(page, displays[0]);

          await tour(driver);
        });
      }
    }
  });
}
