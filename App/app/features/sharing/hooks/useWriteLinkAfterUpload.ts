import { useEffect, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Memo } from '@tapeko/data/memos/memo';

import type { Action } from '@app/hooks/useAction';

import { writeShareLink } from '../shareOnline';

/** Asks for the tag if the upload ends while the user is still on this screen. */
export default function useWriteLinkAfterUpload(
  { id, locked, shareState }: Memo,
  run: Action['run'],
): void {
  const navigation = useNavigation();
  const earlierState = useRef(shareState);

  useEffect(() => {
    const hasJustEnded =
      earlierState.current !== 'shared' && shareState === 'shared';
    earlierState.current = shareState;
    if (hasJustEnded && !locked && navigation.isFocused())
      void run(writeShareLink(id));
  }, [id, locked, navigation, run, shareState]);
}
