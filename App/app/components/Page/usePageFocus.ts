import { type RefObject, useCallback, useRef } from 'react';
import type { HostInstance, View } from 'react-native';
import { useFocusEffect, useNavigation } from '@react-navigation/native';

import { useServices } from '@app/services/context';

import type { RememberPress } from '../Control/LastPressedContext';

type PageFocus = {
  titleRef: RefObject<View | null>;
  rememberPress: RememberPress;
};

/** Focus that is set while a screen slides in gets lost. */
const TRANSITION_MS = 550;

/**
 * Puts the screen reader on a new title or, on coming back, on the control that
 * led away. It waits for a memo to end, so as not to talk over it.
 */
export default function usePageFocus(title: string): PageFocus {
  const { screenReader, speaker } = useServices();
  const navigation = useNavigation();
  const titleRef = useRef<View>(null);
  const lastPress = useRef<{
    title: string;
    control: RefObject<HostInstance | null>;
  }>(null);
  const isFocusDue = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocusDue.current = true;
      const timer = setTimeout(async () => {
        if (!(await speaker.whenQuiet()) || !isFocusDue.current) return;
        const press =
          lastPress.current?.title === title ? lastPress.current : null;
        const target = press?.control.current ?? titleRef.current;
        if (target) screenReader.focus(target);
      }, TRANSITION_MS);

      return () => {
        isFocusDue.current = false;
        clearTimeout(timer);
        const isLeftForAnotherTab = navigation.getParent()?.isFocused();
        if (isLeftForAnotherTab) lastPress.current = null;
      };
    }, [navigation, screenReader, speaker, title]),
  );

  const rememberPress = useCallback<RememberPress>(
    control => {
      // Someone who has found a control must not be pulled away from it.
      isFocusDue.current = false;
      lastPress.current = { title, control };
    },
    [title],
  );

  return { titleRef, rememberPress };
}
