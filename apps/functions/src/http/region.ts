import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';

import type { Request } from 'express';
import { Reader, type CountryResponse } from 'mmdb-lib';

import type { AccountDependencies } from '../AccountDependencies';
import { RegionError } from './errors';

const COUNCIL_OF_EUROPE_MEMBERS =
  'AD AL AM AT AZ BA BE BG CH CY CZ DE DK EE ES FI FR GB GE GR HR HU IE ' +
  'IS IT LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS SE SI SK SM TR UA';
/** Kosovo, the Vatican, Gibraltar, the Faroes, Åland and the Crown Dependencies. */
const OTHER_TERRITORIES = 'XK VA GI FO AX GG IM JE';
const REGION_COUNTRIES = new Set(`${COUNCIL_OF_EUROPE_MEMBERS} ${OTHER_TERRITORIES}`.split(' '));

/** Google's front end appends the peer address; the client controls every earlier entry. */
export function findClientAddress(request: Request): string | undefined {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim();
}

/** Reads DB-IP's country database on first use, so that serveTransit never loads it. */
export function createCountryFinder(databasePath: string): AccountDependencies['findCountry'] {
  let reader: Reader<CountryResponse & { country_code: string }> | undefined;
  return (address = '') => {
    const unmappedAddress = address.replace(/^::ffff:/i, '');
    if (!isIP(unmappedAddress)) {
      return undefined;
    }
    reader ??= new Reader(readFileSync(databasePath));
    return reader.get(unmappedAddress)?.country_code;
  };
}

export function assertCountryInRegion(country: string | undefined): asserts country is string {
  if (country === undefined || !REGION_COUNTRIES.has(country)) {
    throw new RegionError(
      `client address must be in the UK or Europe, country is ${country ?? 'unknown'}`,
    );
  }
}
