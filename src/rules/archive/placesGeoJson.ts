import type { Place } from '@/types/journal';
import { jsonListLayout } from './listLayout';

export const PLACES_LAYOUT = jsonListLayout(
  { type: 'FeatureCollection' },
  'features',
);

export const placeLine = (place: Place & { tagNames: string[] }): string =>
  JSON.stringify({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    properties: {
      name: place.name,
      address: place.address,
      city: place.city,
      country: place.countryCode,
      category: place.category,
      notes: place.notes,
      tags: place.tagNames,
      rating: place.meanRating,
      entries: place.entryCount,
      favourite: place.countsAsFavourite,
      wantToTry: place.isWish,
      closed: place.closed,
    },
  });
