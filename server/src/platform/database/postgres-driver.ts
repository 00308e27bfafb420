import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log.ts';
import {
  MIGRATIONS,
  RESTRICT_CONNECTION,
  type Connection,
  type Driver,
  type Listener,
} from './driver.ts';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_DELAY_MS = 1000;

export class PostgresDriver implements Driver {
  private readonly pool: pg.Pool;
  private readonly connections = new WeakMap<pg.PoolClient, Connection>();
  private listening?: pg.Client;
  private isClosed = false;

  static async open(url: string, log: Log): Promise<PostgresDriver> {
    const config = {
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    };
    const owner = new pg.Client(config);
    await owner.connect();
    try {
      // Replicas that start together take turns. Disconnecting frees the lock.
      await owner.query(
        `SELECT pg_advisory_lock(hashtext('santun migrations'))`,
      );
      await migrate(drizzle(owner), MIGRATIONS);
    } finally {
      await owner.end();
    }
    return new PostgresDriver(config, log);
  }

  private constructor(
    private readonly config: pg.ClientConfig,
    private readonly log: Log,
  ) {
    this.pool = new pg.Pool({ ...config, max: POOL_SIZE, pipeline: true });
    this.pool.on('error', this.noteLoss);
    this.pool.on('connect', client => client.on('error', this.noteLoss));
  }

  async withConnection<Result>(
    work: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    try {
      return await work(
        this.connections.get(client) ?? (await this.adopt(client)),
      );
    } finally {
      client.release();
    }
  }

  async listen(channel: string, listener: Listener): Promise<void> {
    if (this.isClosed) return;
    const client = (this.listening = new pg.Client(this.config));
    client.on('notification', ({ payload = '' }) =>
      listener.onPayload(payload),
    );
    client.on('error', this.noteLoss);
    client.once('end', () => {
      const listenAgain = (): void =>
        void this.listen(channel, listener).then(listener.onGap, this.noteLoss);
      setTimeout(listenAgain, RELISTEN_DELAY_MS).unref();
    });
    await client.connect();
    await client.query(`LISTEN ${channel}`);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([this.listening?.end(), this.pool.end()]);
  }

  private async adopt(client: pg.PoolClient): Promise<Connection> {
    await client.query(RESTRICT_CONNECTION);
    const connection: Connection = {
      db: drizzle(client),
      run: statements => client.query(statements),
    };
    this.connections.set(client, connection);
    return connection;
  }

  private readonly noteLoss = (error: unknown): void =>
    this.log.error('database connection lost', error);
}
