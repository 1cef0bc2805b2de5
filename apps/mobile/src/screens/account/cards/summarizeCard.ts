import { formatPence, LOW_BALANCE_PENCE, type Card, type Payment } from '@alight/core';

import { joinSpokenParts } from '../../../components/joinParts';
import { formatPaymentName } from '../formatCards';

export interface CardSummary {
  caption: string;
  amount: string;
  pendingNote: string | undefined;
  accessibilityLabel: string;
}

function getCaption({ status, balancePence }: Card): string {
  if (status === 'blocked') {
    return 'Blocked';
  }
  if (balancePence === null) {
    return 'Contactless';
  }
  if (balancePence < 0) {
    return 'Top up to travel';
  }
  return balancePence < LOW_BALANCE_PENCE ? 'Low balance' : 'Pay as you go balance';
}

function findPendingNote([payment, ...otherPayments]: Payment[]): string | undefined {
  if (otherPayments.length > 0) {
    return `${otherPayments.length + 1} payments pending`;
  }
  return payment && `${formatPaymentName(payment)} pending`;
}

export function summarizeCard(card: Card, pendingPayments: Payment[]): CardSummary {
  const caption = getCaption(card);
  const amount =
    card.balancePence === null
      ? `${formatPence(card.spentTodayPence)} today`
      : formatPence(card.balancePence);
  const pendingNote = findPendingNote(pendingPayments.filter(({ cardId }) => cardId === card.id));
  const accessibilityLabel = joinSpokenParts([
    card.label,
    `ending ${card.last4}`,
    caption,
    amount,
    pendingNote,
  ]);
  return { caption, amount, pendingNote, accessibilityLabel };
}
