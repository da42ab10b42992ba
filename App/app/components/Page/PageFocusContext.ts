import { createContext, type RefObject } from 'react';
import type { HostInstance, View } from 'react-native';

/** How the parts of a page tell it where a screen reader's focus can go. */
export type PageFocus = {
  titleRef?: RefObject<View | null>;
  pillRef?: RefObject<View | null>;
  /** Notes the control that gets the focus when the user returns to the page. */
  rememberPress(control: RefObject<HostInstance | null>): void;
};

export const PageFocusContext = createContext<PageFocus>({
  rememberPress() {},
});
