import { useState } from 'react';
import { Share, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JourneyMap } from '../../../components/journey-map/JourneyMap';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { useSavedJourneysStore } from '../../../stores/savedJourneysStore';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing, useIsLargeText } from '../../../theme';
import { BackButton, IconButton, ScreenFooter, Sheet, SheetBackdrop, useToast } from '../../../ui';
import { NoJourneyScreen } from '../journey/NoJourneyScreen';
import { JourneyActions } from './JourneyActions';
import { JourneySteps } from './JourneySteps';
import { formatShareText } from './shareText';

/** Of the height between the toolbar and the footer. */
const COLLAPSED_SHEET_PERCENT = 70;
const SNAP_POINTS = [`${COLLAPSED_SHEET_PERCENT}%`, '100%'];
const EXPANDED_INDEX = 1;
const TOOLBAR_HEIGHT = MIN_TOUCH_TARGET + 2 * spacing.sm;

export function JourneyDetailScreen() {
  const planned = useSavedJourneysStore((state) => state.lastOpenedJourney);
  return planned ? (
    <JourneyDetail planned={planned} />
  ) : (
    <NoJourneyScreen title="No journey open" />
  );
}

function JourneyDetail({ planned }: { planned: PlannedJourney }) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [chosenIsExpanded, setIsExpanded] = useState<boolean>();
  const isExpanded = chosenIsExpanded ?? isLargeText;
  const { showToast } = useToast();
  const [mapHeight, setMapHeight] = useState(useWindowDimensions().height);
  const toolbarBottom = safeArea.top + TOOLBAR_HEIGHT;
  const collapsedSheetHeight =
    (Math.max(0, mapHeight - toolbarBottom) * COLLAPSED_SHEET_PERCENT) / 100;

  function handleSheetChange(snapIndex: number) {
    const wasDragged = (snapIndex === EXPANDED_INDEX) !== isExpanded;
    if (wasDragged) setIsExpanded(!isExpanded);
  }

  function shareJourney() {
    Share.share({ message: formatShareText(planned) }).catch(() =>
      showToast({ message: "We couldn't open sharing. Try again." }),
    );
  }

  return (
    <View style={styles.screen}>
      <View
        key={planned.journey.id}
        style={styles.mapArea}
        onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
      >
        <JourneyMap
          legs={planned.journey.legs}
          insets={{ top: toolbarBottom, bottom: collapsedSheetHeight }}
        />
        <View style={[styles.toolbar, { top: safeArea.top + spacing.sm }]}>
          <BackButton variant="floating" />
          <IconButton
            variant="floating"
            icon={isExpanded ? 'map' : 'list'}
            accessibilityLabel={isExpanded ? 'Show map' : 'Show all steps'}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.sheetToggle}
          />
          <IconButton
            variant="floating"
            icon="share"
            accessibilityLabel="Share journey"
            onPress={shareJourney}
          />
        </View>
        <Sheet
          backdropComponent={SheetBackdrop}
          enableDynamicSizing={false}
          index={isExpanded ? EXPANDED_INDEX : 0}
          onChange={handleSheetChange}
          onBackPress={isExpanded && !isLargeText ? () => setIsExpanded(false) : undefined}
          snapPoints={SNAP_POINTS}
          topInset={toolbarBottom}
        >
          <JourneySteps planned={planned} />
        </Sheet>
      </View>
      <ScreenFooter>
        <JourneyActions planned={planned} />
      </ScreenFooter>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  mapArea: { flex: 1, overflow: 'hidden' },
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  sheetToggle: { marginLeft: 'auto' },
}));
