import { getPlatformLineName, SECONDS_PER_MINUTE } from '@alight/core';

import { findPathCost } from './pathCosts';
import type { PathCost } from './StationAccess';
import { getPlatformNode } from './stationGraph';
import type { CostMatrix, StationRecord } from './stationRecord';

type InterchangeFacts = Pick<StationRecord, 'platforms' | 'layout' | 'costs'>;

/** Lines that use exactly the same platforms. */
interface LineGroup {
  names: string[];
  nodes: number[];
  isAccessKnown: boolean;
}

/** One sentence in the user's words for each pair of lines. */
export function listInterchangeNotes(station: InterchangeFacts): string[] {
  const groups = groupLines(station);
  return groups.flatMap((from, index) =>
    groups
      .slice(index + 1)
      .map(
        (to) =>
          `${from.names.join(', ')} to ${to.names.join(', ')}: ${describeChange(station, from, to)}.`,
      ),
  );
}

function groupLines({ platforms, layout }: InterchangeFacts): LineGroup[] {
  const groupsByNodes = new Map<string, LineGroup>();
  for (const lineId of new Set(platforms.flatMap(({ lineIds }) => lineIds))) {
    const linePlatforms = platforms.filter(({ lineIds }) => lineIds.includes(lineId));
    const nodes = linePlatforms.map(({ stopId }) =>
      getPlatformNode(layout.stopIds.indexOf(stopId)),
    );
    const isAccessKnown = linePlatforms.every(({ isStepFree }) => isStepFree !== null);
    const group = groupsByNodes.get(nodes.join()) ?? { names: [], nodes, isAccessKnown };
    group.names.push(getPlatformLineName(lineId));
    groupsByNodes.set(nodes.join(), group);
  }
  return [...groupsByNodes.values()];
}

function listCosts(costs: CostMatrix, from: LineGroup, to: LineGroup): PathCost[] {
  return from.nodes.flatMap((fromNode) =>
    to.nodes.flatMap((toNode) => findPathCost(costs, fromNode, toNode) ?? []),
  );
}

function describeChange(station: InterchangeFacts, from: LineGroup, to: LineGroup): string {
  const walkTime = formatMinutes(listCosts(station.costs.unrestricted, from, to));
  const costs = listCosts(station.costs.stepFree, from, to);
  if (costs.length === 0) {
    const isKnown = from.isAccessKnown && to.isAccessKnown;
    return `${walkTime}. ${isKnown ? 'Not step-free' : 'Step-free route not known'}`;
  }
  const isComplete = costs.length === from.nodes.length * to.nodes.length;
  if (isComplete && formatMinutes(costs) === walkTime)
    return `${walkTime}. Step-free with ${formatLiftCount(costs)}`;
  const scope = isComplete ? 'Step-free' : 'Step-free between some platforms only,';
  return `${walkTime}. ${scope} in ${formatMinutes(costs)} with ${formatLiftCount(costs)}`;
}

function formatMinutes(costs: PathCost[]): string {
  return `${formatRange(costs.map(({ durationSeconds }) => Math.ceil(durationSeconds / SECONDS_PER_MINUTE)))} min`;
}

function formatLiftCount(costs: PathCost[]): string {
  const liftCounts = costs.map(({ liftCount }) => liftCount);
  const maxCount = Math.max(...liftCounts);
  if (maxCount === 0) return 'no lift';
  const prefix = Math.min(...liftCounts) < maxCount ? 'up to ' : '';
  return `${prefix}${maxCount} ${maxCount === 1 ? 'lift' : 'lifts'}`;
}

function formatRange(values: number[]): string {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return min === max ? String(min) : `${min}–${max}`;
}
