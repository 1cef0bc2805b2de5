import { useState } from 'react';

import { useCurrentLocation } from '../../queries/useCurrentLocation';
import { useAnnouncement, useToast } from '../../ui';
import { SearchRow } from './SearchRow';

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
    <SearchRow
      icon="crosshair"
      tone="primary"
      title={title}
      subtitle={isLocating ? 'Finding your location…' : failureMessage}
      onPress={locatePhone}
    />
  );
}
