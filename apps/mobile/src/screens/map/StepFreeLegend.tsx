import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapBadgeIcon } from '../../components/schematic-map/MapBadgeIcon';
import { StepFreeSymbol } from '../../components/StepFreeSymbol';
import { useStatusView } from '../../components/useStatusView';
import { createThemedStyles, radius, shadows, spacing, typography } from '../../theme';
import { Text } from '../../ui';

const BADGE_SIZE = 22;
// Any larger and the legend would cover the map that it explains.
const MAX_FONT_SCALE = 1.3;

function LegendItem({ symbol, label }: { symbol: ReactNode; label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      {symbol}
      <Text variant="badge" allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function StepFreeLegend() {
  const styles = useStyles();
  const { status, isStale } = useStatusView();
  const isLiftStatusUnknown = isStale || status?.isLiftStatusAvailable === false;
  const liftDescription = isLiftStatusUnknown
    ? 'Lift status not available'
    : 'An amber warning marks a lift fault';

  return (
    <View
      accessible
      accessibilityLabel={`Map key. A solid symbol: all platforms are step-free. A hollow symbol: some are. ${liftDescription}.`}
      style={styles.legend}
    >
      <LegendItem symbol={<StepFreeSymbol level="full" />} label="All platforms" />
      <LegendItem symbol={<StepFreeSymbol level="partial" />} label="Some platforms" />
      <LegendItem symbol={<MapBadgeIcon kind="liftFault" size={BADGE_SIZE} />} label="Lift out" />
      {isLiftStatusUnknown && (
        <LegendItem
          symbol={<MapBadgeIcon kind="unavailable" size={BADGE_SIZE} />}
          label={liftDescription}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: {
    flexShrink: 1,
    fontWeight: '600',
    fontSize: typography.badge.fontSize * Math.min(fontScale, MAX_FONT_SCALE),
    lineHeight: BADGE_SIZE,
  },
}));
