import { useOpenPlan } from '../../../components/useOpenPlan';
import { EmptyState, Screen } from '../../../ui';

/** Shown when a link or an old notification opens a journey that is no longer stored. */
export function NoJourneyScreen({ title }: { title: string }) {
  const openPlan = useOpenPlan();
  return (
    <Screen>
      <EmptyState
        icon="navigation"
        title={title}
        message="Plan a journey to follow it step by step."
        action={{ label: 'Plan a journey', onPress: () => openPlan({}) }}
      />
    </Screen>
  );
}
