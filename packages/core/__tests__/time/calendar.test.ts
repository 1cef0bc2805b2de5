import {
  addDays,
  countDaysBetween,
  formatDate,
  formatRelativeDay,
  getWeekStartDate,
  isBankHoliday,
  listBankHolidays,
} from '../../src/time';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is a whole number across a clock change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('a Sunday belongs to the week that starts on the previous Monday', () => {
  expect(getWeekStartDate('2027-01-10')).toBe('2027-01-04');
});

test('lists the bank holidays of 2027, with substitutes for a Christmas weekend', () => {
  expect(listBankHolidays(2027).map((date) => date.slice(5))).toEqual([
    '01-01',
    '03-26',
    '03-29',
    '05-03',
    '05-31',
    '08-30',
    '12-27',
    '12-28',
  ]);
});

test.each(['2026-04-03', '2038-04-23', '2049-04-16', '2076-04-17'])(
  'Good Friday %s is a bank holiday',
  (date) => {
    expect(isBankHoliday(date)).toBe(true);
  },
);

test('formatDate includes the year', () => {
  expect(formatDate('2027-01-09')).toBe('9 Jan 2027');
});

test.each([
  ['2027-01-08', 'Yesterday'],
  ['2027-01-09', 'Today'],
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-11', 'Mon 11 Jan'],
])('on 2027-01-09, %s reads %s', (date, expected) => {
  expect(formatRelativeDay(date, '2027-01-09')).toBe(expected);
});
