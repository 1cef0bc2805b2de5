import type { CycleProfile, CycleRoute, LatLon } from '@alight/core';
import type BottomSheet from '@gorhom/bottom-sheet';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HiddenHeading } from '../../components/HiddenHeading';
import { JourneyMap } from '../../components/journey-map/JourneyMap';
import type { PanZoomHandle } from '../../components/pan-zoom/PanZoomView';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { BackButton, Button, IconButton, RowGroupItem, ScreenFooter, Sheet } from '../../ui';
import { listCycleDirections, type CycleDirection } from './cycleDirections';
import { CycleDirectionRow } from './CycleDirectionRow';
import { CycleRouteSummary } from './CycleRouteSummary';
import { useSheetHeight } from './useSheetHeight';

export function CycleRouteView({
  routes,
  initialRoute,
}: {
  routes: CycleRoute[];
  initialRoute: CycleRoute;
}) {
  const navigation = useNavigation();
  const controlsTop = useSafeAreaInsets().top + spacing.sm;
  const controlsBottom = controlsTop + MIN_TOUCH_TARGET;
  const sheetHeight = useSheetHeight();
  const snapPoints = useMemo(() => [sheetHeight, '100%'], [sheetHeight]);
  const mapRef = useRef<PanZoomHandle>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const [profile, setProfile] = useState(initialRoute.profile);
  const [selectedPoint, setSelectedPoint] = useState<LatLon>();
  const [isExpanded, setIsExpanded] = useState(false);

  const route = routes.find((candidate) => candidate.profile === profile) ?? initialRoute;
  const directions = useMemo(() => listCycleDirections(route), [route]);
  const collapseSheet = useCallback(() => sheetRef.current?.collapse(), []);

  function showWholeRoute() {
    setSelectedPoint(undefined);
    collapseSheet();
    mapRef.current?.resetCamera();
  }

  function renderDirection({ item, index }: ListRenderItemInfo<CycleDirection>) {
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === directions.length - 1}>
        <CycleDirectionRow
          direction={item}
          isSelected={item.point === selectedPoint}
          onPress={() => {
            setSelectedPoint(item.point);
            collapseSheet();
          }}
        />
      </RowGroupItem>
    );
  }

  function selectProfile(selectedProfile: CycleProfile) {
    setProfile(selectedProfile);
    setSelectedPoint(undefined);
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <JourneyMap
          ref={mapRef}
          legs={route.legs}
          insets={{ top: controlsBottom, bottom: sheetHeight }}
          selectedPoint={selectedPoint}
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
        <Sheet
          ref={sheetRef}
          snapPoints={snapPoints}
          topInset={controlsBottom + spacing.sm}
          enableDynamicSizing={false}
          animateOnMount={false}
          onChange={(index) => setIsExpanded(index > 0)}
          onBackPress={isExpanded ? collapseSheet : undefined}
        >
          <BottomSheetFlatList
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
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sheetButton: { marginLeft: 'auto' },
});
