import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_LABEL_FONT_SIZE } from '../../components/map-labels/labelPlacement';
import { useMinLabelFontSize } from '../../components/map-labels/useMinLabelFontSize';
import type { CameraFocus } from '../../components/pan-zoom/camera';
import { findLayoutStation } from '../../components/schematic-map/layout';
import { FULL_DETAIL_SCALE } from '../../components/schematic-map/schematicMetrics';

type SheetName = 'nearby' | 'preview';

interface FocusState {
  focus: CameraFocus | null;
  stationId?: string;
  /** Only this sheet clears the focus: the other can report its collapse after it is replaced. */
  sheetName?: SheetName;
}

const WEST_END = { x: 132, y: 120 };
const TOP_CONTROLS_HEIGHT = 112;
const BOTTOM_CONTROLS_HEIGHT = 150;
const OPEN_SHEET_HEIGHT_RATIO = 0.5;

/** Where the Map tab's camera looks. A focused station is centred above the sheet that describes it. */
export function useMapFocus() {
  const { height: windowHeight } = useWindowDimensions();
  const top = useSafeAreaInsets().top + TOP_CONTROLS_HEIGHT;
  // The scale at which the layout's labels have the user's text size, so that all of them fit.
  const minScale = (FULL_DETAIL_SCALE * useMinLabelFontSize()) / MIN_LABEL_FONT_SIZE;
  const [{ focus, stationId }, setFocusState] = useState<FocusState>({
    focus: { point: WEST_END, minScale },
  });

  const bottom =
    stationId === undefined ? BOTTOM_CONTROLS_HEIGHT : windowHeight * OPEN_SHEET_HEIGHT_RATIO;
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

  return { focus, insets, focusedStationId: stationId, focusStation, clearFocus };
}
