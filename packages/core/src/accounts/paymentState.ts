import { getEpochMs, MS_PER_MINUTE, type Instant } from '../time';
import type { Payment, PaymentState } from './models';

export const STILL_PROCESSING_AFTER_MS = 10 * MS_PER_MINUTE;

/** A payment only moves forwards in this order, so a stale report cannot undo a newer one. */
const STATE_ORDER: PaymentState[] = ['created', 'pending', 'failed', 'succeeded', 'refunded'];

const EXPECTED_NEXT_STATES: Record<PaymentState, PaymentState[]> = {
  created: ['pending'],
  pending: ['succeeded', 'failed'],
  succeeded: ['refunded'],
  failed: [],
  refunded: [],
};

/** The states in which the outcome is unknown. */
export const OPEN_PAYMENT_STATES: PaymentState[] = ['created', 'pending'];

export function isPaymentOpen(state: PaymentState): boolean {
  return OPEN_PAYMENT_STATES.includes(state);
}

export function isStillProcessing(
  { state, createdAt }: Pick<Payment, 'state' | 'createdAt'>,
  now: Instant,
): boolean {
  return (
    isPaymentOpen(state) && getEpochMs(now) - getEpochMs(createdAt) > STILL_PROCESSING_AFTER_MS
  );
}

export function canAdvancePayment(fromState: PaymentState, toState: PaymentState): boolean {
  return STATE_ORDER.indexOf(toState) > STATE_ORDER.indexOf(fromState);
}

export function getWebhookAction(
  currentState: PaymentState,
  reportedState: PaymentState,
): 'ignore' | 'apply' | 'queryGateway' {
  if (reportedState === currentState) {
    return 'ignore';
  }
  return EXPECTED_NEXT_STATES[currentState].includes(reportedState) ? 'apply' : 'queryGateway';
}

/** A card holds a payment's value exactly while the payment's state is succeeded. */
export function getPaymentEffect(
  fromState: PaymentState,
  toState: PaymentState,
): 'credit' | 'reverse' | 'none' {
  if (!canAdvancePayment(fromState, toState)) {
    return 'none';
  }
  if (toState === 'succeeded') {
    return 'credit';
  }
  return fromState === 'succeeded' ? 'reverse' : 'none';
}
