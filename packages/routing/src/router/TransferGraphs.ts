import type { Timetable } from '../timetable';
import { AreaGraph } from './AreaGraph';
import { BACKWARD, FORWARD, type Direction } from './direction';
import { buildDurationGraph, type DurationGraph, type EdgeList } from './durationGraph';

/** One traveller's transfers, in the forms that the searches read. */
export class TransferGraphs {
  private readonly forwardWalks: DurationGraph;
  private readonly backwardWalks: DurationGraph;
  private readonly areasByDirection = new Map<Direction, AreaGraph>();

  constructor(
    private readonly timetable: Timetable,
    transfers: EdgeList,
  ) {
    this.forwardWalks = buildDurationGraph(timetable.stops.length, transfers, FORWARD);
    this.backwardWalks = buildDurationGraph(timetable.stops.length, transfers, BACKWARD);
  }

  /** The transfers between stops, in search order. */
  getWalks(direction: Direction): DurationGraph {
    return direction === FORWARD ? this.forwardWalks : this.backwardWalks;
  }

  getAreas(direction: Direction): AreaGraph {
    const areas =
      this.areasByDirection.get(direction) ??
      new AreaGraph(this.timetable, this.forwardWalks, direction);
    this.areasByDirection.set(direction, areas);
    return areas;
  }
}
