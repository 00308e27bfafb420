import { EventEmitter } from 'node:events';
import { DEFAULT_TIMEZONE } from '@santun/domain/time';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Clock } from '../clock.ts';
import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';
import { MIGRATIONS_FOLDER, type Driver } from './driver.ts';
import { PostgresDriver } from './postgres-driver.ts';
import { found, prepared, rowsOf } from './queries.ts';
import { rowSecurityBinds, RowSecurityBypassed } from './row-security.ts';
import type { CentreScope, Signal, Transaction } from './scope.ts';

const SIGNAL_CHANNEL = 'santun_signals';

/**
 * NOTIFY inside a transaction would make all commits queue for one lock. Sent in
 * the same message as the COMMIT, it goes out even if this process then dies.
 */
function commitAndNotify(signals: Signal[]): string {
  const payloads = new Set(
    signals.map(signal => pg.escapeLiteral(JSON.stringify(signal))),
  );
  return [
    // After a swallowed error a bare COMMIT would roll back and report success.
    'SELECT',
    'COMMIT',
    ...[...payloads].map(payload => `NOTIFY ${SIGNAL_CHANNEL}, ${payload}`),
  ].join(';');
}

const selectAsSystem = prepared(db =>
  db
    .select({ timezone: sql<string | null>`timezone`, bound: rowSecurityBinds })
    .from(
      sql`(select (select timezone from enter_as_system(${sql.placeholder('centreId')}) limit 1)) entry`,
    ),
);

/** Lets the rest of a transaction see one centre, with no member behind it. */
export async function enterAsSystem(
  transaction: Transaction,
  centreId: string,
): Promise<CentreScope> {
  const { timezone, bound } = found(
    await selectAsSystem(transaction).execute({ centreId }),
  );
  if (!bound) throw new RowSecurityBypassed();
  const { db, now, signals } = transaction;
  return {
    db,
    now,
    signals,
    centreId,
    timezone: timezone ?? DEFAULT_TIMEZONE,
    userId: null,
  };
}

export async function openDriver(
  { databaseUrl, dataDir }: Settings,
  log: Log,
): Promise<Driver> {
  if (databaseUrl) return new PostgresDriver(databaseUrl, log);
  const { EmbeddedDriver } = await import('./embedded-driver.ts');
  return EmbeddedDriver.open(dataDir);
}

export class Database extends EventEmitter<{ signal: [Signal]; gap: [] }> {
  static async open(
    settings: Settings,
    clock: Clock,
    log: Log,
  ): Promise<Database> {
    const driver = await openDriver(settings, log);
    await driver.migrate(MIGRATIONS_FOLDER);
    const database = new Database(driver, clock);
    await driver.listen(SIGNAL_CHANNEL, {
      onPayload: payload =>
        database.emit('signal', JSON.parse(payload) as Signal),
      onGap: () => database.emit('gap'),
    });
    return database;
  }

  constructor(
    readonly driver: Driver,
    private readonly clock: Clock,
  ) {
    super();
  }

  /** Never call this inside another: on the embedded database it would wait for ever. */
  transaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.driver.withConnection(async ({ db, run }) => {
      const signals: Signal[] = [];
      try {
        // BEGIN shares a round trip with the first query.
        const [, result] = await Promise.all([
          run('BEGIN'),
          work({ db, now: this.clock.now(), signals }),
        ]);
        await run(commitAndNotify(signals));
        return result;
      } catch (error) {
        await run('ROLLBACK');
        throw error;
      }
    });
  }

  asSystem<Result>(
    centreId: string,
    work: (scope: CentreScope) => Promise<Result>,
  ): Promise<Result> {
    return this.transaction(async transaction =>
      work(await enterAsSystem(transaction, centreId)),
    );
  }

  /** Throws unless a request could be served now. */
  async check(): Promise<void> {
    const bound = await this.driver.withConnection(connection =>
      rowsOf(connection, sql`select 1 where ${rowSecurityBinds}`),
    );
    if (bound.length === 0) throw new RowSecurityBypassed();
  }

  async centreIds(): Promise<string[]> {
    const centres = await this.transaction(transaction =>
      rowsOf<{ id: string }>(transaction, sql`select * from all_centre_ids()`),
    );
    return centres.map(({ id }) => id);
  }
}
