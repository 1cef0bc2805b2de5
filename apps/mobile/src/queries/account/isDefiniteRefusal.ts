import { HttpError } from '@alight/core';

/** Statuses sent before a request is examined, which say nothing about an earlier attempt. */
const INDEFINITE_STATUSES = [401, 408, 429, 451];

/** Returns true when the server has stated that it did not apply the write. */
export function isDefiniteRefusal(error: unknown): boolean {
  if (!(error instanceof HttpError)) {
    return false;
  }
  return error.status < 500
    ? !INDEFINITE_STATUSES.includes(error.status)
    : error.code === 'paymentsUnavailable';
}
