import { navigationRef } from '@alight/mobile/src/navigation/navigationRef';
import type { Services } from '@alight/mobile/src/services/Services';
import { setTextScale } from '@alight/mobile/src/stores/appearanceStore';

/** Gives the screenshot scenarios and the debugger's console the global `alight`. */
export function exposePreviewControls(services: Services): void {
  Object.assign(globalThis, { alight: { services, navigation: navigationRef, setTextScale } });
}
