import type { DirectionStep, Maneuver, WayKind } from './directionStep';

interface InstructionInput extends Pick<
  DirectionStep,
  'maneuver' | 'streetName' | 'wayKind' | 'isDismounted'
> {
  /** Clockwise from north, from 0 to 360. */
  bearingDegrees: number;
  previousStreetName: string | null;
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
  const compassPoint = COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
  if (wayKind === 'unmapped') return `Make your way ${compassPoint}`;

  const action = maneuver === 'depart' ? `Head ${compassPoint}` : TURN_PHRASES[maneuver];
  const way = streetName ?? UNNAMED_WAY_PHRASES[wayKind];
  const prependTurn = (sentence: string) =>
    maneuver === 'straight' ? sentence : `${action} and ${sentence.toLowerCase()}`;

  if (wayKind === 'steps') {
    return prependTurn(isDismounted ? 'Carry your cycle on the steps' : 'Take the steps');
  }
  if (wayKind === 'footTunnel') {
    return isDismounted ? `Get off and push your cycle through ${way}` : `${action} through ${way}`;
  }
  if (isDismounted) return `${prependTurn('Push your cycle')} along ${way}`;
  if (streetName !== null && streetName === input.previousStreetName) {
    return `${action} ${maneuver === 'straight' ? 'along' : 'to stay on'} ${way}`;
  }
  return `${action} ${maneuver === 'depart' ? 'on' : 'onto'} ${way}`;
}
