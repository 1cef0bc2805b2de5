import fc from 'fast-check';

import {
  dateSchema,
  dateTimeSchema,
  formatLondonIso,
  formatLondonTime,
  getLondonDate,
  getLondonEpochMs,
  getServiceDate,
  getServiceDateEndMs,
  getServiceEpochMs,
  SECONDS_PER_HOUR,
} from '../../src/time';

const epochMsArbitrary = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2099, 0) });

describe('London time', () => {
  test('agrees with the IANA time zone database', () => {
    const formatter = new Intl.DateTimeFormat('sv-SE', {
      timeZone: 'Europe/London',
      dateStyle: 'short',
      timeStyle: 'short',
    });

    fc.assert(
      fc.property(epochMsArbitrary, (epochMs) => {
        expect(`${getLondonDate(epochMs)} ${formatLondonTime(epochMs)}`).toBe(
          formatter.format(epochMs),
        );
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  test.each([
    ['2027-03-28T00:59:59Z', '2027-03-28T00:59:59+00:00'],
    ['2027-03-28T01:00:00Z', '2027-03-28T02:00:00+01:00'],
    ['2027-10-31T00:59:59Z', '2027-10-31T01:59:59+01:00'],
    ['2027-10-31T01:00:00Z', '2027-10-31T01:00:00+00:00'],
    ['2027-06-01T04:00:00-04:00', '2027-06-01T09:00:00+01:00'],
  ])('formats %s as %s', (instant, expected) => {
    expect(formatLondonIso(instant)).toBe(expected);
  });

  test.each([
    ['09:00 after the clocks go forward', '2027-03-28', 9, '2027-03-28T09:00:00+01:00'],
    ['09:00 after the clocks go back', '2027-10-31', 9, '2027-10-31T09:00:00+00:00'],
    ['a skipped time to an hour later', '2027-03-28', 1.5, '2027-03-28T02:30:00+01:00'],
    ['a repeated time to its first occurrence', '2027-10-31', 1.5, '2027-10-31T01:30:00+01:00'],
  ])('resolves %s', (_, date, hour, expected) => {
    expect(formatLondonIso(getLondonEpochMs(date, hour * SECONDS_PER_HOUR))).toBe(expected);
  });
});

describe('service dates', () => {
  test.each([
    ['2027-06-02T04:29:59+01:00', '2027-06-01'],
    ['2027-06-02T04:30:00+01:00', '2027-06-02'],
  ])('%s belongs to %s', (instant, expected) => {
    expect(getServiceDate(instant)).toBe(expected);
  });

  test('a service date ends at 04:30 local time across a clock change', () => {
    expect(formatLondonIso(getServiceDateEndMs('2027-03-27'))).toBe('2027-03-28T04:30:00+01:00');
  });

  test.each(['2027-03-28', '2027-10-31'])('timetable 09:00 is 09:00 on %s', (serviceDate) => {
    expect(formatLondonTime(getServiceEpochMs(serviceDate, 9 * SECONDS_PER_HOUR))).toBe('09:00');
  });

  test('timetable 24:30 is on the next calendar date', () => {
    expect(formatLondonIso(getServiceEpochMs('2027-01-12', 24.5 * SECONDS_PER_HOUR))).toBe(
      '2027-01-13T00:30:00+00:00',
    );
  });
});

describe('schemas', () => {
  test.each(['2027-02-30', '9999-12-31', '9 Jan 2027'])('dateSchema rejects %s', (date) => {
    expect(dateSchema.safeParse(date).success).toBe(false);
  });

  test.each(['2027-01-09T09:00Z', '2027-06-01T09:00:00.5+01:00'])(
    'dateTimeSchema accepts %s',
    (dateTime) => {
      expect(dateTimeSchema.parse(dateTime)).toBe(dateTime);
    },
  );

  test('dateTimeSchema rejects a time without an offset', () => {
    expect(dateTimeSchema.safeParse('2027-01-09T09:00:00').success).toBe(false);
  });
});
