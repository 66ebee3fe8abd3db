const {defineConfig} = require('@playwright/test');
const which = require('which');
const {
  API_PORT,
  API_URL,
  APP_URL,
  METRO_PORT,
} = require('./e2e/support/addresses');

module.exports = defineConfig({
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  forbidOnly: Boolean(process.env.CI),
  // The app's own 15-second timeout can expire on a busy machine. A retry is reported as flaky.
  retries: 1,
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  globalSetup: './e2e/support/build-preview.js',
  projects: [
    {name: 'flows', testDir: 'e2e/flows'},
    {name: 'screenshots', testDir: 'e2e/screenshots'},
  ],
  use: {
    baseURL: APP_URL,
    viewport: {width: 390, height: 844},
    timezoneId: 'Asia/Kolkata',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: {
    command: 'npm run dev -- --data e2e --reset',
    env: {API_PORT, METRO_PORT},
    url: `${API_URL}/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    gracefulShutdown: {signal: 'SIGINT', timeout: 5000},
  },
});
