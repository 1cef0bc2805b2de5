import { NO_SERVICE_SECONDS, STREET_MARGIN_SECONDS, type Timetable } from '../timetable';
import { orderByDirection, type Direction } from './direction';
import {
  buildDurationGraph,
  EdgeList,
  findEdgeIndex,
  visitEdges,
  type DurationGraph,
} from './durationGraph';
import { NO_INDEX } from './StopLabels';

/** A larger radius makes the lower bounds quicker to find, but weaker. */
const AREA_RADIUS_SECONDS = 120;

/** The margin of a transfer to a bus pays for the tolerance of the bus's hop times. */
function getBoundSeconds(
  { platformCount }: Timetable,
  toStopIndex: number,
  seconds: number,
): number {
  return toStopIndex < platformCount ? seconds : seconds - STREET_MARGIN_SECONDS;
}

/** Each stop that has no area yet starts one, with the near stops of its kind that have none. */
function assignAreas(timetable: Timetable, walks: DurationGraph) {
  const isPlatform = (stopIndex: number) => stopIndex < timetable.platformCount;
  const areaByStop = new Int32Array(timetable.stops.length).fill(NO_INDEX);
  let areaCount = 0;
  for (let from = 0; from < areaByStop.length; from++) {
    if (areaByStop[from] !== NO_INDEX) continue;
    const area = areaCount++;
    areaByStop[from] = area;
    visitEdges(walks, from, (to, seconds) => {
      const isNear = getBoundSeconds(timetable, to, seconds) <= AREA_RADIUS_SECONDS;
      if (isNear && isPlatform(from) === isPlatform(to) && areaByStop[to] === NO_INDEX)
        areaByStop[to] = area;
    });
  }
  return { areaByStop, areaCount };
}

/**
 * The graph of a `LowerBoundSearch`: hops and transfers between areas. An area is a few nearby
 * stops with no time between them, which halves the graph and lowers no bound by much.
 */
export class AreaGraph {
  readonly areaByStop: Int32Array;
  /** A hop's edge has `NO_SERVICE_SECONDS` here, unless it is also a transfer. */
  private readonly graph: DurationGraph;
  private readonly edgeIndexByHop: Uint32Array;

  /** `walks` are in travel order. The graph's edges follow `direction`. */
  constructor(timetable: Timetable, walks: DurationGraph, direction: Direction) {
    const { areaByStop, areaCount } = assignAreas(timetable, walks);
    const getArea = (stopIndex: number) => areaByStop[stopIndex]!;
    const fromAreas = timetable.hops.fromStopIndexes.map(getArea);
    const toAreas = timetable.hops.toStopIndexes.map(getArea);

    const edges = new EdgeList(walks.toNodes.length + fromAreas.length);
    areaByStop.forEach((area, from) =>
      visitEdges(walks, from, (to, seconds) => {
        if (getArea(to) !== area)
          edges.addEdge(area, getArea(to), getBoundSeconds(timetable, to, seconds));
      }),
    );
    fromAreas.forEach((area, hopIndex) =>
      edges.addEdge(area, toAreas[hopIndex]!, NO_SERVICE_SECONDS),
    );

    const [tailAreas, headAreas] = orderByDirection([fromAreas, toAreas], direction);
    this.areaByStop = areaByStop;
    this.graph = buildDurationGraph(areaCount, edges, direction);
    this.edgeIndexByHop = Uint32Array.from(tailAreas!, (area, hopIndex) =>
      findEdgeIndex(this.graph, area, headAreas![hopIndex]!),
    );
  }

  /** Gives each hop its lowest time in any of the bands. */
  applyBands(bands: Uint16Array[]): DurationGraph {
    const { edgeIndexByHop } = this;
    const edgesSeconds = this.graph.edgesSeconds.slice();
    for (const hopsSeconds of bands) {
      for (let hopIndex = 0; hopIndex < hopsSeconds.length; hopIndex++) {
        const edgeIndex = edgeIndexByHop[hopIndex]!;
        edgesSeconds[edgeIndex] = Math.min(edgesSeconds[edgeIndex]!, hopsSeconds[hopIndex]!);
      }
    }
    return { ...this.graph, edgesSeconds };
  }
}
