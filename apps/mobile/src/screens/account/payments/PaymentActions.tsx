import type { PaymentResponse } from '@alight/core';
import { StackActions, useNavigation } from '@react-navigation/native';

import { Button, ButtonRow } from '../../../ui';
import { useOpenPaymentCheckout } from './useOpenPaymentCheckout';

export function PaymentActions({ response }: { response: PaymentResponse }) {
  const navigation = useNavigation();
  const openPaymentCheckout = useOpenPaymentCheckout();
  const { cardId, kind, state } = response.payment;

  function replaceScreen(routeName: 'History' | 'TopUp' | 'TravelcardPurchase') {
    navigation.dispatch(StackActions.replace(routeName, { cardId }));
  }

  if (state === 'succeeded' || state === 'refunded') {
    return (
      <ButtonRow>
        <Button variant="secondary" label="View history" onPress={() => replaceScreen('History')} />
        <Button label="Done" onPress={navigation.goBack} />
      </ButtonRow>
    );
  }

  return (
    <ButtonRow>
      <Button variant="secondary" label="Close" onPress={navigation.goBack} />
      {state === 'pending' && (
        <Button label="Open checkout" onPress={() => openPaymentCheckout(response)} />
      )}
      {state === 'failed' && (
        <Button
          label="Try again"
          onPress={() => replaceScreen(kind === 'topUp' ? 'TopUp' : 'TravelcardPurchase')}
        />
      )}
    </ButtonRow>
  );
}
