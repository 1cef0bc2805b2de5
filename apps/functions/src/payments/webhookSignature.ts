import { createHmac, timingSafeEqual } from 'node:crypto';

import { MS_PER_SECOND } from '@alight/core';
import type { Request } from 'firebase-functions/https';

import type { AccountDependencies } from '../AccountDependencies';
import { AuthenticationError, UnavailableError } from '../http';

const TIMESTAMP_HEADER = 'Webhook-Timestamp';
const SIGNATURE_HEADER = 'Webhook-Signature';
const MAX_CLOCK_DIFFERENCE_SECONDS = 300;

function computeSignature(secret: string, timestamp: string, rawBody: Buffer | string): string {
  return createHmac('sha256', secret).update(`${timestamp}.`).update(rawBody).digest('hex');
}

/** Returns the headers that a gateway sends with rawBody. */
export function signWebhook(secret: string, rawBody: string, now: Date): Record<string, string> {
  const timestamp = String(Math.floor(now.getTime() / MS_PER_SECOND));
  return {
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: computeSignature(secret, timestamp, rawBody),
  };
}

export async function authenticateGateway(
  request: Request,
  { secrets, getNow }: AccountDependencies,
): Promise<undefined> {
  if (!secrets.webhookSecret) {
    throw new UnavailableError('secret PAYMENT_WEBHOOK_SECRET is not set', 'paymentsUnavailable');
  }
  const timestamp = request.get(TIMESTAMP_HEADER) ?? '';
  const received = Buffer.from(request.get(SIGNATURE_HEADER) ?? '');
  const expected = Buffer.from(
    computeSignature(secrets.webhookSecret, timestamp, request.rawBody ?? ''),
  );
  if (received.length !== expected.length || !timingSafeEqual(received, expected)) {
    throw new AuthenticationError(`${SIGNATURE_HEADER} does not match the timestamp and body`);
  }
  const differenceSeconds = Math.abs(getNow().getTime() / MS_PER_SECOND - Number(timestamp));
  if (Number.isNaN(differenceSeconds) || differenceSeconds > MAX_CLOCK_DIFFERENCE_SECONDS) {
    throw new AuthenticationError(
      `${TIMESTAMP_HEADER} must be within ${MAX_CLOCK_DIFFERENCE_SECONDS} seconds of server time`,
    );
  }
  return undefined;
}
