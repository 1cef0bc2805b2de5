import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useStepFreeModeStore = createPersistedStore({
  name: 'stepFreeMode',
  version: 1,
  schema: z.object({ isStepFreeMode: z.boolean() }),
  initialState: { isStepFreeMode: false },
});

export function setStepFreeMode(isStepFreeMode: boolean): void {
  useStepFreeModeStore.setState({ isStepFreeMode });
}
