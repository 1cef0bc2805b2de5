import { formatLondonTime } from '@alight/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, radius, spacing, typography, useTheme } from '../../../theme';
import { Text } from '../../../ui';
import { formatClockTime } from '../journey/journeyText';

const MARKER_SIZE = 16;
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
  const { colors, isLargeText } = useTheme();
  const timeText = (
    <Text aria-hidden variant="captionStrong" isTabular style={styles.time}>
      {`${isApproximate ? '~' : ''}${formatLondonTime(time)}`}
    </Text>
  );

  return (
    <View style={styles.item}>
      {!isLargeText && timeText}
      <View style={styles.trackColumn}>
        {track === 'dotted' ? (
          <View style={styles.track}>
            <Svg width={TRACK_WIDTH} height="100%">
              <Line
                x1="50%"
                x2="50%"
                y1={0}
                y2="100%"
                stroke={colors.outlineStrong}
                strokeWidth={4}
                strokeLinecap="round"
                strokeDasharray={[0.1, 8]}
              />
            </Svg>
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
    content: { flex: 1, gap: spacing.sm, paddingBottom: spacing.md },
  };
});
