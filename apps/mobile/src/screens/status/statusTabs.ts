import type { Instant, NetworkStatus } from '@alight/core';

import { LIFT_ICON } from '../../components/accessIcons';
import { formatCount } from '../../components/formatCount';
import { formatUpdateTime } from '../../components/formatUpdateTime';
import type { IconName } from '../../ui';
import {
  countAffectedStations,
  countBrokenLifts,
  countDisruptedLines,
  listLiftSections,
  listLineSections,
  listStationSections,
  type StatusSection,
} from './statusSections';

export type StatusTabName = 'lines' | 'stations' | 'lifts';

interface StatusTab {
  listSections: (status: NetworkStatus, now: Instant, isStale: boolean) => StatusSection[];
  isAvailable: (status: NetworkStatus) => boolean;
  countProblems: (status: NetworkStatus, now: Instant) => number;
  /** Completes "3 lines disrupted". */
  noun: string;
  problem: string;
  icon: IconName;
  unavailable: { title: string; message: string };
  empty: { title: string; message: string };
}

export const STATUS_TABS: Record<StatusTabName, StatusTab> = {
  lines: {
    listSections: ({ lines }, _now, isStale) => listLineSections(lines, isStale),
    isAvailable: ({ lines }) => lines.some(({ severity }) => severity !== null),
    countProblems: countDisruptedLines,
    noun: 'line',
    problem: 'disrupted',
    icon: 'activity',
    unavailable: {
      title: 'No live status right now',
      message: "There may be delays or closures that we can't see.",
    },
    empty: { title: 'No lines to show', message: 'Check again in a moment.' },
  },
  stations: {
    listSections: listStationSections,
    isAvailable: (status) => status.isStationStatusAvailable,
    countProblems: countAffectedStations,
    noun: 'station',
    problem: 'affected',
    icon: 'map-pin',
    unavailable: {
      title: 'Station status unavailable',
      message: "There may be closures that we can't see.",
    },
    empty: {
      title: 'No closures reported',
      message: 'Stations that close or lose step-free access appear here.',
    },
  },
  lifts: {
    listSections: listLiftSections,
    isAvailable: (status) => status.isLiftStatusAvailable,
    countProblems: countBrokenLifts,
    noun: 'lift',
    problem: 'out of service',
    icon: LIFT_ICON,
    unavailable: {
      title: 'Lift status not available',
      message: 'If you rely on a lift, check with staff before you travel.',
    },
    empty: {
      title: 'No fault reported',
      message: "Lift faults appear here. Some National Rail stations don't report theirs.",
    },
  },
};

export function listTabOptions(status: NetworkStatus, now: Instant) {
  function buildCountedOption(value: StatusTabName, name: string) {
    const { countProblems, problem } = STATUS_TABS[value];
    const count = countProblems(status, now);
    if (count === 0) return { value, label: name };
    return { value, label: `${name} ${count}`, accessibilityLabel: `${name}, ${count} ${problem}` };
  }

  return [
    { value: 'lines' as const, label: 'Lines' },
    buildCountedOption('stations', 'Stations'),
    buildCountedOption('lifts', 'Lifts'),
  ];
}

export function formatTabSummary(
  tabName: StatusTabName,
  status: NetworkStatus,
  now: Instant,
): string {
  const { isAvailable, countProblems, noun, problem } = STATUS_TABS[tabName];
  if (!isAvailable(status)) return 'Waiting for live information';

  const count = countProblems(status, now);
  const updatedAt = (tabName === 'lifts' && status.liftStatusUpdatedAt) || status.updatedAt;
  const updateText = formatUpdateTime(updatedAt);
  return count === 0 ? updateText : `${formatCount(count, noun)} ${problem} · ${updateText}`;
}
