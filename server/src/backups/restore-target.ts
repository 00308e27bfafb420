import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { difference, intersection } from 'es-toolkit';
import {
  MIGRATIONS_FOLDER,
  type Connection,
  type Driver,
} from '../platform/database/driver.ts';
import { rowsOf } from '../platform/database/queries.ts';
import { OperatorError } from '../platform/settings.ts';
import {
  BACKUP_FORMAT,
  migrationCount,
  tableNames,
  type BackupHeader,
} from './format.ts';

const JOURNAL = join('meta', '_journal.json');

/** What a server stores before anyone has set it up. */
const BEFORE_SETUP = ['signing_keys', 'setup_links', 'attempts'];

/** One transaction on a database that holds nobody's records, and that nobody can set up meanwhile. */
export function whileUnused(
  driver: Driver,
  work: (owner: Connection) => Promise<void>,
): Promise<void> {
  async function check(owner: Connection, tables: string[]): Promise<void> {
    for (const table of difference(tables, BEFORE_SETUP)) {
      const anyRow = sql`select from ${sql.identifier(table)} limit 1`;
      if ((await rowsOf(owner, anyRow)).length > 0)
        throw new OperatorError(
          `This database has rows in ${table}, and a restore never overwrites. Set DATA_DIR or DATABASE_URL to an empty one.`,
        );
    }
  }

  return driver.withOwner(async owner => {
    await owner.run('BEGIN; SET LOCAL row_security = off');
    try {
      const tables = await tableNames(owner);
      // Checked before locking too, so that a mistaken restore never stalls a working server.
      await check(owner, tables);
      for (const table of tables)
        await owner.db.execute(sql`lock ${sql.identifier(table)}`);
      await check(owner, tables);
      await work(owner);
      await owner.run('COMMIT');
    } catch (error) {
      await owner.run('ROLLBACK');
      throw error;
    }
  });
}

export async function forgetFirstStart(owner: Connection): Promise<void> {
  for (const table of intersection(await tableNames(owner), BEFORE_SETUP))
    await owner.db.execute(sql`delete from ${sql.identifier(table)}`);
}

/** Drops what the migrations made, but no extension. */
async function undoMigrations(owner: Connection): Promise<void> {
  const drops = await rowsOf<{ statement: string }>(
    owner,
    sql`select format('drop %s if exists %s cascade', type, identity) as statement
      from pg_depend, pg_identify_object(classid, objid, 0)
      where refclassid = 'pg_namespace'::regclass and refobjid = 'public'::regnamespace
        and type in ('table', 'view', 'sequence', 'function', 'type')
        and objid not in (select objid from pg_depend where deptype = 'e')
      order by type <> 'table'`,
  );
  for (const { statement } of drops) await owner.run(statement);
  await owner.run('DROP SCHEMA drizzle CASCADE');
}

/** Builds the tables, empty, as they were when the backup was made. */
export async function buildTablesFor(
  driver: Driver,
  { format, migrations }: BackupHeader,
): Promise<void> {
  const { entries } = JSON.parse(
    await readFile(join(MIGRATIONS_FOLDER, JOURNAL), 'utf8'),
  ) as { entries: unknown[] };
  if (format > BACKUP_FORMAT || migrations > entries.length)
    throw new OperatorError(
      'This backup was made by a newer Santun. Upgrade, then restore it.',
    );
  await whileUnused(driver, async owner => {
    // A server that has started once has built today's tables.
    if ((await migrationCount(owner)) > migrations) await undoMigrations(owner);
  });

  const folder = await mkdtemp(join(tmpdir(), 'santun-migrations-'));
  try {
    await cp(MIGRATIONS_FOLDER, folder, { recursive: true });
    await writeFile(
      join(folder, JOURNAL),
      JSON.stringify({ entries: entries.slice(0, migrations) }),
    );
    await driver.migrate(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
