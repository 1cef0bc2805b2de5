import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DottedTrack } from '../../../components/DottedTrack';
import { createThemedStyles, radius, spacing, typography, useTheme } from '../../../theme';
import { Text } from '../../../ui';
import { formatClockTime, formatShortClockTime } from '../journey/journeyText';

const MARKER_SIZE = 16;
const STOP_MARKER_SIZE = 4;
const TRACK_WIDTH = 6;
const TIME_COLUMN_WIDTH = 52;

interface TimelineItemProps {
  name: string;
  time: string;
  isApproximate: boolean;
  /** The track to the next item: a line colour, dots for a walk, or nothing after the last item. */
  track?: { color: string } | 'dotted';
  children?: ReactNode;
}

/** One named point of a journey, followed by the leg that leaves it. */
export function TimelineItem({ name, time, isApproximate, track, children }: TimelineItemProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const timeText = (
    <Text aria-hidden variant="captionStrong" isTabular style={styles.time}>
      {formatShortClockTime(time, isApproximate)}
    </Text>
  );

  return (
    <View style={styles.item}>
      {!isLargeText && timeText}
      <View style={styles.trackColumn}>
        {track === 'dotted' ? (
          <View style={styles.track}>
            <DottedTrack />
          </View>
        ) : (
          track && <View style={[styles.track, { backgroundColor: track.color }]} />
        )}
        <View style={styles.marker} />
      </View>
      <View style={styles.content}>
        {isLargeText && timeText}
        <Text
          role="heading"
          variant="rowTitle"
          accessibilityLabel={`${name}, ${formatClockTime(time, isApproximate)}`}
        >
          {name}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** Marks a stop on the track. Its parent must be a full-width row of a `TimelineItem`. */
export function TimelineStopMarker() {
  return <View style={useStyles().stopMarker} />;
}

const useStyles = createThemedStyles(({ colors, fontScale, isLargeText }) => {
  const markerCenterY = (typography.rowTitle.lineHeight * fontScale) / 2;
  return {
    item: { flexDirection: 'row' },
    time: isLargeText ? {} : { width: TIME_COLUMN_WIDTH * fontScale, paddingTop: spacing.xxs },
    trackColumn: { width: MARKER_SIZE, alignItems: 'center', marginRight: spacing.md },
    track: { position: 'absolute', top: markerCenterY, bottom: -markerCenterY, width: TRACK_WIDTH },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      marginTop: markerCenterY - MARKER_SIZE / 2,
      borderRadius: radius.full,
      borderWidth: 3,
      borderColor: colors.textPrimary,
      backgroundColor: colors.surface,
    },
    stopMarker: {
      position: 'absolute',
      top: (typography.callout.lineHeight * fontScale - STOP_MARKER_SIZE) / 2,
      left: -spacing.md - (MARKER_SIZE + STOP_MARKER_SIZE) / 2,
      width: STOP_MARKER_SIZE,
      height: STOP_MARKER_SIZE,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
    content: { flex: 1, gap: spacing.sm, paddingBottom: spacing.md },
  };
});
