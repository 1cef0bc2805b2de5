import { getEpochMs, type LiftOutage, type NoticeEffect, type StationNotice } from '@alight/core';
import { z } from 'zod';

import {
  optionalTimeField,
  parseRows,
  removeDuplicates,
  textField,
  type StationLookup,
} from './feedRows';

const NO_STEP_FREE_PATTERN =
  /no step[- ]?free|step[- ]?free access (is|will be) (not |un)available|step[- ]?free access will not be available/i;

const noticeRowSchema = z.object({
  atcoCode: z.string(),
  stationAtcoCode: textField,
  description: textField.refine((text) => text !== ''),
  type: textField,
  fromDate: optionalTimeField,
  toDate: optionalTimeField,
});

const liftRowSchema = z.object({
  stationUniqueId: z.string(),
  disruptedLiftUniqueIds: z.array(z.string().trim()),
  message: textField,
});

/** A "Part Closure" is a line closure repeated at each station on it: the station is open. */
export function classifyNotice(text: string, type = ''): NoticeEffect {
  if (type === 'Closure') return 'closed';
  return NO_STEP_FREE_PATTERN.test(text) ? 'noStepFreeAccess' : 'information';
}

export function parseStationNotices(body: unknown, stations: StationLookup): StationNotice[] {
  const notices = parseRows(body, noticeRowSchema, 'station notices').flatMap((row) => {
    // A few hubs, such as West Hampstead, hold several of the network's stations.
    const affectedStations = [row.stationAtcoCode, row.atcoCode].flatMap((id) => {
      const hubStations = stations.listStationsInHub(id);
      return hubStations.length > 0 ? hubStations : (stations.findStationByNaptanId(id) ?? []);
    });
    return affectedStations.map((station) => ({
      stationId: station.id,
      stationName: station.name,
      text: row.description,
      effect: classifyNotice(row.description, row.type),
      startsAt: row.fromDate,
      endsAt: row.toDate,
    }));
  });
  // A notice repeats for each stop and mode of a station, sometimes with a later start.
  notices.sort(
    (first, second) => getEpochMs(first.startsAt ?? 0) - getEpochMs(second.startsAt ?? 0),
  );
  return removeDuplicates(notices, ({ startsAt, ...otherFields }) => otherFields);
}

export function parseLiftOutages(body: unknown, stations: StationLookup): LiftOutage[] {
  const outages = parseRows(body, liftRowSchema, 'lift outages').flatMap((row) => {
    const lifts = row.disruptedLiftUniqueIds.flatMap((liftId) => stations.findLift(liftId) ?? []);
    const liftIds = lifts.map(({ id }) => id);
    // Two stations can share a hub id, so a lift identifies its station more precisely.
    const station = stations.findStationByNaptanId(lifts[0]?.stationId ?? row.stationUniqueId);
    if (!station) return [];
    const outage = { stationId: station.id, stationName: station.name, liftIds, text: row.message };
    // An unknown lift could be on any path, even if the row also names known ones.
    return liftIds.length > 0 && liftIds.length < row.disruptedLiftUniqueIds.length
      ? [outage, { ...outage, liftIds: [], text: 'Another lift is also out of service.' }]
      : outage;
  });
  return removeDuplicates(outages);
}
