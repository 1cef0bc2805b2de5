import { useState } from 'react';

import { useCurrentLocation } from '../../queries/useCurrentLocation';
import { IconCircle, ListRow, useAnnouncement, useToast } from '../../ui';
import { LEADING_ICON_SIZE } from './LocationRow';

/** Asks for location permission on first use. The parent hides it once permission is denied. */
export function CurrentLocationRow({ title, onLocated }: { title: string; onLocated: () => void }) {
  const { isLocating, requestLocation } = useCurrentLocation();
  const { showToast } = useToast();
  const [failureMessage, setFailureMessage] = useState<string>();
  useAnnouncement(failureMessage);

  async function locatePhone() {
    const result = await requestLocation();
    if (result.status === 'found') onLocated();
    else if (result.status === 'denied') showToast({ message: result.message });
    else setFailureMessage(result.message);
  }

  return (
    <ListRow
      leading={<IconCircle icon="crosshair" tone="primary" size={LEADING_ICON_SIZE} />}
      title={title}
      subtitle={isLocating ? 'Finding your location…' : failureMessage}
      hasChevron={false}
      onPress={locatePhone}
    />
  );
}
