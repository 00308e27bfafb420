import { Injectable } from '@nestjs/common';
import { wardOf } from '@santun/domain/handover';
import {
  byRound,
  chartEntries,
  isMissedByClock,
  missedAt,
  ON_TIME_MINUTES,
  periodOf,
  periodOfDay,
  roundOf,
  type MarEntry,
  type Period,
  type Round,
} from '@santun/domain/medication';
import { message } from '@santun/domain/text';
import {
  addHours,
  addMinutes,
  dayOf,
  minutesBetween,
  timeOf,
  toInstant,
  type Instant,
} from '@santun/domain/time';
import { and, arrayOverlaps, eq, inArray, min, type SQL } from 'drizzle-orm';
import { chunk, range, uniq } from 'es-toolkit';
import { AlertsService, type NewAlert } from '../alerts/alerts.service.ts';
import { takeTurn } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { Jobs } from '../platform/jobs.ts';
import { AbsencesService } from '../residents/absences.service.ts';
import { residents } from '../residents/residents.tables.ts';
import { DosesService } from './doses.service.ts';
import {
  medications,
  medicationVersions,
  missedDoses,
  missedDoseSweeps,
} from './medication.tables.ts';
import { lastsUntil, readChart, type Selection } from './read-chart.ts';

const HOURS_PER_STEP = 48;
/** After a longer outage, older rounds would only bury the ones that can still be put right. */
const ALERTED_HOURS = 72;
const ROWS_PER_INSERT = 1000;

// A period leaves out its end, and a dose scheduled exactly an hour ago is missed.
const missedUntil = (now: Instant): Instant =>
  toInstant(Date.parse(addMinutes(now, -ON_TIME_MINUTES)) + 1);

/** Most minutes have no dose, and then the sweep reads no order. */
function ordersTimedIn(
  { db, timezone }: CentreScope,
  { from, until }: Period,
): SQL | undefined {
  const minutes = range(Math.ceil(minutesBetween(from, until)) + 1);
  const times = uniq(
    minutes.map(minute => timeOf(addMinutes(from, minute), timezone)),
  );
  const timed = db
    .select({ id: medicationVersions.medication_id })
    .from(medicationVersions)
    .where(arrayOverlaps(medicationVersions.times, times));
  return and(lastsUntil(dayOf(from, timezone)), inArray(medications.id, timed));
}

function alertOfWard(round: Round, ward: string, missed: MarEntry[]): NewAlert {
  const times = missed.map(({ scheduled_at }) => scheduled_at);
  return {
    kind: 'dose_missed',
    to: 'nursesOnShift',
    text: message('medication.alerts.missed', {
      ward: ward || 'medication.alerts.homecare',
      count: times.length,
      at: times.sort()[0] as Instant,
    }),
    formats: { at: 'moment', ...(!ward && { ward: 'key' }) },
    link: `rounds/${round.id}`,
    once: `${round.id} ${ward}`,
  };
}

@Injectable()
export class MissedDosesJob {
  constructor(
    jobs: Jobs,
    absences: AbsencesService,
    doses: DosesService,
    private readonly alerts: AlertsService,
  ) {
    jobs.inEachCentre('missed doses', 1, scope => this.sweep(scope));
    // Each of these can make a dose missed after the sweep has passed it.
    absences.onShortened(async (scope, { residentId, from }) => {
      const end = missedUntil(scope.now);
      if (from >= end) return;
      const period = periodOf(from, end, scope.timezone);
      await this.report(scope, period, { residentId });
    });
    doses.onRecorded(async (scope, { order }) => {
      const record = order.records.at(-1);
      if (record?.status !== 'entered_in_error') return;
      const day = dayOf(record.scheduled_at, scope.timezone);
      await this.report(scope, periodOfDay(day, scope.timezone), {
        residentId: order.resident_id,
        only: eq(medications.id, order.id),
      });
    });
  }

  async sweep(scope: CentreScope): Promise<void> {
    await takeTurn(scope, `missed doses ${scope.centreId}`);
    const end = missedUntil(scope.now);
    let from = (await this.sweptUntil(scope)) ?? end;
    while (from < end) {
      const stepEnd = addHours(from, HOURS_PER_STEP);
      const period = periodOf(
        from,
        stepEnd < end ? stepEnd : end,
        scope.timezone,
      );
      await this.report(scope, period, { only: ordersTimedIn(scope, period) });
      from = period.until;
    }
    await scope.db
      .insert(missedDoseSweeps)
      .values({ centre_id: scope.centreId, swept_until: end })
      .onConflictDoUpdate({
        target: missedDoseSweeps.centre_id,
        set: { swept_until: end },
      });
  }

  private async report(
    scope: CentreScope,
    period: Period,
    selection: Selection,
  ): Promise<void> {
    const chart = await readChart(scope, period, selection);
    const missed = chartEntries(chart, period, scope).filter(isMissedByClock);
    const oldest = addHours(missedUntil(scope.now), -ALERTED_HOURS);
    await this.count(scope, missed);
    await this.alert(
      scope,
      missed.filter(({ scheduled_at }) => scheduled_at > oldest),
    );
  }

  private async sweptUntil({ db }: CentreScope): Promise<Instant | undefined> {
    const [sweep] = await db.select().from(missedDoseSweeps);
    if (sweep) return sweep.swept_until;
    const [first] = await db
      .select({ at: min(medications.created_at) })
      .from(medications);
    return first?.at ? addMinutes(first.at, -1) : undefined;
  }

  private async count(
    { db, centreId, timezone }: CentreScope,
    missed: MarEntry[],
  ): Promise<void> {
    const rows = missed.map(entry => ({
      id: entry.id,
      centre_id: centreId,
      resident_id: entry.resident_id,
      day: roundOf(entry.scheduled_at, timezone).day,
      missed_at: missedAt(entry),
    }));
    for (const some of chunk(rows, ROWS_PER_INSERT))
      await db.insert(missedDoses).values(some).onConflictDoNothing();
  }

  private async alert(scope: CentreScope, missed: MarEntry[]): Promise<void> {
    if (missed.length === 0) return;
    const people = await scope.db
      .select({
        id: residents.id,
        ward: residents.ward,
        status: residents.status,
      })
      .from(residents);
    const wards = new Map(people.map(person => [person.id, wardOf(person)]));
    const wardFor = ({ resident_id }: MarEntry): string =>
      wards.get(resident_id) ?? '';
    for (const { round, entries } of byRound(missed, scope.timezone)) {
      const ofEachWard = uniq(entries.map(wardFor)).map(ward =>
        alertOfWard(
          round,
          ward,
          entries.filter(entry => wardFor(entry) === ward),
        ),
      );
      await this.alerts.raise(scope, ...ofEachWard);
    }
  }
}
