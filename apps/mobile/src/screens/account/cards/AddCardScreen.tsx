import { addCardFormSchema, linkCardFormSchema, type CardType } from '@alight/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ScreenProps } from '../../../navigation/types';
import {
  useAddStoredValueCard,
  useLinkContactlessCard,
} from '../../../queries/account/cardMutations';
import { useIsOnline } from '../../../queries/useIsOnline';
import { setPendingCardLinkId } from '../../../stores/checkoutStore';
import { Banner, Button, FormTextField, Screen, SegmentedControl, useToast } from '../../../ui';
import { createSubmitHandler } from '../createSubmitHandler';
import { hasErrorCode } from '../describeAccountError';
import { OfflineBanner } from '../OfflineBanner';
import { useOpenCheckout } from '../useOpenCheckout';
import { useUnmountedErrorToast } from '../useUnmountedErrorToast';
import { WriteError } from '../WriteError';
import { StoredValueFields } from './StoredValueFields';

const ERROR_SUMMARY = "We couldn't confirm that the card was added.";

const CARD_TYPE_OPTIONS = [
  { value: 'storedValue', label: 'Travel card' },
  { value: 'contactless', label: 'Contactless' },
] as const;

// An empty answer would use up one of the few verification attempts.
const verifiedCardFormSchema = addCardFormSchema.refine(
  ({ lastJourneyStart }) => lastJourneyStart !== '',
  {
    path: ['lastJourneyStart'],
    error: 'Enter a station or a bus route number.',
  },
);

export function AddCardScreen({ navigation }: ScreenProps<'AddCard'>) {
  const { showToast } = useToast();
  const openCheckout = useOpenCheckout();
  const isOnline = useIsOnline();
  const [cardType, setCardType] = useState<CardType>('storedValue');
  const [isVerificationRequired, setIsVerificationRequired] = useState(false);

  const addForm = useForm({
    resolver: zodResolver(isVerificationRequired ? verifiedCardFormSchema : addCardFormSchema),
    defaultValues: { cardNumber: '', label: '', lastJourneyStart: '' },
  });
  const addMutation = useAddStoredValueCard({ onError: useUnmountedErrorToast(ERROR_SUMMARY) });
  const addCard = createSubmitHandler(addForm, addMutation, {
    fieldsByErrorCode: {
      cardAlreadyAdded: 'cardNumber',
      cardInUse: 'cardNumber',
      verificationFailed: 'lastJourneyStart',
      verificationLocked: 'cardNumber',
    },
    onSuccess: ({ card }) => {
      showToast({ icon: 'check', message: `${card.label} has been added.` });
      navigation.goBack();
    },
    onError: (error) => {
      if (hasErrorCode(error, 'verificationRequired')) {
        setIsVerificationRequired(true);
        addMutation.reset();
      }
    },
  });

  const linkForm = useForm({
    resolver: zodResolver(linkCardFormSchema),
    defaultValues: { label: '' },
  });
  const linkMutation = useLinkContactlessCard();
  const linkCard = createSubmitHandler(linkForm, linkMutation, {
    // Runs only while the screen is mounted, so a response after sign-out stores nothing.
    onSuccess: ({ cardLink, redirectUrl }) => {
      setPendingCardLinkId(cardLink.id);
      openCheckout(redirectUrl);
      navigation.goBack();
    },
  });

  const isStoredValue = cardType === 'storedValue';
  const submitButton = isStoredValue ? (
    <Button
      label="Add card"
      isDisabled={!isOnline}
      isLoading={addMutation.isPending}
      onPress={addCard}
    />
  ) : (
    <Button
      icon="lock"
      label="Link bank card"
      isDisabled={!isOnline}
      isLoading={linkMutation.isPending}
      onPress={linkCard}
    />
  );

  return (
    <Screen title="Add a card" footer={submitButton}>
      <OfflineBanner message="Connect to add a card." />
      <SegmentedControl
        accessibilityLabel="Card type"
        options={CARD_TYPE_OPTIONS}
        value={cardType}
        onChange={setCardType}
      />
      {isStoredValue ? (
        <StoredValueFields
          form={addForm}
          isVerificationRequired={isVerificationRequired}
          onCardNumberChange={() => setIsVerificationRequired(false)}
          onSubmit={addCard}
        />
      ) : (
        <>
          <Banner
            tone="primary"
            icon="shield"
            title="Alight never sees your bank card number."
            message="You enter it on our payment provider's secure page, and nothing is charged."
          />
          <FormTextField
            control={linkForm.control}
            name="label"
            label="Card name (optional)"
            hint="For example, Personal debit."
            returnKeyType="go"
            onSubmitEditing={linkCard}
          />
        </>
      )}
      <WriteError
        summary={ERROR_SUMMARY}
        error={(isStoredValue ? addMutation : linkMutation).error}
      />
    </Screen>
  );
}
