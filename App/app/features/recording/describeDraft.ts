import type { i18n as I18n } from 'i18next';

import { type Draft, isReplacement } from '@tapeko/data/memos/draft';
import { firstWords } from '@tapeko/data/memos/names';

import type { RootState } from '@app/redux/store';
import { memoName } from '@app/features/memos/describeMemo';
import { selectMemo } from '@app/features/memos/slice';
import { formatDuration } from '@app/i18n/formats';

/** Its title, the name of the memo that it changes, its first words, or its length. */
export function draftName(state: RootState, draft: Draft, i18n: I18n): string {
  const title = draft.details.title?.trim();
  if (title) return title;
  const memo = selectMemo(state, draft.memoId ?? '');
  if (memo && isReplacement(draft)) return memoName(memo, i18n);
  if (draft.text) return firstWords(draft.text);
  return i18n.t('unsaved.recording', {
    length: formatDuration(draft.durationMs, i18n),
  });
}
