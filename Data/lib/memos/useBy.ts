import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const NEAR_DAYS = 7;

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

/** The day that lies `shift` after `day`, or after today if there is none. */
export function shiftedDay(
  day: string | null,
  shift: Duration,
  now: Date,
): string {
  return lightFormat(add(day ? parseISO(day) : now, shift), 'yyyy-MM-dd');
}
