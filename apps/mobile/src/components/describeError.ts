import { HttpError, TransportError } from '@alight/core';

export const REGION_MESSAGE = 'Account features are only available in the UK and Europe';

export function isOfflineError(error: unknown): boolean {
  return error instanceof TransportError && error.reason === 'unreachable';
}

export function isRegionError(error: unknown): boolean {
  return error instanceof HttpError && error.status === 451;
}

/** Returns the user-facing sentence for a failure that any request can have. */
export function describeError(error: unknown): string {
  if (isOfflineError(error)) {
    return "You're offline. Check your connection and try again.";
  }
  if (error instanceof TransportError) {
    return 'That took too long. Check your connection and try again.';
  }
  if (isRegionError(error)) {
    return `${REGION_MESSAGE}.`;
  }
  if (error instanceof HttpError && error.status === 429) {
    return 'Too many attempts. Wait a few minutes and try again.';
  }
  return "There's a problem at our end. Please try again in a moment.";
}
