/** Returns the start of each range and a final sentinel: `[2, 3]` gives `[0, 2, 5]`. */
export function buildRangeOffsets(rangeLengths: number[]): Uint32Array {
  const offsets = new Uint32Array(rangeLengths.length + 1);
  rangeLengths.forEach((length, index) => {
    offsets[index + 1] = offsets[index]! + length;
  });
  return offsets;
}

/** A counting sort: the indexes at which `keys` holds `k` fill the range `k` of `indexes`, in order. */
export function groupIndexesByKey(keys: number[] | Uint16Array, keyCount: number) {
  const counts = new Array<number>(keyCount).fill(0);
  for (const key of keys) counts[key]!++;
  const offsets = buildRangeOffsets(counts);
  const nextOffsets = offsets.slice();
  const indexes = new Uint32Array(keys.length);
  keys.forEach((key, index) => {
    indexes[nextOffsets[key]!++] = index;
  });
  return { offsets, indexes };
}
