import type { Resident } from '@santun/domain/residents';
import { addMinutes, daysBetween, type Instant } from '@santun/domain/time';
import {
  assess,
  VITALS,
  type Observations,
  type VitalReading,
} from '@santun/domain/vitals';
import { VitalsService } from '@santun/server/vitals/vitals.service';
import { vitalReadings } from '@santun/server/vitals/vitals.tables';
import { range, zip } from 'es-toolkit';
import { HISTORY_DAYS, type SampleHome } from './home.ts';

/** These few also have weekly readings from before the month, for the longer charts. */
const WITH_LONG_HISTORY = 4;
/** Routine readings stop this long ago, so that today's episodes are the latest. */
const QUIET_MINUTES = 120;

type Episode = [minutesAgo: number, values: Partial<Observations>][];

const DAY = 24 * 60;

/** One for each of the first residents. */
const EPISODES: Episode[] = [
  [
    [12 * DAY, { systolic: 172, diastolic: 96 }],
    [4 * DAY, { systolic: 164, diastolic: 92 }],
  ],
  [
    [110, { temp_c: 37.7, spo2: 95, pulse: 94 }],
    [35, { temp_c: 38.4, spo2: 91, pulse: 104, resp_rate: 23 }],
  ],
  [
    [9 * DAY, { glucose_mmol: 3.6 }],
    [70, { glucose_mmol: 16.8 }],
  ],
];

function usualValues(
  { chance, residents }: SampleHome,
  resident: Resident,
): Observations {
  const place = residents.indexOf(resident);
  const systolic = 121 + ((place * 7 + 18) % 24) + chance.between(-8, 8);
  return {
    systolic,
    diastolic: Math.round(systolic * 0.58) + chance.between(-4, 4),
    spo2: chance.between(96, 99),
    temp_c: chance.between(363, 370) / 10,
    pulse: 66 + ((place * 5) % 16) + chance.between(-5, 6),
    glucose_mmol: place % 2 === 0 ? chance.between(56, 104) / 10 : null,
    resp_rate: chance.between(14, 19),
    on_oxygen: false,
    consciousness: 'alert',
  };
}

function routineTimes(home: SampleHome, resident: Resident): Instant[] {
  const stay = daysBetween(resident.admitted_on ?? home.today, home.today);
  const reach =
    home.residents.indexOf(resident) < WITH_LONG_HISTORY ? 365 : HISTORY_DAYS;
  const everyDays = resident.status === 'homecare' ? 3 : 1;
  const times =
    resident.care_status === 'high_dependency' ? ['07:10', '18:30'] : ['07:10'];
  const until =
    resident.left_at ??
    resident.away_since ??
    addMinutes(home.scope.now, -QUIET_MINUTES);
  return range(Math.min(stay, reach))
    .filter(daysAgo => daysAgo % (daysAgo < HISTORY_DAYS ? everyDays : 7) === 0)
    .flatMap(daysAgo =>
      times.map(time =>
        addMinutes(home.at(daysAgo, time), home.chance.between(0, 40)),
      ),
    )
    .filter(at => at < until);
}

async function addRoutine(home: SampleHome, resident: Resident): Promise<void> {
  const rows = routineTimes(home, resident).map(at => {
    const values = {
      ...usualValues(home, resident),
      spo2_scale: resident.spo2_scale,
    };
    return {
      ...values,
      ...assess(values),
      centre_id: home.centre.id,
      resident_id: resident.id,
      taken_at: at,
      acted_at: at,
      synced_at: at,
      recorded_by: home.chance.pick(home.everyone('caregiver')).id,
    };
  });
  if (rows.length > 0) await home.scope.db.insert(vitalReadings).values(rows);
}

export async function addVitals(home: SampleHome): Promise<void> {
  const vitals = home.app.get(VitalsService);
  const carer = (minutesAgo: number): ReturnType<SampleHome['as']> =>
    home.as(home.first('caregiver'), addMinutes(home.scope.now, -minutesAgo));
  const record = async (
    resident: Resident,
    [minutesAgo, values]: Episode[number],
  ): Promise<VitalReading> =>
    vitals.record(await carer(minutesAgo), resident.id, {
      ...usualValues(home, resident),
      ...values,
    });

  for (const resident of home.residents) await addRoutine(home, resident);
  const present = home.residents.filter(
    ({ status, away_since }) => status === 'active' && !away_since,
  );
  for (const [episode, resident] of zip(
    EPISODES,
    present.slice(0, EPISODES.length),
  ))
    for (const moment of episode) await record(resident, moment);

  const [first] = present;
  if (!first) return;
  const mistyped = await record(first, [DAY + 200, { pulse: 57 }]);
  await vitals.correct(await carer(DAY + 194), mistyped.id, {
    ...VITALS.contentOf(mistyped),
    pulse: 75,
    version: 1,
    reason: 'Typed the digits the wrong way round',
  });
  const misplaced = await record(first, [2 * DAY + 260, {}]);
  await vitals.strike(await carer(2 * DAY + 257), misplaced.id, {
    version: 1,
    reason: 'Recorded for the wrong resident',
  });
}
