import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const NEAR_DAYS = 7;
const LAST_DAY = 31;

type UseByWarning =
  { kind: 'passed' } | { kind: 'today' } | { kind: 'near'; days: number };

/** A use-by date is a day in the phone's own calendar, not an instant. */
export function warningFor(
  useBy: string | null,
  now: Date,
): UseByWarning | null {
  if (useBy === null) return null;

  const days = differenceInCalendarDays(parseISO(useBy), now);
  if (days < 0) return { kind: 'passed' };
  if (days === 0) return { kind: 'today' };
  return days <= NEAR_DAYS ? { kind: 'near', days } : null;
}

export function shiftedDay(day: string, shift: Duration): string {
  return lightFormat(add(parseISO(day), shift), 'yyyy-MM-dd');
}

/**
 * A date that is being chosen. `month` counts from 0. `day` may lie past the
 * month's end, so that stepping through February does not turn 31 into 28.
 */
type DateParts = { year: number; month: number; day: number };

/** Many packets print only a month, so the day defaults to the month's last. */
export function toDateParts(useBy: string | null, now: Date): DateParts {
  const date = useBy ? parseISO(useBy) : now;
  return {
    year: date.getFullYear(),
    month: date.getMonth(),
    day: useBy && !isLastDayOfMonth(date) ? date.getDate() : LAST_DAY,
  };
}

export function fromDateParts({ year, month, day }: DateParts): string {
  const lastDay = getDaysInMonth(new Date(year, month));
  return lightFormat(
    new Date(year, month, Math.min(day, lastDay)),
    'yyyy-MM-dd',
  );
}

/** The month and the day wrap around, so that no step changes another part. */
export function stepDatePart(
  parts: DateParts,
  part: keyof DateParts,
  step: 1 | -1,
): DateParts {
  const { year, month, day } = parts;
  if (part === 'year') return { ...parts, year: year + step };
  if (part === 'month') return { ...parts, month: (month + step + 12) % 12 };

  const lastDay = getDaysInMonth(new Date(year, month));
  const nextDay = Math.min(day, lastDay) + step;
  if (nextDay > lastDay) return { ...parts, day: 1 };
  if (nextDay < 1) return { ...parts, day: LAST_DAY };
  return { ...parts, day: nextDay };
}
