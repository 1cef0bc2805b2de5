import { isStepFreeRequired, type TravelOptions } from '@alight/core';

import type { ScreenProps } from '../../../navigation/types';
import { resetTravelOptions, updatePlannerForm } from '../../../stores/plannerFormStore';
import { setStepFreeMode } from '../../../stores/stepFreeModeStore';
import { setDefaultOptions } from '../../../stores/travelDefaultsStore';
import { useTravelOptions } from '../../../stores/useTravelOptions';
import { Button, HeaderButton, ListRow, RowGroup, Screen, Section, useToast } from '../../../ui';
import { StepFreeModeBanner } from '../form/StepFreeModeBanner';
import { useEndpoints } from '../form/useEndpoints';
import { TravelOptionsForm } from './TravelOptionsForm';

export function TravelOptionsScreen({ navigation }: ScreenProps<'TravelOptions'>) {
  const { formOptions, requestOptions, isStepFreeForced, isCustom } = useTravelOptions();
  const { from, to } = useEndpoints();
  const { showToast } = useToast();

  function changeOptions(options: TravelOptions) {
    if (!isStepFreeForced) {
      updatePlannerForm({ customOptions: options });
      return;
    }
    // `stepFreePlatform` comes from the map's mode, so its switch controls that mode, not the form.
    if (!isStepFreeRequired(options.access)) setStepFreeMode(false);
    const access = options.access.filter((option) => option !== 'stepFreePlatform');
    updatePlannerForm({ customOptions: { ...options, access } });
  }

  function saveDefaults() {
    setDefaultOptions(formOptions);
    showToast({ message: 'Saved as your default options', icon: 'check' });
  }

  return (
    <Screen
      title="Travel options"
      headerTrailing={isCustom && <HeaderButton label="Reset" onPress={resetTravelOptions} />}
      footer={<Button label={from && to ? 'Show journeys' : 'Done'} onPress={navigation.goBack} />}
    >
      {isStepFreeForced && <StepFreeModeBanner />}
      <TravelOptionsForm options={requestOptions} onChange={changeOptions} />
      {isCustom && (
        <Section title="Next time">
          <RowGroup>
            <ListRow
              icon="save"
              title="Save as my defaults"
              subtitle="Start every journey with these options"
              hasChevron={false}
              onPress={saveDefaults}
            />
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
