import {
  nearestWatchRadius,
  watchRadiusLabel,
} from '@/rules/watch/watchRadius';

test.each([
  [0.5, 'mi', '0.5 mi'],
  [2, 'mi', '1 mi'],
  [50, 'mi', '30 mi'],
  [1.609344, 'km', '2 km'],
  [5, 'km', '5 km'],
])('after a change of unit, %s km in %s becomes %s', (km, unit, label) => {
  expect(watchRadiusLabel(nearestWatchRadius(km, unit), unit)).toBe(label);
});
