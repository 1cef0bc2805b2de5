import type { DirectionStep, Maneuver, WayKind } from './directionStep';

export interface InstructionInput extends Pick<
  DirectionStep,
  'maneuver' | 'streetName' | 'wayKind' | 'isDismounted'
> {
  /** Clockwise from north, from 0 to 360. */
  bearingDegrees: number;
}

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

const TURN_PHRASES: Record<Exclude<Maneuver, 'depart'>, string> = {
  straight: 'Continue',
  slightLeft: 'Bear left',
  left: 'Turn left',
  sharpLeft: 'Turn sharp left',
  slightRight: 'Bear right',
  right: 'Turn right',
  sharpRight: 'Turn sharp right',
  uTurn: 'Turn back',
};

const UNNAMED_WAY_PHRASES: Record<Exclude<WayKind, 'unmapped'>, string> = {
  mainRoad: 'the main road',
  street: 'the side road',
  cycleTrack: 'the cycle track',
  path: 'the path',
  steps: 'the steps',
  footTunnel: 'the foot tunnel',
};

export function formatInstruction(input: InstructionInput): string {
  const { maneuver, streetName, wayKind, isDismounted, bearingDegrees } = input;
  const heading = `Head ${COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length]}`;
  if (wayKind === 'unmapped') return `${heading} on local streets`;

  const action = maneuver === 'depart' ? heading : TURN_PHRASES[maneuver];
  const way = streetName ?? UNNAMED_WAY_PHRASES[wayKind];
  if (wayKind === 'steps') {
    return `${action} and ${isDismounted ? 'carry your cycle on' : 'take'} the steps`;
  }
  if (wayKind === 'footTunnel') {
    return isDismounted ? `Get off and push your cycle through ${way}` : `${action} through ${way}`;
  }
  if (isDismounted) return `${action} and push your cycle along ${way}`;
  return `${action} ${maneuver === 'depart' ? 'on' : 'onto'} ${way}`;
}
