import type BottomSheet from '@gorhom/bottom-sheet';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NextDepartures } from '../../components/arrivals/NextDepartures';
import { PlanActions } from '../../components/PlanActions';
import { StationPills } from '../../components/station/StationPills';
import { findStation } from '../../data/stations';
import { spacing, useIsLargeText } from '../../theme';
import { IconButton, Sheet, Text, useAccessibilityFocus } from '../../ui';
import { StationWarning } from './StationWarning';

interface StationPreviewSheetProps {
  sheetRef: RefObject<BottomSheet | null>;
  stationId: string;
  onClose: () => void;
}

// The library adds the content's own height as snap point 0.
const EXPANDED_SNAP_POINTS = ['100%'];
const EXPANDED_INDEX = 1;
const MAX_HEIGHT_RATIO = 0.72;
const SHORT_WINDOW_HEIGHT = 700;

/** A station's next departures. Dragging the sheet up opens the Station screen. */
export function StationPreviewSheet({ sheetRef, stationId, onClose }: StationPreviewSheetProps) {
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  // The sheet mounts off screen, where a screen reader cannot focus it.
  const [isOnScreen, setIsOnScreen] = useState(false);
  const titleRef = useAccessibilityFocus(isOnScreen ? stationId : undefined);
  const closeSheet = useCallback(() => sheetRef.current?.close(), [sheetRef]);
  const station = findStation(stationId);
  if (!station) return null;

  const openStation = () => navigation.navigate('Station', { stationId });

  function handleSnap(index: number) {
    if (index === EXPANDED_INDEX) openStation();
    else setIsOnScreen(true);
  }

  return (
    <Sheet
      ref={sheetRef}
      // Content scrolls only at the highest snap point, and large text needs to scroll.
      snapPoints={isLargeText ? undefined : EXPANDED_SNAP_POINTS}
      maxDynamicContentSize={windowHeight * MAX_HEIGHT_RATIO}
      enablePanDownToClose
      onChange={handleSnap}
      onClose={onClose}
      onBackPress={closeSheet}
    >
      <BottomSheetScrollView
        contentContainerStyle={styles.content}
        onAccessibilityEscape={closeSheet}
      >
        <View style={styles.header}>
          <View
            ref={titleRef}
            accessible
            role="heading"
            style={[styles.title, isLargeText && styles.wideTitle]}
          >
            <Text variant="title">{station.name}</Text>
          </View>
          <IconButton icon="x" accessibilityLabel="Close" onPress={closeSheet} />
          <IconButton
            icon="chevron-right"
            accessibilityLabel="Station details"
            onPress={openStation}
          />
        </View>
        <StationPills stationId={stationId} />
        <StationWarning stationId={stationId} onPress={openStation} />
        <NextDepartures
          stopId={stationId}
          rowCount={isLargeText || windowHeight < SHORT_WINDOW_HEIGHT ? 2 : 3}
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
  title: { flexGrow: 1, flexBasis: 0 },
  wideTitle: { flexBasis: '100%' },
});
