import {
  getHopSeconds,
  NO_SERVICE_SECONDS,
  STREET_MARGIN_SECONDS,
  type HopAdjacency,
  type Timetable,
} from '../timetable';
import { BucketQueue, getTimeKey } from './BucketQueue';
import { getInterval, reverseDirection } from './direction';
import { listStartWalks, type SearchQuery } from './SearchQuery';
import { NO_INDEX, UNREACHABLE } from './StopLabels';
import type { WalkGraph } from './walkGraph';

/** With its waits, a journey usually takes at least this many times its lower bound. */
export const TYPICAL_BOUND_RATIO = 1.5;

const RADIUS_STEP_SECONDS = 256;
/** The search continues this far past the start, so that the stops behind it have bounds too. */
const OVERSHOOT_SECONDS = 300;

/** Dijkstra's algorithm over hops and walks, with no waiting. */
class LowerBoundSearch {
  readonly seconds: Int32Array;
  private readonly queue = new BucketQueue();
  private readonly isQueued: Uint8Array;

  constructor(
    stopCount: number,
    private readonly hops: HopAdjacency,
    private readonly hopSeconds: Uint16Array,
    private readonly walks: WalkGraph,
  ) {
    this.seconds = new Int32Array(stopCount).fill(NO_SERVICE_SECONDS);
    this.isQueued = new Uint8Array(stopCount);
  }

  relaxStop(stopIndex: number, seconds: number): void {
    if (seconds >= this.seconds[stopIndex]!) return;
    this.seconds[stopIndex] = seconds;
    this.isQueued[stopIndex] = 1;
    this.queue.pushItem(stopIndex, getTimeKey(seconds));
  }

  /** Afterwards, every time up to `radiusSeconds` is final. */
  extendSearch(radiusSeconds: number): void {
    const { queue, isQueued, hopSeconds } = this;
    const { firstEntryByStop, hopIndexes, stopIndexes: hopStops } = this.hops;
    const { firstWalkByStop, walksSeconds, stopIndexes: walkStops } = this.walks;
    const maxKey = getTimeKey(radiusSeconds);

    let stopIndex: number;
    while ((stopIndex = queue.popItem(maxKey)) !== NO_INDEX) {
      if (!isQueued[stopIndex]) continue;
      isQueued[stopIndex] = 0;
      const seconds = this.seconds[stopIndex]!;
      const endEntry = firstEntryByStop[stopIndex + 1]!;
      for (let entry = firstEntryByStop[stopIndex]!; entry < endEntry; entry++) {
        this.relaxStop(hopStops[entry]!, seconds + hopSeconds[hopIndexes[entry]!]!);
      }
      const endWalk = firstWalkByStop[stopIndex + 1]!;
      for (let walk = firstWalkByStop[stopIndex]!; walk < endWalk; walk++) {
        this.relaxStop(walkStops[walk]!, seconds + walksSeconds[walk]!);
      }
    }
  }
}

/** Returns, for each stop, a lower bound on the time from there to the far end of the journey. */
export function computeLowerBounds({ hops, stops }: Timetable, query: SearchQuery): Int32Array {
  const { space, startStopIndex } = query;
  const direction = reverseDirection(query.direction);
  const interval = getInterval(query.direction, query.startSeconds, query.deadlineSeconds);
  const search = new LowerBoundSearch(
    stops.length,
    direction.sign > 0 ? hops.outgoing : hops.incoming,
    getHopSeconds(hops, space.serviceDays, ...interval),
    space.transfers.getMinimumWalks(direction),
  );
  for (const { stopIndex, walkSeconds } of listStartWalks(space, direction))
    search.relaxStop(stopIndex, walkSeconds);

  const { seconds } = search;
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
    if (radiusSeconds >= NO_SERVICE_SECONDS) return seconds.fill(UNREACHABLE);
    radiusSeconds += RADIUS_STEP_SECONDS;
    search.extendSearch(radiusSeconds);
  }

  // A bus ride under way has no margin left to pay for the tolerance of its hop times.
  for (let stopIndex = 0; stopIndex < seconds.length; stopIndex++) {
    seconds[stopIndex] = Math.min(seconds[stopIndex]!, radiusSeconds) - STREET_MARGIN_SECONDS;
  }
  return seconds;
}
