import type { Request, RequestHandler } from 'express';

import { PayloadTooLargeError } from './errors';

export const MAX_BODY_BYTES = 16 * 1024;

/** The Functions runtime has already read the body into rawBody, so express.json cannot limit it. */
export function assertBodySize(request: Request & { rawBody?: Buffer }, maxBytes: number): void {
  const byteCount = request.rawBody?.length ?? 0;
  if (byteCount > maxBytes) {
    throw new PayloadTooLargeError(`body must be at most ${maxBytes} bytes, received ${byteCount}`);
  }
}

/** Express middleware that applies MAX_BODY_BYTES. */
export const limitBodySize: RequestHandler = (request, _response, next) => {
  assertBodySize(request, MAX_BODY_BYTES);
  next();
};
