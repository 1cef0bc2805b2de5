import type { LatLon } from '@alight/core';

import { buildCycleRouterData, CycleRouter, type CycleRouterData } from './CycleRouter';
import { buildFootpaths, type Footpaths } from './footpaths';
import type { PolylinesData } from './Polylines';
import { buildRiverData, River } from './River';
import { buildSitesData, Sites, type SitesData, type StreetSite } from './Sites';
import { buildWalkRouterData, WalkRouter, type WalkRouterData } from './WalkRouter';
import { buildWaysData, Ways, type Way, type WaysData } from './Ways';

export interface StreetNetworkInput {
  ways: Way[];
  /** The closed rings of the Thames polygon. */
  riverRings: LatLon[][];
  sites: StreetSite[];
}

/** The packed `streets` dataset. */
export interface StreetNetworkData {
  ways: WaysData;
  river: PolylinesData;
  walking: WalkRouterData;
  cycling: CycleRouterData;
  sites: SitesData;
  footpaths: Footpaths;
}

export function buildStreetNetworkData(input: StreetNetworkInput): StreetNetworkData {
  const waysData = buildWaysData(input.ways);
  const ways = new Ways(waysData);
  const riverData = buildRiverData(input.riverRings);
  const river = new River(riverData);
  const walking = buildWalkRouterData(ways, river);
  const walkRouter = new WalkRouter(walking, ways, river);
  const sites = buildSitesData(input.sites, walkRouter);
  const footpaths = buildFootpaths(input.sites, new Sites(sites, walkRouter));
  return {
    ways: waysData,
    river: riverData,
    walking,
    cycling: buildCycleRouterData(ways),
    sites,
    footpaths,
  };
}

export class StreetNetwork {
  readonly ways: Ways;
  readonly river: River;
  readonly walkRouter: WalkRouter;
  readonly cycleRouter: CycleRouter;
  readonly sites: Sites;
  readonly footpaths: Footpaths;

  constructor(data: StreetNetworkData) {
    this.ways = new Ways(data.ways);
    this.river = new River(data.river);
    this.walkRouter = new WalkRouter(data.walking, this.ways, this.river);
    this.cycleRouter = new CycleRouter(data.cycling, this.ways, this.river);
    this.sites = new Sites(data.sites, this.walkRouter);
    this.footpaths = data.footpaths;
  }
}
