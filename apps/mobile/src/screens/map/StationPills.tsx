import { isStepFreeAccessSuspended, type StationSummary } from '@alight/core';

import { LIFT_ICON, STEP_FREE_ICON } from '../../components/accessIcons';
import { ArrivalSourcePill } from '../../components/arrivals/ArrivalSourcePill';
import { LineBadge } from '../../components/LineBadge';
import { BUSYNESS_LABELS, getStepFreeLabel } from '../../components/station/stationLabels';
import {
  getBusyness,
  useStationInfo,
  type StationInfo,
} from '../../components/station/useStationInfo';
import { useArrivals } from '../../queries/useArrivals';
import { Pill, WrapRow } from '../../ui';

interface StationPillsProps {
  station: StationSummary;
  isStationClosed: boolean;
}

export function StationPills({ station, isStationClosed }: StationPillsProps) {
  const { info, query } = useStationInfo(station);
  const { arrivals, isLive, isStale, query: arrivalsQuery } = useArrivals(station.id);
  const { isBusynessLive } = info.station;
  const busyness = getBusyness(info);
  const busynessLabel = BUSYNESS_LABELS[busyness];
  const isLiftStatusUnknown =
    station.stepFreeLevel !== 'none' && !info.liftStatusUpdatedAt && !query.isLoading;

  return (
    <WrapRow gap={6}>
      {/* Departures name their lines. */}
      {arrivals.length === 0 &&
        (isStationClosed || !arrivalsQuery.isLoading) &&
        station.lineIds.map((lineId) => <LineBadge key={lineId} lineId={lineId} />)}
      {arrivals.length > 0 && !(isLive && isStale) && <ArrivalSourcePill isLive={isLive} />}
      <StepFreePill info={info} />
      {isLiftStatusUnknown && info.liftOutages.length === 0 && (
        <Pill icon="help-circle" label="Lift status not available" />
      )}
      {busyness !== 'unknown' && (
        <Pill
          icon="users"
          label={isBusynessLive ? `${busynessLabel} now` : `Usually ${busynessLabel.toLowerCase()}`}
        />
      )}
    </WrapRow>
  );
}

function StepFreePill({
  info: { station, platforms, notices, liftOutages },
}: {
  info: StationInfo;
}) {
  const label = getStepFreeLabel(station.stepFreeLevel, platforms);
  if (station.stepFreeLevel === 'none') return <Pill icon="stairs" label={label} />;
  if (notices.some(isStepFreeAccessSuspended))
    return <Pill tone="warning" icon="alert-triangle" label="Not step-free now" />;
  if (liftOutages.length > 0) return <Pill tone="warning" icon={LIFT_ICON} label="Lift out" />;
  return <Pill tone="primary" icon={STEP_FREE_ICON} label={label} />;
}
