import { addTowns } from '../cities/addTowns';
import { sourceCities } from '../cities/geoNames';
import type { VenueRow } from '../sources/venueRow';
import { addSpellings } from '../spelling/addSpellings';
import { openRomaniser } from '../spelling/romanise';

/** Works out what sources lack: Latin spellings, and the town that each address names. */
export async function describeVenues(venues: VenueRow[]): Promise<VenueRow[]> {
  const romanise = await openRomaniser();
  addSpellings(venues, romanise);
  if (venues.some(venue => venue.address)) {
    addTowns(venues, sourceCities(), romanise);
  }
  return venues;
}
