import type { SearchQuery } from './SearchQuery';
import { WALK_COST_FACTOR, type SearchState } from './SearchState';

function relaxTransfer(
  state: SearchState,
  fromStopIndex: number,
  toStopIndex: number,
  walkSeconds: number,
): void {
  const { alighted, ready } = state;
  const seconds = alighted.seconds[fromStopIndex]! + walkSeconds;
  if (seconds >= ready.seconds[toStopIndex]! || seconds > state.deadlineSeconds) return;
  ready.setLabel(
    toStopIndex,
    seconds,
    alighted.costs[fromStopIndex]! + walkSeconds * WALK_COST_FACTOR,
    alighted.boardingIndexes[fromStopIndex]!,
    alighted.alightCalls[fromStopIndex]!,
  );
}

/** The walking phase of a round: turns new `alighted` labels into `ready` labels. */
export function relaxTransfers(state: SearchState, { space, direction }: SearchQuery): void {
  const { transfers } = space;
  const { firstFootpathByStop, stopIndexes, distancesMeters } = transfers.footpaths;
  const toStreetSeconds = direction.sign > 0 ? transfers.exitSeconds : transfers.entrySeconds;
  const fromStreetSeconds = direction.sign > 0 ? transfers.entrySeconds : transfers.exitSeconds;
  const { updatedStops } = state.alighted;

  for (let member = 0; member < updatedStops.size; member++) {
    const stopIndex = updatedStops.getMember(member);
    if (transfers.isPlatform[stopIndex]) {
      for (const change of transfers.stationWalks.listChanges(stopIndex, direction)) {
        relaxTransfer(state, stopIndex, change.stopIndex, transfers.getPathSeconds(change));
      }
    }

    const leaveSeconds = toStreetSeconds[stopIndex]! + transfers.rates.streetMarginSeconds;
    const endFootpath = firstFootpathByStop[stopIndex + 1]!;
    for (let footpath = firstFootpathByStop[stopIndex]!; footpath < endFootpath; footpath++) {
      const toStopIndex = stopIndexes[footpath]!;
      const streetSeconds = transfers.getStreetSeconds(distancesMeters[footpath]!);
      relaxTransfer(
        state,
        stopIndex,
        toStopIndex,
        leaveSeconds + streetSeconds + fromStreetSeconds[toStopIndex]!,
      );
    }
  }
}
