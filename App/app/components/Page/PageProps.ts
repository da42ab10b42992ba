import type { ReactNode } from 'react';

/** What `Page` and `ListPage` have in common. */
export type PageProps = {
  title: string;
  /** The title's language, if it is not the app's. */
  lang?: string;
  /** A line above the title. */
  overline?: string;
  /** A picture beside the title. */
  titleIcon?: ReactNode;
  /** Draws the title small and grey, on a page whose content is the headline. */
  quietTitle?: boolean;
  /** The button that leaves the page. A page in the tab bar is left by the `tabs`. */
  exit?: 'back' | 'cancel' | 'done' | 'notNow' | 'tabs' | 'none';
  /** Why the user's last action failed. It is scrolled into view. */
  error?: string | null;
  /** The main action. It is pinned at the bottom or, on a tab, under the title. */
  pill?: ReactNode;
  /** At most two secondary buttons, which stay next to the pill. */
  buttons?: ReactNode;
  /** Where a screen reader starts. Use `pill` on pages that play or record. */
  initialFocus?: 'title' | 'pill';
  children?: ReactNode;
};
