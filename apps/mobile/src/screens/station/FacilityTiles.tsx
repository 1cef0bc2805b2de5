import { BUSYNESS_LABELS } from '../../components/station/stationLabels';
import { getBusyness, type StationInfo } from '../../components/station/useStationInfo';
import { FigureTile, EqualWidthRow } from '../../ui';

export function FacilityTiles({ info, isLoading }: { info: StationInfo; isLoading: boolean }) {
  const { station, toiletFeatures } = info;
  const busyness = getBusyness(info);
  const toiletsLabel = toiletFeatures.includes('accessible') ? 'Accessible' : 'Available';

  return (
    <EqualWidthRow>
      {busyness === 'unknown' ? (
        <FigureTile
          icon="users"
          value="Crowds"
          label={isLoading ? 'Checking' : BUSYNESS_LABELS.unknown}
        />
      ) : (
        <FigureTile
          icon="users"
          value={BUSYNESS_LABELS[busyness]}
          label={station.isBusynessLive ? 'Live now' : 'Usually now'}
        />
      )}
      <FigureTile
        icon="human-male-female"
        value="Toilets"
        label={station.toilets ? toiletsLabel : 'None'}
      />
      <FigureTile
        icon={station.wifi ? 'wifi' : 'wifi-off'}
        value="Wi-Fi"
        label={station.wifi ? 'Available' : 'None'}
      />
    </EqualWidthRow>
  );
}
