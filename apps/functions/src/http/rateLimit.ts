import { RateLimiter } from 'limiter';
import { LRUCache } from 'lru-cache';

import { RateLimitError } from './errors';

const MAX_TRACKED_CALLER_COUNT = 10_000;

/** Returns a function that counts one request by callerId. Each instance counts separately. */
export function createRateLimit(requestsPerMinute: number): (callerId: string) => void {
  const limiters = new LRUCache<string, RateLimiter>({
    max: MAX_TRACKED_CALLER_COUNT,
    memoMethod: () => new RateLimiter({ tokensPerInterval: requestsPerMinute, interval: 'minute' }),
  });
  return (callerId) => {
    if (!limiters.memo(callerId).tryRemoveTokens(1)) {
      throw new RateLimitError(`caller exceeded ${requestsPerMinute} requests per minute`);
    }
  };
}
