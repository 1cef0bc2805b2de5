import { getLineInfo } from '@alight/core';
import { Fragment, memo } from 'react';
import { Path } from 'react-native-svg';

import { getLineStrokeColor, useTheme } from '../../theme';
import { formatPolylinePath } from '../pan-zoom/svgPaths';
import { LAYOUT_LINES, LAYOUT_STYLE, type LayoutSegment } from './layout';
import { LineTrack } from './LineTrack';
import { joinSegmentPaths } from './sections';

interface NetworkLinesProps {
  magnification: number;
  closedSegments?: ReadonlySet<LayoutSegment>;
}

export const NetworkLines = memo(function NetworkLines({
  magnification,
  closedSegments,
}: NetworkLinesProps) {
  const { isDark } = useTheme();
  return LAYOUT_LINES.map((line) => {
    const segments = line.segments.filter(({ isHighlightOnly }) => !isHighlightOnly);
    return (
      <Fragment key={line.id}>
        <LineTrack
          line={line}
          openPath={joinSegmentPaths(segments.filter((segment) => !closedSegments?.has(segment)))}
          closedPath={joinSegmentPaths(segments.filter((segment) => closedSegments?.has(segment)))}
          magnification={magnification}
        />
        {line.directionArrows.length > 0 && (
          <Path
            d={line.directionArrows.map(formatPolylinePath).join('')}
            stroke={getLineStrokeColor(line.id, getLineInfo(line.id).colour, isDark)}
            strokeWidth={LAYOUT_STYLE.directionArrowWidth}
          />
        )}
      </Fragment>
    );
  });
});
