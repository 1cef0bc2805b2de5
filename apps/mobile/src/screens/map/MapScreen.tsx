import type BottomSheet from '@gorhom/bottom-sheet';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_MAP_FONT_SCALE } from '../../components/map-labels/mapFontScale';
import type { MapTarget } from '../../components/schematic-map/badgePlacement';
import { SchematicMap } from '../../components/schematic-map/SchematicMap';
import { useStatus } from '../../queries/useStatus';
import { useStepFreeModeStore } from '../../stores/stepFreeModeStore';
import { FontScaleLimit, spacing } from '../../theme';
import { moveAccessibilityFocus } from '../../ui';
import { ActiveGuidanceCard } from '../plan/guidance/ActiveGuidanceCard';
import { LocateButton } from './LocateButton';
import { MapControls } from './MapControls';
import { NearbySheet } from './NearbySheet';
import { StationPreviewSheet } from './StationPreviewSheet';
import { StepFreeLegend } from './StepFreeLegend';
import { useMapFocus } from './useMapFocus';

const INITIAL_COLLAPSED_SHEET_HEIGHT = 76;

export function MapScreen() {
  const navigation = useNavigation();
  const { data: status } = useStatus();
  const isStepFreeMode = useStepFreeModeStore((state) => state.isStepFreeMode);
  const { focus, insets, focusedStationId, focusStation, clearFocus, setPreviewHeight } =
    useMapFocus();
  const [previewStationId, setPreviewStationId] = useState<string>();
  const [collapsedSheetHeight, setCollapsedSheetHeight] = useState(INITIAL_COLLAPSED_SHEET_HEIGHT);
  const [isNearbyExpanded, setIsNearbyExpanded] = useState(false);
  const isPreviewOpen = previewStationId !== undefined;
  const previewSheetRef = useRef<BottomSheet>(null);
  const searchBarRef = useRef<View>(null);

  // The preview mounts again on each return, because dragging it open leaves it at full height.
  const [visitCount, setVisitCount] = useState(0);
  useFocusEffect(useCallback(() => setVisitCount((count) => count + 1), []));

  const changeNearbyExpansion = useCallback(
    (isExpanded: boolean) => {
      setIsNearbyExpanded(isExpanded);
      if (!isExpanded) clearFocus('nearby');
    },
    [clearFocus],
  );

  const handleMapTap = useCallback(
    (target: MapTarget | undefined) => {
      if (target?.type === 'line') {
        navigation.navigate('LineStatus', { lineId: target.id });
      } else if (target) {
        setIsNearbyExpanded(false);
        setPreviewStationId(target.id);
        focusStation(target.id, 'preview');
      } else {
        previewSheetRef.current?.close();
        changeNearbyExpansion(false);
      }
    },
    [navigation, focusStation, changeNearbyExpansion],
  );

  const closePreview = useCallback(() => {
    setPreviewStationId(undefined);
    clearFocus('preview');
    moveAccessibilityFocus(searchBarRef);
  }, [clearFocus]);

  function showNearby(nearestStationId: string) {
    focusStation(nearestStationId, 'nearby');
    setIsNearbyExpanded(true);
  }

  return (
    <View style={styles.screen}>
      <SchematicMap
        status={status}
        isStepFreeMode={isStepFreeMode}
        selectedStationId={focusedStationId}
        focus={focus}
        insets={insets}
        onTap={handleMapTap}
      />
      <FontScaleLimit maxFontScale={MAX_MAP_FONT_SCALE}>
        <MapControls searchBarRef={searchBarRef} isSheetOpen={isPreviewOpen || isNearbyExpanded} />
        {!isPreviewOpen && (
          <View
            aria-hidden={isNearbyExpanded}
            style={[styles.bottomControls, { bottom: collapsedSheetHeight }]}
          >
            <View style={styles.legendRow}>
              {isStepFreeMode && <StepFreeLegend />}
              <LocateButton onLocate={showNearby} />
            </View>
            <ActiveGuidanceCard />
          </View>
        )}
      </FontScaleLimit>
      {isPreviewOpen ? (
        <StationPreviewSheet
          key={visitCount}
          sheetRef={previewSheetRef}
          stationId={previewStationId}
          onHeightChange={setPreviewHeight}
          onClose={closePreview}
        />
      ) : (
        <NearbySheet
          isExpanded={isNearbyExpanded}
          onExpansionChange={changeNearbyExpansion}
          collapsedHeight={collapsedSheetHeight}
          onCollapsedHeightChange={setCollapsedSheetHeight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bottomControls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  // The locate button moves above a legend that fills the row.
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
