import type { ReactNode } from 'react';

import useIsCompact from '@app/hooks/useIsCompact';

import ButtonRow from '../ButtonRow';
import type { PageProps } from './PageProps';
import useIsKeyboardOpen from './useIsKeyboardOpen';

type PageActions = {
  underTitle?: ReactNode;
  endOfPage?: ReactNode;
  bottomBar?: ReactNode;
};

/** Decides where on a page its pill and its secondary buttons go. */
export default function usePageActions({
  exit,
  pill,
  buttons,
}: PageProps): PageActions {
  const isCompact = useIsCompact();
  const isKeyboardOpen = useIsKeyboardOpen();
  const buttonRow = buttons ? <ButtonRow>{buttons}</ButtonRow> : null;

  if (exit === 'tabs') {
    return {
      underTitle: (
        <>
          {pill}
          {buttonRow}
        </>
      ),
    };
  }

  const pinnedButtons = isCompact || isKeyboardOpen ? null : buttonRow;
  return {
    endOfPage: pinnedButtons ? null : buttonRow,
    bottomBar: (pinnedButtons || pill) && (
      <>
        {pinnedButtons}
        {pill}
      </>
    ),
  };
}
