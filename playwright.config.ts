import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/chromium';

// Each worker starts a server of its own, and each test has a fresh account on it.
export default defineConfig({
  testDir: 'e2e',
  testMatch: '*/*.spec.ts',
  fullyParallel: true,
  workers: 1,
  timeout: 300_000,
  // A new photo shows only once the handwriting model has run, which a busy machine slows.
  expect: { timeout: 90_000 },
  retries: 0,
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 90_000, screenshot: 'only-on-failure' },
});
