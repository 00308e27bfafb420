import type { NoteContent } from '@santun/domain/notes';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import type { Table } from '../pdf/document.ts';
import { withHistory } from './history.ts';
import { readHistory, type Printing } from './printing.ts';
import { cell, listTable, small } from './tables.ts';

export async function noteHistory(
  p: Printing,
  { id }: Resident,
): Promise<Table[]> {
  const notes = await readHistory(p, (scope, query) =>
    p.sources.notes.list(scope, id, query),
  );
  return listTable({
    columns: [
      [p.say('printouts.when'), 104],
      [p.say('printouts.record'), 0],
      [p.say('printouts.by'), 96],
    ],
    rows: notes.map(note => [
      cell(
        p.moment(note.created_at),
        small(p.say(`notes.titles.${note.type}`)),
      ),
      cell(
        ...withHistory<NoteContent>(p, note, ({ type, body }) =>
          dotted(type !== note.type && p.say(`notes.titles.${type}`), body),
        ),
      ),
      cell(note.author_name),
    ]),
  });
}
