import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** The part of a page that the keyboard and the pinned button leave free. */
export type TypingRoom = {
  height?: number;
  scrollIntoView(field: HostInstance): void;
};

export const TypingRoomContext = createContext<TypingRoom>({
  scrollIntoView() {},
});
