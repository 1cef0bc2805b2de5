import type { Instant, NetworkStatus } from '@alight/core';

import type { IconName } from '../../ui';
import {
  countAffectedStations,
  countBrokenLifts,
  listLiftSections,
  listLineSections,
  listStationSections,
  type StatusSection,
} from './statusSections';
import { isLineStatusAvailable } from './statusText';

export type StatusTabName = 'lines' | 'stations' | 'lifts';

interface StatusTab {
  listSections: (status: NetworkStatus, now: Instant) => StatusSection[];
  isAvailable: (status: NetworkStatus) => boolean;
  icon: IconName;
  unavailable: { title: string; message: string };
  empty: { title: string; message: string };
}

export const STATUS_TABS: Record<StatusTabName, StatusTab> = {
  lines: {
    listSections: listLineSections,
    isAvailable: isLineStatusAvailable,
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
    icon: 'elevator-passenger-outline',
    unavailable: {
      title: 'Lift status unavailable',
      message: 'If you rely on a lift, check with staff before you travel.',
    },
    empty: {
      title: 'No fault reported',
      message: "Lift faults appear here. Some National Rail stations don't report theirs.",
    },
  },
};

export function listTabOptions(status: NetworkStatus, now: Instant) {
  const buildOption = (value: StatusTabName, name: string, count: number, countSuffix: string) =>
    count === 0
      ? { value, label: name }
      : {
          value,
          label: `${name} ${count}`,
          accessibilityLabel: `${name}, ${count} ${countSuffix}`,
        };

  return [
    { value: 'lines' as const, label: 'Lines' },
    buildOption('stations', 'Stations', countAffectedStations(status, now), 'affected'),
    buildOption('lifts', 'Lifts', countBrokenLifts(status), 'out of service'),
  ];
}
