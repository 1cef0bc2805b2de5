import { navigationRef } from '@alight/mobile/src/navigation/navigationRef';
import type { Services } from '@alight/mobile/src/services/Services';
import { useAppearanceStore } from '@alight/mobile/src/stores/appearanceStore';

/** Gives the screenshot scenarios and the debugger's console the global `alight`. */
export function exposePreviewControls(services: Services): void {
  const setTextScale = (textScale: number) => useAppearanceStore.setState({ textScale });
  Object.assign(globalThis, { alight: { services, navigation: navigationRef, setTextScale } });
}
