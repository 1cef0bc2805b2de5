import type { PathCost, StationAccess } from '../stations';
import type { Timetable } from '../timetable';
import { FORWARD, type Direction } from './direction';

/** A walk between two platforms that stays inside the station. `stopIndex` is its other end. */
export interface Change extends PathCost {
  stopIndex: number;
}

export interface IndexedWalks {
  entry: PathCost | null;
  exit: PathCost | null;
  changes: Change[];
}

type WalkSource = Pick<StationAccess, 'findWalks'>;

const NO_CHANGES: readonly Change[] = [];

/** The walks inside every station under one `StationAccess`, by stop index. */
export class StationWalks {
  private incomingChanges?: Map<number, Change[]>;

  private constructor(
    private readonly timetable: Timetable,
    private readonly platformIndexById: ReadonlyMap<string, number>,
    /** `undefined` for a bus stop. */
    private readonly walksByStop: readonly (IndexedWalks | undefined)[],
  ) {}

  static fromAccess(timetable: Timetable, access: WalkSource): StationWalks {
    const platformIndexById = new Map<string, number>();
    timetable.stops.forEach(({ id, stationId }, stopIndex) => {
      if (stationId !== null) platformIndexById.set(id, stopIndex);
    });
    const emptyWalks = new StationWalks(
      timetable,
      platformIndexById,
      timetable.stops.map(() => undefined),
    );
    return emptyWalks.replacePlatforms(platformIndexById.values(), access);
  }

  /** Returns a copy in which the stations follow `access`. */
  replaceStations(stationIds: readonly string[], access: WalkSource): StationWalks {
    if (stationIds.length === 0) return this;
    const platforms = stationIds.flatMap((stationId) => this.timetable.listStopIndexes(stationId));
    return this.replacePlatforms(platforms, access);
  }

  listPlatformIndexes(): Iterable<number> {
    return this.platformIndexById.values();
  }

  findWalks(stopIndex: number): IndexedWalks | undefined {
    return this.walksByStop[stopIndex];
  }

  listChanges(stopIndex: number, direction: Direction): readonly Change[] {
    const changes =
      direction === FORWARD
        ? this.findWalks(stopIndex)?.changes
        : this.getIncomingChanges().get(stopIndex);
    return changes ?? NO_CHANGES;
  }

  private getIncomingChanges(): Map<number, Change[]> {
    if (this.incomingChanges) return this.incomingChanges;
    this.incomingChanges = new Map(
      Array.from(this.listPlatformIndexes(), (stopIndex) => [stopIndex, []]),
    );
    for (const fromStopIndex of this.listPlatformIndexes()) {
      const { changes } = this.findWalks(fromStopIndex)!;
      for (const { stopIndex, durationSeconds, liftCount } of changes) {
        this.incomingChanges
          .get(stopIndex)
          ?.push({ stopIndex: fromStopIndex, durationSeconds, liftCount });
      }
    }
    return this.incomingChanges;
  }

  private replacePlatforms(stopIndexes: Iterable<number>, access: WalkSource): StationWalks {
    const { timetable, platformIndexById } = this;
    const walksByStop = this.walksByStop.slice();
    for (const fromStopIndex of stopIndexes) {
      const walks = access.findWalks(timetable.getStop(fromStopIndex).id);
      const changes: Change[] = [];
      for (const { toStopId, durationSeconds, liftCount } of walks?.transfers ?? []) {
        const stopIndex = platformIndexById.get(toStopId);
        if (stopIndex !== undefined) changes.push({ stopIndex, durationSeconds, liftCount });
      }
      walksByStop[fromStopIndex] = {
        entry: walks?.entry ?? null,
        exit: walks?.exit ?? null,
        changes,
      };
    }
    return new StationWalks(timetable, platformIndexById, walksByStop);
  }
}
