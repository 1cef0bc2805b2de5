import { MS_PER_SECOND } from '@alight/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { joinSpokenParts } from '../../../components/joinParts';
import { useNow } from '../../../queries/useNow';
import { useGuidanceStore, type Guidance } from '../../../stores/guidanceStore';
import { createThemedStyles, radius, spacing, useIsLargeText } from '../../../theme';
import { Icon, Pressable, Text } from '../../../ui';
import { formatBlockingCauses } from '../journey/disruptions';
import { useLiveJourney } from '../journey/useLiveJourney';
import {
  getOverrunMs,
  getStepIndex,
  isGuidanceExpired,
  listBlockingDisruptionsAhead,
} from './guidanceProgress';
import { listGuidanceSteps } from './guidanceSteps';

const CLOCK_INTERVAL_MS = 15 * MS_PER_SECOND;

/** Returns the user to the journey in progress. Renders nothing when there is none. */
export function ActiveGuidanceCard() {
  const guidance = useGuidanceStore((state) => state.guidance);
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  if (!guidance || isGuidanceExpired(guidance, nowMs)) return null;
  return <GuidanceCard guidance={guidance} nowMs={nowMs} />;
}

function GuidanceCard({ guidance, nowMs }: { guidance: Guidance; nowMs: number }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { journey } = useLiveJourney(guidance.planned, getOverrunMs(guidance, nowMs));
  const remainingSteps = listGuidanceSteps(journey).slice(getStepIndex(guidance, nowMs));
  const warning = formatBlockingCauses(listBlockingDisruptionsAhead(remainingSteps), journey.legs);
  const heading = `On your way to ${guidance.planned.to.name}`;
  const message = warning || remainingSteps[0]?.title;
  return (
    <Pressable
      accessibilityLabel={joinSpokenParts([heading, message])}
      onPress={() => navigation.navigate('Guidance')}
      style={[styles.card, warning !== '' && styles.blockedCard]}
    >
      {!isLargeText && <Icon name={warning ? 'alert-triangle' : 'navigation'} color="onPrimary" />}
      <View style={styles.text}>
        <Text variant="caption" color="onPrimary">
          {heading}
        </Text>
        <Text variant="rowTitle" color="onPrimary">
          {message}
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
  blockedCard: { backgroundColor: colors.error },
  text: { flex: 1 },
}));
