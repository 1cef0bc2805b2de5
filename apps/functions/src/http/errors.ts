import type { AccountErrorCode } from '@alight/core';

/** An expected failure, sent as `{ error: { code, message } }`. The app maps `code` to its text. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class ValidationError extends ApiError {
  constructor(message: string, code = 'invalidRequest') {
    super(400, code, message);
  }
}

export class AuthenticationError extends ApiError {
  constructor(message: string) {
    super(401, 'unauthenticated', message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string, code: AccountErrorCode = 'forbidden') {
    super(403, code, message);
  }
}

export class NotFoundError extends ApiError {
  constructor(message: string, code = 'notFound') {
    super(404, code, message);
  }
}

export class ConflictError extends ApiError {
  constructor(message: string, code: AccountErrorCode) {
    super(409, code, message);
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor(message: string) {
    super(413, 'payloadTooLarge', message);
  }
}

export class RateLimitError extends ApiError {
  constructor(message: string, code: AccountErrorCode = 'rateLimited') {
    super(429, code, message);
  }
}

export class RegionError extends ApiError {
  constructor(message: string) {
    super(451, 'regionBlocked', message);
  }
}

export class UnavailableError extends ApiError {
  constructor(message: string, code: AccountErrorCode = 'unavailable', options?: ErrorOptions) {
    super(503, code, message, options);
  }
}
