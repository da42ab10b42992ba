import {
  fromDateParts,
  shiftedDay,
  stepDatePart,
  toDateParts,
  warningFor,
} from './useBy';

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

test('a month after 31 January is still in February', () => {
  expect(shiftedDay('2027-01-31', { months: 1 })).toBe('2027-02-28');
});

test('without a date, choosing starts at the last day of this month', () => {
  expect(fromDateParts(toDateParts(null, LATE_EVENING))).toBe('2027-01-31');
});

test.each([
  ['2027-01-31', '2027-03-31'],
  ['2027-01-30', '2027-03-30'],
])('stepping from %s through February ends at %s', (from, to) => {
  const february = stepDatePart(toDateParts(from, LATE_EVENING), 'month', 1);

  expect(fromDateParts(stepDatePart(february, 'month', 1))).toBe(to);
});

test.each([
  ['2027-09-30', 'month', 1, '2027-10-31'],
  ['2027-01-12', 'month', -1, '2027-12-12'],
  ['2027-02-28', 'year', 1, '2028-02-29'],
  ['2027-02-28', 'day', -1, '2027-02-27'],
  ['2027-02-28', 'day', 1, '2027-02-01'],
  ['2027-02-01', 'day', -1, '2027-02-28'],
])('%s with its %s stepped by %i is %s', (from, part, step, to) => {
  const parts = toDateParts(from, LATE_EVENING);

  expect(fromDateParts(stepDatePart(parts, part, step))).toBe(to);
});
