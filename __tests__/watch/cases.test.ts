import { directionsUrl } from '@/rules/places/directions';
import { distanceLabel } from '@/rules/labels';
import {
  decodeList,
  offerList,
  storedPayload,
} from '../../dev/watch/listStore';
import { nearby } from '../../dev/watch/nearby';
import cases from './fixtures/cases.json';

// The Swift and Kotlin tests run the same file: `npm run test:watch`.

function listAfter(payloads) {
  const values = new Map();
  const storage = {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
  for (const payload of payloads) {
    offerList(
      storage,
      typeof payload === 'string' ? payload : JSON.stringify(payload),
    );
  }
  return decodeList(storedPayload(storage));
}

const line = (...parts) => parts.filter(Boolean).join(' | ');

const lines = ({ state, radius, rows }) =>
  rows?.map(({ place, distance }) =>
    line(place.name, distance, place.rating?.toFixed(1), place.dish),
  ) ?? [line(state, radius)];

test.each(cases.screens)('$name', ({ receives, position, shows }) => {
  expect(lines(nearby(listAfter(receives), position))).toEqual(shows);
});

test.each(Object.entries(cases.unreadable))(
  'an unreadable list replaces nothing: %s',
  (_name, payload) => {
    expect(listAfter([cases.readable, payload])).toEqual(cases.readable);
  },
);

test.each(cases.distances)(
  '$metres metres is $label',
  ({ metres, unit, label }) => {
    expect(distanceLabel(metres, unit)).toBe(label);
  },
);

test.each(cases.directions)('directions to $place.name', ({ place, link }) => {
  expect(directionsUrl('geo', place)).toBe(link);
});
