import { formatLondonTime, formatPence, getLondonDate, type Payment } from '@alight/core';

import { useAccount } from '../../../queries/account/useAccount';
import { Card, ValueRow } from '../../../ui';
import {
  formatCardName,
  formatDateRange,
  formatDayAndMonth,
  formatTravelcardName,
} from '../formatCards';

const REFERENCE_LENGTH = 8;

interface PaymentReceiptProps {
  payment: Payment;
  /** When the app received `payment`, in epoch milliseconds. */
  receivedAtMs: number;
}

export function PaymentReceipt({ payment, receivedAtMs }: PaymentReceiptProps) {
  const { data: account, dataUpdatedAt: accountReceivedAtMs } = useAccount();
  const { id, cardId, kind, state, amountPence, travelcard, createdAt } = payment;
  const card = account?.cards.find((candidate) => candidate.id === cardId);
  // An account that was received before the outcome can still hold the old balance.
  const hasNewBalance =
    kind === 'topUp' && state === 'succeeded' && accountReceivedAtMs >= receivedAtMs;

  return (
    <Card>
      {card && (
        <ValueRow
          label="Card"
          value={formatCardName(card)}
          accessibilityLabel={`Card, ${card.label}, ending ${card.last4}`}
        />
      )}
      {travelcard && <ValueRow label="Travelcard" value={formatTravelcardName(travelcard)} />}
      {travelcard && <ValueRow label="Valid" value={formatDateRange(travelcard)} />}
      <ValueRow
        label={state === 'succeeded' ? 'Paid' : 'Started'}
        value={`${formatDayAndMonth(getLondonDate(createdAt))}, ${formatLondonTime(createdAt)}`}
      />
      <ValueRow label="Reference" value={id.slice(0, REFERENCE_LENGTH).toUpperCase()} />
      {hasNewBalance && card ? (
        <ValueRow isEmphasized label="New balance" value={formatPence(card.balancePence ?? 0)} />
      ) : (
        <ValueRow isEmphasized label="Amount" value={formatPence(amountPence)} />
      )}
    </Card>
  );
}
