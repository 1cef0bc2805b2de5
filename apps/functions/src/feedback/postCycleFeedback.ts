import { randomUUID } from 'node:crypto';

import {
  formatLondonIso,
  type CycleFeedbackRequest,
  type CycleFeedbackResponse,
} from '@alight/core';

import type { AccountDependencies } from '../AccountDependencies';

/** Stores feedback with nothing that identifies its sender. */
export async function postCycleFeedback(
  { database, getNow }: AccountDependencies,
  { idempotencyKey = randomUUID(), ...fields }: CycleFeedbackRequest,
): Promise<CycleFeedbackResponse> {
  const feedback = { ...fields, id: idempotencyKey, createdAt: formatLondonIso(getNow()) };
  await database.cycleFeedback.doc(feedback.id).set(feedback);
  return { feedback };
}
