import { join } from 'node:path';

import { z } from 'zod';

import { idColumn, integerColumn, readCsvFile, textColumn } from '../tables';
import type { TopologyPoint } from './readTopology';

const codeListColumn = textColumn.transform((cell) => cell.split('|'));

const areaSchema = z.object({
  area_id: idColumn,
  area_name: textColumn,
  area_naptan: textColumn,
  area_type: integerColumn,
  tube_lines: codeListColumn,
  product_classes: codeListColumn,
});
export type Area = z.infer<typeof areaSchema>;

const footpathSchema = z.object({
  from_area_id: idColumn,
  to_area_id: idColumn,
  type: idColumn,
  duration_min: integerColumn,
});
export type Footpath = z.infer<typeof footpathSchema>;

/** TfL's stairs, escalators and walking times, which cover the Underground's stations. */
export interface StopStructure {
  areas: Area[];
  footpaths: Footpath[];
}

const ENTRANCE_AREA_TYPES = [32, 33, 36];

export function isEntrance(area: Area): boolean {
  return ENTRANCE_AREA_TYPES.includes(area.area_type);
}

/** The topology's point `<station>-<ICS code>-<name>-<number>` is the area `<ICS code>|<number>`. */
export function getAreaId(point: TopologyPoint): string {
  const parts = point.UniqueId.split('-');
  return `${parts[1]}|${parts.at(-1)}`;
}

export async function readStopStructure(sourceDirectory: string): Promise<StopStructure> {
  const directory = join(sourceDirectory, 'rail/stop-structure');
  return {
    areas: await readCsvFile(join(directory, 'areas.csv'), areaSchema),
    footpaths: await readCsvFile(join(directory, 'footpaths.csv'), footpathSchema),
  };
}

/** The part of `structure` inside the station that has `points`. */
export function selectStationStructure(
  structure: StopStructure,
  points: TopologyPoint[],
): StopStructure {
  const getIcsCode = (areaId: string) => areaId.slice(0, areaId.indexOf('|'));
  const icsCodes = new Set(points.map((point) => getIcsCode(getAreaId(point))));
  const areas = structure.areas.filter((area) => icsCodes.has(getIcsCode(area.area_id)));
  const areaIds = new Set(areas.map((area) => area.area_id));
  const footpaths = structure.footpaths.filter(
    (footpath) => areaIds.has(footpath.from_area_id) && areaIds.has(footpath.to_area_id),
  );
  return { areas, footpaths };
}
