export * from './buildTimetableData';
export * from './departures';
export * from './serviceDays';
export * from './Timetable';
export * from './timetableData';
export * from './timetableInput';
