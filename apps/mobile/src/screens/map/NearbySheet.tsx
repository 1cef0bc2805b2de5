import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { spacing, useIsLargeText } from '../../theme';
import { Sheet, SHEET_HANDLE_HEIGHT } from '../../ui';
import { FavouritesHint, FavouritesSection } from './FavouritesSection';
import { NearbySection } from './NearbySection';
import { NearbySheetHeader } from './NearbySheetHeader';

interface NearbySheetProps {
  isExpanded: boolean;
  onExpansionChange: (isExpanded: boolean) => void;
  collapsedHeight: number;
  onCollapsedHeightChange: (height: number) => void;
}

/** Favourite and nearby stops with their next departures. Collapsed, it shows only its header. */
export function NearbySheet({
  isExpanded,
  onExpansionChange,
  collapsedHeight,
  onCollapsedHeightChange,
}: NearbySheetProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const snapPoints = useMemo(
    () => [collapsedHeight, isLargeText ? '100%' : '60%'],
    [collapsedHeight, isLargeText],
  );
  const collapseSheet = useCallback(() => onExpansionChange(false), [onExpansionChange]);

  // A covered screen can have a height of zero, at which the snap points coincide.
  function handleSnap(index: number) {
    if (navigation.isFocused()) onExpansionChange(index > 0);
  }

  function measureHeader({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const isHidden = layout.height === 0;
    if (!isExpanded && !isHidden) onCollapsedHeightChange(SHEET_HANDLE_HEIGHT + layout.height);
  }

  return (
    <Sheet
      index={Number(isExpanded)}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      onChange={handleSnap}
      onBackPress={isExpanded ? collapseSheet : undefined}
    >
      <View onLayout={measureHeader}>
        <NearbySheetHeader isExpanded={isExpanded} onPress={() => onExpansionChange(!isExpanded)} />
      </View>
      {/* A native scroll view ignores `aria-hidden`. */}
      <View aria-hidden={!isExpanded} collapsable={false} style={styles.list}>
        <BottomSheetScrollView contentContainerStyle={styles.content}>
          <FavouritesSection isVisible={isExpanded} />
          <NearbySection isVisible={isExpanded} />
          <FavouritesHint />
        </BottomSheetScrollView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
