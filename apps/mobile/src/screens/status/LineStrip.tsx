import {
  getPlannerEffect,
  isWithinAffectedSection,
  type LineInfo,
  type LineStatus,
  type StationSummary,
  type StepFreeLevel,
} from '@alight/core';
import { View } from 'react-native';

import { findStation, getStationFacilities } from '../../data/stations';
import { getLineStrokeColor, spacing, useTheme } from '../../theme';
import { buildNeighbours } from './lineBranches';
import { LineStripRow, type TrackState } from './LineStripRow';
import type { PillContent } from './stationPills';

export interface LineStripProps {
  line: LineInfo;
  /** Consecutive stations. */
  stationIds: string[];
  /** The track that these close is drawn as closed. */
  statuses: LineStatus[];
  findPill: (stationId: string) => PillContent | undefined;
}

export function LineStrip({ line, stationIds, statuses, findPill }: LineStripProps) {
  const lineColor = getLineStrokeColor(line.id, useTheme().isDark);
  const neighbours = buildNeighbours(line.id);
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

  // A station at the end of a strip can still be served by track that the strip does not show.
  function hasService(stationId: string, index: number): boolean {
    const adjacentIds = neighbours.get(stationId) ?? [stationIds[index - 1], stationIds[index + 1]];
    return [...adjacentIds].some((adjacentId) => getTrackState(stationId, adjacentId) !== 'closed');
  }

  return (
    <View style={{ paddingVertical: spacing.xs }}>
      {stations.map((station, index) => (
        <LineStripRow
          key={index}
          station={station}
          stepFreeLevel={getLineStepFreeLevel(station, line.id)}
          hasService={hasService(station.id, index)}
          lineColor={lineColor}
          trackAbove={getTrackState(stations[index - 1]?.id, station.id)}
          trackBelow={getTrackState(station.id, stations[index + 1]?.id)}
          pill={findPill(station.id)}
        />
      ))}
    </View>
  );
}

/** An interchange can be step-free for one of its lines and not for another. */
function getLineStepFreeLevel(station: StationSummary, lineId: string): StepFreeLevel {
  const platforms = getStationFacilities(station).platforms.filter(({ lineIds }) =>
    lineIds.includes(lineId),
  );
  const stepFreeCount = platforms.filter(({ isStepFree }) => isStepFree).length;
  if (stepFreeCount === 0) return 'none';
  return stepFreeCount === platforms.length ? 'full' : 'partial';
}
