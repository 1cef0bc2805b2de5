import { cycleProfileSchema } from '@alight/core';
import fc from 'fast-check';

import { findWalk, listNearbySites } from '../../src/streets';
import {
  findSingleEdgePath,
  indexDestinationLinks,
  listOriginLinks,
} from '../../src/streets/graphPath';
import { buildStreets, buildWay, parseCoordinates, parsePoint } from './buildStreets';

const GRID_SIZE = 6;
const BLOCK_METERS = 150;
const RUN_OPTIONS = { seed: 1, numRuns: 25 };

const attributesArbitrary = fc.record({
  wayClass: fc.constantFrom('trunk', 'primary', 'street', 'street', 'cycleway', 'path', 'steps'),
  cycleAccess: fc.constantFrom('both', 'both', 'forward', 'forward', 'push', 'none'),
  isSignedRoute: fc.boolean(),
});
const linkArbitrary = fc.record({ attributes: attributesArbitrary, isReversed: fc.boolean() });
const junctionArbitrary = fc.record({
  offsets: fc.tuple(fc.nat(100), fc.nat(100)),
  links: fc.tuple(linkArbitrary, linkArbitrary),
});
const waysArbitrary = fc
  .array(junctionArbitrary, { minLength: GRID_SIZE ** 2, maxLength: GRID_SIZE ** 2 })
  .map(buildGridWays);
const coordinateArbitrary = fc.nat(GRID_SIZE * BLOCK_METERS);
const pointArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary).map(String);
const pairsArbitrary = fc.array(fc.tuple(pointArbitrary, pointArbitrary), { minLength: 10 });

/** A distorted grid, in which each junction links to its neighbours to the east and the north. */
function buildGridWays(junctions) {
  const points = junctions.map(({ offsets }, index) =>
    String([
      (index % GRID_SIZE) * BLOCK_METERS + offsets[0],
      Math.floor(index / GRID_SIZE) * BLOCK_METERS + offsets[1],
    ]),
  );
  return junctions.flatMap(({ links }, index) => {
    const neighbors = [
      (index + 1) % GRID_SIZE ? points[index + 1] : undefined,
      points[index + GRID_SIZE],
    ];
    return links.flatMap(({ attributes, isReversed }, linkIndex) => {
      const ends = [points[index], neighbors[linkIndex]];
      return ends[1]
        ? buildWay(`: ${(isReversed ? ends.reverse() : ends).join(' ')}`, attributes)
        : [];
    });
  });
}

/** Dijkstra's algorithm over arcs, with no heap, heuristic or early exit. */
function runDijkstra(graph, from, to, costModel, getTurnCost) {
  const settledCosts = new Map();
  const openCosts = new Map(
    listOriginLinks(graph, from.snaps, costModel).map(({ arcIndex, cost }) => [arcIndex, cost]),
  );
  while (openCosts.size > 0) {
    const [arcIndex, cost] = [...openCosts].reduce((best, entry) =>
      entry[1] < best[1] ? entry : best,
    );
    openCosts.delete(arcIndex);
    settledCosts.set(arcIndex, cost);
    for (const nextArc of graph.listOutgoingArcs(graph.getHeadNode(arcIndex))) {
      const nextCost = cost + getTurnCost(arcIndex, nextArc) + costModel.getArcCost(nextArc);
      if (!settledCosts.has(nextArc) && nextCost < (openCosts.get(nextArc) ?? Infinity))
        openCosts.set(nextArc, nextCost);
    }
  }

  const endLinks = indexDestinationLinks(graph, to.snaps, costModel);
  return Math.min(
    findSingleEdgePath(graph, from.snaps, to.snaps, costModel, Infinity)?.cost ?? Infinity,
    ...[...settledCosts].map(
      ([arcIndex, cost]) => cost + (endLinks.get(graph.getHeadNode(arcIndex))?.cost ?? Infinity),
    ),
  );
}

function snapPairs(router, pairs) {
  return pairs.map((pair) => pair.map((point) => router.snapPoint(parsePoint(point))));
}

test.each(cycleProfileSchema.options)(
  "the %s cycle path costs the same as Dijkstra's",
  (profile) => {
    fc.assert(
      fc.property(waysArbitrary, pairsArbitrary, (ways, pairs) => {
        const { cycleRouter } = buildStreets(ways);
        const { graph, search } = cycleRouter;
        const { turnCost } = cycleRouter.getWeights(profile);
        const getTurnCost = (fromArc, toArc) =>
          toArc === graph.getReverseArc(fromArc)
            ? Infinity
            : turnCost * search.isTurn(fromArc, toArc);

        for (const [from, to] of snapPairs(cycleRouter, pairs)) {
          const expectedCost = runDijkstra(
            graph,
            from,
            to,
            cycleRouter.getCostModel(profile),
            getTurnCost,
          );
          expect(cycleRouter.findPath(from, to, profile).cost).toBeCloseTo(expectedCost, 3);
        }
      }),
      RUN_OPTIONS,
    );
  },
);

test.each([true, false])("a walk is as short as Dijkstra's when isStepFree is %s", (isStepFree) => {
  fc.assert(
    fc.property(waysArbitrary, pairsArbitrary, (ways, pairs) => {
      const { walkRouter } = buildStreets(ways);
      const { graph } = walkRouter;
      const getArcCost = (arcIndex) =>
        isStepFree && graph.getAttributes(arcIndex).wayClass === 'steps'
          ? Infinity
          : graph.getLengthMeters(arcIndex);

      for (const [from, to] of snapPairs(walkRouter, pairs)) {
        const expectedCost = runDijkstra(
          graph,
          from,
          to,
          { getArcCost, approachCostPerMeter: 1 },
          () => 0,
        );
        expect(walkRouter.findPath(from, to, { maxMeters: Infinity, isStepFree }).cost).toBeCloseTo(
          expectedCost,
          2,
        );
      }
    }),
    RUN_OPTIONS,
  );
});

test("a nearby site's distance is the length of the walk to it", () => {
  fc.assert(
    fc.property(
      waysArbitrary,
      pointArbitrary,
      pointArbitrary,
      fc.boolean(),
      (ways, from, to, isStepFree) => {
        const streets = buildStreets(ways, { stations: { station: to } });
        const options = { maxMeters: 10_000, isStepFree };

        const [site] = listNearbySites(streets, parseCoordinates(from), options);
        const walk = findWalk(streets, parseCoordinates(from), parseCoordinates(to), options);

        expect(Math.abs(site.distanceMeters - walk.distanceMeters)).toBeLessThanOrEqual(1);
      },
    ),
    RUN_OPTIONS,
  );
});

test("a walk's steps add up to its distance", () => {
  fc.assert(
    fc.property(waysArbitrary, pointArbitrary, pointArbitrary, (ways, from, to) => {
      const options = { maxMeters: 10_000, isStepFree: false };

      const walk = findWalk(
        buildStreets(ways),
        parseCoordinates(from),
        parseCoordinates(to),
        options,
      );

      expect(walk.steps.reduce((total, step) => total + step.distanceMeters, 0)).toBe(
        walk.distanceMeters,
      );
    }),
    RUN_OPTIONS,
  );
});

test("a cycle path's estimated cost is a lower bound", () => {
  fc.assert(
    fc.property(waysArbitrary, pairsArbitrary, (ways, pairs) => {
      const { cycleRouter } = buildStreets(ways);

      for (const [from, to] of snapPairs(cycleRouter, pairs)) {
        expect(cycleRouter.estimateCost(from, to, 'balanced')).toBeLessThanOrEqual(
          cycleRouter.findPath(from, to, 'balanced').cost,
        );
      }
    }),
    RUN_OPTIONS,
  );
});
