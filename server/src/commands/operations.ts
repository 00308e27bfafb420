import type { Writable } from 'node:stream';
import type { INestApplication } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables.ts';
import { PasswordsService } from '../accounts/passwords.service.ts';
import { LiveBackups } from '../backups/live-backups.ts';
import { Database } from '../platform/database/database.ts';
import { OperatorError } from '../platform/settings.ts';

/** Any other error's message may quote stored data. */
export const isForOperator = (error: NodeJS.ErrnoException): boolean =>
  error instanceof OperatorError || error.syscall !== undefined;

/** What an operator's command can do to a database, whichever process has it open. */
export interface Operations {
  backUp(destination: Writable): Promise<void>;
  /** False when no account has the address. */
  setPassword(email: string, passwordHash: string): Promise<boolean>;
}

export function operationsOn(app: INestApplication): Operations {
  const database = app.get(Database);
  return {
    backUp: destination => app.get(LiveBackups).write(destination),
    setPassword: (email, passwordHash) =>
      database.transaction(async transaction => {
        const [user] = await transaction.db
          .select()
          .from(users)
          .where(eq(users.email, email));
        if (user)
          await app
            .get(PasswordsService)
            .replace(transaction, user.id, passwordHash);
        return user !== undefined;
      }),
  };
}
