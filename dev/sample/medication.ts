import {
  chartEntries,
  currentVersion,
  INJECTION_SITES,
  inMarOrder,
  isRoundWork,
  periodOf,
  roundOf,
  type Chart,
  type DoseOutcome,
  type MarEntry,
} from '@santun/domain/medication';
import { addDays, addHours, addMinutes } from '@santun/domain/time';
import { DosesService } from '@santun/server/medication/doses.service';
import { doseRecords } from '@santun/server/medication/medication.tables';
import { MissedDosesJob } from '@santun/server/medication/missed-doses.job';
import { OrdersService } from '@santun/server/medication/orders.service';
import { readChart } from '@santun/server/medication/read-chart';
import { found } from '@santun/server/platform/database/queries';
import { chunk } from 'es-toolkit';
import { HISTORY_DAYS, type SampleHome } from './home.ts';
import { AT_HOME, IN_HOUSE, STOPPED } from './prescriptions.ts';

const EXCEPTIONS: [DoseOutcome, string][] = [
  ['refused', 'Felt sick and would not take it'],
  ['refused', 'Tidak mahu makan ubat, sudah dipujuk dua kali'],
  ['held', 'Fasting for a blood test'],
  ['missed', 'Out of stock, family is bringing more'],
];

async function addOrders(home: SampleHome): Promise<void> {
  const orders = home.app.get(OrdersService);
  const nurse = await home.as(
    home.first('nurse'),
    home.at(HISTORY_DAYS, '05:00'),
  );
  const start = addDays(home.today, -HISTORY_DAYS);
  const later = { ...nurse, now: home.at(9, '11:20') };
  for (const [index, { id, status }] of home.residents.entries()) {
    if (status === 'inactive') continue;
    for (const fields of status === 'homecare'
      ? AT_HOME
      : (IN_HOUSE[index] ?? [])) {
      const order = await orders.create(nurse, id, { ...fields, start });
      if (order.drug === 'Warfarin')
        await orders.change(later, order.id, {
          ...fields,
          start,
          dose: '2.5 mg',
          version: 1,
        });
    }
  }
  const { id } = await orders.create(nurse, found(home.residents).id, {
    ...STOPPED,
    start,
  });
  await orders.stop(later, id, {
    version: 1,
    reason: 'Drowsy in the mornings. Stopped by Dr Lim.',
  });
}

function recordOf(
  home: SampleHome,
  entry: MarEntry,
): typeof doseRecords.$inferInsert {
  const { chance, scope } = home;
  const isLate =
    entry.scheduled_at < addHours(scope.now, -2) && chance.happens(0.03);
  const [status, reason] = chance.happens(0.03)
    ? chance.pick(EXCEPTIONS)
    : (['given', isLate ? 'Was asleep at the round' : null] as const);
  const at = addMinutes(
    entry.scheduled_at,
    isLate ? chance.between(65, 110) : chance.between(-25, 25),
  );
  const acted_at =
    at < scope.now ? at : addMinutes(scope.now, -chance.between(1, 9));
  const { day, id: round } = roundOf(entry.scheduled_at, scope.timezone);
  const carers = home.everyone('caregiver');
  return {
    centre_id: scope.centreId,
    dose_id: entry.id,
    position: 0,
    medication_id: entry.medication_id,
    order_version: entry.order_version,
    scheduled_at: entry.scheduled_at,
    day,
    status,
    reason,
    acted_at,
    synced_at: acted_at,
    by: found(
      carers.slice(
        (Number(day.slice(-2)) + Number(round.slice(-2))) % carers.length,
      ),
    ).id,
    ...(status === 'given' && { given_at: acted_at }),
    ...(status === 'given' &&
      entry.route === 'subcutaneous' && {
        units: parseInt(entry.dose),
        site: chance.pick(INJECTION_SITES),
      }),
  };
}

/** Everything up to now, but for one overdue dose and most of the round under way. */
async function addRounds(home: SampleHome, entries: MarEntry[]): Promise<void> {
  const work = entries.filter(isRoundWork);
  const overdue = inMarOrder(work).findLast(
    ({ status }) => status === 'missed',
  );
  const firstRoom = found(home.residents).id;
  const recorded = work.filter(
    entry =>
      entry !== overdue &&
      (entry.status === 'missed' || entry.resident_id === firstRoom),
  );
  for (const some of chunk(recorded, 500))
    await home.scope.db
      .insert(doseRecords)
      .values(some.map(entry => recordOf(home, entry)));
}

async function addAsNeededDoses(
  home: SampleHome,
  { orders }: Chart,
): Promise<void> {
  const doses = home.app.get(DosesService);
  const order = found(
    orders.filter(
      ({ resident_id, versions }) =>
        resident_id === found(home.residents).id &&
        currentVersion({ versions }).pattern === 'as_needed',
    ),
  );
  for (const hoursAgo of [170, 75, 20, 1]) {
    const carer = await home.as(
      home.first('caregiver'),
      addHours(home.scope.now, -hoursAgo),
    );
    const { id } = await doses.giveAsNeeded(carer, order.id, {
      reason: 'Knee pain after walking',
    });
    if (hoursAgo > 1)
      await doses.followUp({ ...carer, now: addMinutes(carer.now, 50) }, id, {
        status: 'helped',
        reason: 'Resting comfortably',
      });
  }
}

export async function addMedication(home: SampleHome): Promise<void> {
  const { scope } = home;
  await addOrders(home);
  const period = periodOf(
    home.at(HISTORY_DAYS, '00:00'),
    scope.now,
    scope.timezone,
  );
  const chart = await readChart(scope, period);
  await addRounds(home, chartEntries(chart, period, scope));
  await addAsNeededDoses(home, chart);
  await home.app.get(MissedDosesJob).sweep(scope);
}
