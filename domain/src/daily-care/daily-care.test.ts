import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { addHours, addMinutes, instantAt } from '../time/index.ts';
import { NO_TARGETS } from './chart.ts';
import { fluidTotals } from './fluids.ts';
import { backdatedTo, recentSittings } from './meals.ts';
import { dailyStatus } from './status.ts';
import { significantLoss } from './weight.ts';

const timezone = 'Asia/Kuala_Lumpur';
const at = (time, day = '2027-03-10') => instantAt(day, time, timezone);

test('a wet pad is counted beside the balance, not in it', () => {
  expect(
    fluidTotals([
      { kind: 'drink', volume_ml: 200 },
      { kind: 'output', volume_ml: 350 },
      { kind: 'output', volume_ml: null },
    ]),
  ).toEqual({ in_ml: 200, out_ml: 350, balance_ml: -150, unmeasured: 1 });
});

test('supper that is written up after midnight stays on its own day', () => {
  const moment = { now: at('00:10'), timezone };
  expect(backdatedTo(recentSittings(moment).at(-1), moment)).toBe(
    at('21:00', '2027-03-09'),
  );
});

test('at any time some meal is offered, and none is dated in the future', () => {
  for (const minutes of range(0, 24 * 60, 5)) {
    const moment = { now: addMinutes(at('00:00'), minutes), timezone };
    const times = recentSittings(moment).map(
      sitting => backdatedTo(sitting, moment) ?? moment.now,
    );
    expect(times).not.toEqual([]);
    expect(times.filter(time => time > moment.now)).toEqual([]);
  }
});

test.each([
  [57, 31, 5],
  [57.1, 31, undefined],
  [57, 90, undefined],
  [55.5, 90, 7.5],
  [54, 182, 10],
  [50, 200, undefined],
  [66, 31, undefined],
])(
  'from 60 kg to %d in %d days is a significant loss of %s%%',
  (kg, days, percent) => {
    const loss = significantLoss([
      { weight_kg: 60, occurred_at: addHours(at('09:00'), -24 * days) },
      { weight_kg: kg, occurred_at: at('09:00') },
    ]);
    expect(loss?.percent).toBe(percent);
  },
);

function nextTurn(time, turns, resident = {}) {
  return dailyStatus(
    { status: 'active', ...resident },
    {
      targets: {
        ...NO_TARGETS,
        turn_every_hours: 2,
        turning_since: at('01:00'),
      },
      entries: Object.entries(turns).map(([id, detail]) => ({
        id,
        kind: 'turn',
        detail,
        occurred_at: at(id),
      })),
      weighings: [],
    },
    { now: at(time), timezone },
  ).nextTurn;
}

test.each([
  ['09:44', { '08:00': 'left' }, '10:00', 'later'],
  ['09:45', { '08:00': 'left' }, '10:00', 'due'],
  ['10:16', { '08:00': 'left' }, '10:00', 'overdue'],
  ['10:30', { '10:05': 'refused', '08:00': 'left' }, '10:35', 'due'],
  ['08:40', { '08:30': 'refused', '08:00': 'left' }, '10:00', 'later'],
  ['04:00', {}, '03:00', 'overdue'],
])('at %s, after %j, the turn at %s is %s', (time, turns, due, state) => {
  expect(nextTurn(time, turns)).toEqual({ due_at: at(due), state });
});

test.each([
  { away_reason: 'hospital' },
  { status: 'homecare' },
  { status: 'inactive' },
])('no turn is due for %j', resident => {
  expect(nextTurn('12:00', {}, resident)).toBeUndefined();
});
