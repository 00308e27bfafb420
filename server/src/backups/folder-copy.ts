import { constants, statSync, type Stats } from 'node:fs';
import { copyFile, mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit';

// The coarsest file systems give one time to all writes within two seconds.
const TIME_GRAIN_MS = 2000;

/** A copy of a folder that is in use. Each pass takes only what changed since the last. */
export class FolderCopy {
  /** By path: the state that was copied, or null where a later change would not show. */
  private readonly copied = new Map<string, string | null>();

  constructor(
    private readonly source: string,
    private readonly target: string,
    private readonly signal: AbortSignal,
  ) {}

  async size(): Promise<number> {
    return sumBy([...(await this.entries()).values()], ({ size }) => size);
  }

  readonly catchUp = async (): Promise<void> => {
    const settledBefore = Date.now() - TIME_GRAIN_MS;
    const entries = await this.entries();
    for (const path of this.copied.keys()) {
      if (entries.has(path)) continue;
      await rm(join(this.target, path), { recursive: true, force: true });
      this.copied.delete(path);
    }
    for (const [path, stats] of entries) {
      const state = `${stats.ino} ${stats.size} ${stats.mtimeMs}`;
      if (this.copied.get(path) === state) continue;
      this.signal.throwIfAborted();
      await this.copy(path, stats);
      this.copied.set(path, stats.mtimeMs < settledBefore ? state : null);
    }
  };

  /** A folder comes before what it holds. */
  private async entries(): Promise<Map<string, Stats>> {
    const paths = ['', ...(await readdir(this.source, { recursive: true }))];
    const entries = new Map<string, Stats>();
    for (const path of paths.sort()) {
      const stats = statSync(join(this.source, path), {
        throwIfNoEntry: false,
      });
      if (stats) entries.set(path, stats);
    }
    return entries;
  }

  private async copy(path: string, stats: Stats): Promise<void> {
    const [from, to] = [join(this.source, path), join(this.target, path)];
    try {
      if (stats.isDirectory())
        await mkdir(to, { recursive: true, mode: 0o700 });
      else await copyFile(from, to, constants.COPYFILE_FICLONE);
    } catch (error) {
      // Deleted since it was listed, which the next pass will see.
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    }
  }
}
