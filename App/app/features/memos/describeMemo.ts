import type { i18n as I18n } from 'i18next';

import type { Memo } from '@tapeko/data/memos/memo';
import { firstWords } from '@tapeko/data/memos/names';
import { warningFor } from '@tapeko/data/memos/useBy';
import { languageToSpeak } from '@tapeko/data/tags/textLanguage';

import type { BadgeProps } from '@app/components/Badge';
import { dayForm, formatDate, formatDuration } from '@app/i18n/formats';

/** The title or, without one, a typed memo's first words or a name such as "Freezer 7". */
export function memoName(
  { title, text, autoName }: Pick<Memo, 'title' | 'text' | 'autoName'>,
  i18n: I18n,
): string {
  if (title) return title;
  if (text) return firstWords(text);
  const noun = autoName?.label || i18n.t('memo.untitled');
  return autoName ? `${noun} ${autoName.number}` : noun;
}

export function memoLength(memo: Memo, i18n: I18n): string {
  return memo.audioPath
    ? formatDuration(memo.durationMs, i18n)
    : i18n.t('memo.typed');
}

/** The sentence to speak before a memo. Null unless the date has passed or is near. */
export function dateWarning(
  { useBy }: Pick<Memo, 'useBy'>,
  i18n: I18n,
): string | null {
  const warning = warningFor(useBy, new Date());
  if (!useBy || !warning) return null;
  if (warning.kind === 'near')
    return i18n.t('useBy.near', { count: warning.days });
  if (warning.kind === 'today') return i18n.t('useBy.today');
  return i18n.t('useBy.passed', { date: formatDate(useBy, i18n) });
}

/** "3 days" for a row or, if `long`, "Use in 3 days". Null unless the date has passed or is near. */
export function dateBadge(
  useBy: string | null,
  i18n: I18n,
  form: 'short' | 'long' = 'short',
): BadgeProps | null {
  const warning = warningFor(useBy, new Date());
  if (!warning) return null;
  if (warning.kind === 'passed')
    return {
      icon: 'useSoon',
      label: i18n.t(`useBy.${form}.passed`),
      tone: 'past',
    };

  const label =
    warning.kind === 'today'
      ? i18n.t(`useBy.${form}.today`)
      : i18n.t(`useBy.${form}.near`, { count: warning.days });
  return { icon: 'clock', label, tone: 'soon' };
}

/** "Recorded today", "Deleted 2 January" and the like. */
export function describeDay(
  event: 'created' | 'written' | 'firstMade' | 'changed' | 'deleted',
  time: string,
  i18n: I18n,
): string {
  return i18n.t(`memo.${event}.${dayForm(time)}`, {
    date: formatDate(time, i18n),
  });
}

/** The language of a typed memo's voice. Memos from version 1.0 have no `textLang`. */
export function memoLanguage({ text, textLang }: Memo, i18n: I18n): string {
  return languageToSpeak(text ?? '', textLang ?? i18n.language, i18n.language);
}
