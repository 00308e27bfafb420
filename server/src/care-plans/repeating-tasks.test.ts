import { progressOf } from '@santun/domain/care-plans';
import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';

const server = await startServer();
const centre = await addCentre(server);
const { caregiver, nurse } = centre;
const title = 'Walk the corridor';
let plan;

// A Monday.
beforeEach(() => server.clock.set('2027-03-01 10:00'));

async function addTask(repeat?) {
  const { id } = await addResident(centre);
  plan = await ok(
    nurse.post(`/residents/${id}/care-plans`, {
      goal: 'Keep walking',
      review_date: '2027-04-01',
      tasks: [{ title, repeat }],
    }),
  );
}
const ticks = () => `/care-tasks/${plan.tasks[0].id}/ticks`;
const tick = (fields = {}) =>
  caregiver.post(ticks(), { done: true, ...fields });
const history = async () =>
  (await ok(nurse.get(ticks()))).items.map(day => [day.due_on, day.done]);
const task = async () =>
  (await ok(nurse.get(`/residents/${plan.resident_id}/care-plans`))).items[0]
    .tasks[0];
const edit = (repeat, version = 1) =>
  nurse.patch(`/care-plans/${plan.id}`, {
    version,
    tasks: [{ id: plan.tasks[0].id, title, repeat }],
  });

test('a daily task is due afresh each day, and keeps each completion', async () => {
  await addTask({ pattern: 'daily' });
  await ok(tick({ due_on: '2027-03-01' }));
  await ok(tick({ due_on: '2027-03-01' }));
  server.clock.set('2027-03-02 00:01');
  expect(await task()).toMatchObject({ due_on: '2027-03-02', done: false });

  const { tasks } = await ok(tick({ due_on: '2027-03-02' }));
  expect((await tick({ done: false })).body.code).toBe('stale_version');
  await ok(tick({ done: false, previous_id: tasks[0].tick_id }));
  expect(await history()).toEqual([
    ['2027-03-02', false],
    ['2027-03-01', true],
  ]);
});

test('a tick that was queued with no day counts for the day on which it was made', async () => {
  await addTask();
  await ok(edit({ pattern: 'daily' }));
  server.clock.set('2027-03-02 08:00');
  await ok(tick({ acted_at: at('2027-03-01 23:50') }));
  expect(await history()).toEqual([['2027-03-01', true]]);
  expect((await task()).done).toBe(false);
});

test('a task is outside progress until it first comes round, and then stays due until the next time', async () => {
  await addTask({ pattern: 'weekdays', weekdays: [6, 3] });
  expect(progressOf([await task()]).total).toBe(0);
  expect((await tick({ due_on: '2027-03-03' })).status).toBe(400);

  server.clock.set('2027-03-05 10:00');
  const { tasks } = await ok(tick());
  expect(tasks).toMatchObject([{ due_on: '2027-03-03', done: true }]);
  expect(progressOf(tasks).percent).toBe(100);
});

test('an edit keeps an unchanged rule, and starts a changed one from today', async () => {
  await addTask({ pattern: 'interval', every_days: 3, start: '2027-02-27' });
  const { repeat } = await task();
  expect(repeat.start).toBe('2027-03-02');

  server.clock.set('2027-03-09 10:00');
  await ok(edit(repeat));
  await ok(edit(undefined, 2));
  expect(await task()).toMatchObject({ repeat, due_on: '2027-03-08' });
  await ok(edit({ ...repeat, pattern: 'daily' }, 3));
  expect((await task()).repeat.start).toBe('2027-03-09');

  await ok(tick());
  await ok(edit(null, 4));
  expect(await task()).toMatchObject({ repeat: null, done: false });
  expect((await ok(tick())).tasks[0].done).toBe(true);
});

test.each([
  [{ pattern: 'daily' }, '2027-03-01'],
  [{ pattern: 'weekdays', weekdays: [2, 6] }, '2027-03-02'],
  [{ pattern: 'interval', every_days: 2 }, '2027-03-01'],
])(
  'a task that becomes %j does not wait for the first day of its former rule',
  async (repeat, due_on) => {
    await addTask({ pattern: 'weekdays', weekdays: [6] });
    await ok(edit(repeat));
    expect(await task()).toMatchObject({ due_on });
  },
);

test.each([
  { pattern: 'weekdays', weekdays: [] },
  { pattern: 'interval' },
  { pattern: 'as_needed' },
])('%j is refused', async repeat => {
  await addTask();
  expect((await edit(repeat)).status).toBe(400);
});
