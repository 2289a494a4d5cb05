import { existsSync } from 'node:fs';
import {
  APP_ID,
  appPackage,
  mustBeExactly,
  mustContain,
  type Problems,
  projectFiles,
  xmlElements,
} from './tools';

const MANIFEST = 'src/main/AndroidManifest.xml';
const MODULES = ['android/app', 'android/wear'];

const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
].map(name => `android.permission.${name}`);

/** What the phone app asks for once the manifests of its npm packages are merged in. */
function mergedPermissions(): string[] {
  const requests = Object.keys(appPackage.dependencies)
    .map(name => `node_modules/${name}/android/${MANIFEST}`)
    .concat(projectFiles(`modules/*/${MANIFEST}`), `android/app/${MANIFEST}`)
    .filter(file => existsSync(file))
    .flatMap(file => xmlElements(file, 'uses-permission'));
  const permissions = new Set<string>();
  for (const request of requests) {
    const removes = request.getAttribute('tools:node') === 'remove';
    permissions[removes ? 'delete' : 'add'](
      request.getAttribute('android:name') ?? '',
    );
  }
  return [...permissions];
}

/** The resources that a file defines, such as `@color/page`. */
function resourcesIn(file: string): string[] {
  const [, kind, name] = file.match(/\/res\/([a-z]+)[^/]*\/(\w+)/) ?? [];
  return kind === 'values'
    ? xmlElements(file).map(
        item => `@${item.tagName}/${item.getAttribute('name')}`,
      )
    : [`@${kind}/${name}`];
}

function* checkResources(module: string): Problems {
  const files = projectFiles(`${module}/src/main/res`, 'android/branding/res');
  const defined = new Set(files.flatMap(resourcesIn));
  for (const file of [`${module}/${MANIFEST}`, ...files]) {
    const elements = file.endsWith('.xml') ? xmlElements(file) : [];
    // Names that begin abc_ are AppCompat's.
    for (const used of String(elements[0]).match(/@[a-z]+\/(?!abc_)[\w.]+/g) ??
      []) {
      if (!defined.has(used)) {
        yield `${file} uses ${used}, which is not defined`;
      }
    }
  }
}

export function* checkGradleProject(): Problems {
  yield* mustBeExactly('permission', mergedPermissions(), PERMISSIONS);
  for (const module of MODULES) {
    yield* checkResources(module);
    yield* mustContain(
      `${module}/build.gradle`,
      `applicationId '${APP_ID}'`,
      '../common.gradle',
    );
  }
  yield* mustContain('android/build.gradle', 'onnxruntime.gradle');
  yield* mustContain(
    'android/onnxruntime.gradle',
    `onnxruntime-android:${appPackage.dependencies['onnxruntime-react-native']}`,
  );
}
