import { formatStationZones } from '@alight/core';
import type BottomSheet from '@gorhom/bottom-sheet';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlanActions } from '../../components/PlanActions';
import { getStationBadgeKinds } from '../../components/schematic-map/mapStatus';
import { findStation } from '../../data/stations';
import { useStatus } from '../../queries/useStatus';
import { spacing, useTheme } from '../../theme';
import { IconButton, Sheet, SHEET_HANDLE_HEIGHT, Text, useAccessibilityFocus } from '../../ui';
import { NextDepartures } from './NextDepartures';
import { StationPills } from './StationPills';
import { StationWarning } from './StationWarning';

interface StationPreviewSheetProps {
  sheetRef: RefObject<BottomSheet | null>;
  stationId: string;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

// The library adds the content's own height as snap point 0.
const EXPANDED_SNAP_POINTS = ['100%'];
const EXPANDED_INDEX = 1;
const MAX_HEIGHT_RATIO = 0.66;
const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** A station's next departures. Dragging the sheet up opens the Station screen. */
export function StationPreviewSheet({
  sheetRef,
  stationId,
  onHeightChange,
  onClose,
}: StationPreviewSheetProps) {
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const maxHeight = windowHeight * MAX_HEIGHT_RATIO;
  const { isLargeText, isNarrow } = useTheme();
  const isSmallScreen = isNarrow || windowHeight < MIN_REGULAR_WINDOW_HEIGHT;
  const warningKind = getStationBadgeKinds(useStatus().data, true).get(stationId);
  const isStationClosed = warningKind === 'closed';
  // The sheet mounts off screen, where a screen reader cannot focus it.
  const [isOnScreen, setIsOnScreen] = useState(false);
  const titleRef = useAccessibilityFocus(isOnScreen ? stationId : undefined);
  const closeSheet = useCallback(() => sheetRef.current?.close(), [sheetRef]);
  const station = findStation(stationId);
  if (!station) return null;

  const zonesLabel = formatStationZones(station.zones);
  const openStation = () => navigation.navigate('Station', { stationId });

  function handleSnap(index: number) {
    if (index !== EXPANDED_INDEX) setIsOnScreen(true);
    else if (navigation.isFocused()) openStation();
  }

  return (
    <Sheet
      ref={sheetRef}
      // Content scrolls only at the highest snap point, and a small screen needs to scroll.
      snapPoints={isSmallScreen ? undefined : EXPANDED_SNAP_POINTS}
      maxDynamicContentSize={maxHeight}
      enablePanDownToClose
      onChange={handleSnap}
      onClose={onClose}
      onBackPress={closeSheet}
    >
      <BottomSheetScrollView
        contentContainerStyle={styles.content}
        onContentSizeChange={(_width, height) =>
          onHeightChange(Math.min(maxHeight, SHEET_HANDLE_HEIGHT + height))
        }
        onAccessibilityEscape={closeSheet}
      >
        <View style={styles.header}>
          <View
            ref={titleRef}
            accessible
            role="heading"
            style={isLargeText ? styles.wrappingTitle : styles.title}
          >
            <Text variant="title">{station.name}</Text>
            {zonesLabel ? <Text variant="caption">{zonesLabel}</Text> : null}
          </View>
          <View style={styles.buttons}>
            <IconButton icon="x" accessibilityLabel="Close" onPress={closeSheet} />
            <IconButton
              icon="chevron-right"
              accessibilityLabel="Station details"
              onPress={openStation}
            />
          </View>
        </View>
        <StationPills station={station} isStationClosed={isStationClosed} />
        {warningKind && <StationWarning kind={warningKind} onPress={openStation} />}
        <NextDepartures
          stationId={stationId}
          rowCount={isSmallScreen ? 2 : 3}
          isStationClosed={isStationClosed}
        />
        <PlanActions location={station} />
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  title: { flex: 1 },
  // A long name takes its own line, below the buttons.
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
