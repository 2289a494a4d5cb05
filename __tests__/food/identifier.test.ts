import sharp from 'sharp';
import { createFoodIdentifier } from '@/services/food/identifier';
import { labelVector } from '@/services/food/labelVectors';
import { readModelPixels } from '@/services/food/photoPixels';
import { createNodeDevice } from '../../dev/node/device';
import { makeTestPhoto } from '../../dev/node/testPhoto';

async function deviceWithPhoto(bytes) {
  const device = createNodeDevice();
  const uri = `${device.files.photoFolder}/dish.jpg`;
  await device.files.writeBytes(uri, bytes);
  return { device, uri };
}

/** The real pipeline, over a model that sees `label` in every photo. */
async function setUp(label) {
  const { device, uri } = await deviceWithPhoto(await makeTestPhoto());
  const encoder = {
    encode: jest.fn(async () => Float32Array.from(labelVector(label))),
    release: jest.fn(async () => {}),
  };
  const open = jest.fn(async () => encoder);
  return {
    device,
    uri,
    encoder,
    open,
    identifier: createFoodIdentifier(device, open),
  };
}

test('a photo gets a dish, its calories and three runners-up, and leaves no working files', async () => {
  const { identifier, device, uri } = await setUp('Lasagna');
  const guess = await identifier.identify(uri);
  expect(guess).toMatchObject({ dish: 'Lasagne', kcal: 700 });
  expect(guess.confidence).toBeGreaterThan(0.5);
  expect(guess.runnersUp).toHaveLength(3);
  expect(await device.files.list(device.files.cacheFolder)).toEqual([]);
  expect(await device.files.stat(uri)).not.toBeNull();
});

test('a dog is no hot dog', async () => {
  const { identifier, uri } = await setUp('a dog');
  expect((await identifier.identify(uri)).confidence).toBeLessThan(0.03);
});

test('the model loads on first use, once, and again after it is unloaded', async () => {
  const { identifier, uri, open, encoder } = await setUp('Pizza');
  expect(open).not.toHaveBeenCalled();
  await Promise.all([
    identifier.identify(uri),
    identifier.identify(uri),
    identifier.unload(),
  ]);
  expect(open).toHaveBeenCalledTimes(1);
  expect(encoder.release.mock.invocationCallOrder[0]).toBeGreaterThan(
    encoder.encode.mock.invocationCallOrder[1],
  );
  await identifier.identify(uri);
  expect(open).toHaveBeenCalledTimes(2);
});

test('a failed load, a broken answer and an unreadable photo each fail that attempt alone', async () => {
  const { identifier, device, uri, open, encoder } = await setUp('Pizza');
  open.mockRejectedValueOnce(new Error('Out of memory'));
  await expect(identifier.identify(uri)).rejects.toThrow('Out of memory');

  for (const broken of [new Float32Array(768), Float32Array.of(1)]) {
    encoder.encode.mockResolvedValueOnce(broken);
    await expect(identifier.identify(uri)).rejects.toThrow('no usable');
  }

  await device.files.writeText(`${uri}.txt`, 'not a picture');
  await expect(identifier.identify(`${uri}.txt`)).rejects.toThrow(
    'unsupported image',
  );

  expect((await identifier.identify(uri)).dish).toBe('Pizza');
});

test('the model sees the middle of the photo', async () => {
  const redBetweenBlue = await sharp(
    await makeTestPhoto({ width: 700, height: 600, color: 'red' }),
  )
    .extend({ left: 400, right: 400, background: 'blue' })
    .toBuffer();
  const { device, uri } = await deviceWithPhoto(redBetweenBlue);
  const pixels = await readModelPixels(device, uri);
  expect(
    pixels.every((level, at) => (at % 3 === 0 ? level > 240 : level < 15)),
  ).toBe(true);
});

test.each([
  [1, 1],
  [2048, 1],
  [225, 449],
  [449, 449],
  [1536, 2048],
])('a photo of %i by %i fills the model’s square', async (width, height) => {
  const { device, uri } = await deviceWithPhoto(
    await makeTestPhoto({ width, height, color: 'white' }),
  );
  const pixels = await readModelPixels(device, uri);
  expect(pixels.filter(level => level > 240)).toHaveLength(224 * 224 * 3);
});
