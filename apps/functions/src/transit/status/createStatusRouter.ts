import { Router } from 'express';

import type { TransitDependencies } from '../TransitDependencies';
import { buildNetworkStatus } from './buildNetworkStatus';

export function createStatusRouter({ feed, getNow }: TransitDependencies): Router {
  return Router().get('/status', async (_request, response) => {
    response.json(buildNetworkStatus(await feed.getDisruptions(), getNow()));
  });
}
