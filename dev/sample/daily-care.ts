import { type CareContent, type CareTargets } from '@santun/domain/daily-care';
import type { Resident } from '@santun/domain/residents';
import { addHours, addMinutes, type Instant } from '@santun/domain/time';
import {
  careEntries,
  careTargets,
} from '@santun/server/daily-care/daily-care.tables';
import { range, round } from 'es-toolkit';
import type { SampleHome } from './home.ts';

const CHARTED_DAYS = 7;
const WEIGHED_MONTHS = 7;
const TURNED_HOURS = 48;

/** Places in the list of residents. */
const [LOSING_WEIGHT, CONSTIPATED, RESTRICTED] = [1, 2, 0];

type Given = [at: Instant, Partial<CareContent> & Pick<CareContent, 'kind'>];

const MEAL_TIMES = [
  ['breakfast', '07:40'],
  ['lunch', '12:20'],
  ['dinner', '18:10'],
] as const;

const isBedbound = ({ care_status }: Resident): boolean =>
  care_status === 'high_dependency' || care_status === 'palliative';

function dayOfCare(
  home: SampleHome,
  resident: Resident,
  daysAgo: number,
): Given[] {
  const { chance } = home;
  const place = home.residents.indexOf(resident);
  const at = (time: string): Instant =>
    addMinutes(home.at(daysAgo, time), 9 * place);
  const appetite =
    place === LOSING_WEIGHT
      ? (['half', 'little', 'little', 'nothing'] as const)
      : (['all', 'all', 'most', 'half'] as const);
  const cup = (): number => chance.pick([150, 200, 200, 250]);
  const hasMotion =
    place === CONSTIPATED ? daysAgo >= 4 : (daysAgo + place) % 2 === 0;
  const given: Given[] = [
    [at('06:10'), { kind: 'drink', detail: 'water', volume_ml: cup() }],
    [at('10:00'), { kind: 'drink', detail: 'milk', volume_ml: cup() }],
    [at('15:20'), { kind: 'drink', detail: 'hot_drink', volume_ml: cup() }],
    [
      at('06:40'),
      { kind: 'bath', detail: isBedbound(resident) ? 'bed_bath' : 'shower' },
    ],
  ];
  for (const [meal, time] of MEAL_TIMES)
    given.push(
      [at(time), { kind: 'drink', meal, volume_ml: cup() }],
      [at(time), { kind: 'meal', meal, detail: chance.pick(appetite) }],
    );
  if (hasMotion) {
    const detail = chance.pick(['type_3', 'type_4', 'type_5'] as const);
    given.push([at('06:25'), { kind: 'bowels', detail }]);
  }
  if (isBedbound(resident) || place === RESTRICTED)
    for (const time of ['05:50', '13:30', '20:40']) {
      const volume_ml = 50 * chance.between(5, 8);
      given.push([at(time), { kind: 'output', detail: 'urine', volume_ml }]);
    }
  return given;
}

function weighings(home: SampleHome, place: number): Given[] {
  return range(WEIGHED_MONTHS).map(monthsAgo => {
    const drift =
      place === LOSING_WEIGHT
        ? 3 * Math.sqrt(monthsAgo)
        : home.chance.between(-5, 5) / 10;
    const weight_kg = round(47 + ((place * 5) % 21) + drift, 1);
    return [
      home.at(3 + 28 * monthsAgo, '09:30'),
      { kind: 'weight', weight_kg },
    ];
  });
}

/** Counted back from now, so that at any hour some are due and some are not. */
function turns(home: SampleHome, place: number): Given[] {
  const last = addMinutes(home.scope.now, -170 + 19 * place);
  return range(0, TURNED_HOURS, 2).map((hoursAgo, index) => [
    addHours(last, -hoursAgo),
    { kind: 'turn', detail: (['left', 'back', 'right'] as const)[index % 3] },
  ]);
}

function targetsOf(home: SampleHome, resident: Resident): Partial<CareTargets> {
  if (isBedbound(resident))
    return {
      turn_every_hours: 2,
      turning_since: home.at(CHARTED_DAYS, '10:00'),
      fluid_target_ml: 1200,
    };
  return resident === home.residents[RESTRICTED]
    ? { fluid_limit_ml: 1500 }
    : {};
}

export async function addDailyCare(home: SampleHome): Promise<void> {
  const { db, now } = home.scope;
  for (const [place, resident] of home.residents.entries()) {
    const owner = { centre_id: home.centre.id, resident_id: resident.id };
    const days = resident.status === 'active' ? range(CHARTED_DAYS) : [];
    const rows = [
      ...weighings(home, place),
      ...days.flatMap(daysAgo => dayOfCare(home, resident, daysAgo)),
      ...(isBedbound(resident) ? turns(home, place) : []),
    ]
      .filter(
        ([at]) =>
          at > (resident.admitted_on ?? '') &&
          at < (resident.left_at ?? resident.away_since ?? now),
      )
      .map(([at, content]) => ({
        ...owner,
        ...content,
        occurred_at: at,
        acted_at: at,
        synced_at: at,
        author: home.chance.pick(home.everyone('caregiver')).id,
      }));
    if (rows.length > 0) await db.insert(careEntries).values(rows);
    await db
      .insert(careTargets)
      .values({ ...owner, ...targetsOf(home, resident), version: 1 });
  }
}
