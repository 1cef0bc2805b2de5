/** Returns a copy of `ids` with `movedId` at `toIndex`. */
export function moveId(ids: readonly string[], movedId: string, toIndex: number): string[] {
  'worklet';
  const reorderedIds = ids.filter((id) => id !== movedId);
  reorderedIds.splice(toIndex, 0, movedId);
  return reorderedIds;
}
