import { Platform, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { fireEvent, screen } from '@testing-library/react-native';

import type { TestPhone } from '@dev/standIns/createTestPhone';

import { act, wait } from './driveApp';

/** Long enough for announcements to end, after which the app moves the focus. */
const LISTENING_MS = 10_000;
const ACCESSIBLE_BY_DEFAULT = ['Text', 'TextInput', 'RCTSwitch'];

function hidesItsContent({ props }: ReactTestInstance) {
  const isHiddenOnPlatform =
    Platform.OS === 'ios'
      ? props.accessibilityElementsHidden
      : props.importantForAccessibility === 'no-hide-descendants';
  return (
    isHiddenOnPlatform ||
    props['aria-hidden'] ||
    StyleSheet.flatten(props.style)?.display === 'none'
  );
}

/** The views that a screen reader stops at, in the order of its swipes. */
function findStops(view: ReactTestInstance): ReactTestInstance[] {
  if (typeof view.type === 'string') {
    if (hidesItsContent(view)) return [];
    if (view.props.accessible ?? ACCESSIBLE_BY_DEFAULT.includes(view.type)) {
      return [view];
    }
  }
  return view.children
    .filter(child => typeof child !== 'string')
    .flatMap(findStops);
}

/** Someone who uses the app by swipes and double taps, and counts them. */
export function createScreenReaderUser(phone: TestPhone) {
  let gestures = 0;
  let focusedStop: ReactTestInstance | undefined;
  let knownFocusMoves = 0;

  /** Follows the focus if the app has moved it since the last gesture. */
  function followFocus() {
    if (phone.focused.length === knownFocusMoves) return;
    knownFocusMoves = phone.focused.length;
    const [view] = screen.UNSAFE_root.findAll(
      ({ instance }) => instance === phone.focused.at(-1),
    );
    focusedStop = view && findStops(view)[0];
  }

  return {
    /** Swipes to the control with this label, and double-taps it. */
    async activate(label: string | RegExp) {
      await wait(LISTENING_MS);
      followFocus();

      const control = screen.getByLabelText(label);
      const stops = findStops(screen.UNSAFE_root);
      const to = stops.indexOf(control);
      if (to < 0) throw new Error(`No swipe reaches ${label}`);
      // A screen reader whose focused view is gone starts again at the top.
      const from = Math.max(0, stops.indexOf(focusedStop));

      gestures += Math.abs(to - from) + 1;
      focusedStop = control;
      await act(() => fireEvent.press(control));
    },
    /** The swipes and double taps so far. Holding a tag is not counted. */
    gestures: () => gestures,
  };
}
