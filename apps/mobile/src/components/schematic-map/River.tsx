import { memo } from 'react';
import { Path, Text } from 'react-native-svg';

import { useMapColors } from '../mapColors';
import { LAYOUT_STYLE, RIVER } from './layout';

export const River = memo(function River({ hasLabel }: { hasLabel: boolean }) {
  const mapColors = useMapColors();
  return (
    <>
      <Path d={RIVER.path} stroke={mapColors.river} strokeWidth={RIVER.width} />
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
