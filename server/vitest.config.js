import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    hookTimeout: 60_000,
    testTimeout: 60_000,
    restoreMocks: true,
  },
});
