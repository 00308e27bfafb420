import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { addCentre, addResident, ok, startServer } from '../../test/index.ts';
import { addOrder, AS_NEEDED, marOf } from '../../test/medication.ts';
import { addEnquiry, addProduct, addTenEnquiries } from '../../test/office.ts';

const server = await startServer();
let centre;
beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
});

const report = (query = '?from=2027-03-01&to=2027-03-31') =>
  ok(centre.management.get(`/analytics${query}`));

test('a dose counts as on time, late or missed, and a refusal does not count', async () => {
  const resident = await addResident(centre);
  const { nurse } = centre;
  const times = ['08:00', '08:30', '09:00', '09:30', '10:00', '20:00'];
  await addOrder(nurse, resident, { times });
  const doses = await marOf(nurse, resident);
  const record = (time, status, reason?) =>
    ok(
      nurse.post(`/mar/${doses[times.indexOf(time)].id}/records`, {
        id: randomUUID(),
        status,
        reason,
      }),
    );

  server.clock.set('2027-03-01 10:00');
  await server.runJobs();
  await record('08:30', 'given', 'Was asleep');
  await record('09:00', 'refused', 'Sore eye');
  await record('09:30', 'given');
  await record('10:00', 'given');
  expect(await report('/doses')).toEqual({
    from: '2027-03-01',
    to: '2027-03-01',
    on_time: 2,
    off_time: 1,
    missed: 1,
    refused: 1,
    held: 0,
    on_time_rate: 50,
  });
});

test('60 minutes either way is on time, an amended dose counts once, and an as-needed one not at all', async () => {
  const resident = await addResident(centre);
  const { nurse } = centre;
  await addOrder(nurse, resident, {
    times: ['08:59', '09:00', '10:00', '11:00', '11:01'],
  });
  const asNeeded = await addOrder(nurse, resident, AS_NEEDED);
  const doses = await marOf(nurse, resident);
  const record = (path, fields = {}) =>
    ok(
      nurse.post(path, {
        id: randomUUID(),
        status: 'given',
        reason: 'As agreed',
        ...fields,
      }),
    );

  server.clock.set('2027-03-01 10:00');
  for (const { id } of doses) await record(`/mar/${id}/records`);
  await record(`/mar/${doses[2].id}/records`, { status: 'held', version: 1 });
  await record(`/medications/${asNeeded.id}/doses`);
  expect(await report('/doses')).toMatchObject({
    on_time: 2,
    off_time: 2,
    held: 1,
    missed: 0,
  });
});

test('doses are counted for the last year of a longer period', async () => {
  expect(await report('/doses?from=2020-01-01&to=2030-12-31')).toMatchObject({
    from: '2026-03-01',
    on_time_rate: null,
  });
});

test('three admitted of ten is 30%, with the lost and the open in the denominator', async () => {
  await addTenEnquiries(centre);
  expect(await report()).toMatchObject({
    conversion_rate: 30,
    enquiries: 10,
    admitted: 3,
    lost: 2,
    by_source: [
      { source: 'phone', enquiries: 2, conversion_rate: 0 },
      { source: 'whatsapp', enquiries: 6, conversion_rate: 16.7 },
      { source: 'referral', enquiries: 2, conversion_rate: 100 },
      { source: 'social_media', enquiries: 0, conversion_rate: null },
    ],
    funnel: [
      { stage: 'new', enquiries: 10 },
      { stage: 'follow_up', enquiries: 7 },
      { stage: 'visit', enquiries: 5 },
      { stage: 'admitted', enquiries: 3 },
    ],
    lost_reasons: [{ reason: null, enquiries: 2 }],
  });
});

test('with nothing at this centre there are no rates, and with no dates the period is this month', async () => {
  server.clock.set('2027-03-09 00:30');
  expect(await report('')).toMatchObject({
    from: '2027-03-01',
    to: '2027-03-09',
    conversion_rate: null,
    inventory_value: 0,
  });
});

test("an enquiry belongs to the centre's day on which it was created, whenever it is admitted", async () => {
  const made = [];
  for (const time of [
    '2027-02-28 23:59',
    '2027-03-01 00:00',
    '2027-03-31 23:59',
    '2027-04-01 00:00',
  ]) {
    server.clock.set(time);
    made.push(await addEnquiry(centre));
  }
  await ok(
    centre.admin.patch(`/enquiries/${made[1].id}`, {
      version: 1,
      stage: 'admitted',
    }),
  );
  expect(await report()).toMatchObject({ enquiries: 2, conversion_rate: 50 });
  const { by_month } = await report('?from=1900-01-01&to=2199-12-31');
  expect(by_month.slice(-4)).toMatchObject([
    { month: '2027-01-01', enquiries: 0, conversion_rate: null },
    { month: '2027-02-01', enquiries: 1 },
    { month: '2027-03-01', enquiries: 2, admitted: 1 },
    { month: '2027-04-01', enquiries: 1, admitted: 0 },
  ]);
});

test('inventory value is quantity times cost, in all and by category', async () => {
  await addProduct(centre, { qty: 3, unit_cost: 0.1 });
  await addProduct(centre, { qty: 7, unit_cost: 19.99 });
  await addProduct(centre, {
    qty: 2.5,
    unit_cost: 3.6,
    category: 'food_beverage',
  });
  expect(await report()).toMatchObject({
    inventory_value: 149.23,
    by_category: [
      { category: 'consumable', value: 140.23 },
      { category: 'drug', value: 0 },
      { category: 'equipment', value: 0 },
      { category: 'food_beverage', value: 9 },
    ],
  });
});

test('only management may ask, and only for a real period', async () => {
  const replies = [
    await centre.admin.get('/analytics/doses'),
    await centre.admin.get('/analytics'),
    await centre.management.get('/analytics?from=2027-03-02&to=2027-03-01'),
    await centre.management.get('/analytics?to=March'),
  ];
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 400, 400]);
});
