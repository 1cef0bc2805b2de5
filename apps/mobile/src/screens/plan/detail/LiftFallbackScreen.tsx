import { isRideLeg, type AccessNeeds, type LiftFallback } from '@alight/core';
import { useState } from 'react';

import type { ScreenProps } from '../../../navigation/types';
import { Banner, Card, RadioRow, RowGroup, Screen, Section, Text } from '../../../ui';
import { LIFT_ICON } from '../journey/accessIcons';
import { describePath, type PathKind } from '../timeline/accessNotes';
import { JourneyTimeline } from '../timeline/JourneyTimeline';
import { NoteRow } from '../timeline/NoteRow';

const HELP_MESSAGE = 'Ask a member of staff, or press the button on a Help Point.';

function formatLiftNames({ lifts }: LiftFallback): string {
  return lifts.map((lift) => lift.name).join(' or ');
}

export function LiftFallbackScreen({ route }: ScreenProps<'LiftFallback'>) {
  const { ride, needs } = route.params;
  const [fallbackIndex, setFallbackIndex] = useState(0);
  const fallback = ride.liftFallbacks[fallbackIndex];

  return (
    <Screen title="If a lift is out" subtitle={ride.toName}>
      {ride.liftFallbacks.length > 1 && (
        <Section title="Which lift?">
          <RowGroup role="radiogroup">
            {ride.liftFallbacks.map((option, optionIndex) => (
              <RadioRow
                key={optionIndex}
                icon={LIFT_ICON}
                title={formatLiftNames(option)}
                isSelected={optionIndex === fallbackIndex}
                onPress={() => setFallbackIndex(optionIndex)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {fallback && (
        <Section
          key={fallbackIndex}
          variant="rowTitle"
          title={`Without ${formatLiftNames(fallback)}`}
        >
          <FallbackRoute
            fallback={fallback}
            pathKind={ride.changePath ? 'change' : 'exit'}
            needs={needs}
          />
        </Section>
      )}
      <Text variant="caption">
        Stored with your journey, so it opens with no signal. It avoids the lift faults reported
        when you planned.
      </Text>
    </Screen>
  );
}

interface FallbackRouteProps {
  fallback: LiftFallback;
  pathKind: PathKind;
  needs: AccessNeeds;
}

function FallbackRoute({
  fallback: { otherPath, onwardRoute },
  pathKind,
  needs,
}: FallbackRouteProps) {
  if (otherPath) {
    return (
      <>
        <Banner
          tone="success"
          title="There is another way through this station."
          message="The rest of your journey stays the same."
        />
        <Card>
          <NoteRow size="large" note={describePath(otherPath, pathKind, needs)} />
        </Card>
      </>
    );
  }

  if (!onwardRoute) {
    return (
      <Banner
        tone="warning"
        title="We know of no other step-free route from this platform."
        message={HELP_MESSAGE}
      />
    );
  }

  const { startPath, legs, arriveAt, delayMin } = onwardRoute;
  const [firstLeg] = legs;
  const isChange =
    firstLeg && isRideLeg(firstLeg) && firstLeg.mode !== 'bus' && !firstLeg.entryPath;
  return (
    <>
      <Banner
        tone="primary"
        icon="corner-up-right"
        title="Take this step-free route from the platform."
        message={delayMin > 0 ? `It adds about ${delayMin} min.` : 'It takes no longer.'}
      />
      <Card>
        <NoteRow
          size="large"
          note={
            startPath
              ? describePath(startPath, isChange ? 'change' : 'exit', needs)
              : { icon: 'map-pin', text: 'Stay on the platform where you got off' }
          }
        />
      </Card>
      {firstLeg && (
        <JourneyTimeline
          isApproximate
          legs={legs}
          departAt={firstLeg.departAt}
          arriveAt={arriveAt}
          needs={needs}
        />
      )}
    </>
  );
}
