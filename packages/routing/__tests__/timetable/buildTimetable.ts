import { addDays, getLondonEpochMs } from '@alight/core';

import { buildTimetableData, Timetable } from '../../src/timetable';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const MONDAY_DATE = '2027-02-01';

function parseClockSeconds(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return (hours * 60 + minutes) * 60;
}

/** Parses "tue 00:05" or "2027-03-28 09:00", in London time. */
export function parseEpochMs(text) {
  const [day, clockTime] = text.split(' ');
  const date = WEEKDAYS.includes(day) ? addDays(MONDAY_DATE, WEEKDAYS.indexOf(day)) : day;
  return getLondonEpochMs(date, parseClockSeconds(clockTime));
}

/** The stop "A2" is a platform of the station "A". A lower-case id is a bus stop. */
function buildStop(id) {
  const stationId = /^[A-Z]/.exec(id)?.[0] ?? null;
  const lon = (id.toUpperCase().charCodeAt(0) - 65) / 100;
  return {
    id,
    name: id,
    stationId,
    platformCode: '',
    description: '',
    smsCode: '',
    lat: 51.5,
    lon,
  };
}

export function buildTimetableFromPatterns(
  patterns,
  stopIds = patterns.flatMap(({ calls }) => calls.map(({ stopId }) => stopId)),
) {
  const lineIds = new Set(patterns.map(({ lineId }) => lineId));
  return new Timetable(
    buildTimetableData({
      isApproximate: false,
      lines: [...lineIds].map((id) => ({ id, name: id, mode: 'tube' })),
      stops: [...new Set(stopIds)].map(buildStop),
      patterns,
    }),
  );
}

/**
 * Builds a timetable from trips such as "victoria mon,tue: A 08:00, B 08:05 no-pickup, C 08:10".
 * A trip without weekdays runs daily. Trips with the same line and calls share a pattern.
 */
export function buildTimetable(tripTexts) {
  const patternsByKey = new Map();
  for (const tripText of tripTexts) {
    const [header, callsText] = tripText.split(': ');
    const [lineId, days = WEEKDAYS.join()] = header.split(' ');
    const callFields = callsText.split(', ').map((callText) => callText.split(' '));
    const calls = callFields.map(([stopId, , restriction]) => ({
      stopId,
      canBoard: restriction !== 'no-pickup',
      canAlight: restriction !== 'no-drop-off',
    }));
    const times = callFields.map(([, clockTime]) => parseClockSeconds(clockTime));
    const offsets = times.map((seconds) => seconds - times[0]);

    const key = JSON.stringify([lineId, calls]);
    const pattern = patternsByKey.get(key) ?? {
      lineId,
      headsign: calls.at(-1).stopId,
      calls,
      profiles: [],
      trips: [],
    };
    pattern.trips.push({
      startSeconds: times[0],
      profileIndex: pattern.profiles.length,
      weekdayMask: days.split(',').reduce((mask, day) => mask | (1 << WEEKDAYS.indexOf(day)), 0),
    });
    pattern.profiles.push({ arrivalSeconds: offsets, departureSeconds: offsets });
    patternsByKey.set(key, pattern);
  }
  return buildTimetableFromPatterns([...patternsByKey.values()]);
}
