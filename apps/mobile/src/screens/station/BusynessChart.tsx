import { formatLondonTime, getLondonClockSeconds, SECONDS_PER_HOUR } from '@alight/core';
import { View } from 'react-native';

import { BUSYNESS_LABELS } from '../../components/station/stationLabels';
import type { StationInfo } from '../../components/station/useStationInfo';
import { createThemedStyles, spacing, useIsLargeText } from '../../theme';
import { Card, Text } from '../../ui';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

/** `percents` has a value for each hour of today. */
export function BusynessChart({
  percents,
  station,
}: {
  percents: number[];
  station: StationInfo['station'];
}) {
  const styles = useStyles();
  const labelledHours = useIsLargeText() ? [0, 12] : [0, 6, 12, 18];
  const { busynessUpdatedAt } = station;
  const currentHour =
    busynessUpdatedAt && Math.floor(getLondonClockSeconds(busynessUpdatedAt) / SECONDS_PER_HOUR);
  const peakPercent = Math.max(...percents);
  const summary = `${describeBusyness(station)}Busiest around ${formatHour(percents.indexOf(peakPercent))}.`;

  return (
    <Card accessibilityLabel={`Typical crowds today. ${summary}`}>
      <View>
        <Text variant="rowTitle">Typical crowds today</Text>
        <Text variant="caption">{summary}</Text>
      </View>
      <View style={styles.bars}>
        {percents.map((percent, hour) => (
          <View key={hour} style={styles.column}>
            {hour === currentHour && <View style={styles.currentMarker} />}
            <View
              style={[
                styles.bar,
                hour === currentHour && styles.currentBar,
                { height: Math.max(MIN_BAR_HEIGHT, (percent / peakPercent) * CHART_HEIGHT) },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {labelledHours.map((hour) => (
          <Text key={hour} variant="caption" isTabular style={styles.axisLabel}>
            {formatHour(hour)}
          </Text>
        ))}
      </View>
    </Card>
  );
}

function describeBusyness({
  busyness = 'unknown',
  isBusynessLive,
  busynessUpdatedAt,
}: StationInfo['station']): string {
  if (busyness === 'unknown' || !busynessUpdatedAt) return '';
  const label = BUSYNESS_LABELS[busyness].toLowerCase();
  return isBusynessLive
    ? `Live at ${formatLondonTime(busynessUpdatedAt)}: ${label}. `
    : `Usually ${label} now. `;
}

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { height: CHART_HEIGHT + spacing.md, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  column: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: 3, backgroundColor: colors.outlineStrong, opacity: 0.55 },
  currentBar: { backgroundColor: colors.primary, opacity: 1 },
  currentMarker: {
    alignSelf: 'center',
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.primary,
  },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1 },
}));
