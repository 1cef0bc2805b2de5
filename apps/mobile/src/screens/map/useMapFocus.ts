import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapFontScale } from '../../components/map-labels/mapFontScale';
import type { CameraFocus } from '../../components/pan-zoom/camera';
import { findLayoutStation } from '../../components/schematic-map/layout';
import { FULL_DETAIL_SCALE } from '../../components/schematic-map/schematicMetrics';
import { useTheme } from '../../theme';

type SheetName = 'nearby' | 'preview';

interface FocusState {
  focus: CameraFocus | null;
  stationId?: string;
  /** Only this sheet clears the focus: the other can report its collapse after it is replaced. */
  sheetName?: SheetName;
}

const WEST_END = { x: 132, y: 120 };
const SEARCH_BAR_HEIGHT = 56;
const TOP_CONTROLS_HEIGHT = 112;
const BOTTOM_CONTROLS_HEIGHT = 150;
const NEARBY_SHEET_HEIGHT_RATIO = 0.5;

/** Where the Map tab's camera looks. A focused station is centred above the sheet that describes it. */
export function useMapFocus() {
  const { height: windowHeight } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const { isNarrow } = useTheme();
  // The scale at which the layout's labels have the user's text size, so that all of them fit.
  const minScale = FULL_DETAIL_SCALE * useMapFontScale();
  const [{ focus, stationId, sheetName: openSheetName }, setFocusState] = useState<FocusState>({
    focus: { point: WEST_END, minScale },
  });
  const nearbyHeight = windowHeight * NEARBY_SHEET_HEIGHT_RATIO;
  const [previewHeight, setPreviewHeight] = useState(nearbyHeight);

  const top = safeArea.top + (isNarrow && openSheetName ? SEARCH_BAR_HEIGHT : TOP_CONTROLS_HEIGHT);
  const sheetHeights = { nearby: nearbyHeight, preview: previewHeight };
  const bottom = openSheetName ? sheetHeights[openSheetName] : BOTTOM_CONTROLS_HEIGHT;
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);

  const focusStation = useCallback(
    (id: string, sheetName: SheetName) => {
      const point = findLayoutStation(id)?.position;
      setFocusState({ stationId: id, sheetName, focus: point ? { point, minScale } : null });
    },
    [minScale],
  );
  const clearFocus = useCallback(
    (sheetName: SheetName) =>
      setFocusState((state) => (state.sheetName === sheetName ? { focus: null } : state)),
    [],
  );

  return { focus, insets, focusedStationId: stationId, focusStation, clearFocus, setPreviewHeight };
}
