import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Transaction } from '../platform/database/scope.ts';
import { credentials, users } from './accounts.tables.ts';

export type Credential = typeof credentials.$inferSelect;

/** An account's password, which then cannot change until the transaction ends. */
export async function lockCredential(
  { db }: Transaction,
  account: SQL,
): Promise<Credential | undefined> {
  const [credential] = await db
    .select(getTableColumns(credentials))
    .from(credentials)
    .innerJoin(users, eq(users.id, credentials.user_id))
    .where(account)
    .for('update', { of: credentials });
  return credential;
}
