import { StackActions, useNavigation } from '@react-navigation/native';

import { EmptyState, Screen } from '../../ui';

export function StopNotFound({ noun }: { noun: 'station' | 'bus stop' }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="search"
        title={`We can't find that ${noun}`}
        message="It may have closed, or the link may be out of date."
        action={{
          label: 'Search',
          onPress: () => navigation.dispatch(StackActions.replace('Search', { purpose: 'map' })),
        }}
      />
    </Screen>
  );
}
