import type { AppThunk } from '@app/redux/store';
import { moveToNewTag } from '@app/features/memos/changeTag';
import { getMemo } from '@app/features/memos/library';
import { offerToSendAgain } from '@app/features/sharing/sendNearby';

/** Phones that were sent the memo learn of its new tag only from a new file. */
export default function moveMemo(id: string): AppThunk {
  return async (dispatch, getState) => {
    const { nearby, tagToken } = getMemo(getState(), id);
    await dispatch(moveToNewTag(id));

    const hasMoved = getMemo(getState(), id).tagToken !== tagToken;
    if (hasMoved && nearby !== 'none') await dispatch(offerToSendAgain(id));
  };
}
