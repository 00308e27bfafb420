import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { postgresFolder } from './programs.ts';

const NOBODY = 65534;

/** A throwaway PostgreSQL cluster on a free port. */
export async function startPostgres(
  options: string[] = [],
): Promise<{ url: string; stop: () => void }> {
  const folder = mkdtempSync(join(tmpdir(), 'santun-postgres-'));
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) chownSync(folder, NOBODY, NOBODY);
  const run = (program: string, ...args: string[]): Buffer =>
    execFileSync(
      join(postgresFolder() ?? '', program),
      ['-D', 'data', ...args],
      { cwd: folder, ...(isRoot && { uid: NOBODY, gid: NOBODY }) },
    );

  const port = await getPort();
  const flags = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    ...options,
  ];
  run(
    'initdb',
    '--username=santun',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  run(
    'pg_ctl',
    'start',
    '--wait',
    '--log=log',
    '-o',
    flags.map(flag => `-c ${flag}`).join(' '),
  );
  return {
    url: `postgres://santun@127.0.0.1:${port}/postgres`,
    stop: () => {
      run('pg_ctl', 'stop', '--mode=immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
