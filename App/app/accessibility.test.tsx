import type { Driver } from '@dev/testing/accessibilityAudit/driver';
import { getNavigation } from '@dev/testing/accessibilityAudit/jestDriver';
import { TOURS_BY_AREA } from '@dev/testing/accessibilityAudit/tours';
import { openApp } from '@dev/testing/journeys';

/** Runs every tour on a driver that only notes which screens are checked. */
async function listCheckedScreens() {
  const check = jest.fn();
  const driver = new Proxy({ origin: 'https://tapeko.test', check } as Driver, {
    get: (known, name) => known[name] ?? jest.fn(),
  });
  for (const tour of Object.values(TOURS_BY_AREA).flatMap(Object.values)) {
    await tour(driver);
  }
  return check.mock.calls.map(([screenName]) => screenName);
}

test('every screen is checked by a tour of the accessibility audit', async () => {
  await openApp();
  const stack = getNavigation().getRootState();
  const [tabs] = stack.routes;
  const screens = [...stack.routeNames, ...tabs.state.routeNames].filter(
    name => name !== tabs.name,
  );

  const checked = await listCheckedScreens();

  expect(screens.filter(name => !checked.includes(name))).toEqual([]);
});
