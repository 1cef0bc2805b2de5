import { useNavigation } from '@react-navigation/native';

import { REGION_MESSAGE } from '../../components/describeError';
import { EmptyState, useAnnouncement } from '../../ui';

export function RegionBlockedState({ onRetry }: { onRetry: () => void }) {
  const navigation = useNavigation();
  useAnnouncement(REGION_MESSAGE);

  return (
    <EmptyState
      icon="globe"
      title={REGION_MESSAGE}
      message="The map, journey planning and live status still work."
      action={{
        label: 'Plan a journey',
        onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
      }}
      secondaryAction={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
