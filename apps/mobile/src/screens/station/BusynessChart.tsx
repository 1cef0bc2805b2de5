import {
  BUSY_PERCENT,
  formatLondonTime,
  getLondonClockSeconds,
  SECONDS_PER_HOUR,
} from '@alight/core';
import { View } from 'react-native';

import { BUSYNESS_LABELS } from '../../components/station/stationLabels';
import { getBusyness, type StationInfo } from '../../components/station/useStationInfo';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { Card, Text } from '../../ui';

const CHART_HEIGHT = 104;
// The axis always extends this far, so that a quiet hour never has a bar of full height.
const MIN_AXIS_PERCENT = 1.4 * BUSY_PERCENT;

/** Today's typical busyness by hour, over the quiet and busy ranges. */
export function BusynessChart({ info }: { info: StationInfo }) {
  const styles = useStyles();
  const { fontScale, isLargeText } = useTheme();
  const labelledHours = isLargeText ? [0, 12] : [0, 6, 12, 18];
  const { busynessUpdatedAt } = info.station;
  const percents = info.typicalBusyness;
  const currentHour =
    busynessUpdatedAt && Math.floor(getLondonClockSeconds(busynessUpdatedAt) / SECONDS_PER_HOUR);
  const peakPercent = Math.max(...percents);
  const getHeight = (percent: number) =>
    (percent / Math.max(peakPercent, MIN_AXIS_PERCENT)) * CHART_HEIGHT * fontScale;
  const summary = `${describeBusyness(info)}Busiest around ${formatHour(percents.indexOf(peakPercent))}.`;

  return (
    <Card accessibilityLabel={`Typical crowds today. ${summary}`}>
      <View>
        <Text variant="rowTitle">Typical crowds today</Text>
        <Text variant="caption">{summary}</Text>
      </View>
      <View style={styles.bars}>
        <View style={styles.bands}>
          <View style={styles.busyBand}>
            <Text variant="caption" style={styles.bandLabel}>
              {BUSYNESS_LABELS.busy}
            </Text>
          </View>
          <View testID="quiet-band" style={{ height: getHeight(BUSY_PERCENT) }}>
            <Text variant="caption" style={styles.bandLabel}>
              {BUSYNESS_LABELS.quiet}
            </Text>
          </View>
        </View>
        {percents.map((percent, hour) => (
          <View key={hour} style={styles.column}>
            {hour === currentHour && <View style={styles.currentMarker} />}
            <View
              testID="busyness-bar"
              style={[
                styles.bar,
                hour === currentHour && styles.currentBar,
                { height: getHeight(percent) },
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

function describeBusyness(info: StationInfo): string {
  const { isBusynessLive, busynessUpdatedAt } = info.station;
  const busyness = getBusyness(info);
  if (busyness === 'unknown' || !busynessUpdatedAt) return '';
  const label = BUSYNESS_LABELS[busyness].toLowerCase();
  return isBusynessLive
    ? `Live at ${formatLondonTime(busynessUpdatedAt)}: ${label}. `
    : `Usually ${label} now. `;
}

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  bars: {
    height: CHART_HEIGHT * fontScale + spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bands: { position: 'absolute', inset: 0 },
  busyBand: {
    flex: 1,
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.outlineStrong,
  },
  bandLabel: { paddingVertical: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  bar: { minHeight: 3, borderRadius: 3, backgroundColor: colors.outlineStrong, opacity: 0.7 },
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
