import * as logger from 'firebase-functions/logger';

/** Logs only the stack, because an error's other properties can hold headers and request bodies. */
export function logError(message: string, cause: unknown): void {
  logger.error(message, { cause: cause instanceof Error ? cause.stack : String(cause) });
}
