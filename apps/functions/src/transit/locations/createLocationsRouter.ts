import { coordinatesSchema, isInLondon, MAX_QUERY_LENGTH, queryNumberSchema } from '@alight/core';
import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../../http';
import type { TransitDependencies } from '../TransitDependencies';
import { listNearbyLocations } from './listNearbyLocations';
import { LocationSearch } from './LocationSearch';

const searchQuerySchema = z.object({ query: z.string().max(MAX_QUERY_LENGTH) });

const nearbyQuerySchema = z
  .object({ lat: queryNumberSchema, lon: queryNumberSchema })
  .pipe(coordinatesSchema);

export function createLocationsRouter({ network }: TransitDependencies): Router {
  let locationSearch: LocationSearch | undefined;

  return Router().get('/locations', (request, response) => {
    if ('lat' in request.query || 'lon' in request.query) {
      const coordinates = parseInput(nearbyQuerySchema, request.query);
      response.json({
        locations: isInLondon(coordinates) ? listNearbyLocations(network, coordinates) : [],
      });
      return;
    }
    const { query } = parseInput(searchQuerySchema, request.query);
    locationSearch ??= new LocationSearch(network);
    response.json({ locations: locationSearch.listLocations(query) });
  });
}
