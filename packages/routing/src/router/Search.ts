import { STREET_MARGIN_SECONDS, type Timetable } from '../timetable';
import { getTimeKey, type BucketQueue } from './BucketQueue';
import { getInterval, orderByDirection, reverseDirection, type Direction } from './direction';
import { buildRide, type Ride } from './Ride';
import type { SearchBuffers } from './SearchBuffers';
import { listStartWalks, type Path, type SearchQuery } from './SearchQuery';
import { NO_INDEX, UNREACHABLE, type StopLabels } from './StopLabels';
import type { TransferModel } from './TransferModel';
import { TripScanner, type Boarding, type ScanTarget } from './TripScanner';
import type { TransferVisitor } from './walkGraph';

/** The weight of walking against riding in `StopLabels.costs`. */
const WALK_COST_FACTOR = 2;

/** A queue item is twice the stop index, plus one of these. */
const READY = 0;
const ALIGHTED = 1;

export interface DeadlineCheck {
  /** False only if no path that is at the stop at that search time can meet the deadline. */
  canMeetDeadline(stopIndex: number, seconds: number): boolean;
}

/** One run of a query: expanding a `ready` label rides, and expanding an `alighted` label walks. */
export class Search implements ScanTarget, TransferVisitor {
  readonly ready: StopLabels;
  readonly passingSeconds: Int32Array;
  readonly boardings: Boarding[] = [];
  readonly paths: Path[] = [];
  firstOpenBoarding = UNREACHABLE;
  deadlineSeconds: number;
  /** Prunes labels in addition to the lower bounds. */
  perimeter?: DeadlineCheck;
  private readonly alighted: StopLabels;
  private readonly endStopIndexes: number[] = [];
  private readonly endWalkSeconds: Int32Array;
  private readonly lowerBounds: Int32Array;
  private readonly passingLimits?: Int32Array;
  private readonly transfers: TransferModel;
  private readonly direction: Direction;
  private readonly startSeconds: number;
  private readonly scanners: TripScanner[];
  private readonly queue: BucketQueue;
  private boundRatio = 1;
  private isInRounds = false;
  private isLastRound = false;

  constructor(
    private readonly timetable: Timetable,
    buffers: SearchBuffers,
    private readonly query: SearchQuery,
  ) {
    const { space, direction, startSeconds, deadlineSeconds, limits } = query;
    this.transfers = space.transfers;
    this.direction = direction;
    this.startSeconds = startSeconds;
    this.deadlineSeconds = deadlineSeconds;
    this.lowerBounds = query.lowerBounds ?? buffers.zeroBounds;
    this.passingLimits = limits?.passing;
    this.passingSeconds = buffers.passingSeconds.fill(UNREACHABLE);
    this.queue = buffers.queue;
    this.queue.clearItems();
    this.ready = buffers.ready;
    this.alighted = buffers.alighted;
    this.ready.resetLabels(limits?.ready);
    this.alighted.resetLabels(limits?.alighted);

    this.endWalkSeconds = buffers.endWalkSeconds.fill(UNREACHABLE);
    for (const { stopIndex, walkSeconds } of listStartWalks(space, reverseDirection(direction))) {
      this.endWalkSeconds[stopIndex] = walkSeconds;
      this.endStopIndexes.push(stopIndex);
    }

    const interval = getInterval(direction, startSeconds, deadlineSeconds);
    this.scanners = space.serviceDays
      .filter(
        (day) =>
          day.startSeconds <= interval[1] &&
          day.startSeconds + timetable.lastArrivalSeconds >= interval[0],
      )
      .map(
        (day, dayIndex) =>
          new TripScanner(
            timetable,
            space.filter,
            direction,
            day,
            interval,
            buffers.resetBoardings(dayIndex),
            this,
          ),
      )
      .filter((scanner) => scanner.hasRunningPattern());
  }

  /** Expands all labels with `k` rides before any with more. A round is two queue keys. */
  searchInRounds(maxRideCount: number): Path[] {
    this.isInRounds = true;
    this.setStartLabels();
    for (let round = 1; round <= maxRideCount; round++) {
      this.firstOpenBoarding = this.boardings.length;
      if (round === maxRideCount && !this.query.shouldSetAllLabels) this.startLastRound();
      while (this.expandNextLabel(round * 2));
    }
    return this.paths;
  }

  /** Orders the labels by their search time plus `boundRatio` times their lower bound. */
  startBestFirst(boundRatio: number): void {
    this.boundRatio = boundRatio;
    this.setStartLabels();
  }

  /** Expands labels until they have boarded `boardingCount` trips. Returns false if none is left. */
  expandLabels(boardingCount: number): boolean {
    const endBoarding = this.boardings.length + boardingCount;
    while (this.boardings.length < endBoarding) {
      if (!this.expandNextLabel(UNREACHABLE)) return false;
    }
    return true;
  }

  canPassStop(stopIndex: number, seconds: number): boolean {
    const { passingLimits } = this;
    return (
      this.canMeetDeadline(stopIndex, seconds) &&
      (!passingLimits || seconds < passingLimits[stopIndex]!)
    );
  }

  relaxAlighting(stopIndex: number, seconds: number, cost: number, alightCall: number): void {
    if (!this.alighted.isImprovement(stopIndex, seconds, cost)) return;
    this.alighted.setLabel(stopIndex, seconds, cost, this.boardings.length - 1, alightCall);
    this.queueLabel(stopIndex, ALIGHTED, seconds);
  }

  visitTransfer(fromStopIndex: number, toStopIndex: number, walkSeconds: number): void {
    const { alighted, ready } = this;
    const seconds = alighted.seconds[fromStopIndex]! + walkSeconds;
    const cost = alighted.costs[fromStopIndex]! + walkSeconds * WALK_COST_FACTOR;
    if (
      !ready.isImprovement(toStopIndex, seconds, cost) ||
      !this.canMeetDeadline(toStopIndex, seconds)
    )
      return;
    ready.setLabel(
      toStopIndex,
      seconds,
      cost,
      alighted.boardingIndexes[fromStopIndex]!,
      alighted.alightCalls[fromStopIndex]!,
    );
    this.queueLabel(toStopIndex, READY, seconds);
  }

  private canMeetDeadline(stopIndex: number, seconds: number): boolean {
    const { perimeter } = this;
    return (
      seconds + this.lowerBounds[stopIndex]! <= this.deadlineSeconds &&
      (!perimeter || perimeter.canMeetDeadline(stopIndex, seconds))
    );
  }

  private setStartLabels(): void {
    const { space, direction, startSeconds, startStopIndex } = this.query;
    if (startStopIndex !== undefined) {
      this.alighted.setLabel(startStopIndex, startSeconds, 0, NO_INDEX, NO_INDEX);
      this.transfers.visitTransfers(startStopIndex, direction, STREET_MARGIN_SECONDS, this);
      return;
    }
    for (const { stopIndex, walkSeconds } of listStartWalks(space, direction)) {
      const seconds = startSeconds + walkSeconds;
      if (seconds >= this.ready.seconds[stopIndex]! || !this.canMeetDeadline(stopIndex, seconds))
        continue;
      this.ready.setLabel(stopIndex, seconds, walkSeconds * WALK_COST_FACTOR, NO_INDEX, NO_INDEX);
      this.queueLabel(stopIndex, READY, seconds);
    }
  }

  /** The last ride must reach a stop at the far end, and no transfer follows it. */
  private startLastRound(): void {
    this.isLastRound = true;
    for (const scanner of this.scanners) scanner.restrictPatterns(this.endStopIndexes);
  }

  private queueLabel(stopIndex: number, labelType: number, seconds: number): void {
    const key = this.isInRounds
      ? this.queue.currentKey + 1
      : getTimeKey(seconds + this.lowerBounds[stopIndex]! * this.boundRatio - this.startSeconds);
    this.queue.pushItem(stopIndex * 2 + labelType, key);
  }

  /** Returns false when no label has a key up to `maxKey`. */
  private expandNextLabel(maxKey: number): boolean {
    const item = this.queue.popItem(maxKey);
    if (item === NO_INDEX) return false;
    const stopIndex = item >> 1;
    const labels = item % 2 === READY ? this.ready : this.alighted;
    if (!labels.isQueued[stopIndex] || !this.canMeetDeadline(stopIndex, labels.seconds[stopIndex]!))
      return true;
    labels.isQueued[stopIndex] = 0;

    if (labels === this.ready) {
      for (const scanner of this.scanners) scanner.scanStop(stopIndex);
    } else {
      this.recordPath(stopIndex);
      if (!this.isLastRound)
        this.transfers.visitTransfers(stopIndex, this.direction, STREET_MARGIN_SECONDS, this);
    }
    return true;
  }

  /** Records the path that ends with a walk from the stop, if it meets the deadline. */
  private recordPath(stopIndex: number): void {
    const endSeconds = this.alighted.seconds[stopIndex]! + this.endWalkSeconds[stopIndex]!;
    if (endSeconds > this.deadlineSeconds) return;
    this.deadlineSeconds = Math.min(this.deadlineSeconds, endSeconds + this.query.slackSeconds);

    const rides: Ride[] = [];
    let boardingIndex = this.alighted.boardingIndexes[stopIndex]!;
    let alightCall = this.alighted.alightCalls[stopIndex]!;
    while (boardingIndex !== NO_INDEX) {
      const boarding = this.boardings[boardingIndex]!;
      rides.unshift(buildRide(this.timetable, boarding, boarding.boardCall, alightCall));
      boardingIndex = boarding.previousBoardingIndex;
      alightCall = boarding.previousAlightCall;
    }
    this.paths.push({ rides: orderByDirection(rides, this.direction), endSeconds });
  }
}
