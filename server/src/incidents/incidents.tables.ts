import type {
  Circumstance,
  Harm,
  IncidentAction,
  IncidentEntry,
  IncidentKind,
  IncidentPlace,
  Telling,
} from '@santun/domain/incidents';
import { sql, type SQL } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { amendableColumns } from '../amendments/amendments.tables.ts';
import {
  bedsideColumns,
  ownedByCentre,
  ownedColumns,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { files } from '../files/files.tables.ts';
import { instant } from '../platform/database/columns.ts';
import { residents } from '../residents/residents.tables.ts';

export function awaitsSignOff({
  struck,
  version,
  signed_version,
}: Record<'struck' | 'version' | 'signed_version', PgColumn>): SQL {
  return sql`not ${struck} and ${signed_version} is distinct from ${version}`;
}

export const incidents = pgTable(
  'incidents',
  {
    ...amendableColumns,
    /** Null when it happened to no resident. */
    resident_id: uuid(),
    kind: text().$type<IncidentKind>().notNull(),
    occurred_at: instant().notNull(),
    place: text().$type<IncidentPlace>().notNull(),
    harm: text().$type<Harm>().notNull(),
    circumstances: text().array().$type<Circumstance[]>().notNull(),
    description: text().notNull(),
    actions: text().array().$type<IncidentAction[]>().notNull(),
    action_note: text().notNull(),
    told: jsonb().$type<Telling[]>().notNull(),
    author: uuid().notNull(),
    signed_version: integer(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.resident_id, residents),
    refersToMember(table, table.author),
    index().on(table.centre_id, table.occurred_at, table.sequence),
    index().on(table.centre_id, table.resident_id, table.occurred_at),
    index().on(table.centre_id, table.synced_at),
    index('incidents_open_index')
      .on(table.centre_id, table.occurred_at, table.sequence)
      .where(awaitsSignOff(table)),
  ],
);

export const incidentEntries = pgTable(
  'incident_entries',
  {
    ...ownedColumns,
    ...bedsideColumns,
    sequence: amendableColumns.sequence,
    incident_id: uuid().notNull(),
    kind: text().$type<IncidentEntry['kind']>().notNull(),
    body: text().notNull(),
    told: jsonb().$type<Telling[]>().notNull(),
    author: uuid().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.incident_id, incidents),
    refersToMember(table, table.author),
    index().on(table.centre_id, table.incident_id),
    index().on(table.centre_id, table.synced_at),
  ],
);

export const incidentPhotos = pgTable(
  'incident_photos',
  {
    ...ownedColumns,
    ...bedsideColumns,
    sequence: amendableColumns.sequence,
    incident_id: uuid().notNull(),
    file_id: uuid().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.incident_id, incidents),
    refersTo(table, table.file_id, files),
    index().on(table.centre_id, table.incident_id),
  ],
);
