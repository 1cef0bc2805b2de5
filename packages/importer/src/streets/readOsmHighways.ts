import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { getPositionKey, type LatLon } from '@alight/routing';
import { OSMTransform } from 'osm-pbf-parser-node';

import { DataError } from '../tables';

export type OsmTags = Partial<Record<string, string>>;

type OsmWay = { type: 'way'; id: number; refs: number[]; tags?: OsmTags };
type OsmItem =
  | { type: 'node'; id: number; lat: number; lon: number }
  | OsmWay
  | { type: 'relation'; members: { type: string; ref: number }[]; tags?: OsmTags }
  | { type?: undefined };

export interface OsmHighway {
  tags: OsmTags;
  isSignedRoute: boolean;
  path: LatLon[];
}

/** Reads the file twice, because most nodes of a complete extract belong to no highway. */
export async function readOsmHighways(filePath: string): Promise<OsmHighway[]> {
  const ways: OsmWay[] = [];
  const signedWayIds = new Set<number>();
  await forEachOsmItem(filePath, (item) => {
    if (item.type === 'way' && item.tags?.highway) ways.push(item);
    if (
      item.type === 'relation' &&
      item.tags?.route === 'bicycle' &&
      item.tags.state !== 'proposed'
    ) {
      for (const { type, ref } of item.members) if (type === 'way') signedWayIds.add(ref);
    }
  });
  if (ways.length === 0)
    throw new DataError(`${filePath}: expected ways with a highway tag, received none`);

  const positionsByNodeId = await readPositions(
    filePath,
    new Set(ways.flatMap(({ refs }) => refs)),
  );
  return ways.map(({ id, refs, tags = {} }) => ({
    tags,
    isSignedRoute: signedWayIds.has(id),
    path: refs.map((nodeId) => {
      const position = positionsByNodeId.get(nodeId);
      if (!position) throw new DataError(`${filePath}: way ${id} refers to missing node ${nodeId}`);
      return position;
    }),
  }));
}

async function readPositions(filePath: string, nodeIds: Set<number>): Promise<Map<number, LatLon>> {
  const positionsByNodeId = new Map<number, LatLon>();
  const usedKeys = new Set<number>();
  await forEachOsmItem(filePath, (item) => {
    if (item.type !== 'node' || !nodeIds.has(item.id)) return;
    const position: LatLon = [Number(item.lat.toFixed(5)), Number(item.lon.toFixed(5))];
    // Ways connect by position, so two nodes on different levels must not share one.
    while (usedKeys.has(getPositionKey(position))) position[1] += 1e-5;
    usedKeys.add(getPositionKey(position));
    positionsByNodeId.set(item.id, position);
  });
  return positionsByNodeId;
}

async function forEachOsmItem(
  filePath: string,
  handleItem: (item: OsmItem) => void,
): Promise<void> {
  try {
    await pipeline(
      createReadStream(filePath),
      new OSMTransform(),
      async (blocks: AsyncIterable<OsmItem[]>) => {
        for await (const items of blocks) items.forEach(handleItem);
      },
    );
  } catch (error) {
    throw new DataError(`${filePath}: cannot be read as OpenStreetMap PBF (${String(error)})`);
  }
}
