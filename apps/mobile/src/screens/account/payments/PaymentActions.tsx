import type { PaymentResponse } from '@alight/core';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useIsOnline } from '../../../queries/useIsOnline';
import { useHasIdempotencyKey } from '../../../stores/checkoutStore';
import { Button, EqualWidthRow } from '../../../ui';
import { WriteError } from '../WriteError';
import { useOpenPaymentCheckout } from './useOpenPaymentCheckout';
import { START_ERROR_SUMMARY, useStartPayment } from './useStartPayment';

export function PaymentActions({ response }: { response: PaymentResponse }) {
  const navigation = useNavigation();
  const openPaymentCheckout = useOpenPaymentCheckout();
  const { startPayment, isStarting, error } = useStartPayment(response.payment);
  const isOnline = useIsOnline();
  const canResume = useHasIdempotencyKey(response.payment);
  const { cardId, kind, state } = response.payment;

  function replaceScreen(routeName: 'History' | 'TopUp' | 'TravelcardPurchase') {
    navigation.dispatch(StackActions.replace(routeName, { cardId }));
  }

  if (state === 'succeeded' || state === 'refunded') {
    return (
      <EqualWidthRow>
        <Button variant="secondary" label="View history" onPress={() => replaceScreen('History')} />
        <Button label="Done" onPress={navigation.goBack} />
      </EqualWidthRow>
    );
  }

  return (
    <>
      <WriteError summary={START_ERROR_SUMMARY} error={error} />
      <EqualWidthRow>
        <Button variant="secondary" label="Close" onPress={navigation.goBack} />
        {state === 'created' && canResume && (
          <Button
            label="Continue"
            isDisabled={!isOnline}
            isLoading={isStarting}
            onPress={startPayment}
          />
        )}
        {state === 'pending' && (
          <Button
            label="Open checkout"
            isDisabled={!isOnline}
            onPress={() => openPaymentCheckout(response)}
          />
        )}
        {state === 'failed' && (
          <Button
            label="Try again"
            onPress={() => replaceScreen(kind === 'topUp' ? 'TopUp' : 'TravelcardPurchase')}
          />
        )}
      </EqualWidthRow>
    </>
  );
}
