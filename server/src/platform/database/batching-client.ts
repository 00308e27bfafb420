import pg from 'pg';

/**
 * Under load V8 puts pg's own list of rows among its long-lived objects. Whatever
 * stays in that list then waits for a full collection, and the heap triples.
 */
function withRowsMovedOut(result: pg.QueryResult): pg.QueryResult {
  return result.rowCount ? { ...result, rows: result.rows.splice(0) } : result;
}

/** Queries that are made together leave in one system call, which costs more than a query does. */
export class BatchingClient extends pg.Client {
  override query(...args: unknown[]): never {
    const { stream } = this.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return super.query(...(args as [string])).then(withRowsMovedOut) as never;
  }
}
