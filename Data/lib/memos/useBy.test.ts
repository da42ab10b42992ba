import { shiftedDay, warningFor } from './useBy';

const LATE_EVENING = new Date(2027, 0, 7, 23, 59);

test.each([
  ['2027-01-06', { kind: 'passed' }],
  ['2027-01-07', { kind: 'today' }],
  ['2027-01-08', { kind: 'near', days: 1 }],
  ['2027-01-14', { kind: 'near', days: 7 }],
  ['2027-01-15', null],
  [null, null],
])('late on 7 January, the warning for %s is %j', (useBy, warning) => {
  expect(warningFor(useBy, LATE_EVENING)).toEqual(warning);
});

test('without a date, a shift starts from today', () => {
  expect(shiftedDay(null, { days: 3 }, LATE_EVENING)).toBe('2027-01-10');
});

test('a month after 31 January is still in February', () => {
  expect(shiftedDay('2027-01-31', { months: 1 }, LATE_EVENING)).toBe(
    '2027-02-28',
  );
});
