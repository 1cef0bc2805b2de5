import type { Timetable } from '../timetable';
import { Search } from './Search';
import { SearchBuffers } from './SearchBuffers';
import type { Path, SearchQuery, StopLimits } from './SearchQuery';
import { negateTimes } from './StopLabels';

function sortPaths(paths: Path[]): Path[] {
  return paths.sort((a, b) => a.endSeconds - b.endSeconds);
}

/** Round-based public transit routing (Delling, Pajor and Werneck), with goal direction. */
export class Raptor {
  private readonly buffers: SearchBuffers;

  constructor(readonly timetable: Timetable) {
    this.buffers = new SearchBuffers(timetable);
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
    return sortPaths(new Search(this.timetable, this.buffers, query).searchInRounds(maxRideCount));
  }

  /** Much faster than `findPaths` while no tight deadline is known, but it does not count rides. */
  findFastestPath(query: SearchQuery): Path | undefined {
    return sortPaths(new Search(this.timetable, this.buffers, query).searchBestFirst())[0];
  }

  /** The limits that the latest search puts on one in the opposite direction. */
  buildOppositeLimits(): StopLimits {
    const { ready, alighted, passingSeconds } = this.buffers;
    return {
      ready: alighted.buildOppositeLimits(),
      alighted: ready.buildOppositeLimits(),
      passing: negateTimes(passingSeconds),
    };
  }
}
