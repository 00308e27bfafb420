import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { postgresFolder } from './programs.ts';
import { reservedPort } from './ports.ts';

const NOBODY = 65534;

interface Cluster {
  url: string;
  /** `immediate` is a crash: nothing is flushed, and the next start has to recover. */
  halt: (mode: 'fast' | 'immediate') => Promise<unknown>;
  resume: () => Promise<unknown>;
  /** Synchronous, so that it can run as a process exits. */
  stop: () => void;
}

/** A throwaway PostgreSQL cluster on a free port. */
export async function startPostgres(options: string[] = []): Promise<Cluster> {
  const folder = mkdtempSync(join(tmpdir(), 'santun-postgres-'));
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) chownSync(folder, NOBODY, NOBODY);
  const command = (
    program: string,
    ...args: string[]
  ): [string, string[], object] => [
    join(postgresFolder() ?? '', program),
    ['-D', 'data', ...args],
    { cwd: folder, ...(isRoot && { uid: NOBODY, gid: NOBODY }) },
  ];
  const run = (...words: Parameters<typeof command>): Promise<unknown> =>
    promisify(execFile)(...command(...words));

  const port = await reservedPort();
  const flags = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    ...options,
  ];
  await run(
    'initdb',
    '--username=santun',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const resume: Cluster['resume'] = () =>
    run(
      'pg_ctl',
      'start',
      '--wait',
      '--log=log',
      '-o',
      flags.map(flag => `-c ${flag}`).join(' '),
    );
  const halt: Cluster['halt'] = mode => run('pg_ctl', 'stop', `--mode=${mode}`);
  await resume();
  return {
    url: `postgres://santun@127.0.0.1:${port}/postgres`,
    halt,
    resume,
    stop: () => {
      execFileSync(...command('pg_ctl', 'stop', '--mode=immediate'));
      rmSync(folder, { recursive: true });
    },
  };
}
