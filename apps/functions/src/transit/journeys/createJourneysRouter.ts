import { journeyRequestSchema } from '@alight/core';
import { Router } from 'express';

import { parseInput } from '../../http';
import type { TransitDependencies } from '../TransitDependencies';
import { planJourney } from './planJourney';

export function createJourneysRouter(dependencies: TransitDependencies): Router {
  return Router().post('/journeys', async (request, response) => {
    response.json(await planJourney(dependencies, parseInput(journeyRequestSchema, request.body)));
  });
}
