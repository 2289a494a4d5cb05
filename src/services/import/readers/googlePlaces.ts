import { linkQuery } from '@/rules/import/mapLinks';
import type { SourceRow } from '@/types/imports';
import { arrayOf, type JsonObject, objectOf, textOf } from './jsonValues';

const GOOGLES_OWN = [
  'google_maps_url',
  'five_star_rating_published',
  'Google Maps URL',
  'Star Rating',
];

/** What Google asks of a review tells what kind of place it is about. */
const ASKED_ABOUT_FOOD = ['Food', 'Meal type'];
const ASKED_ABOUT_HOTELS = [
  'Rooms',
  'Trip type',
  'Travel group',
  'Hotel highlights',
];

export const isGooglePlace = (properties: JsonObject): boolean =>
  !('name' in properties) &&
  (GOOGLES_OWN.some(name => name in properties) ||
    'name' in objectOf(properties.location));

/** Saved Places and Reviews, in Takeout's old and new spellings. `Comment` is Google's own. */
export function googleRow(properties: JsonObject): SourceRow {
  const location = objectOf(properties.location ?? properties.Location);
  const position = objectOf(location['Geo Coordinates'] ?? location);
  const link = textOf(
    properties.google_maps_url ?? properties['Google Maps URL'],
  );
  const answers = arrayOf(properties.questions).map(objectOf);
  const answerTo = (question: string) =>
    answers.find(answer => answer.question === question);
  const rating =
    properties.five_star_rating_published ?? properties['Star Rating'];
  const review = textOf(
    properties.review_text_published ?? properties['Review Comment'],
  );
  const isHotel = ASKED_ABOUT_HOTELS.some(answerTo);
  return {
    cells: {
      name:
        textOf(location.name ?? location['Business Name']) ||
        textOf(properties.Title) ||
        linkQuery(link),
      address: textOf(location.address ?? location.Address),
      country: textOf(location.country_code ?? location['Country Code']),
      lat: textOf(position.Latitude),
      lng: textOf(position.Longitude),
      link,
      savedDate: textOf(properties.date ?? properties.Published),
      rating: rating ? textOf(rating) : '',
      notes: review,
      visited: review || answers.length ? 'yes' : '',
      price: textOf(answerTo('Price per person')?.selected_option),
    },
    tags: [],
    isFood: ASKED_ABOUT_FOOD.some(answerTo) || (isHotel ? false : undefined),
  };
}
