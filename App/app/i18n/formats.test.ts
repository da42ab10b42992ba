import { createI18n } from './createI18n';
import {
  dayForm,
  formatClock,
  formatDate,
  formatDuration,
  formatFullDate,
  formatNumber,
  formatPrice,
  formatTime,
} from './formats';

const english = createI18n('en');
const german = createI18n('de');

describe('durations', () => {
  it.each([
    ['en', 65, '1 minute 5 seconds'],
    ['de', 121, '2 Minuten 1 Sekunde'],
    ['el', 65, '1 λεπτό 5 δευτερόλεπτα'],
    ['ja', 65, '1分 5秒'],
    ['pl', 65, '1 minuta 5 sekund'],
    ['pl', 142, '2 minuty 22 sekundy'],
  ])('in %s, %i seconds are spoken as "%s"', (language, seconds, spoken) => {
    expect(formatDuration(seconds * 1000, createI18n(language))).toBe(spoken);
  });

  it('speaks whole minutes without seconds', () => {
    expect(formatDuration(300_000, english)).toBe('5 minutes');
  });

  it('speaks less than a second as one second', () => {
    expect(formatDuration(400, english)).toBe('1 second');
  });

  it('shows a clock with two digits for the seconds', () => {
    expect(formatClock(65_900)).toBe('1:05');
  });
});

describe('dates', () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-03-10T00:30:00') });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it.each([
    ['en', '2 January'],
    ['de', '2. Januar'],
    ['el', '2 Ιανουαρίου'],
    ['ja', '1月2日'],
    ['pl', '2 stycznia'],
    ['pt-PT', '2 de janeiro'],
  ])('in %s, a date of this year reads "%s"', (language, date) => {
    expect(formatDate('2027-01-02', createI18n(language))).toBe(date);
  });

  it('adds the year to a date of another year', () => {
    expect(formatDate('2026-12-31', english)).toBe('31 December 2026');
  });

  it('keeps this year in a full date', () => {
    expect(formatFullDate('2027-01-02', german)).toBe('2. Januar 2027');
  });

  it('tells the time without seconds', () => {
    expect(formatTime('2027-01-02T14:05:59', german)).toBe('14:05');
  });

  it.each([
    ['2027-03-10T00:00:00', 'today'],
    ['2027-03-09T23:59:00', 'yesterday'],
    ['2027-03-08T23:59:00', 'date'],
    ['2027-03-11T00:00:00', 'date'],
  ])('goes by the calendar to give %s the form "%s"', (iso, form) => {
    expect(dayForm(iso)).toBe(form);
  });
});

describe('numbers', () => {
  it('uses the language’s decimal sign', () => {
    expect(formatNumber(1.25, german)).toBe('1,25');
  });

  it('puts the currency where the language has it', () => {
    expect(formatPrice(19.9, 'EUR', german)).toBe('19,90\u00a0€');
  });
});
