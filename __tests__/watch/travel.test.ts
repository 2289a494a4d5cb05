import fc from 'fast-check';
import { DAY } from '@/constants/time';
import { jsonBytes, watchPlaceOf } from '@/rules/watch/watchList';
import { LISBON } from '../support/core';
import { openPhone } from './phone';

jest.useFakeTimers();

const OSAKA = { lat: 34.69, lng: 135.5 };
const LIMIT = 10_000;
const PER_CITY = 150;

const numbered = (city, count) =>
  Array.from({ length: count }, (_, index) => `${city} ${100 + index}`);

/** Each city has more favourites than fit, numbered outwards from its centre. */
async function wellTravelledPhone(overrides) {
  const phone = await openPhone({ maxPayloadBytes: LIMIT, ...overrides });
  for (const [city, { lat, lng }] of [
    ['Lisboa', LISBON],
    ['大阪', OSAKA],
  ]) {
    for (const [index, name] of numbered(city, PER_CITY).entries()) {
      await phone.addPlace(name, [5], { lat: lat + index / 1000, lng });
    }
  }
  return phone;
}

async function expectNearestOf(phone, city) {
  const names = await phone.names();
  expect(names).toEqual(numbered(city, names.length));
  const bytes = Buffer.byteLength(phone.payloads.at(-1));
  expect(bytes).toBeLessThanOrEqual(LIMIT);
  expect(bytes).toBeGreaterThan(LIMIT - 200);
}

test('when not all fit, the nearest go, and the list follows the phone', async () => {
  let position = LISBON;
  const fix = async () => ({ ...position, accuracy: 10, takenAt: 1 });
  const phone = await wellTravelledPhone({
    location: { access: async () => 'granted', lastKnown: fix, current: fix },
  });
  phone.start();
  await expectNearestOf(phone, 'Lisboa');

  position = OSAKA;
  phone.comeToForeground();
  await expectNearestOf(phone, '大阪');
});

test('without location, those nearest the latest meal go', async () => {
  const phone = await wellTravelledPhone();
  phone.start();
  for (const [city, centre] of [
    ['Lisboa', LISBON],
    ['大阪', OSAKA],
  ]) {
    phone.core.device.clock.advance(DAY);
    await phone.addPlace('Station café', [2], centre);
    await expectNearestOf(phone, city);
  }
});

test('any text is measured exactly, and is sent without half a surrogate pair', () => {
  const unit = fc.oneof(
    fc.nat(0xffff).map(code => String.fromCharCode(code)),
    fc.constantFrom('%', '\ud83c', '🍜'),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 150, size: 'max' }), name => {
      const place = watchPlaceOf({ ...LISBON, name, meanRating: 4 }, name);
      expect(jsonBytes(place)).toBe(Buffer.byteLength(JSON.stringify(place)));
      expect(place.name.isWellFormed()).toBe(true);
    }),
  );
});
