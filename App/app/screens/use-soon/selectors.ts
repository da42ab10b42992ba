import { createSelector } from '@reduxjs/toolkit';
import { parseISO } from 'date-fns/parseISO';

import { warningFor } from '@tapeko/data/memos/useBy';

import { selectToday } from '@app/features/app/slice';
import { selectMemos } from '@app/features/memos/slice';

/** The memos that have a use-by date, the earliest first. */
export const selectDatedMemos = createSelector([selectMemos], memos =>
  memos
    .flatMap(memo => (memo.useBy ? { memo, time: Date.parse(memo.useBy) } : []))
    .sort((one, other) => one.time - other.time)
    .map(({ memo }) => memo),
);

/** The memos whose date has passed or is within a week. */
export const selectDueMemos = createSelector(
  [selectDatedMemos, selectToday],
  (memos, today) => {
    const now = parseISO(today);
    return memos.filter(memo => warningFor(memo.useBy, now));
  },
);

export const selectPassedCount = createSelector(
  [selectDueMemos, selectToday],
  (memos, today) => memos.filter(({ useBy }) => useBy && useBy < today).length,
);
