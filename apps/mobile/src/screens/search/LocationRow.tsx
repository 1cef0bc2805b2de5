import {
  isStepFreeRequired,
  type Location,
  type LocationType,
  type StepFreeLevel,
} from '@alight/core';

import { findStation } from '../../data/stations';
import { useTravelOptions } from '../../stores/useTravelOptions';
import type { Tone } from '../../theme';
import { IconCircle, ListRow, Pill, type IconName } from '../../ui';

export const LEADING_ICON_SIZE = 36;

const LOCATION_TYPES: Record<LocationType, { name: string; icon: IconName; tone?: Tone }> = {
  station: { name: 'station', icon: 'subway-variant', tone: 'primary' },
  stop: { name: 'bus stop', icon: 'bus', tone: 'error' },
  place: { name: 'place', icon: 'map-pin' },
  street: { name: 'street', icon: 'road-variant' },
  postcode: { name: 'postcode', icon: 'mail' },
  coordinates: { name: 'point on the map', icon: 'crosshair' },
};

/** `full` has no label: the bundled level ignores lift faults, so it must not read as good news. */
const ACCESS_WARNINGS: Partial<Record<StepFreeLevel, string>> = {
  partial: 'Partly step-free',
  none: 'Not step-free',
};

export function LocationRow({ location, onPress }: { location: Location; onPress: () => void }) {
  const { id, name, type, description } = location;
  const { name: typeName, icon, tone = 'neutral' } = LOCATION_TYPES[type];
  const { requestOptions } = useTravelOptions();
  const station = isStepFreeRequired(requestOptions.access) ? findStation(id) : undefined;
  const warning = station && ACCESS_WARNINGS[station.stepFreeLevel];

  return (
    <ListRow
      testID="location-row"
      leading={<IconCircle icon={icon} tone={tone} size={LEADING_ICON_SIZE} />}
      title={name}
      subtitle={description}
      accessibilityLabel={[name, typeName, description, warning].filter(Boolean).join(', ')}
      hasChevron={false}
      onPress={onPress}
    >
      {warning && <Pill tone="warning" icon="stairs" label={warning} />}
    </ListRow>
  );
}
