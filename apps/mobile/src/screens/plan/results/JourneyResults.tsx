import { HttpError, MS_PER_MINUTE } from '@alight/core';

import { isOfflineError } from '../../../components/describeError';
import { RequestErrorState } from '../../../components/RequestErrorState';
import { useIsOnline } from '../../../queries/useIsOnline';
import { useJourneys } from '../../../queries/useJourneys';
import { useNow } from '../../../queries/useNow';
import { buildJourneyRequest, type JourneyQuery } from '../../../stores/plannedJourney';
import { clearPlannerForm } from '../../../stores/plannerFormStore';
import { EmptyState, OfflineState, StaleBanner, useAnnouncement } from '../../../ui';
import { SavedJourneys } from '../saved/SavedJourneys';
import { JourneyList } from './JourneyList';
import { JourneySkeletons } from './JourneySkeletons';
import { NoJourneys } from './NoJourneys';
import { ResultNotices } from './ResultNotices';

/** Results refetch every minute, so older ones date from before the app was suspended. */
const STALE_AGE_MS = 3 * MS_PER_MINUTE;

/** The error codes that a retry cannot fix. */
const LOCATION_ERROR_MESSAGES = new Map([
  ['locationNotFound', "We don't recognise one of these places. Search for it again."],
  ['outsideLondon', 'One of these places is outside London. Alight only plans journeys in London.'],
]);

interface JourneyResultsProps {
  query: JourneyQuery;
  isCustom: boolean;
}

export function JourneyResults({ query, isCustom }: JourneyResultsProps) {
  const {
    data: response,
    dataUpdatedAt,
    error,
    refetch,
  } = useJourneys({ ...buildJourneyRequest(query), isCustom });
  const isOnline = useIsOnline();
  const isOffline = !isOnline || isOfflineError(error);
  const isOld = useNow(MS_PER_MINUTE) - dataUpdatedAt > STALE_AGE_MS;
  const locationMessage =
    error instanceof HttpError ? LOCATION_ERROR_MESSAGES.get(error.code) : undefined;
  useAnnouncement(locationMessage);

  if (response) {
    return (
      <>
        {(isOffline || isOld || error) && (
          <StaleBanner
            updatedAt={dataUpdatedAt}
            isOffline={isOffline}
            action={isOnline && error ? { label: 'Try again', onPress: refetch } : undefined}
          />
        )}
        <ResultNotices response={response} />
        {response.journeys.length > 0 ? (
          <JourneyList query={query} response={response} plannedAtMs={dataUpdatedAt} />
        ) : (
          <NoJourneys response={response} options={query.options} />
        )}
      </>
    );
  }
  if (isOffline) {
    return (
      <>
        <OfflineState
          isCompact
          message="We'll plan this journey as soon as you're back online."
          onRetry={isOnline ? refetch : undefined}
        />
        <SavedJourneys />
      </>
    );
  }
  if (!error) return <JourneySkeletons cardCount={3} />;

  return locationMessage ? (
    <EmptyState
      isCompact
      icon="map-pin"
      title="We can't plan this journey"
      message={locationMessage}
      action={{ label: 'Start again', onPress: clearPlannerForm }}
    />
  ) : (
    <RequestErrorState
      isCompact
      title="We couldn't plan this journey"
      error={error}
      onRetry={refetch}
    />
  );
}
