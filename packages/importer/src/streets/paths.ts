import {
  getPositionKey,
  measureLength,
  projectLatLon,
  unprojectToLatLon,
  type LatLon,
} from '@alight/routing';
import simplify from 'simplify-js';

export function measurePathMeters(path: LatLon[]): number {
  return measureLength(path.map(projectLatLon));
}

export function simplifyPath(path: LatLon[], toleranceMeters: number): LatLon[] {
  return simplify(path.map(projectLatLon), toleranceMeters, true).map(unprojectToLatLon);
}

/** Cuts `path` wherever the label changes. `segmentLabels[i]` is for the segment from point `i`. */
export function splitPath<Label>(
  path: LatLon[],
  segmentLabels: Label[],
): { label: Label; path: LatLon[] }[] {
  const parts: { label: Label; path: LatLon[] }[] = [];
  segmentLabels.forEach((label, index) => {
    if (index === 0 || label !== segmentLabels[index - 1])
      parts.push({ label, path: [path[index]!] });
    parts.at(-1)!.path.push(path[index + 1]!);
  });
  return parts;
}

/** Joins paths that meet end to end into as few as a greedy walk finds. */
export function joinPaths(paths: LatLon[][], { canReverse }: { canReverse: boolean }): LatLon[][] {
  const pathsByEndKey = new Map<number, LatLon[][]>();
  for (const path of paths) {
    for (const key of [getPositionKey(path[0]!), getPositionKey(path.at(-1)!)]) {
      pathsByEndKey.set(key, [...(pathsByEndKey.get(key) ?? []), path]);
    }
  }
  const unusedPaths = new Set(paths);

  function extendChain(chain: LatLon[], isChainReversed: boolean): LatLon[] {
    for (;;) {
      const key = getPositionKey(chain.at(-1)!);
      const needsReversing = (path: LatLon[]) => getPositionKey(path[0]!) !== key;
      const nextPath = pathsByEndKey
        .get(key)!
        .find(
          (path) =>
            unusedPaths.has(path) && (canReverse || needsReversing(path) === isChainReversed),
        );
      if (!nextPath) return chain;
      unusedPaths.delete(nextPath);
      chain.push(...(needsReversing(nextPath) ? [...nextPath].reverse() : nextPath).slice(1));
    }
  }

  const chains: LatLon[][] = [];
  for (const path of unusedPaths) {
    unusedPaths.delete(path);
    const forwardChain = extendChain([...path], false);
    chains.push(extendChain(forwardChain.reverse(), true).reverse());
  }
  return chains;
}
