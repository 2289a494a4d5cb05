import { VENUE_KINDS } from '../venues/venueNames';
import { plainWords, wordSet } from './cellText';

const FOOD = wordSet(`
  food fastfood eat eats eatery dining kitchen grill deli canteen buffet brewery brewing beer wine
  cocktail tea teahouse breakfast brunch lunch dinner supper pizza pasta burger sushi ramen noodle
  pho taco tapas kebab curry bbq steak chicken fish seafood oyster soup sandwich bagel bread cake
  pastry dessert cream gelato chocolate donut dumpling hotpot`);

const NOT_FOOD = wordSet(`
  museum musée museo museu airport aéroport aeropuerto aeroporto flughafen hospital pharmacy
  pharmacie farmacia apotheke dentist dental clinic cathedral cathédrale catedral basilica mosque
  synagogue cemetery aquarium zoo stadium university université universidad embassy consulate
  parking estacionamiento laundry laundromat gym fitness hairdresser barbershop bookstore bookshop
  librería biblioteca courthouse cinema hostel motel ikea hair nails barbering coiffure friseur
  peluquería massage tattoo optician chiropractic physiotherapy veterinary automotive tyres plumbing`);

// "Hyde Park" is a park and "Park Chinois" is not, so these count only at one end of a name.
const NOT_FOOD_AT_END = wordSet(`
  park station hotel resort church chapel temple shrine abbey castle bridge beach library gallery
  theatre theater school college bank mall monument memorial viewpoint trail trailhead falls
  barber barbers spa salon`);
const NOT_FOOD_AT_START = wordSet(`
  hotel parque parc parco gare bahnhof estación estação stazione iglesia église igreja chiesa
  templo parroquia castelo mosteiro`);
const NOT_FOOD_ENDING =
  /(?:駅|公園|公园|博物館|博物馆|美術館|美术馆|神社|空港|機場|机场|病院|医院|ホテル|공원|박물관|공항)$/;

/** Kinds of place in other apps' icons and categories. */
const NOT_FOOD_KINDS = wordSet(`
  historic tourism attraction lodging shopping clothes clothing fuel gas railway transport sport
  leisure nature natural worship health beauty atm campground summit`);

const holds = (words: Set<string>) => (word: string) =>
  words.has(word) || words.has(word.replace(/s$/, ''));

const isFoodWord = (word: string) =>
  holds(FOOD)(word) || holds(VENUE_KINDS)(word);

const isOtherKind = (word: string) =>
  [NOT_FOOD, NOT_FOOD_AT_END, NOT_FOOD_KINDS].some(set => holds(set)(word));

/**
 * Any sign of food outweighs the rest, and a place with no sign either way may be food.
 * Where a row `isLikelyFood`, as a rated one is in a food log, a word such as "Park" is too weak.
 */
export function isPlainlyNotFood(
  name: string,
  category: string,
  tags: readonly string[],
  isLikelyFood = false,
): boolean {
  const named = plainWords(name);
  const kind = plainWords(category);
  const lists = tags.map(plainWords);
  if ([...named, ...kind, ...lists.flat()].some(isFoodWord)) {
    return false;
  }
  return (
    kind.some(isOtherKind) ||
    lists.some(words => words.length > 0 && words.every(isOtherKind)) ||
    named.some(holds(NOT_FOOD)) ||
    NOT_FOOD_ENDING.test(name) ||
    // "The Castle" is a pub.
    (!isLikelyFood &&
      named.filter(word => word !== 'the').length > 1 &&
      (NOT_FOOD_AT_START.has(named[0] ?? '') ||
        NOT_FOOD_AT_END.has(named[named.length - 1] ?? '')))
  );
}
