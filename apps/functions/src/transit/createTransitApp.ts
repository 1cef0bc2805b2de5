import compression from 'compression';
import express, { type Express } from 'express';

import { handleRouteError, limitBodySize, MAX_BODY_BYTES, rejectUnknownRoute } from '../http';
import { createArrivalsRouter } from './arrivals/createArrivalsRouter';
import { createCycleRoutesRouter } from './cycle-routes/createCycleRoutesRouter';
import { createGeographyRouter } from './geography/createGeographyRouter';
import { createJourneysRouter } from './journeys/createJourneysRouter';
import { createLocationsRouter } from './locations/createLocationsRouter';
import { createStationsRouter } from './stations/createStationsRouter';
import { createStatusRouter } from './status/createStatusRouter';
import type { TransitDependencies } from './TransitDependencies';

export function createTransitApp(dependencies: TransitDependencies): Express {
  const app = express();
  app.disable('x-powered-by');
  app.use(limitBodySize, express.json({ limit: MAX_BODY_BYTES }), compression());

  // The app's connectivity check. It loads no dataset and does not call the feed.
  app.get('/health', (_request, response) => {
    response.set('Cache-Control', 'no-store').json({});
  });
  app.use(createArrivalsRouter(dependencies));
  app.use(createCycleRoutesRouter(dependencies));
  app.use(createGeographyRouter(dependencies));
  app.use(createJourneysRouter(dependencies));
  app.use(createLocationsRouter(dependencies));
  app.use(createStationsRouter(dependencies));
  app.use(createStatusRouter(dependencies));

  app.use(rejectUnknownRoute, handleRouteError);
  return app;
}
