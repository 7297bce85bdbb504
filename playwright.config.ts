import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/preview/chromium';
import { LOCALES, TIME_ZONE } from './scripts/preview/previewDriver';

const PORT = 5187;
const VITE_ARGUMENTS = '--config dev/vite.config.mts --mode development --logLevel error';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  // CI repeats a failed test once, and reports it as flaky if it then passes.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  // A development build, because only that logs React's warnings. It can run beside `npm run dev`.
  webServer: {
    command: `vite build ${VITE_ARGUMENTS} && vite preview ${VITE_ARGUMENTS} --port ${PORT} --strictPort`,
    env: { NODE_ENV: 'development' },
    port: PORT,
    timeout: 180_000,
  },
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getLaunchOptions(),
    locale: LOCALES.en,
    timezoneId: TIME_ZONE,
    viewport: { width: 390, height: 844 },
  },
});
