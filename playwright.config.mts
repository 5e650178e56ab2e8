import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium.mts';

const PORT = 5735;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  // The development build, since only that one logs React's warnings.
  webServer: { command: `npm run dev -- --port ${PORT} --strictPort`, port: PORT },
});
