import { z } from 'zod';

/** `label` is shown under a search result; `importance` is its rank among equally good matches. */
export const PLACE_CATEGORIES = {
  airport: { label: 'Airport', importance: 14 },
  area: { label: 'Area', importance: 16 },
  cinema: { label: 'Cinema', importance: 8 },
  civic: { label: 'Public building', importance: 8 },
  college: { label: 'College', importance: 8 },
  community: { label: 'Community centre', importance: 0 },
  gallery: { label: 'Gallery', importance: 10 },
  historic: { label: 'Historic site', importance: 2 },
  hospital: { label: 'Hospital', importance: 18 },
  hotel: { label: 'Hotel', importance: 0 },
  landmark: { label: 'Landmark', importance: 14 },
  leisure: { label: 'Sport and leisure', importance: 4 },
  library: { label: 'Library', importance: 8 },
  market: { label: 'Market', importance: 14 },
  museum: { label: 'Museum', importance: 16 },
  other: { label: 'Place', importance: 0 },
  park: { label: 'Park', importance: 8 },
  pub: { label: 'Pub', importance: 0 },
  school: { label: 'School', importance: 2 },
  shopping: { label: 'Shopping', importance: 14 },
  square: { label: 'Square', importance: 14 },
  stadium: { label: 'Stadium', importance: 16 },
  theatre: { label: 'Theatre', importance: 10 },
  university: { label: 'University', importance: 14 },
  venue: { label: 'Venue', importance: 12 },
  worship: { label: 'Place of worship', importance: 2 },
};

type PlaceCategory = keyof typeof PLACE_CATEGORIES;
export const categoryColumn = z.enum(Object.keys(PLACE_CATEGORIES) as PlaceCategory[]);
