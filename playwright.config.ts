import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/node/chromium';

// `PREVIEW_URL` tests a preview that is already running, in place of a fresh build.
const running = process.env.PREVIEW_URL;
const port = Number(process.env.PREVIEW_PORT ?? 4319);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: running ?? `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    // A test's page does not live long enough to repay the optimising compilers.
    launchOptions: chromiumOptions(
      '--js-flags=--no-opt --no-maglev --no-wasm-tier-up --no-wasm-dynamic-tiering',
    ),
  },
  webServer: running
    ? undefined
    : {
        command: `npm run -s preview -- --port ${port} --strictPort`,
        url: `http://127.0.0.1:${port}`,
        timeout: 300_000,
      },
});
