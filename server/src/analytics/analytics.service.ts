import { Injectable } from '@nestjs/common';
import {
  conversionOf,
  doseFigures,
  dosePeriod,
  enquiryFigures,
  periodSchema,
  stockFigures,
  trendMonths,
  type Analytics,
  type DoseFigures,
  type EnquiryFigures,
  type MonthFigures,
  type Period,
  type PeriodQuery,
  type StockFigures,
} from '@santun/domain/analytics';
import {
  addDays,
  dayOf,
  monthEnd,
  monthStart,
  startOfDay,
  type Day,
} from '@santun/domain/time';
import { and, count, gte, lt, sql, type SQL } from 'drizzle-orm';
import { enquiries } from '../enquiries/enquiries.tables.ts';
import { products } from '../inventory/inventory.tables.ts';
import { doseOutcomes } from '../medication/dose-outcomes.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { parse } from '../platform/http/problem.ts';

function createdIn(
  { timezone }: CentreScope,
  { from, to }: Period,
): SQL | undefined {
  return and(
    gte(enquiries.created_at, startOfDay(from, timezone)),
    lt(enquiries.created_at, startOfDay(addDays(to, 1), timezone)),
  );
}

/** With no dates, this month so far. */
function periodOf(query: PeriodQuery, today: Day): Period {
  const to = query.to ?? today;
  return parse(periodSchema, { from: query.from ?? monthStart(to), to });
}

@Injectable()
export class AnalyticsService {
  async report(scope: CentreScope, query: PeriodQuery): Promise<Analytics> {
    const today = dayOf(scope.now, scope.timezone);
    const period = periodOf(query, today);
    const [ofEnquiries, by_month, ofStock] = await Promise.all([
      this.ofEnquiries(scope, period),
      this.byMonth(scope, period, today),
      this.ofStock(scope),
    ]);
    return { ...period, ...ofEnquiries, by_month, ...ofStock };
  }

  /** Apart from the report, which should not wait for so many rows. */
  async doses(scope: CentreScope, query: PeriodQuery): Promise<DoseFigures> {
    const today = dayOf(scope.now, scope.timezone);
    const period = dosePeriod(periodOf(query, today), today);
    return doseFigures(
      period,
      await doseOutcomes(scope, period.from, period.to),
    );
  }

  private async ofEnquiries(
    scope: CentreScope,
    period: Period,
  ): Promise<EnquiryFigures> {
    const { source, stage, furthest_stage, lost_reason } = enquiries;
    return enquiryFigures(
      await scope.db
        .select({ source, stage, furthest_stage, lost_reason, count: count() })
        .from(enquiries)
        .where(createdIn(scope, period))
        .groupBy(source, stage, furthest_stage, lost_reason),
    );
  }

  private async byMonth(
    scope: CentreScope,
    period: Period,
    today: Day,
  ): Promise<MonthFigures[]> {
    const months = trendMonths(period, today);
    const [from = period.from] = months;
    const tallies = await scope.db
      .select({
        month:
          sql<Day>`to_char(${enquiries.created_at} at time zone ${scope.timezone}, 'YYYY-MM-01')`.as(
            'month',
          ),
        stage: enquiries.stage,
        count: count(),
      })
      .from(enquiries)
      .where(createdIn(scope, { from, to: monthEnd(period.to) }))
      .groupBy(({ month, stage }) => [month, stage]);
    return months.map(month => ({
      month,
      ...conversionOf(tallies.filter(tally => tally.month === month)),
    }));
  }

  private async ofStock({ db }: CentreScope): Promise<StockFigures> {
    const { category, qty, unit_cost } = products;
    return stockFigures(
      await db.select({ category, qty, unit_cost }).from(products),
    );
  }
}
