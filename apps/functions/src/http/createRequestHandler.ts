import { promisify, toUSVString } from 'node:util';

import compression from 'compression';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { z } from 'zod';

import type { AccountDependencies, Caller, RequestContext } from '../AccountDependencies';
import { assertBodySize, MAX_BODY_BYTES } from './bodySize';
import { ValidationError } from './errors';
import { parseInput } from './parseInput';
import { createRateLimit } from './rateLimit';
import { assertCountryInRegion, findClientAddress } from './region';
import { sendError } from './sendError';

const DEFAULT_REQUESTS_PER_MINUTE = 120;

const enableCompression = promisify(compression());

export interface Endpoint<C extends Caller | undefined, Body> {
  authenticateRequest: (request: Request, dependencies: AccountDependencies) => Promise<C>;
  schema: z.ZodType<Body>;
  handleRequest: (context: RequestContext<NoInfer<C>>, body: Body) => object | Promise<object>;
  /** Counted for each user, or for each address if the caller is anonymous. */
  requestsPerMinute?: number;
  maxBodyBytes?: number;
}

/** Truncating text can leave half of an emoji's surrogate pair, which Firestore rejects. */
function replaceLoneSurrogates<Body>(body: Body): Body {
  return JSON.parse(JSON.stringify(body), (_key, value: unknown) =>
    typeof value === 'string' ? toUSVString(value) : value,
  );
}

/** Wraps an account function in its region, size, token, schema and rate checks. */
export function createRequestHandler<C extends Caller | undefined, Body>(
  dependencies: AccountDependencies,
  endpoint: Endpoint<C, Body>,
): (request: Request, response: Response) => Promise<void> {
  const { requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE, maxBodyBytes = MAX_BODY_BYTES } =
    endpoint;
  const countRequest = createRateLimit(requestsPerMinute);

  return async (request, response) => {
    await enableCompression(request, response);
    try {
      const address = findClientAddress(request);
      const country = dependencies.findCountry(address);
      assertCountryInRegion(country);
      if (request.method !== 'POST') {
        throw new ValidationError(`method must be POST, received ${request.method}`);
      }
      assertBodySize(request, maxBodyBytes);
      const caller = await endpoint.authenticateRequest(request, dependencies);
      const body = replaceLoneSurrogates(parseInput(endpoint.schema, request.body ?? {}));
      countRequest(caller?.uid ?? `address:${address}`);
      response.json(await endpoint.handleRequest({ ...dependencies, caller, country }, body));
    } catch (error) {
      sendError(response, error);
    }
  };
}
