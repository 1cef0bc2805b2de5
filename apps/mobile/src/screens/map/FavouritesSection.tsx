import { useFavouritesStore } from '../../stores/favouritesStore';
import { ListRow, RowGroup, Section } from '../../ui';
import { StopRow } from './StopRow';

export function FavouritesSection({ isVisible }: { isVisible: boolean }) {
  const favourites = useFavouritesStore((state) => state.favourites);
  if (favourites.length === 0) return null;

  return (
    <Section title="Favourites">
      <RowGroup>
        {favourites.map((favourite) => (
          <StopRow key={favourite.id} stop={favourite} isVisible={isVisible} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The first-use state, rendered below the nearby stops. */
export function FavouritesHint() {
  const hasFavourites = useFavouritesStore((state) => state.favourites.length > 0);
  if (hasFavourites) return null;

  return (
    <Section title="Favourites">
      <RowGroup>
        <ListRow
          icon="star"
          iconColor="textSecondary"
          title="No favourites yet"
          subtitle="Tap the star on a station or bus stop to see its departures here."
        />
      </RowGroup>
    </Section>
  );
}
