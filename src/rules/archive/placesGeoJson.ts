import type { Point } from '@/types/geo';
import type { Place } from '@/types/journal';
import type { Tip } from '@/types/tips';
import { jsonListLayout } from './listLayout';

export const PLACES_LAYOUT = jsonListLayout(
  { type: 'FeatureCollection' },
  'features',
);

export const featureLine = (point: Point | null, properties: object): string =>
  JSON.stringify({
    type: 'Feature',
    geometry: point && { type: 'Point', coordinates: [point.lng, point.lat] },
    properties,
  });

export const placeLine = (place: Place & { tagNames: string[] }): string =>
  featureLine(place, {
    name: place.name,
    latinName: place.latinName ?? undefined,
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
  });

export const tipLine = (tip: Tip & { tagNames: string[] }): string =>
  featureLine(null, {
    name: tip.name,
    address: tip.address,
    city: tip.town,
    category: tip.category,
    link: tip.link,
    notes: tip.notes,
    tags: tip.tagNames,
    wantToTry: true,
  });
