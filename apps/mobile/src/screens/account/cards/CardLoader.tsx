import type { Account, Card, Payment, Travelcard } from '@alight/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentType } from 'react';

import { useAccount } from '../../../queries/account/useAccount';
import { EmptyState, Screen } from '../../../ui';
import { AccountQueryFallback, findVisibleData } from '../AccountQueryFallback';
import { useOpenAccountTab } from '../useOpenAccountTab';

export interface LoadedCardProps {
  card: Card;
  travelcards: Travelcard[];
  pendingPayments: Payment[];
  account: Account;
  accountQuery: UseQueryResult<Account>;
}

interface CardLoaderProps {
  cardId: string;
  /** The title of the loading, error and not-found states. */
  title: string;
  component: ComponentType<LoadedCardProps>;
}

/** Renders `component` with one card of the account, and that card's Travelcards and payments. */
export function CardLoader({ cardId, title, component: Component }: CardLoaderProps) {
  const openAccountTab = useOpenAccountTab();
  const accountQuery = useAccount();
  const account = findVisibleData(accountQuery);
  const card = account?.cards.find(({ id }) => id === cardId);

  if (account && card) {
    return (
      <Component
        card={card}
        travelcards={account.travelcards.filter((travelcard) => travelcard.cardId === cardId)}
        pendingPayments={account.pendingPayments.filter((payment) => payment.cardId === cardId)}
        account={account}
        accountQuery={accountQuery}
      />
    );
  }

  return (
    <Screen title={title}>
      {account ? (
        <EmptyState
          icon="credit-card"
          title="Card removed"
          message="This card is no longer on your account."
          action={{ label: 'See your cards', onPress: openAccountTab }}
        />
      ) : (
        <AccountQueryFallback query={accountQuery} errorTitle="We couldn't load this card" />
      )}
    </Screen>
  );
}
