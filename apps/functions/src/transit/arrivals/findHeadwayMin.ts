import { MS_PER_MINUTE } from '@alight/core';

/** A longer interval is a break in the service. */
export const MAX_HEADWAY_MS = 75 * MS_PER_MINUTE;

/** Returns the mean interval of `departures`, which are in order of time. */
export function findHeadwayMin(departures: { departAtMs: number }[]): number | undefined {
  const intervalsMs = departures
    .slice(1)
    .map(({ departAtMs }, index) => departAtMs - departures[index]!.departAtMs)
    .filter((intervalMs) => intervalMs <= MAX_HEADWAY_MS);
  if (intervalsMs.length === 0) return undefined;
  const meanIntervalMs =
    intervalsMs.reduce((sum, intervalMs) => sum + intervalMs) / intervalsMs.length;
  return Math.max(1, Math.round(meanIntervalMs / MS_PER_MINUTE));
}
