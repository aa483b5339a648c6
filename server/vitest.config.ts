import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/createTemplateDatabase.ts',
    // Most tests go through HTTP handlers and a real database.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
