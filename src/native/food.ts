import { copyFileAssets } from '@dr.pogodin/react-native-fs';
import { AppState, Platform } from 'react-native';
import { FOOD_MODEL } from '@/constants/foodModel';
import { createFoodIdentifier } from '@/services/food/identifier';
import { openImageEncoder } from '@/services/food/imageEncoder';
import type { PhotoHost } from '@/services/food/photoPixels';
import type { FoodIdentifier } from '@/types/food';
import { bundledUri } from './bundled';
import { pathOf } from './files';

/** The runtime opens only real files, and an Android asset lies inside the package. */
async function modelUri({ files }: PhotoHost): Promise<string> {
  if (Platform.OS === 'ios') {
    return bundledUri(FOOD_MODEL.path);
  }
  const folder = `${files.cacheFolder}/food`;
  const unpacked = `${folder}/${FOOD_MODEL.sha256}.onnx`;
  if (!(await files.stat(unpacked))) {
    const partial = `${folder}.part`;
    // An earlier version of the app may have left its model here.
    await files.remove(folder);
    await copyFileAssets(`bundled/${FOOD_MODEL.path}`, pathOf(partial));
    await files.move(partial, unpacked);
  }
  return unpacked;
}

export function createNativeFoodIdentifier(host: PhotoHost): FoodIdentifier {
  const identifier = createFoodIdentifier(host, async () =>
    openImageEncoder(
      // Importing it loads its native library, which must not happen at launch.
      await import('onnxruntime-react-native'),
      pathOf(await modelUri(host)),
    ),
  );
  // A large app is the first to be killed behind the camera.
  AppState.addEventListener('change', state => {
    if (state === 'background') {
      void identifier.unload();
    }
  });
  return identifier;
}
