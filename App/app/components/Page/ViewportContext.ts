import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** The part of a page that the keyboard and the bottom bar leave free. */
export type Viewport = {
  height?: number;
  /** Scrolls no further than needed. Of a view that is too tall, the top is shown. */
  scrollIntoView(view: HostInstance): void;
};

export const ViewportContext = createContext<Viewport>({ scrollIntoView() {} });
