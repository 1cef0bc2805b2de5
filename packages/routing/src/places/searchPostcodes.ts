import { createNamedLocation, type Location } from '@alight/core';

import { getPointCoordinates, type NamedPoints } from './placesData';
import { getText } from './textColumn';

/** Anywhere in the text, so that a pasted address is found by its postcode. */
const UNIT_PATTERN = /\b([A-Z]{1,2}\d[A-Z\d]?) ?(\d)([A-Z]{2})\b/;
const PREFIX_PATTERN = /^[A-Z]{1,2}\d[A-Z\d]? ?(\d[A-Z]?)?$/;

/** Finds a whole postcode, or those that start with `query`. Case and spacing are ignored. */
export function searchPostcodes(postcodes: NamedPoints, query: string, limit: number): Location[] {
  const text = query.trim().toUpperCase().replace(/\s+/g, ' ');
  const unitMatch = UNIT_PATTERN.exec(text);
  if (unitMatch) {
    const [, district, sectorDigit, unitLetters] = unitMatch;
    const location = findUnit(postcodes, `${district} ${sectorDigit}`, unitLetters!);
    return location ? [location] : [];
  }
  if (!PREFIX_PATTERN.test(text)) return [];

  // Without its space, "E11" is both a district and the sector "E1 1".
  const prefixes = new Set([text, text.replace(/(\d[A-Z\d]?)(\d[A-Z]?)$/, '$1 $2')]);
  return [...prefixes].flatMap((prefix) => listByPrefix(postcodes, prefix, limit)).slice(0, limit);
}

/** The built-in network has no units, and the full one lacks the newest: their sector is used. */
function findUnit(
  postcodes: NamedPoints,
  sector: string,
  unitLetters: string,
): Location | undefined {
  const name = sector + unitLetters;
  const [unitLocation] = listByPrefix(postcodes, name, 1);
  if (unitLocation) return unitLocation;
  const [sectorLocation] = listByPrefix(postcodes, sector, 1);
  if (!sectorLocation) return undefined;
  const { lat, lon } = sectorLocation;
  const description = `Approximate: the centre of ${sector}`;
  return createNamedLocation({ type: 'postcode', name, description, lat, lon });
}

function listByPrefix(postcodes: NamedPoints, prefix: string, limit: number): Location[] {
  const firstIndex = countNamesBefore(postcodes, prefix);
  const length = Math.min(limit, postcodes.count - firstIndex);
  return Array.from({ length }, (_, offset) => getPostcode(postcodes, firstIndex + offset)).filter(
    ({ name }) => name.startsWith(prefix),
  );
}

/** A binary search. */
function countNamesBefore({ names, count }: NamedPoints, text: string): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getText(names, middle) < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

function getPostcode(postcodes: NamedPoints, index: number): Location {
  const name = getText(postcodes.names, index);
  return createNamedLocation({
    type: 'postcode',
    name,
    description: UNIT_PATTERN.test(name) ? 'Postcode' : 'Centre of the postcode area',
    ...getPointCoordinates(postcodes, index),
  });
}
