import type { Timetable } from '../timetable';
import { reverseDirection, type Direction } from './direction';
import { PatternScanner } from './PatternScanner';
import { relaxTransfers } from './relaxTransfers';
import type { Path, SearchQuery, SearchSpace, StopLimits } from './SearchQuery';
import { SearchState, WALK_COST_FACTOR } from './SearchState';
import { NO_INDEX } from './StopLabels';

interface StopWalk {
  stopIndex: number;
  walkSeconds: number;
}

/** Lists the walks at the end of the journey from which a search in `direction` starts. */
function listStartWalks(space: SearchSpace, direction: Direction): StopWalk[] {
  const { transfers } = space;
  const walks = direction.sign > 0 ? space.originWalks : space.destinationWalks;
  const stationSeconds = direction.sign > 0 ? transfers.entrySeconds : transfers.exitSeconds;
  return Array.from(walks, ([stopIndex, distanceMeters]) => ({
    stopIndex,
    walkSeconds: transfers.getStreetSeconds(distanceMeters) + stationSeconds[stopIndex]!,
  }));
}

/**
 * Round-based public transit routing (Delling, Pajor and Werneck, 2012): round `k` finds the stops
 * that `k` rides reach earlier than fewer rides do. An instance reuses its buffers for every search.
 */
export class Raptor {
  private readonly state: SearchState;
  private readonly scanner: PatternScanner;

  constructor(readonly timetable: Timetable) {
    this.state = new SearchState(timetable);
    this.scanner = new PatternScanner(timetable, this.state);
  }

  /**
   * Returns the best path for each number of rides and each last stop, earliest end first. A path
   * is omitted if one with no more rides ends more than `slackSeconds` earlier.
   */
  findPaths(query: SearchQuery): Path[] {
    const { ready, alighted } = this.state;
    const endWalks = listStartWalks(query.space, reverseDirection(query.direction));
    const paths: Path[] = [];
    this.state.resetState(query);
    this.setStartLabels(query);

    for (let rideCount = 1; rideCount <= query.maxRideCount; rideCount++) {
      relaxTransfers(this.state, query);
      if (ready.updatedStops.size === 0) break;
      alighted.updatedStops.clear();
      this.scanner.scanPatterns(query);
      ready.updatedStops.clear();
      paths.push(...this.collectPaths(query, endWalks));
    }
    return paths.sort((a, b) => a.endSeconds - b.endSeconds);
  }

  /** The limits that the latest search puts on one in the opposite direction. */
  buildOppositeLimits(): StopLimits {
    const { ready, alighted } = this.state;
    return { ready: alighted.buildOppositeLimits(), alighted: ready.buildOppositeLimits() };
  }

  private setStartLabels({ space, direction, startSeconds, startStopIndex }: SearchQuery): void {
    const { ready, alighted } = this.state;
    if (startStopIndex !== undefined) {
      alighted.setLabel(startStopIndex, startSeconds, 0, NO_INDEX, NO_INDEX);
      return;
    }
    for (const { stopIndex, walkSeconds } of listStartWalks(space, direction)) {
      const seconds = startSeconds + walkSeconds;
      if (seconds >= ready.seconds[stopIndex]! || seconds > this.state.deadlineSeconds) continue;
      ready.setLabel(stopIndex, seconds, walkSeconds * WALK_COST_FACTOR, NO_INDEX, NO_INDEX);
    }
  }

  /** Returns the paths that this round completed, and tightens the deadline by them. */
  private collectPaths({ direction, slackSeconds }: SearchQuery, endWalks: StopWalk[]): Path[] {
    const { state } = this;
    const ends = endWalks
      .filter(({ stopIndex }) => state.alighted.updatedStops.has(stopIndex))
      .map(({ stopIndex, walkSeconds }) => ({
        stopIndex,
        endSeconds: state.alighted.seconds[stopIndex]! + walkSeconds,
      }));
    for (const { endSeconds } of ends) {
      state.deadlineSeconds = Math.min(state.deadlineSeconds, endSeconds + slackSeconds);
    }
    return ends
      .filter(({ endSeconds }) => endSeconds <= state.deadlineSeconds)
      .map(({ stopIndex, endSeconds }) => ({
        rides: state.listRides(stopIndex, direction),
        endSeconds,
      }));
  }
}
