import { cycleRouteRequestSchema, type CycleRoutesResponse } from '@alight/core';
import { Router } from 'express';

import { parseInput } from '../../http';
import { getLocation } from '../locations/getLocation';
import { isSameLocation } from '../locations/isSameLocation';
import type { TransitDependencies } from '../TransitDependencies';
import { planCycleRoutes } from './planCycleRoutes';

export function createCycleRoutesRouter(dependencies: TransitDependencies): Router {
  return Router().post('/cycle-routes', async (request, response) => {
    response.json(await buildResponse(dependencies, request.body));
  });
}

async function buildResponse(
  dependencies: TransitDependencies,
  body: unknown,
): Promise<CycleRoutesResponse> {
  const { network, getNow } = dependencies;
  const request = parseInput(cycleRouteRequestSchema, body);
  const from = getLocation(network, request.from, 'from');
  const to = getLocation(network, request.to, 'to');
  if (isSameLocation(from, to)) return { routes: [], reason: 'sameLocation' };

  const { time = getNow(), timeIs } = request;
  const routes = await planCycleRoutes(dependencies, { from, to, time, timeIs });
  return routes.length > 0 ? { routes } : { routes, reason: 'outsideNetwork' };
}
