import {
  describeLineStatus,
  formatLineName,
  formatLondonIso,
  getEpochMs,
  getSeverityRule,
  isRideLeg,
  listLegDisruptions,
  type AccessOption,
  type Journey,
  type LegDisruption,
  type NetworkStatus,
  type RouteLeg,
  type RouteRide,
} from '@alight/core';

import { LIFT_ICON } from '../../../components/accessIcons';
import { SEVERITY_ICONS } from '../../../components/severityIcons';
import type { Tone } from '../../../theme';
import type { IconName } from '../../../ui';

const TONES_WORST_FIRST: Tone[] = ['error', 'warning', 'neutral'];

export function getDisruptionAppearance({ kind, isBlocking, severity }: LegDisruption): {
  tone: Tone;
  icon: IconName;
} {
  if (kind === 'lift') return { tone: isBlocking ? 'error' : 'warning', icon: LIFT_ICON };
  if (isBlocking) return { tone: 'error', icon: 'alert-triangle' };
  if (kind === 'station') return { tone: 'neutral', icon: 'info' };
  // The mode changes a severity's rank, but not its tone.
  const { tone, level } = getSeverityRule(severity, 'tube');
  return { tone, icon: SEVERITY_ICONS[level] };
}

export function formatDisruptionTitle({ severity, title }: LegDisruption): string {
  return describeLineStatus({ severity, statusText: title });
}

export function findWorstDisruption(disruptions: LegDisruption[]): LegDisruption | undefined {
  const getRank = (disruption: LegDisruption) =>
    disruption.isBlocking
      ? -1
      : TONES_WORST_FIRST.indexOf(getDisruptionAppearance(disruption).tone);
  return [...disruptions].sort((first, second) => getRank(first) - getRank(second))[0];
}

/** True if the journey was planned for, or is labelled with, access that a lift fault could remove. */
export function needsLiftStatus({ access, stepFree, liftCount }: Journey): boolean {
  return access.length > 0 || (stepFree !== 'none' && liftCount > 0);
}

/** Replaces the disruptions stored on each ride with those that `status` reports. */
export function applyStatus<StoredLeg extends RouteLeg>(
  legs: StoredLeg[],
  access: AccessOption[],
  status: NetworkStatus,
  overrunMs = 0,
): StoredLeg[] {
  function getChanges(leg: RouteLeg) {
    if (!isRideLeg(leg)) return {};
    const arriveAt = formatLondonIso(getEpochMs(leg.arriveAt) + overrunMs);
    return { disruptions: listLegDisruptions({ ...leg, arriveAt }, access, status) };
  }
  return legs.map((leg) => ({ ...leg, ...getChanges(leg) }));
}

export function listDisruptions(legs: RouteLeg[]): LegDisruption[] {
  return legs.filter(isRideLeg).flatMap((ride) => ride.disruptions);
}

export function listBlockingDisruptions(legs: RouteLeg[]): LegDisruption[] {
  return listDisruptions(legs).filter((disruption) => disruption.isBlocking);
}

/** True if a lift outage affects `ride` at its alighting station. */
export function hasAlightingLiftOutage({ disruptions, toId }: RouteRide): boolean {
  return disruptions.some(({ kind, stationId }) => kind === 'lift' && stationId === toId);
}

/** The label of a link to the lift fallbacks of `ride`. */
export function formatFallbackLabel(ride: RouteRide, locationText = `at ${ride.toName}`): string {
  return hasAlightingLiftOutage(ride)
    ? `A lift is out ${locationText}`
    : `If a lift is out ${locationText}`;
}

/** One sentence for each distinct disruption. `legs` supplies the name of a disrupted line. */
export function formatBlockingCauses(disruptions: LegDisruption[], legs: RouteLeg[]): string {
  function formatCause(disruption: LegDisruption): string {
    const { kind, title } = disruption;
    const ride = legs.filter(isRideLeg).find((leg) => leg.disruptions.includes(disruption));
    if (kind === 'line' && ride) return `${formatLineName(ride.lineId)}: ${title}.`;
    return kind === 'station' ? `You can't use ${title} at this time.` : `${title}.`;
  }
  return [...new Set(disruptions.map(formatCause))].join(' ');
}
