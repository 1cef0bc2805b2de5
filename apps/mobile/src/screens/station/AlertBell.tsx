import { formatArrivalName, type Arrival } from '@alight/core';
import { Linking } from 'react-native';

import { ConfirmDialog, IconButton, playHaptic } from '../../ui';
import { useToggleAlert, type AlertStop } from './useToggleAlert';

export function AlertBell({
  stop,
  arrivals,
}: {
  stop: AlertStop;
  arrivals: [Arrival, ...Arrival[]];
}) {
  const { isAlertSet, isPermissionDenied, toggleAlert, dismissDenial } = useToggleAlert(
    stop,
    arrivals,
  );

  return (
    <>
      <IconButton
        variant="plain"
        icon={isAlertSet ? 'bell-ring' : 'bell'}
        color={isAlertSet ? 'primary' : 'textSecondary'}
        isSelected={isAlertSet}
        accessibilityLabel={`${isAlertSet ? 'Cancel' : 'Set'} alert for ${formatArrivalName(arrivals[0])}`}
        onPress={() => {
          playHaptic('selection');
          toggleAlert();
        }}
      />
      {isPermissionDenied && (
        <ConfirmDialog
          isVisible
          title="Notifications are off"
          message="Alerts need them. Allow them in your phone's settings, then tap the bell again."
          confirmLabel="Open settings"
          cancelLabel="Not now"
          onConfirm={() => {
            dismissDenial();
            void Linking.openSettings();
          }}
          onCancel={dismissDenial}
        />
      )}
    </>
  );
}
