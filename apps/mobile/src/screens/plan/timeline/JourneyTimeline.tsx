import { isRideLeg, type AccessNeeds, type RouteLeg } from '@alight/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getLineStrokeColor, useTheme } from '../../../theme';
import { findOnwardPathNote } from './accessNotes';
import { NoteRow } from './NoteRow';
import { RideDetails } from './RideDetails';
import { StreetLegDetails } from './StreetLegDetails';
import { TimelineItem } from './TimelineItem';

interface JourneyTimelineProps<TimelineLeg> {
  legs: TimelineLeg[];
  departAt: string;
  arriveAt: string;
  isApproximate: boolean;
  needs: AccessNeeds;
  /** Rendered at the point where `leg` ends, after its change or exit. */
  renderLegEnd?: (leg: TimelineLeg) => ReactNode;
}

export function JourneyTimeline<TimelineLeg extends RouteLeg>({
  legs,
  departAt,
  arriveAt,
  isApproximate,
  needs,
  renderLegEnd,
}: JourneyTimelineProps<TimelineLeg>) {
  const { isDark } = useTheme();
  const lastLeg = legs.at(-1);

  function getTrack(leg: RouteLeg) {
    if (!isRideLeg(leg)) return 'dotted';
    return { color: getLineStrokeColor(leg.lineId, isDark) };
  }

  function renderOnwardPath(leg: RouteLeg) {
    const note = isRideLeg(leg) && findOnwardPathNote(leg, needs);
    return note && <NoteRow note={note} />;
  }

  function renderLegDetails(leg: RouteLeg) {
    return isRideLeg(leg) ? (
      <RideDetails ride={leg} needs={needs} isApproximate={isApproximate} />
    ) : (
      <StreetLegDetails leg={leg} isInitiallyExpanded={legs.length === 1} />
    );
  }

  return (
    <View>
      {legs.map((leg, legIndex) => {
        const previousLeg = legs[legIndex - 1];
        return (
          <TimelineItem
            key={legIndex}
            name={previousLeg?.toName ?? leg.fromName}
            time={previousLeg?.arriveAt ?? departAt}
            isApproximate={isApproximate}
            track={getTrack(leg)}
          >
            {previousLeg && previousLeg.toName !== leg.fromName && (
              <NoteRow
                note={{ icon: 'corner-down-right', text: `Follow the signs to ${leg.fromName}` }}
              />
            )}
            {previousLeg && renderOnwardPath(previousLeg)}
            {previousLeg && renderLegEnd?.(previousLeg)}
            {renderLegDetails(leg)}
          </TimelineItem>
        );
      })}
      {lastLeg && (
        <TimelineItem name={lastLeg.toName} time={arriveAt} isApproximate={isApproximate}>
          {renderOnwardPath(lastLeg)}
          {renderLegEnd?.(lastLeg)}
        </TimelineItem>
      )}
    </View>
  );
}
