import { directionsUrl } from '@/rules/places/directions';

const place = {
  name: 'Fish & Chips (No. 1) #2',
  lat: 51.4779,
  lng: -0.0000005,
};

test('a name stays text and numbers have fixed decimals', () => {
  expect(directionsUrl('geo', place)).toBe(
    'geo:0,0?q=51.477900,0.000000(Fish%20%26%20Chips%20%28No.%201%29%20%232)',
  );
  expect(directionsUrl('maps', place)).toBe('maps://?daddr=51.477900,0.000000');
});

test('half an emoji in a name does not stop directions', () => {
  expect(directionsUrl('geo', { ...place, name: '🍜\udc00' })).toContain(
    '(%F0%9F%8D%9C)',
  );
});
