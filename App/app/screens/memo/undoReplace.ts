import { withContent } from '@tapeko/data/memos/changes';

import type { AppThunk } from '@app/redux/store';
import { changeMemo } from '@app/features/memos/library';
import { silenceOldCopies } from '@app/features/sharing/sendNearby';
import ask from '@app/i18n/ask';

/** Swaps the memo's content with what it replaced, so Undo can be undone too. */
export default function undoReplace(id: string): AppThunk {
  return async (dispatch, _getState, { i18n, speaker }) => {
    if (!(await dispatch(ask('undoReplace')))) return;
    await dispatch(
      changeMemo(id, (memo, now) =>
        memo.previous ? withContent(memo, memo.previous, now) : memo,
      ),
    );
    speaker.announceSuccess(i18n.t('memo.replaceUndone'));
    await dispatch(silenceOldCopies(id));
  };
}
