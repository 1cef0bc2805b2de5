import { z } from 'zod';

const YEAR_RANGE_ERROR = 'year must be from 2000 to 2099';

function hasSupportedYear(isoText: string): boolean {
  return isoText.startsWith('20');
}

/** YYYY-MM-DD. */
export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, YEAR_RANGE_ERROR);

/** ISO 8601 with Z or an offset. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, YEAR_RANGE_ERROR);
