import {
  getPlannerEffect,
  isWithinAffectedSection,
  type LineInfo,
  type LineStatus,
} from '@alight/core';
import { View } from 'react-native';

import { findStation } from '../../data/stations';
import { getLineStrokeColor, spacing, useTheme } from '../../theme';
import { LineStripRow, type TrackState } from './LineStripRow';
import type { PillContent } from './stationPills';

export interface LineStripProps {
  line: LineInfo;
  /** Consecutive stations. */
  stationIds: string[];
  /** The track that these close is drawn as closed. */
  statuses: LineStatus[];
  findPill?: (stationId: string) => PillContent | undefined;
}

export function LineStrip({ line, stationIds, statuses, findPill }: LineStripProps) {
  const lineColor = getLineStrokeColor(line.id, line.colour, useTheme().isDark);
  const stations = stationIds.flatMap((stationId) => findStation(stationId) ?? []);

  function getTrackState(fromId: string | undefined, toId: string | undefined): TrackState {
    if (fromId === undefined || toId === undefined) return 'none';
    const isClosed = statuses.some((status) => {
      const effect = getPlannerEffect(status, line.mode);
      const isInSection =
        isWithinAffectedSection(status, fromId, toId) ||
        isWithinAffectedSection(status, toId, fromId);
      return effect === 'excludeLine' || (effect === 'excludeSections' && isInSection);
    });
    return isClosed ? 'closed' : 'open';
  }

  return (
    <View style={{ paddingVertical: spacing.xs }}>
      {stations.map((station, index) => (
        <LineStripRow
          key={index}
          station={station}
          lineColor={lineColor}
          trackAbove={getTrackState(stations[index - 1]?.id, station.id)}
          trackBelow={getTrackState(station.id, stations[index + 1]?.id)}
          pill={findPill?.(station.id)}
        />
      ))}
    </View>
  );
}
