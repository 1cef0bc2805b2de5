/** Later than any search time, yet a sum of three is still a small integer to V8. */
export const UNREACHABLE = 2 ** 28;
export const NO_INDEX = -1;

/** Offsets within a stop's record in `StopLabels.records`. */
const COST = 0;
const BOARDING_INDEX = 1;
const ALIGHT_CALL = 2;
const IS_QUEUED = 3;
const RECORD_LENGTH = 4;

/** The best way found so far to each stop. */
export class StopLabels {
  readonly seconds: Int32Array;
  /** The other fields of each label, together in one cache line. Stale where `seconds` is `UNREACHABLE`. */
  private readonly records: Int32Array;

  constructor(stopCount: number) {
    this.seconds = new Int32Array(stopCount);
    this.records = new Int32Array(stopCount * RECORD_LENGTH);
  }

  resetLabels(): void {
    this.seconds.fill(UNREACHABLE);
  }

  /** Riding time plus weighted walking time. It decides between ways to catch the same trip. */
  getCost(stopIndex: number): number {
    return this.records[stopIndex * RECORD_LENGTH + COST]!;
  }

  /** The last ride, as an index into the search's boardings. */
  getBoardingIndex(stopIndex: number): number {
    return this.records[stopIndex * RECORD_LENGTH + BOARDING_INDEX]!;
  }

  /** The call at which the last ride ended. */
  getAlightCall(stopIndex: number): number {
    return this.records[stopIndex * RECORD_LENGTH + ALIGHT_CALL]!;
  }

  /** True from when a label is set until it is expanded. */
  isQueued(stopIndex: number): boolean {
    return this.records[stopIndex * RECORD_LENGTH + IS_QUEUED] === 1;
  }

  markExpanded(stopIndex: number): void {
    this.records[stopIndex * RECORD_LENGTH + IS_QUEUED] = 0;
  }

  /** An equal time wins by its cost, unless the search has already continued from the label. */
  isImprovement(stopIndex: number, seconds: number, cost: number): boolean {
    const currentSeconds = this.seconds[stopIndex]!;
    if (seconds !== currentSeconds) return seconds < currentSeconds;
    return this.isQueued(stopIndex) && cost < this.getCost(stopIndex);
  }

  setLabel(
    stopIndex: number,
    seconds: number,
    cost: number,
    boardingIndex: number,
    alightCall: number,
  ): void {
    const { records } = this;
    const offset = stopIndex * RECORD_LENGTH;
    this.seconds[stopIndex] = seconds;
    records[offset + COST] = cost;
    records[offset + BOARDING_INDEX] = boardingIndex;
    records[offset + ALIGHT_CALL] = alightCall;
    records[offset + IS_QUEUED] = 1;
  }
}
