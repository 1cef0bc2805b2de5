/** Returns the start of each range and a final sentinel: `[2, 3]` gives `[0, 2, 5]`. */
export function buildRangeOffsets(rangeLengths: number[]): Uint32Array {
  const offsets = new Uint32Array(rangeLengths.length + 1);
  rangeLengths.forEach((length, index) => {
    offsets[index + 1] = offsets[index]! + length;
  });
  return offsets;
}
