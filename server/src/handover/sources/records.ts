import type { KeptRecord, RecordKind } from '@santun/domain/amendments';
import { DAILY_CARE } from '@santun/domain/daily-care';
import { WORRYING_CARE, type Happening } from '@santun/domain/handover';
import { everyoneTold, INCIDENTS } from '@santun/domain/incidents';
import { NOTES } from '@santun/domain/notes';
import type { Span } from '@santun/domain/roster';
import { URGENT_POINTS, VITALS } from '@santun/domain/vitals';
import {
  and,
  eq,
  gt,
  gte,
  inArray,
  isNull,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { amendments } from '../../amendments/amendments.tables.ts';
import { careEntries } from '../../daily-care/daily-care.tables.ts';
import {
  careOf,
  readCareEntries,
  thoseCounted,
} from '../../daily-care/read-entries.ts';
import {
  incidentEntries,
  incidents,
} from '../../incidents/incidents.tables.ts';
import { readIncidents } from '../../incidents/read-incidents.ts';
import { notes } from '../../notes/notes.tables.ts';
import { readNotes } from '../../notes/read-notes.ts';
import { isAmong } from '../../platform/database/queries.ts';
import type { CentreScope } from '../../platform/database/scope.ts';
import { residents } from '../../residents/residents.tables.ts';
import { wholeReading } from '../../vitals/readings.service.ts';
import { vitalReadings } from '../../vitals/vitals.tables.ts';
import { carriedFrom, within, type Candidate, type Source } from './source.ts';

// As an array, these few ids become an index key.
const anyOf = (ids: SQLWrapper): SQL => sql`any(array(${ids}))`;

// An amendment may have taken the mark off.
const mayBeMarked = or(notes.for_handover, gt(notes.version, 1));

type Kept = Record<'id' | 'synced_at', PgColumn>;

/** The rows that arrived or were amended during a shift. */
function heardOf(
  { db }: CentreScope,
  shift: Span,
  table: Kept,
): SQL | undefined {
  const amended = db
    .select({ id: amendments.record_id })
    .from(amendments)
    .where(within(shift, amendments.synced_at));
  return or(within(shift, table.synced_at), eq(table.id, anyOf(amended)));
}

/** Those, and the rows that happened during it. */
function touching(
  scope: CentreScope,
  shift: Span,
  table: Kept,
  time: PgColumn,
): SQL | undefined {
  return or(within(shift, time), heardOf(scope, shift, table));
}

function incidentsOf(scope: CentreScope, shift: Span): SQL | undefined {
  const followedUp = scope.db
    .select({ id: incidentEntries.incident_id })
    .from(incidentEntries)
    .where(within(shift, incidentEntries.synced_at));
  return or(
    touching(scope, shift, incidents, incidents.occurred_at),
    eq(incidents.id, anyOf(followedUp)),
  );
}

/** The residents of a shift's notes and incidents, which go on after someone has left. */
export function isWrittenAbout(scope: CentreScope, shift: Span): SQL {
  const noted = scope.db
    .select({ id: notes.resident_id })
    .from(notes)
    .where(and(mayBeMarked, heardOf(scope, shift, notes)));
  const reported = scope.db
    .select({ id: incidents.resident_id })
    .from(incidents)
    .where(incidentsOf(scope, shift));
  return eq(residents.id, anyOf(reported.unionAll(noted)));
}

function candidateOf<Content, Stored extends KeptRecord<Content>>(
  kind: RecordKind<Content, Stored>,
  record: Stored,
  happening: Happening,
  additions: { synced_at: string }[] = [],
): Candidate {
  return {
    item: {
      ...happening,
      id: record.id,
      revision: record.version + additions.length,
      resident_id: record.resident_id,
      at: kind.timeOf(record),
      by: kind.authorOf(record).full_name,
      struck: record.struck,
    },
    heard: [record, ...record.amendments, ...additions].map(
      ({ synced_at }) => synced_at,
    ),
  };
}

export const reportedIncidents: Source = async (scope, shift, residentIds) => {
  const reports = await readIncidents(
    scope,
    and(
      or(
        isAmong(incidents.resident_id, residentIds),
        isNull(incidents.resident_id),
      ),
      incidentsOf(scope, shift),
    ),
  );
  return reports.map(report => {
    const followUps = report.entries.filter(({ kind }) => kind === 'follow_up');
    const happening: Happening = {
      type: 'incident',
      incident: { ...INCIDENTS.contentOf(report), told: everyoneTold(report) },
      follow_ups: followUps.flatMap(({ body }) => body || []),
    };
    return candidateOf(INCIDENTS, report, happening, followUps);
  });
};

export const markedNotes: Source = async (scope, shift, residentIds) => {
  const found = await readNotes(
    scope,
    and(
      isAmong(notes.resident_id, residentIds),
      mayBeMarked,
      touching(scope, shift, notes, notes.acted_at),
    ),
  );
  return found.map(note =>
    candidateOf(NOTES, note, { type: 'note', note: NOTES.contentOf(note) }),
  );
};

export const flaggedVitals: Source = async (scope, shift, residentIds) => {
  const { resident_id, taken_at, flagged, news2, version } = vitalReadings;
  const rows = await scope.db
    .select({ reading: wholeReading })
    .from(vitalReadings)
    .where(
      and(
        isAmong(resident_id, residentIds),
        within({ ...shift, start: carriedFrom(shift) }, taken_at),
        or(flagged, gte(news2, URGENT_POINTS), gt(version, 1)),
        touching(scope, shift, vitalReadings, taken_at),
      ),
    );
  return rows.map(({ reading }) =>
    candidateOf(VITALS, reading, {
      type: 'vitals',
      reading: { ...VITALS.contentOf(reading), spo2_scale: reading.spo2_scale },
    }),
  );
};

export const worryingCare: Source = async (scope, shift, residentIds) => {
  const entries = await readCareEntries(
    scope,
    and(
      careOf(residentIds, { from: carriedFrom(shift), until: shift.end }),
      or(
        inArray(careEntries.detail, WORRYING_CARE),
        gt(careEntries.version, 1),
      ),
      touching(scope, shift, careEntries, careEntries.occurred_at),
    ),
  );
  const counted = new Set(await thoseCounted(scope, entries));
  return entries.map(entry =>
    candidateOf(DAILY_CARE, entry, {
      type: 'care',
      care: DAILY_CARE.contentOf(entry),
      is_replaced: !entry.struck && !counted.has(entry),
    }),
  );
};
