import {
  formatArrivalName,
  formatLondonTime,
  formatRelativeDay,
  getCountdown,
  getEpochMs,
  getLondonDate,
  MS_PER_SECOND,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  type Arrival,
} from '@alight/core';

import { formatCount } from '../formatCount';

/** Beyond this, a clock time alone could be read as one that has just passed. */
const MAX_UNDATED_SECONDS = 20 * SECONDS_PER_HOUR;

interface ArrivalTimeText {
  prefix?: string;
  value: string;
  unit?: string;
  spokenText: string;
}

export function getArrivalTimeText(arrival: Arrival): ArrivalTimeText {
  const { headwayMin, secondsAway } = arrival;
  if (headwayMin !== undefined) {
    const isRunning = secondsAway <= 2 * headwayMin * SECONDS_PER_MINUTE;
    if (!isRunning) return getClockTimeText(arrival, 'about');
    return {
      prefix: 'every',
      value: String(headwayMin),
      unit: 'min',
      spokenText: `every ${formatCount(headwayMin, 'minute')}`,
    };
  }
  if (arrival.isApproximate) return getClockTimeText(arrival, 'about');

  const countdown = getCountdown(arrival);
  if (countdown.type === 'due') return { value: 'Due', spokenText: 'due' };
  if (countdown.type === 'clockTime') return getClockTimeText(arrival);
  return {
    value: String(countdown.minutes),
    unit: 'min',
    spokenText: formatCount(countdown.minutes, 'minute'),
  };
}

/** One sentence for screen readers. */
export function describeArrival(arrival: Arrival): string {
  const sentence = `${formatArrivalName(arrival)}, ${getArrivalTimeText(arrival).spokenText}`;
  return arrival.isLive ? sentence : `${sentence}, scheduled`;
}

function getClockTimeText(
  { expectedAt, secondsAway }: Arrival,
  qualifier?: string,
): ArrivalTimeText {
  const todayDate = getLondonDate(getEpochMs(expectedAt) - secondsAway * MS_PER_SECOND);
  const day =
    secondsAway > MAX_UNDATED_SECONDS && formatRelativeDay(getLondonDate(expectedAt), todayDate);
  const value = formatLondonTime(expectedAt);
  return {
    prefix: [day, qualifier].filter(Boolean).join(' '),
    value,
    spokenText: [day, 'at', qualifier, value].filter(Boolean).join(' '),
  };
}
