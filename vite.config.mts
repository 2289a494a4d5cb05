import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { driveStandIn } from './dev/cloud/plugin';
import { reactCompiler, worklets } from './dev/server/babel';
import { bundledFiles } from './dev/server/bundledFiles';

// Libraries bring their own `.web.js` builds. The app has no such twins.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const forReactNative = {
  shimMissingExports: true,
  moduleTypes: { '.js': 'jsx' },
} as const;

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [reactCompiler, react(), worklets, bundledFiles(), driveStandIn()],
  define: {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    entries: ['index.html', '**/*.worker.ts'],
    // The compiler adds this import after the scan.
    include: ['react/compiler-runtime'],
    exclude: ['@sqlite.org/sqlite-wasm', 'onnxruntime-web'],
    rolldownOptions: {
      ...forReactNative,
      resolve: { extensions },
      plugins: [worklets],
    },
  },
  worker: { format: 'es' },
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    cssTarget: 'chrome123',
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      ...forReactNative,
      // Launch needs only its root view, so the rest can load with the sheets.
      treeshake: {
        moduleSideEffects: [
          { test: /react-native-gesture-handler/, sideEffects: false },
        ],
      },
      checks: { eval: false, pluginTimings: false },
    },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
}));
