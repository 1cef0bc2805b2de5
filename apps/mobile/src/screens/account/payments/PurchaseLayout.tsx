import { formatPence, type Card } from '@alight/core';
import { useState, type ReactNode } from 'react';

import { useIsOnline } from '../../../queries/useIsOnline';
import type { Purchase } from '../../../stores/checkoutStore';
import { useIsLargeText } from '../../../theme';
import { Button, ConfirmDialog, Screen, Text } from '../../../ui';
import { BlockedCardNotice } from '../cards/CardNotice';
import { formatCardName } from '../formatCards';
import { OfflineBanner } from '../OfflineBanner';
import { WriteError } from '../WriteError';
import { START_ERROR_SUMMARY, useStartPayment } from './useStartPayment';

interface PurchaseLayoutProps {
  title: string;
  card: Card;
  /** `amountPence` is NaN while the typed amount is not a number. */
  purchase: Purchase;
  /** The sentence that the confirmation dialog shows. */
  description: string;
  /** A few words on why `purchase` cannot be paid for. Undefined if it is valid. */
  invalidReason: string | undefined;
  isKeyboardOpen?: boolean;
  children: ReactNode;
}

/** The frame of a purchase form. It confirms, creates the payment and opens the checkout. */
export function PurchaseLayout({
  title,
  card,
  purchase,
  description,
  invalidReason,
  isKeyboardOpen = false,
  children,
}: PurchaseLayoutProps) {
  const isFormMessageHidden = useIsLargeText() || isKeyboardOpen;
  const isOnline = useIsOnline();
  const { startPayment, isStarting, error } = useStartPayment(purchase);
  const [isConfirming, setIsConfirming] = useState(false);

  const isBlocked = card.status === 'blocked';
  const payLabel = Number.isFinite(purchase.amountPence)
    ? `Pay ${formatPence(purchase.amountPence)}`
    : 'Pay';

  function confirmPayment() {
    setIsConfirming(false);
    startPayment();
  }

  return (
    <Screen
      title={title}
      subtitle={formatCardName(card)}
      footer={
        <>
          <WriteError summary={START_ERROR_SUMMARY} error={error} />
          {isFormMessageHidden && invalidReason ? (
            <Text variant="captionStrong" color="error" align="center">
              {invalidReason}
            </Text>
          ) : null}
          <Button
            icon="lock"
            label={payLabel}
            isDisabled={invalidReason !== undefined || !isOnline || isBlocked}
            isLoading={isStarting}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <OfflineBanner message="Connect to pay." />
      {isBlocked && <BlockedCardNotice />}
      {children}
      {/* Unmounted at once: iOS cannot present the checkout over a modal that is fading out. */}
      {isConfirming && (
        <ConfirmDialog
          isVisible
          title={`${payLabel}?`}
          message={`${description} You'll pay on a secure page.`}
          confirmLabel="Continue to payment"
          onConfirm={confirmPayment}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
