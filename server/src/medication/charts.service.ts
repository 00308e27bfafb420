import { Injectable } from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import {
  allergyStanding,
  entriesOf,
  inMarOrder,
  periodOfDay,
  roundsPeriod,
  sourcesOf,
  versionOf,
  type Chart,
  type HeldChart,
  type CheckedEntry,
  type LatestGlucose,
  type MarQuery,
  type Period,
} from '@santun/domain/medication';
import { dayOf } from '@santun/domain/time';
import { and, desc, eq, inArray, isNotNull, not, sql } from 'drizzle-orm';
import { prepared } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import type { JsonText } from '../platform/http/json-text.ts';
import { ResidentsService } from '../residents/residents.service.ts';
import { residents } from '../residents/residents.tables.ts';
import type { CatchUp } from '../sync/catch-up.ts';
import { vitalReadings } from '../vitals/vitals.tables.ts';
import { medications, medicationVersions } from './medication.tables.ts';
import { lastsUntil, readCentreChart, readChart } from './read-chart.ts';

const periodAsked = (
  { now, timezone }: CentreScope,
  { date }: MarQuery,
): Period => periodOfDay(date ?? dayOf(now, timezone), timezone);

const selectGlucose = prepared(db => {
  const onInsulin = db
    .select({ id: medications.resident_id })
    .from(medications)
    .innerJoin(
      medicationVersions,
      eq(medicationVersions.medication_id, medications.id),
    )
    .where(
      and(
        medicationVersions.is_insulin,
        lastsUntil(sql.placeholder('firstDay')),
      ),
    );
  const { id, glucose_mmol, taken_at, resident_id, struck } = vitalReadings;
  const latest = db
    .select({ id, glucose_mmol, taken_at })
    .from(vitalReadings)
    .where(
      and(eq(resident_id, residents.id), isNotNull(glucose_mmol), not(struck)),
    )
    .orderBy(desc(taken_at))
    .limit(1)
    .as('latest');
  return db
    .select({
      resident_id: residents.id,
      reading_id: latest.id,
      glucose_mmol: latest.glucose_mmol,
      taken_at: latest.taken_at,
    })
    .from(residents)
    .crossJoinLateral(latest)
    .where(inArray(residents.id, onInsulin));
});

@Injectable()
export class ChartsService {
  constructor(private readonly residents: ResidentsService) {}

  /** What a phone holds or, where that is enough, only the orders that changed since its last reply. */
  async ofCentre(
    scope: CentreScope,
    { held, changes }: CatchUp,
  ): Promise<JsonText<HeldChart>> {
    const chart = await readCentreChart(scope, roundsPeriod(scope), changes);
    return chart.with(held);
  }

  async ofResident(
    scope: CentreScope,
    residentId: string,
    query: MarQuery,
  ): Promise<Chart> {
    await this.residents.get(scope, residentId);
    return readChart(scope, periodAsked(scope, query), { residentId });
  }

  async entries(
    scope: CentreScope,
    residentId: string,
    query: MarQuery,
  ): Promise<Page<CheckedEntry>> {
    const { allergies } = await this.residents.get(scope, residentId);
    const period = periodAsked(scope, query);
    const entries = sourcesOf(
      await readChart(scope, period, { residentId }),
    ).flatMap(source =>
      entriesOf(source, period, scope).map(entry => {
        const { outcome } = allergyStanding(
          source.order,
          allergies,
          versionOf(source.order, entry.order_version),
        );
        return { ...entry, allergy_warning: outcome === 'warning' };
      }),
    );
    return { items: inMarOrder(entries), next: null };
  }

  /** For each resident on insulin. */
  async latestGlucose(scope: CentreScope): Promise<Page<LatestGlucose>> {
    const items = await selectGlucose(scope).execute({
      firstDay: dayOf(roundsPeriod(scope).from, scope.timezone),
    });
    return { items: items as LatestGlucose[], next: null };
  }
}
