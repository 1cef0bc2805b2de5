import { formatDistance, MODE_NAMES, type StreetLeg } from '@alight/core';
import { useState } from 'react';

import { MODE_ICONS } from '../../../components/ModeIcon';
import { NoteRow } from './NoteRow';
import { TimelineLink } from './TimelineLink';
import { WalkingDirections } from './WalkingDirections';

export function StreetLegDetails({
  leg,
  isInitiallyExpanded,
}: {
  leg: StreetLeg;
  isInitiallyExpanded: boolean;
}) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const summary = `${MODE_NAMES[leg.mode]} ${formatDistance(leg.distanceMeters)} · ${leg.durationMin} min`;
  if (leg.steps.length === 0)
    return <NoteRow note={{ icon: MODE_ICONS[leg.mode], text: summary }} />;

  return (
    <>
      <TimelineLink
        label={summary}
        accessibilityLabel={`${summary}, directions`}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <WalkingDirections steps={leg.steps} />}
    </>
  );
}
