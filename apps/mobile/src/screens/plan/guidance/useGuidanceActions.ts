import { useMutation } from '@tanstack/react-query';

import type { PushService } from '../../../services/PushService';
import { useServices } from '../../../services/Services';
import { useGuidanceStore, type Guidance } from '../../../stores/guidanceStore';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { listGuidanceAlerts } from './guidanceAlerts';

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

  return {
    setGuidance,
    startGuidance: (planned: PlannedJourney) =>
      setGuidance({ planned, delayMs: 0, selectedStepIndex: 0, isPaused: false }),
  };
}
