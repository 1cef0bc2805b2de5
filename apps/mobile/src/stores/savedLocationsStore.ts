import { locationSchema, type Location } from '@alight/core';
import { z } from 'zod';

import { createPersistedStore, createStoredListSchema } from './createPersistedStore';

const MAX_RECENT_COUNT = 8;

export type ShortcutKind = 'home' | 'work';

export const useSavedLocationsStore = createPersistedStore({
  name: 'savedLocations',
  version: 1,
  schema: z.object({
    home: locationSchema.nullable(),
    work: locationSchema.nullable(),
    /** Newest first. */
    recentLocations: createStoredListSchema(locationSchema),
  }),
  initialState: { home: null, work: null, recentLocations: [] },
});

export function setShortcutLocation(kind: ShortcutKind, location: Location | null): void {
  useSavedLocationsStore.setState({ [kind]: location });
}

export function addRecentLocation(location: Location): void {
  useSavedLocationsStore.setState(({ recentLocations }) => ({
    recentLocations: [location, ...recentLocations.filter(({ id }) => id !== location.id)].slice(
      0,
      MAX_RECENT_COUNT,
    ),
  }));
}

export function clearRecentLocations(): void {
  useSavedLocationsStore.setState({ recentLocations: [] });
}
