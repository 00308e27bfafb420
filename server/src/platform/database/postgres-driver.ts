import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log.ts';
import { OperatorError } from '../settings.ts';
import {
  RESTRICT_CONNECTION,
  type Connection,
  type Driver,
  type Listener,
} from './driver.ts';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_DELAY_MS = 1000;

type PostgresConnection = Connection & { db: NodePgDatabase };

function connectionOver(client: pg.Client | pg.PoolClient): PostgresConnection {
  return { db: drizzle(client), run: statements => client.query(statements) };
}

export class PostgresDriver implements Driver {
  private readonly config: pg.ClientConfig;
  private readonly pool: pg.Pool;
  private readonly connections = new WeakMap<pg.PoolClient, Connection>();
  private listening?: pg.Client;
  private isClosed = false;

  constructor(
    url: string,
    private readonly log: Log,
  ) {
    this.config = {
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    };
    this.pool = new pg.Pool({ ...this.config, max: POOL_SIZE, pipeline: true });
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

  async withOwner<Result>(
    work: (connection: PostgresConnection) => Promise<Result>,
  ): Promise<Result> {
    const client = new pg.Client(this.config);
    client.on('error', this.noteLoss);
    await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new OperatorError(
        `Cannot connect to DATABASE_URL: ${message || code}`,
      );
    });
    try {
      return await work(connectionOver(client));
    } finally {
      await client.end();
    }
  }

  migrate(migrationsFolder: string): Promise<void> {
    return this.withOwner(async ({ db, run }) => {
      // Replicas that start together take turns. Disconnecting frees the lock.
      await run(`SELECT pg_advisory_lock(hashtext('santun migrations'))`);
      await migrate(db, { migrationsFolder });
    });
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
    const connection = connectionOver(client);
    this.connections.set(client, connection);
    return connection;
  }

  private readonly noteLoss = (error: unknown): void =>
    this.log.error('database connection lost', error);
}
