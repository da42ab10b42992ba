import { withContent } from '@tapeko/data/memos/changes';

import type { AppThunk } from '@app/redux/store';
import askUser from '@app/utils/askUser';

import { updateMemo } from './library';

/** Swaps the memo's content with what it replaced, so Undo can be undone too. */
export default function undoReplace(id: string): AppThunk {
  return async (dispatch, _getState, services) => {
    if (!(await askUser(services, 'undoReplace'))) return;
    await dispatch(
      updateMemo(id, (memo, now) =>
        memo.previous ? withContent(memo, memo.previous, now) : memo,
      ),
    );
    services.speaker.announceSuccess(services.i18n.t('memo.replaceUndone'));
  };
}
