import fc from 'fast-check';
import { CAPTION, MAX_CAPTIONS, namedMarkers } from '@/rules/map/captions';
import { cameraAt, cameraFitting, onScreen } from '@/rules/map/viewport';
import { pinFrame } from '@/theme/pinArt';

const LISBON = { lat: 38.7107, lng: -9.1395 };
const DROP_WIDTH = 34;
const PHONE = { width: 390, height: 790 };
const TABLET = { width: 1366, height: 1024 };
const view = (size, zoom = 16) => ({ camera: cameraAt(LISBON, zoom), size });

const pin = (name, north, east, changes = {}) => ({
  count: 1,
  placeId: name,
  name,
  lat: LISBON.lat + north,
  lng: LISBON.lng + east,
  bestRating: 4,
  isFavorite: false,
  closed: false,
  ...changes,
});
const names = markers => markers.flatMap(({ caption }) => caption?.text ?? []);
const offset = fc.double({ min: -0.005, max: 0.005, noNaN: true });

test('no name touches another name or another pin', () => {
  const scatter = fc.array(
    fc.tuple(fc.string({ minLength: 1, maxLength: 30 }), offset, offset),
    { maxLength: 60, size: 'max' },
  );
  const apart = (a, b) =>
    a.x + a.width <= b.x + 0.01 ||
    b.x + b.width <= a.x + 0.01 ||
    a.y + a.height <= b.y + 0.01 ||
    b.y + b.height <= a.y + 0.01;
  fc.assert(
    fc.property(scatter, spots => {
      const markers = namedMarkers(
        spots.map(spot => pin(...spot)),
        view(PHONE),
      );
      const captions = [];
      const pins = markers.map(({ look, caption, ...point }) => {
        const { x, y } = onScreen(view(PHONE), point);
        const { height, anchor } = pinFrame(look);
        const width = DROP_WIDTH;
        if (caption) {
          captions.push({
            ...caption,
            x: x - caption.width / 2,
            y,
            height: CAPTION.height,
          });
        }
        const above = height * anchor.y;
        return { x: x - width / 2, y: y - above, width, height: above };
      });
      return captions.every(a =>
        [...pins, ...captions].every(b => a === b || apart(a, b)),
      );
    }),
    { seed: 17 },
  );
});

test('where there is room for one name the better place has it, and zooming in shows both', () => {
  const pins = [
    pin('Trattoria do Cais', 0, 0),
    pin('Forno do Carmo', 0, 0.0012, { bestRating: 5 }),
  ];
  expect(names(namedMarkers(pins, view(PHONE)))).toEqual(['Forno do Carmo']);
  expect(names(namedMarkers(pins, view(PHONE, 17.5)))).toHaveLength(2);
});

test('the number of names is bounded on a large screen', () => {
  const grid = Array.from({ length: 81 }, (_, index) =>
    pin(
      `P${index}`,
      ((index % 9) - 4) / 600,
      (Math.floor(index / 9) - 4) / 400,
    ),
  );
  expect(names(namedMarkers(grid, view(TABLET)))).toHaveLength(MAX_CAPTIONS);
});

test('hearts and closed places show on the pin, and are spoken', () => {
  const pins = [
    pin('Loved', 0, 0, { isFavorite: true }),
    pin('Gone', 0.002, 0, { closed: true, bestRating: null }),
  ];
  expect(namedMarkers(pins, view(PHONE))).toMatchObject([
    {
      look: { badge: 'heart' },
      label: 'Loved, best rating 4 stars, favourite',
    },
    { look: { badge: 'closed' }, label: 'Gone, want to try, closed' },
  ]);
});

test('a fitted view leaves every pin clear of the margins', () => {
  const margins = { top: 220, right: 100, bottom: 40, left: 56 };
  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset), { minLength: 1 }), spots => {
      const points = spots.map(spot => pin('', ...spot));
      const camera = cameraFitting(points, PHONE, 19, margins);
      return points
        .map(point => onScreen({ camera, size: PHONE }, point))
        .every(({ x, y }) => x > 55 && x < 291 && y > 219 && y < 751);
    }),
    { seed: 17 },
  );
});
