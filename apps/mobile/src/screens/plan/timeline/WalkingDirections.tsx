import { formatDistance, type DirectionStep } from '@alight/core';
import type { ComponentProps } from 'react';

import { MANEUVER_ICONS } from '../../../components/maneuverIcons';
import { NoteRow } from './NoteRow';

interface WalkingDirectionsProps extends Pick<ComponentProps<typeof NoteRow>, 'size'> {
  steps: DirectionStep[];
}

export function WalkingDirections({ steps, size }: WalkingDirectionsProps) {
  return steps.map(({ instruction, maneuver, distanceMeters }, stepIndex) => (
    <NoteRow
      key={stepIndex}
      size={size}
      note={{
        icon: MANEUVER_ICONS[maneuver],
        text: instruction,
        details: [formatDistance(distanceMeters)],
      }}
    />
  ));
}
