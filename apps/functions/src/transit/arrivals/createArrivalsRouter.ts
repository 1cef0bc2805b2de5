import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../../http';
import { siteIdSchema } from '../siteIdSchema';
import type { TransitDependencies } from '../TransitDependencies';
import { getArrivals } from './getArrivals';

const paramsSchema = z.object({ stopId: siteIdSchema });

export function createArrivalsRouter(dependencies: TransitDependencies): Router {
  return Router().get('/stops/:stopId/arrivals', async (request, response) => {
    const { stopId } = parseInput(paramsSchema, request.params);
    const station = dependencies.network.stations.findStationByNaptanId(stopId);
    response.json(await getArrivals(dependencies, station?.id ?? stopId));
  });
}
