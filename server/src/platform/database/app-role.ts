import { sql } from 'drizzle-orm';
import { OperatorError } from '../settings.ts';
import type { Connection } from './driver.ts';
import { found, rowsOf } from './queries.ts';

/** Makes sure that the account can migrate, and can become the role that requests run as. */
export async function prepareAccount(owner: Connection): Promise<void> {
  const { account, mayCreate } = found(
    await rowsOf<{ account: string; mayCreate: boolean }>(
      owner,
      sql`select quote_ident(current_user) as account,
        has_database_privilege(current_database(), 'create')
          and has_schema_privilege('public', 'create') as "mayCreate"`,
    ),
  );
  if (!mayCreate)
    throw new OperatorError(
      `The account in DATABASE_URL, ${account}, must own its database.`,
    );

  const succeeds = (statements: string): Promise<boolean> =>
    owner.run(statements).then(
      () => true,
      () => false,
    );
  const hasRole = (): Promise<boolean> =>
    succeeds('SET ROLE santun_app; RESET ROLE');
  // Roles belong to the whole cluster, so either step may have been taken already.
  const steps = [
    'CREATE ROLE santun_app NOLOGIN;',
    `GRANT santun_app TO ${account};`,
  ];
  if (await hasRole()) return;
  for (const step of steps) await succeeds(step);
  if (!(await hasRole()))
    throw new OperatorError(
      [
        `Requests run as the role santun_app, which ${account} may not take. Have a database administrator run whichever of these is missing:`,
        ...steps,
      ].join('\n  '),
    );
}

/** Refuses to go on if row security would not bind requests on every table that has it. */
export async function checkAppRole(owner: Connection): Promise<void> {
  await owner.run('SET ROLE santun_app');
  const unbound = await rowsOf(
    owner,
    sql`select relname from pg_class where relrowsecurity and not row_security_active(oid)`,
  );
  await owner.run('RESET ROLE');
  if (unbound.length > 0)
    throw new OperatorError(
      "The role santun_app bypasses row security, so centres would see each other's records. It must own no table and be a member of no other role. Have a database administrator see to that, and run:\n  ALTER ROLE santun_app NOSUPERUSER NOBYPASSRLS;",
    );
}
