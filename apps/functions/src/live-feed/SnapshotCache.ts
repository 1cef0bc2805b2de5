import { setTimeout } from 'node:timers/promises';

import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';

import { FeedThrottledError } from './errors';
import type { CachePolicy, FeedSnapshot } from './LiveFeed';

/** Over twice the 160 stops that a key's rate limit can keep refreshed. */
const MAX_ENTRY_COUNT = 400;

interface CacheEntry<T> {
  /** The last successful read. */
  snapshot?: FeedSnapshot<T>;
  refreshStartedAtMs: number;
  refresh?: Promise<void>;
}

/** Shares one upstream read among concurrent callers, and keeps the last good one on failure. */
export class SnapshotCache<T> {
  private readonly entries = new LRUCache<string, CacheEntry<T>>({ max: MAX_ENTRY_COUNT });

  constructor(private readonly getNow: () => Date) {}

  async findSnapshot(
    key: string,
    policy: CachePolicy,
    fetchSnapshot: () => Promise<FeedSnapshot<T>>,
  ): Promise<FeedSnapshot<T> | undefined> {
    const entry = this.entries.get(key) ?? { refreshStartedAtMs: -Infinity };
    this.entries.set(key, entry);

    const nowMs = this.getNow().getTime();
    // The absolute value keeps a clock that steps backwards from suspending refreshes.
    if (Math.abs(nowMs - entry.refreshStartedAtMs) >= policy.refreshIntervalMs) {
      entry.refreshStartedAtMs = nowMs;
      entry.refresh = Promise.race([
        refreshEntry(entry, key, fetchSnapshot),
        setTimeout(policy.maxWaitMs, undefined, { ref: false }),
      ]);
    }
    await entry.refresh;
    return entry.snapshot;
  }
}

async function refreshEntry<T>(
  entry: CacheEntry<T>,
  key: string,
  fetchSnapshot: () => Promise<FeedSnapshot<T>>,
): Promise<void> {
  try {
    entry.snapshot = await fetchSnapshot();
  } catch (error) {
    // Throttling affects every stop at once, and would flood the log at a higher level.
    const writeLog = error instanceof FeedThrottledError ? logger.debug : logger.warn;
    writeLog('live feed read failed', { key, cause: String(error) });
  }
}
