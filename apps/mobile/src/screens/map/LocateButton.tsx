import { getDistanceMeters, type Coordinates } from '@alight/core';
import { ActivityIndicator, Linking, View } from 'react-native';

import { getNearest } from '../../components/pan-zoom/geometry';
import { listVisibleStations } from '../../components/schematic-map/visibleStations';
import { findStation } from '../../data/stations';
import { useCurrentLocation } from '../../queries/useCurrentLocation';
import { useStepFreeModeStore } from '../../stores/stepFreeModeStore';
import { createThemedStyles, MIN_CONTROL_HEIGHT, radius, shadows, useTheme } from '../../theme';
import { IconButton, useToast } from '../../ui';

function getNearestStationId(origin: Coordinates, isStepFreeMode: boolean): string {
  const stations = listVisibleStations(isStepFreeMode).flatMap(({ id }) => findStation(id) ?? []);
  return getNearest(stations, (station) => getDistanceMeters(origin, station)).id;
}

/** `onLocate` receives the visible map station that is nearest to the phone. */
export function LocateButton({ onLocate }: { onLocate: (stationId: string) => void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const { isAvailable, isLocating, requestLocation } = useCurrentLocation();
  const isStepFreeMode = useStepFreeModeStore((state) => state.isStepFreeMode);

  async function locatePhone() {
    const result = await requestLocation();
    if (result.status === 'found') {
      onLocate(getNearestStationId(result.location, isStepFreeMode));
      return;
    }
    const settingsAction = { label: 'Settings', onPress: () => void Linking.openSettings() };
    showToast({
      message: result.message,
      icon: 'map-pin',
      action: result.status === 'denied' ? settingsAction : undefined,
    });
  }

  if (!isAvailable) return null;
  if (isLocating) {
    return (
      <View
        accessible
        role="progressbar"
        accessibilityLabel="Finding your location"
        style={[styles.button, styles.progress]}
      >
        <ActivityIndicator color={colors.primary} />
      </View>
    );
  }
  return (
    <IconButton
      icon="crosshair"
      variant="floating"
      accessibilityLabel="Show what's near me"
      onPress={locatePhone}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { marginLeft: 'auto', width: MIN_CONTROL_HEIGHT, height: MIN_CONTROL_HEIGHT },
  progress: {
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
