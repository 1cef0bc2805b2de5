import { MS_PER_SECOND } from '@alight/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getArrivalsQueryOptions } from '../../queries/useArrivals';
import { useNow } from '../../queries/useNow';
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
  const hasFired = useNow(MS_PER_SECOND) >= getFireAtMs(alert);

  useEffect(() => {
    if (!data) return;
    applyPrediction(push, alert, data).catch(() => {
      showToast({ message: "Your alert couldn't follow a change of time. Check the departures." });
    });
  }, [push, alert, data, showToast]);

  useEffect(() => {
    if (hasFired) removeArrivalAlert(alert.id);
  }, [hasFired, alert.id]);

  return null;
}
