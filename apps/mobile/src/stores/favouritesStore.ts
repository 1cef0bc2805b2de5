import { z } from 'zod';

import { createPersistedStore, createStoredListSchema } from './createPersistedStore';

/** The Map sheet polls the departures of each favourite. */
export const MAX_FAVOURITE_COUNT = 12;

const favouriteSchema = z.object({
  id: z.string(),
  type: z.enum(['station', 'stop']),
  name: z.string(),
  description: z.string(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

export const useFavouritesStore = createPersistedStore({
  name: 'favourites',
  version: 1,
  schema: z.object({ favourites: createStoredListSchema(favouriteSchema) }),
  initialState: { favourites: [] },
});

export function addFavourite(favourite: Favourite): void {
  useFavouritesStore.setState(({ favourites }) => ({
    favourites: [...favourites.filter(({ id }) => id !== favourite.id), favourite],
  }));
}

export function removeFavourite(favouriteId: string): void {
  useFavouritesStore.setState(({ favourites }) => ({
    favourites: favourites.filter(({ id }) => id !== favouriteId),
  }));
}
