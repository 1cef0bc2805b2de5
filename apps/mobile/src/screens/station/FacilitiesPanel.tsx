import type { ToiletFeature } from '@alight/core';

import type { StationInfo } from '../../components/station/useStationInfo';
import { radius } from '../../theme';
import { ListRow, RowGroup, Skeleton, SkeletonGroup } from '../../ui';
import { BusynessChart } from './BusynessChart';

const TOILET_FEATURE_LABELS: Record<ToiletFeature, string> = {
  accessible: 'Accessible',
  changingPlaces: 'Changing Places',
  babyChanging: 'Baby changing',
  radarKey: 'Radar key needed',
  insideGates: 'Inside the gates',
  outsideGates: 'Outside the gates',
  feeCharged: 'A fee may apply',
};

export function FacilitiesPanel({ info, isLoading }: { info: StationInfo; isLoading: boolean }) {
  const { station, toiletFeatures, typicalBusyness } = info;
  const toiletsText =
    toiletFeatures.map((feature) => TOILET_FEATURE_LABELS[feature]).join(' · ') || 'Available';

  return (
    <>
      {isLoading && (
        <SkeletonGroup accessibilityLabel="Loading busyness">
          <Skeleton height={190} radius={radius.card} />
        </SkeletonGroup>
      )}
      {typicalBusyness.some(Boolean) && <BusynessChart info={info} />}
      <RowGroup>
        <ListRow
          icon="human-male-female"
          title="Toilets"
          subtitle={station.toilets ? toiletsText : 'None at this station'}
        />
        <ListRow
          icon={station.wifi ? 'wifi' : 'wifi-off'}
          title="Wi-Fi"
          subtitle={station.wifi ? 'Available' : 'None at this station'}
        />
      </RowGroup>
    </>
  );
}
