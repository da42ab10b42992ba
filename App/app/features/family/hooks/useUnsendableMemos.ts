import { createSelector } from '@reduxjs/toolkit';

import type { Memo } from '@tapeko/data/memos/memo';

import { useAppSelector } from '@app/redux/hooks';
import { selectMemos } from '@app/features/memos/slice';
import type { ErrorCode } from '@app/errors';

import {
  LASTING_ERRORS,
  selectIsFamilyMember,
  selectSyncFailures,
} from '../slice';

type UnsendableMemo = { memo: Memo; code: ErrorCode };

const selectUnsendableMemos = createSelector(
  [selectIsFamilyMember, selectMemos, selectSyncFailures],
  (isMember, memos, failures): UnsendableMemo[] => {
    if (!isMember) return [];
    return memos.flatMap(memo => {
      const code = failures[memo.id];
      return code && LASTING_ERRORS.includes(code) ? { memo, code } : [];
    });
  },
);

/** Why the memo cannot be sent to the family, if it cannot. */
export function useSendError({ id }: Memo): ErrorCode | undefined {
  return useAppSelector(
    state =>
      selectUnsendableMemos(state).find(({ memo }) => memo.id === id)?.code,
  );
}

/** The memos that stay on this phone, each with the reason. */
export default function useUnsendableMemos(): UnsendableMemo[] {
  return useAppSelector(selectUnsendableMemos);
}
