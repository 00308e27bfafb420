import type { Incident, IncidentContent } from '@santun/domain/incidents';
import { desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { amendmentsOf } from '../amendments/amendments.ts';
import { found } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import {
  incidentEntries as entries,
  incidentPhotos as photos,
  incidents,
} from './incidents.tables.ts';

/** Whole reports, newest first. */
export async function readIncidents(
  scope: CentreScope,
  which: SQL | undefined,
  limit?: number,
): Promise<Incident[]> {
  const { db } = scope;
  const newestFirst = db
    .select({
      ...getTableColumns(incidents),
      author_name: nameOf<string>(incidents.author),
      amendments: amendmentsOf<IncidentContent>(incidents),
    })
    .from(incidents)
    .where(which)
    .orderBy(desc(incidents.occurred_at), desc(incidents.sequence));
  const rows = await (limit ? newestFirst.limit(limit) : newestFirst);
  if (rows.length === 0) return [];

  const ids = rows.map(({ id }) => id);
  const [entryRows, photoRows] = await Promise.all([
    db
      .select({
        ...getTableColumns(entries),
        author_name: nameOf<string>(entries.author),
      })
      .from(entries)
      .where(inArray(entries.incident_id, ids))
      .orderBy(entries.acted_at, entries.sequence),
    db
      .select()
      .from(photos)
      .where(inArray(photos.incident_id, ids))
      .orderBy(photos.acted_at, photos.sequence),
  ]);
  const entriesOf = groupBy(entryRows, row => row.incident_id);
  const photosOf = groupBy(photoRows, row => row.incident_id);
  return rows.map(row => ({
    ...row,
    entries: entriesOf[row.id] ?? [],
    photos: photosOf[row.id] ?? [],
  }));
}

export async function readIncident(
  scope: CentreScope,
  id: string,
): Promise<Incident> {
  return found(await readIncidents(scope, eq(incidents.id, id)));
}

/** The id under which `FilesService` holds a report's photo. */
export async function fileOfPhoto(
  { db }: CentreScope,
  photoId: string,
): Promise<string> {
  return found(await db.select().from(photos).where(eq(photos.id, photoId)))
    .file_id;
}
