import { formatLondonTime, MS_PER_MINUTE, type RequestTime } from '@alight/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../../components/joinParts';
import { useNow } from '../../../queries/useNow';
import {
  resetTravelOptions,
  updatePlannerForm,
  usePlannerFormStore,
} from '../../../stores/plannerFormStore';
import { useTravelOptions } from '../../../stores/useTravelOptions';
import { spacing, useTheme } from '../../../theme';
import { Chip, HeaderButton, WrapRow } from '../../../ui';
import { formatOtherDay } from '../journey/journeyText';
import { JourneyTimeSheet } from './JourneyTimeSheet';

function formatWhen(when: RequestTime | null, nowMs: number): string {
  if (!when) return 'Leave now';
  const verb = when.timeIs === 'arrive' ? 'Arrive' : 'Leave';
  return joinDetails([`${verb} ${formatLondonTime(when.time)}`, formatOtherDay(when.time, nowMs)]);
}

export function PlanControls() {
  const navigation = useNavigation();
  const when = usePlannerFormStore((state) => state.when);
  const { isCustom } = useTravelOptions();
  const { isNarrow } = useTheme();
  const nowMs = useNow(MS_PER_MINUTE);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  return (
    <WrapRow>
      <Chip
        icon={isNarrow ? undefined : 'clock'}
        label={formatWhen(when, nowMs)}
        accessibilityHint="Changes when you travel"
        onPress={() => setIsTimeSheetOpen(true)}
        style={isNarrow && styles.narrowChip}
      />
      <WrapRow style={styles.options}>
        <Chip
          icon={isNarrow ? undefined : 'sliders'}
          label={isCustom ? 'Customised' : 'Options'}
          variant={isCustom ? 'tinted' : 'filled'}
          accessibilityHint="Opens travel options"
          onPress={() => navigation.navigate('TravelOptions')}
          style={isNarrow && styles.narrowChip}
        />
        {isCustom && (
          <HeaderButton
            label="Reset"
            accessibilityHint="Restores your default travel options"
            onPress={resetTravelOptions}
          />
        )}
      </WrapRow>
      {isTimeSheetOpen && (
        <JourneyTimeSheet
          when={when}
          onChange={(newWhen) => updatePlannerForm({ when: newWhen })}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  narrowChip: { paddingHorizontal: spacing.md },
  options: { flexGrow: 1, maxWidth: '100%', justifyContent: 'space-between' },
});
