import type { StationSummary, StepFreeLevel } from '@alight/core';
import { useNavigation } from '@react-navigation/native';
import { View, type ViewStyle } from 'react-native';

import { DottedTrack } from '../../components/DottedTrack';
import { joinSpokenParts } from '../../components/joinParts';
import { STEP_FREE_LABELS } from '../../components/station/stationLabels';
import { StepFreeSymbol } from '../../components/StepFreeSymbol';
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { Pill, Pressable, Text } from '../../ui';
import type { PillContent } from './stationPills';

export type TrackState = 'open' | 'closed' | 'none';

const TRACK_WIDTH = 6;
const MARKER_SIZE = 16;

interface LineStripRowProps {
  station: StationSummary;
  /** Of this line's platforms. */
  stepFreeLevel: StepFreeLevel;
  hasService: boolean;
  lineColor: string;
  trackAbove: TrackState;
  trackBelow: TrackState;
  pill: PillContent | undefined;
}

export function LineStripRow({
  station,
  stepFreeLevel,
  hasService,
  lineColor,
  trackAbove,
  trackBelow,
  pill,
}: LineStripRowProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  // A station with a current problem is not advertised as step-free.
  const isStepFree = !pill && hasService && stepFreeLevel !== 'none';
  const stepFreeLabel = isStepFree && STEP_FREE_LABELS[stepFreeLevel];

  return (
    <Pressable
      feedback="highlight"
      accessibilityLabel={joinSpokenParts([
        station.name,
        !hasService && 'No service',
        pill?.label,
        stepFreeLabel,
      ])}
      onPress={() => navigation.navigate('Station', { stationId: station.id })}
      style={styles.row}
    >
      <View style={styles.trackColumn}>
        <Track state={trackAbove} color={lineColor} style={styles.trackAbove} />
        <View
          style={[styles.marker, { borderColor: hasService ? lineColor : colors.outlineStrong }]}
        />
        <Track state={trackBelow} color={lineColor} style={styles.trackBelow} />
      </View>
      <View style={styles.content}>
        <Text
          variant="bodyStrong"
          color={hasService ? 'textPrimary' : 'textSecondary'}
          style={styles.name}
        >
          {station.name}
        </Text>
        {pill ? <Pill {...pill} /> : !hasService && <Text variant="caption">No service</Text>}
      </View>
      {isStepFree && <StepFreeSymbol level={stepFreeLevel} />}
    </Pressable>
  );
}

/** Half of the track between two stations. Closed track is dotted. */
function Track({ state, color, style }: { state: TrackState; color: string; style: ViewStyle }) {
  return (
    <View style={[style, state === 'open' && { backgroundColor: color }]}>
      {state === 'closed' && <DottedTrack />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale, isLargeText }) => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  trackColumn: { alignSelf: 'stretch', alignItems: 'center' },
  // Where the content stacks, the marker is level with the first line of the name.
  trackAbove: isLargeText
    ? {
        width: TRACK_WIDTH,
        height: spacing.sm + (typography.bodyStrong.lineHeight * fontScale - MARKER_SIZE) / 2,
      }
    : { width: TRACK_WIDTH, flex: 1 },
  // Overlaps the next row, whose top edge can fall between pixels.
  trackBelow: { width: TRACK_WIDTH, flex: 1, marginBottom: -1 },
  // The negative margin hides the track's square ends under the ring.
  marker: {
    zIndex: 1,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginVertical: -1,
    borderWidth: 3.5,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: spacing.xs,
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
