import { getDistanceMeters, type BusStop, type Coordinates } from '@alight/core';
import type { Stop, Timetable } from '@alight/routing';

const OUTSIDE_RADIUS_METERS = 250;
const MAX_OUTSIDE_STOP_COUNT = 12;

const routeCollator = new Intl.Collator('en', { numeric: true });

export function findBusStop(timetable: Timetable, stopId: string): BusStop | undefined {
  const stop = timetable
    .listStopIndexes(stopId)
    .map((stopIndex) => timetable.getStop(stopIndex))
    .find(isBusStop);
  return stop && buildBusStop(timetable, stop);
}

/** Nearest first. */
export function listBusStopsOutside(timetable: Timetable, station: Coordinates): BusStop[] {
  return timetable.stops
    .filter((stop) => isBusStop(stop) && getDistanceMeters(station, stop) <= OUTSIDE_RADIUS_METERS)
    .sort((first, second) => getDistanceMeters(station, first) - getDistanceMeters(station, second))
    .map((stop) => buildBusStop(timetable, stop))
    .filter(({ lineIds }) => lineIds.length > 0)
    .slice(0, MAX_OUTSIDE_STOP_COUNT);
}

function isBusStop(stop: Stop): boolean {
  return stop.stationId === null;
}

function buildBusStop(
  timetable: Timetable,
  { id, name, lat, lon, platformCode, description }: Stop,
): BusStop {
  return {
    id,
    name,
    lat,
    lon,
    letter: platformCode || null,
    towards: description.replace(/^Towards /, '') || null,
    lineIds: timetable
      .listSiteLines(id)
      .map((line) => line.id)
      .sort(routeCollator.compare),
  };
}
