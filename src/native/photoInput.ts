import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import type { PhotoInput, PickOutcome } from '@/types/photos';
import { isDiskFull } from '@/utils/errors';
import { bringIn, newCacheUri, PICKED_FOLDER } from './cacheFiles';
import { pickFiles } from './documents';
import { files, uriOf } from './files';

/** A photo that cannot be fetched keeps its place in the list, to be reported as unreadable. */
async function collect(sources: string[]): Promise<PickOutcome> {
  const uris: string[] = [];
  for (const source of sources) {
    // A roll's photos must still be there after the app is killed.
    const uri = newCacheUri('jpg', PICKED_FOLDER);
    uris.push(uri);
    try {
      await bringIn(source, uri);
    } catch (error) {
      if (isDiskFull(error)) {
        await Promise.all(uris.map(files.remove));
        throw error;
      }
    }
  }
  return uris.length ? { status: 'picked', uris } : { status: 'cancelled' };
}

async function outcomeOf({
  errorCode,
  assets = [],
}: ImagePickerResponse): Promise<PickOutcome> {
  if (errorCode) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  return collect(assets.flatMap(asset => asset.uri ?? []));
}

/** Android's photo picker removes positions. Its document picker keeps them, given the permission. */
async function pickOnAndroid(limit: number): Promise<PickOutcome> {
  await request(PERMISSIONS.ANDROID.ACCESS_MEDIA_LOCATION);
  const picked = await pickFiles({
    // The default mode is one that the photo picker takes over.
    mode: 'open',
    type: 'image/*',
    allowMultiSelection: limit > 1,
  });
  return collect(picked.map(photo => photo.uri));
}

/** Asking the picker for a size or a quality would drop the photo's time and position. */
const pickOnIos = (limit: number) =>
  launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    assetRepresentationMode: 'current',
  }).then(outcomeOf);

/** The library makes an empty file for each visit to the camera, and forgets it when the app is killed. */
async function abandonedShot() {
  const folder = uriOf(CachesDirectoryPath);
  const shots = (await files.list(folder))
    .filter(({ name }) => name.startsWith('rn_image_picker_lib_temp_'))
    .sort((a, b) => b.modifiedAt - a.modifiedAt);
  const [latest] = shots;
  const uri = latest?.size ? newCacheUri('jpg', PICKED_FOLDER) : null;
  for (const shot of shots) {
    const from = `${folder}/${shot.name}`;
    await (uri && shot === latest ? bringIn(from, uri) : files.remove(from));
  }
  return uri;
}

/** Only the camera on iOS can be refused: every other picker is the system's own. */
export const photoInput: PhotoInput = {
  isDenied: async source =>
    source === 'camera' &&
    Platform.OS === 'ios' &&
    (await check(PERMISSIONS.IOS.CAMERA)) === 'blocked',
  async takePhoto() {
    // A refused camera would open black, with no error.
    if (
      Platform.OS === 'ios' &&
      (await request(PERMISSIONS.IOS.CAMERA)) === 'blocked'
    ) {
      return { status: 'denied' };
    }
    return outcomeOf(
      await launchCamera({
        mediaType: 'photo',
        presentationStyle: 'fullScreen',
      }),
    );
  },
  abandonedShot,
  pickPhotos: limit =>
    Platform.OS === 'android' ? pickOnAndroid(limit) : pickOnIos(limit),
};
