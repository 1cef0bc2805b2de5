import { isRideLeg, type Journey, type JourneyLabel, type LegDisruption } from '@alight/core';

import { LIFT_ICON, STEP_FREE_ICON } from '../../../components/accessIcons';
import type { Tone } from '../../../theme';
import type { IconName } from '../../../ui';
import {
  findWorstDisruption,
  formatDisruptionTitle,
  getDisruptionAppearance,
  listDisruptions,
} from './disruptions';

export interface JourneyPill {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

const ADJUSTED_PILL: JourneyPill = { label: 'Adjusted for access', tone: 'warning' };

const MAX_LABEL_COUNT = 2;
const MAX_PILL_COUNT = 4;

const LABEL_PILLS: Record<JourneyLabel, JourneyPill> = {
  fastest: { label: 'Fastest', tone: 'success' },
  cheapest: { label: 'Cheapest', tone: 'success' },
  avoidsDisruption: { label: 'Avoids major disruption', tone: 'success' },
  fewestLifts: { label: 'Fewest lifts' },
  fewestChanges: { label: 'Fewest changes' },
  leastWalking: { label: 'Least walking' },
};

export function findAccessPill({
  stepFree,
  needsRamp,
  access,
  legs,
}: Journey): JourneyPill | undefined {
  const tone = 'primary';
  if (stepFree !== 'none' && !legs.some(isRideLeg))
    return { label: 'Step-free', icon: STEP_FREE_ICON, tone };
  if (stepFree === 'vehicle') {
    return {
      label: needsRamp ? 'Step-free with ramp' : 'Step-free to vehicle',
      icon: STEP_FREE_ICON,
      tone,
    };
  }
  if (stepFree === 'platform') return { label: 'Step-free to platform', icon: LIFT_ICON, tone };
  if (access.includes('noStairs')) return { label: 'No stairs', icon: 'check', tone };
  if (access.includes('noEscalators')) return { label: 'No escalators', icon: 'check', tone };
  return undefined;
}

function formatDisruptionLabel(disruption: LegDisruption): string {
  return {
    lift: 'Lift out on route',
    station: 'Station disrupted',
    line: formatDisruptionTitle(disruption),
  }[disruption.kind];
}

/** Ignores station notices that block nothing: most are routine, and their legs show them. */
export function findDisruptionPill(disruptions: LegDisruption[]): JourneyPill | undefined {
  const worst = findWorstDisruption(
    disruptions.filter(({ kind, isBlocking }) => kind !== 'station' || isBlocking),
  );
  return worst && { label: formatDisruptionLabel(worst), ...getDisruptionAppearance(worst) };
}

export function listAccessPills(journey: Journey): JourneyPill[] {
  return [findAccessPill(journey), journey.isAdjustedForAccess ? ADJUSTED_PILL : undefined].filter(
    (pill) => pill !== undefined,
  );
}

/** Access first, then warnings, then what the journey is best at. */
export function listJourneyPills(journey: Journey): JourneyPill[] {
  return [
    ...listAccessPills(journey),
    findDisruptionPill(listDisruptions(journey.legs)),
    ...journey.labels.slice(0, MAX_LABEL_COUNT).map((label) => LABEL_PILLS[label]),
  ]
    .filter((pill) => pill !== undefined)
    .slice(0, MAX_PILL_COUNT);
}
