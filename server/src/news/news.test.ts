import { randomUUID } from 'node:crypto';
import { mergeCare } from '@santun/domain/daily-care';
import { mergeChart } from '@santun/domain/medication';
import { abnormalVitalsAfter, heldAfter, leadsInto } from '@santun/domain/news';
import { range, sortBy } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { addCentre, addResident, ok, startServer } from '../../test/index.ts';
import { addOrder, marOf, recordDose } from '../../test/medication.ts';
import { ChartsService } from '../medication/charts.service.ts';
import { catchUp } from '../sync/catch-up.ts';

const server = await startServer();
let centre;
let resident;

beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  resident = await addResident(centre, { allergies: 'NKDA' });
});

async function socketOf(person) {
  const socket = await person.socket();
  onTestFinished(socket.close);
  return socket;
}

async function follower(person = centre.admin) {
  const socket = await socketOf(person);
  socket.send('follow', centre.id);
  await expect.poll(() => socket.received('following')).toEqual([centre.id]);
  return socket;
}

const read = path => ok(centre.caregiver.get(path));
const record = (kind, fields, { id } = resident) =>
  ok(centre.caregiver.post(`/residents/${id}/${kind}`, fields));
const changesTo = (socket, topic) =>
  socket.received('changed').filter(change => change.topic === topic);

/** What a phone holds after the news so far, without ever asking again. */
function afterNews(socket, first, part, merge) {
  return socket
    .received('news')
    .flatMap(news => news[part] ?? [])
    .reduce((held, sequel) => {
      expect(leadsInto(held, sequel)).toBe(true);
      return heldAfter(held, sequel, merge);
    }, first);
}

test('the news alone brings a chart and daily care to what the server holds', async () => {
  for (const count of range(12))
    await addOrder(centre.nurse, resident, { drug: `Tonic ${count}` });
  server.clock.set('2027-03-01 08:10');
  const socket = await follower();
  const [chart, care] = [await read('/mar/chart'), await read('/daily-care')];

  await Promise.all(
    (await marOf(centre.caregiver, resident)).flatMap(dose => [
      ok(recordDose(centre.caregiver, dose)),
      record('daily-care', { kind: 'drink', detail: 'water', volume_ml: 50 }),
    ]),
  );

  const byId = ({ orders }) => sortBy(orders, ['id']);
  const orders = byId(await read('/mar/chart'));
  expect(orders.flatMap(({ records }) => records)).toHaveLength(12);
  await expect
    .poll(() => byId(afterNews(socket, chart, 'chart', mergeChart)))
    .toEqual(orders);
  await expect
    .poll(() => afterNews(socket, care, 'daily_care', mergeCare).charts)
    .toEqual((await read('/daily-care')).charts);
  expect(changesTo(socket, 'dailyCare')).toEqual([]);
});

test('a phone that missed a frame can tell', async () => {
  const socket = await follower();
  const chart = await read('/mar/chart');
  for (const count of [1, 2]) {
    server.clock.set(`2027-03-01 07:0${count}`);
    await addOrder(centre.nurse, resident, { drug: `Tonic ${count}` });
    await expect.poll(() => socket.received('news')).toHaveLength(count);
  }
  expect(
    socket.received('news').map(news => leadsInto(chart, news.chart)),
  ).toEqual([true, false]);
});

test('a frame that arrives behind a later reply does not undo a dose', async () => {
  const socket = await follower();
  await addOrder(centre.nurse, resident);
  await expect.poll(() => socket.received('news')).toHaveLength(1);
  const [{ chart: late }] = socket.received('news');
  server.clock.set('2027-03-01 08:10');
  const [dose] = await marOf(centre.nurse, resident);
  await ok(recordDose(centre.nurse, dose));
  // Any open write on the same PostgreSQL holds the mark back.
  await expect
    .poll(async () => (await read('/mar/chart')).mark)
    .toBeGreaterThan(late.reply.mark);

  const held = await read('/mar/chart');
  const { orders } = heldAfter(held, late, mergeChart);
  expect(orders[0].records).toMatchObject([{ status: 'given' }]);

  const duringLongWrite = { ...held, mark: late.reply.mark };
  expect(heldAfter(duringLongWrite, late, mergeChart)).toBeUndefined();
});

test('a dose that is sent again during a read stays in that read', async () => {
  await addOrder(centre.nurse, resident);
  server.clock.set('2027-03-01 08:10');
  const { as_of: since, mark } = await read('/mar/chart');
  const [dose] = await marOf(centre.nurse, resident);
  const write = { id: randomUUID() };
  const send = () => ok(recordDose(centre.nurse, dose, write));
  const inCentre = work => server.asSystem(centre.id, work);

  await send();
  const begun = await inCentre(scope => catchUp(scope, { since, mark }));
  await send();
  await send();
  const chart = await inCentre(scope =>
    server.get(ChartsService).ofCentre(scope, begun),
  );
  expect(chart.toJSON()).toMatchObject({
    is_partial: true,
    orders: [{ records: [write] }],
  });
});

test('the news ends with a sign-in that has lapsed', async () => {
  const socket = await follower();
  server.clock.set('2027-04-01 07:00');
  await server.runJobs();
  await expect.poll(() => Promise.race([socket.closed, 'open'])).toBe(1012);
});

test('abnormal vitals come and go, and glucose follows', async () => {
  const other = await addResident(centre, { name: 'Lim Ah Moi' });
  await addOrder(centre.nurse, resident, {
    drug: 'Insulin glargine',
    dose: '10 units',
    route: 'subcutaneous',
    is_insulin: true,
  });
  await record('vitals', { temp_c: 39 }, other);
  const socket = await follower();
  const first = (await read('/home')).abnormal_vitals;
  const held = () => socket.received('news').reduce(abnormalVitalsAfter, first);

  for (const [minute, temp_c, count] of [
    [1, 39.2, 2],
    [2, 36.8, 1],
  ]) {
    server.clock.set(`2027-03-01 07:0${minute}`);
    await record('vitals', { temp_c, glucose_mmol: 5 + minute });
    const { abnormal_vitals } = await read('/home');
    expect(abnormal_vitals).toHaveLength(count);
    await expect.poll(held).toEqual(abnormal_vitals);
    expect(socket.received('news').at(-1).glucose).toMatchObject([
      { resident_id: resident.id, glucose_mmol: 5 + minute },
    ]);
  }
});

test('on a new day the phones are told to read again, and the news then resumes', async () => {
  const socket = await follower();
  server.clock.set('2027-03-02 07:00');
  await addOrder(centre.nurse, resident);
  await expect.poll(() => changesTo(socket, 'mar')).toHaveLength(1);
  expect(socket.received('news')).toEqual([]);

  const chart = await read('/mar/chart');
  await addOrder(centre.nurse, resident, { drug: 'Senna' });
  await expect
    .poll(() => afterNews(socket, chart, 'chart', mergeChart).orders)
    .toHaveLength(2);
});

test("only a centre's own members can follow it, and only while they are members", async () => {
  const outsider = await socketOf((await addCentre(server)).management);
  for (const data of [centre.id, [centre.id], null, 'all'])
    outsider.send('follow', data);
  const dismissed = await follower(centre.nurse);
  await ok(
    centre.management.patch(`/staff/${centre.nurse.id}`, {
      version: 1,
      active: false,
    }),
  );
  await dismissed.closed;
  const [plain, following] = [await socketOf(centre.admin), await follower()];

  await record('vitals', { temp_c: 39 });
  await expect.poll(() => following.received('news')).toHaveLength(1);
  await expect
    .poll(() => changesTo(plain, 'vitals'))
    .toEqual([{ centre_id: centre.id, topic: 'vitals', id: resident.id }]);
  outsider.send('ping');
  await expect.poll(() => outsider.received('pong')).toHaveLength(1);
  expect(outsider.received('following')).toEqual([]);
  for (const socket of [outsider, dismissed, plain])
    expect(socket.received('news')).toEqual([]);
});
