import { PENCE_PER_POUND, sumPence } from '../fares';
import type { Payment } from './models';
import { isPaymentOpen } from './paymentState';

export const MAX_BALANCE_PENCE = 9000;
export const MIN_TOP_UP_PENCE = 500;
export const MAX_TOP_UP_PENCE = 9000;
export const TOP_UP_PRESETS_PENCE = [1000, 2000, 4000, 5000] as const;
export const LOW_BALANCE_PENCE = 500;

export type TopUpViolation = 'notWholePounds' | 'outOfRange' | 'balanceLimitExceeded';

/** Pending top-ups count towards MAX_BALANCE_PENCE, because each can still succeed. */
export interface TopUpBalance {
  balancePence: number;
  pendingPence: number;
}

export function sumPendingTopUps(payments: Payment[], cardId: string): number {
  return sumPence(
    payments
      .filter((payment) => payment.cardId === cardId && payment.kind === 'topUp')
      .filter((payment) => isPaymentOpen(payment.state))
      .map((payment) => payment.amountPence),
  );
}

/** Returns the largest whole-pound amount under the limit. It can be below MIN_TOP_UP_PENCE. */
export function getMaxTopUpPence({ balancePence, pendingPence }: TopUpBalance): number {
  const availablePence = Math.max(MAX_BALANCE_PENCE - balancePence - pendingPence, 0);
  return Math.min(availablePence - (availablePence % PENCE_PER_POUND), MAX_TOP_UP_PENCE);
}

export function findTopUpViolation(
  amountPence: number,
  balance: TopUpBalance = { balancePence: 0, pendingPence: 0 },
): TopUpViolation | undefined {
  if (amountPence % PENCE_PER_POUND !== 0) {
    return 'notWholePounds';
  }
  if (amountPence < MIN_TOP_UP_PENCE || amountPence > MAX_TOP_UP_PENCE) {
    return 'outOfRange';
  }
  return amountPence > getMaxTopUpPence(balance) ? 'balanceLimitExceeded' : undefined;
}

/** Converts typed pounds ("10", "£10", "10.00", "10,00") to pence; NaN if text is no amount. */
export function parsePounds(text: string): number {
  const amountText = text.trim().replace(/^£\s*/, '').replace(',', '.');
  return /^\d+(\.\d{0,2})?$/.test(amountText)
    ? Math.round(Number(amountText) * PENCE_PER_POUND)
    : NaN;
}
