import { countryAt } from '@/rules/places/borders';
import { offsetAtPlace } from '@/rules/places/timeZones';
import { createFakeClock } from '../../dev/fakes/clock';

test.each([
  ["Windsor's riverfront", 42.3192, -83.0395, 'CA'],
  ["Detroit's riverfront", 42.3277, -83.0443, 'US'],
  ['Kehl', 48.5735, 7.8092, 'DE'],
  ['Paris', 48.85, 2.35, 'FR'],
  ['Hong Kong', 22.3, 114.17, 'HK'],
  ['Las Palmas', 28.12, -15.43, 'ES'],
  ['the Atlantic', 30, -40, null],
])('%s has its country from the borders', (_, lat, lng, code) => {
  expect(countryAt({ lat, lng })).toBe(code);
});

test("a place has its own clock, with its summer time; no place has the device's", () => {
  const clock = createFakeClock();
  clock.utcOffset = 60;
  const offsets = place =>
    [Date.UTC(2026, 0, 15), Date.UTC(2026, 6, 15)].map(
      offsetAtPlace(clock, place),
    );
  expect(offsets({ lat: 35.66, lng: 139.7 })).toEqual([540, 540]);
  expect(offsets({ lat: 40.72, lng: -73.99 })).toEqual([-300, -240]);
  expect(offsets({ lat: 27.71, lng: 85.32 })).toEqual([345, 345]);
  expect(offsets(null)).toEqual([60, 60]);
  expect(offsets({ lat: 0, lng: 0 })).toEqual([60, 60]);
});
