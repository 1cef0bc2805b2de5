import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getArrivalsQueryOptions } from '../../queries/useArrivals';
import { useServices } from '../../services/Services';
import { getFireAtMs, type ArrivalAlert } from '../../stores/arrivalAlert';
import {
  applyPrediction,
  removeArrivalAlert,
  useArrivalAlertsStore,
} from '../../stores/arrivalAlertsStore';
import { useToast } from '../../ui';

/** Keeps each pending alert at its vehicle's latest prediction, whichever screen is open. */
export function ArrivalAlertTracker() {
  const alerts = useArrivalAlertsStore((state) => state.alerts);
  return alerts.map((alert) => <TrackedAlert key={alert.id} alert={alert} />);
}

function TrackedAlert({ alert }: { alert: ArrivalAlert }) {
  const { api, push } = useServices();
  const { showToast } = useToast();
  const { data } = useQuery(getArrivalsQueryOptions(api, alert.stopId));

  useEffect(() => {
    if (!data) return;
    applyPrediction(push, alert, data).catch(() => {
      showToast({ message: "Your alert couldn't follow a change of time. Check the departures." });
    });
  }, [push, alert, data, showToast]);

  useEffect(() => {
    const timer = setTimeout(() => removeArrivalAlert(alert.id), getFireAtMs(alert) - Date.now());
    return () => clearTimeout(timer);
  }, [alert]);

  return null;
}
