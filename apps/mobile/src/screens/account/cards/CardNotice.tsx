import { formatPence, LOW_BALANCE_PENCE, type Card } from '@alight/core';

import { Banner } from '../../../ui';

export function CardNotice({ card: { status, balancePence } }: { card: Card }) {
  if (status === 'blocked') {
    return (
      <Banner
        tone="error"
        icon="slash"
        title="This card is blocked."
        message="You can't top it up or add a Travelcard to it."
      />
    );
  }
  if (balancePence === null || balancePence >= LOW_BALANCE_PENCE) {
    return null;
  }
  return balancePence < 0 ? (
    <Banner
      tone="error"
      title={`You owe ${formatPence(-balancePence)}.`}
      message="Top up before your next journey."
    />
  ) : (
    <Banner
      tone="warning"
      title="Your balance is low."
      message="It may not cover your next journey."
    />
  );
}
