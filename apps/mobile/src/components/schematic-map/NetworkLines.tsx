import { memo } from 'react';

import { LAYOUT_LINES, listDrawnSegments, type LayoutSegment } from './layout';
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
  return LAYOUT_LINES.map((line) => {
    const segments = listDrawnSegments(line);
    return (
      <LineTrack
        key={line.id}
        line={line}
        openPath={joinSegmentPaths(segments.filter((segment) => !closedSegments?.has(segment)))}
        closedPath={joinSegmentPaths(segments.filter((segment) => closedSegments?.has(segment)))}
        magnification={magnification}
      />
    );
  });
});
