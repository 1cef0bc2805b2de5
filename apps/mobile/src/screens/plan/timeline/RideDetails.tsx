import type { AccessNeeds, RouteRide } from '@alight/core';
import { useState } from 'react';

import { Text } from '../../../ui';
import { formatRideLength } from '../journey/journeyText';
import { describePath, listBoardingNotes } from './accessNotes';
import { DisruptionBanner } from './DisruptionBanner';
import { NoteRow } from './NoteRow';
import { RideHeading } from './RideHeading';
import { StopList } from './StopList';
import { TimelineLink } from './TimelineLink';

interface RideDetailsProps {
  ride: RouteRide;
  needs: AccessNeeds;
  isApproximate: boolean;
}

export function RideDetails({ ride, needs, isApproximate }: RideDetailsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {ride.entryPath && <NoteRow note={describePath(ride.entryPath, 'entry', needs)} />}
      <RideHeading ride={ride} isApproximate={isApproximate} />
      {ride.disruptions.map((disruption, disruptionIndex) => (
        <DisruptionBanner key={disruptionIndex} disruption={disruption} ride={ride} />
      ))}
      {listBoardingNotes(ride, needs).map((note) => (
        <NoteRow key={note.text} note={note} />
      ))}
      {ride.stops.length > 2 ? (
        <TimelineLink
          label={formatRideLength(ride)}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : (
        <Text variant="captionStrong" color="textSecondary">
          {formatRideLength(ride)}
        </Text>
      )}
      {isExpanded && <StopList ride={ride} isApproximate={isApproximate} />}
    </>
  );
}
