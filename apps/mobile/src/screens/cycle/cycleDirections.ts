import {
  formatDistance,
  formatLondonTime,
  isRideLeg,
  type CycleRoute,
  type DirectionStep,
  type LatLon,
  type RideLeg,
  type WayKind,
} from '@alight/core';

import { joinDetails } from '../../components/joinParts';
import { MANEUVER_ICONS } from '../../components/maneuverIcons';
import type { IconName } from '../../ui';

export interface CycleDirection {
  icon: IconName;
  title: string;
  subtitle?: string;
  warning?: string;
  point: LatLon | undefined;
}

const WAY_KIND_NAMES: Record<WayKind, string | undefined> = {
  mainRoad: 'Main road',
  street: undefined,
  cycleTrack: 'Cycle track',
  path: 'Path',
  steps: 'Steps',
  footTunnel: 'Foot tunnel',
  unmapped: undefined,
};

function describeStep(step: DirectionStep): CycleDirection {
  return {
    icon: step.isDismounted ? 'walk' : MANEUVER_ICONS[step.maneuver],
    title: step.instruction,
    subtitle: joinDetails([formatDistance(step.distanceMeters), WAY_KIND_NAMES[step.wayKind]]),
    point: step.start,
  };
}

export function describeShuttle(leg: RideLeg, isApproximate: boolean): CycleDirection {
  const clockTime = `Leaves ${isApproximate ? 'about ' : ''}${formatLondonTime(leg.departAt)}`;
  const departure = leg.headwayMin === null ? clockTime : `Every ${leg.headwayMin} min`;
  return {
    icon: 'bus',
    title: 'Cycle shuttle under the river',
    subtitle: `${departure} from ${leg.fromName} · ${leg.durationMin} min ride`,
    warning: leg.disruptions[0]?.title,
    point: leg.path[0],
  };
}

export function listCycleDirections({ legs, isApproximate }: CycleRoute): CycleDirection[] {
  return [
    ...legs.flatMap((leg) =>
      isRideLeg(leg) ? describeShuttle(leg, isApproximate) : leg.steps.map(describeStep),
    ),
    ...legs.slice(-1).map(({ toName, path }): CycleDirection => ({
      icon: 'flag',
      title: `Arrive at ${toName}`,
      point: path.at(-1),
    })),
  ];
}
