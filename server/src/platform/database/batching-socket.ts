import { Socket } from 'node:net';

/** Queries that are made together leave in one system call, which costs more than a query does. */
export class BatchingSocket extends Socket {
  private isHolding = false;

  override write(...args: unknown[]): boolean {
    if (!this.isHolding) {
      this.isHolding = true;
      this.cork();
      process.nextTick(() => {
        this.isHolding = false;
        this.uncork();
      });
    }
    return super.write(...(args as Parameters<Socket['write']>));
  }
}
