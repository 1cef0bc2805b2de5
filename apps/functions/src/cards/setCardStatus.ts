import { z } from 'zod';

import type { AccountDependencies } from '../AccountDependencies';
import { readLedger } from './ledger';
import { operatorCardSchema } from './operatorCard';

export const setCardStatusRequestSchema = z.object({
  card: operatorCardSchema,
  status: z.enum(['active', 'blocked']),
});

export async function setCardStatus(
  dependencies: AccountDependencies,
  { card, status }: z.infer<typeof setCardStatusRequestSchema>,
): Promise<{ status: string }> {
  const { database } = dependencies;
  await database.runTransaction(async (transaction) => {
    const ledger = await readLedger(dependencies, transaction, card);
    transaction.set(database.ledgers.doc(ledger.id), {
      ...ledger,
      isBlocked: status === 'blocked',
    });
  });
  return { status };
}
