import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useGuidanceStore } from '../../../stores/guidanceStore';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import {
  MAX_SAVED_JOURNEY_COUNT,
  removeSavedJourney,
  saveJourney,
  useIsJourneySaved,
} from '../../../stores/savedJourneysStore';
import { spacing, useIsLargeText } from '../../../theme';
import { Button, IconButton, useToast } from '../../../ui';
import { useGuidanceActions } from '../guidance/useGuidanceActions';

export function JourneyActions({ planned }: { planned: PlannedJourney }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { showToast } = useToast();
  const { startGuidance } = useGuidanceActions();
  const isSaved = useIsJourneySaved(planned);
  const guidedJourney = useGuidanceStore((state) => state.guidance?.planned.journey);
  const isGuided =
    guidedJourney?.id === planned.journey.id && guidedJourney.departAt === planned.journey.departAt;

  function addToSaved() {
    const message = saveJourney(planned)
      ? 'Saved. You can open it with no signal.'
      : `You can save ${MAX_SAVED_JOURNEY_COUNT} journeys. Remove one to save this.`;
    showToast({ message });
  }

  function removeFromSaved() {
    removeSavedJourney(planned);
    showToast({ message: 'Removed from saved journeys' });
  }

  function openGuidance() {
    if (!isGuided) startGuidance(planned);
    navigation.navigate('Guidance', undefined, { pop: true });
  }

  const saveAction = isSaved
    ? ({
        icon: 'check',
        accessibilityLabel: 'Saved',
        accessibilityHint: 'Removes it from saved journeys',
        onPress: removeFromSaved,
      } as const)
    : ({ icon: 'bookmark', accessibilityLabel: 'Save', onPress: addToSaved } as const);

  // Two stacked buttons would leave little of a small screen for the steps.
  return (
    <View style={styles.row}>
      {isLargeText ? (
        <IconButton {...saveAction} />
      ) : (
        <Button
          {...saveAction}
          variant="secondary"
          label={saveAction.accessibilityLabel}
          style={styles.button}
        />
      )}
      <Button
        icon="navigation"
        label={isGuided ? 'Resume' : 'Start'}
        onPress={openGuidance}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
});
