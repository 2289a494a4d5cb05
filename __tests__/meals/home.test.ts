import { DAY } from '@/constants/time';
import { currentHome } from '@/db/places/home';
import { mostVisitedPlaces } from '@/db/insights/visits';
import { nearestFavouriteIds } from '@/db/watch';
import {
  idFromName,
  pinChoice,
  savedChoice,
} from '@/rules/places/placeIdentity';
import { setHome } from '@/services/places/home';
import { LISBON, logDish, openTestCore } from '../support/core';
import { plus, stepped, venueAt } from './support';

let core;
let home;
beforeEach(async () => {
  core = await openTestCore();
  home = await setHome(core, pinChoice(LISBON, 'Home'));
});

test('"+" at home starts there, before anything has been logged', async () => {
  expect((await plus(core)).read().place.placeId).toBe(home.id);
});

test('home stays off the watch and out of the most visited, however good the cooking', async () => {
  const tasca = venueAt('Tasca', stepped(300));
  await logDish(core, { place: tasca });
  await logDish(core, { place: savedChoice(home), rating: 5 });
  expect(await nearestFavouriteIds(core.journal, LISBON, 9)).toEqual([
    idFromName(tasca.externalId),
  ]);
  expect(await mostVisitedPlaces(core.journal, null, 9)).toMatchObject([
    { name: 'Tasca' },
  ]);
});

test('of two homes, the one that the user is in is offered, else the later', async () => {
  core.device.clock.advance(DAY);
  const cottage = await setHome(core, pinChoice(stepped(9000), 'Cottage'));
  expect((await currentHome(core.journal, null)).id).toBe(cottage.id);
  expect((await currentHome(core.journal, LISBON)).id).toBe(home.id);
});
