import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Dimensions, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import {
  CAMERA_VIEW_SIZE,
  getCameraTransform,
  getFocusCamera,
  panCamera,
  type CameraFocus,
  type MapInsets,
} from './camera';
import { FrameView } from './FrameView';
import type { Point, Rect, Size } from './geometry';
import { getDetailFrame, getOverviewFrame, type MapFrame } from './mapFrame';
import { StatusBarScrim } from './StatusBarScrim';
import { useCamera } from './useCamera';
import { CAMERA_ANIMATION_MS, usePanZoomGesture } from './usePanZoomGesture';

export interface PanZoomHandle {
  /** Moves the camera back to the `focus` prop. */
  resetCamera(): void;
}

interface PanZoomViewProps {
  ref?: Ref<PanZoomHandle>;
  accessibilityLabel: string;
  backgroundColor: string;
  /** The extent of the map, in map units. */
  bounds: Rect;
  maxScale: number;
  insets: MapInsets;
  /** The camera moves here when its identity or `insets` change. `null` leaves the camera alone. */
  focus: CameraFocus | null;
  /** Drawn once, under the detail frame, so that a gesture uncovers no blank edge. */
  renderOverview: (frame: MapFrame) => ReactNode;
  /** Drawn again after each movement of the camera. */
  renderDetail: (frame: MapFrame, overviewFrame: MapFrame) => ReactNode;
  onTap?: (mapPoint: Point) => void;
}

function getWindowSize(): Size {
  const { width, height } = Dimensions.get('window');
  return { width, height };
}

/** A map surface that fills its parent. Gestures transform it on the UI thread, without a render. */
export function PanZoomView({
  ref,
  accessibilityLabel,
  backgroundColor,
  bounds,
  maxScale,
  insets: { top, bottom },
  focus,
  renderOverview,
  renderDetail,
  onTap,
}: PanZoomViewProps) {
  const [viewport, setViewport] = useState(getWindowSize);
  const limits = useMemo(
    () => ({ bounds, viewport, insets: { top, bottom }, maxScale }),
    [bounds, viewport, top, bottom, maxScale],
  );
  const [drawnCamera, setDrawnCamera] = useState(() =>
    getFocusCamera(focus ?? { bounds, maxScale }, limits),
  );
  const controller = useCamera(drawnCamera, setDrawnCamera);
  const overviewFrame = useMemo(() => getOverviewFrame(bounds, viewport), [bounds, viewport]);
  const detailFrame = useMemo(() => getDetailFrame(drawnCamera, viewport), [drawnCamera, viewport]);

  const resetCamera = useCallback(() => {
    if (!focus) return;
    const target = getFocusCamera(focus, limits, controller.getCamera().scale);
    scheduleOnUI(controller.animateCamera, target, CAMERA_ANIMATION_MS);
  }, [controller, focus, limits]);
  useEffect(resetCamera, [resetCamera]);
  useImperativeHandle(ref, () => ({ resetCamera }), [resetCamera]);

  function measureViewport({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    const centerOffset = { x: (width - viewport.width) / 2, y: (height - viewport.height) / 2 };
    const isHidden = width === 0 || height === 0;
    if (isHidden || (centerOffset.x === 0 && centerOffset.y === 0)) return;

    const nextLimits = { ...limits, viewport: { width, height } };
    const camera = controller.getCamera();
    const nextCamera = focus
      ? getFocusCamera(focus, nextLimits, camera.scale)
      : panCamera(camera, centerOffset, nextLimits);
    setViewport(nextLimits.viewport);
    controller.replaceCamera(nextCamera);
  }

  const gesture = usePanZoomGesture(controller, limits, onTap);

  const { translateX, translateY, scale } = controller.sharedValues;
  const cameraStyle = useAnimatedStyle(() => ({
    transform: getCameraTransform({
      translateX: translateX.get(),
      translateY: translateY.get(),
      scale: scale.get(),
    }),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={accessibilityLabel}
        collapsable={false}
        onLayout={measureViewport}
        style={[styles.viewport, { backgroundColor }]}
      >
        <Animated.View aria-hidden testID="map-camera" style={[styles.camera, cameraStyle]}>
          <FrameView frame={overviewFrame} backgroundColor={backgroundColor}>
            {renderOverview(overviewFrame)}
          </FrameView>
          <FrameView frame={detailFrame} backgroundColor={backgroundColor}>
            {renderDetail(detailFrame, overviewFrame)}
          </FrameView>
        </Animated.View>
        <StatusBarScrim color={backgroundColor} width={viewport.width} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
  camera: { ...CAMERA_VIEW_SIZE, pointerEvents: 'none' },
});
