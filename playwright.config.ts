import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium.mts';

const port = process.env.PORT ?? '4173';
const baseURL = `http://127.0.0.1:${port}`;
const viteOptions = '--config dev/vite.config.mts --logLevel error';
const isCi = Boolean(process.env.CI);

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: isCi,
  // A journey that passes only on its retry is reported as flaky.
  retries: isCi ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions}`,
    env: { PORT: port },
    url: baseURL,
    reuseExistingServer: !isCi,
    timeout: 300_000,
  },
});
