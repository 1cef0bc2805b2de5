import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../services/Services';

/** Call it once, from a screen that is always mounted: the navigator is then ready for a launch tap. */
export function useOpenTappedAlerts(): void {
  const { push } = useServices();
  const openPath = useLinkTo();
  useEffect(() => push.subscribeToTaps((path) => openPath(`/${path}`)), [push, openPath]);
}
