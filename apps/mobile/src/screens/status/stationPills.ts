import { isPeriodInForce, type Instant, type NetworkStatus } from '@alight/core';

import { LIFT_ICON } from '../../components/accessIcons';
import type { Tone } from '../../theme';
import type { IconName } from '../../ui';

export interface PillContent {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const CLOSED_PILL: PillContent = { label: 'Closed', tone: 'error', icon: 'x-circle' };
export const NO_STEP_FREE_PILL: PillContent = {
  label: 'Not step-free now',
  tone: 'warning',
  icon: 'stairs',
};
export const LIFT_OUT_PILL: PillContent = {
  label: 'Lift out',
  tone: 'warning',
  icon: LIFT_ICON,
};

/** The station's worst current problem. */
export function findStationPill(
  status: NetworkStatus,
  stationId: string,
  now: Instant,
): PillContent | undefined {
  const isAtStation = (report: { stationId: string }) => report.stationId === stationId;
  if (status.stationClosures.some(isAtStation)) return CLOSED_PILL;
  if (listAccessNotices(status, now).some(isAtStation)) return NO_STEP_FREE_PILL;
  return status.liftOutages.some(isAtStation) ? LIFT_OUT_PILL : undefined;
}

export function listAccessNotices({ stationNotices }: NetworkStatus, now: Instant) {
  return stationNotices.filter(
    (notice) => notice.effect === 'noStepFreeAccess' && isPeriodInForce(notice, now),
  );
}
