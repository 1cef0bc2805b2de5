import { formatLineName, isRailLine, type Line, type NetworkStatus } from '@alight/core';

import { formatUpdateTime } from '../../components/formatUpdateTime';
import { LiftStatusUnavailableBanner } from '../../components/LiftStatusUnavailableBanner';
import { useStatusView } from '../../components/useStatusView';
import type { ScreenProps } from '../../navigation/types';
import { radius } from '../../theme';
import { Banner, EmptyState, Screen, Section, Skeleton, SkeletonRows, StaleBanner } from '../../ui';
import { formatNextPeriod } from './formatNextPeriod';
import { LineStations } from './LineStations';
import { LineStatusCard } from './LineStatusCard';
import { findStationPill } from './stationPills';
import { StatusFallback } from './StatusFallback';

export function LineStatusScreen({ route, navigation }: ScreenProps<'LineStatus'>) {
  const { lineId } = route.params;
  const view = useStatusView();
  const { status, nowMs, isOffline, isStale, refreshStatus } = view;
  const line = status?.lines.find(({ id }) => id === lineId);

  if (!isRailLine(lineId)) {
    const action = {
      label: 'See all lines',
      onPress: () => navigation.popTo('Tabs', { screen: 'Status' }),
    };
    return (
      <Screen title="Line status">
        <EmptyState
          icon="help-circle"
          title="Line not found"
          message="This link doesn't match any line that we cover."
          action={action}
        />
      </Screen>
    );
  }
  if (!status || !line) {
    return (
      <Screen title={formatLineName(lineId)}>
        <StatusFallback view={view} skeleton={<LineSkeleton />} />
      </Screen>
    );
  }

  const isCurrent = !isStale && line.severity !== null;
  return (
    <Screen
      title={formatLineName(lineId)}
      subtitle={isCurrent ? formatUpdateTime(status.updatedAt) : undefined}
      onRefresh={refreshStatus}
    >
      {isStale && <StaleBanner updatedAt={status.updatedAt} isOffline={isOffline} />}
      <LineDetail line={line} status={status} nowMs={nowMs} isStale={isStale} />
    </Screen>
  );
}

interface LineDetailProps {
  line: Line;
  status: NetworkStatus;
  nowMs: number;
  isStale: boolean;
}

function LineDetail({ line, status, nowMs, isStale }: LineDetailProps) {
  const findPill = (stationId: string) => findStationPill(status, stationId, nowMs);
  const isLiftStatusUnknown = !status.isLiftStatusAvailable && line.mode !== 'national-rail';
  const unknownProblems = isLiftStatusUnknown
    ? 'delays, closures or lift faults'
    : 'delays or closures';

  return (
    <>
      {line.severity === null && (
        <Banner
          tone="warning"
          title={`${line.statusText}.`}
          message={`There may be ${unknownProblems} that we can't see.`}
        />
      )}
      {line.severity !== null && line.statuses.length === 0 && (
        <Banner
          icon="check-circle"
          tone={isStale ? 'neutral' : 'success'}
          title={isStale ? 'Good service at the last update.' : 'Good service.'}
          message={isStale ? undefined : 'No delays reported.'}
        />
      )}
      {line.statuses.map((lineStatus, index) => (
        <LineStatusCard key={index} line={line} status={lineStatus} findPill={findPill} />
      ))}
      {line.plannedStatuses.length > 0 && (
        <Section title="Coming up">
          {line.plannedStatuses.map((lineStatus, index) => (
            <LineStatusCard
              key={index}
              line={line}
              status={lineStatus}
              findPill={findPill}
              periodText={formatNextPeriod(lineStatus.validityPeriods, nowMs)}
            />
          ))}
        </Section>
      )}
      {isLiftStatusUnknown && line.severity !== null && <LiftStatusUnavailableBanner />}
      <LineStations line={line} findPill={findPill} />
    </>
  );
}

function LineSkeleton() {
  return (
    <>
      <Skeleton height={88} radius={radius.card} />
      <SkeletonRows
        rowCount={8}
        iconSize={16}
        hasTrailing={false}
        accessibilityLabel="Loading status"
      />
    </>
  );
}
