import { useNavigation } from '@react-navigation/native';
import type { Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { STEP_FREE_ICON } from '../../components/accessIcons';
import { HiddenHeading } from '../../components/HiddenHeading';
import { setStepFreeMode, useStepFreeModeStore } from '../../stores/stepFreeModeStore';
import {
  createThemedStyles,
  MIN_CONTROL_HEIGHT,
  radius,
  shadows,
  spacing,
  useTheme,
} from '../../theme';
import { Chip, Icon, IconButton, Pressable, Text, WrapRow } from '../../ui';
import { MapStatusBanner } from './MapStatusBanner';
import { StatusChip } from './StatusChip';

interface MapControlsProps {
  searchBarRef: Ref<View>;
  isSheetOpen: boolean;
}

/** The search bar, chips and banner that float over the top of the map. */
export function MapControls({ searchBarRef, isSheetOpen }: MapControlsProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { isLargeText, isNarrow } = useTheme();
  const isStepFreeMode = useStepFreeModeStore((state) => state.isStepFreeMode);

  return (
    <View style={[styles.controls, { top: top + spacing.sm }]}>
      <HiddenHeading title="Map" />
      <View style={styles.searchRow}>
        <Pressable
          ref={searchBarRef}
          accessibilityLabel="Search for a station, bus stop or place"
          onPress={() => navigation.navigate('Search', { purpose: 'map' })}
          feedback="highlight"
          style={styles.searchBar}
        >
          <Icon name="search" size={18} color="textSecondary" />
          <Text color="textSecondary" numberOfLines={1} style={styles.searchText}>
            {isLargeText ? 'Search' : 'Station, bus stop or place'}
          </Text>
        </Pressable>
        <IconButton
          icon="list"
          variant="floating"
          accessibilityLabel="Stations A to Z"
          onPress={() => navigation.navigate('StationList')}
          style={styles.listButton}
        />
      </View>
      {/* On a small screen, the chips would fill the part of the map that an open sheet leaves. */}
      {!(isNarrow && isSheetOpen) && (
        <>
          <WrapRow style={styles.chips}>
            <Chip
              label="Step-free"
              icon={STEP_FREE_ICON}
              variant="floating"
              role="switch"
              accessibilityHint="Shows only step-free stations, and plans step-free journeys"
              isSelected={isStepFreeMode}
              onPress={() => setStepFreeMode(!isStepFreeMode)}
            />
            <StatusChip />
          </WrapRow>
          <MapStatusBanner isStepFreeMode={isStepFreeMode} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchBar: {
    flex: 1,
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  searchText: { flex: 1 },
  listButton: { width: MIN_CONTROL_HEIGHT, height: MIN_CONTROL_HEIGHT },
  chips: { pointerEvents: 'box-none' },
}));
