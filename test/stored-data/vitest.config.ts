import { defineConfig } from 'vitest/config';
import tests from '../../vitest.config.ts';

export default defineConfig({
  resolve: tests.resolve,
  test: {
    include: ['test/stored-data/write-fixture.ts'],
    globalSetup: 'server/test/embedded-template.ts',
    hookTimeout: tests.test.hookTimeout,
  },
});
