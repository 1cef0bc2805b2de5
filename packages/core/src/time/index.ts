export * from './bankHolidays';
export * from './calendar';
export * from './formatDates';
export * from './londonTime';
export * from './schemas';
export * from './serviceDate';
export * from './units';
