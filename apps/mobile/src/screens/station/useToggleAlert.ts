import {
  formatLondonTime,
  getLineInfo,
  isRailLine,
  SECONDS_PER_MINUTE,
  type Arrival,
} from '@alight/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import uuid from 'react-native-uuid';

import type { ArrivalsState } from '../../queries/useArrivals';
import { useServices } from '../../services/Services';
import { findAlertArrival, getVehicleWindow } from '../../stores/arrivalAlert';
import {
  cancelArrivalAlert,
  scheduleArrivalAlert,
  useArrivalAlertsStore,
} from '../../stores/arrivalAlertsStore';
import { useToast } from '../../ui';

export const ALERT_FAILURE_MESSAGE = "Couldn't change the alert. Please try again.";

/** The stop at which an alert is set, with all of its departures. */
export type AlertStop = ArrivalsState & { name: string };

/** Cancels the alert on one of `rowArrivals`, or sets one on the first that is far enough away. */
export function useToggleAlert(stop: AlertStop, rowArrivals: Arrival[]) {
  const { push } = useServices();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const { leadMin, alerts } = useArrivalAlertsStore();
  const activeAlert = alerts.find((alert) => {
    const arrival = findAlertArrival(alert, stop.arrivals);
    return arrival !== undefined && rowArrivals.includes(arrival);
  });
  const changeAction = { label: 'Change', onPress: () => navigation.navigate('ArrivalAlerts') };

  async function setAlert() {
    const arrival = rowArrivals.find(
      ({ secondsAway }) => secondsAway > leadMin * SECONDS_PER_MINUTE,
    );
    if (!arrival) {
      showToast({
        message: `That's too soon for an alert ${leadMin} min before.`,
        action: changeAction,
      });
      return 'tooSoon';
    }
    if ((await push.register()) === 'denied') return 'denied';

    const { stopId, lineId, destination } = arrival;
    await scheduleArrivalAlert(push, {
      id: `arrival-${uuid.v4()}`,
      stopId,
      stopName: stop.name,
      lineId,
      destination,
      ...getVehicleWindow(arrival, [...stop.arrivals, ...stop.cancellations]),
      leadMin,
      clockOffsetMs: stop.clockOffsetMs,
    });
    showToast({
      icon: 'bell',
      message: `We'll alert you ${leadMin} min before ${describeVehicle(arrival)}.`,
      action: changeAction,
    });
    return 'scheduled';
  }

  async function cancelAlert(alertId: string) {
    await cancelArrivalAlert(push, alertId);
    showToast({ icon: 'bell-off', message: 'Alert cancelled.' });
    return 'cancelled';
  }

  const mutation = useMutation({
    mutationFn: () => (activeAlert ? cancelAlert(activeAlert.id) : setAlert()),
    onError: () => showToast({ message: ALERT_FAILURE_MESSAGE }),
  });

  return {
    isAlertSet: activeAlert !== undefined,
    isPermissionDenied: mutation.data === 'denied',
    toggleAlert: () => {
      if (!mutation.isPending) mutation.mutate();
    },
    dismissDenial: mutation.reset,
  };
}

function describeVehicle({ lineId, destination, expectedAt }: Arrival): string {
  const time = formatLondonTime(expectedAt);
  return isRailLine(lineId)
    ? `the ${time} to ${destination}`
    : `the ${getLineInfo(lineId).name} arrives at ${time}`;
}
