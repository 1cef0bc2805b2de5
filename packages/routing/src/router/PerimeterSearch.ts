import { SECONDS_PER_MINUTE } from '@alight/core';

import { STREET_MARGIN_SECONDS, type Timetable } from '../timetable';
import { getKeySeconds } from './BucketQueue';
import { negateSeconds, reverseDirection } from './direction';
import { Search, type DeadlineCheck } from './Search';
import type { SearchBuffers } from './SearchBuffers';
import type { BoundedQuery } from './SearchQuery';
import { UNREACHABLE } from './StopLabels';

const MAX_EXCESS_SECONDS = 20 * SECONDS_PER_MINUTE;

function subtractBounds(seconds: number, lowerBounds: Int32Array): Int32Array {
  const differences = new Int32Array(lowerBounds.length);
  for (let stopIndex = 0; stopIndex < differences.length; stopIndex++) {
    differences[stopIndex] = seconds - lowerBounds[stopIndex]!;
  }
  return differences;
}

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
  private readonly maxExcessSeconds: number;
  /** The queue orders labels by their excess plus this. A key must not be negative. */
  private readonly offsetSeconds: number;
  private minExcessSeconds = 0;

  constructor(
    timetable: Timetable,
    private readonly buffers: SearchBuffers,
    { space, direction, startSeconds, deadlineSeconds, lowerBounds }: BoundedQuery,
  ) {
    this.deadlineSeconds = deadlineSeconds;
    this.lowerBounds = lowerBounds;
    const durationSeconds = deadlineSeconds - startSeconds;
    this.maxExcessSeconds = Math.min(durationSeconds, MAX_EXCESS_SECONDS);
    this.offsetSeconds = durationSeconds - this.maxExcessSeconds;
    this.search = new Search(timetable, buffers, {
      space,
      direction: reverseDirection(direction),
      startSeconds: negateSeconds(deadlineSeconds),
      deadlineSeconds: negateSeconds(startSeconds),
      slackSeconds: UNREACHABLE,
      // These prune exactly the labels with an excess above maxExcessSeconds.
      lowerBounds: subtractBounds(this.offsetSeconds, lowerBounds),
    });
    this.search.startBestFirst(1);
  }

  extendSearch(boardingCount: number): void {
    const excessSeconds = this.search.expandLabels(boardingCount)
      ? getKeySeconds(this.buffers.queue.currentKey) - this.offsetSeconds
      : this.maxExcessSeconds;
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
