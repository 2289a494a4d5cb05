import fc from 'fast-check';
import {
  createSamePlaceIndex,
  findSamePlace,
  isSamePlace,
} from '@/rules/places/samePlace';

const at = (metres, name, more = {}) => ({
  lat: 38.71 + metres / 111_195,
  lng: -9.14,
  name,
  ...more,
});
const osm = id => ({ externalId: `osm:n${id}` });

test.each([
  [at(0, 'Tasca'), at(39, 'TASCA'), true],
  [at(0, 'Ramiro'), at(99, 'Cervejaria Ramiro', osm(1)), true],
  [at(0, 'Obicà'), at(60, 'Obica - Duomo'), true],
  [at(0, 'Ichiran'), at(60, '一蘭', { latinName: 'Ichiran' }), true],
  [at(0, 'Our café', osm(1)), at(900, 'Nicola', osm(1)), true],
  [at(0, 'Padaria', osm(1)), at(10, 'Padaria', osm(2)), true],
  [at(0, 'Padaria', osm(1)), at(60, 'Padaria', osm(2)), false],
  [at(0, 'Ramiro'), at(101, 'Ramiro'), false],
  [at(0, 'Café Roma'), at(5, 'Pizzeria Roma'), false],
  [at(0, 'Market - Oysters'), at(5, 'Market - Pizza'), false],
  [at(0, ''), at(5, ''), false],
  [at(0, '🍜'), at(5, '🍣'), false],
])('%j and %j are the same place: %s', (a, b, same) => {
  expect([isSamePlace(a, b), isSamePlace(b, a)]).toEqual([same, same]);
});

test('the same venue beats a nearer namesake, and then the nearest wins', () => {
  const saved = [at(80, 'Nicola'), at(30, 'Nicola'), at(90, 'Ours', osm(1))];
  expect(findSamePlace(at(0, 'Nicola', osm(1)), saved)).toBe(saved[2]);
  expect(findSamePlace(at(0, 'Nicola'), saved)).toBe(saved[1]);
});

test('the index finds a place whenever the rule does', () => {
  const place = fc
    .tuple(
      fc.integer({ min: 0, max: 400 }),
      fc.constantFrom('Roma', 'Café Roma', 'Roma (Baixa)', 'Bar Roma', 'Nico'),
      fc.constantFrom({}, osm(1), osm(2), { latinName: 'Nico' }),
    )
    .map(parts => at(...parts));
  fc.assert(
    fc.property(place, fc.array(place), (wanted, known) => {
      const index = createSamePlaceIndex();
      known.forEach(index.add);
      expect(!!index.find(wanted)).toBe(!!findSamePlace(wanted, known));
    }),
  );
});
