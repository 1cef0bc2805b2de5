import { STREET_MARGIN_SECONDS, type Timetable } from '../timetable';
import { getKeySeconds } from './BucketQueue';
import { negateSeconds, reverseDirection } from './direction';
import { Search, type DeadlineCheck } from './Search';
import type { SearchBuffers } from './SearchBuffers';
import type { BoundedQuery } from './SearchQuery';
import { UNREACHABLE } from './StopLabels';

/**
 * Tightens a query's lower bounds, which count no waiting, by a search back from its deadline
 * (the "add method" of Kaindl and Kainz).
 *
 * The excess of a label is its time before the deadline minus its lower bound. It only grows from
 * the end of a path to its start, and labels are expanded in that order. So a path that meets the
 * deadline is, at each stop, either within the labels set so far or has at least the current excess.
 */
export class PerimeterSearch implements DeadlineCheck {
  readonly deadlineSeconds: number;
  private readonly lowerBounds: Int32Array;
  private readonly search: Search;
  private minExcessSeconds = 0;

  constructor(
    timetable: Timetable,
    private readonly buffers: SearchBuffers,
    { space, direction, startSeconds, deadlineSeconds, lowerBounds }: BoundedQuery,
  ) {
    this.deadlineSeconds = deadlineSeconds;
    this.lowerBounds = lowerBounds;
    this.search = new Search(timetable, buffers, {
      space,
      direction: reverseDirection(direction),
      startSeconds: negateSeconds(deadlineSeconds),
      deadlineSeconds: negateSeconds(startSeconds),
      slackSeconds: UNREACHABLE,
    });
    this.search.startBestFirst(lowerBounds, -1);
  }

  extendSearch(boardingCount: number): void {
    const excessSeconds = this.search.expandLabels(boardingCount)
      ? getKeySeconds(this.buffers.queue.currentKey)
      : UNREACHABLE;
    // The hop times of a bus ride can exceed its duration by the margin.
    this.minExcessSeconds = excessSeconds - STREET_MARGIN_SECONDS;
  }

  canMeetDeadline(stopIndex: number, seconds: number): boolean {
    const { ready, passingSeconds } = this.buffers;
    return (
      seconds + this.lowerBounds[stopIndex]! + this.minExcessSeconds <= this.deadlineSeconds ||
      seconds + Math.min(ready.seconds[stopIndex]!, passingSeconds[stopIndex]!) <= 0
    );
  }
}
