import {
  canBoardWithoutRamp,
  type AccessNeeds,
  type BoardingAccess,
  type BoardingMethod,
  type LegStationPath,
  type RouteRide,
} from '@alight/core';

import { LIFT_ICON, STEP_FREE_ICON } from '../../../components/accessIcons';
import { formatCount } from '../../../components/formatCount';
import { joinDetails, joinSpokenParts } from '../../../components/joinParts';
import type { IconName } from '../../../ui';

/** One fact about a step of a journey. */
export interface StepNote {
  icon: IconName;
  text: string;
  details?: string[];
}

export type PathKind = 'entry' | 'change' | 'exit';

const BOARDING_PHRASES: Record<BoardingMethod, string> = {
  level: 'level access',
  manualRamp: 'by ramp',
  staffAssist: 'with staff help',
};

function hasAccessNeeds({ access, maxGapMm, maxStepMm }: AccessNeeds): boolean {
  return access.length > 0 || maxGapMm !== undefined || maxStepMm !== undefined;
}

function formatLevelChanges({ lifts, stairCount, escalatorCount }: LegStationPath): string {
  if (lifts.length === 0 && stairCount === 0 && escalatorCount === 0) return 'no lift needed';
  return joinSpokenParts([
    lifts.length > 0 && formatCount(lifts.length, 'lift'),
    escalatorCount ? formatCount(escalatorCount, 'escalator') : undefined,
    stairCount ? 'stairs' : undefined,
  ]);
}

function listLiftDetails({ lifts, notes }: LegStationPath): string[] {
  const details = [
    ...(lifts.length > 0 ? [`Take ${lifts.map((lift) => lift.name).join(', then ')}`] : []),
    ...lifts.flatMap((lift) => lift.notes),
    ...notes,
  ];
  return [...new Set(details)];
}

export function describePath(path: LegStationPath, kind: PathKind, needs: AccessNeeds): StepNote {
  const subject = { entry: 'To the platform', change: 'Change', exit: 'To the street' }[kind];
  const duration = `about ${Math.max(1, path.durationMin)} min`;
  if (!hasAccessNeeds(needs)) return { icon: 'walk', text: `${subject}: ${duration}` };
  return {
    icon: path.lifts.length > 0 ? LIFT_ICON : 'walk',
    text: `${subject}: ${joinSpokenParts([formatLevelChanges(path), duration])}`,
    details: listLiftDetails(path),
  };
}

/** The change or exit that follows `ride`. */
export function findOnwardPathNote(ride: RouteRide, needs: AccessNeeds): StepNote | undefined {
  if (ride.changePath) return describePath(ride.changePath, 'change', needs);
  return ride.exitPath ? describePath(ride.exitPath, 'exit', needs) : undefined;
}

function formatMeasurements({ gapMm, stepMm }: BoardingAccess): string {
  if (gapMm === null && stepMm === null) return 'Gap and step: Not measured';
  if (gapMm !== null && stepMm !== null) return `Up to ${gapMm} mm gap, ${stepMm} mm step`;
  return joinDetails([
    gapMm === null ? 'Gap: Not measured' : `Gap up to ${gapMm} mm`,
    stepMm === null ? 'Step: Not measured' : `Step up to ${stepMm} mm`,
  ]);
}

function describeCrossing(subject: string, platform: BoardingAccess, needs: AccessNeeds): StepNote {
  const { boarding, levelAccessLocation, notes } = platform;
  const isRampNeeded = boarding.includes('manualRamp') && !canBoardWithoutRamp(platform, needs);
  const methods = boarding.map((method) => BOARDING_PHRASES[method]).join(' or ');
  return {
    icon: STEP_FREE_ICON,
    text: `${subject}: ${isRampNeeded ? 'ask staff for the ramp before you board' : methods || 'no level access or ramp listed'}`,
    details: [
      formatMeasurements(platform),
      ...(levelAccessLocation ? [`Where to board: ${levelAccessLocation}`] : []),
      ...notes,
    ],
  };
}

/** Both ends are shown before boarding: the alighting platform can decide which doors to use. */
export function listBoardingNotes(
  { boarding, alighting, toName }: RouteRide,
  needs: AccessNeeds,
): StepNote[] {
  if (!hasAccessNeeds(needs)) return [];
  if (boarding && JSON.stringify(boarding) === JSON.stringify(alighting))
    return [describeCrossing('Getting on and off', boarding, needs)];
  return [
    boarding && describeCrossing('Getting on', boarding, needs),
    alighting && describeCrossing(`Getting off at ${toName}`, alighting, needs),
  ].filter((note) => note !== null);
}
