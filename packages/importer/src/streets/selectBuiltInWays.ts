import {
  buildStreetNetworkData,
  cycleProfileSchema,
  getDistanceMeters,
  isMainRoad,
  listNearbySites,
  projectCoordinates,
  StreetNetwork,
  type Coordinates,
  type StreetNetworkInput,
  type StreetSite,
  type Way,
} from '@alight/routing';

import { SegmentSelection } from './SegmentSelection';

const NEIGHBOR_STATION_COUNT = 12;
const MAX_WALK_METERS = 1500;
const MAX_BUS_TRANSFER_METERS = 500;
/** One side street in this many is a sample origin for walks to stations. */
const STREET_SAMPLE_INTERVAL = 8;
const WALK_TOLERANCE_METERS = 80;
const WALK_TOLERANCE_SHARE = 0.15;

interface WalkQuery {
  origin: Coordinates;
  isStepFree: boolean;
  isTarget: (site: StreetSite, distanceMeters: number) => boolean;
}

/** Keeps classified roads and signed routes, and the streets that real routes to sites use. */
export function selectBuiltInWays(input: StreetNetworkInput): Way[] {
  const fullStreets = new StreetNetwork(buildStreetNetworkData(input));
  const selection = new SegmentSelection(input.ways, isAlwaysKept);
  addCyclePaths(selection, fullStreets, input.sites);

  // Walks follow pavements that duplicate kept roads, so only the inaccurate ones are added.
  const reducedStreets = new StreetNetwork(
    buildStreetNetworkData({ ...input, ways: selection.listWays() }),
  );
  for (const query of listWalkQueries(input, fullStreets)) {
    for (const target of listInaccurateTargets(fullStreets, reducedStreets, input.sites, query)) {
      const path = fullStreets.walkRouter.findPath(
        fullStreets.sites.snapCoordinates(query.origin),
        fullStreets.sites.snapCoordinates(target),
        { maxMeters: Infinity, isStepFree: query.isStepFree },
      );
      selection.addPath(fullStreets.walkRouter.graph, path);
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
  const { graph } = cycleRouter;
  const stations = sites.filter(({ isStation }) => isStation);
  for (const site of sites) {
    const sitePoint = cycleRouter.snapPoint(projectCoordinates(site));
    const profiles = site.isStation ? cycleProfileSchema.options : (['fastest'] as const);
    const stationCount = site.isStation ? NEIGHBOR_STATION_COUNT : 1;
    for (const station of listNearestSites(stations, site, stationCount)) {
      const stationPoint = cycleRouter.snapPoint(projectCoordinates(station));
      for (const profile of profiles) {
        selection.addPath(graph, cycleRouter.findPath(sitePoint, stationPoint, profile));
        selection.addPath(graph, cycleRouter.findPath(stationPoint, sitePoint, profile));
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

/** Transfers at stations, river crossings, and walks from side streets to stations. */
function listWalkQueries(
  { sites, ways }: StreetNetworkInput,
  { river }: StreetNetwork,
): WalkQuery[] {
  const siteQueries = sites.flatMap((origin) => {
    const isTarget: WalkQuery['isTarget'] = (target, distanceMeters) =>
      (origin.isStation && (target.isStation || distanceMeters <= MAX_BUS_TRANSFER_METERS)) ||
      river.countBankCrossings(projectCoordinates(origin), projectCoordinates(target)) > 1;
    return [true, false].map((isStepFree) => ({ origin, isStepFree, isTarget }));
  });
  const streetQueries = ways
    .filter(({ wayClass }) => wayClass === 'street')
    .filter((_, index) => index % STREET_SAMPLE_INTERVAL === 0)
    .map(({ path }): WalkQuery => {
      const [lat, lon] = path[0]!;
      return { origin: { lat, lon }, isStepFree: true, isTarget: ({ isStation }) => isStation };
    });
  return [...siteQueries, ...streetQueries];
}

function listInaccurateTargets(
  fullStreets: StreetNetwork,
  reducedStreets: StreetNetwork,
  sites: StreetSite[],
  { origin, isStepFree, isTarget }: WalkQuery,
): StreetSite[] {
  const reducedSites = listNearbySites(reducedStreets, origin, {
    maxMeters: addWalkTolerance(MAX_WALK_METERS),
    isStepFree,
  });
  const reducedMetersById = new Map(
    reducedSites.map(({ siteId, distanceMeters }) => [siteId, distanceMeters]),
  );
  return listNearbySites(fullStreets, origin, { maxMeters: MAX_WALK_METERS, isStepFree })
    .filter(
      ({ siteId, distanceMeters }) =>
        (reducedMetersById.get(siteId) ?? Infinity) > addWalkTolerance(distanceMeters),
    )
    .filter(({ siteIndex, distanceMeters }) => isTarget(sites[siteIndex]!, distanceMeters))
    .map(({ siteIndex }) => sites[siteIndex]!);
}

function addWalkTolerance(distanceMeters: number): number {
  return distanceMeters + Math.max(WALK_TOLERANCE_METERS, distanceMeters * WALK_TOLERANCE_SHARE);
}
