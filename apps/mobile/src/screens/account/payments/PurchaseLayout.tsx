import { formatPence, type Card } from '@alight/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useCreatePayment } from '../../../queries/account/useCreatePayment';
import { useIsOnline } from '../../../queries/useIsOnline';
import { getPurchaseId, type Purchase } from '../../../stores/checkoutStore';
import { Button, ConfirmDialog, Screen } from '../../../ui';
import { CardNotice } from '../cards/CardNotice';
import { formatCardName } from '../formatCards';
import { OfflineBanner } from '../OfflineBanner';
import { WriteError } from '../WriteError';
import { useOpenPaymentCheckout } from './useOpenPaymentCheckout';

interface PurchaseLayoutProps {
  title: string;
  card: Card;
  /** `amountPence` is NaN while the typed amount is not a number. */
  purchase: Purchase;
  /** The sentence that the confirmation dialog shows. */
  description: string;
  isValid: boolean;
  children: ReactNode;
}

/** The frame of a purchase form. It confirms, creates the payment and opens the checkout. */
export function PurchaseLayout({
  title,
  card,
  purchase,
  description,
  isValid,
  children,
}: PurchaseLayoutProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openPaymentCheckout = useOpenPaymentCheckout();
  const mutation = useCreatePayment();
  const [isConfirming, setIsConfirming] = useState(false);

  const isBlocked = card.status === 'blocked';
  const payLabel = Number.isFinite(purchase.amountPence)
    ? `Pay ${formatPence(purchase.amountPence)}`
    : 'Pay';
  const isErrorCurrent =
    mutation.isError && getPurchaseId(mutation.variables) === getPurchaseId(purchase);

  function startPayment() {
    setIsConfirming(false);
    mutation.mutate(purchase, {
      onSuccess: (response) => {
        openPaymentCheckout(response);
        navigation.dispatch(
          StackActions.replace('PaymentResult', { paymentId: response.payment.id }),
        );
      },
    });
  }

  return (
    <Screen
      title={title}
      subtitle={formatCardName(card)}
      footer={
        <>
          <WriteError
            summary="We couldn't start the payment."
            error={isErrorCurrent ? mutation.error : null}
          />
          <Button
            icon="lock"
            label={payLabel}
            isDisabled={!isValid || !isOnline || isBlocked}
            isLoading={mutation.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <OfflineBanner message="Connect to pay." />
      {isBlocked && <CardNotice card={card} />}
      {children}
      {/* Unmounted at once: iOS cannot present the checkout over a modal that is fading out. */}
      {isConfirming && (
        <ConfirmDialog
          isVisible
          title={`${payLabel}?`}
          message={`${description} You'll pay on our payment provider's secure page.`}
          confirmLabel="Continue to payment"
          onConfirm={startPayment}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
