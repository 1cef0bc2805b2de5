export * from './packedFormat';

// For the importer, which depends on this package alone.
export {
  CYCLE_SHUTTLE_LINE_ID,
  DAYS_PER_WEEK,
  getLineInfo,
  isRailLine,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from '@alight/core';
