import { MAX_SEARCH_RESULT_COUNT, type Location } from '@alight/core';
import type { Places } from '@alight/routing';

import type { SiteSearch } from './SiteSearch';

/** The parts of a typed address that no entry has: a house number, the city and the country. */
const ADDRESS_EXTRAS_PATTERN = /^\s*\d+[a-z]?(-\d+)?\b|([\s,]+(london|uk))+\s*$/gi;

/** Best match first. */
export function searchLocations(sites: SiteSearch, places: Places, query: string): Location[] {
  const listMatches = (text: string) =>
    [sites, places]
      .flatMap((index) => index.listMatches(text, MAX_SEARCH_RESULT_COUNT))
      .sort((first, second) => second.score - first.score)
      .map(({ location }) => location);

  const locations = [
    ...places.listPostcodes(query, MAX_SEARCH_RESULT_COUNT),
    ...listMatches(query),
  ];
  const results =
    locations.length > 0 ? locations : listMatches(query.replace(ADDRESS_EXTRAS_PATTERN, ''));
  return results.slice(0, MAX_SEARCH_RESULT_COUNT);
}
