import type { Stop } from './timetableData';

const CELLS_PER_DEGREE = 2048;
const BITS_PER_AXIS = 13;

/** Interleaves the bits of the two coordinates. */
function getMortonCode({ lat, lon }: Stop): number {
  const x = Math.floor(lon * CELLS_PER_DEGREE);
  const y = Math.floor(lat * CELLS_PER_DEGREE);
  let code = 0;
  for (let bit = 0; bit < BITS_PER_AXIS; bit++) {
    code |= (((x >> bit) & 1) << (2 * bit)) | (((y >> bit) & 1) << (2 * bit + 1));
  }
  return code;
}

/** Puts platforms first and gives nearby stops nearby indexes, so that a search touches fewer cache lines. */
export function sortStops(stops: Stop[]): Stop[] {
  const sortedStops = stops
    .map((stop) => ({ stop, code: getMortonCode(stop) }))
    .sort((a, b) => a.code - b.code)
    .map(({ stop }) => stop);
  return [
    ...sortedStops.filter(({ stationId }) => stationId !== null),
    ...sortedStops.filter(({ stationId }) => stationId === null),
  ];
}
