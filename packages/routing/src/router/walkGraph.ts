import { buildRangeOffsets, NO_SERVICE_SECONDS } from '../timetable';

export interface TransferVisitor {
  visitTransfer(fromStopIndex: number, toStopIndex: number, walkSeconds: number): void;
}

/** Every usable transfer between two different stops, with its time worked out. */
export interface WalkGraph {
  firstWalkByStop: Uint32Array;
  stopIndexes: Uint32Array;
  walksSeconds: Uint16Array;
}

export function buildWalkGraph(
  stopCount: number,
  visitTransfers: (stopIndex: number, visitor: TransferVisitor) => void,
): WalkGraph {
  const walkCounts = new Array<number>(stopCount).fill(0);
  const stopIndexes: number[] = [];
  const walksSeconds: number[] = [];
  const visitor: TransferVisitor = {
    visitTransfer(fromStopIndex, toStopIndex, walkSeconds) {
      if (fromStopIndex === toStopIndex || walkSeconds >= NO_SERVICE_SECONDS) return;
      walkCounts[fromStopIndex]!++;
      stopIndexes.push(toStopIndex);
      walksSeconds.push(walkSeconds);
    },
  };
  for (let stopIndex = 0; stopIndex < stopCount; stopIndex++) visitTransfers(stopIndex, visitor);
  return {
    firstWalkByStop: buildRangeOffsets(walkCounts),
    stopIndexes: new Uint32Array(stopIndexes),
    walksSeconds: new Uint16Array(walksSeconds),
  };
}
