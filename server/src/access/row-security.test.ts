import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addCentre, addResident, startServer } from '../../test/index.ts';
import { Database } from '../platform/database/database.ts';
import { rowsOf } from '../platform/database/queries.ts';
import { residentAbsences, residents } from '../residents/residents.tables.ts';
import { Gate } from './gate.ts';

const server = await startServer();
const [ours, theirs] = [
  await addCentre(server),
  await addCentre(server, 'Pusat Jagaan Damai'),
];
const [ourResident, theirResident] = [
  await addResident(ours),
  await addResident(theirs),
];

/** Tables that belong to the installation. Every other one must belong to a centre. */
const INSTALLATION_TABLES = [
  'attempts',
  'credentials',
  'outbox',
  'sessions',
  'setup_links',
  'signing_keys',
  'users',
];

const query = statement =>
  server
    .get(Database)
    .transaction(transaction => rowsOf(transaction, statement));
const refusal = (promise: Promise<unknown>) =>
  promise.then(
    () => 'allowed',
    error => error.cause.message,
  );

async function asOurNurse(work) {
  const gate = server.get(Gate);
  return gate.asMember(
    await gate.identify(await ours.nurse.token()),
    ours.id,
    'residents.read',
    work,
  );
}

test("a query with no centre filter returns nothing of another centre's", async () => {
  const seen = await asOurNurse(({ db }) => db.select().from(residents));
  expect(seen.map(({ id }) => id)).toEqual([ourResident.id]);
});

test('naming a centre without being its member shows nothing', async () => {
  const seen = await asOurNurse(async ({ db }) => {
    await db.execute(
      sql`select set_config('santun.centre_id', ${theirs.id}, true)`,
    );
    return db.select().from(residents);
  });
  expect(seen).toEqual([]);
});

test('the system sees one centre at a time, and a bare transaction none', async () => {
  const seen = await server.asSystem(theirs.id, ({ db }) =>
    db.select().from(residents),
  );
  expect(seen.map(({ id }) => id)).toEqual([theirResident.id]);
  expect(await query(sql`select * from residents`)).toEqual([]);
});

test('a row can be neither written into another centre nor pointed at one', async () => {
  const absence = {
    kind: 'away',
    starts_at: server.clock.now(),
    resident_id: theirResident.id,
  };
  const insert = centre_id =>
    refusal(
      asOurNurse(({ db }) =>
        db.insert(residentAbsences).values({ ...absence, centre_id }),
      ),
    );
  expect(await insert(theirs.id)).toMatch(/row-level security/);
  expect(await insert(ours.id)).toMatch(/foreign key/);
});

test('every centre-owned table has row security', async () => {
  const unguarded = await query(sql`
    select relname from pg_class t
    where relnamespace = 'public'::regnamespace and relkind = 'r' and not (
      relrowsecurity and coalesce((
        select bool_and(pg_get_expr(polqual, polrelid) like '%id = ( SELECT current_centre()%')
        from pg_policy where polrelid = t.oid and polpermissive
      ), false)
    )`);
  expect(unguarded.map(({ relname }) => relname).sort()).toEqual(
    INSTALLATION_TABLES,
  );
});

test('every reference between centre-owned tables includes the centre', async () => {
  const loose = await query(sql`
    select conname from pg_constraint
    join pg_class source on source.oid = conrelid and source.relrowsecurity
    join pg_class target on target.oid = confrelid and target.relrowsecurity
    where pg_get_constraintdef(pg_constraint.oid) not like 'FOREIGN KEY (centre_id%'`);
  expect(loose).toEqual([]);
});

test('requests run under a role that cannot bypass row security, after upkeep too', async () => {
  await server.runJobs();
  const roles = await query(
    sql`select rolname, rolsuper, rolbypassrls from pg_roles where rolname = current_user`,
  );
  expect(roles).toEqual([
    { rolname: 'santun_app', rolsuper: false, rolbypassrls: false },
  ]);
});

test.each([
  `delete from residents`,
  `delete from audit_events`,
  `update audit_events set action = 'x'`,
])('the database refuses: %s', async statement => {
  expect(
    await refusal(asOurNurse(({ db }) => db.execute(sql.raw(statement)))),
  ).toMatch(/permission denied/);
});

test('a transaction whose error was swallowed is never reported as committed', async () => {
  const swallowing = asOurNurse(({ db }) =>
    db.execute(sql`select 1 / 0`).catch(() => 'ignored'),
  );
  await expect(swallowing).rejects.toThrow('aborted');
});
