import type { Note, NoteContent } from '@santun/domain/notes';
import { desc, getTableColumns, type SQL } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { amendmentsOf } from '../amendments/amendments.ts';
import { asJson } from '../platform/database/as-json.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { notes } from './notes.tables.ts';

export const wholeNote = asJson({
  ...getTableColumns(notes),
  created_at: notes.acted_at,
  author_name: nameOf<string>(notes.author),
  amendments: amendmentsOf<NoteContent>(notes),
});

/** Newest first, the struck ones included. */
export async function readNotes(
  scope: CentreScope,
  where: SQL | undefined,
  limit?: number,
): Promise<Note[]> {
  const query = scope.db
    .select({ note: wholeNote })
    .from(notes)
    .where(where)
    .orderBy(desc(notes.acted_at), desc(notes.sequence));
  const rows = await (limit ? query.limit(limit) : query);
  return rows.map(({ note }) => note);
}
