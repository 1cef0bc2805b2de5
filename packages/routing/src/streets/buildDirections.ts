import { formatInstruction, type DirectionStep, type Maneuver, type WayKind } from '@alight/core';

import { getInitialBearingDegrees, getTurnDegrees, unprojectToLatLon } from './geometry';
import { listSectionPoints, sumSectionMeters, type PathSection } from './pathSections';
import { isMainRoad, isTrafficFree } from './Ways';

type StreetMode = 'walking' | 'cycle';

/** A shorter run, such as a road crossing, gets no step of its own. */
const MIN_STEP_METERS = 25;
/** Slip roads and cycle bypasses at junctions have no name, and are longer than a crossing. */
const MIN_UNNAMED_STEP_METERS = 45;
/** A shorter straight line is the way from a door to the street. */
const MIN_UNMAPPED_STEP_METERS = 100;
const MIN_SLIGHT_TURN_DEGREES = 25;
const MIN_TURN_DEGREES = 55;
const MIN_SHARP_TURN_DEGREES = 130;
const MIN_U_TURN_DEGREES = 165;

/** Consecutive sections that one instruction describes. */
interface Run {
  /** Equal for sections that read as the same way. */
  key: string;
  /** Steps and dismounting are announced however short they are. */
  isAlwaysAnnounced: boolean;
  sections: PathSection[];
}

export function buildDirections(sections: PathSection[], mode: StreetMode): DirectionStep[] {
  const runs = groupRuns(sections, mode);
  const announcedRuns = new Set(runs.filter(isAnnounced));
  if (announcedRuns.size === 0) announcedRuns.add(getLongestRun(runs));

  const steps: DirectionStep[] = [];
  let previousRun: Run | undefined;
  let pendingMeters = 0;
  for (const run of runs) {
    if (announcedRuns.has(run)) {
      if (!previousRun || !isContinuation(previousRun, run)) {
        const maneuver = previousRun ? getManeuver(measureTurnDegrees(previousRun, run)) : 'depart';
        steps.push(createStep(run, maneuver, steps.at(-1)?.streetName ?? null, mode));
      }
      previousRun = run;
    }
    pendingMeters += sumSectionMeters(run.sections);
    const step = steps.at(-1);
    if (!step) continue;
    // The rounding error carries over, so that the steps add up to the route's distance.
    const roundedMeters = Math.round(pendingMeters);
    step.distanceMeters += roundedMeters;
    pendingMeters -= roundedMeters;
  }
  return steps;
}

function groupRuns(sections: PathSection[], mode: StreetMode): Run[] {
  const runs: Run[] = [];
  for (const section of sections) {
    const run = createRun(section, mode);
    const lastRun = runs.at(-1);
    if (lastRun && isContinuation(lastRun, run)) lastRun.sections.push(section);
    else runs.push(run);
  }
  return runs;
}

function createRun(section: PathSection, mode: StreetMode): Run {
  const wayKind = getWayKind(section, mode);
  const sections = [section];
  const isPushed = requiresDismount(section, mode);
  if (wayKind === 'steps') return { key: wayKind, isAlwaysAnnounced: true, sections };
  if (wayKind === 'footTunnel') return { key: wayKind, isAlwaysAnnounced: isPushed, sections };
  return {
    key: isPushed ? 'dismounted' : section.name || wayKind,
    isAlwaysAnnounced: isPushed,
    sections,
  };
}

function isContinuation(run: Run, nextRun: Run): boolean {
  if (run.key !== nextRun.key) return false;
  return run.isAlwaysAnnounced || Math.abs(measureTurnDegrees(run, nextRun)) < MIN_TURN_DEGREES;
}

function isAnnounced({ key, isAlwaysAnnounced, sections }: Run): boolean {
  const distanceMeters = sumSectionMeters(sections);
  if (isAlwaysAnnounced) return distanceMeters > 0;
  if (key === 'unmapped') return distanceMeters >= MIN_UNMAPPED_STEP_METERS;
  return distanceMeters >= (sections[0]!.name ? MIN_STEP_METERS : MIN_UNNAMED_STEP_METERS);
}

function getLongestRun(runs: Run[]): Run {
  return runs.reduce((longest, run) =>
    sumSectionMeters(run.sections) > sumSectionMeters(longest.sections) ? run : longest,
  );
}

/** How many sections at the end of a run are read to find its direction there. */
const BEARING_SECTION_COUNT = 3;

function getStartBearingDegrees({ sections }: Run): number {
  const points = listSectionPoints(sections.slice(0, BEARING_SECTION_COUNT));
  return getInitialBearingDegrees(points);
}

function measureTurnDegrees({ sections }: Run, nextRun: Run): number {
  const points = listSectionPoints(sections.slice(-BEARING_SECTION_COUNT));
  const endBearingDegrees = (getInitialBearingDegrees(points.reverse()) + 180) % 360;
  return getTurnDegrees(endBearingDegrees, getStartBearingDegrees(nextRun));
}

function createStep(
  run: Run,
  maneuver: Maneuver,
  previousStreetName: string | null,
  mode: StreetMode,
): DirectionStep {
  const longestSection = run.sections.reduce((longest, section) =>
    section.distanceMeters > longest.distanceMeters ? section : longest,
  );
  const streetName = longestSection.name || null;
  const wayKind = getWayKind(longestSection, mode);
  const isDismounted = requiresDismount(longestSection, mode);
  const bearingDegrees = getStartBearingDegrees(run);
  const instruction = formatInstruction({
    maneuver,
    streetName,
    wayKind,
    isDismounted,
    previousStreetName,
    bearingDegrees,
  });
  const start = unprojectToLatLon(run.sections[0]!.points[0]!);
  return { maneuver, streetName, wayKind, isDismounted, instruction, distanceMeters: 0, start };
}

function getManeuver(turnDegrees: number): Maneuver {
  const isRight = turnDegrees > 0;
  const degrees = Math.abs(turnDegrees);
  if (degrees >= MIN_U_TURN_DEGREES) return 'uTurn';
  if (degrees >= MIN_SHARP_TURN_DEGREES) return isRight ? 'sharpRight' : 'sharpLeft';
  if (degrees >= MIN_TURN_DEGREES) return isRight ? 'right' : 'left';
  if (degrees >= MIN_SLIGHT_TURN_DEGREES) return isRight ? 'slightRight' : 'slightLeft';
  return 'straight';
}

function requiresDismount({ attributes }: PathSection, mode: StreetMode): boolean {
  return mode === 'cycle' && attributes?.cycleAccess === 'push';
}

function getWayKind(section: PathSection, mode: StreetMode): WayKind {
  const { attributes } = section;
  if (!attributes) return 'unmapped';
  // For a cyclist, a foot tunnel's stairs and lifts are part of the tunnel.
  if (attributes.isTunnel && requiresDismount(section, mode)) return 'footTunnel';
  if (attributes.wayClass === 'steps') return 'steps';
  if (attributes.isTunnel && mode === 'walking' && isTrafficFree(attributes)) return 'footTunnel';
  if (attributes.wayClass === 'cycleway' && mode === 'cycle') return 'cycleTrack';
  if (isTrafficFree(attributes)) return 'path';
  return isMainRoad(attributes) ? 'mainRoad' : 'street';
}
