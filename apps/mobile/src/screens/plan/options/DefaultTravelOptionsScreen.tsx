import { DEFAULT_TRAVEL_OPTIONS, isCustomOptions } from '@alight/core';

import { setDefaultOptions, useTravelDefaultsStore } from '../../../stores/travelDefaultsStore';
import { HeaderButton, Screen, Text, useToast } from '../../../ui';
import { TravelOptionsForm } from './TravelOptionsForm';

export function DefaultTravelOptionsScreen() {
  const defaultOptions = useTravelDefaultsStore((state) => state.defaultOptions);
  const { showToast } = useToast();

  function resetDefaults() {
    setDefaultOptions(DEFAULT_TRAVEL_OPTIONS);
    showToast({
      message: 'Default options reset',
      action: { label: 'Undo', onPress: () => setDefaultOptions(defaultOptions) },
    });
  }

  return (
    <Screen
      title="Default options"
      headerTrailing={
        isCustomOptions(defaultOptions, DEFAULT_TRAVEL_OPTIONS) && (
          <HeaderButton label="Reset" onPress={resetDefaults} />
        )
      }
    >
      <Text color="textSecondary">Every journey starts with these options.</Text>
      <TravelOptionsForm options={defaultOptions} onChange={setDefaultOptions} />
    </Screen>
  );
}
