import type { Role } from '@santun/domain/access';
import { latestClockOut } from '@santun/domain/attendance';
import { placesOf } from '@santun/domain/residents';
import {
  DEFAULT_PRESETS,
  SHIFT_KINDS,
  spanOf,
  type PlannedShift,
} from '@santun/domain/roster';
import {
  addDays,
  addMinutes,
  eachDay,
  mondayOf,
  weekdayOf,
  type Day,
} from '@santun/domain/time';
import { attendance } from '@santun/server/attendance/attendance.tables';
import { shifts } from '@santun/server/roster/roster.tables';
import { partition } from 'es-toolkit';
import { HISTORY_DAYS, type SampleHome, type SamplePerson } from './home.ts';

type Duty = Omit<PlannedShift, 'user_id' | 'ward'>;
type SampleRecord = typeof attendance.$inferInsert;

/** A week from Monday, by each shift's initial. Four nurses cover every hour. */
const PATTERNS: Record<Role, string[]> = {
  nurse: ['mmmmmm-', 'aa-aaaa', '-nn--nn', 'n-ann-m'],
  caregiver: ['m-mmmmm', 'aaaa-aa', 'nnnn---', '-mm-nnn', '-aaaaaa', 'ammm-mm'],
  admin: ['ooooo--'],
  management: [],
};

function dutiesOf(home: SampleHome, pattern: string, days: Day[]): Duty[] {
  return days.flatMap(day =>
    SHIFT_KINDS.filter(
      ([initial]) => initial === pattern[weekdayOf(day) - 1],
    ).map(kind => ({
      kind,
      day,
      ...spanOf(day, DEFAULT_PRESETS[kind], home.scope.timezone),
    })),
  );
}

/** The first pattern, which goes to the printed login, is one that is on duty now. */
function patternsFor(home: SampleHome, role: Role): string[] {
  // The one manager divides the week between the homes.
  if (role === 'management')
    return [home.centre.state === 'SGR' ? 'oo--o--' : '--oo---'];
  const { now } = home.scope;
  const isOnDuty = (pattern: string): boolean =>
    dutiesOf(home, pattern, [addDays(home.today, -1), home.today]).some(
      ({ start, end }) => start <= now && now < end,
    );
  return partition(PATTERNS[role], isOnDuty).flat();
}

function shiftsOf(home: SampleHome, person: SamplePerson): PlannedShift[] {
  const index = home.everyone(person.role).indexOf(person);
  const wards = placesOf(home.residents, 'ward');
  const ward = person.role === 'caregiver' ? wards[index % wards.length] : '';
  const days = eachDay(
    mondayOf(addDays(home.today, -2 * HISTORY_DAYS)),
    addDays(mondayOf(home.today), 13),
  );
  const pattern = patternsFor(home, person.role)[index] ?? '';
  return dutiesOf(home, pattern, days).map(duty => ({
    ...duty,
    user_id: person.id,
    ward: ward ?? '',
  }));
}

function recordOf(
  { chance, centre, scope }: SampleHome,
  { user_id, day, start, end }: PlannedShift,
): SampleRecord {
  const isOver = end <= scope.now;
  const isLate = isOver && chance.happens(0.07);
  const left = addMinutes(end, chance.between(0, 14));
  return {
    centre_id: centre.id,
    user_id,
    day,
    clock_in: addMinutes(
      start,
      isLate ? chance.between(7, 35) : -chance.between(1, 12),
    ),
    clock_out: left <= scope.now ? left : null,
    offline: chance.happens(0.06),
  };
}

function recordsOf(
  home: SampleHome,
  person: SamplePerson,
  rostered: PlannedShift[],
): SampleRecord[] {
  const { now } = home.scope;
  const records = rostered
    .filter(({ start }) => start <= now)
    .map(shift => recordOf(home, shift));
  // These logins have yet to clock in, so that the button can be tried.
  if (person === home.first('caregiver') || person.role === 'management')
    return records.filter(({ clock_out }) => clock_out);
  if (person !== home.everyone('caregiver').at(-1)) return records;
  // One carer went home without clocking out.
  return records
    .filter(({ clock_in }) => latestClockOut(clock_in) < now)
    .map((record, index, { length }) =>
      index === length - 1 ? { ...record, clock_out: null } : record,
    );
}

/** Published to the end of next week, and far enough back to fill last month's timesheet. */
export async function addRoster(home: SampleHome): Promise<void> {
  const { db, centreId } = home.scope;
  for (const person of home.staff) {
    const rostered = shiftsOf(home, person);
    await db.insert(shifts).values(
      rostered.map(shift => ({
        ...shift,
        centre_id: centreId,
        published: true,
      })),
    );
    await db.insert(attendance).values(recordsOf(home, person, rostered));
  }
}
