import { createStationLocation, type Location } from '@alight/core';
import type { Stop } from '@alight/routing';

import type { Network } from '../loadNetwork';

function createBusStopLocation({ id, name, lat, lon, platformCode, description }: Stop): Location {
  const label = platformCode ? `Stop ${platformCode}` : 'Bus stop';
  return {
    id,
    name,
    type: 'stop',
    lat,
    lon,
    description: description ? `${label} · ${description}` : label,
  };
}

/** Finds a station or a bus stop. */
export function findSiteLocation(
  { stations, timetable }: Network,
  siteId: string,
): Location | undefined {
  const station = stations.findStation(siteId);
  if (station) return createStationLocation(station);
  const [stopIndex] = timetable.listStopIndexes(siteId);
  return stopIndex === undefined ? undefined : createBusStopLocation(timetable.getStop(stopIndex));
}
