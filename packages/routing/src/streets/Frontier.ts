import FlatQueue from 'flatqueue';

/** The parent of a state at which a search starts. */
export const NO_PARENT = -1;

/**
 * The labels and priority queue of a best-first search over integer states. One instance serves
 * every search of a graph, so a search costs time in proportion to the states that it reaches.
 */
export class Frontier {
  private readonly costs: Float64Array;
  private readonly parents: Int32Array;
  /** Lowering a cost queues the state again; this flag lets `popState` skip the older entry. */
  private readonly queuedFlags: Uint8Array;
  private readonly queue = new FlatQueue<number>();
  private readonly reachedStates: Uint32Array;
  private reachedCount = 0;

  constructor(stateCount: number) {
    this.costs = new Float64Array(stateCount).fill(Infinity);
    this.parents = new Int32Array(stateCount);
    this.queuedFlags = new Uint8Array(stateCount);
    this.reachedStates = new Uint32Array(stateCount);
  }

  clearLabels(): void {
    for (let index = 0; index < this.reachedCount; index++) {
      this.costs[this.reachedStates[index]!] = Infinity;
    }
    this.reachedCount = 0;
    this.queue.clear();
  }

  getCost(state: number): number {
    return this.costs[state]!;
  }

  getParent(state: number): number {
    return this.parents[state]!;
  }

  /** `cost` must be below `getCost(state)`. `remainingCost` is a lower bound to the target. */
  pushState(state: number, cost: number, parent: number, remainingCost: number): void {
    if (this.costs[state] === Infinity) this.reachedStates[this.reachedCount++] = state;
    this.costs[state] = cost;
    this.parents[state] = parent;
    this.queuedFlags[state] = 1;
    this.queue.push(state, cost + remainingCost);
  }

  /** Returns `undefined` once no queued state can lead to a total below `maxCost`. */
  popState(maxCost: number): number | undefined {
    while (this.queue.length > 0 && this.queue.peekValue()! < maxCost) {
      const state = this.queue.pop()!;
      if (this.queuedFlags[state] === 0) continue;
      this.queuedFlags[state] = 0;
      return state;
    }
    return undefined;
  }
}
