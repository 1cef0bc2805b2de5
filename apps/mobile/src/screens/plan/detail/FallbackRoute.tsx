import {
  isRideLeg,
  listPathLiftIds,
  type AccessNeeds,
  type LiftFallback,
  type NetworkStatus,
} from '@alight/core';

import { LIFT_ICON } from '../../../components/accessIcons';
import { Banner, Card } from '../../../ui';
import { applyStatus, listBlockingDisruptions } from '../journey/disruptions';
import { describePath, type PathKind, type StepNote } from '../timeline/accessNotes';
import { JourneyTimeline } from '../timeline/JourneyTimeline';
import { NoteRow } from '../timeline/NoteRow';

const HELP_MESSAGE = 'Ask a member of staff, or press the button on a Help Point.';

export function isAnyLiftOut(liftIds: string[], status: NetworkStatus | undefined): boolean {
  const brokenLiftIds = status?.liftOutages.flatMap((outage) => outage.liftIds) ?? [];
  return liftIds.some((liftId) => brokenLiftIds.includes(liftId));
}

function describeStart(
  { startPath, legs: [firstLeg] }: NonNullable<LiftFallback['onwardRoute']>,
  needs: AccessNeeds,
): StepNote {
  if (!startPath) return { icon: 'map-pin', text: 'Stay on the same platform' };
  const isChange =
    firstLeg && isRideLeg(firstLeg) && firstLeg.mode !== 'bus' && !firstLeg.entryPath;
  return describePath(startPath, isChange ? 'change' : 'exit', needs);
}

interface FallbackRouteProps {
  fallback: LiftFallback;
  pathKind: PathKind;
  needs: AccessNeeds;
  /** The last status known on the phone, which can be newer than the fallback. */
  status: NetworkStatus | undefined;
}

export function FallbackRoute({
  fallback: { otherPath, onwardRoute },
  pathKind,
  needs,
  status,
}: FallbackRouteProps) {
  const blockedBanner = (
    <Banner
      tone="error"
      icon={LIFT_ICON}
      title="This route is now disrupted too."
      message={HELP_MESSAGE}
    />
  );

  if (otherPath) {
    return (
      <>
        {isAnyLiftOut(listPathLiftIds(otherPath), status) ? (
          blockedBanner
        ) : (
          <Banner
            tone="success"
            title="There is another way through this station."
            message="The rest of your journey stays the same."
          />
        )}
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

  const { startPath, arriveAt, delayMin } = onwardRoute;
  const legs = status ? applyStatus(onwardRoute.legs, needs.access, status) : onwardRoute.legs;
  const isBlocked =
    isAnyLiftOut(startPath ? listPathLiftIds(startPath) : [], status) ||
    listBlockingDisruptions(legs).length > 0;
  return (
    <>
      {isBlocked ? (
        blockedBanner
      ) : (
        <Banner
          tone="primary"
          icon="corner-up-right"
          title="Take this step-free route from the platform."
          message={delayMin > 0 ? `It adds about ${delayMin} min.` : 'It takes no longer.'}
        />
      )}
      <Card>
        <NoteRow size="large" note={describeStart(onwardRoute, needs)} />
      </Card>
      {legs[0] && (
        <JourneyTimeline
          isApproximate
          legs={legs}
          departAt={legs[0].departAt}
          arriveAt={arriveAt}
          needs={needs}
        />
      )}
    </>
  );
}
