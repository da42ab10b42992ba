import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** The part of a page that the keyboard and the pinned button leave free. */
export type Viewport = {
  height?: number;
  scrollIntoView(view: HostInstance): void;
};

export const ViewportContext = createContext<Viewport>({ scrollIntoView() {} });
