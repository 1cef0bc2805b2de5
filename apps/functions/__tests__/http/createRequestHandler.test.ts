import express from 'express';
import request from 'supertest';
import { z } from 'zod';

import { createRequestHandler } from '../../src/http/createRequestHandler';

test('a large response is compressed', async () => {
  const body = { taps: Array(200).fill({ entry: 'Brixton' }) };
  const handleRequest = createRequestHandler(
    { findCountry: () => 'GB' },
    { authenticateRequest: async () => undefined, schema: z.object({}), handleRequest: () => body },
  );

  const response = await request(express().use(handleRequest)).post('/');

  expect([response.headers['content-encoding'], response.body]).toEqual(['gzip', body]);
});
