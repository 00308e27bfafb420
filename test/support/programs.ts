import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { dirname } from 'node:path';
import which from 'which';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

const firstOf = (names: (string | undefined)[]): string | undefined =>
  names
    .map(name => name && which.sync(name, { nothrow: true }))
    .find(Boolean) ?? undefined;

export function chromiumPath(): string | undefined {
  return firstOf([
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
  ]);
}

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function postgresFolder(): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES)
    : [];
  const postgres = firstOf([
    'postgres',
    ...versions.map(version => `${DEBIAN_POSTGRES}/${version}/bin/postgres`),
  ]);
  return postgres && dirname(realpathSync(postgres));
}
