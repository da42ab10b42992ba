import { useState } from 'react';

import { type Draft, hasNewContent, memoIdOf } from '@tapeko/data/memos/draft';
import type { Memo } from '@tapeko/data/memos/memo';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectMemo } from '@app/features/memos/slice';
import { AppError } from '@app/errors';
import useAction, { type Action } from '@app/hooks/useAction';
import useLeaveGuard from '@app/hooks/useLeaveGuard';
import ask from '@app/i18n/ask';

import { discardDraft, storeDraft } from '../drafts';
import { draftEdited } from '../slice';
import useDraft from './useDraft';
import useKeepDraft from './useKeepDraft';
import useSaveReminder from './useSaveReminder';
import useTake, { type Take } from './useTake';

export type DraftEditor = {
  draft: Draft;
  take: Take;
  action: Action;
  /** The draft was left from earlier, or a save did not go through. */
  isHeldUp: boolean;
  edit(changes: Partial<Draft>): void;
  /** Resolves whether the microphone opened. */
  record(): Promise<boolean>;
  /** Runs the screen's way of saving, and resolves whether it went through. */
  saveBy(save: () => Promise<void>): Promise<boolean>;
  keepForLater(): void;
  /** Closes the screen without asking. */
  leave(): void;
};

/** A shorter take is quicker to say again than to be asked about. */
const LONG_TAKE_MS = 15_000;

/**
 * What Record and Label several share: everything but how a draft is saved.
 * `isWorthAsking` tells whether leaving would lose something.
 */
export default function useDraftEditor(
  id: string,
  isWorthAsking: (draft: Draft, memo: Memo | undefined) => boolean,
): DraftEditor {
  const dispatch = useAppDispatch();
  const action = useAction();
  const draft = useDraft(id);
  const memo = useAppSelector(state => selectMemo(state, memoIdOf(draft)));
  const take = useTake(draft, action.fail);
  useKeepDraft(draft);

  const isReadyToSave = hasNewContent(draft, memo) && !take.isUnderWay;
  const [heldUpId, setHeldUpId] = useState(isReadyToSave ? id : null);
  useSaveReminder(isReadyToSave);

  const hasUnsavedWork = take.isUnderWay || isWorthAsking(draft, memo);
  const leave = useLeaveGuard(hasUnsavedWork, async () => {
    await take.stop();
    const discards = await dispatch(ask('discardDraft'));
    if (discards) await dispatch(discardDraft(id));
    return discards;
  });

  return {
    draft,
    take,
    action,
    leave,
    isHeldUp: isReadyToSave && heldUpId === id,
    edit: changes => dispatch(draftEdited({ ...changes, id })),
    record: () =>
      action.run(async () => {
        const isLong = draft.durationMs > LONG_TAKE_MS;
        if (isLong && !(await dispatch(ask('recordAgain'))))
          throw new AppError('cancelled');
        await take.start();
      }),
    async saveBy(save) {
      const isSaved = await action.run(async () => {
        if (draft.text?.trim() === '') throw new AppError('nothingTyped');
        await save();
      });
      if (!isSaved) setHeldUpId(id);
      return isSaved;
    },
    keepForLater: () => action.run(() => dispatch(storeDraft(id)).then(leave)),
  };
}
