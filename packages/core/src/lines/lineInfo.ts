import { z } from 'zod';

import { transitModeSchema, type TransitMode } from './mode';

export const lineInfoSchema = z.object({
  id: z.string(),
  name: z.string(),
  mode: transitModeSchema,
  colour: z.string(),
});
export type LineInfo = z.infer<typeof lineInfoSchema>;

/** A bus through the Silvertown Tunnel that carries cyclists only. */
export const CYCLE_SHUTTLE_LINE_ID = 'scs';

const BUS_COLOUR = '#DC241F';
const NATIONAL_RAIL_COLOUR = '#5A6B8C';

const RAIL_LINE_ROWS: [id: string, name: string, mode: TransitMode, colour?: string][] = [
  ['bakerloo', 'Bakerloo', 'tube', '#B26300'],
  ['central', 'Central', 'tube', '#DC241F'],
  ['circle', 'Circle', 'tube', '#FFC80A'],
  ['district', 'District', 'tube', '#007D32'],
  ['hammersmith-city', 'Hammersmith & City', 'tube', '#F589A6'],
  ['jubilee', 'Jubilee', 'tube', '#8A9399'],
  ['metropolitan', 'Metropolitan', 'tube', '#9B0058'],
  ['northern', 'Northern', 'tube', '#000000'],
  ['piccadilly', 'Piccadilly', 'tube', '#0019A8'],
  ['victoria', 'Victoria', 'tube', '#039BE5'],
  ['waterloo-city', 'Waterloo & City', 'tube', '#76D0BD'],
  ['elizabeth', 'Elizabeth line', 'elizabeth-line', '#6950A1'],
  ['dlr', 'DLR', 'dlr', '#00AFAD'],
  ['liberty', 'Liberty', 'overground', '#5D6061'],
  ['lioness', 'Lioness', 'overground', '#FAA61A'],
  ['mildmay', 'Mildmay', 'overground', '#0077AD'],
  ['suffragette', 'Suffragette', 'overground', '#5BBD72'],
  ['weaver', 'Weaver', 'overground', '#823A62'],
  ['windrush', 'Windrush', 'overground', '#ED1B00'],
  ['tram', 'Tram', 'tram', '#5FB526'],
  ['london-cable-car', 'London Cable Car', 'cable-car', '#DC241F'],
  ['c2c', 'c2c', 'national-rail'],
  ['chiltern-railways', 'Chiltern Railways', 'national-rail'],
  ['east-midlands-railway', 'East Midlands Railway', 'national-rail'],
  ['gatwick-express', 'Gatwick Express', 'national-rail'],
  ['great-northern', 'Great Northern', 'national-rail'],
  ['great-western-railway', 'Great Western Railway', 'national-rail'],
  ['greater-anglia', 'Greater Anglia', 'national-rail'],
  ['heathrow-express', 'Heathrow Express', 'national-rail'],
  ['west-midlands-trains', 'London Northwestern Railway', 'national-rail'],
  ['south-western-railway', 'South Western Railway', 'national-rail'],
  ['southeastern', 'Southeastern', 'national-rail'],
  ['southern', 'Southern', 'national-rail'],
  ['thameslink', 'Thameslink', 'national-rail'],
];

/** Every line that is not a bus route, in display order. A National Rail operator is one line. */
export const RAIL_LINES: readonly LineInfo[] = RAIL_LINE_ROWS.map(
  ([id, name, mode, colour = NATIONAL_RAIL_COLOUR]) => ({ id, name, mode, colour }),
);

const railLinesById = new Map(RAIL_LINES.map((line) => [line.id, line]));

export function isRailLine(lineId: string): boolean {
  return railLinesById.has(lineId);
}

/** Any `lineId` outside `RAIL_LINES` is a bus route, whose id is its number in lower case. */
export function getLineInfo(lineId: string): LineInfo {
  const name = lineId === CYCLE_SHUTTLE_LINE_ID ? 'Cycle shuttle' : lineId.toUpperCase();
  return railLinesById.get(lineId) ?? { id: lineId, name, mode: 'bus', colour: BUS_COLOUR };
}

/** The name as it is spoken: "Victoria line", "DLR", "Thameslink", "Bus 73". */
export function formatLineName(lineId: string): string {
  const { name, mode } = getLineInfo(lineId);
  if (mode === 'tube' || mode === 'overground') return `${name} line`;
  return mode === 'bus' && lineId !== CYCLE_SHUTTLE_LINE_ID ? `Bus ${name}` : name;
}
