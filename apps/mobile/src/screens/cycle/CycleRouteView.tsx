import type { CycleProfile, CycleRoute } from '@alight/core';
import type BottomSheet from '@gorhom/bottom-sheet';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HiddenHeading } from '../../components/HiddenHeading';
import { JourneyMap } from '../../components/journey-map/JourneyMap';
import type { PanZoomHandle } from '../../components/pan-zoom/PanZoomView';
import { MIN_TOUCH_TARGET, shadows, spacing, useTheme } from '../../theme';
import {
  BackButton,
  Banner,
  Button,
  IconButton,
  RowGroupItem,
  ScreenFooter,
  Sheet,
  SheetBackdrop,
} from '../../ui';
import { listCycleDirections, type CycleDirection } from './cycleDirections';
import { CycleDirectionRow } from './CycleDirectionRow';
import { CycleRouteSummary } from './CycleRouteSummary';
import { useSheetHeight } from './useSheetHeight';

// In viewports. The default of 21 would mount all of a long route's directions at once.
const LIST_WINDOW_SIZE = 3;

export function CycleRouteView({
  routes,
  initialRoute,
}: {
  routes: CycleRoute[];
  initialRoute: CycleRoute;
}) {
  const navigation = useNavigation();
  const { isNarrow } = useTheme();
  const controlsTop = useSafeAreaInsets().top + spacing.sm;
  const controlsBottom = controlsTop + MIN_TOUCH_TARGET;
  const sheetHeight = useSheetHeight();
  const snapPoints = useMemo(() => [sheetHeight, '100%'], [sheetHeight]);
  const mapRef = useRef<PanZoomHandle>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const [profile, setProfile] = useState(initialRoute.profile);
  const [selectedDirection, setSelectedDirection] = useState<CycleDirection>();
  const [isExpanded, setIsExpanded] = useState(false);

  const route = routes.find((candidate) => candidate.profile === profile) ?? initialRoute;
  const directions = useMemo(() => listCycleDirections(route), [route]);
  const collapseSheet = useCallback(() => sheetRef.current?.collapse(), []);
  const selectDirection = useCallback(
    (direction: CycleDirection) => {
      setSelectedDirection(direction);
      collapseSheet();
    },
    [collapseSheet],
  );

  function showWholeRoute() {
    setSelectedDirection(undefined);
    collapseSheet();
    mapRef.current?.resetCamera();
  }

  function renderDirection({ item, index }: ListRenderItemInfo<CycleDirection>) {
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === directions.length - 1}>
        <CycleDirectionRow
          direction={item}
          isSelected={item === selectedDirection}
          onSelect={selectDirection}
        />
      </RowGroupItem>
    );
  }

  function selectProfile(selectedProfile: CycleProfile) {
    setProfile(selectedProfile);
    setSelectedDirection(undefined);
  }

  const directionBanner = selectedDirection && (
    <Banner
      tone="primary"
      icon={selectedDirection.icon}
      title={selectedDirection.title}
      style={
        isNarrow ? styles.sheetBanner : [styles.mapBanner, { top: controlsBottom + spacing.md }]
      }
    />
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <JourneyMap
          ref={mapRef}
          legs={route.legs}
          insets={{ top: controlsBottom, bottom: sheetHeight }}
          selectedPoint={selectedDirection?.point}
        />
        <View style={[styles.controls, { top: controlsTop }]}>
          <HiddenHeading title="Cycle route" />
          <BackButton variant="floating" />
          <IconButton
            icon={isExpanded ? 'map' : 'list'}
            variant="floating"
            accessibilityLabel={isExpanded ? 'Show the map' : 'Show all directions'}
            onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
            style={styles.sheetButton}
          />
          <IconButton
            icon="maximize"
            variant="floating"
            accessibilityLabel="Show the whole route"
            onPress={showWholeRoute}
          />
        </View>
        {!isNarrow && directionBanner}
        <Sheet
          ref={sheetRef}
          backdropComponent={SheetBackdrop}
          snapPoints={snapPoints}
          topInset={controlsBottom + spacing.sm}
          enableDynamicSizing={false}
          animateOnMount={false}
          onChange={(index) => setIsExpanded(index > 0)}
          onBackPress={isExpanded ? collapseSheet : undefined}
        >
          {/* Over a small map, the banner would cover the point that it describes. */}
          {isNarrow && !isExpanded && directionBanner}
          <BottomSheetFlatList
            windowSize={LIST_WINDOW_SIZE}
            data={directions}
            renderItem={renderDirection}
            ListHeaderComponent={
              <CycleRouteSummary routes={routes} route={route} onProfileChange={selectProfile} />
            }
            contentContainerStyle={styles.list}
          />
        </Sheet>
      </View>
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="message-square"
          label="Give feedback"
          onPress={() => navigation.navigate('CycleFeedback', { journeyHash: route.journeyHash })}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    zIndex: 1,
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  sheetBanner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  mapBanner: { position: 'absolute', left: spacing.lg, right: spacing.lg, ...shadows.floating },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sheetButton: { marginLeft: 'auto' },
});
