import {
  actionsSaying,
  AUDIT_ACTIONS,
  factsIn,
  kindOf,
  type AuditAction,
  type AuditPage,
  type AuditSearch,
} from '@santun/domain/audit';
import { addDays, startOfDay } from '@santun/domain/time';
import { and, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { memberships } from '../centres/centres.tables.ts';
import { afterCursor } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { auditEvents } from './audit.tables.ts';
import { subjectOfEvent } from './subjects.ts';

const PAGE_SIZE = 30;
// The trail has one index, by time, so that writes stay cheap. These bound a request's work instead.
const MOST_SCANNED = 20_000;
const MOST_LOOKED_UP = 1000;

interface Member {
  id: string;
  name: string;
}

const all = (...conditions: (SQL | '' | null | undefined)[]): SQL =>
  and(...conditions.map(condition => condition || undefined)) ?? sql`true`;

// Not ids or timestamps, whose digits would match a room or an amount by chance.
const recordedValues = sql`jsonb_path_query_array(event.detail,
  'strict $.** ? (@.type() == "number" || (@.type() == "string"
    && !(@ like_regex "^([0-9a-f-]{36}|[0-9T:.-]{23}Z)$")))')::text`;

function mentions(word: string, members: Member[]): SQL {
  const named = members
    .filter(({ name }) => name.toLowerCase().includes(word))
    .map(({ id }) => id);
  const holds = (text: SQL): SQL => sql`strpos(lower(${text}), ${word}) > 0`;
  return sql`(${inArray(sql`event.action`, actionsSaying(word))}
    or ${inArray(sql`event.actor`, named)}
    or ${inArray(sql`subject.person_id`, named)}
    or subject.resident_id in (select id from residents where ${holds(sql`name`)})
    or ${holds(sql`subject.item`)}
    or ${holds(recordedValues)})`;
}

/** The next stretch of the trail that fits the filters that need no look-up. Its last row is marked if more remains. */
function stretchOf(
  { timezone }: CentreScope,
  { cursor, from, to, user_id, kind }: AuditSearch,
): SQL {
  const inPeriod = all(
    from && gte(auditEvents.at, startOfDay(from, timezone)),
    to && lt(auditEvents.at, startOfDay(addDays(to, 1), timezone)),
    afterCursor(auditEvents, auditEvents.at, 'desc', cursor),
  );
  const fits = all(
    user_id && sql`actor = ${user_id}`,
    kind &&
      inArray(
        sql`action`,
        AUDIT_ACTIONS.filter(action => kindOf(action) === kind),
      ),
  );
  const newestFirst = sql`order by at desc, id desc`;
  return sql`
    select id, at, actor, action, subject_id, detail, fits,
      split_part(action, '.', 1) as noun,
      is_last or row_number() over (${newestFirst}) = ${MOST_LOOKED_UP} as is_last
    from (
      select *, ${fits} as fits, row_number() over (${newestFirst}) = ${MOST_SCANNED} as is_last
      from ${auditEvents} where ${inPeriod} ${newestFirst} limit ${MOST_SCANNED}
    ) scanned
    where fits or is_last ${newestFirst} limit ${MOST_LOOKED_UP}`;
}

// A correction is audited with what it says. What stood before is in the record's own history.
const earlier = sql<object | null>`coalesce(
  (select before from amendments where amendments.id = event.id),
  (select jsonb_build_object('status', status, 'reason', reason) from dose_records
    where dose_records.id = (event.detail->>'amends')::uuid))`;

export async function searchAudit(
  scope: CentreScope,
  search: AuditSearch,
): Promise<AuditPage> {
  const { resident_id, words = '' } = search;
  const members = await scope.db
    .select({
      id: memberships.user_id,
      name: nameOf<string>(memberships.user_id),
    })
    .from(memberships);
  const matches = all(
    sql`event.fits`,
    resident_id && sql`subject.resident_id = ${resident_id}`,
    ...uniq(words.toLowerCase().match(/\S+/g) ?? []).map(word =>
      mentions(word, members),
    ),
  );
  const rows = await scope.db
    .select({
      entry: {
        id: sql<string>`event.id`,
        at: sql`event.at`.mapWith(auditEvents.at),
        action: sql<AuditAction>`event.action`,
        actor_name: nameOf<string | null>(sql`event.actor`),
        resident_id: sql<string | null>`subject.resident_id`,
        resident_name: sql<
          string | null
        >`(select name from residents where id = subject.resident_id)`,
        person_name: nameOf<string | null>(sql`subject.person_id`),
        item: sql<string | null>`subject.item`,
      },
      detail: sql<object>`event.detail`,
      before: earlier,
      isMatch: sql<boolean | null>`${matches}`,
      isLast: sql<boolean>`event.is_last`,
    })
    .from(
      sql`(${stretchOf(scope, search)}) event left join lateral (${subjectOfEvent}) subject on true`,
    )
    .where(sql`${matches} or event.is_last`)
    .orderBy(sql`event.at desc, event.id desc`)
    .limit(PAGE_SIZE);

  const names = new Map(members.map(({ id, name }) => [id, name]));
  const last = rows.at(-1);
  const stop =
    rows.length === PAGE_SIZE || last?.isLast ? last?.entry : undefined;
  return {
    items: rows
      .filter(({ isMatch }) => isMatch)
      .map(({ entry, detail, before }) => ({
        ...entry,
        // An id is a member's or, in a stock request, the item's.
        facts: factsIn(
          { before, ...detail },
          id => names.get(id) ?? entry.item,
        ),
      })),
    next: stop?.id ?? null,
    searched_to: stop?.at ?? null,
  };
}
