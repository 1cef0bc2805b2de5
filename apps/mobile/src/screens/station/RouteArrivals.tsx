import { formatArrivalName, getCountdown, type Arrival } from '@alight/core';

import type { ArrivalGroup } from '../../components/arrivals/arrivalGroups';
import { describeArrival } from '../../components/arrivals/arrivalText';
import { ArrivalTime } from '../../components/arrivals/ArrivalTime';
import { joinDetails } from '../../components/joinParts';
import { useIsLargeText } from '../../theme';
import { ListRow, Text } from '../../ui';
import { AlertBell } from './AlertBell';
import { RouteBadge } from './RouteBadge';
import type { AlertStop } from './useToggleAlert';

const MAX_LATER_COUNT = 2;

export function RouteArrivals({
  group: { arrivals },
  stop,
}: {
  group: ArrivalGroup;
  stop: AlertStop;
}) {
  const isLargeText = useIsLargeText();
  const [next, ...laterArrivals] = arrivals;
  const laterText = listMinutes(
    laterArrivals.filter(({ isLive }) => isLive === next.isLive).slice(0, MAX_LATER_COUNT),
  ).join(', ');
  const isScheduledAmongLive = !next.isLive && stop.isLive;
  const isRunning = getCountdown(next).type !== 'clockTime';
  const caption = joinDetails([
    isScheduledAmongLive && 'Scheduled',
    laterText && `Then ${laterText} min`,
  ]);
  const rowProps = {
    action: <AlertBell stop={stop} arrivals={arrivals} />,
    accessibilityLabel: describeArrival(next) + (laterText && `, then ${laterText} minutes`),
  };

  if (isLargeText) {
    return (
      <ListRow {...rowProps} title={formatArrivalName(next)}>
        <ArrivalTime arrival={next} />
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </ListRow>
    );
  }
  return (
    <ListRow
      {...rowProps}
      leading={<RouteBadge lineId={next.lineId} isRunning={isRunning} />}
      title={next.destination}
      subtitle={caption}
      trailing={<ArrivalTime arrival={next} />}
    />
  );
}

function listMinutes(arrivals: Arrival[]): number[] {
  return arrivals
    .map(getCountdown)
    .flatMap((countdown) => (countdown.type === 'minutes' ? [countdown.minutes] : []));
}
