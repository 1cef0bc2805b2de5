import { isStepFreeRequired, type Location, type LocationType } from '@alight/core';

import { joinSpokenParts } from '../../components/joinParts';
import { STEP_FREE_LABELS } from '../../components/station/stationLabels';
import { findStation } from '../../data/stations';
import { useTravelOptions } from '../../stores/useTravelOptions';
import type { Tone } from '../../theme';
import { Pill, type IconName } from '../../ui';
import { SearchRow } from './SearchRow';

const LOCATION_TYPES: Record<LocationType, { name: string; icon: IconName; tone?: Tone }> = {
  station: { name: 'station', icon: 'subway-variant', tone: 'primary' },
  stop: { name: 'bus stop', icon: 'bus', tone: 'error' },
  place: { name: 'place', icon: 'map-pin' },
  street: { name: 'street', icon: 'road-variant' },
  postcode: { name: 'postcode', icon: 'mail' },
  coordinates: { name: 'point on the map', icon: 'crosshair' },
};

export function LocationRow({ location, onPress }: { location: Location; onPress: () => void }) {
  const { id, name, type, description } = location;
  const { name: typeName, icon, tone } = LOCATION_TYPES[type];
  const { requestOptions } = useTravelOptions();
  const station = isStepFreeRequired(requestOptions.access) ? findStation(id) : undefined;
  // `full` has no label: the bundled level ignores lift faults, so it may not hold now.
  const warning =
    station && station.stepFreeLevel !== 'full' && STEP_FREE_LABELS[station.stepFreeLevel];

  return (
    <SearchRow
      testID="location-row"
      icon={icon}
      tone={tone}
      title={name}
      subtitle={description}
      accessibilityLabel={joinSpokenParts([name, typeName, description, warning])}
      onPress={onPress}
    >
      {warning && <Pill tone="warning" icon="stairs" label={warning} />}
    </SearchRow>
  );
}
