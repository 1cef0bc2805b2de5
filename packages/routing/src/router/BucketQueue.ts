import { NO_INDEX } from './StopLabels';

/** A bucket of times spans 32 seconds. */
const TIME_KEY_SHIFT = 5;
/** About 36 hours of times. A higher key counts as this one. */
const MAX_KEY = 4095;
const NODE_LENGTH = 2;
const INITIAL_NODE_COUNT = 512;

/**
 * Dial's queue for small integer keys. Push and pop take constant time, and the searches that use
 * it correct labels, so they do not need the exact order of a binary heap.
 */
export class BucketQueue {
  /** The key of the latest popped item. */
  currentKey = 0;
  /** By key: the offset in `nodes` of the bucket's newest node, or 0. */
  private readonly headByKey = new Int32Array(MAX_KEY + 1);
  /** Linked lists. A node is an item, then the offset of the next node. */
  private nodes = new Int32Array(INITIAL_NODE_COUNT * NODE_LENGTH);
  private lastNode = 0;

  clearItems(): void {
    this.headByKey.fill(0);
    this.currentKey = 0;
    this.lastNode = 0;
  }

  /** A key below `currentKey` counts as `currentKey`. */
  pushItem(item: number, key: number): void {
    const bucketKey = Math.min(Math.max(key, this.currentKey), MAX_KEY);
    const node = this.lastNode + NODE_LENGTH;
    if (node === this.nodes.length) this.growNodes();
    this.nodes[node] = item;
    this.nodes[node + 1] = this.headByKey[bucketKey]!;
    this.headByKey[bucketKey] = node;
    this.lastNode = node;
  }

  /** Returns the newest item with the lowest key, or `NO_INDEX` if no key is at most `maxKey`. */
  popItem(maxKey: number): number {
    const { headByKey, nodes } = this;
    for (; this.currentKey <= Math.min(maxKey, MAX_KEY); this.currentKey++) {
      const node = headByKey[this.currentKey]!;
      if (node === 0) continue;
      headByKey[this.currentKey] = nodes[node + 1]!;
      return nodes[node]!;
    }
    return NO_INDEX;
  }

  private growNodes(): void {
    const nodes = new Int32Array(this.nodes.length * 2);
    nodes.set(this.nodes);
    this.nodes = nodes;
  }
}

export function getTimeKey(seconds: number): number {
  return seconds >> TIME_KEY_SHIFT;
}

/** The earliest time that has the key. */
export function getKeySeconds(key: number): number {
  return key << TIME_KEY_SHIFT;
}
