import { memo } from 'react';
import { Path, Text } from 'react-native-svg';

import { useMapColors } from '../mapColors';
import { LAYOUT_STYLE, RIVER } from './layout';

// The maps pan beyond the layout's bounds, so both ends continue in their own direction.
const EXTENDED_PATH = `${RIVER.path}h800M${RIVER.points[0]?.join(' ')}l-800 -800`;

export const River = memo(function River({ hasLabel }: { hasLabel: boolean }) {
  const mapColors = useMapColors();
  return (
    <>
      <Path d={EXTENDED_PATH} stroke={mapColors.river} strokeWidth={RIVER.width} />
      {hasLabel && (
        <Text
          {...RIVER.labelPosition}
          textAnchor="middle"
          fontFamily="System, sans-serif"
          fontSize={LAYOUT_STYLE.fontSize}
          fill={mapColors.riverLabel}
        >
          {RIVER.name}
        </Text>
      )}
    </>
  );
});
