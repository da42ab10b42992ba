import { useEffect, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Memo } from '@tapeko/data/memos/memo';
import { needsLinkOnTag } from '@tapeko/data/memos/shareJobs';

import { useAppSelector } from '@app/redux/hooks';
import { selectNfcAvailability } from '@app/features/tags/slice';
import type { Action } from '@app/hooks/useAction';

import { writeShareLink } from '../shareOnline';
import { selectSending } from '../slice';

/** Asks for the tag if the upload ends while the user is still on this screen. */
export default function useWriteLinkAfterUpload(
  memo: Memo,
  run: Action['run'],
): void {
  const { id } = memo;
  const navigation = useNavigation();
  const canWrite =
    useAppSelector(selectNfcAvailability) === 'on' && needsLinkOnTag(memo);
  const isUploading = useAppSelector(state =>
    selectSending(state).some(
      job => job.kind === 'upload' && job.memoId === id,
    ),
  );
  // The job's end is awaited too, so that its result is announced before the scan sheet opens.
  const isShared = memo.shareState === 'shared' && !isUploading;
  const wasShared = useRef(isShared);

  useEffect(() => {
    const hasJustEnded = isShared && !wasShared.current;
    wasShared.current = isShared;
    if (hasJustEnded && canWrite && navigation.isFocused())
      void run(writeShareLink(id));
  }, [canWrite, id, isShared, navigation, run]);
}
