import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import {
  APP_ID,
  appPackage,
  mustBeExactly,
  mustContain,
  type Problems,
  projectFiles,
  readText,
  run,
  xmlElements,
} from './tools';

const PROJECT = 'ios/Spoonmark.xcodeproj/project.pbxproj';
const TARGETS = ['Spoonmark', 'SpoonmarkWatch'];

/** Motion and the photo library are never asked for, but linked libraries name their APIs. */
const USAGE_TEXTS = [
  'Camera',
  'FaceID',
  'LocationWhenInUse',
  'Motion',
  'PhotoLibrary',
];

const BUILT_FILE = /^.*?\.(swift|xcassets|storyboard|xcprivacy)\b/;
const SWIFT_PACKAGE_FILE = /\/(Package\.swift$|Tests\/)/;

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
}

type Project = Record<string, ProjectObject>;

/** Where each file of the project's groups is on disk, by its id. */
function* locateFiles(
  project: Project,
  id: string,
  folder: string,
): Iterable<[string, string]> {
  const { path = '', children, sourceTree } = project[id] ?? {};
  if (children) {
    for (const child of children) {
      yield* locateFiles(project, child, join(folder, path));
    }
  } else if (sourceTree === '<group>') {
    yield [id, join(folder, path)];
  }
}

function* checkTargets(): Problems {
  const text = readText(PROJECT);
  const project = parse(text).objects as Project;
  const objects = Object.values(project);
  for (const id of text.match(/\b[0-9A-F]{24}\b/g) ?? []) {
    if (!project[id]) {
      yield `${PROJECT} refers to ${id}, which it does not define`;
    }
  }

  const root = objects.find(object => object.mainGroup)?.mainGroup ?? '';
  const paths = new Map(
    [...locateFiles(project, root, 'ios')].filter(
      ([, path]) => !path.startsWith('ios/Pods/'),
    ),
  );
  for (const path of paths.values()) {
    if (!existsSync(path)) {
      yield `${path} is in the project, but not on disk`;
    }
  }

  for (const name of TARGETS) {
    const target = objects.find(
      object => object.isa === 'PBXNativeTarget' && object.name === name,
    );
    const built = (target?.buildPhases ?? [])
      .flatMap(phase => project[phase]?.files ?? [])
      .flatMap(file => paths.get(project[file]?.fileRef ?? '') ?? []);
    const onDisk = projectFiles(`ios/${name}`)
      .filter(file => !SWIFT_PACKAGE_FILE.test(file))
      .flatMap(file => file.match(BUILT_FILE)?.[0] ?? []);
    yield* mustBeExactly(`file of the ${name} target`, built, onDisk);
  }
}

function* checkAssetCatalogues(): Problems {
  for (const file of projectFiles('ios/*/Contents.json')) {
    const { images = [] } = JSON.parse(readText(file)) as {
      images?: { filename?: string }[];
    };
    for (const { filename } of images) {
      if (!filename || !existsSync(join(file, '..', filename))) {
        yield `${file} lacks an image`;
      }
    }
  }
}

export function* checkXcodeProject(): Problems {
  const kinds = [
    'plist',
    'entitlements',
    'xcprivacy',
    'storyboard',
    'xcscheme',
  ];
  projectFiles(...kinds.map(kind => `ios/*.${kind}`)).forEach(file =>
    xmlElements(file),
  );
  run('bash', '-n', 'ios/bundled-data.sh');

  yield* checkTargets();
  yield* checkAssetCatalogues();
  yield* mustBeExactly(
    'permission text',
    xmlElements('ios/Spoonmark/Info.plist', 'key').flatMap(
      key => key.textContent?.match(/^NS(\w+)UsageDescription$/)?.[1] ?? [],
    ),
    USAGE_TEXTS,
  );
  yield* mustContain(PROJECT, `${APP_ID}.watchkitapp`, 'bundled-data.sh');
  yield* mustContain(
    'ios/Config/Shared.xcconfig',
    `MARKETING_VERSION = ${appPackage.version}\n`,
  );
  yield* mustContain(
    'ios/Spoonmark/Spoonmark.entitlements',
    `iCloud.${APP_ID}`,
  );
  yield* mustContain(
    'ios/Podfile',
    "ENV['RCT_REMOVE_LEGACY_ARCH'] = '0'",
    "ENV['RCT_USE_PREBUILT_RNCORE'] = '0'",
    "pod 'react-native-maps/Google'",
    "pod 'onnxruntime-c', '~> 1.24.0'",
  );
}
