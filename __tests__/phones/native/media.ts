import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { NativeModules, Platform } from 'react-native';
import sharp from 'sharp';
import { FOOD_MODEL } from '@/constants/foodModel';
import { outsideFile } from '../../native/phoneFiles';
import { encoder } from '../../support/model';
import { expoModules, slow } from './bridge';

export const person = {
  /** The contents of the files that they will choose in the next picker. */
  picks: [],
  /** The contents of the last file that they were given to share. */
  shared: null,
};

const takePicks = () =>
  person.picks.splice(0).map(contents => {
    const name = randomUUID();
    return { name, uri: outsideFile(name, contents) };
  });

const pickImages = (_options, done) => done({ assets: takePicks() });
NativeModules.ImagePicker = {
  launchCamera: pickImages,
  launchImageLibrary: pickImages,
};
NativeModules.RNDocumentPicker = {
  pick: async () =>
    takePicks().map(({ name, uri }) => ({
      name,
      nativeType: null,
      uri: Platform.OS === 'android' ? `content://${name}` : uri,
    })),
};
NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  async open({ url, urls = [url] }) {
    person.shared = readFileSync(fileURLToPath(urls[0]));
    return { success: true };
  },
};

expoModules.ExpoImage = {
  loadAsync: async ({ uri }) => ({ uri, isAnimated: false, release() {} }),
  clearDiskCache: async () => true,
};
expoModules.ExpoImageManipulator = {
  manipulate(source) {
    const image = sharp(fileURLToPath(source.uri ?? source)).jpeg();
    return {
      resize: size => image.resize(size),
      release() {},
      renderAsync: slow(async () => {
        const { data, info } = await image.toBuffer({
          resolveWithObject: true,
        });
        return {
          ...info,
          saveAsync: async () => ({ uri: outsideFile(randomUUID(), data) }),
          release() {},
        };
      }),
    };
  },
};

const { input, output } = FOOD_MODEL;
NativeModules.Onnxruntime = {};
globalThis.OrtApi = {
  listSupportedBackends: () => [{ name: 'cpu' }],
  initOrtOnce() {},
  createInferenceSession: () => ({
    inputMetadata: [{ name: input }],
    outputMetadata: [{ name: output }],
    async loadModel() {},
    dispose() {},
    run: slow(async feeds => {
      const data = await encoder.encode(feeds[input].data);
      return { [output]: { type: 'float32', data, dims: [data.length] } };
    }),
  }),
};
