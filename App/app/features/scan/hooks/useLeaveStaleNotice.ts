import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { classifyContent } from '@app/features/memos/tagOwnership';
import type { Routes, TagNotice } from '@app/routes';
import { useServices } from '@app/services/context';

import { handleScan } from '../scanTag';

/** A restore, the family or Undo delete can make these notices untrue. */
const LIBRARY_NOTICES: TagNotice['kind'][] = [
  'otherPhone',
  'damaged',
  'deletedMemo',
  'formerTag',
];

/** Replaces a notice that is no longer true, so that it cannot offer to overwrite a memo. */
export default function useLeaveStaleNotice({
  notice,
  content,
  tag,
}: Routes['TagNotice']): void {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { router } = services;
  const outcome = useAppSelector(
    state => classifyContent(state, services, content),
    shallowEqual,
  );
  // A link to a token that was never used is shown as a former tag.
  const currentKind = outcome.kind === 'blank' ? 'formerTag' : outcome.kind;
  const isStale =
    LIBRARY_NOTICES.includes(notice.kind) && currentKind !== notice.kind;

  useFocusEffect(
    useCallback(() => {
      if (!isStale) return;
      // The memo does not play, because the user may hold another box by now.
      if (outcome.kind === 'memo')
        router.showScanResult('MemoDetail', { memoId: outcome.memo.id });
      else void dispatch(handleScan({ content, tag }));
    }, [content, dispatch, isStale, outcome, router, tag]),
  );
}
