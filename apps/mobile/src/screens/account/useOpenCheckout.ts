import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../services/Services';
import { useToast } from '../../ui';

/** Returns a function that opens a checkout page, and reports a browser that fails to open. */
export function useOpenCheckout(): (redirectUrl: string) => void {
  const { checkout } = useServices();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: (redirectUrl: string) => checkout.openCheckout(redirectUrl),
    onError: () =>
      showToast({
        icon: 'alert-circle',
        message: "We couldn't open your browser. Please try again.",
      }),
  }).mutate;
}
