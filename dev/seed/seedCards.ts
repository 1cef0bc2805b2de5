// Seeds through the functions' own handlers, so that every balance and fare is one they computed.
import { randomUUID } from 'node:crypto';

import {
  addDays,
  DAYS_PER_WEEK,
  getEpochMs,
  getLondonDate,
  getLondonEpochMs,
  MAX_HISTORY_DAYS,
  SECONDS_PER_HOUR,
  type TravelcardSelection,
} from '@alight/core';

import type { RequestContext } from '../../apps/functions/src/AccountDependencies';
import { addStoredValueCard } from '../../apps/functions/src/cards/addStoredValueCard';
import { startCardLink } from '../../apps/functions/src/cards/cardLinks';
import type { CardIdentity } from '../../apps/functions/src/cards/ledger';
import { createPayment } from '../../apps/functions/src/payments/createPayment';
import { recordTaps } from '../../apps/functions/src/taps/recordTaps';
import type { ReportedTap } from '../../apps/functions/src/taps/recordTapsRequest';
import type { DevDependencies } from '../functions/devDependencies';
import { listCommuteTaps, listLeisureTaps, listVisitorTaps } from './travelPatterns';

type SeedContext = RequestContext & DevDependencies;

const COMMUTE_CARD: CardIdentity = { type: 'storedValue', identifier: '010203044821' };
const DEBIT_CARD: CardIdentity = { type: 'contactless', identifier: 'seed-debit-card' };
const SPARE_CARD: CardIdentity = { type: 'storedValue', identifier: '010203047710' };

const PAYMENT_CLOCK_SECONDS = 7.6 * SECONDS_PER_HOUR;
const WEEKLY_TOP_UP_PENCE = 4600;
const WEEK_COUNT = MAX_HISTORY_DAYS / DAYS_PER_WEEK;

function listDates(firstDate: string, dateCount: number, stepDays = 1): string[] {
  return Array.from({ length: dateCount }, (_, index) => addDays(firstDate, index * stepDays));
}

async function seedPayment(
  context: SeedContext,
  date: string,
  order: { cardId: string } & ({ amountPence: number } | TravelcardSelection),
): Promise<void> {
  const getNow = () => new Date(getLondonEpochMs(date, PAYMENT_CLOCK_SECONDS));
  const { payment } = await createPayment(
    { ...context, getNow },
    { ...order, idempotencyKey: randomUUID() },
  );
  await context.paymentGateway.completeCheckout(String(payment.providerRef), 'succeeded');
}

async function seedTaps(
  context: SeedContext,
  card: CardIdentity,
  taps: ReportedTap[],
): Promise<void> {
  const pastTaps = taps.filter(
    ({ at, exitAt }) => getEpochMs(exitAt ?? at) < context.getNow().getTime(),
  );
  await recordTaps(context, { card, taps: pastTaps });
}

async function seedCommuteCard(context: SeedContext, firstDate: string): Promise<void> {
  const { card } = await addStoredValueCard(context, {
    cardNumber: COMMUTE_CARD.identifier,
    label: 'Commute',
  });
  for (const date of listDates(firstDate, WEEK_COUNT, DAYS_PER_WEEK)) {
    await seedPayment(context, date, { cardId: card.id, amountPence: WEEKLY_TOP_UP_PENCE });
    await seedTaps(context, COMMUTE_CARD, listDates(date, DAYS_PER_WEEK).flatMap(listCommuteTaps));
  }
  const todayDate = getLondonDate(context.getNow());
  await seedPayment(context, addDays(todayDate, -1), {
    cardId: card.id,
    zones: '1-3',
    duration: 'd7',
    startDate: addDays(todayDate, 10),
  });
}

async function seedDebitCard(context: SeedContext, firstDate: string): Promise<void> {
  const { providerRef } = (await startCardLink(context, { label: 'Personal debit' })).cardLink;
  await context.paymentGateway.setCheckoutCard(providerRef, {
    fingerprint: DEBIT_CARD.identifier,
    last4: '0937',
  });
  await context.paymentGateway.completeCheckout(providerRef, 'succeeded');
  await seedTaps(
    context,
    DEBIT_CARD,
    listDates(firstDate, MAX_HISTORY_DAYS).flatMap(listLeisureTaps),
  );
}

async function seedSpareCard(context: SeedContext, firstDate: string): Promise<void> {
  const { card } = await addStoredValueCard(context, {
    cardNumber: SPARE_CARD.identifier,
    label: 'Spare',
  });
  const visitDate = addDays(firstDate, 5 * DAYS_PER_WEEK);
  await seedPayment(context, visitDate, { cardId: card.id, amountPence: 1000 });
  await seedTaps(context, SPARE_CARD, listVisitorTaps(visitDate));
}

export async function seedCards(context: SeedContext): Promise<void> {
  const firstDate = addDays(getLondonDate(context.getNow()), 1 - MAX_HISTORY_DAYS);
  await seedCommuteCard(context, firstDate);
  await seedDebitCard(context, firstDate);
  await seedSpareCard(context, firstDate);
}
