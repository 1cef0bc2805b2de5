import { StackActions, useNavigation } from '@react-navigation/native';

import { useCreatePayment } from '../../../queries/account/useCreatePayment';
import { getPurchaseId, type Purchase } from '../../../stores/checkoutStore';
import { useOpenPaymentCheckout } from './useOpenPaymentCheckout';

export const START_ERROR_SUMMARY = "We couldn't start the payment.";

/** `startPayment` creates or resumes the payment, opens its checkout and shows its result. */
export function useStartPayment(purchase: Purchase) {
  const navigation = useNavigation();
  const openPaymentCheckout = useOpenPaymentCheckout();
  const mutation = useCreatePayment();
  const isErrorCurrent =
    mutation.isError && getPurchaseId(mutation.variables) === getPurchaseId(purchase);

  function startPayment() {
    mutation.mutate(purchase, {
      onSuccess: (response) => {
        openPaymentCheckout(response);
        navigation.dispatch(
          StackActions.replace('PaymentResult', { paymentId: response.payment.id }),
        );
      },
    });
  }

  return {
    startPayment,
    isStarting: mutation.isPending,
    error: isErrorCurrent ? mutation.error : null,
  };
}
