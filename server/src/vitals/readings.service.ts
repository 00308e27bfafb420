import { Injectable } from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import { addHours } from '@santun/domain/time';
import {
  LONGEST_TREND_DAYS,
  measuresOf,
  newestAbnormalFirst,
  recentSince,
  SIGNS,
  stillAbnormal,
  URGENT_POINTS,
  type AbnormalVitals,
  type ReadingsQuery,
  type Sign,
  type TrendPoint,
  type TrendQuery,
  type VitalReading,
  type VitalsContent,
} from '@santun/domain/vitals';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  ne,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { groupBy, mapValues, pick } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { amendmentsOf } from '../amendments/amendments.ts';
import { olderThan } from '../amendments/older-than.ts';
import { asJson, asJsonPage } from '../platform/database/as-json.ts';
import { found, prepared } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import type { JsonText } from '../platform/http/json-text.ts';
import { ResidentsService } from '../residents/residents.service.ts';
import { residents } from '../residents/residents.tables.ts';
import { vitalReadings as readings } from './vitals.tables.ts';

const PAGE_SIZE = 30;
const TREND_SLICES = 60;
const DAY_SECONDS = 86_400;

export const wholeReading = asJson({
  ...getTableColumns(readings),
  recorded_by_name: nameOf<string>(readings.recorded_by),
  amendments: amendmentsOf<VitalsContent>(readings),
});

const newestFirst = [desc(readings.taken_at), desc(readings.sequence)];

const ofResident = eq(readings.resident_id, sql.placeholder('residentId'));
const stands = and(
  gte(readings.taken_at, sql.placeholder('since')),
  not(readings.struck),
);

/** A resident's readings of one sign since a time, less the struck ones. */
function measured(sign: Sign): SQL | undefined {
  return and(
    ofResident,
    stands,
    or(...measuresOf(sign).map(measure => isNotNull(readings[measure]))),
  );
}

function pagesWhere(
  condition?: SQL,
): (
  scope: CentreScope,
  values: Record<string, unknown>,
) => Promise<JsonText<Page<VitalReading>>> {
  const select = prepared(db => {
    const items = db
      .select({ item: wholeReading })
      .from(readings)
      .where(and(ofResident, condition))
      .orderBy(...newestFirst)
      .limit(sql.placeholder('most'));
    return db
      .select({ page: asJsonPage(items, sql.placeholder('size')) })
      .from(residents)
      .where(eq(residents.id, sql.placeholder('residentId')));
  });
  return async (scope, values) =>
    found(await select(scope).execute(values)).page;
}

const readNewest = pagesWhere();
const readOlder = pagesWhere(
  olderThan(readings, readings.taken_at, sql.placeholder('cursor')),
);

const selectOne = prepared(db =>
  db
    .select({ reading: wholeReading })
    .from(readings)
    .where(eq(readings.id, sql.placeholder('id'))),
);

const selectLastOfEach = prepared(db => {
  const lastOfEach = SIGNS.map(sign =>
    db
      .select({ id: readings.id })
      .from(readings)
      .where(measured(sign))
      .orderBy(...newestFirst)
      .limit(1),
  );
  return db
    .select({ reading: wholeReading })
    .from(readings)
    .where(sql`${readings.id} in ${lastOfEach}`)
    .orderBy(...newestFirst);
});

// As an array, these few ids become an index key. A join would read everyone's day.
const anyoneFlagged = sql`any(array(select ${readings.resident_id} from ${readings} where ${and(
  stands,
  or(readings.flagged, gte(readings.news2, URGENT_POINTS)),
)}))`;
const selectFlaggedResidents = prepared(db =>
  db
    .select()
    .from(residents)
    .where(
      and(eq(residents.id, anyoneFlagged), ne(residents.status, 'inactive')),
    ),
);
const selectTheirReadings = prepared(db =>
  db
    .select()
    .from(readings)
    .where(and(eq(readings.resident_id, anyoneFlagged), stands))
    .orderBy(...newestFirst),
);

/** Reads a resident's vitals as a history, as latest values and as a trend. */
@Injectable()
export class ReadingsService {
  constructor(private readonly residents: ResidentsService) {}

  async get(scope: CentreScope, id: string): Promise<VitalReading> {
    return found(await selectOne(scope).execute({ id })).reading;
  }

  list(
    scope: CentreScope,
    residentId: string,
    { cursor, limit }: ReadingsQuery,
  ): Promise<JsonText<Page<VitalReading>>> {
    const read = cursor ? readOlder : readNewest;
    const size = limit ?? PAGE_SIZE;
    return read(scope, { residentId, cursor, size, most: size + 1 });
  }

  /** The readings that hold the past year's last value of each sign. */
  async latest(
    scope: CentreScope,
    residentId: string,
  ): Promise<Page<VitalReading>> {
    await this.residents.get(scope, residentId);
    const rows = await selectLastOfEach(scope).execute({
      residentId,
      since: addHours(scope.now, -24 * LONGEST_TREND_DAYS),
    });
    return { items: rows.map(({ reading }) => reading), next: null };
  }

  /**
   * A chart's points, oldest first: the lowest and the highest reading of each
   * slice of the period. An average would hide the one bad night.
   */
  async trend(
    scope: CentreScope,
    residentId: string,
    { sign, days }: TrendQuery,
  ): Promise<Page<TrendPoint>> {
    await this.residents.get(scope, residentId);
    const measures = measuresOf(sign);
    const slice = sql`floor(extract(epoch from ${readings.taken_at}) / ${(days * DAY_SECONDS) / TREND_SLICES})`;
    const places = measures.flatMap(measure =>
      [sql`asc`, sql`desc`].map(
        order =>
          sql`row_number() over (partition by ${slice} order by ${readings[measure]} ${order} nulls last, ${readings.sequence} ${order})`,
      ),
    );
    const columns = pick(readings, ['id', 'taken_at', ...measures]);
    const ranked = scope.db
      .select({
        ...columns,
        place: sql`least${places}`.as('place'),
      })
      .from(readings)
      .where(measured(sign))
      .as('ranked');
    const items = await scope.db
      .select(mapValues(columns, (_, name) => ranked[name]))
      .from(ranked)
      .where(eq(ranked.place, 1))
      .orderBy(ranked.taken_at)
      .execute({ residentId, since: addHours(scope.now, -24 * days) });
    return { items: items as TrendPoint[], next: null };
  }

  /** Current residents whose last value of a measure in 24 hours is abnormal, newest first. */
  async abnormal(scope: CentreScope): Promise<AbnormalVitals[]> {
    const since = recentSince(scope.now);
    const [flagged, recent] = await Promise.all([
      selectFlaggedResidents(scope).execute({ since }),
      selectTheirReadings(scope).execute({ since }),
    ]);
    const byResident = groupBy(recent, reading => reading.resident_id);
    const abnormal = flagged
      .map(resident => ({
        resident,
        readings: stillAbnormal(byResident[resident.id] ?? []),
      }))
      .filter(entry => entry.readings.length > 0);
    return newestAbnormalFirst(abnormal);
  }
}
