import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { type PluginItem, transformAsync } from '@babel/core';

const CACHE = '.cache/babel';
mkdirSync(CACHE, { recursive: true });
const versions = createHash('sha1').update(readFileSync('package-lock.json'));

/** Runs one Babel plugin. That is most of a build's time, so results are kept. */
const babel = (plugin: PluginItem) => (code: string, filename: string) => {
  const input = JSON.stringify([plugin, filename, code]);
  const kept = `${CACHE}/${versions.copy().update(input).digest('hex')}`;
  async function transform() {
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {
        plugins: filename.endsWith('.ts')
          ? ['typescript']
          : ['jsx', 'typescript'],
      },
      plugins: [plugin],
    });
    const output = { code: result?.code ?? code, map: result?.map };
    await writeFile(kept, JSON.stringify(output));
    return output;
  }
  return readFile(kept, 'utf8').then(JSON.parse).catch(transform);
};

/** For the same files as in babel.config.js. */
export const reactCompiler = {
  name: 'react-compiler',
  enforce: 'pre' as const,
  transform: {
    filter: {
      id: {
        include:
          /\/(App\.tsx|src\/(components|hooks|navigation|screens)\/.*\.tsx?)$/,
        exclude: /\/node_modules\//,
      },
    },
    handler: babel('babel-plugin-react-compiler'),
  },
};

/** Reanimated learns what an animated hook depends on from its Babel plugin. */
export const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
      code: /['"]worklet['"]|react-native-reanimated|react-native-gesture-handler/,
    },
    handler: babel([
      'react-native-worklets/plugin',
      { omitNativeOnlyData: true },
    ]),
  },
};
