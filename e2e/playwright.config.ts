import { defineConfig } from '@playwright/test';

import {
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_PORT,
  SERVER_URL,
} from './support/addresses';
import { chromiumOptions } from './support/chromium';

const env = {
  PORT: String(SERVER_PORT),
  PREVIEW_PORT: String(PREVIEW_PORT),
  PUBLIC_URL: SERVER_URL,
  DEV_DATABASE: `tapeko_e2e_${SERVER_PORT}`,
};

export default defineConfig({
  outputDir: `../test-results/${SERVER_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-US',
    viewport: { width: 1280, height: 900 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions,
  },
  webServer: [
    {
      name: 'server',
      command: 'npm run -s dev -w packages/server',
      url: `${SERVER_URL}/healthz`,
      cwd: '..',
      env,
      timeout: 120_000,
    },
    {
      name: 'preview',
      // A build, so that editing a file never reloads a running test.
      command: 'npx vite build dev/preview && npx vite preview dev/preview',
      url: PREVIEW_URL,
      cwd: '../App',
      env,
      timeout: 120_000,
    },
  ],
});
