import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '../../queries/useIsOnline';
import { Banner, StaleBanner } from '../../ui';

/** Says when the live part of a station's detail is old or missing. The bundled part never is. */
export function DetailFreshness({ query }: { query: UseQueryResult }) {
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) return null;
  if (query.data !== undefined)
    return <StaleBanner updatedAt={query.dataUpdatedAt} isOffline={!isOnline} />;

  return isOnline ? (
    <Banner
      title="Couldn't check lifts and crowds."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  ) : (
    <Banner icon="wifi-off" title="You're offline." message="We can't check lifts or crowds." />
  );
}
