import { create, type AxiosInstance } from 'axios';

import {
  checkoutSchema,
  type Checkout,
  type CheckoutRequest,
  type PaymentGateway,
} from './PaymentGateway';

/** Shorter than the app's request timeout, so that the app receives our 503. */
const DEFAULT_TIMEOUT_MS = 8000;
const MAX_RESPONSE_BYTES = 64 * 1024;

interface HttpPaymentGatewayOptions {
  baseUrl: string;
  apiKey: string;
  timeoutMs?: number;
}

/** The client of the protocol in docs/payments.md. */
export class HttpPaymentGateway implements PaymentGateway {
  private readonly http: AxiosInstance;

  constructor({ baseUrl, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }: HttpPaymentGatewayOptions) {
    this.http = create({
      baseURL: baseUrl,
      headers: { Authorization: `Bearer ${apiKey}` },
      timeout: timeoutMs,
      maxContentLength: MAX_RESPONSE_BYTES,
      maxRedirects: 0,
    });
  }

  async createCheckout(reference: string, request: CheckoutRequest): Promise<Checkout> {
    const response = await this.http.put(`/checkouts/${reference}`, {
      ...request,
      currency: 'GBP',
    });
    return checkoutSchema.parse(response.data);
  }

  async findCheckout(reference: string): Promise<Checkout | undefined> {
    const response = await this.http.get(`/checkouts/${reference}`, {
      validateStatus: (status) => status === 200 || status === 404,
    });
    return response.status === 404 ? undefined : checkoutSchema.parse(response.data);
  }

  async refundCheckout(reference: string): Promise<void> {
    await this.http.put(`/checkouts/${reference}/refund`, {});
  }
}
