import { MS_PER_SECOND } from '@alight/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useNow } from '../../../queries/useNow';
import { useGuidanceStore } from '../../../stores/guidanceStore';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { Icon, Pressable, Text } from '../../../ui';
import { joinSpokenParts } from '../journey/joinParts';
import { getStepIndex, isGuidanceExpired } from './guidanceProgress';
import { listGuidanceSteps } from './guidanceSteps';

const CLOCK_INTERVAL_MS = 15 * MS_PER_SECOND;

/** Returns the user to the journey in progress. Renders nothing when there is none. */
export function ActiveGuidanceCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const guidance = useGuidanceStore((state) => state.guidance);
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  if (!guidance || isGuidanceExpired(guidance, nowMs)) return null;

  const heading = `On your way to ${guidance.planned.to.name}`;
  const step = listGuidanceSteps(guidance.planned.journey)[getStepIndex(guidance, nowMs)];
  return (
    <Pressable
      accessibilityLabel={joinSpokenParts([heading, step?.title])}
      onPress={() => navigation.navigate('Guidance')}
      style={styles.card}
    >
      <Icon name="navigation" color="onPrimary" />
      <View style={styles.text}>
        <Text variant="caption" color="onPrimary">
          {heading}
        </Text>
        <Text variant="rowTitle" color="onPrimary">
          {step?.title}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} color="onPrimary" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
}));
