import { memo } from 'react';
import { Path } from 'react-native-svg';

import { getLineStrokeColor, useTheme } from '../../theme';
import { formatPolylinePath } from '../pan-zoom/svgPaths';
import { LAYOUT_STYLE, type LayoutLine } from './layout';

interface LineTrackProps {
  line: LayoutLine;
  openPath: string;
  closedPath?: string;
  magnification: number;
}

const { lineWidth, lineCasingWidth, innerStripeWidth, innerStripeDashArray } = LAYOUT_STYLE;
const CLOSED_DASH_LENGTHS = [7, 6];
const CLOSED_OPACITY = 0.55;

/** Paths are strings, so a line renders again only when its own open or closed track changes. */
export const LineTrack = memo(function LineTrack({
  line,
  openPath,
  closedPath = '',
  magnification,
}: LineTrackProps) {
  const { colors, isDark } = useTheme();
  const color = getLineStrokeColor(line.id, isDark);
  // A magnified casing would erase the neighbouring line, and a magnified stripe would blur.
  const isDetailed = magnification === 1 && openPath !== '';
  return (
    <>
      {closedPath !== '' && (
        <Path
          testID={`map-closed-${line.id}`}
          d={closedPath}
          stroke={color}
          strokeOpacity={CLOSED_OPACITY}
          strokeWidth={lineWidth * magnification}
          strokeDasharray={CLOSED_DASH_LENGTHS.map((length) => length * magnification)}
          strokeLinecap="butt"
        />
      )}
      {isDetailed && (
        <Path
          testID={`map-casing-${line.id}`}
          d={openPath}
          stroke={colors.background}
          strokeWidth={lineCasingWidth}
        />
      )}
      {openPath !== '' && (
        <Path
          testID={`map-line-${line.id}`}
          d={openPath}
          stroke={color}
          strokeWidth={lineWidth * magnification}
        />
      )}
      {isDetailed && line.strokeStyle !== 'solid' && (
        <Path
          d={openPath}
          stroke={colors.background}
          strokeWidth={innerStripeWidth}
          strokeDasharray={line.strokeStyle === 'dashedStripe' ? innerStripeDashArray : undefined}
        />
      )}
      {line.directionArrows.length > 0 && (
        <Path
          d={line.directionArrows.map(formatPolylinePath).join('')}
          stroke={color}
          strokeWidth={LAYOUT_STYLE.directionArrowWidth}
        />
      )}
    </>
  );
});
