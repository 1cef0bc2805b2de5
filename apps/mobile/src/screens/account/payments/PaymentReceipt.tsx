import {
  formatLondonTime,
  formatPence,
  getLondonDate,
  type Card as AccountCard,
  type Payment,
} from '@alight/core';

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
  card: AccountCard | undefined;
  /** Shown in place of the amount. */
  newBalancePence: number | undefined;
}

export function PaymentReceipt({ payment, card, newBalancePence }: PaymentReceiptProps) {
  const { id, state, amountPence, travelcard, createdAt } = payment;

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
        label={state === 'succeeded' ? 'Paid' : 'Date'}
        value={`${formatDayAndMonth(getLondonDate(createdAt))}, ${formatLondonTime(createdAt)}`}
      />
      <ValueRow label="Reference" value={id.slice(0, REFERENCE_LENGTH).toUpperCase()} />
      {newBalancePence !== undefined ? (
        <ValueRow isEmphasized label="New balance" value={formatPence(newBalancePence)} />
      ) : (
        <ValueRow isEmphasized label="Amount" value={formatPence(amountPence)} />
      )}
    </Card>
  );
}
