import {
  listHopBands,
  NO_SERVICE_SECONDS,
  STREET_MARGIN_SECONDS,
  type Timetable,
} from '../timetable';
import type { AreaGraph } from './AreaGraph';
import { BucketQueue, getTimeKey } from './BucketQueue';
import { getInterval, reverseDirection } from './direction';
import type { DurationGraph } from './durationGraph';
import { listStartWalks, type SearchQuery, type StopWalk } from './SearchQuery';
import { NO_INDEX, UNREACHABLE } from './StopLabels';

/** With its waits, a journey usually takes at least this many times its lower bound. */
export const TYPICAL_BOUND_RATIO = 1.5;

const RADIUS_STEP_SECONDS = 256;
/** The search continues this far past the start, so that the stops behind it have bounds too. */
const OVERSHOOT_SECONDS = 300;

/** Everything that the times of a `LowerBoundSearch` depend on. */
interface BoundInput {
  areas: AreaGraph;
  bands: Uint16Array[];
  endWalks: StopWalk[];
}

interface BoundRun extends BoundInput {
  graph: DurationGraph;
}

function buildBoundInput({ hops }: Timetable, query: SearchQuery): BoundInput {
  const { space } = query;
  const direction = reverseDirection(query.direction);
  const interval = getInterval(query.direction, query.startSeconds, query.deadlineSeconds);
  return {
    areas: space.transfers.graphs.getAreas(direction),
    bands: listHopBands(hops, space.serviceDays, ...interval),
    endWalks: listStartWalks(space, direction),
  };
}

function isSameInput(first: BoundInput, second: BoundInput): boolean {
  return (
    first.areas === second.areas &&
    first.bands.length === second.bands.length &&
    first.bands.every((band, index) => band === second.bands[index]) &&
    JSON.stringify(first.endWalks) === JSON.stringify(second.endWalks)
  );
}

/**
 * Dijkstra's algorithm over hops and walks, with no waiting. The searches of one request mostly
 * share their far end, so it resumes the previous run if the input is the same.
 */
export class LowerBoundSearch {
  private readonly secondsByArea: Uint16Array;
  private readonly isAreaQueued: Uint8Array;
  private readonly queue = new BucketQueue();
  private run?: BoundRun;

  constructor(private readonly timetable: Timetable) {
    this.secondsByArea = new Uint16Array(timetable.stops.length);
    this.isAreaQueued = new Uint8Array(timetable.stops.length);
  }

  /** Returns, for each stop, a lower bound on the time from there to the far end of the journey. */
  computeBounds(query: SearchQuery): Int32Array {
    const { space, startStopIndex } = query;
    const input = buildBoundInput(this.timetable, query);
    if (!this.run || !isSameInput(this.run, input)) this.run = this.startRun(input);
    const { areaByStop } = input.areas;

    const startWalks =
      startStopIndex === undefined
        ? listStartWalks(space, query.direction)
        : [{ stopIndex: startStopIndex, walkSeconds: 0 }];
    let radiusSeconds = 0;
    const hasPassedStart = () =>
      startWalks.some(
        ({ stopIndex, walkSeconds }) =>
          this.secondsByArea[areaByStop[stopIndex]!]! + walkSeconds + OVERSHOOT_SECONDS <=
          radiusSeconds,
      );
    while (!hasPassedStart()) {
      if (radiusSeconds >= NO_SERVICE_SECONDS)
        return new Int32Array(areaByStop.length).fill(UNREACHABLE);
      radiusSeconds += RADIUS_STEP_SECONDS;
      this.extendRun(this.run.graph, radiusSeconds);
    }
    return this.copyBounds(areaByStop, radiusSeconds);
  }

  private startRun(input: BoundInput): BoundRun {
    const { areas, bands, endWalks } = input;
    this.secondsByArea.fill(NO_SERVICE_SECONDS);
    this.queue.clearItems();
    for (const { stopIndex, walkSeconds } of endWalks) {
      const area = areas.areaByStop[stopIndex]!;
      if (walkSeconds < this.secondsByArea[area]!) this.queueArea(area, walkSeconds);
    }
    return { ...input, graph: areas.applyBands(bands) };
  }

  private queueArea(area: number, seconds: number): void {
    this.secondsByArea[area] = seconds;
    this.isAreaQueued[area] = 1;
    this.queue.pushItem(area, getTimeKey(seconds));
  }

  /** Afterwards, every time up to `radiusSeconds` is final. */
  private extendRun(graph: DurationGraph, radiusSeconds: number): void {
    const { firstEdgeByNode, toNodes, edgesSeconds } = graph;
    const { queue, isAreaQueued, secondsByArea } = this;
    const maxKey = getTimeKey(radiusSeconds);

    let area: number;
    while ((area = queue.popItem(maxKey)) !== NO_INDEX) {
      if (!isAreaQueued[area]) continue;
      isAreaQueued[area] = 0;
      const areaSeconds = secondsByArea[area]!;
      const endEdge = firstEdgeByNode[area + 1]!;
      for (let edgeIndex = firstEdgeByNode[area]!; edgeIndex < endEdge; edgeIndex++) {
        const nextArea = toNodes[edgeIndex]!;
        const nextSeconds = areaSeconds + edgesSeconds[edgeIndex]!;
        if (nextSeconds < secondsByArea[nextArea]!) this.queueArea(nextArea, nextSeconds);
      }
    }
  }

  private copyBounds(areaByStop: Int32Array, radiusSeconds: number): Int32Array {
    const { secondsByArea } = this;
    const bounds = new Int32Array(areaByStop.length);
    // A bus ride under way has no margin left to pay for the tolerance of its hop times.
    for (let stopIndex = 0; stopIndex < bounds.length; stopIndex++) {
      const seconds = Math.min(secondsByArea[areaByStop[stopIndex]!]!, radiusSeconds);
      bounds[stopIndex] = seconds - STREET_MARGIN_SECONDS;
    }
    return bounds;
  }
}
