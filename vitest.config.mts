import { defineConfig } from 'vitest/config';

// The app's own tests run under Jest's phone presets; everything else runs here.
export default defineConfig({
  test: {
    include: ['{packages/*,apps/api,scripts,tests}/**/*.test.{ts,mjs}'],
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
