import { useRef } from 'react';

type IgnoreDoubleTap = (onPress: () => void) => () => void;

const TREMOR_MS = 500;

/**
 * The big button changes its job with every press, so a tremor's second press
 * would undo the first. Handlers wrapped by the result ignore such a press.
 * With `isOpenedByPress`, the press that opened the screen counts as the first.
 */
export default function useIgnoreDoubleTap({
  isOpenedByPress = false,
} = {}): IgnoreDoubleTap {
  const lastPressAt = useRef(isOpenedByPress ? Date.now() : 0);

  return onPress => () => {
    if (Math.abs(Date.now() - lastPressAt.current) < TREMOR_MS) return;
    lastPressAt.current = Date.now();
    onPress();
  };
}
