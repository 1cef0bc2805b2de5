import { CAN_ALIGHT, CAN_BOARD, type Stop, type Timetable, type TimetableLine } from '../timetable';
import { CLOSED_AFTER, CLOSED_BEFORE } from './direction';
import { listSectionCalls, type LineSection } from './lineSections';

const CAN_STOP = CAN_BOARD | CAN_ALIGHT;

/** The part of a timetable that a search may use. Each `exclude…` method returns a new filter. */
export class ServiceFilter {
  constructor(
    private readonly timetable: Timetable,
    readonly callFlags: Uint8Array = timetable.copyRoutingFlags(),
    private readonly isLineUsable: readonly boolean[] = timetable.lines.map(() => true),
    private readonly excludedTrips: readonly number[] = [],
  ) {}

  hasLine(lineIndex: number): boolean {
    return this.isLineUsable[lineIndex]!;
  }

  hasLineAt(stopIndex: number): boolean {
    const { timetable } = this;
    return timetable
      .listStopCalls(stopIndex)
      .some((callIndex) =>
        this.hasLine(timetable.getLineIndex(timetable.getCallPatternIndex(callIndex))),
      );
  }

  hasTrip(tripIndex: number): boolean {
    return this.excludedTrips.length === 0 || !this.excludedTrips.includes(tripIndex);
  }

  excludeLines(isExcluded: (line: TimetableLine) => boolean): ServiceFilter {
    const isLineUsable = this.timetable.lines.map(
      (line, lineIndex) => this.hasLine(lineIndex) && !isExcluded(line),
    );
    return new ServiceFilter(this.timetable, this.callFlags, isLineUsable, this.excludedTrips);
  }

  excludeTrips(tripIndexes: readonly number[]): ServiceFilter {
    const excludedTrips = [...this.excludedTrips, ...tripIndexes];
    return new ServiceFilter(this.timetable, this.callFlags, this.isLineUsable, excludedTrips);
  }

  /** Forbids boarding and alighting. Riding through stays possible. */
  excludeSites(siteIds: readonly string[]): ServiceFilter {
    return this.excludeCalls(siteIds.flatMap((siteId) => this.timetable.listSiteCalls(siteId)));
  }

  /**
   * As `excludeSites`, for one line at one platform. `isExcluded` is called once for each pair, at
   * `stopIndexes` or else at every stop.
   */
  excludePlatforms(
    isExcluded: (platform: Stop, line: TimetableLine) => boolean,
    stopIndexes: Iterable<number> = this.timetable.stops.keys(),
  ): ServiceFilter {
    const { timetable } = this;
    const callIndexes = [...stopIndexes].flatMap((stopIndex) => {
      const stop = timetable.getStop(stopIndex);
      if (stop.stationId === null) return [];
      const calls = [...timetable.listStopCalls(stopIndex)];
      const lines = new Set(calls.map((callIndex) => timetable.getCallLine(callIndex)));
      const excludedLines = [...lines].filter((line) => isExcluded(stop, line));
      return calls.filter((callIndex) => excludedLines.includes(timetable.getCallLine(callIndex)));
    });
    return this.excludeCalls(callIndexes);
  }

  /** Forbids riding between any two sites of a section. Its end sites stay served from outside. */
  excludeSections(sections: readonly LineSection[]): ServiceFilter {
    if (sections.length === 0) return this;
    const callFlags = this.callFlags.slice();
    for (const callIndex of sections.flatMap((section) =>
      listSectionCalls(this.timetable, section),
    )) {
      callFlags[callIndex]! |= CLOSED_AFTER;
      callFlags[callIndex + 1]! |= CLOSED_BEFORE;
    }
    return this.replaceCallFlags(callFlags);
  }

  private excludeCalls(callIndexes: readonly number[]): ServiceFilter {
    if (callIndexes.length === 0) return this;
    const callFlags = this.callFlags.slice();
    for (const callIndex of callIndexes) callFlags[callIndex]! &= ~CAN_STOP;
    return this.replaceCallFlags(callFlags);
  }

  private replaceCallFlags(callFlags: Uint8Array): ServiceFilter {
    return new ServiceFilter(this.timetable, callFlags, this.isLineUsable, this.excludedTrips);
  }
}
