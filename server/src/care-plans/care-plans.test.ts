import { randomUUID } from 'node:crypto';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';

const server = await startServer();
const centre = await addCentre(server);
const { caregiver, nurse, admin } = centre;
const GOAL = {
  goal: 'Walk to the dining room',
  review_date: '2027-04-01',
  tasks: [{ title: 'Fit shoes' }, { title: 'Adjust frame' }],
};
let path;
let plan;
let shoes;
let frame;

beforeEach(async () => {
  server.clock.set('2027-03-01 10:00');
  path = `/residents/${(await addResident(centre)).id}/care-plans`;
  plan = await ok(nurse.post(path, GOAL));
  [shoes, frame] = plan.tasks;
});

const tick = (person, task, fields = {}) =>
  person.post(`/care-tasks/${task.id}/ticks`, { done: true, ...fields });
const edit = (fields, person = nurse) =>
  person.patch(`/care-plans/${plan.id}`, { version: 1, ...fields });
const stored = async () => (await ok(admin.get(path))).items;

test('a goal that is sent again is stored once', async () => {
  await ok(nurse.post(path, { ...GOAL, id: plan.id }));
  expect(await stored()).toMatchObject([GOAL]);
});

test('nurses edit, carers tick, and another centre finds nothing', async () => {
  const stranger = (await addCentre(server, 'Pusat Jagaan Damai')).nurse;
  const replies = [
    await caregiver.post(path, GOAL),
    await edit({ goal: 'Run' }, caregiver),
    await tick(admin, shoes),
    await stranger.get(path),
    await edit({ goal: 'Run' }, stranger),
    await tick(stranger, shoes),
  ];
  expect(replies.map(({ status }) => status)).toEqual([
    403, 403, 403, 404, 404, 404,
  ]);
});

test('a tick keeps who and when, and a second one leaves the first standing', async () => {
  await ok(tick(caregiver, shoes, { acted_at: at('2027-03-01 08:10') }));
  const { tasks } = await ok(tick(nurse, shoes));
  expect(tasks).toMatchObject([
    {
      done: true,
      ticked_by_name: 'Siti Aminah',
      ticked_at: at('2027-03-01 08:10'),
    },
    { done: false, ticked_by_name: null },
  ]);
});

test('a tick is undone only by someone who saw it, and its replay does not redo it', async () => {
  const id = randomUUID();
  await ok(tick(caregiver, shoes, { id }));
  const blind = await tick(nurse, shoes, { done: false });
  expect([blind.status, blind.body.current.tasks[0].done]).toEqual([409, true]);

  await ok(tick(nurse, shoes, { done: false, previous_id: id }));
  const { tasks } = await ok(tick(caregiver, shoes, { id }));
  expect(tasks[0]).toMatchObject({ done: false, ticked_by: nurse.id });
});

test("a nurse's edit keeps a tick that was made while her form was open", async () => {
  await ok(tick(caregiver, shoes));
  const { tasks } = await ok(
    edit({
      tasks: [
        { title: 'Clear the floor' },
        { ...shoes, title: 'Fit non-slip shoes' },
      ],
    }),
  );
  expect(tasks).toMatchObject([
    { title: 'Clear the floor', done: false },
    { title: 'Fit non-slip shoes', done: true, ticked_by: caregiver.id },
  ]);
  expect((await tick(caregiver, frame)).body.code).toBe('task_removed');
});

test("a stale edit gets the server's version", async () => {
  const current = await ok(edit({ review_date: '2027-05-01' }));
  const { status, body } = await edit({ goal: 'Run' });
  expect([status, body.current]).toEqual([409, current]);
  expect(current.tasks).toEqual(plan.tasks);
});

test("an edit cannot list a task twice, or take another goal's", async () => {
  const other = await ok(nurse.post(path, GOAL));
  for (const tasks of [[shoes, shoes], other.tasks, [null]])
    expect((await edit({ tasks })).status).toBe(400);
  expect(await stored()).toEqual([plan, other]);
});

test('a closed goal takes only ticks from before it closed, until it is reopened', async () => {
  expect(await ok(edit({ outcome: 'achieved' }))).toMatchObject({
    closed_at: at('2027-03-01 10:00'),
  });
  server.clock.advance(30);
  await ok(tick(caregiver, shoes, { acted_at: at('2027-03-01 09:00') }));
  expect((await tick(caregiver, frame)).body.code).toBe('goal_closed');

  await ok(edit({ version: 2, outcome: null }));
  expect(await ok(tick(caregiver, frame))).toMatchObject({
    closed_at: null,
    tasks: [{ done: true }, { done: true }],
  });
});

test('phones are told to fetch the goals of someone who is readmitted', async () => {
  const profile = `/residents/${plan.resident_id}`;
  const leaving = { status: 'inactive', left_reason: 'discharged' };
  await ok(admin.patch(profile, { version: 1, ...leaving }));
  const socket = await caregiver.socket();
  onTestFinished(socket.close);
  await ok(admin.patch(profile, { version: 2, status: 'active' }));
  await expect
    .poll(() => socket.received('changed'))
    .toContainEqual({ centre_id: centre.id, topic: 'carePlans' });
});
