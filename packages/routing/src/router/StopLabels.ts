/** Later than any search time, yet a sum of three is still a small integer to V8. */
export const UNREACHABLE = 2 ** 28;
export const NO_INDEX = -1;

/** Turns search times into exclusive limits. A time still at its initial value forbids the stop. */
export function negateTimes(times: Int32Array, initialTimes?: Int32Array): Int32Array {
  const limits = new Int32Array(times.length).fill(-UNREACHABLE);
  for (let stopIndex = 0; stopIndex < limits.length; stopIndex++) {
    const seconds = times[stopIndex]!;
    if (seconds < (initialTimes ? initialTimes[stopIndex]! : UNREACHABLE))
      limits[stopIndex] = 1 - seconds;
  }
  return limits;
}

/** The best way found so far to each stop. */
export class StopLabels {
  readonly seconds: Int32Array;
  /** Riding time plus weighted walking time. It decides between ways to catch the same trip. */
  readonly costs: Int32Array;
  /** The last ride: an index into the search's boardings, and the call at which it ended. */
  readonly boardingIndexes: Int32Array;
  readonly alightCalls: Int32Array;
  /** 1 from when a label is set until it is expanded. */
  readonly isQueued: Uint8Array;
  private limits?: Int32Array;

  constructor(stopCount: number) {
    this.seconds = new Int32Array(stopCount);
    this.costs = new Int32Array(stopCount);
    this.boardingIndexes = new Int32Array(stopCount);
    this.alightCalls = new Int32Array(stopCount);
    this.isQueued = new Uint8Array(stopCount);
  }

  /** A label is only ever replaced by an earlier one, so `limits` prunes at no further cost. */
  resetLabels(limits?: Int32Array): void {
    this.limits = limits;
    if (limits) this.seconds.set(limits);
    else this.seconds.fill(UNREACHABLE);
    this.isQueued.fill(0);
  }

  /** An equal time wins by its cost, unless the search has already continued from the label. */
  isImprovement(stopIndex: number, seconds: number, cost: number): boolean {
    const currentSeconds = this.seconds[stopIndex]!;
    if (seconds !== currentSeconds) return seconds < currentSeconds;
    return this.isQueued[stopIndex] === 1 && cost < this.costs[stopIndex]!;
  }

  setLabel(
    stopIndex: number,
    seconds: number,
    cost: number,
    boardingIndex: number,
    alightCall: number,
  ): void {
    this.seconds[stopIndex] = seconds;
    this.costs[stopIndex] = cost;
    this.boardingIndexes[stopIndex] = boardingIndex;
    this.alightCalls[stopIndex] = alightCall;
    this.isQueued[stopIndex] = 1;
  }

  /** The exclusive limits that these labels put on a search in the opposite direction. */
  buildOppositeLimits(): Int32Array {
    return negateTimes(this.seconds, this.limits);
  }
}
