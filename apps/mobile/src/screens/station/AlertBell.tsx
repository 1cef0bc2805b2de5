import { formatArrivalName, type Arrival } from '@alight/core';
import { Linking, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing, useIsLargeText } from '../../theme';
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
  const isLargeText = useIsLargeText();

  // An approximate time can have no alert. The spacer aligns it with the times of the other rows.
  if (arrivals[0].isApproximate) {
    const hasBellColumn = !isLargeText && stop.arrivals.some(({ isApproximate }) => !isApproximate);
    return <View style={{ width: hasBellColumn ? MIN_TOUCH_TARGET : spacing.md }} />;
  }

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
          message="Allow notifications in your phone's settings, then tap the bell again."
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
