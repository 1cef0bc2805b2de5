import { AxiosError, create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { errorResponseSchema, HttpError, TransportError } from './errors';

/** Shorter than the 30 s polling interval, so a request that hangs cannot delay the next poll. */
const DEFAULT_TIMEOUT_MS = 20_000;

export type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'headers' | 'signal'>;

/** Calls the functions. `path` starts with the function's name: `/serveTransit/status`. */
export interface ApiClient {
  getJson<T>(path: string, schema: z.ZodType<T>, options?: RequestOptions): Promise<T>;
  postJson<T>(
    path: string,
    body: unknown,
    schema: z.ZodType<T>,
    options?: RequestOptions,
  ): Promise<T>;
}

interface ApiClientOptions {
  baseUrl: string;
  timeoutMs?: number;
  headers?: Record<string, string>;
}

export function createApiClient({
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  headers,
}: ApiClientOptions): ApiClient {
  const http = create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    headers,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<T>(config: AxiosRequestConfig, schema: z.ZodType<T>): Promise<T> {
    try {
      const response = await http.request<unknown>(config);
      return schema.parse(response.data);
    } catch (error) {
      throw isAxiosError(error) ? convertAxiosError(error) : error;
    }
  }

  return {
    getJson: (url, schema, options) => sendRequest({ ...options, method: 'GET', url }, schema),
    postJson: (url, data, schema, options) =>
      sendRequest({ ...options, method: 'POST', url, data }, schema),
  };
}

function convertAxiosError({ response, code, message }: AxiosError): HttpError | TransportError {
  if (!response) {
    return new TransportError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable', message);
  }
  // The platform's front end answers some failures itself, with an HTML body.
  const error = errorResponseSchema.safeParse(response.data).data?.error;
  return new HttpError(response.status, error?.code ?? 'unknown', error?.message ?? message);
}
