import { directionsUrl } from '@/rules/places/directions';
import { holdsLink, pastedPosition } from '@/rules/venues/pastedPosition';

const RAMIRO = { lat: 38.7206, lng: -9.1357, name: 'Ramiro (Lisboa)' };

test.each([
  '38.7206, -9.1357',
  ' (38.7206,-9.1357) ',
  '38.7206 −9.1357',
  '38,7206; -9,1357',
  '38,7206, -9,1357',
  '38.7206° N, 9.1357° W',
  '38.7206n 9.1357w',
  'N 38.7206 W 9.1357',
  `38°43'14.2"N 9°08'08.5"W`,
  'N 38° 43.236′ W 9° 8.142′',
  `38°43'14.2", -9°08'08.5"`,
  'https://www.google.com/maps/place/Ramiro/@38.70,-9.10,17z/data=!3m1!4b1!8m2!3d38.7206!4d-9.1357!16s',
  'https://www.google.com/maps/place/R/data=!8m2!3d41.1!4d-8.6!3m5!8m2!3d38.7206!4d-9.1357',
  'https://www.google.com/maps/@38.7206,-9.1357,17z',
  'https://www.google.com/maps/search/?api=1&query=38.7206%2C-9.1357',
  'https://www.google.com/maps/search/38.7206,+-9.1357?entry=tts',
  'Try this! https://maps.google.com/?q=38.7206,-9.1357 100%',
  'https://maps.apple.com/?q=Ramiro&ll=38.7206,-9.1357',
  'https://maps.apple.com/place?coordinate=38.7206,-9.1357&name=Ramiro',
  'https://www.openstreetmap.org/?mlat=38.7206&mlon=-9.1357#map=12/38.5/-9.0',
  'https://www.openstreetmap.org/node/1#map=19/38.7206/-9.1357',
  'https://www.bing.com/maps?cp=38.7206%7E-9.1357&lvl=17',
  'https://yandex.com/maps/?ll=-9.1357%2C38.7206&z=17',
  'geo:38.7206,-9.1357?z=17',
  directionsUrl('geo', RAMIRO),
  directionsUrl('maps', RAMIRO),
])('%s drops a pin', text => {
  expect(pastedPosition(text)).toEqual({
    lat: expect.closeTo(RAMIRO.lat, 4),
    lng: expect.closeTo(RAMIRO.lng, 4),
  });
});

test('south and west are negative, also within a degree of zero', () => {
  expect(pastedPosition('33.87 S 70.65 W')).toEqual({
    lat: -33.87,
    lng: -70.65,
  });
  expect(pastedPosition(`51°30', -0°30'`)).toEqual({ lat: 51.5, lng: -0.5 });
});

test.each([
  '',
  '7 11',
  '24, 7',
  'Curry 36',
  '38.72',
  '0.0, 0.0',
  '91.5, 10.5',
  '38.5, 190.5',
  `38°75'N 9°08'W`,
  'https://maps.app.goo.gl/AbC123',
  'https://maps.google.com/?q=Ramiro',
  'https://maps.google.com/?q=12,+5th+Avenue',
  'https://maps.google.com/?q=12,14+Main+Street',
])('"%s" is no position', text => {
  expect(pastedPosition(text)).toBeNull();
});

test('a short link is known for a link, though it holds no position', () => {
  expect(holdsLink('https://maps.app.goo.gl/AbC123')).toBe(true);
  expect(holdsLink('Maps Café')).toBe(false);
});
