import { buildStopFootpaths, ServiceFilter, StationWalks, TransferModel } from '../../src/router';
import { buildRangeOffsets, getSiteId, listServiceDays } from '../../src/timetable';
import { parseEpochMs } from '../timetable/buildTimetable';

const RATES = {
  secondsPerMeter: 1,
  stationTimeFactor: 1,
  secondsPerLift: 0,
};

/**
 * `paths` overrides walks inside stations: `{ 'A1 A2': { minutes: 3 }, 'street A1': null }`.
 * By default a change takes one minute, and an entry or exit takes none.
 */
export function findPathCost(paths, from, to) {
  const key = `${from} ${to}`;
  const path = key in paths ? paths[key] : { minutes: key.includes('street') ? 0 : 1 };
  return path && { durationSeconds: path.minutes * 60, liftCount: path.liftCount ?? 0 };
}

export function buildStationAccess(timetable, paths) {
  return {
    findWalks: (stopId) => ({
      entry: findPathCost(paths, 'street', stopId),
      exit: findPathCost(paths, stopId, 'street'),
      transfers: timetable.listStopIndexes(stopId[0]).flatMap((stopIndex) => {
        const toStopId = timetable.getStop(stopIndex).id;
        const cost = findPathCost(paths, stopId, toStopId);
        return cost ? { ...cost, toStopId } : [];
      }),
    }),
  };
}

/** `footpaths` lists `[siteId, siteId, meters]`, each pair once. */
function buildFootpaths(timetable, footpaths) {
  const siteIds = [...new Set(timetable.stops.map(getSiteId))];
  const rows = footpaths.flatMap(([first, second, meters]) => [
    [first, second, meters],
    [second, first, meters],
  ]);
  const rowsBySite = siteIds.map((siteId) => rows.filter(([from]) => from === siteId));
  return buildStopFootpaths(timetable, {
    siteIds,
    offsets: buildRangeOffsets(rowsBySite.map(({ length }) => length)),
    targetIndexes: rowsBySite.flat().map(([, to]) => siteIds.indexOf(to)),
    distancesMeters: rowsBySite.flat().map(([, , meters]) => meters),
  });
}

/** Walking takes one second a metre. */
export function buildSpace(timetable, from, to, time, { paths = {}, footpaths = [] } = {}) {
  const buildEndWalks = (siteId) =>
    new Map(timetable.listStopIndexes(siteId).map((stopIndex) => [stopIndex, 0]));
  return {
    referenceMs: parseEpochMs(time),
    originWalks: buildEndWalks(from),
    destinationWalks: buildEndWalks(to),
    serviceDays: listServiceDays(parseEpochMs(time)),
    filter: new ServiceFilter(timetable),
    transfers: new TransferModel(
      StationWalks.fromAccess(timetable, buildStationAccess(timetable, paths)),
      buildFootpaths(timetable, footpaths),
      RATES,
    ),
  };
}
