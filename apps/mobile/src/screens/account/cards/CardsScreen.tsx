import { useNavigation } from '@react-navigation/native';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { isRegionError } from '../../../components/describeError';
import { QueryStaleBanner } from '../../../components/QueryStaleBanner';
import { useAccount } from '../../../queries/account/useAccount';
import { useCheckoutStore } from '../../../stores/checkoutStore';
import { useTheme } from '../../../theme';
import { Button, EmptyState } from '../../../ui';
import { AccountQueryFallback, findVisibleData } from '../AccountQueryFallback';
import { AccountTabLayout } from '../AccountTabLayout';
import { CardList } from './CardList';
import { CardSkeletons } from './CardSkeletons';
import { PendingCardLink } from './PendingCardLink';

const TITLE = 'Cards';

export function CardsScreen() {
  const navigation = useNavigation();
  const { fontScale } = useTheme();
  const scrollRef = useAnimatedRef<ScrollView>();
  const accountQuery = useAccount();
  const account = findVisibleData(accountQuery);
  const pendingCardLinkId = useCheckoutStore((state) => state.pendingCardLinkId);

  if (!account) {
    return (
      <AccountTabLayout title={isRegionError(accountQuery.error) ? undefined : TITLE}>
        <AccountQueryFallback
          query={accountQuery}
          errorTitle="We couldn't load your cards"
          skeleton={<CardSkeletons cardCount={2} />}
        />
      </AccountTabLayout>
    );
  }

  const addCardAction = { label: 'Add card', onPress: () => navigation.navigate('AddCard') };

  return (
    <AccountTabLayout
      title={TITLE}
      subtitle={account.cards.length > 1 ? 'Hold and drag to reorder' : undefined}
      scrollRef={scrollRef}
      onRefresh={accountQuery.refetch}
    >
      <QueryStaleBanner query={accountQuery} />
      {pendingCardLinkId ? <PendingCardLink cardLinkId={pendingCardLinkId} /> : null}
      {account.cards.length === 0 ? (
        <EmptyState
          icon="credit-card"
          title="No cards yet"
          message="Add a travel card or a contactless bank card to see its journeys here."
          action={addCardAction}
        />
      ) : (
        <>
          {/* The key resets the measured card height when the text size changes. */}
          <CardList key={fontScale} account={account} scrollRef={scrollRef} />
          <Button variant="secondary" icon="plus" {...addCardAction} />
        </>
      )}
    </AccountTabLayout>
  );
}
