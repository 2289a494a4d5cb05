import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createDriveFiles } from '@/services/sync/drive/driveFiles';
import { createGoogleAccount } from '@/services/sync/drive/googleAccount';
import { createICloud, type ICloudModule } from '@/services/sync/icloud';
import type { Cloud } from '@/types/cloud';
import type { FileSystem } from '@/types/files';

const GOOGLE_APIS = 'https://www.googleapis.com';

type SignInLibrary = typeof import('react-native-nitro-google-signin');

/** The library looks for its native side as it loads, and only Android links that. */
function loadGoogleSignIn() {
  const { GoogleOneTapSignIn } =
    require('react-native-nitro-google-signin') as SignInLibrary;
  // `autoDetect` reads the string resource `default_web_client_id`.
  GoogleOneTapSignIn.configure({
    webClientId: 'autoDetect',
    scopes: [`${GOOGLE_APIS}/auth/drive.appdata`],
  });
  return GoogleOneTapSignIn;
}

function createDrive(files: FileSystem): Cloud {
  const { account, signIn, ...tokens } = createGoogleAccount(loadGoogleSignIn);
  return {
    name: 'Google Drive',
    account,
    signIn,
    ...createDriveFiles(
      { ...tokens, baseUrl: GOOGLE_APIS, fetch: (...call) => fetch(...call) },
      files,
    ),
  };
}

export const createCloud = (files: FileSystem): Cloud =>
  Platform.OS === 'ios'
    ? createICloud(requireNativeModule<ICloudModule>('ICloudFiles'))
    : createDrive(files);
