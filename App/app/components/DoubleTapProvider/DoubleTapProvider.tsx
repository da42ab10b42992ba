import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
} from 'react';

type Tap = {
  controlId: string;
  /** Null when a screen reader or a keyboard activated the control. */
  position: { x: number; y: number } | null;
  /** Whether the control is meant to be tapped in quick succession. */
  repeatable: boolean;
};

/** Notes a tap, and returns false if it should be ignored. */
type AcceptTap = (tap: Tap) => boolean;

type Props = { children: ReactNode };

const DOUBLE_TAP_MS = 500;
const SAME_SPOT_RADIUS = 44;

const DoubleTapContext = createContext<AcceptTap>(() => true);

function isSameSpot(first: Tap, second: Tap): boolean {
  if (first.controlId === second.controlId) return true;
  // Nobody moves a screen reader's focus on purpose between two such quick taps.
  if (!first.position || !second.position) return true;

  const distance = Math.hypot(
    second.position.x - first.position.x,
    second.position.y - first.position.y,
  );
  return distance < SAME_SPOT_RADIUS;
}

/**
 * An unsteady hand taps twice, and the second tap lands on whatever the first
 * one put under the finger. This debounces taps across all controls and screens.
 */
function DoubleTapProvider({ children }: Props): ReactElement {
  const lastTap = useRef<Tap & { time: number; accepted: boolean }>(null);

  const acceptTap = useCallback<AcceptTap>(tap => {
    const last = lastTap.current;
    const time = performance.now();
    const isDoubleTap =
      last !== null &&
      time - last.time < DOUBLE_TAP_MS &&
      isSameSpot(last, tap);
    const isIntendedRepeat =
      tap.repeatable && last?.controlId === tap.controlId && last.accepted;

    const accepted = !isDoubleTap || isIntendedRepeat;
    lastTap.current = { ...tap, time, accepted };
    return accepted;
  }, []);

  return <DoubleTapContext value={acceptTap}>{children}</DoubleTapContext>;
}

export function useAcceptTap(): AcceptTap {
  return useContext(DoubleTapContext);
}

export default DoubleTapProvider;
