import { NO_SERVICE_SECONDS, STREET_MARGIN_SECONDS, type Timetable } from '../timetable';
import { FORWARD, type Direction } from './direction';
import {
  buildDurationGraph,
  findEdgeIndex,
  reverseEdge,
  type DurationGraph,
  type Edge,
} from './durationGraph';
import { NO_INDEX } from './StopLabels';

/** A larger radius makes the lower bounds quicker to find, but weaker. */
const AREA_RADIUS_SECONDS = 120;

/** Each stop that has no area yet starts one, with its neighbours that have none. */
function assignAreas(stopCount: number, walks: Edge[]) {
  const { firstEdgeByNode, toNodes } = buildDurationGraph(
    stopCount,
    walks.filter(({ seconds }) => seconds <= AREA_RADIUS_SECONDS),
  );
  const areaByStop = new Int32Array(stopCount).fill(NO_INDEX);
  let areaCount = 0;
  for (let stopIndex = 0; stopIndex < stopCount; stopIndex++) {
    if (areaByStop[stopIndex] !== NO_INDEX) continue;
    const neighbours = toNodes.subarray(firstEdgeByNode[stopIndex], firstEdgeByNode[stopIndex + 1]);
    for (const memberIndex of [stopIndex, ...neighbours]) {
      if (areaByStop[memberIndex] === NO_INDEX) areaByStop[memberIndex] = areaCount;
    }
    areaCount++;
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

  /** `transfers` are in travel order. The graph's edges follow `direction`. */
  constructor({ stops, platformCount, hops }: Timetable, transfers: Edge[], direction: Direction) {
    // The margin of a transfer to a bus pays for the tolerance of the bus's hop times.
    const walks = transfers.map(({ from, to, seconds }) => ({
      from,
      to,
      seconds: to < platformCount ? seconds : seconds - STREET_MARGIN_SECONDS,
    }));
    const { areaByStop, areaCount } = assignAreas(
      stops.length,
      walks.filter(({ from, to }) => from < platformCount === to < platformCount),
    );
    function buildAreaEdge({ from, to, seconds }: Edge): Edge {
      const edge = { from: areaByStop[from]!, to: areaByStop[to]!, seconds };
      return direction === FORWARD ? edge : reverseEdge(edge);
    }

    const walkEdges = walks.map(buildAreaEdge).filter(({ from, to }) => from !== to);
    const hopEdges = Array.from(hops.fromStopIndexes, (from, hopIndex) =>
      buildAreaEdge({ from, to: hops.toStopIndexes[hopIndex]!, seconds: NO_SERVICE_SECONDS }),
    );
    this.areaByStop = areaByStop;
    this.graph = buildDurationGraph(areaCount, walkEdges.concat(hopEdges));
    this.edgeIndexByHop = new Uint32Array(
      hopEdges.map(({ from, to }) => findEdgeIndex(this.graph, from, to)),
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
