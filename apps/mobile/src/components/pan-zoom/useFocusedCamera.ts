import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { motion } from '../../theme';
import { convertCamera, getFocusCamera, type CameraFocus, type CameraLimits } from './camera';
import type { Size } from './geometry';
import { useCamera } from './useCamera';

function getWindowSize(): Size {
  const { width, height } = Dimensions.get('window');
  return { width, height };
}

/** A camera that moves to each new `focus`, and holds it through layout changes until a gesture. */
export function useFocusedCamera(
  focus: CameraFocus | null,
  { bounds, minScale, maxScale, insets: { top, bottom } }: Omit<CameraLimits, 'viewport'>,
) {
  const [viewport, setViewport] = useState(getWindowSize);
  const limits = useMemo(
    () => ({ bounds, viewport, insets: { top, bottom }, minScale, maxScale }),
    [bounds, viewport, top, bottom, minScale, maxScale],
  );
  const [drawnCamera, setDrawnCamera] = useState(() =>
    getFocusCamera(focus ?? { bounds, maxScale }, limits),
  );
  const controller = useCamera(drawnCamera, setDrawnCamera);
  const { isMovedByUser } = controller.sharedValues;

  function resetCamera() {
    if (!focus) return;
    isMovedByUser.set(false);
    const target = getFocusCamera(focus, limits, controller.getCamera().scale);
    scheduleOnUI(controller.animateCamera, target, motion.longMs);
  }

  const handleFocusChange = useEffectEvent(resetCamera);
  useEffect(() => handleFocusChange(), [focus]);

  // A parent can derive its insets from the same layout pass, so a resize applies after both commit.
  const previousLimitsRef = useRef(limits);
  const handleLimitsChange = useEffectEvent(() => {
    const previousLimits = previousLimitsRef.current;
    previousLimitsRef.current = limits;
    const isFollowingFocus = focus !== null && !isMovedByUser.get();
    const isResized = viewport !== previousLimits.viewport || maxScale !== previousLimits.maxScale;
    if (isResized) {
      const camera = convertCamera(controller.getCamera(), previousLimits, limits);
      controller.replaceCamera(
        isFollowingFocus ? getFocusCamera(focus, limits, camera.scale) : camera,
      );
    } else if (isFollowingFocus) {
      resetCamera();
    }
  });
  useLayoutEffect(() => handleLimitsChange(), [limits]);

  function measureViewport({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    const isHidden = width === 0 || height === 0;
    const isUnchanged = width === viewport.width && height === viewport.height;
    if (!isHidden && !isUnchanged) setViewport({ width, height });
  }

  return { controller, limits, drawnCamera, resetCamera, measureViewport };
}
