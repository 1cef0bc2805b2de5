import type { CycleProfile } from '@alight/core';

import { isTrafficFree, type WayAttributes, type WayClass } from './Ways';

/** 16 km/h, stops included. A cost of 1 is one metre at this speed with no traffic. */
const CYCLING_METERS_PER_SECOND = 16 / 3.6;
/** Paths are shared with pedestrians, and often unpaved or gated. */
const SHARED_PATH_METERS_PER_SECOND = 13 / 3.6;
const PUSHING_METERS_PER_SECOND = 1.2;
const CARRYING_METERS_PER_SECOND = 0.4;

interface ProfileWeights {
  /** Scales `TRAFFIC_STRESS`. */
  stressWeight: number;
  /** Applies to every way that is not on a signed cycle route. */
  unsignedFactor: number;
  /** Keeps a route from zigzagging through side streets to save a few metres. */
  turnCost: number;
}

export const PROFILE_WEIGHTS: Record<CycleProfile, ProfileWeights> = {
  quietest: { stressWeight: 3, unsignedFactor: 1.2, turnCost: 60 },
  balanced: { stressWeight: 0.7, unsignedFactor: 1.15, turnCost: 50 },
  fastest: { stressWeight: 0.08, unsignedFactor: 1, turnCost: 30 },
};

/** Relative to a primary road with no cycle facility. */
const TRAFFIC_STRESS: Record<WayClass, number> = {
  motorway: 2,
  trunk: 2,
  primary: 1,
  secondary: 0.7,
  tertiary: 0.45,
  street: 0.1,
  service: 0.1,
  cycleway: 0,
  path: 0,
  footway: 0,
  steps: 0,
};
/** A one-way trunk road is a carriageway of a road such as the North Circular. */
const DUAL_CARRIAGEWAY_STRESS = 6;
const FACILITY_STRESS_FACTORS = { lane: 0.7, track: 0.3 };

/** Off a signed route, ways of these classes are often private, gated or unsurfaced. */
const UNRELIABLE_CLASSES: WayClass[] = ['service', 'path'];
const UNRELIABLE_FACTOR = 2.5;

/** `attributes` is `null` off the graph. */
export function getCyclingMetersPerSecond(attributes: WayAttributes | null): number {
  if (!attributes) return CYCLING_METERS_PER_SECOND;
  if (attributes.wayClass === 'steps') return CARRYING_METERS_PER_SECOND;
  if (attributes.cycleAccess === 'push') return PUSHING_METERS_PER_SECOND;
  const isSharedPath = isTrafficFree(attributes) && attributes.wayClass !== 'cycleway';
  return isSharedPath ? SHARED_PATH_METERS_PER_SECOND : CYCLING_METERS_PER_SECOND;
}

export function convertSecondsToCycleCost(durationSeconds: number): number {
  return durationSeconds * CYCLING_METERS_PER_SECOND;
}

export function getCycleCostPerMeter(attributes: WayAttributes, profile: CycleProfile): number {
  const { wayClass, isSignedRoute } = attributes;
  const { stressWeight, unsignedFactor } = PROFILE_WEIGHTS[profile];
  const timeCost = convertSecondsToCycleCost(1 / getCyclingMetersPerSecond(attributes));
  const cost = timeCost + stressWeight * getTrafficStress(attributes);
  if (isSignedRoute) return cost;
  return cost * unsignedFactor * (UNRELIABLE_CLASSES.includes(wayClass) ? UNRELIABLE_FACTOR : 1);
}

function getTrafficStress({ wayClass, cycleFacility, cycleAccess }: WayAttributes): number {
  if (cycleFacility) return TRAFFIC_STRESS[wayClass] * FACILITY_STRESS_FACTORS[cycleFacility];
  const isDualCarriageway = wayClass === 'trunk' && cycleAccess === 'forward';
  return isDualCarriageway ? DUAL_CARRIAGEWAY_STRESS : TRAFFIC_STRESS[wayClass];
}
