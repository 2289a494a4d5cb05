import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { BundledFiles } from '@/types/files';
import { files, uriOf } from './files';

/** A real file on iOS, but an entry of the app's package on Android. */
export const bundledUri = (path: string): string =>
  Platform.OS === 'android'
    ? `asset:///bundled/${path}`
    : uriOf(`${MainBundlePath}/bundled/${path}`);

export const bundled: BundledFiles = {
  read: path => files.readBytes(bundledUri(path)),
};
