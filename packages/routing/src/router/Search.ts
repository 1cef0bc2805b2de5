import type { Timetable } from '../timetable';
import { listLabelRides, type Boarding } from './Boarding';
import { getTimeKey, type BucketQueue } from './BucketQueue';
import { orderByDirection, reverseDirection, type Direction } from './direction';
import type { DurationGraph } from './durationGraph';
import type { SearchBuffers } from './SearchBuffers';
import {
  isWithinLimit,
  listStartWalks,
  type Path,
  type SearchQuery,
  type StopLimits,
} from './SearchQuery';
import { NO_INDEX, UNREACHABLE, type StopLabels } from './StopLabels';
import type { TransferModel } from './TransferModel';
import { createTripScanners, type TripScanner, type ScanTarget } from './TripScanner';

/** The weight of walking against riding in `StopLabels.getCost`. */
const WALK_COST_FACTOR = 2;

/** A queue item is twice the stop index, plus one of these. */
const READY = 0;
const ALIGHTED = 1;

export interface DeadlineCheck {
  /** False only if no path that is at the stop at that search time can meet the deadline. */
  canMeetDeadline(stopIndex: number, seconds: number): boolean;
}

/** One run of a query: expanding a `ready` label rides, and expanding an `alighted` label walks. */
export class Search implements ScanTarget {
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
  private readonly limits?: StopLimits;
  private readonly walks: DurationGraph;
  private readonly transfers: TransferModel;
  private readonly direction: Direction;
  private readonly startSeconds: number;
  private readonly scanners: TripScanner[];
  private readonly queue: BucketQueue;
  /** `undefined` in a search in rounds. */
  private potentials?: Int32Array;
  private potentialFactor = 1;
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
    this.limits = limits;
    this.walks = space.transfers.graphs.getWalks(direction);
    this.passingSeconds = buffers.passingSeconds.fill(UNREACHABLE);
    this.queue = buffers.queue;
    this.queue.clearItems();
    this.ready = buffers.ready;
    this.alighted = buffers.alighted;
    this.ready.resetLabels();
    this.alighted.resetLabels();

    this.endWalkSeconds = buffers.endWalkSeconds.fill(UNREACHABLE);
    for (const { stopIndex, walkSeconds } of listStartWalks(space, reverseDirection(direction))) {
      this.endWalkSeconds[stopIndex] = walkSeconds;
      this.endStopIndexes.push(stopIndex);
    }

    this.scanners = createTripScanners(timetable, buffers, query, this);
  }

  /** Expands all labels with `k` rides before any with more. A round is two queue keys. */
  searchInRounds(maxRideCount: number): Path[] {
    this.setStartLabels();
    for (let round = 1; round <= maxRideCount; round++) {
      this.firstOpenBoarding = this.boardings.length;
      if (round === maxRideCount && !this.query.shouldSetAllLabels) this.startLastRound();
      while (this.expandNextLabel(round * 2));
    }
    return this.paths;
  }

  /** Orders the labels by their search time plus `factor` times their stop's potential. */
  startBestFirst(potentials: Int32Array, factor: number): void {
    this.potentials = potentials;
    this.potentialFactor = factor;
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
    return (
      this.canMeetDeadline(stopIndex, seconds) &&
      isWithinLimit(this.limits?.passing, stopIndex, seconds)
    );
  }

  relaxAlighting(stopIndex: number, seconds: number, cost: number, alightCall: number): void {
    const { alighted } = this;
    if (
      !alighted.isImprovement(stopIndex, seconds, cost) ||
      !isWithinLimit(this.limits?.alighted, stopIndex, seconds)
    )
      return;
    alighted.setLabel(stopIndex, seconds, cost, this.boardings.length - 1, alightCall);
    this.queueLabel(stopIndex, ALIGHTED, seconds);
    // In a best-first search, any path at all gives a deadline that prunes.
    if (this.potentials && seconds + this.endWalkSeconds[stopIndex]! <= this.deadlineSeconds)
      this.recordPath(stopIndex);
  }

  private relaxTransfers(fromStopIndex: number): void {
    const { firstEdgeByNode, toNodes, edgesSeconds } = this.walks;
    const alightSeconds = this.alighted.seconds[fromStopIndex]!;
    const endEdge = firstEdgeByNode[fromStopIndex + 1]!;
    for (let edgeIndex = firstEdgeByNode[fromStopIndex]!; edgeIndex < endEdge; edgeIndex++) {
      const toStopIndex = toNodes[edgeIndex]!;
      const baseSeconds = edgesSeconds[edgeIndex]!;
      if (!this.canBeReady(toStopIndex, alightSeconds + baseSeconds)) continue;
      const walkSeconds = this.getWalkSeconds(fromStopIndex, toStopIndex, baseSeconds);
      if (walkSeconds === baseSeconds || this.canBeReady(toStopIndex, alightSeconds + walkSeconds))
        this.relaxTransfer(fromStopIndex, toStopIndex, walkSeconds);
    }
  }

  /** The stops are in search order. */
  private getWalkSeconds(fromStopIndex: number, toStopIndex: number, baseSeconds: number): number {
    const { transfers } = this;
    if (transfers.hasBaseTimes(fromStopIndex) && transfers.hasBaseTimes(toStopIndex))
      return baseSeconds;
    const transfer =
      this.direction.sign > 0
        ? transfers.findTransfer(fromStopIndex, toStopIndex)
        : transfers.findTransfer(toStopIndex, fromStopIndex);
    return transfer?.seconds ?? UNREACHABLE;
  }

  private relaxTransfer(fromStopIndex: number, toStopIndex: number, walkSeconds: number): void {
    const { alighted, ready } = this;
    const seconds = alighted.seconds[fromStopIndex]! + walkSeconds;
    const cost = alighted.getCost(fromStopIndex) + walkSeconds * WALK_COST_FACTOR;
    if (!ready.isImprovement(toStopIndex, seconds, cost)) return;
    ready.setLabel(
      toStopIndex,
      seconds,
      cost,
      alighted.getBoardingIndex(fromStopIndex),
      alighted.getAlightCall(fromStopIndex),
    );
    this.queueLabel(toStopIndex, READY, seconds);
  }

  private canBeReady(stopIndex: number, seconds: number): boolean {
    return (
      seconds <= this.ready.seconds[stopIndex]! &&
      this.canMeetDeadline(stopIndex, seconds) &&
      isWithinLimit(this.limits?.ready, stopIndex, seconds)
    );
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
      this.relaxTransfers(startStopIndex);
      return;
    }
    for (const { stopIndex, walkSeconds } of listStartWalks(space, direction)) {
      const seconds = startSeconds + walkSeconds;
      if (!this.canBeReady(stopIndex, seconds)) continue;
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
    const { potentials } = this;
    const key = potentials
      ? getTimeKey(seconds + potentials[stopIndex]! * this.potentialFactor - this.startSeconds)
      : this.queue.currentKey + 1;
    this.queue.pushItem(stopIndex * 2 + labelType, key);
  }

  /** Returns false when no label has a key up to `maxKey`. */
  private expandNextLabel(maxKey: number): boolean {
    const item = this.queue.popItem(maxKey);
    if (item === NO_INDEX) return false;
    const stopIndex = item >> 1;
    const labels = item % 2 === READY ? this.ready : this.alighted;
    if (!labels.isQueued(stopIndex) || !this.canMeetDeadline(stopIndex, labels.seconds[stopIndex]!))
      return true;
    labels.markExpanded(stopIndex);

    if (labels === this.ready) {
      for (const scanner of this.scanners) scanner.scanStop(stopIndex);
    } else {
      this.recordPath(stopIndex);
      if (!this.isLastRound) this.relaxTransfers(stopIndex);
    }
    return true;
  }

  /** Records the path that ends with a walk from the stop, if it meets the deadline. */
  private recordPath(stopIndex: number): void {
    const endSeconds = this.alighted.seconds[stopIndex]! + this.endWalkSeconds[stopIndex]!;
    if (endSeconds > this.deadlineSeconds) return;
    this.deadlineSeconds = Math.min(this.deadlineSeconds, endSeconds + this.query.slackSeconds);

    const rides = listLabelRides(this.timetable, this.boardings, this.alighted, stopIndex);
    this.paths.push({ rides: orderByDirection(rides, this.direction), endSeconds });
  }
}
