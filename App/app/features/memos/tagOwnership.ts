import { v4 as uuid } from 'uuid';

import { withoutTag } from '@tapeko/data/memos/changes';
import type { Memo, TagAssignment } from '@tapeko/data/memos/memo';
import { classify, isFree, type ScanOutcome } from '@tapeko/data/tags/classify';
import { readContent, type TagContent } from '@tapeko/data/tags/content';
import { isAssignedTag, isSameUid } from '@tapeko/data/tags/intendedTag';
import type { Tag } from '@tapeko/data/tags/tag';

import type { AppThunk, RootState } from '@app/redux/store';
import { isKnownLanguage } from '@app/i18n/languageNames';
import type { Services } from '@app/services';

import { selectUnsavedDrafts } from './draftsSlice';
import { writeOwnToken } from './memoStorage';
import {
  ownTokensAdded,
  selectAllRecords,
  selectIsDamagedLink,
  selectIsOwnToken,
  selectMemoByLink,
} from './slice';

/** What a tag's content means on this phone. */
export function classifyContent(
  state: RootState,
  { build, i18n }: Services,
  content: TagContent,
): ScanOutcome {
  // An unknown language code counts as a missing one.
  const texts = content.texts.map(text =>
    isKnownLanguage(text.lang) ? text : { ...text, lang: '' },
  );
  return classify(
    { ...content, texts },
    {
      origin: build.linkOrigin,
      appLanguage: i18n.language,
      drafts: selectUnsavedDrafts(state),
      findMemo: path => selectMemoByLink(state, path),
      isDamagedLink: id => selectIsDamagedLink(state, id),
      isOwnToken: token => selectIsOwnToken(state, token),
    },
  );
}

/** Whether the tag is free, or holds only what an earlier try wrote for this memo or draft. */
export function isTagFreeFor(
  state: RootState,
  services: Services,
  tag: Tag,
  id: string,
): boolean {
  const outcome = classifyContent(state, services, readContent(tag.records));
  if (outcome.kind === 'unfinishedSave') return outcome.draft.id === id;
  if (outcome.kind === 'unfinishedMove') return outcome.memo.id === id;
  return isFree(outcome);
}

/**
 * Chooses the token to write for a memo. A write that was reported as failed may
 * still have landed, so a token is retried only on its own tag, and every token
 * is remembered as this phone's.
 */
export function assignToken(
  memoId: string,
  tag: Tag,
  earlierTry: TagAssignment | null,
): AppThunk<Promise<TagAssignment>> {
  return async (dispatch, _getState, { build, storage }) => {
    if (earlierTry && isAssignedTag(tag, earlierTry, build.linkOrigin))
      return { tagToken: earlierTry.tagToken, tagUid: tag.uid };

    const tagToken = uuid();
    await writeOwnToken(storage, tagToken, memoId);
    dispatch(ownTokensAdded({ [tagToken]: memoId }));
    return { tagToken, tagUid: tag.uid };
  };
}

/** The other memos that were on the tag that `memo` has just been written to, now without it. */
export function memosDisplacedBy(state: RootState, memo: Memo): Memo[] {
  return selectAllRecords(state)
    .filter(
      other => other.id !== memo.id && isSameUid(other.tagUid, memo.tagUid),
    )
    .map(withoutTag);
}
