import { mkdirSync, rmSync, statSync } from 'node:fs';
import {
  appPackage,
  OUTPUT,
  type Phone,
  type Problems,
  readText,
  run,
} from './tools';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const TOOLING = /^\/(dev|scripts|bench|e2e|__tests__)\//;

/** Development packages that the compiler itself puts into a bundle. */
const COMPILER_HELPERS = ['@babel/runtime'];

/** The sources of a release bundle that belong to development only. */
function developmentSources(sources: string[]): string[] {
  const packages = Object.keys(appPackage.devDependencies).filter(
    name => !COMPILER_HELPERS.includes(name),
  );
  return sources.filter(
    source =>
      TOOLING.test(source) ||
      packages.some(name => source.includes(`node_modules/${name}/`)),
  );
}

/** Makes the bundle and its bytecode with the commands that Xcode and Gradle run. */
export function* checkBundle(phone: Phone): Problems {
  const folder = `${OUTPUT}/${phone}`;
  const script = `${folder}/main.js`;
  const bytecode = `${folder}/main.hbc`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  const options = {
    platform: phone,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': `${script}.map`,
    'assets-dest': folder,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  run('npx', 'expo', 'export:embed', ...flags);
  run(HERMESC, '-O', '-w', '-emit-binary', '-out', bytecode, script);

  const map = JSON.parse(readText(`${script}.map`)) as { sources: string[] };
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(2);
  console.log(
    `     ${phone}: ${megabytes} MB of bytecode from ${map.sources.length} modules`,
  );

  if (!map.sources.includes('/App.tsx')) {
    yield 'The source map does not name /App.tsx, so it cannot be checked';
  }
  for (const source of developmentSources(map.sources)) {
    yield `${source} is for development only`;
  }
}
