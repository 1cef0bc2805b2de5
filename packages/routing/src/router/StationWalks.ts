import type { PathCost, StationAccess } from '../stations';
import type { Timetable } from '../timetable';

/** A walk between two platforms that stays inside the station. `stopIndex` is its other end. */
interface Change extends PathCost {
  stopIndex: number;
}

interface IndexedWalks {
  entry: PathCost | null;
  exit: PathCost | null;
  changes: Change[];
}

type WalkSource = Pick<StationAccess, 'findWalks'>;

/** The walks inside every station under one `StationAccess`, by stop index. */
export class StationWalks {
  private constructor(
    readonly timetable: Timetable,
    private readonly platformIndexById: ReadonlyMap<string, number>,
    private readonly walksByPlatform: readonly IndexedWalks[],
  ) {}

  static fromAccess(timetable: Timetable, access: WalkSource): StationWalks {
    const platforms = timetable.stops.slice(0, timetable.platformCount);
    const platformIndexById = new Map(platforms.map(({ id }, stopIndex) => [id, stopIndex]));
    const emptyWalks = new StationWalks(timetable, platformIndexById, []);
    return emptyWalks.replacePlatforms(platformIndexById.values(), access);
  }

  /** Returns a copy in which the stations follow `access`. */
  replaceStations(stationIds: readonly string[], access: WalkSource): StationWalks {
    if (stationIds.length === 0) return this;
    const platforms = stationIds.flatMap((stationId) => this.timetable.listStopIndexes(stationId));
    return this.replacePlatforms(platforms, access);
  }

  /** Returns `undefined` for a bus stop. */
  findWalks(stopIndex: number): IndexedWalks | undefined {
    return this.walksByPlatform[stopIndex];
  }

  countChanges(): number {
    return this.walksByPlatform.reduce((count, { changes }) => count + changes.length, 0);
  }

  private replacePlatforms(stopIndexes: Iterable<number>, access: WalkSource): StationWalks {
    const { timetable, platformIndexById } = this;
    const walksByPlatform = this.walksByPlatform.slice();
    for (const fromStopIndex of stopIndexes) {
      const walks = access.findWalks(timetable.getStop(fromStopIndex).id);
      const changes: Change[] = [];
      for (const { toStopId, durationSeconds, liftCount } of walks?.transfers ?? []) {
        const stopIndex = platformIndexById.get(toStopId);
        if (stopIndex !== undefined) changes.push({ stopIndex, durationSeconds, liftCount });
      }
      walksByPlatform[fromStopIndex] = {
        entry: walks?.entry ?? null,
        exit: walks?.exit ?? null,
        changes,
      };
    }
    return new StationWalks(timetable, platformIndexById, walksByPlatform);
  }
}
