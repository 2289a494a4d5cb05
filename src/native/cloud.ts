import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createDriveFiles } from '@/services/sync/drive/driveFiles';
import { createGoogleAccount } from '@/services/sync/drive/googleAccount';
import { createICloud, type ICloudModule } from '@/services/sync/icloud';
import type { Cloud } from '@/types/cloud';
import type { FileSystem } from '@/types/files';
import type { Device } from '@/types/platform';

const GOOGLE_APIS = 'https://www.googleapis.com';

type SignInLibrary = typeof import('react-native-nitro-google-signin');

interface GoogleClientIds {
  webClientId: string;
  iosClientId?: string;
}

/** The Swift module in `modules/google-client`. A build without the keys has no ids. */
interface GoogleClientModule {
  ids(): GoogleClientIds | null;
}

/** Loaded on first use, which on most iPhones is never. */
function loadGoogleSignIn(ids: GoogleClientIds) {
  const { GoogleOneTapSignIn } =
    require('react-native-nitro-google-signin') as SignInLibrary;
  GoogleOneTapSignIn.configure({
    ...ids,
    scopes: [`${GOOGLE_APIS}/auth/drive.appdata`],
  });
  return GoogleOneTapSignIn;
}

function createDrive(files: FileSystem, ids: GoogleClientIds): Cloud {
  const { token, dropToken, ...account } = createGoogleAccount(
    () => loadGoogleSignIn(ids),
    { restoresSession: Platform.OS === 'ios' },
  );
  return {
    kind: 'drive',
    ...account,
    ...createDriveFiles(
      {
        token,
        dropToken,
        baseUrl: GOOGLE_APIS,
        fetch: (...call) => fetch(...call),
      },
      files,
    ),
  };
}

export function createClouds(
  files: FileSystem,
): Pick<Device, 'cloud' | 'secondCloud'> {
  if (Platform.OS !== 'ios') {
    // `autoDetect` reads the string resource `default_web_client_id`.
    return { cloud: createDrive(files, { webClientId: 'autoDetect' }) };
  }
  const ids = requireNativeModule<GoogleClientModule>('GoogleClient').ids();
  return {
    cloud: createICloud(requireNativeModule<ICloudModule>('ICloudFiles')),
    secondCloud: ids ? createDrive(files, ids) : undefined,
  };
}
