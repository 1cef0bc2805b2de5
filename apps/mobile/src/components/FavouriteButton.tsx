import {
  addFavourite,
  MAX_FAVOURITE_COUNT,
  removeFavourite,
  useFavouritesStore,
  type Favourite,
} from '../stores/favouritesStore';
import { IconButton, playHaptic, useToast } from '../ui';

export function FavouriteButton({ favourite }: { favourite: Favourite }) {
  const { showToast } = useToast();
  const favourites = useFavouritesStore((state) => state.favourites);
  const isFavourite = favourites.some(({ id }) => id === favourite.id);

  function toggleFavourite() {
    playHaptic('selection');
    if (isFavourite) {
      removeFavourite(favourite.id);
      showToast({ message: 'Removed from your favourites.' });
    } else if (favourites.length >= MAX_FAVOURITE_COUNT) {
      showToast({
        message: `You can keep ${MAX_FAVOURITE_COUNT} favourites. Remove one to add this.`,
      });
    } else {
      addFavourite(favourite);
      showToast({ icon: 'star', message: 'Added to your favourites on the map.' });
    }
  }

  return (
    <IconButton
      icon={isFavourite ? 'star-check' : 'star'}
      accessibilityLabel={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      isSelected={isFavourite}
      onPress={toggleFavourite}
    />
  );
}
