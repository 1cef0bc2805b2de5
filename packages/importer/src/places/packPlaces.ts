import {
  buildNamedPoints,
  buildNameIndex,
  getDistanceMeters,
  normalizeStopName,
  type GazetteerData,
  type PlacesData,
} from '@alight/routing';

import type { PackContext } from '../Dataset';
import { readTable, type RowOf } from '../tables';
import { busStopsTable } from '../timetable/tables';
import { PLACE_CATEGORIES } from './categories';
import {
  placesTable,
  postcodesTable,
  streetsTable,
  type PlaceRow,
  type PointRow,
  type StreetRow,
} from './tables';

/** Below the street or place that the stop is named after. */
const BUS_STOP_IMPORTANCE = 4;
const NOTABLE_PLACE_IMPORTANCE = 8;
const STREET_IMPORTANCE = 6;
const MAIN_STREET_IMPORTANCE = 14;
const CHARING_CROSS = { lat: 51.5073, lon: -0.1277 };
const CENTRAL_IMPORTANCE = 4;
const CENTRAL_RADIUS_METERS = 20_000;

interface GazetteerEntry extends PointRow {
  description: string;
  keywords: string;
  importance: number;
}

export async function packPlaces({
  inputDirectory,
  getInputDirectory,
}: PackContext): Promise<PlacesData> {
  const busStops = await readTable(getInputDirectory('timetable'), busStopsTable);
  const places = await readTable(inputDirectory, placesTable);
  const streets = await readTable(inputDirectory, streetsTable);
  const postcodes = await readTable(inputDirectory, postcodesTable);
  const entries = [...places.map(createPlaceEntry), ...streets.map(createStreetEntry)];
  return {
    nameIndex: buildNameIndex([...entries, ...busStops.map(createBusStopEntry)]),
    gazetteer: buildGazetteer(entries, places.length),
    busStopIds: busStops.map(({ id }) => id),
    postcodes: buildNamedPoints(
      postcodes.sort((first, second) => (first.name < second.name ? -1 : 1)),
    ),
  };
}

function createBusStopEntry({ name, letter, smsCode }: RowOf<typeof busStopsTable>) {
  return {
    name: normalizeStopName(name),
    keywords: `bus stop ${letter} ${smsCode}`,
    importance: BUS_STOP_IMPORTANCE,
  };
}

function createPlaceEntry(place: PlaceRow): GazetteerEntry {
  const { label, importance } = PLACE_CATEGORIES[place.category];
  return {
    ...place,
    description: `${label} · ${place.locality}`,
    keywords: `${place.keywords} ${place.locality} ${label}`,
    importance:
      importance + (place.isNotable ? NOTABLE_PLACE_IMPORTANCE : 0) + getCentralImportance(place),
  };
}

function createStreetEntry(street: StreetRow): GazetteerEntry {
  return {
    ...street,
    description: `Street · ${street.locality}`,
    keywords: `${street.keywords} ${street.locality}`,
    importance:
      (street.isMain ? MAIN_STREET_IMPORTANCE : STREET_IMPORTANCE) + getCentralImportance(street),
  };
}

/** Of two namesakes, the more central is usually the better known. */
function getCentralImportance(point: PointRow): number {
  return (
    CENTRAL_IMPORTANCE *
    Math.max(0, 1 - getDistanceMeters(CHARING_CROSS, point) / CENTRAL_RADIUS_METERS)
  );
}

function buildGazetteer(entries: GazetteerEntry[], placeCount: number): GazetteerData {
  const descriptions = [...new Set(entries.map(({ description }) => description))];
  const indexesByDescription = new Map(
    descriptions.map((description, index) => [description, index]),
  );
  return {
    ...buildNamedPoints(entries),
    descriptions,
    descriptionIndexes: Uint16Array.from(entries, ({ description }) =>
      indexesByDescription.get(description)!,
    ),
    placeCount,
  };
}
