import type { Timetable } from '../timetable';
import { LowerBoundSearch, TYPICAL_BOUND_RATIO } from './LowerBoundSearch';
import { PerimeterSearch } from './PerimeterSearch';
import { Search } from './Search';
import { SearchBuffers } from './SearchBuffers';
import type { BoundedQuery, Path, SearchQuery, StopLimits } from './SearchQuery';

/** A search and its perimeter search alternate, after this many boardings each. */
const BATCH_BOARDING_COUNT = 50;
/** With no path after this many, there may be none, which a perimeter search proves soonest. */
const MAX_UNGUIDED_BOARDING_COUNT = 1000;

/** Round-based public transit routing (Delling, Pajor and Werneck), with goal direction. */
export class Raptor {
  private readonly buffers: SearchBuffers;
  private readonly perimeterBuffers: SearchBuffers;
  private readonly lowerBoundSearch: LowerBoundSearch;
  // Never read. If a garbage collection frees the last instance of a class, V8 discards the code
  // optimised for it, and the next searches are ten times slower.
  private latestSearch?: Search;
  private latestPerimeter?: PerimeterSearch;

  constructor(readonly timetable: Timetable) {
    this.buffers = new SearchBuffers(timetable);
    this.perimeterBuffers = new SearchBuffers(timetable);
    this.lowerBoundSearch = new LowerBoundSearch(timetable);
  }

  computeLowerBounds(query: SearchQuery): Int32Array {
    return this.lowerBoundSearch.computeBounds(query);
  }

  /**
   * Returns the best path for each number of rides, and those to other last stops that end within
   * `slackSeconds` of it. The earliest end comes first, and among equal ends the fewest rides.
   */
  findPaths(query: SearchQuery, maxRideCount: number): Path[] {
    const { filter, originWalks, destinationWalks } = query.space;
    const endWalks = query.direction.sign > 0 ? destinationWalks : originWalks;
    if (
      maxRideCount === 0 ||
      ![...endWalks.keys()].some((stopIndex) => filter.hasLineAt(stopIndex))
    )
      return [];
    return new Search(this.timetable, this.buffers, query)
      .searchInRounds(maxRideCount)
      .sort((a, b) => a.endSeconds - b.endSeconds);
  }

  /**
   * Expands labels in the order of their estimated end, which finds a good path early, and goes on
   * until no label can beat it. Much faster than `findPaths` while no tight deadline is known, but
   * it does not count rides.
   */
  findFastestPath(query: BoundedQuery): Path | undefined {
    const { timetable, buffers, perimeterBuffers } = this;
    // With a negative slack, each path must end before the previous one.
    const search = new Search(timetable, buffers, { ...query, slackSeconds: -1 });
    search.startBestFirst(query.lowerBounds, TYPICAL_BOUND_RATIO);

    let perimeter: PerimeterSearch | undefined;
    while (search.expandLabels(BATCH_BOARDING_COUNT)) {
      const { paths, boardings, deadlineSeconds } = search;
      if (paths.length === 0 && boardings.length < MAX_UNGUIDED_BOARDING_COUNT) continue;
      if (perimeter?.deadlineSeconds !== deadlineSeconds) {
        perimeter = new PerimeterSearch(timetable, perimeterBuffers, { ...query, deadlineSeconds });
        search.perimeter = perimeter;
      }
      perimeter.extendSearch(BATCH_BOARDING_COUNT);
    }
    this.latestSearch = search;
    this.latestPerimeter = perimeter ?? this.latestPerimeter;
    return search.paths.at(-1);
  }

  /** The limits that the latest search puts on one in the opposite direction. */
  buildOppositeLimits(): StopLimits {
    const { ready, alighted, passingSeconds } = this.buffers;
    return {
      ready: alighted.seconds.slice(),
      alighted: ready.seconds.slice(),
      passing: passingSeconds.slice(),
    };
  }
}
