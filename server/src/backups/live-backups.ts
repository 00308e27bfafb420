import { once } from 'node:events';
import { rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Mutex, noop } from 'es-toolkit';
import { Database } from '../platform/database/database.ts';
import { OperatorError, Settings } from '../platform/settings.ts';
import { FolderCopy } from './folder-copy.ts';

// A thread runs built code, also when this file is run from its source.
const WORKER = new URL('../../dist/backups/backup.worker.js', import.meta.url);

/** The log keeps only an error's kind, so this one has its own. */
class NoRoomForBackup extends OperatorError {}

async function backUpOnThread(
  dataDir: string,
  destination: Writable,
  signal: AbortSignal,
): Promise<void> {
  const worker = new Worker(WORKER, { workerData: dataDir, stdout: true });
  try {
    // A failed thread's output also ends, and must not pass for a whole backup.
    await Promise.all([
      pipeline(worker.stdout, destination, { signal, end: false }),
      once(worker, 'exit'),
    ]);
    await finished(destination.end(), { readable: false });
  } finally {
    await worker.terminate();
  }
}

/**
 * Backs up the embedded database while it serves. It has one connection, which
 * a backup would hold for minutes, so another thread reads a copy of its folder.
 */
@Injectable()
export class LiveBackups implements OnModuleDestroy {
  private readonly turn = new Mutex();
  private readonly stopping = new AbortController();
  private readonly scratch: string;

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
  ) {
    this.scratch = join(settings.dataDir, 'backup-in-progress');
  }

  write(destination: Writable): Promise<void> {
    const { signal } = this.stopping;
    return this.inTurn(async () => {
      await this.copyDatabase(signal);
      await backUpOnThread(this.scratch, destination, signal);
    });
  }

  /** Removes the copy that a killed server left. */
  tidy(): Promise<void> {
    return this.inTurn(noop);
  }

  onModuleDestroy(): void {
    this.stopping.abort();
  }

  private async copyDatabase(signal: AbortSignal): Promise<void> {
    const { dataDir } = this.settings;
    const copy = new FolderCopy(
      join(dataDir, 'database'),
      join(this.scratch, 'database'),
      signal,
    );
    // Filling this disk would stop the server from recording care.
    const needed = 2 * (await copy.size());
    const { bavail, bsize } = await statfs(dataDir);
    if (bavail * bsize < needed)
      throw new NoRoomForBackup(
        `A backup of the running server needs ${Math.ceil(needed / 1e6)} MB free in ${dataDir}. Make room, or stop the server and back up to another disk.`,
      );
    await copy.catchUp();
    await copy.catchUp();
    // Requests wait only for this pass. The copy is then what a kill would leave, and recovers as that does.
    await this.database.driver.withOwner(copy.catchUp);
  }

  private async inTurn(work: () => Promise<void> | void): Promise<void> {
    const clear = (): Promise<void> =>
      rm(this.scratch, { recursive: true, force: true });
    await this.turn.acquire();
    await clear()
      .then(work)
      .finally(clear)
      .finally(() => this.turn.release());
  }
}
