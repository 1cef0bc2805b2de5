import { formatPence, LOW_BALANCE_PENCE, type Card } from '@alight/core';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../ui';

interface CardNoticeProps {
  card: Card;
  hasValidTravelcard: boolean;
}

export function CardNotice({
  card: { status, balancePence },
  hasValidTravelcard,
}: CardNoticeProps) {
  if (status === 'blocked') {
    return <BlockedCardNotice />;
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
      tone={hasValidTravelcard ? 'neutral' : 'warning'}
      title="Your balance is low."
      message={
        hasValidTravelcard
          ? 'Top up before you travel outside your Travelcard zones.'
          : 'Top up before you travel.'
      }
    />
  );
}

export function BlockedCardNotice() {
  const navigation = useNavigation();

  return (
    <Banner
      tone="error"
      icon="slash"
      title="This card is blocked."
      message="You can't travel with it."
      action={{ label: 'Contact support', onPress: () => navigation.navigate('Support') }}
    />
  );
}
