import type { i18n as I18n } from 'i18next';

import type { Memo } from '@tapeko/data/memos/memo';
import { warningFor } from '@tapeko/data/memos/useBy';

import { formatDate, formatDuration, formatTime } from '@app/i18n/formats';

/** The title or, without one, the date and time. */
export function memoName(
  { title, createdAt }: Pick<Memo, 'title' | 'createdAt'>,
  i18n: I18n,
): string {
  return (
    title ||
    i18n.t('memo.untitled', {
      date: formatDate(createdAt, i18n),
      time: formatTime(createdAt, i18n),
    })
  );
}

export function memoLength(memo: Memo, i18n: I18n): string {
  return memo.audioPath
    ? formatDuration(memo.durationMs, i18n)
    : i18n.t('memo.typed');
}

/** Null unless the use-by date has passed or is near. */
export function dateWarning({ useBy }: Memo, i18n: I18n): string | null {
  const warning = warningFor(useBy, new Date());
  if (!useBy || !warning) return null;
  if (warning.kind === 'near')
    return i18n.t('useBy.near', { count: warning.days });
  if (warning.kind === 'today') return i18n.t('useBy.today');
  return i18n.t('useBy.passed', { date: formatDate(useBy, i18n) });
}
