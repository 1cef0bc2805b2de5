import type { Timetable } from '../timetable';
import { AreaGraph } from './AreaGraph';
import { FORWARD, type Direction } from './direction';
import {
  buildDurationGraph,
  listEdges,
  reverseEdge,
  type DurationGraph,
  type Edge,
} from './durationGraph';

/** One traveller's transfers, in the forms that the searches read. */
export class TransferGraphs {
  private readonly forwardWalks: DurationGraph;
  private readonly backwardWalks: DurationGraph;
  private readonly areasByDirection = new Map<Direction, AreaGraph>();

  constructor(
    private readonly timetable: Timetable,
    transfers: Edge[],
  ) {
    this.forwardWalks = buildDurationGraph(timetable.stops.length, transfers);
    this.backwardWalks = buildDurationGraph(timetable.stops.length, transfers.map(reverseEdge));
  }

  /** The transfers between stops, in search order. */
  getWalks(direction: Direction): DurationGraph {
    return direction === FORWARD ? this.forwardWalks : this.backwardWalks;
  }

  getAreas(direction: Direction): AreaGraph {
    const areas =
      this.areasByDirection.get(direction) ??
      new AreaGraph(this.timetable, listEdges(this.forwardWalks), direction);
    this.areasByDirection.set(direction, areas);
    return areas;
  }
}
