import { existsSync, readdirSync } from 'node:fs';
import { appPackage, OUTPUT, type Phone, type Problems, run } from './tools';

/** Libraries that update the app from a server, or report on its use. */
const PHONES_HOME =
  /expo-(updates|insights|eas-client|observe)|firebase|sentry|code-?push/;

const autolinking = (...args: string[]): unknown =>
  JSON.parse(run('npx', 'expo-modules-autolinking', ...args, '--json'));

const hasNativeCode = (folder: string, phone: Phone) =>
  (phone === 'ios' ? ['ios', 'apple'] : ['android']).some(name =>
    existsSync(`${folder}/${name}`),
  );

/** Asks the two linkers what the Podfile and settings.gradle would be told. */
export function* checkLinking(phone: Phone): Problems {
  const { dependencies } = autolinking('react-native-config', '-p', phone) as {
    dependencies: object;
  };
  const { modules } = autolinking(
    'resolve',
    '-p',
    phone === 'ios' ? 'apple' : phone,
  ) as {
    modules: { packageName: string }[];
  };
  const byReactNative = Object.keys(dependencies);
  const byExpo = modules.map(module => module.packageName);

  const folders = new Map([
    ...Object.keys(appPackage.dependencies).map(
      name => [name, `node_modules/${name}`] as const,
    ),
    ...readdirSync('modules').map(name => [name, `modules/${name}`] as const),
  ]);
  for (const [name, folder] of folders) {
    const isExpoModule = existsSync(`${folder}/expo-module.config.json`);
    const linked = (isExpoModule ? byExpo : byReactNative).includes(name);
    if (hasNativeCode(folder, phone) && !linked) {
      yield `${name} has native code, but is not linked`;
    }
  }
  for (const name of [...byReactNative, ...byExpo]) {
    if (PHONES_HOME.test(name)) {
      yield `${name} must not be linked`;
    }
  }

  const codegen =
    'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  run('node', codegen, '-p', '.', '-t', phone, '-o', `${OUTPUT}/codegen`);
}
