import { withContent } from '@tapeko/data/memos/changes';

import { changeMemo } from '@app/features/memos/library';
import { silenceOldCopies } from '@app/features/sharing/sendNearby';
import type { AppThunk } from '@app/hooks/store';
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
    speaker.confirm(i18n.t('memo.replaceUndone'));
    await dispatch(silenceOldCopies(id));
  };
}
