import { geographyViewSchema, SECONDS_PER_DAY } from '@alight/core';
import { Router } from 'express';

import { parseInput } from '../../http';
import type { TransitDependencies } from '../TransitDependencies';
import { buildGeography } from './buildGeography';

export function createGeographyRouter({ network }: TransitDependencies): Router {
  return Router().get('/geography', (request, response) => {
    const geography = buildGeography(network, parseInput(geographyViewSchema, request.query));
    response.set('Cache-Control', `public, max-age=${SECONDS_PER_DAY}`).json(geography);
  });
}
