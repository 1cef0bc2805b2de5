export * from './buildTimetableData';
export * from './departures';
export * from './hops';
export * from './rangeOffsets';
export * from './serviceDays';
export * from './Timetable';
export * from './timetableData';
export * from './timetableInput';
