import {
  buildStreetNetworkData,
  cycleProfileSchema,
  getDistanceMeters,
  listNearbySites,
  projectCoordinates,
  StreetNetwork,
  type StreetNetworkInput,
  type StreetSite,
  type Way,
  isMainRoad,
} from '@alight/routing';

import { SegmentSelection } from './SegmentSelection';

const NEIGHBOR_STATION_COUNT = 7;
const STATION_WALK_METERS = 1500;
const BUS_STOP_WALK_METERS = 400;
const RIVER_WALK_METERS = 1500;
/** A walk's streets are added if it is this much longer without them. */
const MAX_WALK_ERROR_METERS = 80;
const MAX_WALK_ERROR_SHARE = 0.15;

/** Keeps classified roads and signed routes, and the streets that real routes between sites use. */
export function selectBuiltInWays(input: StreetNetworkInput): Way[] {
  const full = new StreetNetwork(buildStreetNetworkData(input));
  const selection = new SegmentSelection(input.ways, isAlwaysKept);
  addCyclePaths(selection, full, input.sites);

  const reduced = new StreetNetwork(
    buildStreetNetworkData({ ...input, ways: selection.listWays() }),
  );
  for (const isStepFree of [true, false]) {
    for (const site of input.sites) {
      const from = full.walkRouter.snapPoint(projectCoordinates(site));
      for (const target of listInaccurateWalkTargets(
        full,
        reduced,
        input.sites,
        site,
        isStepFree,
      )) {
        const to = full.walkRouter.snapPoint(projectCoordinates(target));
        const path = full.walkRouter.findPath(from, to, { maxMeters: Infinity, isStepFree });
        selection.addPath(full.walkRouter.graph, path);
      }
    }
  }
  return selection.listWays();
}

function isAlwaysKept(way: Way): boolean {
  const isClassified = isMainRoad(way) || way.wayClass === 'tertiary';
  return isClassified || (way.isSignedRoute && way.cycleAccess !== 'none');
}

/** Links each station with its neighbours in every profile, and each bus stop with a station. */
function addCyclePaths(
  selection: SegmentSelection,
  { cycleRouter }: StreetNetwork,
  sites: StreetSite[],
): void {
  const stations = sites.filter(({ isStation }) => isStation);
  for (const site of sites) {
    const sitePoint = cycleRouter.snapPoint(projectCoordinates(site));
    const profiles = site.isStation ? cycleProfileSchema.options : (['fastest'] as const);
    for (const station of listNearestSites(
      stations,
      site,
      site.isStation ? NEIGHBOR_STATION_COUNT : 1,
    )) {
      const stationPoint = cycleRouter.snapPoint(projectCoordinates(station));
      for (const profile of profiles) {
        selection.addPath(
          cycleRouter.graph,
          cycleRouter.findPath(sitePoint, stationPoint, profile),
        );
        selection.addPath(
          cycleRouter.graph,
          cycleRouter.findPath(stationPoint, sitePoint, profile),
        );
      }
    }
  }
}

function listNearestSites(
  candidates: StreetSite[],
  origin: StreetSite,
  count: number,
): StreetSite[] {
  return candidates
    .filter((site) => site !== origin)
    .map((site) => ({ site, distanceMeters: getDistanceMeters(origin, site) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, count)
    .map(({ site }) => site);
}

/** Lists the transfers and river crossings from `origin` that are too long on `reduced`. */
function listInaccurateWalkTargets(
  full: StreetNetwork,
  reduced: StreetNetwork,
  sites: StreetSite[],
  origin: StreetSite,
  isStepFree: boolean,
): StreetSite[] {
  const maxMeters = Math.max(STATION_WALK_METERS, RIVER_WALK_METERS);
  const reducedSites = listNearbySites(reduced, origin, {
    maxMeters: addWalkTolerance(maxMeters),
    isStepFree,
  });
  const reducedMetersById = new Map(
    reducedSites.map(({ siteId, distanceMeters }) => [siteId, distanceMeters]),
  );

  return listNearbySites(full, origin, { maxMeters, isStepFree }).flatMap(
    ({ siteIndex, distanceMeters }) => {
      const target = sites[siteIndex]!;
      if ((reducedMetersById.get(target.id) ?? Infinity) <= addWalkTolerance(distanceMeters))
        return [];
      const isTransfer =
        origin.isStation && (target.isStation || distanceMeters <= BUS_STOP_WALK_METERS);
      const isRiverCrossing =
        full.river.countBankCrossings(projectCoordinates(origin), projectCoordinates(target)) > 1;
      return isTransfer || isRiverCrossing ? [target] : [];
    },
  );
}

function addWalkTolerance(distanceMeters: number): number {
  return distanceMeters + Math.max(MAX_WALK_ERROR_METERS, distanceMeters * MAX_WALK_ERROR_SHARE);
}
