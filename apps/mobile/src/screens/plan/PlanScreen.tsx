import { useQueryClient } from '@tanstack/react-query';

import { clearPlannerForm, usePlannerFormStore } from '../../stores/plannerFormStore';
import { useTravelOptions } from '../../stores/useTravelOptions';
import { HeaderButton, Screen, useScrollReset } from '../../ui';
import { EndpointsCard } from './form/EndpointsCard';
import { PlanControls } from './form/PlanControls';
import { StepFreeModeBanner } from './form/StepFreeModeBanner';
import { useEndpoints } from './form/useEndpoints';
import { ActiveGuidanceCard } from './guidance/ActiveGuidanceCard';
import { JourneyResults } from './results/JourneyResults';
import { PlanSuggestions } from './saved/PlanSuggestions';

export function PlanScreen() {
  const queryClient = useQueryClient();
  const { from, to, isEmpty } = useEndpoints();
  const when = usePlannerFormStore((state) => state.when);
  const { requestOptions, isCustom, isStepFreeForced } = useTravelOptions();
  const query = from && to ? { from, to, when, options: requestOptions } : undefined;
  const queryKey = JSON.stringify(query ?? null);
  const scrollRef = useScrollReset(queryKey);

  return (
    <Screen
      variant="tab"
      title="Plan"
      scrollRef={scrollRef}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      headerTrailing={
        !isEmpty && (
          <HeaderButton
            label="Clear"
            accessibilityLabel="Clear journey"
            onPress={clearPlannerForm}
          />
        )
      }
    >
      <ActiveGuidanceCard />
      <EndpointsCard />
      <PlanControls />
      {isStepFreeForced && <StepFreeModeBanner />}
      {query ? (
        <JourneyResults key={queryKey} query={query} isCustom={isCustom} />
      ) : (
        <PlanSuggestions />
      )}
    </Screen>
  );
}
