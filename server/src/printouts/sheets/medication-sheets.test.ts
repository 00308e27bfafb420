import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  ok,
  startServer,
} from '../../../test/index.ts';
import { addOrder, AS_NEEDED, orderFields } from '../../../test/medication.ts';
import { printed, recordDose } from '../../../test/printouts.ts';

const server = await startServer();
let centre, nurse, caregiver, resident;

beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  ({ nurse, caregiver } = centre);
  resident = await addResident(centre);
});

const print = (kind, request = { resident_id: resident.id }) =>
  printed(server, nurse, { kind, ...request });

const stop = (order, reason) =>
  ok(
    nurse.post(`/medications/${order.id}/stop`, {
      version: order.version,
      reason,
    }),
  );

const giveAsNeeded = (order, reason) =>
  ok(
    caregiver.post(`/medications/${order.id}/doses`, {
      id: randomUUID(),
      reason,
    }),
  );

/** What stands in the grid under a day's number, from top to bottom. */
function columnOf({ pieces }, day: number) {
  const find = (words: string) => pieces.find(({ str }) => str === words);
  const middle = ({ x, width }) => x + width / 2;
  const [top, bottom] = [find(String(day)), find('Initials')];
  return pieces
    .filter(
      piece =>
        piece.y < top.y - 10 &&
        piece.y > bottom.y &&
        Math.abs(middle(piece) - middle(top)) < 5,
    )
    .map(({ str }) => str)
    .join(' ');
}

test('the MAR puts each outcome under its day, and explains it in the notes', async () => {
  const namesake = await addMember(
    server,
    centre.id,
    'caregiver',
    'Salmah binti Ahmad',
  );
  const order = await addOrder(nurse, resident);
  server.clock.set('2027-03-01 08:05');
  await ok(recordDose(caregiver, order));
  server.clock.set('2027-03-02 08:06');
  await ok(
    recordDose(namesake, order, { status: 'refused', reason: 'Spat it out' }),
  );
  server.clock.set('2027-03-04 08:07');
  await ok(recordDose(caregiver, order));
  expect((await recordDose(nurse, order)).status).toBe(409);
  server.clock.set('2027-03-05 08:08');
  await ok(recordDose(caregiver, order));
  await ok(
    recordDose(nurse, order, {
      version: 1,
      status: 'held',
      reason: 'Wrong resident',
    }),
  );
  server.clock.set('2027-03-05 20:00');
  await ok(
    nurse.post(`/residents/${resident.id}/away`, { reason: 'hospital' }),
  );
  server.clock.set('2027-03-06 12:00');

  const { pages, text } = await print('mar_chart');
  expect([1, 2, 3, 4, 5, 6, 7].map(day => columnOf(pages[0], day))).toEqual([
    'SA2 08:05',
    'R SA [1]',
    'M',
    'SA2 08:07 KR 08:07 [2]',
    'H KR [3]',
    'A',
    '',
  ]);
  for (const words of [
    'Allergies Not recorded',
    'SA = Salmah binti Ahmad SA2 = Siti Aminah',
    'Refused · Reason: Spat it out',
    'Possible double dose',
    'Conflicting report: Given 08:07 Kavitha Raman',
    'Given 08:08 Siti Aminah',
    'Amended: Held · Reason: Wrong resident',
    '5 Mar 2027, 20:00 Hospital',
  ])
    expect(text).toContain(words);
});

test('a changed order keeps each dose beside what it was for, and as-needed doses are listed', async () => {
  const order = await addOrder(nurse, resident);
  const painkiller = await addOrder(nurse, resident, {
    ...AS_NEEDED,
    times: [],
  });
  server.clock.set('2027-03-01 08:05');
  await ok(recordDose(caregiver, order));
  const changed = await ok(
    nurse.put(`/medications/${order.id}`, { ...order, dose: '10 mg' }),
  );
  server.clock.set('2027-03-02 08:15');
  await ok(recordDose(nurse, order));
  const { id } = await giveAsNeeded(painkiller, 'Hip pain');
  await ok(
    caregiver.post(`/mar/${id}/effects`, {
      id: randomUUID(),
      status: 'helped',
    }),
  );
  await stop(changed, 'Swollen ankles');

  const { text } = await print('mar_chart');
  expect(text).toMatch(
    /Amlodipine 5 mg.*? SA 08:05 Amlodipine 10 mg.*? KR 08:15 Paracetamol/,
  );
  expect(text).toMatch(
    /As-needed doses .*Given 08:15 · Reason: Hip pain .*Helped/,
  );
  expect(text).toMatch(
    /Changed Amlodipine · 10 mg.* Stopped .*Reason: Swollen ankles Kavitha Raman/,
  );
});

test("a month's charts hold whoever was there then, and a dose reported after its order ended", async () => {
  const leaver = await addResident(centre, { name: 'Wong Siew Lan' });
  const order = await addOrder(nurse, resident, { ...AS_NEEDED, times: [] });
  server.clock.set('2027-03-31 22:00');
  await stop(order, 'No longer in pain');
  await ok(
    centre.admin.patch(`/residents/${leaver.id}`, {
      version: 1,
      status: 'inactive',
      left_reason: 'discharged',
    }),
  );
  server.clock.set('2027-04-01 02:00');
  await giveAsNeeded(order, 'Headache');
  await addResident(centre, { name: 'Newcomer', admitted_on: '2027-04-01' });

  const march = await print('mar_chart', { date: '2027-03-15' });
  expect(march.text).toContain('Wong Siew Lan');
  expect(march.text).not.toContain('Newcomer');
  const april = await print('mar_chart', {});
  expect(april.text).not.toContain('Wong Siew Lan');
  expect(april.text).toContain('Order stopped Given 02:00 · Reason: Headache');
});

test('the transfer sheet says when each medicine last went in, and at what dose', async () => {
  const daily = await addOrder(nurse, resident);
  const monthly = await addOrder(nurse, resident, {
    drug: 'Cyanocobalamin',
    every_days: 30,
  });
  const stopped = await addOrder(nurse, resident, { drug: 'Warfarin' });
  server.clock.set('2027-03-01 08:05');
  await ok(recordDose(nurse, monthly));
  await ok(
    nurse.put(`/medications/${monthly.id}`, { ...monthly, dose: '1 mg' }),
  );
  server.clock.set('2027-03-19 08:10');
  await ok(recordDose(caregiver, daily));
  await ok(nurse.put(`/medications/${daily.id}`, { ...daily, dose: '10 mg' }));
  await ok(recordDose(nurse, stopped, { status: 'held', reason: 'INR 5' }));
  await recordDose(caregiver, stopped);
  await stop(stopped, 'Bleeding');
  server.clock.set('2027-03-20 08:00');
  await ok(
    recordDose(caregiver, daily, { status: 'refused', reason: 'Nausea' }),
  );

  const { text } = await print('transfer_sheet');
  expect(text).toContain(
    'Amlodipine 10 mg · By mouth Every day at 08:00 19 Mar 2027, 08:10 5 mg Refused: 20 Mar 2027, 08:00 · Nausea',
  );
  expect(text).toContain('Every 30 days at 08:00 1 Mar 2027, 08:05 5 mg');
  expect(text).toMatch(
    /Stopped or finished .* Warfarin .* Bleeding 19 Mar 2027, 08:10 Records disagree/,
  );
});

test('every page of medicines on a transfer sheet names the allergies', async () => {
  const allergic = await addResident(centre, { allergies: 'Prawns' });
  for (let count = 1; count <= 25; count++)
    await addOrder(nurse, allergic, { dose: `${count} mg` });

  const { pages } = await print('transfer_sheet', { resident_id: allergic.id });
  expect(pages[1].text).toMatch(/Allergies: Prawns .*Amlodipine/);
});

test('the rounds follow the rooms, keep whoever is away, and leave no box for a recorded dose', async () => {
  const neighbour = await addResident(centre, {
    name: 'Wong Siew Lan',
    room: '9',
  });
  const order = await addOrder(nurse, resident, { times: ['08:00', '20:00'] });
  await addOrder(nurse, resident, { drug: 'Alendronate', weekdays: [3] });
  await addOrder(nurse, resident, { ...AS_NEEDED, times: [] });
  await addOrder(nurse, neighbour, { drug: 'Metformin' });
  await ok(
    nurse.post(`/residents/${neighbour.id}/away`, { reason: 'home_leave' }),
  );
  server.clock.set('2027-03-01 08:05');
  await ok(recordDose(caregiver, order));

  const { pages, text } = await print('rounds', {});
  expect(pages.map(page => page.text)).toEqual([
    expect.stringMatching(
      /^Morning round · Ward A .*Tuesday 2 March.*Wong Siew Lan .*only if they are back.*Metformin.*Tan Ah Kow.*08:00 Amlodipine/,
    ),
    expect.stringMatching(/^Night round .*20:00 Amlodipine/),
    expect.stringMatching(/^Give as needed .*Paracetamol.*at most 2/),
  ]);
  expect(text).not.toMatch(/Alendronate|Siti Aminah/);
  expect((await print('rounds', { date: '2027-03-01' })).text).toContain(
    'Given 08:05 · Siti Aminah',
  );
  expect(
    (await nurse.post('/printouts', { kind: 'rounds', date: '2027-02-28' }))
      .status,
  ).toBe(400);
});

test('the rounds show a report of giving that lost to a strike', async () => {
  const order = await addOrder(nurse, resident);
  server.clock.set('2027-03-01 08:05');
  await ok(recordDose(caregiver, order));
  const amendment = { version: 1, reason: 'Slip' };
  await ok(
    recordDose(nurse, order, { ...amendment, status: 'entered_in_error' }),
  );
  await recordDose(caregiver, order, amendment);

  expect((await print('rounds', { date: '2027-03-01' })).text).toContain(
    'Siti Aminah reports giving it at 08:05',
  );
});

test("today's rounds say when the order of an unrecorded dose has since been stopped or changed", async () => {
  const changed = await addOrder(nurse, resident);
  const stopped = await addOrder(nurse, resident, { drug: 'Warfarin' });
  server.clock.set('2027-03-01 09:30');
  await ok(
    nurse.put(
      `/medications/${changed.id}`,
      orderFields({ dose: '2.5 mg', instructions: 'BP first', version: 1 }),
    ),
  );
  await stop(stopped, 'Bleeding');

  const { text } = await print('rounds', { date: '2027-03-01' });
  expect(text).toMatch(
    /Amlodipine 5 mg .*Order changed: Amlodipine · 2.5 mg .*BP first.*Warfarin .*Order stopped/,
  );
  expect((await print('rounds', {})).text).not.toMatch(
    /Warfarin|Order changed/,
  );
});
