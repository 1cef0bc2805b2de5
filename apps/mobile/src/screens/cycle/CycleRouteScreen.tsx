import { RequestErrorState } from '../../components/RequestErrorState';
import type { ScreenProps } from '../../navigation/types';
import { useCycleRoutes } from '../../queries/useCycleRoutes';
import { EmptyState, OfflineState, Screen } from '../../ui';
import { CycleRouteSkeleton } from './CycleRouteSkeleton';
import { CycleRouteView } from './CycleRouteView';

const OFFLINE_MESSAGE = "Your cycle route will appear when you're back online.";
const EMPTY_MESSAGES = {
  sameLocation: 'The start and the destination are the same place.',
  outsideNetwork: 'Cycle routes cover Greater London only.',
};

export function CycleRouteScreen({ navigation, route: { params } }: ScreenProps<'CycleRoute'>) {
  const { profile, ...request } = params;
  const { data, error, isLoading, refetch } = useCycleRoutes(request);

  if (isLoading) return <CycleRouteSkeleton />;
  const initialRoute = data?.routes.find((route) => route.profile === profile) ?? data?.routes[0];
  if (data && initialRoute)
    return <CycleRouteView routes={data.routes} initialRoute={initialRoute} />;

  function renderFallback() {
    if (data) {
      return (
        <EmptyState
          icon="bike"
          title="No cycle route"
          message={EMPTY_MESSAGES[data.reason ?? 'outsideNetwork']}
          action={{ label: 'Change journey', onPress: navigation.goBack }}
        />
      );
    }
    if (!error) return <OfflineState message={OFFLINE_MESSAGE} />;
    return (
      <RequestErrorState
        title="Couldn't load the route"
        offlineMessage={OFFLINE_MESSAGE}
        error={error}
        onRetry={refetch}
      />
    );
  }

  return <Screen title="Cycle route">{renderFallback()}</Screen>;
}
