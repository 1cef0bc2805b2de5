import { cardNumberSchema } from '@alight/core';
import { z } from 'zod';

import type { CardIdentity } from './ledger';

/** How the operator, who does not know account ids, names a card. */
export const operatorCardSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('storedValue'), cardNumber: cardNumberSchema }),
    z.object({ type: z.literal('contactless'), fingerprint: z.string().min(1).max(200) }),
  ])
  .transform((card): CardIdentity => ({
    type: card.type,
    identifier: card.type === 'storedValue' ? card.cardNumber : card.fingerprint,
  }));
