import {
  formatLineName,
  getPlatformLineName,
  NATIONAL_RAIL_LINE_ID,
  type BoardingMethod,
} from '@alight/core';

import { BOARDING_LABELS } from '../../components/station/stationLabels';
import type { StationInfo, StationPlatform } from '../../components/station/useStationInfo';

/** "A", "A and B", "A, B and C". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: string[]): string {
  const lastName = names.at(-1) ?? '';
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${lastName}` : lastName;
}

export function describeBrokenLifts({ lifts }: StationInfo): string {
  const names = lifts.filter(({ hasFault }) => hasFault).map(({ name }) => name);
  if (names.length === 0) return 'A lift is out of service.';
  return `${joinNames(names)} ${names.length === 1 ? 'is' : 'are'} out of service.`;
}

/** Names a line that has lost all of its platforms, and otherwise the platforms. */
export function describeCutOffPlatforms(platforms: StationPlatform[]): string | undefined {
  const cutOffPlatforms = platforms.filter(({ liftWorking }) => liftWorking === false);
  if (cutOffPlatforms.length === 0) return undefined;
  const reachableLineIds = platforms
    .filter(({ isStepFree, liftWorking }) => isStepFree && liftWorking)
    .flatMap(({ lineIds }) => lineIds);
  if (reachableLineIds.length === 0) return 'No step-free access to any platform.';

  const names = cutOffPlatforms.flatMap(({ platform, lineIds }) =>
    lineIds.some((lineId) => reachableLineIds.includes(lineId))
      ? [`${lineIds.map(getPlatformLineName).join('/')} ${platform.replace(/ · (.+)/, ' ($1)')}`]
      : lineIds.map((lineId) =>
          lineId === NATIONAL_RAIL_LINE_ID
            ? getPlatformLineName(lineId)
            : `the ${formatLineName(lineId)}`,
        ),
  );
  return `No step-free access to ${joinNames([...new Set(names)])}.`;
}

export function formatMeasurement(valueMm: number | null): string {
  return valueMm === null ? 'Not measured' : `${valueMm} mm`;
}

export function formatBoarding(methods: BoardingMethod[]): string {
  const labels = methods.map((method) => BOARDING_LABELS[method]);
  return (
    labels.map((label, index) => (index === 0 ? label : label.toLowerCase())).join(', ') ||
    'Not known'
  );
}
