import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraFocus } from '../../components/pan-zoom/camera';
import { findLayoutStation } from '../../components/schematic-map/layout';

interface FocusState {
  focus: CameraFocus | null;
  stationId?: string;
}

const WEST_END_FOCUS: CameraFocus = { point: { x: 112, y: 130 }, minScale: 0.9 };
const STATION_MIN_SCALE = 0.9;
const TOP_CONTROLS_HEIGHT = 112;
const BOTTOM_CONTROLS_HEIGHT = 150;
const OPEN_SHEET_HEIGHT_RATIO = 0.44;

/** Where the Map tab's camera looks. A focused station is centred above the sheet that describes it. */
export function useMapFocus() {
  const { height: windowHeight } = useWindowDimensions();
  const top = useSafeAreaInsets().top + TOP_CONTROLS_HEIGHT;
  const [{ focus, stationId }, setFocusState] = useState<FocusState>({ focus: WEST_END_FOCUS });

  const bottom =
    stationId === undefined ? BOTTOM_CONTROLS_HEIGHT : windowHeight * OPEN_SHEET_HEIGHT_RATIO;
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);

  const focusStation = useCallback((id: string) => {
    const point = findLayoutStation(id)?.position;
    setFocusState({ stationId: id, focus: point ? { point, minScale: STATION_MIN_SCALE } : null });
  }, []);
  const clearFocus = useCallback(
    () => setFocusState((state) => (state.stationId === undefined ? state : { focus: null })),
    [],
  );

  return { focus, insets, focusedStationId: stationId, focusStation, clearFocus };
}
