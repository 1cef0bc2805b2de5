import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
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

  const previousRef = useRef({ focus, limits });
  const updateCamera = useEffectEvent(() => {
    const previous = previousRef.current;
    previousRef.current = { focus, limits };
    const hasNewFocus = focus !== previous.focus;
    const isFollowingFocus = focus !== null && (hasNewFocus || !isMovedByUser.get());

    if (viewport !== previous.limits.viewport || maxScale !== previous.limits.maxScale) {
      const camera = convertCamera(controller.getCamera(), previous.limits, limits);
      controller.replaceCamera(
        isFollowingFocus ? getFocusCamera(focus, limits, camera.scale) : camera,
      );
    } else if (isFollowingFocus && (hasNewFocus || limits !== previous.limits)) {
      resetCamera();
    }
  });
  // A parent can derive its insets from the same layout pass, so a resize applies after both commit.
  useLayoutEffect(() => updateCamera(), [focus, limits]);

  function measureViewport({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    const isHidden = width === 0 || height === 0;
    const isUnchanged = width === viewport.width && height === viewport.height;
    if (!isHidden && !isUnchanged) setViewport({ width, height });
  }

  return { controller, limits, drawnCamera, resetCamera, measureViewport };
}
