import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFrameTransform } from './camera';
import type { MapFrame } from './mapFrame';

interface FrameViewProps {
  frame: MapFrame;
  backgroundColor: string;
  children: ReactNode;
}

/**
 * Positions a frame in map units inside the camera's view. Its transform and its content change in
 * one commit and the camera's transform is never reset, so a redraw cannot shift the map.
 */
export function FrameView({ frame, backgroundColor, children }: FrameViewProps) {
  const { region, scale, size } = frame;
  const transform = getFrameTransform(region, scale, size);
  return (
    <View testID="map-frame" style={[styles.frame, size, { backgroundColor, transform }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0 },
});
