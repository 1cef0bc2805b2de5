import type { Timetable } from '../timetable';
import { BucketQueue } from './BucketQueue';
import { StopLabels } from './StopLabels';

/**
 * The arrays that every search reuses. Alighting and being ready to board have separate labels
 * because transfers are not transitive: an arrival by vehicle can walk on, and one on foot cannot.
 */
export class SearchBuffers {
  readonly ready: StopLabels;
  readonly alighted: StopLabels;
  /** By stop: the earliest time on board any vehicle there. */
  readonly passingSeconds: Int32Array;
  /** By stop: the walk to the far end of the journey. */
  readonly endWalkSeconds: Int32Array;
  readonly zeroBounds: Int32Array;
  readonly queue = new BucketQueue();
  private readonly callBuffers: Int32Array[] = [];

  constructor(private readonly timetable: Timetable) {
    const stopCount = timetable.stops.length;
    this.ready = new StopLabels(stopCount);
    this.alighted = new StopLabels(stopCount);
    this.endWalkSeconds = new Int32Array(stopCount);
    this.passingSeconds = new Int32Array(stopCount);
    this.zeroBounds = new Int32Array(stopCount);
  }

  /** Returns an array with a stale value for each call. Each of a search's days has its own. */
  getCallBuffer(dayIndex: number): Int32Array {
    return (this.callBuffers[dayIndex] ??= new Int32Array(this.timetable.callCount));
  }
}
