import { getLineInfo, MODE_NAMES } from '../lines';
import { formatStationZones, type StationSummary } from '../stations';
import { buildNameIndex, type NameEntry } from './buildNameIndex';
import { MAX_SEARCH_RESULT_COUNT, type Location } from './location';
import { NameIndex } from './NameIndex';
import { listSearchWords } from './searchWords';

const STATION_IMPORTANCE = 38;
const IMPORTANCE_PER_LINE = 3;
const TUBE_IMPORTANCE = 2;
const MAX_COUNTED_LINE_COUNT = 6;

interface SearchableStation {
  name: string;
  lineIds: string[];
}

/** A station outranks every other type of location, and an interchange outranks a small station. */
export function createStationEntry({ name, lineIds }: SearchableStation): NameEntry {
  const nameWithoutSpaces = listSearchWords(name).join('');
  const lineImportance = IMPORTANCE_PER_LINE * Math.min(lineIds.length, MAX_COUNTED_LINE_COUNT);
  const isOnTube = lineIds.some((lineId) => getLineInfo(lineId).mode === 'tube');
  return {
    name,
    keywords: `${nameWithoutSpaces} station tube underground overground dlr railway train`,
    importance: STATION_IMPORTANCE + lineImportance + (isOnTube ? TUBE_IMPORTANCE : 0),
  };
}

/** Searches stations on the phone, in the same order as the server. */
export function createStationSearch<Station extends SearchableStation>(
  stations: readonly Station[],
): (query: string) => Station[] {
  const index = new NameIndex(buildNameIndex(stations.map(createStationEntry)));
  return (query) =>
    index
      .listMatches(query, MAX_SEARCH_RESULT_COUNT)
      .flatMap(({ entryIndex }) => stations[entryIndex] ?? []);
}

export function createStationLocation({
  id,
  name,
  lat,
  lon,
  zones,
  lineIds,
}: StationSummary): Location {
  const lineNames = new Set(
    lineIds
      .map(getLineInfo)
      .map((line) => (line.mode === 'national-rail' ? MODE_NAMES[line.mode] : line.name)),
  );
  const description = [formatStationZones(zones), [...lineNames].join(', ')]
    .filter(Boolean)
    .join(' · ');
  return { id, name, type: 'station', lat, lon, description };
}
