import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { radius as radii, useTheme } from '../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder shape. `SkeletonGroup` animates and labels a set of them. */
export function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.badge,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.outline }, style]}
    />
  );
}
