import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  installModel,
  isRightModel,
  modelFromFile,
} from '../../scripts/food/install';
import { fileSource, readTower } from '../../scripts/food/siglip/checkpoint';
import { quantise } from '../../scripts/food/siglip/quantise';

const folder = fs.mkdtempSync(join(tmpdir(), 'spoonmark-food-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

function fileOf(name, contents) {
  fs.writeFileSync(join(folder, name), contents);
  return join(folder, name);
}

function safetensors() {
  const header = JSON.stringify({
    'text_model.bias': { data_offsets: [0, 4] },
    'vision_model.bias': { data_offsets: [4, 12] },
  });
  return Buffer.concat([
    Buffer.from(BigUint64Array.of(BigInt(header.length)).buffer),
    Buffer.from(header),
    Buffer.from(Float32Array.of(9, 0.5, -2).buffer),
  ]);
}

test('one half of the weights is read from a safetensors file', async () => {
  const weights = await readTower(
    fileSource(fileOf('whole', safetensors())),
    'vision_model',
  );
  expect([...weights('bias')]).toEqual([0.5, -2]);
});

test.each([
  ['an empty file', '', 'cut short'],
  [
    'a web page',
    '<!doctype html><title>Not found</title>',
    'neither the model nor',
  ],
  ['half a download', safetensors().subarray(0, -2), 'cut short'],
  ['another model', safetensors(), 'have no vision_model.embeddings'],
])('%s is refused', async (name, contents, reason) => {
  await expect(modelFromFile(fileOf(name, contents))).rejects.toThrow(reason);
});

test('a model with the wrong checksum neither verifies nor replaces the installed one', async () => {
  const target = fileOf('model.onnx', 'installed');
  await expect(installModel(Uint8Array.of(1), target)).rejects.toThrow(
    'SHA-256',
  );
  expect(fs.readFileSync(target, 'utf8')).toBe('installed');
  expect(await isRightModel(target)).toBe(false);
  expect(await isRightModel(join(folder, 'missing'))).toBe(false);
});

test('each block of weights is scaled by itself, and zeros stay zero', () => {
  const { bytes, scales } = quantise(
    Float32Array.of(254, -100, -127, 1, 0, 0),
    2,
  );
  expect([...bytes].map(byte => byte - 128)).toEqual([127, -50, -127, 1, 0, 0]);
  expect([...scales]).toEqual([2, 1, 1]);
});
