import { type RefObject, useCallback, useMemo, useRef } from 'react';
import type { HostInstance, View } from 'react-native';
import { useFocusEffect, useNavigation } from '@react-navigation/native';

import { useServices } from '@app/services/context';

import type { PageFocus } from './PageFocusContext';

type Press = { title: string; control: RefObject<HostInstance | null> };

/** Focus that is set while a screen slides in gets lost. */
const TRANSITION_MS = 550;

/**
 * Moves the screen reader to a new page's title or pill or, on coming back, to
 * the control that led away. It first waits for any memo or announcement to
 * end, so as not to talk over it.
 */
export default function usePageFocus(
  title: string,
  initialFocus: 'title' | 'pill' = 'title',
): PageFocus {
  const { screenReader, speaker } = useServices();
  const navigation = useNavigation();
  const titleRef = useRef<View>(null);
  const pillRef = useRef<View>(null);
  const lastPress = useRef<Press>(null);
  const isFocusPending = useRef(false);

  useFocusEffect(
    useCallback(() => {
      async function moveFocus(): Promise<void> {
        const isQuiet = await speaker.whenQuiet();
        if (!isQuiet || !isFocusPending.current) return;

        const pressed =
          lastPress.current?.title === title
            ? lastPress.current.control.current
            : null;
        const pill = initialFocus === 'pill' ? pillRef.current : null;
        const target = pressed ?? pill ?? titleRef.current;
        if (target) screenReader.focus(target);
      }

      isFocusPending.current = true;
      const timer = setTimeout(moveFocus, TRANSITION_MS);

      return () => {
        isFocusPending.current = false;
        clearTimeout(timer);
        const hasSwitchedTab = navigation.getParent()?.isFocused();
        if (hasSwitchedTab) lastPress.current = null;
      };
    }, [initialFocus, navigation, screenReader, speaker, title]),
  );

  return useMemo(
    () => ({
      titleRef,
      pillRef,
      rememberPress(control) {
        // Someone who has found a control must not be pulled away from it.
        isFocusPending.current = false;
        lastPress.current = { title, control };
      },
    }),
    [title],
  );
}
