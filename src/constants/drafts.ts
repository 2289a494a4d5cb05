/** The id and the state of a place's or tip's draft, among those of entries. */
export const PLACE_DRAFT = 'place';
