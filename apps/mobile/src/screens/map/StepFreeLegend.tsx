import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MapBadgeIcon } from '../../components/schematic-map/MapBadgeIcon';
import { StepFreeSymbol, useStepFreeSymbolSize } from '../../components/StepFreeSymbol';
import { createThemedStyles, radius, shadows, spacing, useTheme } from '../../theme';
import { Chip, Text } from '../../ui';

function LegendItem({ symbol, label }: { symbol: ReactNode; label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      {symbol}
      <Text variant="badge" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function LegendCard() {
  const styles = useStyles();
  const symbolSize = useStepFreeSymbolSize();
  return (
    <View
      accessible
      accessibilityLabel="Map key. A solid symbol: all platforms are step-free. A hollow symbol: some are. An amber warning marks a lift fault."
      style={styles.card}
    >
      <LegendItem symbol={<StepFreeSymbol level="full" />} label="All platforms" />
      <LegendItem symbol={<StepFreeSymbol level="partial" />} label="Some platforms" />
      <LegendItem symbol={<MapBadgeIcon kind="liftFault" size={symbolSize} />} label="Lift out" />
    </View>
  );
}

/** Where its items do not fit one row, the legend would hide much of the map, so a chip opens it. */
export function StepFreeLegend() {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  if (!isNarrow) return <LegendCard />;

  return (
    <View style={styles.disclosure}>
      {isOpen && <LegendCard />}
      <Chip
        variant="floating"
        icon={isOpen ? 'x' : 'info'}
        label="Key"
        accessibilityLabel={isOpen ? 'Hide the map key' : 'Show the map key'}
        onPress={() => setIsOpen(!isOpen)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isNarrow }) => ({
  disclosure: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  card: {
    ...(!isNarrow && { width: '100%', flexDirection: 'row', flexWrap: 'wrap' }),
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { fontWeight: '600' },
}));
