import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { CheckoutService } from './CheckoutService';

/** Opens the gateway's page in the system browser, which closes on any link back to the app. */
export class BrowserCheckoutService implements CheckoutService {
  createReturnUrl(path: string): string {
    return createURL(path);
  }

  async openCheckout(redirectUrl: string): Promise<void> {
    // Without an ephemeral session, iOS first asks for permission to "sign in" to the site.
    await openAuthSessionAsync(redirectUrl, createURL(''), { preferEphemeralSession: true });
  }
}
