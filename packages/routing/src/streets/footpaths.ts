import { buildRangeOffsets } from '../timetable/rangeOffsets';
import type { Sites, StreetSite } from './Sites';

/** The step-free distance of a footpath that has no step-free equivalent. */
export const NO_FOOTPATH = 0xffff;

/** The longest footpath, indexed by how many of its two ends are stations. */
const MAX_FOOTPATH_METERS = [300, 500, 1200];
/** A step-free footpath may exceed that limit by this factor, to go round the steps. */
const STEP_FREE_LIMIT_FACTOR = 1.5;

/** The walks between nearby sites. Each is stored in both directions. */
export interface Footpaths {
  /** Site `s` has the rows of the other columns from `offsets[s]` up to `offsets[s + 1]`. */
  offsets: Uint32Array;
  targetIndexes: Uint32Array;
  distancesMeters: Uint16Array;
  stepFreeDistancesMeters: Uint16Array;
}

interface Footpath {
  targetIndex: number;
  distanceMeters: number;
  stepFreeMeters: number;
}

export function buildFootpaths(streetSites: StreetSite[], sites: Sites): Footpaths {
  const footpathsBySite = streetSites.map((): Footpath[] => []);
  streetSites.forEach((site, siteIndex) => {
    const origin = sites.snapCoordinates(site);
    const maxMeters = getMaxFootpathMeters(site, site);
    const stepFreeSites = sites.listWithinWalk(origin, {
      maxMeters: maxMeters * STEP_FREE_LIMIT_FACTOR,
      isStepFree: true,
    });

    for (const nearbySite of sites.listWithinWalk(origin, { maxMeters, isStepFree: false })) {
      const { siteIndex: targetIndex, distanceMeters } = nearbySite;
      const target = streetSites[targetIndex]!;
      // Each pair is measured once. Only a station's search is wide enough for a mixed pair.
      const isMeasuredHere =
        site.isStation === target.isStation ? siteIndex < targetIndex : site.isStation;
      if (!isMeasuredHere || distanceMeters > getMaxFootpathMeters(site, target)) continue;

      const stepFreeSite = stepFreeSites.find((candidate) => candidate.siteIndex === targetIndex);
      const stepFreeMeters = stepFreeSite?.distanceMeters ?? NO_FOOTPATH;
      footpathsBySite[siteIndex]!.push({ targetIndex, distanceMeters, stepFreeMeters });
      footpathsBySite[targetIndex]!.push({
        targetIndex: siteIndex,
        distanceMeters,
        stepFreeMeters,
      });
    }
  });

  const footpaths = footpathsBySite.flatMap((siteFootpaths) =>
    siteFootpaths.sort((first, second) => first.distanceMeters - second.distanceMeters),
  );
  return {
    offsets: buildRangeOffsets(footpathsBySite.map(({ length }) => length)),
    targetIndexes: Uint32Array.from(footpaths, ({ targetIndex }) => targetIndex),
    distancesMeters: Uint16Array.from(footpaths, ({ distanceMeters }) => distanceMeters),
    stepFreeDistancesMeters: Uint16Array.from(footpaths, ({ stepFreeMeters }) => stepFreeMeters),
  };
}

function getMaxFootpathMeters(from: StreetSite, to: StreetSite): number {
  return MAX_FOOTPATH_METERS[Number(from.isStation) + Number(to.isStation)]!;
}
