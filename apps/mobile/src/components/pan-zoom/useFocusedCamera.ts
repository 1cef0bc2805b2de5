import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { motion } from '../../theme';
import { getFocusCamera, panCamera, type CameraFocus, type CameraLimits } from './camera';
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
  useEffect(() => {
    if (!isMovedByUser.get()) handleFocusChange();
  }, [isMovedByUser, limits]);

  function measureViewport({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    const centerOffset = { x: (width - viewport.width) / 2, y: (height - viewport.height) / 2 };
    const isHidden = width === 0 || height === 0;
    if (isHidden || (centerOffset.x === 0 && centerOffset.y === 0)) return;

    const nextLimits = { ...limits, viewport: { width, height } };
    const camera = controller.getCamera();
    setViewport(nextLimits.viewport);
    controller.replaceCamera(
      focus && !isMovedByUser.get()
        ? getFocusCamera(focus, nextLimits, camera.scale)
        : panCamera(camera, centerOffset, nextLimits),
    );
  }

  return { controller, limits, drawnCamera, resetCamera, measureViewport };
}
