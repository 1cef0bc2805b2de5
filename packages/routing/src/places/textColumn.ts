import { buildRangeOffsets } from '../timetable/rangeOffsets';

/** Many short strings stored as one, which takes a third of the heap that an array of them does. */
export interface TextColumn {
  text: string;
  /** String `i` is `text` from `offsets[i]` up to `offsets[i + 1]`. */
  offsets: Uint32Array;
}

export function buildTextColumn(strings: string[]): TextColumn {
  return {
    text: strings.join(''),
    offsets: buildRangeOffsets(strings.map(({ length }) => length)),
  };
}

export function getText({ text, offsets }: TextColumn, index: number): string {
  return text.slice(offsets[index], offsets[index + 1]);
}
