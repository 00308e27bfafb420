import { createReadStream } from 'node:fs';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import {
  MIGRATIONS_FOLDER,
  type Connection,
  type Driver,
} from '../platform/database/driver.ts';
import { found, rowsOf } from '../platform/database/queries.ts';
import { OperatorError } from '../platform/settings.ts';
import {
  BACKUP_FORMAT,
  migrationCount,
  tableNames,
  type BackupHeader,
  type LineKind,
  type SequenceValue,
} from './format.ts';

const BATCH_CHARACTERS = 2_000_000;

type Lines = AsyncGenerator<[kind: LineKind, json: string], void>;
type Progress = (table: string) => void;

async function* linesIn(file: string): Lines {
  try {
    for await (const line of createInterface({
      input: pipeline(createReadStream(file), createGunzip(), noop),
    })) {
      const space = line.indexOf(' ');
      yield [line.slice(0, space) as LineKind, line.slice(space + 1)];
    }
  } catch (error) {
    throw new OperatorError(
      `${file} cannot be read as a backup: ${(error as Error).message}`,
    );
  }
}

/** Builds the tables as they were when the backup was made. The next start takes them further. */
async function migrateTo(
  driver: Driver,
  { format, migrations }: BackupHeader,
): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'santun-migrations-'));
  try {
    await cp(MIGRATIONS_FOLDER, folder, { recursive: true });
    const journal = join(folder, 'meta', '_journal.json');
    const { entries } = JSON.parse(await readFile(journal, 'utf8')) as {
      entries: unknown[];
    };
    if (format > BACKUP_FORMAT || migrations > entries.length)
      throw new OperatorError(
        'This backup was made by a newer Santun. Upgrade, then restore it.',
      );
    await writeFile(
      journal,
      JSON.stringify({ entries: entries.slice(0, migrations) }),
    );
    await driver.migrate(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function checkUnused(
  owner: Connection,
  header: BackupHeader,
): Promise<void> {
  if (!(await tableNames(owner)).includes('users')) return;
  const hasAccounts =
    (await rowsOf(owner, sql`select from users limit 1`)).length > 0;
  if (hasAccounts || (await migrationCount(owner)) > header.migrations) {
    throw new OperatorError(
      'This database is already in use, and a restore never overwrites. Set DATA_DIR or DATABASE_URL to an empty one.',
    );
  }
}

async function insertRows(
  owner: Connection,
  table: string,
  rows: string[],
): Promise<void> {
  const { names } = found(
    await rowsOf<{ names: string }>(
      owner,
      sql`select string_agg(quote_ident(attname), ', ') as names from pg_attribute
        where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
    ),
  );
  const [target, columns] = [sql.identifier(table), sql.raw(names)];
  await owner.db.execute(
    sql`insert into ${target} (${columns}) overriding system value
      select ${columns} from jsonb_populate_recordset(null::${target}, ${`[${rows.join()}]`}::text::jsonb)`,
  );
}

async function load(
  owner: Connection,
  lines: Lines,
  onTable: Progress,
): Promise<void> {
  let [table, characters, total] = ['', 0, 0];
  let expectedTotal: number | undefined;
  const rows: string[] = [];
  for await (const [kind, json] of lines) {
    if (rows.length > 0 && (kind !== 'row' || characters > BATCH_CHARACTERS)) {
      [total, characters] = [total + rows.length, 0];
      await insertRows(owner, table, rows.splice(0));
    }
    if (kind === 'row') {
      rows.push(json);
      characters += json.length;
    } else if (kind === 'table') {
      onTable((table = JSON.parse(json) as string));
    } else if (kind === 'sequence') {
      const { name, value } = JSON.parse(json) as SequenceValue;
      await owner.db.execute(
        sql`select setval(quote_ident(${name})::regclass, ${value}::text::bigint)`,
      );
    } else if (kind === 'end') {
      expectedTotal = (JSON.parse(json) as { rows: number }).rows;
    }
  }
  if (total !== expectedTotal)
    throw new OperatorError('This backup is incomplete. Nothing was restored.');
}

/**
 * Tables refer to each other in circles, so the keys are checked once all rows
 * are in. What a trigger would add is already among those rows.
 */
async function withoutKeysOrTriggers(
  owner: Connection,
  work: () => Promise<void>,
): Promise<void> {
  const rules = await rowsOf<{ drop: string; add: string }>(
    owner,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
      union all
      select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
        format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
      from pg_trigger where not tgisinternal`,
  );
  for (const { drop } of rules) await owner.run(drop);
  await work();
  for (const { add } of rules) await owner.run(add);
}

/** Fills an unused database, of either kind, from a backup: all of it or nothing. */
export async function restoreBackup(
  driver: Driver,
  file: string,
  onTable: Progress = noop,
): Promise<void> {
  const lines = linesIn(file);
  const { value: first } = await lines.next();
  if (first?.[0] !== 'santun')
    throw new OperatorError(`${file} is not a Santun backup.`);
  const header = JSON.parse(first[1]) as BackupHeader;

  await driver.withOwner(owner => checkUnused(owner, header));
  await migrateTo(driver, header);
  await driver.withOwner(async owner => {
    const tables = sql.join(
      (await tableNames(owner)).map(name => sql.identifier(name)),
      sql`, `,
    );
    await owner.run('BEGIN');
    try {
      // Locked and checked again, in case a server on this database is being set up just now.
      await owner.db.execute(sql`lock ${tables}`);
      await checkUnused(owner, header);
      // A server that has started once has left its own key and set-up link.
      await owner.run('TRUNCATE signing_keys, setup_links, attempts');
      await withoutKeysOrTriggers(owner, () => load(owner, lines, onTable));
      await owner.run('COMMIT; ANALYZE');
    } catch (error) {
      await owner.run('ROLLBACK');
      throw error;
    }
  });
}
