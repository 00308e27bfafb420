import type { Piscina } from 'piscina';

type PoolOptions = ConstructorParameters<typeof Piscina>[0];
type RunOptions = Parameters<Piscina['run']>[1];

// Node loads a thread's code by itself, so it is the built file even when tests run the source.
const BUILD = new URL('../../dist/', import.meta.url);
const IDLE_MS = 60_000;

/** Threads for work that would stall other requests. They start when needed and end when idle. */
export class Workers<Task, Result> {
  private pool?: Promise<Piscina<Task, Result>>;

  /** `module` is a path under `server/src`, with no extension. Its default export does the work. */
  constructor(
    private readonly module: string,
    private readonly options?: PoolOptions,
  ) {}

  async run(task: Task, options?: RunOptions): Promise<Result> {
    this.pool ??= import('piscina').then(
      ({ Piscina }) =>
        new Piscina({
          filename: new URL(`${this.module}.js`, BUILD).href,
          minThreads: 0,
          maxThreads: 2,
          idleTimeout: IDLE_MS,
          ...this.options,
        }),
    );
    return (await this.pool).run(task, options);
  }

  /** Call this from the owner's `onApplicationShutdown`. */
  async close(): Promise<void> {
    await (await this.pool)?.destroy();
  }
}
