import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { resumeUpdates, suspendUpdates } from '../../queries/updateQueue';
import { motion, useReduceMotion } from '../../theme';
import { panCamera, convertToMapPoint, zoomCamera, type CameraLimits } from './camera';
import type { Point } from './geometry';
import type { CameraController } from './useCamera';

const MOMENTUM_DURATION_MS = 700;
// A cubic ease-out starts at three times its mean speed, so it continues at the release velocity.
const MOMENTUM_SECONDS = MOMENTUM_DURATION_MS / 1000 / 3;
const MIN_MOMENTUM_POINTS_PER_SECOND = 80;
const DOUBLE_TAP_ZOOM_FACTOR = 2;
const DOUBLE_TAP_MAX_DELAY_MS = 220;
const DOUBLE_TAP_MAX_DISTANCE = 32;
const TAP_MAX_DISTANCE = 10;
const BACK_SWIPE_EDGE_WIDTH = 16;

export function usePanZoomGesture(
  controller: CameraController,
  limits: CameraLimits,
  onTap?: (mapPoint: Point) => void,
) {
  const activeGestureCount = useSharedValue(0);
  const isMotionReduced = useReduceMotion();

  // A map that unmounts during a gesture receives no end event.
  useEffect(() => resumeUpdates, []);

  return useMemo(() => {
    const { getCamera, setCamera, animateCamera, stopAnimation, requestRedraw } = controller;
    const { isMovedByUser } = controller.sharedValues;

    const startGesture = () => {
      'worklet';
      activeGestureCount.set(activeGestureCount.get() + 1);
      isMovedByUser.set(true);
      scheduleOnRN(suspendUpdates);
    };

    // Pan and pinch end in either order; only the last to end redraws.
    const endGesture = (velocityX: number, velocityY: number) => {
      'worklet';
      activeGestureCount.set(activeGestureCount.get() - 1);
      if (activeGestureCount.get() > 0) return;
      scheduleOnRN(resumeUpdates);
      // Without its animation, momentum would be a jump.
      if (isMotionReduced || Math.hypot(velocityX, velocityY) < MIN_MOMENTUM_POINTS_PER_SECOND) {
        requestRedraw(getCamera());
        return;
      }
      const offset = { x: velocityX * MOMENTUM_SECONDS, y: velocityY * MOMENTUM_SECONDS };
      animateCamera(panCamera(getCamera(), offset, limits), MOMENTUM_DURATION_MS);
    };

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      // Android otherwise follows the last finger down, and jumps when that finger lifts.
      .averageTouches(true)
      .hitSlop({ left: -BACK_SWIPE_EDGE_WIDTH })
      .onBegin(stopAnimation)
      .onStart(startGesture)
      .onChange(({ changeX, changeY }) => {
        'worklet';
        setCamera(panCamera(getCamera(), { x: changeX, y: changeY }, limits));
      })
      .onEnd(({ velocityX, velocityY }) => {
        'worklet';
        endGesture(velocityX, velocityY);
      })
      .onFinalize((_event, hasPanned) => {
        'worklet';
        // A touch that stops an animation leaves the camera short of the animation's target.
        if (!hasPanned && activeGestureCount.get() === 0) requestRedraw(getCamera());
      });

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onStart(startGesture)
      .onChange(({ scaleChange, focalX, focalY }) => {
        'worklet';
        setCamera(zoomCamera(getCamera(), scaleChange, { x: focalX, y: focalY }, limits));
      })
      .onEnd(() => {
        'worklet';
        endGesture(0, 0);
      });

    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart(({ x, y }) => {
        'worklet';
        const target = zoomCamera(getCamera(), DOUBLE_TAP_ZOOM_FACTOR, { x, y }, limits);
        isMovedByUser.set(true);
        animateCamera(target, motion.longMs);
      });

    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(TAP_MAX_DISTANCE)
      .onStart(({ x, y }) => {
        'worklet';
        if (onTap) scheduleOnRN(onTap, convertToMapPoint({ x, y }, getCamera()));
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [activeGestureCount, controller, isMotionReduced, limits, onTap]);
}
