import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

import { launch, newPhone } from '@dev/testing/driveApp';
import { openApp } from '@dev/testing/journeys';
import { answerTo } from '@dev/testing/sweep/answers';
import { jestTourist } from '@dev/testing/sweep/jestTourist';
import { textsIn } from '@dev/testing/sweep/texts';
import { nameOf } from '@dev/testing/sweep/tour';
import { TOURS } from '@dev/testing/sweep/tours';
import RootNavigator from '@app/navigation/RootNavigator';
import CrashPage from '@app/components/CrashBoundary/CrashPage';

const texts = textsIn('en');

function navigator() {
  return screen.UNSAFE_getByType(RootNavigator).props.router.containerRef
    .current;
}

function currentScreen() {
  if (screen.UNSAFE_queryByType(CrashPage)) return 'CrashPage';
  return navigator().getCurrentRoute().name;
}

/** Found by what they do, so that one without a role is found too. */
function controlsOnScreen() {
  return screen.root.findAll(
    view =>
      typeof view.type === 'string' &&
      Boolean(
        view.props.onClick ?? view.props.onPress ?? view.props.onChangeText,
      ) &&
      !isHiddenFromAccessibility(view),
  );
}

function describeControl({ type, props }) {
  return {
    role:
      type === 'TextInput' ? 'field' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
  };
}

async function controlsAlong(tour) {
  const phone = newPhone({
    reading: 'always',
    server: ({ url }) => answerTo(url),
  });
  await launch(phone);
  const controls = [];
  for (const stop of tour) {
    await stop.reach(jestTourist(phone));
    expect(screen.getAllByText(texts.text(stop.shows))[0]).toBeOnTheScreen();
    expect(currentScreen()).toBe(stop.screen);
    expect(controlsOnScreen()).not.toHaveLength(0);
    for (const control of controlsOnScreen())
      controls.push({ at: nameOf(stop), ...describeControl(control) });
  }
  return controls;
}

function lacksRoleOrLabel({ role, label }) {
  return !role || !label;
}

const { crashing, ...otherTours } = TOURS;

test.each(Object.entries(otherTours))(
  'every control has a role and a label: %s',
  async (_name, tour) => {
    const controls = await controlsAlong(tour);

    expect(controls.filter(lacksRoleOrLabel)).toEqual([]);
  },
);

test('every control has a role and a label: crashing', async () => {
  // React logs every error that a boundary catches.
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});

  const controls = await controlsAlong(crashing).finally(log.mockRestore);

  expect(controls.filter(lacksRoleOrLabel)).toEqual([]);
});

test('the tours leave no screen out', async () => {
  await openApp();
  const stack = navigator().getRootState();
  const [tabs] = stack.routes;
  const screens = [...stack.routeNames, ...tabs.state.routeNames];

  const toured = Object.values(TOURS)
    .flat()
    .map(stop => stop.screen);

  expect(screens.filter(name => !toured.includes(name))).toEqual([tabs.name]);
});
