import { formatDistance, getEpochMs, MS_PER_MINUTE, type AccessNeeds } from '@alight/core';

import { formatCount } from '../../../components/formatCount';
import { joinDetails } from '../../../components/joinParts';
import { LineBadge } from '../../../components/LineBadge';
import { Text, WrapRow } from '../../../ui';
import { listDepartureDetails } from '../journey/journeyText';
import { describePath, findOnwardPathNote, listBoardingNotes } from '../timeline/accessNotes';
import { NoteRow } from '../timeline/NoteRow';
import { WalkingDirections } from '../timeline/WalkingDirections';
import type { GuidanceStep } from './guidanceSteps';
import { listRemainingStops, RideProgress } from './RideProgress';

interface StepDetailsProps {
  step: GuidanceStep;
  needs: AccessNeeds;
  isApproximate: boolean;
  /** The current time minus the traveller's delay. */
  planTimeMs: number;
}

export function StepDetails({
  step: { kind, leg },
  needs,
  isApproximate,
  planTimeMs,
}: StepDetailsProps) {
  switch (kind) {
    case 'walk':
      return (
        <>
          <Text color="textSecondary">{`${formatDistance(leg.distanceMeters)} · ${leg.durationMin} min`}</Text>
          <WalkingDirections size="large" steps={leg.steps} />
        </>
      );
    case 'board':
      return (
        <>
          <WrapRow>
            <LineBadge lineId={leg.lineId} />
            <Text variant="bodyStrong">
              {joinDetails(listDepartureDetails(leg, isApproximate))}
            </Text>
          </WrapRow>
          {leg.entryPath && (
            <NoteRow size="large" note={describePath(leg.entryPath, 'entry', needs)} />
          )}
          {listBoardingNotes(leg, needs).map((note) => (
            <NoteRow key={note.text} size="large" note={note} />
          ))}
        </>
      );
    case 'ride': {
      const stops = listRemainingStops(leg, planTimeMs);
      const remainingMin = Math.ceil((getEpochMs(leg.arriveAt) - planTimeMs) / MS_PER_MINUTE);
      return (
        <>
          <WrapRow>
            <LineBadge lineId={leg.lineId} />
            <Text color="textSecondary">
              {remainingMin > 0
                ? `${formatCount(stops.length, 'stop')} to go · about ${remainingMin} min`
                : 'Running later than planned'}
            </Text>
          </WrapRow>
          <RideProgress lineId={leg.lineId} stops={remainingMin > 0 ? stops : leg.stops.slice(1)} />
        </>
      );
    }
    case 'stationPath': {
      const note = findOnwardPathNote(leg, needs);
      return note && <NoteRow size="large" note={note} />;
    }
    case 'arrival':
      return (
        <Text color="textSecondary">
          That is the end of your journey. If you are still on the way, go back a step.
        </Text>
      );
  }
}
