import { isRailLine } from '@alight/routing';
import { z } from 'zod';

import {
  booleanColumn,
  ColumnError,
  DataError,
  idColumn,
  integerColumn,
  textColumn,
} from '../tables';
import type { GtfsArchive } from './openGtfs';

const BUS_ROUTE_TYPE = 3;
const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

const routeRowSchema = z.object({ route_id: idColumn, route_type: integerColumn });

const calendarRowSchema = z.object({
  service_id: idColumn,
  monday: booleanColumn,
  tuesday: booleanColumn,
  wednesday: booleanColumn,
  thursday: booleanColumn,
  friday: booleanColumn,
  saturday: booleanColumn,
  sunday: booleanColumn,
  start_date: idColumn,
  end_date: idColumn,
});

const tripRowSchema = z.object({
  trip_id: idColumn,
  route_id: idColumn,
  service_id: idColumn,
  trip_headsign: textColumn.default(''),
  direction_id: z.enum(['', '0', '1']).default(''),
});

export interface GtfsTrip {
  lineId: string;
  directionId: number;
  headsign: string;
  /** ISO weekday numbers. */
  weekdays: string;
}

export async function readGtfsTrips(gtfs: GtfsArchive): Promise<Map<string, GtfsTrip>> {
  if (gtfs.hasFile('frequencies.txt')) {
    throw new DataError('frequencies.txt is not supported: list every trip in stop_times.txt');
  }
  const lineIds = await readLineIds(gtfs);
  const weekdaysByServiceId = await readCalendar(gtfs);

  const tripsById = new Map<string, GtfsTrip>();
  await gtfs.forEachRow('trips.txt', tripRowSchema, (row) => {
    const weekdays = weekdaysByServiceId.get(row.service_id);
    if (weekdays === undefined)
      throw new ColumnError('service_id', `"${row.service_id}" is not in calendar.txt`);
    if (!lineIds.has(row.route_id))
      throw new ColumnError('route_id', `"${row.route_id}" is not in routes.txt`);
    if (tripsById.has(row.trip_id))
      throw new ColumnError('trip_id', `duplicate id "${row.trip_id}"`);
    tripsById.set(row.trip_id, {
      lineId: row.route_id,
      directionId: Number(row.direction_id),
      headsign: row.trip_headsign,
      weekdays,
    });
  });
  return tripsById;
}

async function readLineIds(gtfs: GtfsArchive): Promise<Set<string>> {
  const lineIds = new Set<string>();
  await gtfs.forEachRow('routes.txt', routeRowSchema, (row) => {
    if (row.route_type !== BUS_ROUTE_TYPE && !isRailLine(row.route_id)) {
      throw new ColumnError(
        'route_id',
        `add the rail line "${row.route_id}" to RAIL_LINES in core`,
      );
    }
    lineIds.add(row.route_id);
  });
  return lineIds;
}

async function readCalendar(gtfs: GtfsArchive): Promise<Map<string, string>> {
  const weekdaysByServiceId = new Map<string, string>();
  let feedDateRange: string | undefined;

  await gtfs.forEachRow('calendar.txt', calendarRowSchema, (row) => {
    // The network is one standard week: services for different dates would all run together.
    const dateRange = `${row.start_date} to ${row.end_date}`;
    feedDateRange ??= dateRange;
    if (dateRange !== feedDateRange) {
      throw new ColumnError(
        'start_date',
        `every service must run from ${feedDateRange}, received ${dateRange}`,
      );
    }
    const weekdays = WEEKDAY_COLUMNS.map((column, index) => (row[column] ? index + 1 : ''));
    weekdaysByServiceId.set(row.service_id, weekdays.join(''));
  });
  return weekdaysByServiceId;
}
