import {
  NOTES,
  type Note,
  type NoteContent,
  type NoteType,
} from '@santun/domain/notes';
import { useNotesInfiniteQuery } from '../../api/notes.ts';
import { loadedItems } from '../../api/reading.ts';
import { useQueuedWrites } from '../../offline/queue.ts';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import type { Listing } from '../amendments/recordIn.ts';
import {
  authorOf,
  newRecord,
  withQueued,
  type Local,
} from '../amendments/withQueued.ts';

function recordOf(write: QueuedWrite): Note {
  return {
    ...newRecord(write),
    ...(write.body as NoteContent),
    ...authorOf(write),
    created_at: write.acted_at,
  };
}

/** A resident's notes, of one type or of all, with this phone's unsent ones. */
export function useNotes(
  residentId: string,
  type?: NoteType,
): Listing<Local<Note>> {
  const everyType = useNotesInfiniteQuery({ residentId });
  const reading = useNotesInfiniteQuery({ residentId, type });
  const writes = useQueuedWrites().filter(
    ({ subject }) => subject === residentId,
  );
  // Until a filter's own list comes, which offline is never, the whole list stands in.
  const pages = (reading.currentData ?? everyType.currentData)?.pages ?? [];
  // A note sent from here must not come back as it was once it has another type.
  const older = loadedItems(everyType);
  return {
    reading,
    records: withQueued(NOTES, { pages, older, writes, recordOf }).filter(
      note => !type || note.type === type,
    ),
  };
}
