import {
  getEpochMs,
  isRideLeg,
  MODE_NAMES,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  type Journey,
  type Leg,
  type RideLeg,
  type StreetLeg,
} from '@alight/core';

import { formatRideInstruction } from '../journey/journeyText';

/** The clock would skip a step of zero length. */
const MIN_STEP_DURATION_MS = 20 * MS_PER_SECOND;

type StepDetails =
  | { kind: 'walk'; leg: StreetLeg }
  /** From the street or the previous ride until the vehicle departs. */
  | { kind: 'board'; leg: RideLeg }
  | { kind: 'ride'; leg: RideLeg }
  /** The change or exit that follows a ride. */
  | { kind: 'stationPath'; leg: RideLeg }
  | { kind: 'arrival'; leg: Leg };

export type GuidanceStep = StepDetails & { title: string; startMs: number };

function listLegSteps(leg: Leg, readyAtMs: number): GuidanceStep[] {
  const departMs = getEpochMs(leg.departAt);
  if (!isRideLeg(leg))
    return [
      { kind: 'walk', leg, title: `${MODE_NAMES[leg.mode]} to ${leg.toName}`, startMs: departMs },
    ];

  const steps: GuidanceStep[] = [
    {
      kind: 'board',
      leg,
      title: formatRideInstruction(leg),
      startMs: Math.min(readyAtMs, departMs - MIN_STEP_DURATION_MS),
    },
    { kind: 'ride', leg, title: `Get off at ${leg.toName}`, startMs: departMs },
  ];
  if (leg.changePath ?? leg.exitPath) {
    const title = leg.changePath ? `Change at ${leg.toName}` : `Exit at ${leg.toName}`;
    steps.push({ kind: 'stationPath', leg, title, startMs: getEpochMs(leg.arriveAt) });
  }
  return steps;
}

/** Includes the change or exit that follows a ride. */
function getLegEndMs(leg: Leg): number {
  const path = isRideLeg(leg) ? (leg.changePath ?? leg.exitPath) : null;
  return getEpochMs(leg.arriveAt) + (path?.durationMin ?? 0) * MS_PER_MINUTE;
}

/** The steps in travel order, with increasing `startMs`. The last one is the arrival. */
export function listGuidanceSteps({ legs, departAt, arriveAt }: Journey): GuidanceStep[] {
  const steps = legs.flatMap((leg, legIndex) => {
    const previousLeg = legs[legIndex - 1];
    const legSteps = listLegSteps(
      leg,
      previousLeg ? getLegEndMs(previousLeg) : getEpochMs(departAt),
    );
    const arrival: GuidanceStep = {
      kind: 'arrival',
      leg,
      title: `Arrive at ${leg.toName}`,
      startMs: getEpochMs(arriveAt),
    };
    return legIndex === legs.length - 1 ? [...legSteps, arrival] : legSteps;
  });

  let earliestStartMs = -Infinity;
  return steps.map((step) => {
    const startMs = Math.max(step.startMs, earliestStartMs);
    earliestStartMs = startMs + MIN_STEP_DURATION_MS;
    return { ...step, startMs };
  });
}
