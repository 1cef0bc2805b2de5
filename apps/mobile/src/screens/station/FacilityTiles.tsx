import { BUSYNESS_LABELS } from '../../components/station/stationLabels';
import type { StationInfo } from '../../components/station/useStationInfo';
import { FigureTile, TileRow } from '../../ui';

export function FacilityTiles({
  info: { station, toiletFeatures },
  isLoading,
}: {
  info: StationInfo;
  isLoading: boolean;
}) {
  const { busyness = 'unknown', isBusynessLive } = station;
  const toiletsLabel = toiletFeatures.includes('accessible') ? 'Accessible' : 'Available';

  return (
    <TileRow>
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
          label={isBusynessLive ? 'Live now' : 'Usually now'}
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
    </TileRow>
  );
}
