/** A set of the integers below `capacity` that allocates nothing after construction. */
export class IndexSet {
  size = 0;
  private readonly members: Uint32Array;
  private readonly isMember: Uint8Array;

  constructor(capacity: number) {
    this.members = new Uint32Array(capacity);
    this.isMember = new Uint8Array(capacity);
  }

  has(index: number): boolean {
    return this.isMember[index] === 1;
  }

  add(index: number): void {
    if (this.has(index)) return;
    this.isMember[index] = 1;
    this.members[this.size++] = index;
  }

  /** `position` counts in insertion order. */
  getMember(position: number): number {
    return this.members[position]!;
  }

  clear(): void {
    this.isMember.fill(0);
    this.size = 0;
  }
}
