import { defineConfig } from '@playwright/test';
import { launchOptions } from './chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: '../server/template.ts',
  outputDir: '../../test-results',
  reporter: 'list',
  fullyParallel: true,
  // More workers can exceed PostgreSQL's default `max_connections` of 100.
  workers: 3,
  forbidOnly: true,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['geolocation', 'camera'],
    geolocation: { latitude: 1.3, longitude: 103.8, accuracy: 20 },
    screenshot: 'only-on-failure',
  },
});
