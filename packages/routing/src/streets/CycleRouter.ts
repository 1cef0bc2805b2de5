import type { CycleProfile, ProjectedPoint } from '@alight/core';

import { buildStreetGraph } from './buildStreetGraph';
import { getCycleCostPerMeter, PROFILE_WEIGHTS } from './cycleCosts';
import { buildArcBearings, CycleSearch, type CycleWeights } from './CycleSearch';
import {
  findSingleEdgePath,
  indexDestinationLinks,
  listOriginLinks,
  type CostModel,
  type GraphPath,
} from './graphPath';
import { buildLandmarkCosts, createLandmarkHeuristic, selectLandmarks } from './landmarks';
import { markSnappableEdges } from './markSnappableEdges';
import type { River } from './River';
import { snapPoint, type SnappedPoint } from './snapping';
import { StreetGraph, type StreetGraphData } from './StreetGraph';
import type { Ways } from './Ways';

/** High, so that a route joins the graph early instead of cutting a corner off it. */
const APPROACH_COST_PER_METER = 4;

interface ProfileData extends CycleWeights {
  landmarkCosts: Uint16Array;
}

export interface CycleRouterData {
  graph: StreetGraphData;
  snappableEdges: Uint8Array;
  arcBearings: Uint8Array;
  profiles: Record<CycleProfile, ProfileData>;
}

export function buildCycleRouterData(ways: Ways): CycleRouterData {
  const graph = buildStreetGraph(ways, ({ cycleAccess }) => cycleAccess !== 'none');
  const isOpen = (arcIndex: number) =>
    graph.isForwardArc(arcIndex) || graph.getAttributes(arcIndex).cycleAccess !== 'forward';
  const snappableEdges = markSnappableEdges(graph, isOpen);
  const arcBearings = buildArcBearings(graph);
  const search = new CycleSearch(graph, arcBearings);
  const landmarkNodes = selectLandmarks(graph, snappableEdges);

  function buildProfileData(profile: CycleProfile): ProfileData {
    const arcCosts = new Float32Array(graph.arcCount).map((_, arcIndex) => {
      if (!isOpen(arcIndex)) return Infinity;
      const costPerMeter = getCycleCostPerMeter(graph.getAttributes(arcIndex), profile);
      return Math.ceil(graph.getLengthMeters(arcIndex) * costPerMeter);
    });
    const weights = { arcCosts, turnCost: PROFILE_WEIGHTS[profile].turnCost };
    return { ...weights, landmarkCosts: buildLandmarkCosts(graph, search, landmarkNodes, weights) };
  }

  const profiles = {
    quietest: buildProfileData('quietest'),
    balanced: buildProfileData('balanced'),
    fastest: buildProfileData('fastest'),
  };
  return { graph: graph.data, snappableEdges, arcBearings, profiles };
}

export class CycleRouter {
  readonly graph: StreetGraph;
  readonly search: CycleSearch;

  constructor(
    private readonly data: CycleRouterData,
    ways: Ways,
    private readonly river: River,
  ) {
    this.graph = new StreetGraph(data.graph, ways);
    this.search = new CycleSearch(this.graph, data.arcBearings);
  }

  snapPoint(point: ProjectedPoint): SnappedPoint {
    return snapPoint(this.graph, this.data.snappableEdges, this.river, point);
  }

  getWeights(profile: CycleProfile): CycleWeights {
    return this.data.profiles[profile];
  }

  getCostModel(profile: CycleProfile): CostModel {
    const { arcCosts } = this.getWeights(profile);
    return {
      getArcCost: (arcIndex) => arcCosts[arcIndex]!,
      approachCostPerMeter: APPROACH_COST_PER_METER,
    };
  }

  /** A lower bound on the cost of `findPath`, from the landmarks alone. */
  estimateCost(from: SnappedPoint, to: SnappedPoint, profile: CycleProfile): number {
    const { originLinks, estimateCost, singleEdgePath } = this.prepareSearch(from, to, profile);
    return Math.min(
      singleEdgePath?.cost ?? Infinity,
      ...originLinks.map(({ cost, nodeIndex }) => cost + estimateCost(nodeIndex)),
    );
  }

  /** Finds the cheapest path that costs less than `maxCost`. */
  findPath(
    from: SnappedPoint,
    to: SnappedPoint,
    profile: CycleProfile,
    maxCost = Infinity,
  ): GraphPath | undefined {
    if (to.snaps.length === 0) return undefined;
    const { originLinks, destinationLinks, estimateCost, singleEdgePath } = this.prepareSearch(
      from,
      to,
      profile,
      maxCost,
    );
    const searchedPath = this.search.findPath(
      originLinks,
      destinationLinks,
      this.getWeights(profile),
      estimateCost,
      singleEdgePath?.cost ?? maxCost,
    );
    return searchedPath ?? singleEdgePath;
  }

  private prepareSearch(
    from: SnappedPoint,
    to: SnappedPoint,
    profile: CycleProfile,
    maxCost = Infinity,
  ) {
    const { graph } = this;
    const { landmarkCosts, turnCost } = this.data.profiles[profile];
    const costModel = this.getCostModel(profile);
    const destinationLinks = indexDestinationLinks(graph, to.snaps, costModel);
    return {
      originLinks: listOriginLinks(graph, from.snaps, costModel),
      destinationLinks,
      estimateCost: createLandmarkHeuristic(landmarkCosts, turnCost, destinationLinks.values()),
      singleEdgePath: findSingleEdgePath(graph, from.snaps, to.snaps, costModel, maxCost),
    };
  }
}
