import {
  describeLineStatus,
  formatLineName,
  formatLondonTime,
  getSeverityRule,
  isRailLine,
  SECONDS_PER_HOUR,
  type Line,
} from '@alight/core';
import { useNavigation } from '@react-navigation/native';

import { ArrivalSourcePill } from '../../components/arrivals/ArrivalSourcePill';
import { getArrivalTimeText } from '../../components/arrivals/arrivalText';
import { formatUpdateTime } from '../../components/formatUpdateTime';
import { SEVERITY_ICONS } from '../../components/severityIcons';
import type { ArrivalsState } from '../../queries/useArrivals';
import { radius } from '../../theme';
import { Banner, Skeleton, StaleBanner, Text, WrapRow } from '../../ui';

/** What qualifies a list of departures: its source, its age, and what is not running. */
export function ArrivalsSummary({ state }: { state: ArrivalsState }) {
  const { query, arrivals, cancellations, updatedAt, isStale } = state;
  const [nextArrival] = arrivals;
  if (query.isLoading) return <Skeleton width="45%" height={24} radius={radius.full} />;
  if (!updatedAt) return null;

  return (
    <>
      {query.data?.disruptedLines.map((line) => (
        <LineBanner key={line.id} line={line} />
      ))}
      {cancellations.length > 0 && (
        <Banner
          tone="error"
          icon="x-circle"
          title="Cancelled:"
          message={cancellations
            .map(
              ({ expectedAt, destination }) => `${formatLondonTime(expectedAt)} to ${destination}`,
            )
            .join(', ')}
        />
      )}
      {/* In old data the near departures have expired, which does not mean that none run. */}
      {!isStale && nextArrival && nextArrival.secondsAway >= SECONDS_PER_HOUR && (
        <Banner
          icon="moon"
          title="No service right now."
          message={`The next departure is ${getArrivalTimeText(nextArrival).spokenText}.`}
        />
      )}
      {nextArrival && <SourceLine state={state} updatedAt={updatedAt} />}
    </>
  );
}

function SourceLine({
  state: { isStale, isLive, isOnline },
  updatedAt,
}: {
  state: ArrivalsState;
  updatedAt: string;
}) {
  if (isStale) {
    return (
      <>
        <StaleBanner updatedAt={updatedAt} isOffline={!isOnline} />
        {!isLive && <ArrivalSourcePill isLive={false} />}
      </>
    );
  }
  return (
    <WrapRow>
      <ArrivalSourcePill isLive={isLive} />
      <Text variant="caption" isTabular>
        {formatUpdateTime(updatedAt)}
      </Text>
    </WrapRow>
  );
}

/** A bus route has no status screen, so its reason is given here. */
function LineBanner({ line }: { line: Line }) {
  const navigation = useNavigation();
  const { tone, level } = getSeverityRule(line.severity, line.mode);
  const detailProps = isRailLine(line.id)
    ? {
        action: {
          label: 'Details',
          onPress: () => navigation.navigate('LineStatus', { lineId: line.id }),
        },
      }
    : { message: line.reason };
  return (
    <Banner
      tone={tone}
      icon={SEVERITY_ICONS[level]}
      title={`${formatLineName(line.id)}: ${describeLineStatus(line)}.`}
      {...detailProps}
    />
  );
}
