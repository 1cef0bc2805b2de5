import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapColors } from '../../components/mapColors';
import {
  createThemedStyles,
  MIN_CONTROL_HEIGHT,
  MIN_TOUCH_TARGET,
  radius,
  shadows,
  spacing,
} from '../../theme';
import { BackButton, ScreenFooter, SHEET_HANDLE_HEIGHT, Skeleton, SkeletonRows } from '../../ui';
import { useSheetHeight } from './useSheetHeight';

const TILE_HEIGHT = 62;

export function CycleRouteSkeleton() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const mapColors = useMapColors();
  const height = useSheetHeight();

  return (
    <View
      style={[styles.screen, { backgroundColor: mapColors.land, paddingTop: top + spacing.sm }]}
    >
      <View style={styles.map}>
        <BackButton variant="floating" />
      </View>
      <View style={[styles.sheet, { height }]}>
        <Skeleton width="100%" height={MIN_TOUCH_TARGET} radius={radius.full} />
        <Skeleton width="100%" height={TILE_HEIGHT} radius={radius.card} />
        <SkeletonRows
          rowCount={4}
          iconSize={20}
          hasTrailing={false}
          accessibilityLabel="Finding cycle routes"
        />
      </View>
      <ScreenFooter>
        <Skeleton width="100%" height={MIN_CONTROL_HEIGHT} radius={radius.full} />
      </ScreenFooter>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  map: { flex: 1, paddingHorizontal: spacing.lg },
  sheet: {
    overflow: 'hidden',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: SHEET_HANDLE_HEIGHT,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
}));
