import { defineConfig } from 'vitest/config';
import tests from '../../vitest.config.ts';

export default defineConfig({
  resolve: tests.resolve,
  test: {
    include: ['test/release/*.test.ts'],
    testTimeout: 1_200_000,
    expect: tests.test.expect,
  },
});
