import { bestPinsIn } from '@/db/map/pins';
import { boundsAround, metresBetween } from '@/rules/geo';
import { pinChoice } from '@/rules/places/placeIdentity';
import { cameraAt, cameraFitting, viewBounds } from '@/rules/map/viewport';
import { ratedCells } from '@/db/insights/visits';
import { areaOfCell } from '@/rules/insights/ratedAreas';
import { readInsights } from '@/services/insights/readInsights';
import { openingView, pinsInView } from '@/services/places/mapView';
import { NO_PIN_FILTER } from '@/store/atoms/map';
import { generateJournal } from '../../dev/generator/generateJournal';
import { LISBON, logDish, openTestCore } from '../support/core';

const size = { width: 390, height: 800 };
const view = (point, zoom) => ({ camera: cameraAt(point, zoom), size });
const pins = (core, viewport, filter = {}) =>
  pinsInView(core.journal, { ...NO_PIN_FILTER, ...filter }, viewport);

test('pins either side of the date line are neighbours, and both are in a tight view', async () => {
  const core = await openTestCore();
  const points = [
    { lat: -16.8, lng: 179.995 },
    { lat: -16.8, lng: -179.995 },
  ];
  for (const point of points) {
    await logDish(core, { place: pinChoice(point, 'Taveuni') });
  }
  const camera = cameraFitting(points, size);

  expect(metresBetween(...points) / 1000).toBeCloseTo(1.06, 2);
  expect(camera.zoom).toBeGreaterThan(14);
  expect(await pins(core, { camera, size })).toMatchObject([
    { count: 1 },
    { count: 1 },
  ]);
});

test('3,000 places make a bounded number of markers that count them all, and ten at one spot can be listed', async () => {
  const core = await openTestCore();
  await generateJournal(core.journal, { entries: 10_000, seed: 2 });
  const spot = { lat: 10, lng: 10 };
  for (let index = 0; index < 10; index++) {
    await logDish(core, { place: pinChoice(spot, `Stall ${index}`) });
  }

  for (const zoom of [0, 5, 11, 13, 15]) {
    const groups = await pins(core, view(LISBON, zoom));
    const inView = await bestPinsIn(
      core.journal,
      NO_PIN_FILTER,
      viewBounds(view(LISBON, zoom)),
      -1,
    );
    expect(groups.length).toBeLessThan(200);
    expect(
      groups.reduce((sum, { count }) => sum + count, 0),
    ).toBeGreaterThanOrEqual(inView.length);
  }
  const [stalls] = await pins(core, view(spot, 19));
  expect(
    await bestPinsIn(core.journal, NO_PIN_FILTER, stalls, 50),
  ).toHaveLength(10);
});

test('with no position the map opens on the last entry, or else the world', async () => {
  const core = await openTestCore();
  expect(
    (await openingView(core.journal, NO_PIN_FILTER, null))(size).zoom,
  ).toBeLessThan(3);
  await logDish(core);
  await logDish(core, {
    eatenAt: 5,
    place: pinChoice({ lat: 1, lng: 1 }, 'Older'),
  });
  expect(
    (await openingView(core.journal, NO_PIN_FILTER, null))(size),
  ).toMatchObject(LISBON);
});

test('the heat map shows mean rating, never density', async () => {
  const core = await openTestCore();
  for (let index = 0; index < 10; index++) {
    await logDish(core, { rating: 2 });
  }
  await logDish(core, {
    rating: 5,
    place: pinChoice({ ...LISBON, lat: 38.73 }, 'Gem'),
  });

  const cells = await ratedCells(
    core.journal,
    null,
    boundsAround(LISBON, 9000),
    2 ** 15,
  );
  expect(
    cells
      .map(areaOfCell)
      .map(({ text, tone }) => [text, tone])
      .sort(),
  ).toEqual([
    ['2.0', 'red'],
    ['5.0', 'gold'],
  ]);
});

test('insights count a visit once however many dishes it had', async () => {
  const core = await openTestCore();
  const [feast, regular] = ['Feast', 'Regular'].map(name => ({
    ...pinChoice(LISBON, name),
    externalId: name,
  }));
  for (const rating of [5, 5, 4]) {
    await logDish(core, { place: feast, rating, tagNames: ['treat'] });
  }
  for (const eatenAt of [0, 1e9]) {
    await logDish(core, {
      place: regular,
      rating: 3,
      eatenAt,
      tagNames: ['lunch'],
    });
  }

  expect(await readInsights(core.journal, null)).toMatchObject({
    entryCount: 5,
    ratingSum: 20,
    mostVisited: [
      { name: 'Regular', visitCount: 2 },
      { name: 'Feast', visitCount: 1 },
    ],
    topTags: [
      { name: 'treat', ratingSum: 14, entryCount: 3 },
      { name: 'lunch', ratingSum: 6 },
    ],
    distribution: [2, 1, 2, 0, 0].map(count => ({ count })),
  });
});
