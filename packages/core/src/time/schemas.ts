import { z } from 'zod';

const YEAR_RANGE_ERROR = 'year must be from 2000 to 2099';

function hasSupportedYear(isoText: string): boolean {
  return isoText.startsWith('20');
}

/** YYYY-MM-DD. */
export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, YEAR_RANGE_ERROR);

const DATE_TIME_PATTERNS = [
  z.regexes.datetime({ offset: true }),
  z.regexes.datetime({ offset: true, precision: z.TimePrecision.Minute }),
];

/** ISO 8601 with Z or an offset. Seconds are optional. */
export const dateTimeSchema = z
  .string()
  .refine((text) => DATE_TIME_PATTERNS.some((pattern) => pattern.test(text)), {
    error: 'must be an ISO 8601 time with an offset, such as 2027-06-01T09:00:00+01:00',
    abort: true,
  })
  .refine(hasSupportedYear, YEAR_RANGE_ERROR);

/** A time in a response. */
export const instantSchema = z.iso.datetime({ offset: true });
