import { getLineInfo } from '@alight/core';
import { StyleSheet } from 'react-native';

import { listLineIds, type ArrivalGroup } from '../../components/arrivals/arrivalGroups';
import { describeArrival } from '../../components/arrivals/arrivalText';
import { ArrivalTime } from '../../components/arrivals/ArrivalTime';
import { joinDetails } from '../../components/joinParts';
import { LineBadge } from '../../components/LineBadge';
import { LineBar } from '../../components/LineBar';
import { spacing } from '../../theme';
import { ListRow, RowGroup, RowGroupHeader } from '../../ui';
import { AlertBell } from './AlertBell';
import type { AlertStop } from './useToggleAlert';

interface PlatformArrivalsProps {
  group: ArrivalGroup;
  stop: AlertStop;
  maxRowCount: number;
}

export function PlatformArrivals({
  group: { arrivals },
  stop,
  maxRowCount,
}: PlatformArrivalsProps) {
  const [{ platform, lineId }] = arrivals;
  const hasOneLine = listLineIds(arrivals).length === 1;
  const shownArrivals = arrivals.slice(0, maxRowCount);
  const hasBellColumn = shownArrivals.some(({ isApproximate }) => !isApproximate);

  return (
    <RowGroup style={styles.group}>
      <RowGroupHeader
        title={platform || 'Departures'}
        trailing={hasOneLine && <LineBadge lineId={lineId} />}
      />
      {shownArrivals.map((arrival, index) => (
        <ListRow
          key={index}
          leading={<LineBar lineId={arrival.lineId} />}
          title={arrival.destination}
          subtitle={joinDetails([
            !hasOneLine && getLineInfo(arrival.lineId).name,
            stop.isLive && !arrival.isLive && 'Scheduled',
          ])}
          trailing={<ArrivalTime arrival={arrival} />}
          action={hasBellColumn && <AlertBell stop={stop} arrivals={[arrival]} />}
          accessibilityLabel={describeArrival(arrival)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: spacing.md },
});
