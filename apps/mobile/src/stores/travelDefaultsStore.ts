import { DEFAULT_TRAVEL_OPTIONS, travelOptionsSchema, type TravelOptions } from '@alight/core';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { resetTravelOptions } from './plannerFormStore';

export const useTravelDefaultsStore = createPersistedStore({
  name: 'travelDefaults',
  version: 1,
  schema: z.object({ defaultOptions: travelOptionsSchema }),
  initialState: { defaultOptions: DEFAULT_TRAVEL_OPTIONS },
});

/** Also resets the form, whose custom options would otherwise hide a new access need. */
export function setDefaultOptions(defaultOptions: TravelOptions): void {
  useTravelDefaultsStore.setState({ defaultOptions });
  resetTravelOptions();
}
