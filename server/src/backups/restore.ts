import { sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import {
  MIGRATIONS_FOLDER,
  type Connection,
  type Driver,
} from '../platform/database/driver.ts';
import { found, rowsOf } from '../platform/database/queries.ts';
import type { SequenceValue } from './format.ts';
import { checkBackup, linesIn } from './read-backup.ts';
import {
  buildTablesFor,
  forgetFirstStart,
  whileUnused,
} from './restore-target.ts';

const BATCH_CHARACTERS = 2_000_000;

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
  file: string,
  onRows: (done: number) => void,
): Promise<void> {
  let [table, characters, done] = ['', 0, 0];
  const rows: string[] = [];
  for await (const [kind, json] of linesIn(file)) {
    if (rows.length > 0 && (kind !== 'row' || characters > BATCH_CHARACTERS)) {
      [done, characters] = [done + rows.length, 0];
      await insertRows(owner, table, rows.splice(0));
      onRows(done);
    }
    if (kind === 'row') {
      rows.push(json);
      characters += json.length;
    } else if (kind === 'table') {
      table = JSON.parse(json) as string;
    } else if (kind === 'sequence') {
      const { name, value } = JSON.parse(json) as SequenceValue;
      await owner.db.execute(
        sql`select setval(quote_ident(${name})::regclass, ${value}::text::bigint)`,
      );
    }
  }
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

/** Fills an unused database, of either kind, from a backup of this version or an older one: all of it or nothing. */
export async function restoreBackup(
  driver: Driver,
  file: string,
  onProgress: (rowsDone: number, rows: number) => void = noop,
): Promise<void> {
  const backup = await checkBackup(file);
  await buildTablesFor(driver, backup);
  await whileUnused(driver, async owner => {
    await forgetFirstStart(owner);
    await withoutKeysOrTriggers(owner, () =>
      load(owner, file, done => onProgress(done, backup.rows)),
    );
  });
  await driver.migrate(MIGRATIONS_FOLDER);
  await driver.withOwner(({ run }) => run('ANALYZE'));
}
