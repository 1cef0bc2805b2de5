import { NO_INDEX } from './StopLabels';

/** A bucket of times spans 64 seconds. */
const TIME_KEY_SHIFT = 6;

/**
 * Dial's queue for small integer keys. Push and pop take constant time, and the searches that use
 * it correct labels, so they do not need the exact order of a binary heap.
 */
export class BucketQueue {
  /** The key of the latest popped item. */
  currentKey = 0;
  /** The buckets keep their storage between searches, so `itemCounts` has their lengths. */
  private readonly buckets: number[][] = [];
  private readonly itemCounts: number[] = [];
  private position = 0;

  clearItems(): void {
    this.itemCounts.fill(0);
    this.currentKey = 0;
    this.position = 0;
  }

  /** A key below `currentKey` counts as `currentKey`. */
  pushItem(item: number, key: number): void {
    const { buckets, itemCounts } = this;
    const bucketIndex = Math.max(key, this.currentKey);
    while (buckets.length <= bucketIndex) {
      buckets.push([]);
      itemCounts.push(0);
    }
    buckets[bucketIndex]![itemCounts[bucketIndex]!++] = item;
  }

  /** Returns the oldest item with the lowest key, or `NO_INDEX` if no key is at most `maxKey`. */
  popItem(maxKey: number): number {
    while (this.currentKey < this.buckets.length && this.currentKey <= maxKey) {
      if (this.position < this.itemCounts[this.currentKey]!)
        return this.buckets[this.currentKey]![this.position++]!;
      this.currentKey++;
      this.position = 0;
    }
    return NO_INDEX;
  }
}

export function getTimeKey(seconds: number): number {
  return seconds >> TIME_KEY_SHIFT;
}

/** The earliest time that has the key. */
export function getKeySeconds(key: number): number {
  return key << TIME_KEY_SHIFT;
}
