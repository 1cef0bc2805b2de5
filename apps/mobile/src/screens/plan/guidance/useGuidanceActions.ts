import { useMutation } from '@tanstack/react-query';

import type { PushService } from '../../../services/PushService';
import { useServices } from '../../../services/Services';
import { useGuidanceStore, type Guidance } from '../../../stores/guidanceStore';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { setLastOpenedJourney } from '../../../stores/savedJourneysStore';
import { retimePastJourney } from '../journey/retimeJourney';
import { listGuidanceAlerts } from './guidanceAlerts';
import { selectNextStep } from './guidanceProgress';

interface GuidanceChange {
  previous: Guidance | null;
  next: Guidance | null;
}

async function replaceAlerts(push: PushService, { previous, next }: GuidanceChange) {
  if (previous)
    await Promise.all(listGuidanceAlerts(previous).map(({ id }) => push.cancelAlert(id)));
  if (!next) return 'none';

  const alerts = listGuidanceAlerts(next).filter(({ fireAtMs }) => fireAtMs > Date.now());
  if (alerts.length === 0) return 'none';
  if ((await push.register()) === 'denied') return 'denied';
  await Promise.all(alerts.map((alert) => push.schedule(alert)));
  return 'scheduled';
}

/** Changes the guidance and keeps its alerts consistent with it. */
export function useGuidanceActions() {
  const { push } = useServices();
  const { mutate: updateAlerts } = useMutation({
    // A shared scope runs the updates in order, so a slow one cannot restore cancelled alerts.
    scope: { id: 'guidanceAlerts' },
    mutationFn: (change: GuidanceChange) => replaceAlerts(push, change),
    onSuccess: (alertState) => useGuidanceStore.setState({ alertState }),
    onError: () => useGuidanceStore.setState({ alertState: 'failed' }),
  });

  function setGuidance(next: Guidance | null) {
    const previous = useGuidanceStore.getState().guidance;
    useGuidanceStore.setState({ guidance: next });
    updateAlerts({ previous, next });
  }

  function startGuidance(openJourney: PlannedJourney) {
    // Journey detail can stay open past the journey's arrival time.
    const planned = retimePastJourney(openJourney, Date.now());
    setLastOpenedJourney(planned);
    setGuidance({ planned, delayMs: 0, selectedStepIndex: 0, isPaused: false });
  }

  return {
    setGuidance,
    advanceGuidance: (guidance: Guidance, stepIndex: number) =>
      setGuidance(selectNextStep(guidance, stepIndex, Date.now())),
    rescheduleAlerts: () => setGuidance(useGuidanceStore.getState().guidance),
    startGuidance,
  };
}
