import { mkdirSync, rmSync, statSync } from 'node:fs';
import { SourceMap, type SourceMapPayload } from 'node:module';
import {
  appPackage,
  OUTPUT,
  type Phone,
  type Problems,
  readText,
  run,
} from './tools';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const TOOLING = /^\/?(dev|scripts|bench|e2e|__tests__)\//;
const OUR_CODE = /^\/?(src\/|modules\/|App\.tsx)/;

/** Development packages that the compiler itself puts into a bundle. */
const COMPILER_HELPERS = ['@babel/runtime'];

/** What React Native and Expo add to Hermes. The types allow all of the DOM and Node as well. */
const PHONE_GLOBALS = new Set(
  `AbortController AbortSignal FormData Headers Promise Request Response TextDecoder TextEncoder
  URL URLSearchParams cancelAnimationFrame clearInterval clearTimeout fetch performance
  queueMicrotask requestAnimationFrame setInterval setTimeout structuredClone`.split(
    /\s+/,
  ),
);

/** The sources of a release bundle that belong to development only. */
export function developmentSources(sources: string[]): string[] {
  const packages = Object.keys(appPackage.devDependencies).filter(
    name => !COMPILER_HELPERS.includes(name),
  );
  return sources.filter(
    source =>
      TOOLING.test(source) ||
      packages.some(name => source.includes(`node_modules/${name}/`)),
  );
}

/** Reads hermesc's warnings about undeclared variables, and keeps those in our own code. */
function* missingGlobals(warnings: string, map: SourceMap): Problems {
  const undeclared =
    /:(\d+):(\d+): warning: the variable "(\w+)" was not declared/g;
  for (const [, line, column, name = ''] of warnings.matchAll(undeclared)) {
    const entry = map.findEntry(Number(line) - 1, Number(column) - 1);
    const source = 'originalSource' in entry ? entry.originalSource : '';
    if (OUR_CODE.test(source) && !PHONE_GLOBALS.has(name)) {
      yield `${source} uses ${name}, which phones do not have`;
    }
  }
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
  const { stderr } = run(
    HERMESC,
    '-O',
    '-emit-binary',
    '-out',
    bytecode,
    script,
  );

  const map = JSON.parse(readText(`${script}.map`)) as SourceMapPayload;
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(2);
  console.log(
    `     ${phone}: ${megabytes} MB of bytecode from ${map.sources.length} modules`,
  );

  if (!map.sources.some(source => OUR_CODE.test(source))) {
    yield 'The source map names none of our files, so it cannot be checked';
  }
  for (const source of developmentSources(map.sources)) {
    yield `${source} is for development only`;
  }
  yield* missingGlobals(stderr, new SourceMap(map));
}
