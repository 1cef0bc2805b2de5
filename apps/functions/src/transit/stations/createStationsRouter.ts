import { Router } from 'express';
import { z } from 'zod';

import { NotFoundError, parseInput } from '../../http';
import { siteIdSchema } from '../siteIdSchema';
import type { TransitDependencies } from '../TransitDependencies';
import { buildStation, getProfileTime } from './buildStation';
import { buildStationDetail } from './buildStationDetail';
import { findBusStop } from './busStops';

const stationParamsSchema = z.object({ stationId: siteIdSchema });
const stopParamsSchema = z.object({ stopId: siteIdSchema });

export function createStationsRouter(dependencies: TransitDependencies): Router {
  const { network, getNow } = dependencies;
  const router = Router();

  // Busyness here is always typical: a live reading costs one feed request for each station.
  router.get('/stations', (_request, response) => {
    const time = getProfileTime(getNow());
    response.json({
      stations: network.stations.listStations().map((station) => buildStation(station, time)),
    });
  });

  router.get('/stations/:stationId', async (request, response) => {
    const { stationId } = parseInput(stationParamsSchema, request.params);
    const station = network.stations.findStationByNaptanId(stationId);
    if (!station) throw new NotFoundError(`stationId "${stationId}" matches no station`);
    response.json(await buildStationDetail(dependencies, station));
  });

  router.get('/stops/:stopId', (request, response) => {
    const { stopId } = parseInput(stopParamsSchema, request.params);
    const stop = findBusStop(network.timetable, stopId);
    if (!stop) throw new NotFoundError(`stopId "${stopId}" matches no bus stop`);
    response.json({ stop });
  });

  return router;
}
