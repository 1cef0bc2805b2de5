import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../../http';
import type { TransitDependencies } from '../TransitDependencies';
import { getArrivals } from './getArrivals';

const MAX_STOP_ID_LENGTH = 64;

const paramsSchema = z.object({ stopId: z.string().trim().max(MAX_STOP_ID_LENGTH) });

export function createArrivalsRouter(dependencies: TransitDependencies): Router {
  return Router().get('/stops/:stopId/arrivals', async (request, response) => {
    const { stopId } = parseInput(paramsSchema, request.params);
    response.json(await getArrivals(dependencies, stopId));
  });
}
