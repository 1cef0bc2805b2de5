import { getLondonDate, MS_PER_MINUTE } from '@alight/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { QueryStaleBanner } from '../../../components/QueryStaleBanner';
import type { ScreenProps } from '../../../navigation/types';
import { useAccountCache } from '../../../queries/account/useAccountCache';
import { useNow } from '../../../queries/useNow';
import { Button, EqualWidthRow, ListRow, RowGroup, Screen } from '../../../ui';
import { PendingPaymentBanners } from '../payments/PendingPaymentBanners';
import { useOpenAccountTab } from '../useOpenAccountTab';
import { CapProgressCard } from './CapProgressCard';
import { CardFace } from './CardFace';
import { CardLoader, type LoadedCardProps } from './CardLoader';
import { CardNotice } from './CardNotice';
import { getCardGradient } from './getCardGradient';
import { RemoveCardDialog } from './RemoveCardDialog';
import { RenameCardSheet } from './RenameCardSheet';
import { summarizeCard } from './summarizeCard';
import { TravelcardSection } from './TravelcardSection';
import { useCardOrder } from './useCardOrder';

export function CardDetailScreen({ route }: ScreenProps<'CardDetail'>) {
  return <CardLoader cardId={route.params.cardId} title="Card" component={CardDetail} />;
}

function CardDetail({
  card,
  travelcards,
  pendingPayments,
  account,
  accountQuery,
}: LoadedCardProps) {
  const navigation = useNavigation();
  const openAccountTab = useOpenAccountTab();
  const now = useNow(MS_PER_MINUTE);
  const { refetchAccount } = useAccountCache();
  const { orderedCards, moveCard } = useCardOrder(account.cards);
  const [openDialog, setOpenDialog] = useState<'rename' | 'remove'>();
  const closeDialog = () => setOpenDialog(undefined);
  const summary = summarizeCard(card, []);
  const params = { cardId: card.id };
  const hasValidTravelcard = travelcards.some(
    ({ startDate, state }) => startDate <= getLondonDate(now) && state !== 'expired',
  );

  function moveToTop() {
    moveCard(card.id, 0);
    openAccountTab();
  }

  return (
    <Screen title={card.label} onRefresh={refetchAccount}>
      <QueryStaleBanner query={accountQuery} />
      <View accessible accessibilityLabel={summary.accessibilityLabel}>
        <CardFace
          card={card}
          gradient={getCardGradient(card, account.cards)}
          summary={summary}
          title={card.type === 'storedValue' ? 'Alight' : 'Bank card'}
          icon="contactless-payment"
        />
      </View>
      <CardNotice card={card} hasValidTravelcard={hasValidTravelcard} />
      <PendingPaymentBanners payments={pendingPayments} />
      {card.type === 'storedValue' && card.status === 'active' && (
        <EqualWidthRow>
          <Button label="Top up" onPress={() => navigation.navigate('TopUp', params)} />
          <Button
            variant="secondary"
            label="Buy Travelcard"
            onPress={() => navigation.navigate('TravelcardPurchase', params)}
          />
        </EqualWidthRow>
      )}
      {/* Journeys that a Travelcard covers do not count towards a cap. */}
      {card.status === 'active' && !hasValidTravelcard && (
        <CapProgressCard cardId={card.id} now={now} />
      )}
      {travelcards.length > 0 && <TravelcardSection travelcards={travelcards} />}
      <RowGroup>
        <ListRow
          icon="list"
          title="History"
          onPress={() => navigation.navigate('History', params)}
        />
        <ListRow icon="edit-2" title="Rename" onPress={() => setOpenDialog('rename')} />
        {orderedCards[0]?.id !== card.id && (
          <ListRow icon="arrow-up" title="Move to top" hasChevron={false} onPress={moveToTop} />
        )}
        <ListRow
          isDestructive
          icon="trash-2"
          title="Remove card"
          hasChevron={false}
          onPress={() => setOpenDialog('remove')}
        />
      </RowGroup>
      {openDialog === 'rename' && <RenameCardSheet card={card} onClose={closeDialog} />}
      {openDialog === 'remove' && <RemoveCardDialog card={card} onClose={closeDialog} />}
    </Screen>
  );
}
