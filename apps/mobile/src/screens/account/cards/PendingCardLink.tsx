import type { CardLink } from '@alight/core';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardLink } from '../../../queries/account/useCardLink';
import { setPendingCardLinkId } from '../../../stores/checkoutStore';
import { spacing } from '../../../theme';
import { Button, Card, EqualWidthRow, Text, useToast, type ToastContent } from '../../../ui';
import { findErrorCodeMessage, hasErrorCode } from '../describeAccountError';
import { ErrorBanner } from '../ErrorBanner';
import { useOpenCheckout } from '../useOpenCheckout';

function describeOutcome({ state, errorCode }: CardLink): ToastContent {
  if (state === 'succeeded') {
    return { icon: 'check', message: 'Your contactless card has been added.' };
  }
  return {
    icon: 'alert-circle',
    message: findErrorCodeMessage(errorCode) ?? "We couldn't link that card. Please try again.",
  };
}

/** Shows an unfinished contactless link, and reports its outcome once the server has one. */
export function PendingCardLink({ cardLinkId }: { cardLinkId: string }) {
  const { showToast } = useToast();
  const openCheckout = useOpenCheckout();
  const { data, error } = useCardLink(cardLinkId);
  const cardLink = data?.cardLink;

  useEffect(() => {
    if (cardLink && cardLink.state !== 'pending') {
      showToast(describeOutcome(cardLink));
      setPendingCardLinkId(null);
    }
  }, [cardLink, showToast]);

  // The server deletes a card link some days after it was started.
  useEffect(() => {
    if (hasErrorCode(error, 'notFound')) {
      setPendingCardLinkId(null);
    }
  }, [error]);

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="rowTitle">Linking your contactless card</Text>
        <Text variant="caption">
          It appears here once you have entered its details on the secure page.
        </Text>
      </View>
      <ErrorBanner error={error} />
      <EqualWidthRow>
        <Button variant="secondary" label="Cancel" onPress={() => setPendingCardLinkId(null)} />
        {data && <Button label="Continue" onPress={() => openCheckout(data.redirectUrl)} />}
      </EqualWidthRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { gap: spacing.xs },
});
