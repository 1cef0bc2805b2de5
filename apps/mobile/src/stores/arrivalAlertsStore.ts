import type { ArrivalsSnapshot } from '@alight/core';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import type { PushService } from '../services/PushService';
import {
  arrivalAlertSchema,
  buildCancellationAlert,
  buildPushAlert,
  findAlertArrival,
  getFireAtMs,
  getVehicleWindow,
  leadMinSchema,
  type ArrivalAlert,
  type LeadMin,
} from './arrivalAlert';
import { createPersistedStore, createStoredListSchema } from './createPersistedStore';

/** `alerts` holds those that have not fired. A change is stored only once the system accepts it. */
export const useArrivalAlertsStore = createPersistedStore({
  name: 'arrivalAlerts',
  version: 1,
  schema: z.object({ leadMin: leadMinSchema, alerts: createStoredListSchema(arrivalAlertSchema) }),
  initialState: { leadMin: 3, alerts: [] },
});

export async function scheduleArrivalAlert(push: PushService, alert: ArrivalAlert): Promise<void> {
  await push.schedule(buildPushAlert(alert));
  useArrivalAlertsStore.setState(({ alerts }) => ({
    alerts: [...alerts.filter(({ id }) => id !== alert.id), alert].sort(
      (first, second) => getFireAtMs(first) - getFireAtMs(second),
    ),
  }));
}

export async function cancelArrivalAlert(push: PushService, alertId: string): Promise<void> {
  await push.cancelAlert(alertId);
  removeArrivalAlert(alertId);
}

export function removeArrivalAlert(alertId: string): void {
  useArrivalAlertsStore.setState(({ alerts }) => ({
    alerts: alerts.filter(({ id }) => id !== alertId),
  }));
}

/** Also moves each pending alert, unless its arrival is already closer than `leadMin`. */
export async function changeLeadMin(push: PushService, leadMin: LeadMin): Promise<void> {
  useArrivalAlertsStore.setState({ leadMin });
  const movedAlerts = useArrivalAlertsStore
    .getState()
    .alerts.map((alert) => ({ ...alert, leadMin }))
    .filter((alert) => getFireAtMs(alert) > Date.now());
  await Promise.all(movedAlerts.map((alert) => scheduleArrivalAlert(push, alert)));
}

/** An alert whose vehicle is missing from `snapshot` keeps its time. */
export async function applyPrediction(
  push: PushService,
  alert: ArrivalAlert,
  snapshot: ArrivalsSnapshot,
): Promise<void> {
  const hasFired = getFireAtMs(alert) <= Date.now();
  // When the feed fails, the server sends timetable times, which must not replace a prediction.
  const predictions = snapshot.arrivals.filter(({ isLive }) => isLive);
  const arrival = findAlertArrival(alert, [...predictions, ...snapshot.cancellations]);
  if (hasFired || !arrival) return;

  if (snapshot.cancellations.includes(arrival)) {
    await push.schedule(buildCancellationAlert(alert));
    removeArrivalAlert(alert.id);
    return;
  }
  const stopArrivals = [...snapshot.arrivals, ...snapshot.cancellations];
  const updatedAlert = { ...alert, ...getVehicleWindow(arrival, stopArrivals) };
  if (!shallow(updatedAlert, alert)) await scheduleArrivalAlert(push, updatedAlert);
}
