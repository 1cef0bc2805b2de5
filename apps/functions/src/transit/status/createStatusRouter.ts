import { buildLine } from '@alight/core';
import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../../http';
import type { TransitDependencies } from '../TransitDependencies';
import { buildNetworkStatus } from './buildNetworkStatus';

const MAX_LINE_COUNT = 20;
const MAX_LINE_ID_LENGTH = 40;

const lineIdSchema = z.string().trim().toLowerCase().min(1).max(MAX_LINE_ID_LENGTH);
const linesQuerySchema = z.object({
  lineIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(lineIdSchema).max(MAX_LINE_COUNT)),
});

export function createStatusRouter({ feed, getNow }: TransitDependencies): Router {
  const router = Router();

  router.get('/status', async (_request, response) => {
    response.json(buildNetworkStatus(await feed.getDisruptions(), getNow()));
  });

  // An unknown id is unavailable, not a 404: a saved journey can name a route that was withdrawn.
  router.get('/lines', async (request, response) => {
    const { lineIds } = parseInput(linesQuerySchema, request.query);
    const { statusesByLineId } = await feed.getDisruptions();
    response.json({
      lines: lineIds.map((lineId) => buildLine(lineId, statusesByLineId.get(lineId), getNow())),
    });
  });

  return router;
}
