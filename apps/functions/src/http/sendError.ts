import type { ErrorResponse } from '@alight/core';
import type { ErrorRequestHandler, RequestHandler, Response } from 'express';
import { z } from 'zod';

import { logError } from '../logError';
import {
  ApiError,
  NotFoundError,
  PayloadTooLargeError,
  UnavailableError,
  ValidationError,
} from './errors';

/** The shape in which Express reports a malformed URL or body. */
const expressClientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const isFromExpress = error instanceof URIError || (error instanceof Error && 'expose' in error);
  const clientError = isFromExpress ? expressClientErrorSchema.safeParse(error).data : undefined;
  if (clientError) {
    const message = `request is malformed: ${clientError.message}`;
    return clientError.status === 413
      ? new PayloadTooLargeError(message)
      : new ValidationError(message);
  }
  return new UnavailableError('request failed on the server; retry later', 'unavailable', {
    cause: error,
  });
}

/** Sends any thrown value in the API's error format. An unexpected one is logged and is a 503. */
export function sendError(response: Response, error: unknown): void {
  const { status, code, message, cause } = convertToApiError(error);
  if (cause !== undefined) {
    logError(message, cause);
  }
  response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
}

/** Express middleware for requests that matched no route. */
export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new NotFoundError(`no route matches ${request.method} ${request.path.slice(0, 200)}`);
};

/** Express error middleware. Register it last. */
export const handleRouteError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) {
    next(error);
  } else {
    sendError(response, error);
  }
};
