import { randomUUID } from 'node:crypto';
import { addDays, dayOf, DEFAULT_TIMEZONE } from '@santun/domain/time';
import { tableNames } from '@santun/server/backups/format';
import { Database } from '@santun/server/platform/database/database';
import { rowsOf } from '@santun/server/platform/database/queries';
import { sql } from 'drizzle-orm';
import { mapValues, uniq } from 'es-toolkit';
import type { Chance } from '../../dev/sample/chance.ts';

const IDS_OF_A_KIND = 6;
export const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Where a path's ids are found, if not in a table of its name. */
const KIND_BY_NOUN = {
  balances: 'memberships',
  daily_care: 'care_entries',
  mar: 'dose_id',
  staff: 'memberships',
};

/** Every row that the first sample home owns, by table, in an order that random ids do not change. */
export function recordsOfSampleHome(server) {
  return server.get(Database).driver.withOwner(async owner => {
    const centres = await rowsOf(
      owner,
      sql`select * from centres where name = 'Rumah Seri Kenanga'`,
    );
    const records = { centres };
    for (const table of await tableNames(owner)) {
      const rows = await rowsOf(
        owner,
        sql`select row from ${sql.identifier(table)} t, to_jsonb(t) row
          where row ->> 'centre_id' = ${centres[0].id}
          order by regexp_replace((row - 'changed_in')::text, ${UUIDS.source}, '', 'g'), t.ctid`,
      );
      records[table] ??= rows.map(({ row }) => row);
    }
    return records;
  });
}

/** Some real ids of each kind, by the table or the column that they are found in. */
function idsIn(records) {
  const ids = {};
  for (const [table, rows] of Object.entries(records)) {
    for (const row of rows) {
      const references = Object.keys(row).filter(
        column => row[column] && column.endsWith('_id'),
      );
      for (const column of references) (ids[column] ??= []).push(row[column]);
      const id =
        row.id ?? row[references.find(column => column !== 'centre_id')];
      if (id) (ids[table] ??= []).push(id);
    }
  }
  return mapValues(ids, found => uniq(found).slice(0, IDS_OF_A_KIND));
}

/** Makes requests that name real records and are likely to pass their checks, from a route's schema alone. */
export function sampleRequests(records, now: string, chance: Chance) {
  const ids = idsIn(records);
  const today = dayOf(now, DEFAULT_TIMEZONE);

  /** For a noun that names no table, one id of every kind. */
  function idsFor(noun: string) {
    const name = noun.replaceAll('-', '_');
    const kind = Object.keys(ids).find(table => table.endsWith(`_${name}`));
    return (
      ids[KIND_BY_NOUN[name] ?? name] ??
      ids[kind] ??
      Object.values(ids).map(([id]) => id)
    );
  }

  function valueFor(
    name: string,
    { type, enum: options, format, properties, items, minimum = 1 },
  ) {
    if (options) return chance.pick(options);
    if (properties)
      return mapValues(properties, (field, key) => valueFor(key, field));
    if (items) return [valueFor(name, items)];
    if (format === 'date') return addDays(today, chance.pick([0, 0, -28, 7]));
    if (format === 'date-time') return now;
    if (/(^|_)ids?$/.test(name))
      return chance.pick(ids[name.replace(/s$/, '')] ?? [randomUUID()]);
    if (/^(times|start|end)$/.test(name)) return '08:00';
    if (/number|integer/.test(type)) return Math.max(minimum, 1);
    if (/boolean/.test(type)) return chance.happens(0.5);
    return (
      {
        cursor: '',
        email: 'someone@example.com',
        month: today.slice(0, 7),
        phone: '012-345 6789',
      }[name] ?? 'A12345'
    );
  }

  return {
    paths: ({ path }): string[] =>
      [...path.matchAll(/([\w-]+)\/({\w+})/g)].reduce(
        (paths, [, noun, slot]) =>
          paths.flatMap(partial =>
            idsFor(noun).map(id => partial.replace(slot, id)),
          ),
        [path],
      ),
    query: ({ query }) =>
      Object.fromEntries(
        query
          .filter(({ required }) => required || chance.happens(0.3))
          .map(({ name, schema }) => [name, valueFor(name, schema)]),
      ),
    body: ({ body }) => body && valueFor('', body),
  };
}
