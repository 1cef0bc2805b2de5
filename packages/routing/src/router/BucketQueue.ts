import { NO_INDEX } from './StopLabels';

/**
 * Dial's queue for small integer keys. Push and pop take constant time, and the searches that use
 * it correct labels, so they do not need the exact order of a binary heap.
 */
export class BucketQueue {
  /** The key of the latest popped item. */
  currentKey = 0;
  private readonly buckets: number[][] = [];
  private position = 0;

  /** A key below `currentKey` counts as `currentKey`. */
  pushItem(item: number, key: number): void {
    const bucketIndex = Math.max(key, this.currentKey);
    while (this.buckets.length <= bucketIndex) this.buckets.push([]);
    this.buckets[bucketIndex]!.push(item);
  }

  /** Returns the oldest item with the lowest key, or `NO_INDEX` if no key is at most `maxKey`. */
  popItem(maxKey: number): number {
    while (this.currentKey < this.buckets.length && this.currentKey <= maxKey) {
      const bucket = this.buckets[this.currentKey]!;
      if (this.position < bucket.length) return bucket[this.position++]!;
      this.currentKey++;
      this.position = 0;
    }
    return NO_INDEX;
  }
}

/** The key of a time, in buckets of 64 seconds. */
export function getTimeKey(seconds: number): number {
  return seconds >> 6;
}
