import {
  getHopSeconds,
  NO_SERVICE_SECONDS,
  STREET_MARGIN_SECONDS,
  type HopAdjacency,
  type Timetable,
} from '../timetable';
import { BucketQueue, getTimeKey } from './BucketQueue';
import { getInterval, reverseDirection } from './direction';
import { listStartWalks, type SearchQuery, type StopWalk } from './SearchQuery';
import { NO_INDEX, UNREACHABLE } from './StopLabels';
import type { WalkGraph } from './walkGraph';

/** With its waits, a journey usually takes at least this many times its lower bound. */
export const TYPICAL_BOUND_RATIO = 1.5;

const RADIUS_STEP_SECONDS = 256;
/** The search continues this far past the start, so that the stops behind it have bounds too. */
const OVERSHOOT_SECONDS = 300;

/** Everything that the times of a `LowerBoundSearch` depend on. */
interface BoundGraph {
  hops: HopAdjacency;
  hopSeconds: Uint16Array;
  walks: WalkGraph;
  endWalks: StopWalk[];
}

function buildBoundGraph({ hops }: Timetable, query: SearchQuery): BoundGraph {
  const { space } = query;
  const direction = reverseDirection(query.direction);
  const interval = getInterval(query.direction, query.startSeconds, query.deadlineSeconds);
  return {
    hops: direction.sign > 0 ? hops.outgoing : hops.incoming,
    hopSeconds: getHopSeconds(hops, space.serviceDays, ...interval),
    walks: space.transfers.getMinimumWalks(direction),
    endWalks: listStartWalks(space, direction),
  };
}

/** Each direction has its own `walks`, so `hops` needs no comparison. */
function isSameGraph(first: BoundGraph, second: BoundGraph): boolean {
  return (
    first.hopSeconds === second.hopSeconds &&
    first.walks === second.walks &&
    JSON.stringify(first.endWalks) === JSON.stringify(second.endWalks)
  );
}

/**
 * Dijkstra's algorithm over hops and walks, with no waiting. The searches of one request mostly
 * share their far end, so it resumes the previous run if the graph is the same.
 */
export class LowerBoundSearch {
  private readonly seconds: Int32Array;
  private readonly isQueued: Uint8Array;
  private readonly queue = new BucketQueue();
  private graph?: BoundGraph;

  constructor(private readonly timetable: Timetable) {
    this.seconds = new Int32Array(timetable.stops.length);
    this.isQueued = new Uint8Array(timetable.stops.length);
  }

  /** Returns, for each stop, a lower bound on the time from there to the far end of the journey. */
  computeBounds(query: SearchQuery): Int32Array {
    const { space, startStopIndex } = query;
    const { seconds } = this;
    const graph = buildBoundGraph(this.timetable, query);
    if (!this.graph || !isSameGraph(this.graph, graph)) this.startSearch(graph);

    const startWalks =
      startStopIndex === undefined
        ? listStartWalks(space, query.direction)
        : [{ stopIndex: startStopIndex, walkSeconds: 0 }];
    let radiusSeconds = 0;
    const hasPassedStart = () =>
      startWalks.some(
        ({ stopIndex, walkSeconds }) =>
          seconds[stopIndex]! + walkSeconds + OVERSHOOT_SECONDS <= radiusSeconds,
      );
    while (!hasPassedStart()) {
      if (radiusSeconds >= NO_SERVICE_SECONDS)
        return new Int32Array(seconds.length).fill(UNREACHABLE);
      radiusSeconds += RADIUS_STEP_SECONDS;
      this.extendSearch(graph, radiusSeconds);
    }
    return this.copyBounds(radiusSeconds);
  }

  private startSearch(graph: BoundGraph): void {
    this.graph = graph;
    this.seconds.fill(NO_SERVICE_SECONDS);
    this.queue.clearItems();
    for (const { stopIndex, walkSeconds } of graph.endWalks) {
      if (walkSeconds < NO_SERVICE_SECONDS) this.queueStop(stopIndex, walkSeconds);
    }
  }

  private queueStop(stopIndex: number, seconds: number): void {
    this.seconds[stopIndex] = seconds;
    this.isQueued[stopIndex] = 1;
    this.queue.pushItem(stopIndex, getTimeKey(seconds));
  }

  /** Afterwards, every time up to `radiusSeconds` is final. */
  private extendSearch({ hops, hopSeconds, walks }: BoundGraph, radiusSeconds: number): void {
    const { firstEntryByStop, hopIndexes, stopIndexes: hopStops } = hops;
    const { firstWalkByStop, walksSeconds, stopIndexes: walkStops } = walks;
    const { queue, isQueued, seconds } = this;
    const maxKey = getTimeKey(radiusSeconds);

    let stopIndex: number;
    while ((stopIndex = queue.popItem(maxKey)) !== NO_INDEX) {
      if (!isQueued[stopIndex]) continue;
      isQueued[stopIndex] = 0;
      const stopSeconds = seconds[stopIndex]!;
      const endEntry = firstEntryByStop[stopIndex + 1]!;
      for (let entry = firstEntryByStop[stopIndex]!; entry < endEntry; entry++) {
        const nextStop = hopStops[entry]!;
        const nextSeconds = stopSeconds + hopSeconds[hopIndexes[entry]!]!;
        if (nextSeconds < seconds[nextStop]!) this.queueStop(nextStop, nextSeconds);
      }
      const endWalk = firstWalkByStop[stopIndex + 1]!;
      for (let walk = firstWalkByStop[stopIndex]!; walk < endWalk; walk++) {
        const nextStop = walkStops[walk]!;
        const nextSeconds = stopSeconds + walksSeconds[walk]!;
        if (nextSeconds < seconds[nextStop]!) this.queueStop(nextStop, nextSeconds);
      }
    }
  }

  private copyBounds(radiusSeconds: number): Int32Array {
    const bounds = this.seconds.slice();
    // A bus ride under way has no margin left to pay for the tolerance of its hop times.
    for (let stopIndex = 0; stopIndex < bounds.length; stopIndex++) {
      bounds[stopIndex] = Math.min(bounds[stopIndex]!, radiusSeconds) - STREET_MARGIN_SECONDS;
    }
    return bounds;
  }
}
