import { defineConfig } from 'vitest/config';
import { PATIENCE_MS } from './test/support/patience.ts';
import { chromiumPath, postgresFolder } from './test/support/programs.ts';

/** A suite that needs a program is left out without it, except in CI, where that fails. */
function needing(program: string, path: string | undefined, project) {
  if (path) return [project];
  const notice = `${program} was not found, so the "${project.test.name}" suite cannot run.`;
  if (process.env.REQUIRE_ALL_SUITES) throw new Error(notice);
  console.warn(`SKIPPED: ${notice}`);
  return [];
}

const suite = (name: string, include: string[], setup?: string) => ({
  extends: true,
  test: {
    name,
    include,
    globalSetup: setup && `server/test/${setup}.ts`,
    provide: { isJourney: name === 'browser' },
  },
});

export default defineConfig({
  resolve: {
    alias: [
      {
        find: /^@santun\/domain\/(.*)/,
        replacement: `${import.meta.dirname}/domain/src/$1/index.ts`,
      },
      {
        find: /^@santun\/server\/(.*)/,
        replacement: `${import.meta.dirname}/server/src/$1.ts`,
      },
    ],
  },
  test: {
    testTimeout: 400_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: PATIENCE_MS } },
    projects: [
      suite('domain', ['domain/src/**/*.test.ts']),
      suite(
        'embedded',
        ['server/src/**/*.test.ts', 'test/faults/**/*.test.ts'],
        'embedded-template',
      ),
      ...needing(
        'PostgreSQL',
        postgresFolder(),
        suite(
          'postgres',
          [
            'server/src/**/*.test.ts',
            'test/faults/{bad-input,every-route,kills}.test.ts',
            'test/replicas/**/*.test.ts',
          ],
          'postgres-cluster',
        ),
      ),
      ...needing(
        'Chromium',
        chromiumPath(),
        suite('browser', ['test/journeys/**/*.test.ts'], 'embedded-template'),
      ),
    ],
  },
});
