import { idFromName, pinChoice } from '@/rules/placeIdentity';
import { LISBON } from '../support/core';

export const venue = (name, point = LISBON) => ({
  ...pinChoice(point, name),
  externalId: `test:${name}`,
});
export const idOf = name => idFromName(`test:${name}`);
export const north = (metres, from = LISBON) => ({
  ...from,
  lat: from.lat + metres / 111_195,
});
