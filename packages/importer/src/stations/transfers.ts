import {
  getPlatformNode,
  searchStationPaths,
  STREET_NODE,
  type IndoorLink,
  type PathEdge,
} from '@alight/routing';
import { z } from 'zod';

import { createNullableColumn, idColumn, integerColumn } from '../tables';
import { openGtfs } from '../timetable/openGtfs';

const transferSchema = z.object({
  from_stop_id: idColumn,
  to_stop_id: idColumn,
  min_transfer_time: createNullableColumn(integerColumn),
});

/** Seconds, by origin stop id and then by destination stop id. */
export type TransferTimes = Map<string, Map<string, number>>;

interface StationGraph {
  stopIds: string[];
  edges: PathEdge[];
}

export async function readTransferTimes(sourceDirectory: string): Promise<TransferTimes> {
  const transferTimes: TransferTimes = new Map();
  const gtfs = await openGtfs(sourceDirectory);
  await gtfs.forEachRow('transfers.txt', transferSchema, (row) => {
    if (row.min_transfer_time === null) return;
    const secondsByStopId = transferTimes.get(row.from_stop_id) ?? new Map<string, number>();
    transferTimes.set(row.from_stop_id, secondsByStopId.set(row.to_stop_id, row.min_transfer_time));
  });
  return transferTimes;
}

/** A transfer between stations is indoors if it beats leaving the one and entering the other. */
export function listIndoorLinks(
  transferTimes: TransferTimes,
  graphs: StationGraph[],
): IndoorLink[] {
  const platformsByStopId = new Map(
    graphs.flatMap((graph) =>
      graph.stopIds.map((stopId, platformIndex) => {
        const node = getPlatformNode(platformIndex);
        const entrySeconds = searchStationPaths(graph.edges, STREET_NODE).get(
          node,
        )!.durationSeconds;
        const exitSeconds = searchStationPaths(graph.edges, node).get(STREET_NODE)!.durationSeconds;
        return [stopId, { graph, entrySeconds, exitSeconds }] as const;
      }),
    ),
  );

  return [...platformsByStopId].flatMap(([fromStopId, from]) =>
    [...(transferTimes.get(fromStopId) ?? [])].flatMap(([toStopId, durationSeconds]) => {
      const to = platformsByStopId.get(toStopId);
      const isIndoors =
        to && to.graph !== from.graph && durationSeconds < from.exitSeconds + to.entrySeconds;
      return isIndoors ? [{ fromStopId, toStopId, durationSeconds }] : [];
    }),
  );
}
