import { formatStationZones, type StationSummary } from '@alight/core';
import { useState } from 'react';

import { groupByPlatform } from '../../components/arrivals/arrivalGroups';
import { FavouriteButton } from '../../components/FavouriteButton';
import { joinDetails } from '../../components/joinParts';
import { LineBadge } from '../../components/LineBadge';
import { PlanActions } from '../../components/PlanActions';
import { getStepFreeLabel } from '../../components/station/stationLabels';
import { countAccessFaults, useStationInfo } from '../../components/station/useStationInfo';
import { findStation } from '../../data/stations';
import type { ScreenProps } from '../../navigation/types';
import { useArrivals } from '../../queries/useArrivals';
import { useTheme } from '../../theme';
import { Button, Section, SegmentedControl, WrapRow } from '../../ui';
import { AccessPanel } from './AccessPanel';
import { ArrivalsFallback } from './ArrivalsFallback';
import { ArrivalsSummary } from './ArrivalsSummary';
import { BusStopsOutside } from './BusStopsOutside';
import { DetailFreshness } from './DetailFreshness';
import { FacilitiesPanel } from './FacilitiesPanel';
import { FacilityTiles } from './FacilityTiles';
import { LineFilter } from './LineFilter';
import { PlatformArrivals } from './PlatformArrivals';
import { StationWarnings } from './StationWarnings';
import { StopLayout } from './StopLayout';
import { StopNotFound } from './StopNotFound';

type Panel = 'arrivals' | 'access' | 'facilities';
const PANEL_OPTIONS: { value: Panel; label: string }[] = [
  { value: 'arrivals', label: 'Arrivals' },
  { value: 'access', label: 'Access' },
  { value: 'facilities', label: 'Facilities' },
];

const COLLAPSED_ROW_COUNT = 3;
const MIN_FILTERED_LINE_COUNT = 4;

export function StationScreen({ route }: ScreenProps<'Station'>) {
  const station = findStation(route.params.stationId);
  return station ? (
    <StationContent key={station.id} station={station} />
  ) : (
    <StopNotFound noun="station" />
  );
}

function StationContent({ station }: { station: StationSummary }) {
  const { id, name, lineIds } = station;
  const { info, query } = useStationInfo(station);
  const state = useArrivals(id);
  const { isLargeText, isNarrow } = useTheme();
  const [panel, setPanel] = useState<Panel>('arrivals');
  const [selectedLineId, setSelectedLineId] = useState<string>();
  const [maxRowCount, setMaxRowCount] = useState(COLLAPSED_ROW_COUNT);

  const zonesLabel = formatStationZones(station.zones);
  const hasSteps = info.platforms.some(({ isStepFree }) => !isStepFree);
  const isAccessConfirmed = info.liftStatusUpdatedAt !== null && countAccessFaults(info) === 0;
  const accessLabel =
    (hasSteps || isAccessConfirmed) && getStepFreeLabel(station.stepFreeLevel, info.platforms);
  const groups = groupByPlatform(
    state.arrivals.filter(({ lineId }) => !selectedLineId || lineId === selectedLineId),
  );
  const alertStop = { ...state, name };
  // At large text sizes, a hub's badges would fill the first screen, so they follow the departures.
  const lineBadges = (
    <WrapRow gap={6}>
      {lineIds.map((lineId) => (
        <LineBadge key={lineId} lineId={lineId} />
      ))}
    </WrapRow>
  );

  return (
    <StopLayout
      title={name}
      subtitle={joinDetails([zonesLabel, accessLabel])}
      headerTrailing={
        <FavouriteButton
          favourite={{ id, type: 'station', name, description: zonesLabel ?? 'Station' }}
        />
      }
      actions={<PlanActions location={station} />}
      onRefresh={() => Promise.all([state.query.refetch(), query.refetch()])}
      beforeList={
        <>
          {!isLargeText && lineBadges}
          {/* On a small screen the tiles would displace the departures. Facilities repeats them. */}
          {!isNarrow && <FacilityTiles info={info} isLoading={query.isLoading} />}
          <SegmentedControl
            role="tab"
            accessibilityLabel="Station information"
            options={PANEL_OPTIONS}
            value={panel}
            onChange={setPanel}
          />
          {panel !== 'arrivals' && <DetailFreshness query={query} />}
          {panel !== 'facilities' && (
            <StationWarnings
              info={info}
              onShowAccess={panel === 'arrivals' ? () => setPanel('access') : undefined}
            />
          )}
          {panel === 'arrivals' && (
            <>
              <ArrivalsSummary state={state} />
              {lineIds.length >= MIN_FILTERED_LINE_COUNT && state.arrivals.length > 0 && (
                <LineFilter
                  lineIds={lineIds}
                  selectedLineId={selectedLineId}
                  onChange={setSelectedLineId}
                />
              )}
            </>
          )}
        </>
      }
      groups={panel === 'arrivals' ? groups : []}
      renderGroup={(group) => (
        <PlatformArrivals group={group} stop={alertStop} maxRowCount={maxRowCount} />
      )}
      afterList={
        <>
          {panel === 'arrivals' && (
            <>
              {groups.length === 0 && <ArrivalsFallback state={state} rowCount={5} />}
              {groups.some(({ arrivals }) => arrivals.length > maxRowCount) && (
                <Button
                  variant="text"
                  label="Show later departures"
                  onPress={() => setMaxRowCount(Infinity)}
                />
              )}
              {isLargeText && <Section title="Lines">{lineBadges}</Section>}
              <BusStopsOutside busStops={info.busStops} />
            </>
          )}
          {panel === 'access' && <AccessPanel info={info} isLoading={query.isLoading} />}
          {panel === 'facilities' && <FacilitiesPanel info={info} isLoading={query.isLoading} />}
        </>
      }
    />
  );
}
