import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@santun/domain/core';
import { addHours } from '@santun/domain/time';
import {
  LONGEST_TREND_DAYS,
  measuresOf,
  recentSince,
  SIGNS,
  stillAbnormal,
  URGENT_POINTS,
  type AbnormalVitals,
  type Sign,
  type TrendPoint,
  type TrendQuery,
  type VitalReading,
} from '@santun/domain/vitals';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  ne,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { groupBy, mapValues, orderBy, pick, uniqBy } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { withAmendments } from '../amendments/amendments.ts';
import { olderThan } from '../amendments/older-than.ts';
import { found, toPage } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { ResidentsService } from '../residents/residents.service.ts';
import { residents } from '../residents/residents.tables.ts';
import { vitalReadings as readings } from './vitals.tables.ts';

const PAGE_SIZE = 30;
const TREND_SLICES = 60;
const DAY_SECONDS = 86_400;

export const readingColumns = {
  ...getTableColumns(readings),
  recorded_by_name: nameOf(readings.recorded_by),
};

const newestFirst = [desc(readings.taken_at), desc(readings.sequence)];

/** A resident's readings of one sign over the last days, less the struck ones. */
function measured(
  { now }: CentreScope,
  residentId: string,
  sign: Sign,
  days: number,
): SQL | undefined {
  return and(
    eq(readings.resident_id, residentId),
    gte(readings.taken_at, addHours(now, -24 * days)),
    not(readings.struck),
    or(...measuresOf(sign).map(measure => isNotNull(readings[measure]))),
  );
}

/** Reads a resident's vitals as a history, as latest values and as a trend. */
@Injectable()
export class ReadingsService {
  constructor(private readonly residents: ResidentsService) {}

  async get(scope: CentreScope, id: string): Promise<VitalReading> {
    return found(await this.select(scope, eq(readings.id, id)));
  }

  async list(
    scope: CentreScope,
    residentId: string,
    { cursor }: PageQuery,
  ): Promise<Page<VitalReading>> {
    await this.residents.get(scope, residentId);
    const rows = await this.select(
      scope,
      and(
        eq(readings.resident_id, residentId),
        olderThan(readings, readings.taken_at, cursor),
      ),
    );
    return toPage(rows, PAGE_SIZE);
  }

  /** The readings that hold the past year's last value of each sign. */
  async latest(
    scope: CentreScope,
    residentId: string,
  ): Promise<Page<VitalReading>> {
    await this.residents.get(scope, residentId);
    const lastOfEach = SIGNS.map(sign =>
      scope.db
        .select({ id: readings.id })
        .from(readings)
        .where(measured(scope, residentId, sign, LONGEST_TREND_DAYS))
        .orderBy(...newestFirst)
        .limit(1),
    );
    const items = await this.select(
      scope,
      sql`${readings.id} in ${lastOfEach}`,
    );
    return { items, next: null };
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
      .where(measured(scope, residentId, sign, days))
      .as('ranked');
    const items = await scope.db
      .select(mapValues(columns, (_, name) => ranked[name]))
      .from(ranked)
      .where(eq(ranked.place, 1))
      .orderBy(ranked.taken_at);
    return { items: items as TrendPoint[], next: null };
  }

  /** Current residents whose last value of a measure in 24 hours is abnormal, newest first. */
  async abnormal({ db, now }: CentreScope): Promise<AbnormalVitals[]> {
    const isRecent = and(
      gte(readings.taken_at, recentSince(now)),
      not(readings.struck),
    );
    const candidates = db
      .select({ id: readings.resident_id })
      .from(readings)
      .where(
        and(isRecent, or(readings.flagged, gte(readings.news2, URGENT_POINTS))),
      );
    const rows = await db
      .select({ resident: residents, reading: readings })
      .from(readings)
      .innerJoin(residents, eq(residents.id, readings.resident_id))
      .where(
        and(
          isRecent,
          ne(residents.status, 'inactive'),
          inArray(readings.resident_id, candidates),
        ),
      )
      .orderBy(...newestFirst);
    const byResident = groupBy(
      rows.map(({ reading }) => reading),
      reading => reading.resident_id,
    );
    const abnormal = uniqBy(rows, ({ resident }) => resident.id)
      .map(({ resident }) => ({
        resident,
        readings: stillAbnormal(byResident[resident.id] ?? []),
      }))
      .filter(entry => entry.readings.length > 0);
    return orderBy(abnormal, [entry => entry.readings[0]?.taken_at], ['desc']);
  }

  private async select(
    scope: CentreScope,
    where: SQL | undefined,
  ): Promise<VitalReading[]> {
    const rows = await scope.db
      .select(readingColumns)
      .from(readings)
      .where(where)
      .orderBy(...newestFirst)
      .limit(PAGE_SIZE + 1);
    return withAmendments(scope, rows);
  }
}
