import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { ListName } from '@santun/domain/imports';
import { tooLargeOpened } from '@santun/domain/spreadsheets';
import { Problem } from '../platform/http/problem.ts';
import { Workers } from '../platform/workers.ts';
import type { ReadFile, ReadingTask, Refusal } from './read-file.worker.ts';

// One cell in a sheet's far corner would otherwise fill the server's memory with blanks.
const HEAP_MEGABYTES = 256;
// A file that is this slow to read would otherwise keep its thread from everybody else.
const DEADLINE_MS = 45_000;

function refusalFor(error: NodeJS.ErrnoException): Refusal {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY' && error.name !== 'AbortError')
    throw error;
  return tooLargeOpened();
}

/** Reads and checks a file on another thread, with no transaction open. */
@Injectable()
export class FileReader implements OnApplicationShutdown {
  private readonly workers = new Workers<
    ReadingTask,
    ReadFile<ListName> | Refusal
  >('imports/read-file.worker', {
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
  });

  async read<List extends ListName>(
    task: ReadingTask & { list: List },
  ): Promise<ReadFile<List>> {
    const outcome = await this.workers
      .run(task, { signal: AbortSignal.timeout(DEADLINE_MS) })
      .catch(refusalFor);
    if ('layout' in outcome) return outcome as ReadFile<List>;
    const { code, reason, detail } = outcome;
    throw new Problem(code === 'too_large' ? 413 : 400, code, reason, {
      detail,
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.workers.close();
  }
}
