import { useMemo } from 'react';
import { cancelAnimation, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera } from './camera';

export type CameraController = ReturnType<typeof useCamera>;

// Beyond this distance, in points, an animation would leave the detail frame and its labels.
const EARLY_REDRAW_DISTANCE = 200;

/**
 * Holds the camera on the UI thread. `onRedraw` runs on the JS thread with the camera at which a
 * movement ends.
 */
export function useCamera(initialCamera: Camera, onRedraw: (camera: Camera) => void) {
  const translateX = useSharedValue(initialCamera.translateX);
  const translateY = useSharedValue(initialCamera.translateY);
  const scale = useSharedValue(initialCamera.scale);
  const drawnCamera = useSharedValue(initialCamera);
  const isMovedByUser = useSharedValue(false);

  return useMemo(() => {
    const getCamera = (): Camera => {
      'worklet';
      return { translateX: translateX.get(), translateY: translateY.get(), scale: scale.get() };
    };

    const setCamera = (camera: Camera) => {
      'worklet';
      translateX.set(camera.translateX);
      translateY.set(camera.translateY);
      scale.set(camera.scale);
    };

    const getDistanceFromDrawn = (camera: Camera) => {
      'worklet';
      const drawn = drawnCamera.get();
      return Math.hypot(camera.translateX - drawn.translateX, camera.translateY - drawn.translateY);
    };

    const requestRedraw = (camera: Camera) => {
      'worklet';
      if (getDistanceFromDrawn(camera) === 0 && camera.scale === drawnCamera.get().scale) return;
      drawnCamera.set(camera);
      scheduleOnRN(onRedraw, camera);
    };

    const animateCamera = (target: Camera, durationMs: number) => {
      'worklet';
      // Rasterising occupies the UI thread, so it waits for the end of the animation, except after
      // a long pan, whose destination would have no labels until then.
      if (target.scale === scale.get() && getDistanceFromDrawn(target) > EARLY_REDRAW_DISTANCE) {
        requestRedraw(target);
      }
      // `withTiming` completes at once under Reduce Motion.
      const config = { duration: durationMs, easing: Easing.out(Easing.cubic) };
      // An animation to the current value also completes at once, hence a check on all three.
      const redrawAtTarget = () => {
        'worklet';
        const isAtTarget =
          translateX.get() === target.translateX &&
          translateY.get() === target.translateY &&
          scale.get() === target.scale;
        if (isAtTarget) requestRedraw(target);
      };
      translateX.set(withTiming(target.translateX, config, redrawAtTarget));
      translateY.set(withTiming(target.translateY, config, redrawAtTarget));
      scale.set(withTiming(target.scale, config, redrawAtTarget));
    };

    const stopAnimation = () => {
      'worklet';
      cancelAnimation(translateX);
      cancelAnimation(translateY);
      cancelAnimation(scale);
    };

    // Runs on the JS thread, so that the redraw joins the caller's own state updates.
    const replaceCamera = (camera: Camera) => {
      setCamera(camera);
      drawnCamera.set(camera);
      onRedraw(camera);
    };

    const sharedValues = { translateX, translateY, scale, isMovedByUser };
    return {
      sharedValues,
      getCamera,
      setCamera,
      replaceCamera,
      animateCamera,
      stopAnimation,
      requestRedraw,
    };
  }, [translateX, translateY, scale, drawnCamera, isMovedByUser, onRedraw]);
}
