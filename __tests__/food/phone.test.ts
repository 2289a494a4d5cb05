import fs from 'node:fs';
import { InferenceSession } from 'onnxruntime-react-native';
import { AppState, Platform } from 'react-native';
import { FOOD_MODEL } from '@/constants/foodModel';
import { files } from '@/native/files';
import { createNativeFoodIdentifier } from '@/native/food';
import { labelVector } from '@/services/food/labelVectors';
import { createNodeImages } from '../../dev/node/images';
import { makeTestPhoto } from '../../dev/node/testPhoto';
import { outsideFile, removeRoot, root } from '../native/phoneFiles';

const mockCopyAsset = jest.fn(async (asset, to) => fs.writeFileSync(to, asset));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  ...require('../native/phoneFiles').reactNativeFs,
  copyFileAssets: (asset, to) => mockCopyAsset(asset, to),
}));
jest.mock(
  'expo-file-system',
  () => require('../native/phoneFiles').expoFileSystem,
);
jest.mock('onnxruntime-react-native', () => ({
  Tensor: class {},
  InferenceSession: { create: jest.fn() },
}));

afterAll(removeRoot);

async function openPhone(system) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', system);
  const session = {
    run: async () => ({
      embedding: { data: Float32Array.from(labelVector('Paella')) },
    }),
    release: jest.fn(),
  };
  InferenceSession.create.mockResolvedValue(session);
  const photo = outsideFile('dish.jpg', await makeTestPhoto());
  const identifier = createNativeFoodIdentifier({
    files,
    images: createNodeImages(files),
  });
  return { session, identify: () => identifier.identify(photo) };
}

test('iOS opens the model where it is bundled, and frees it in the background', async () => {
  const { identify, session } = await openPhone('ios');
  expect((await identify()).dish).toBe('Paella');
  expect(InferenceSession.create).toHaveBeenCalledWith(
    `${root}/Spoonmark.app/bundled/${FOOD_MODEL.path}`,
    {},
  );

  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange('background');
  await identify();
  expect(session.release).toHaveBeenCalledTimes(1);
  expect(InferenceSession.create).toHaveBeenCalledTimes(2);
});

test('Android unpacks the model once, and never opens half a copy', async () => {
  const first = await openPhone('android');
  await files.writeText(`${files.cacheFolder}/food/older.onnx`, 'older');
  mockCopyAsset.mockImplementationOnce(async (_, to) => {
    fs.writeFileSync(to, 'half');
    throw new Error('ENOSPC');
  });
  await expect(first.identify()).rejects.toThrow('ENOSPC');
  await first.identify();
  const [path] = InferenceSession.create.mock.lastCall;
  expect(fs.readFileSync(path, 'utf8')).toBe(`bundled/${FOOD_MODEL.path}`);
  expect(await files.list(`${files.cacheFolder}/food`)).toHaveLength(1);

  await (await openPhone('android')).identify();
  expect(mockCopyAsset).not.toHaveBeenCalled();
});
