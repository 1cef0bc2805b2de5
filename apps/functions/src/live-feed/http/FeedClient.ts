import { formatLondonIso, MS_PER_MINUTE, MS_PER_SECOND } from '@alight/core';
import { create, type AxiosInstance, type AxiosResponse } from 'axios';

import { FeedError, FeedThrottledError } from '../errors';
import type { FeedSnapshot } from '../LiveFeed';

const DEFAULT_TIMEOUT_MS = 8 * MS_PER_SECOND;
const MAX_RESPONSE_BYTES = 20 * 1024 * 1024;
const RATE_LIMIT_BACKOFF_MS = 30 * MS_PER_SECOND;
const MAX_BACKOFF_MS = 15 * MS_PER_MINUTE;

export interface FeedClientOptions {
  baseUrl: string;
  appKey?: string;
  timeoutMs?: number;
  getNow: () => Date;
}

export class FeedClient {
  private readonly http: AxiosInstance;
  private backoffEndMs = 0;

  constructor(private readonly options: FeedClientOptions) {
    this.http = create({
      baseURL: options.baseUrl,
      params: { app_key: options.appKey || undefined },
      // The feed answers 403 to some libraries' default User-Agent.
      headers: { 'User-Agent': 'Alight/1.0' },
      maxContentLength: MAX_RESPONSE_BYTES,
      validateStatus: null,
    });
  }

  async fetchSnapshot<T>(path: string, parseBody: (body: unknown) => T): Promise<FeedSnapshot<T>> {
    const { getNow, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    if (getNow().getTime() < this.backoffEndMs) {
      throw new FeedThrottledError(`GET ${path} was not sent: backing off after HTTP 429`);
    }

    // Unlike axios's `timeout`, a signal also ends a response whose body arrives slowly.
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await this.http.get<unknown>(path, { signal }).catch((error: Error) => {
      throw new FeedError(
        `GET ${path} failed: ${signal.aborted ? `timeout after ${timeoutMs} ms` : error.message}`,
      );
    });
    if (response.status === 429) throw this.startBackoff(path, response);
    if (response.status !== 200)
      throw new FeedError(`GET ${path} returned HTTP ${response.status}`);

    const ageMs = (Number(response.headers.age) || 0) * MS_PER_SECOND;
    return {
      data: parseBody(response.data),
      updatedAt: formatLondonIso(getNow().getTime() - ageMs),
    };
  }

  /** The feed also answers 429 to a wrong key, which no retry can fix. */
  private startBackoff(path: string, { data, headers }: AxiosResponse<unknown>): FeedError {
    const isKeyInvalid = typeof data === 'string' && /invalid app_key/i.test(data);
    const retryAfterMs = Number(headers['retry-after']) * MS_PER_SECOND || RATE_LIMIT_BACKOFF_MS;
    const backoffMs = isKeyInvalid ? MAX_BACKOFF_MS : Math.min(retryAfterMs, MAX_BACKOFF_MS);
    this.backoffEndMs = this.options.getNow().getTime() + backoffMs;
    return new FeedError(
      `GET ${path} returned HTTP 429: ${isKeyInvalid ? 'appKey is invalid' : 'rate limit exceeded'}`,
    );
  }
}
