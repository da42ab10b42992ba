import type { Draft } from '@tapeko/data/memos/draft';
import { isSameUid } from '@tapeko/data/tags/intendedTag';
import type { TagTarget } from '@tapeko/data/tags/target';

import type { AppThunk } from '@app/redux/store';
import { getMemo } from '@app/features/memos/library';
import { requirePlan } from '@app/features/plans/requirePlan';
import describeHeld from '@app/features/tags/describeHeld';
import { AppError } from '@app/errors';
import ask, { type QuestionName } from '@app/i18n/ask';

import { beginDraft } from './drafts';
import { draftEdited, selectUnsavedDrafts } from './slice';

/** Opens Record for a scanned tag, with the take that already waits for it, if any. */
export function recordForTag(target: TagTarget): AppThunk {
  function waitsForTag(draft: Draft): boolean {
    return isSameUid(draft.target?.uid ?? null, target.uid);
  }

  return async (dispatch, getState, { i18n: { t }, router, speaker }) => {
    // There the words come before the tag.
    if (router.isOnTop('LabelSeveral'))
      return speaker.announce(t('several.steps.always'));
    if (!(await dispatch(requirePlan()))) return;

    const waiting = selectUnsavedDrafts(getState()).find(waitsForTag);
    const draftId = waiting?.id ?? dispatch(beginDraft({}));
    dispatch(draftEdited({ id: draftId, target }));
    router.showScanResult('Record', { draftId });

    const content = describeHeld(target, t);
    if (content) speaker.announce(t('record.willErase', { content }));
    if (waiting) speaker.announce(t('record.takeWaits'));
    if (!content && !waiting) speaker.announce(t('scan.blank'));
  };
}

/** For a tag that someone may still rely on: asks before recording over it. */
export function recordOverTag(
  target: TagTarget,
  question: QuestionName,
): AppThunk {
  return async dispatch => {
    if (target.obstacle) throw new AppError(target.obstacle);
    if (!(await dispatch(requirePlan()))) return;
    if (await dispatch(ask(question))) await dispatch(recordForTag(target));
  };
}

export function replaceContent(memoId: string): AppThunk {
  return async (dispatch, getState, { i18n, router, speaker }) => {
    if (!(await dispatch(requirePlan()))) return;

    const { deletedAt, title, label, text } = getMemo(getState(), memoId);
    const waiting = selectUnsavedDrafts(getState()).find(
      draft => draft.replaces === memoId,
    );
    const kept = deletedAt ? {} : { title, label, text };
    const draftId =
      waiting?.id ?? dispatch(beginDraft({ ...kept, replaces: memoId }));
    router.open('Record', { draftId });
    if (waiting) speaker.announce(i18n.t('record.takeWaits'));
  };
}

export function labelSeveral(): AppThunk {
  return async (dispatch, _getState, { router }) => {
    if (await dispatch(requirePlan()))
      router.open('LabelSeveral', { draftId: dispatch(beginDraft({})) });
  };
}
