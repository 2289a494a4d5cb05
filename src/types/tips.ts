import type { FieldsByType } from './records';
import type { PlaceSuggestion } from './venues';

/** A place to try that is not on the map yet. */
export interface Tip extends Omit<FieldsByType['tip'], 'placeId'> {
  id: string;
  /** The imported meals that wait for its pin. */
  mealCount: number;
}

/** A venue near the user that goes by a tip's name. */
export interface TipOffer {
  tip: Tip;
  venue: PlaceSuggestion;
}
