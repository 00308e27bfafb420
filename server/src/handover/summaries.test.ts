import { beforeEach, expect, test } from 'vitest';
import { addFall } from '../../test/incidents.ts';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';
import { addOrder } from '../../test/medication.ts';
import { recordDose } from '../../test/printouts.ts';

const server = await startServer();
const NIGHT = { day: '2027-03-01', shift: 'night', ward: 'Ward A' };
const MORNING = { ...NIGHT, day: '2027-03-02', shift: 'morning' };
let centre, nurse, tan;

beforeEach(async () => {
  server.clock.set('2027-03-01 12:00');
  centre = await addCentre(server);
  ({ nurse } = centre);
  tan = await addResident(centre);
});

const during = (time: string) => server.clock.set(`2027-03-02 ${time}`);
const read = key => ok(nurse.get(`/handover?${new URLSearchParams(key)}`));
const record = (what, body) =>
  ok(nurse.post(`/residents/${tan.id}/${what}`, body));

test('a meal that both shifts recorded counts in one of them', async () => {
  const breakfast = async (detail, volume_ml) => {
    await record('daily-care', { kind: 'meal', meal: 'breakfast', detail });
    await record('daily-care', { kind: 'drink', meal: 'breakfast', volume_ml });
  };
  during('06:50');
  await breakfast('nothing', 100);
  expect((await read(NIGHT)).items).toHaveLength(1);
  during('07:20');
  await breakfast('all', 200);

  const { items, care } = await read(NIGHT);
  expect([items, care]).toEqual([[], {}]);
  expect((await read(MORNING)).care[tan.id].fluids.in_ml).toBe(200);
});

test("a dose that is held ahead of its time is in the holder's handover", async () => {
  const order = await addOrder(nurse, tan, { times: ['12:00'] });
  during('06:30');
  await ok(recordDose(nurse, order, { status: 'held', reason: 'Fasting' }));
  expect((await read(NIGHT)).items).toMatchObject([
    { dose: { status: 'held' }, at: at('2027-03-02 12:00') },
  ]);
});

test("phones share a minute's build within their centre, until an incident is reported", async () => {
  const polled = async person =>
    (await ok(person.get('/handover/latest'))).handovers.flatMap(({ items }) =>
      items.map(({ type }) => type),
    );
  const lowOxygen = { spo2: 85, taken_at: at('2027-03-02 04:00') };
  during('07:10');
  expect(await polled(nurse)).toEqual([]);
  await record('vitals', lowOxygen);
  expect(await polled(centre.caregiver)).toEqual([]);
  expect((await read(NIGHT)).items).toHaveLength(1);

  during('07:11');
  expect(await polled(nurse)).toEqual(['vitals']);
  expect(await polled((await addCentre(server)).nurse)).toEqual([]);
  await addFall(nurse, tan, at('2027-03-02 05:00'));
  expect(await polled(nurse)).toEqual(['vitals', 'incident']);
});
