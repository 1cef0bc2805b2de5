import { buildRangeOffsets, getSiteId, type Timetable } from '../timetable';

/** The longest street walk of a transfer, by how many of its ends are stations. */
const MAX_TRANSFER_METERS = [250, 500, 1000];

/** Symmetric street walks between sites. Site `i` owns `[offsets[i], offsets[i + 1])`. */
export interface SiteFootpaths {
  siteIds: readonly string[];
  offsets: ArrayLike<number>;
  targetIndexes: ArrayLike<number>;
  distancesMeters: ArrayLike<number>;
}

/** The same walks between stops. A bus stop also has a walk of 0 m to itself. */
export interface StopFootpaths {
  firstFootpathByStop: Uint32Array;
  stopIndexes: Uint32Array;
  distancesMeters: Uint16Array;
}

export function buildStopFootpaths(timetable: Timetable, footpaths: SiteFootpaths): StopFootpaths {
  const { siteIds, offsets, targetIndexes } = footpaths;
  const siteIndexById = new Map(siteIds.map((siteId, siteIndex) => [siteId, siteIndex]));
  const stopIndexesBySite = siteIds.map((siteId) => timetable.listStopIndexes(siteId));
  const stationCounts = timetable.stops.map(({ stationId }) => (stationId === null ? 0 : 1));
  const stopIndexes: number[] = [];
  const distancesMeters: number[] = [];

  function addFootpath(fromStopIndex: number, toStopIndex: number, distanceMeters: number): void {
    const stationCount = stationCounts[fromStopIndex]! + stationCounts[toStopIndex]!;
    if (distanceMeters > MAX_TRANSFER_METERS[stationCount]!) return;
    stopIndexes.push(toStopIndex);
    distancesMeters.push(distanceMeters);
  }

  function addSiteFootpaths(fromStopIndex: number, siteIndex: number): void {
    for (let index = offsets[siteIndex]!; index < offsets[siteIndex + 1]!; index++) {
      for (const toStopIndex of stopIndexesBySite[targetIndexes[index]!]!) {
        addFootpath(fromStopIndex, toStopIndex, footpaths.distancesMeters[index]!);
      }
    }
  }

  const footpathCounts = timetable.stops.map((stop, stopIndex) => {
    const firstFootpath = stopIndexes.length;
    const siteIndex = siteIndexById.get(getSiteId(stop));
    if (stop.stationId === null) addFootpath(stopIndex, stopIndex, 0);
    if (siteIndex !== undefined) addSiteFootpaths(stopIndex, siteIndex);
    return stopIndexes.length - firstFootpath;
  });

  return {
    firstFootpathByStop: buildRangeOffsets(footpathCounts),
    stopIndexes: Uint32Array.from(stopIndexes),
    distancesMeters: Uint16Array.from(distancesMeters),
  };
}
