import type { Note } from '@santun/domain/notes';
import { desc, getTableColumns, type SQL } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { withAmendments } from '../amendments/amendments.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { notes } from './notes.tables.ts';

/** Newest first, the struck ones included. */
export async function readNotes(
  scope: CentreScope,
  where: SQL | undefined,
  limit?: number,
): Promise<Note[]> {
  const query = scope.db
    .select({
      ...getTableColumns(notes),
      created_at: notes.acted_at,
      author_name: nameOf<string>(notes.author),
    })
    .from(notes)
    .where(where)
    .orderBy(desc(notes.acted_at), desc(notes.sequence));
  return withAmendments(scope, await (limit ? query.limit(limit) : query));
}
