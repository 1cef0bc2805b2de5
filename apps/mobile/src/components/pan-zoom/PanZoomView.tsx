import { useImperativeHandle, useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CAMERA_VIEW_SIZE, getCameraTransform, type CameraFocus, type MapInsets } from './camera';
import { FrameView } from './FrameView';
import type { Point, Rect } from './geometry';
import { getDetailFrame, getOverviewFrame, type MapFrame } from './mapFrame';
import { StatusBarScrim } from './StatusBarScrim';
import { useFocusedCamera } from './useFocusedCamera';
import { usePanZoomGesture } from './usePanZoomGesture';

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
  minScale?: number;
  maxScale: number;
  insets: MapInsets;
  /** The camera moves here when its identity changes. `null` leaves the camera unchanged. */
  focus: CameraFocus | null;
  /** Drawn once, under the detail frame, so that a gesture uncovers no blank edge. */
  renderOverview: (frame: MapFrame) => ReactNode;
  /** Drawn again after each movement of the camera. */
  renderDetail: (frame: MapFrame, overviewFrame: MapFrame) => ReactNode;
  /** Controls that depend on the detail frame but do not move with the map. */
  renderOverlay?: (frame: MapFrame) => ReactNode;
  onTap?: (mapPoint: Point) => void;
}

/**
 * A map surface that fills its parent. Gestures transform it on the UI thread, without a render.
 */
export function PanZoomView({
  ref,
  accessibilityLabel,
  backgroundColor,
  bounds,
  minScale,
  maxScale,
  insets,
  focus,
  renderOverview,
  renderDetail,
  renderOverlay,
  onTap,
}: PanZoomViewProps) {
  const { controller, limits, drawnCamera, resetCamera, measureViewport } = useFocusedCamera(
    focus,
    { bounds, minScale, maxScale, insets },
  );
  const gesture = usePanZoomGesture(controller, limits, onTap);
  useImperativeHandle(ref, () => ({ resetCamera }));

  const { viewport } = limits;
  const overviewFrame = useMemo(() => getOverviewFrame(bounds, viewport), [bounds, viewport]);
  const detailFrame = useMemo(() => getDetailFrame(drawnCamera, viewport), [drawnCamera, viewport]);

  const { translateX, translateY, scale } = controller.sharedValues;
  const cameraStyle = useAnimatedStyle(() => ({
    transform: getCameraTransform({
      translateX: translateX.get(),
      translateY: translateY.get(),
      scale: scale.get(),
    }),
  }));

  return (
    <>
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
      {renderOverlay?.(detailFrame)}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
  camera: { ...CAMERA_VIEW_SIZE, pointerEvents: 'none' },
});
