export interface CheckoutService {
  /** Returns the link to the app's `path` that the checkout page opens when it has finished. */
  createReturnUrl(path: 'checkout-return' | 'account'): string;
  /** Resolves when the checkout page closes. Only the server reports whether it was paid. */
  openCheckout(redirectUrl: string): Promise<void>;
}
