import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { i18n as I18n } from 'i18next';

/** The English texts are British, so their dates are too. */
function localeOf({ language }: I18n): string {
  return language === 'en' ? 'en-GB' : language;
}

const FULL_DATE = { day: 'numeric', month: 'long', year: 'numeric' } as const;

/** "2 January 2027" */
export function formatFullDate(iso: string, i18n: I18n): string {
  return parseISO(iso).toLocaleDateString(localeOf(i18n), FULL_DATE);
}

/** "2 January", with the year unless it is this one. */
export function formatDate(iso: string, i18n: I18n): string {
  const date = parseISO(iso);
  if (date.getFullYear() !== new Date().getFullYear())
    return formatFullDate(iso, i18n);
  return date.toLocaleDateString(localeOf(i18n), {
    day: 'numeric',
    month: 'long',
  });
}

/** "2 Jan", with the year unless it is this one. Screen readers get `formatDate`. */
export function formatShortDate(iso: string, i18n: I18n): string {
  const date = parseISO(iso);
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  return date.toLocaleDateString(localeOf(i18n), {
    day: 'numeric',
    month: 'short',
    year: isThisYear ? undefined : 'numeric',
  });
}

/** "Tuesday" */
export function formatWeekday(iso: string, i18n: I18n): string {
  return parseISO(iso).toLocaleDateString(localeOf(i18n), { weekday: 'long' });
}

export function formatTime(iso: string, i18n: I18n): string {
  return parseISO(iso).toLocaleTimeString(localeOf(i18n), {
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** Chooses among a text's forms for today, yesterday and any other date. */
export function dayForm(iso: string): 'today' | 'yesterday' | 'date' {
  const daysAgo = differenceInCalendarDays(new Date(), parseISO(iso));
  if (daysAgo === 0) return 'today';
  return daysAgo === 1 ? 'yesterday' : 'date';
}

function minutesAndSeconds(ms: number): [number, number] {
  const seconds = Math.floor(ms / 1000);
  return [Math.floor(seconds / 60), seconds % 60];
}

/** "1:05" */
export function formatClock(ms: number): string {
  const [minutes, seconds] = minutesAndSeconds(ms);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** "1 minute 5 seconds". Screen readers take "1:05" for a time of day. */
export function formatDuration(ms: number, { t }: I18n): string {
  const [minutes, seconds] = minutesAndSeconds(Math.max(ms, 1000));
  return [
    minutes > 0 && t('duration.minutes', { count: minutes }),
    seconds > 0 && t('duration.seconds', { count: seconds }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatNumber(value: number, i18n: I18n): string {
  return value.toLocaleString(localeOf(i18n));
}

export function formatPrice(
  amount: number,
  currency: string,
  i18n: I18n,
): string {
  return amount.toLocaleString(localeOf(i18n), { style: 'currency', currency });
}
