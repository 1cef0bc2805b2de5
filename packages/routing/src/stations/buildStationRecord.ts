import { NATIONAL_RAIL_LINE_ID, type StepFreeLevel } from '@alight/core';

import { addPossibleLifts } from './addPossibleLifts';
import { listInterchangeNotes } from './interchangeNotes';
import { computeCostMatrix, hasEntryAndExit } from './pathCosts';
import { getPlatformNode } from './stationGraph';
import type { PlatformRecord, StationRecord } from './stationRecord';

export interface PlatformSource extends Omit<PlatformRecord, 'isStepFree'> {
  /** False where the absence of a step-free path means that none was surveyed. */
  isAccessKnown: boolean;
}

export interface StationSource extends Omit<
  StationRecord,
  'stepFreeLevel' | 'interchangeNotes' | 'costs' | 'platforms'
> {
  platforms: PlatformSource[];
  /** National Rail's step-free category. */
  category: 'A' | 'B' | 'C' | null;
}

/** Derives everything that needs a search, so that loading the network needs none. */
export function buildStationRecord({ category, ...source }: StationSource): StationRecord {
  const layout = addPossibleLifts(source);
  const costs = {
    unrestricted: computeCostMatrix(layout, { profile: 'unrestricted' }),
    noStairs: computeCostMatrix(layout, { profile: 'noStairs' }),
    noEscalators: computeCostMatrix(layout, { profile: 'noEscalators' }),
    stepFree: computeCostMatrix(layout, { profile: 'stepFree' }),
  };

  const platforms = source.platforms.map(({ isAccessKnown, ...platform }) => {
    const hasPath = hasEntryAndExit(
      costs.stepFree,
      getPlatformNode(layout.stopIds.indexOf(platform.stopId)),
    );
    return { ...platform, isStepFree: hasPath || isAccessKnown ? hasPath : null };
  });

  const isPartialByCategory = !source.hasLiftStatus && category === 'B';
  return {
    ...source,
    layout,
    platforms,
    costs,
    stepFreeLevel: isPartialByCategory ? 'partial' : getStepFreeLevel(platforms),
    interchangeNotes: listInterchangeNotes({ platforms, layout, costs }),
  };
}

/**
 * Counts National Rail platforms only where there is no other kind. The map shows this level on
 * TfL's lines, where Charing Cross's level main-line platforms would promise a Tube that has stairs.
 */
function getStepFreeLevel(platforms: PlatformRecord[]): StepFreeLevel {
  const mappedPlatforms = platforms.filter(({ lineIds }) =>
    lineIds.some((lineId) => lineId !== NATIONAL_RAIL_LINE_ID),
  );
  const countedPlatforms = mappedPlatforms.length > 0 ? mappedPlatforms : platforms;
  if (!countedPlatforms.some(({ isStepFree }) => isStepFree)) return 'none';
  return countedPlatforms.every(({ isStepFree }) => isStepFree) ? 'full' : 'partial';
}
