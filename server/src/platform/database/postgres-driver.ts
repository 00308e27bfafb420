import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log.ts';
import { OperatorError } from '../settings.ts';
import { checkAppRole, prepareAccount } from './app-role.ts';
import { BatchingClient } from './batching-client.ts';
import {
  DatabaseUnavailable,
  RESTRICT_CONNECTION,
  type Connection,
  type Driver,
  type Listener,
} from './driver.ts';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_DELAY_MS = 1000;
// Left to itself, the system takes up to two hours to notice a host that has vanished.
const KEEP_ALIVE_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;

// A frozen replica must give up its locks, and a confirmed write must be on disk.
const SAFEGUARDS = `
  SET idle_in_transaction_session_timeout = '60s';
  SELECT set_config('synchronous_commit', 'on', false)
  WHERE current_setting('synchronous_commit') = 'off'`;

type PostgresConnection = Connection & { db: NodePgDatabase };

function connectionOver(client: pg.Client | pg.PoolClient): PostgresConnection {
  return { db: drizzle(client), run: statements => client.query(statements) };
}

function throwUnavailable(cause: unknown): never {
  throw new DatabaseUnavailable('No connection to the database.', { cause });
}

export class PostgresDriver implements Driver {
  private readonly config: pg.ClientConfig;
  private readonly pool: pg.Pool;
  private readonly connections = new WeakMap<pg.PoolClient, Connection>();
  private readonly broken = new WeakSet<pg.PoolClient>();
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
      keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    };
    this.pool = new pg.Pool({
      ...this.config,
      max: POOL_SIZE,
      pipeline: true,
      Client: BatchingClient,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    this.pool.on('error', this.noteLoss);
    this.pool.on('connect', client =>
      client.on('error', () => this.broken.add(client)),
    );
  }

  async withConnection<Result>(
    work: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect().catch(throwUnavailable);
    try {
      return await work(
        this.connections.get(client) ?? (await this.adopt(client)),
      );
    } catch (error) {
      if (this.broken.has(client)) throwUnavailable(error);
      throw error;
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
    return this.withOwner(async owner => {
      // Replicas that start together take turns. Disconnecting frees the lock.
      await owner.run(`SELECT pg_advisory_lock(hashtext('santun migrations'))`);
      await prepareAccount(owner);
      await migrate(owner.db, { migrationsFolder });
      await checkAppRole(owner);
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
      listener.onGap();
      const listenAgain = (): void =>
        void this.listen(channel, listener).then(listener.onGap, this.noteLoss);
      setTimeout(listenAgain, RELISTEN_DELAY_MS).unref();
    });
    await client.connect();
    await client.query(`LISTEN ${channel}`).catch(async (error: unknown) => {
      // A standby refuses until it is promoted. Ending brings the next try.
      await client.end();
      throw error;
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([this.listening?.end(), this.pool.end()]);
  }

  private async adopt(client: pg.PoolClient): Promise<Connection> {
    await client.query(`${RESTRICT_CONNECTION};${SAFEGUARDS}`);
    const connection = connectionOver(client);
    this.connections.set(client, connection);
    return connection;
  }

  private readonly noteLoss = (error: unknown): void =>
    this.log.error('database connection lost', error);
}
