import { expect, test } from 'vitest';
import { addCentre, addResident, ok, startServer } from '../../test/index.ts';
import { addEnquiry, addProduct, COSTS } from '../../test/office.ts';

const server = await startServer();
const centre = await addCentre(server);
const { caregiver, nurse, admin, management } = centre;

const resident = await addResident(centre);
await ok(caregiver.post('/attendance/clock-in', {}));
await ok(caregiver.post(`/residents/${resident.id}/vitals`, { spo2: 89 }));
await addProduct(centre, { qty: 2 });
await addEnquiry(centre);
for (const amount_myr of [40, 650]) {
  await ok(
    caregiver.post('/requests', {
      kind: 'claim',
      payload: { amount_myr, category: 'transport', date: '2027-02-26' },
    }),
  );
}

const homeOf = person => ok(person.get('/home'));

test('everyone sees abnormal vitals and low stock', async () => {
  for (const person of [caregiver, nurse, admin, management]) {
    expect(await homeOf(person)).toMatchObject({
      abnormal_vitals: [{ resident: { id: resident.id } }],
      low_stock: { count: 1 },
    });
  }
});

test("a caregiver's holds no office part and no cost", async () => {
  const home = await homeOf(caregiver);
  expect(Object.keys(home)).toEqual([
    'clock',
    'abnormal_vitals',
    'unread_messages',
    'low_stock',
  ]);
  expect(JSON.stringify(home)).not.toMatch(COSTS);
});

test('the office sees who is in, enquiries, and the approvals that each may decide', async () => {
  expect(await homeOf(admin)).toMatchObject({
    team: { present: 1 },
    enquiries: { new: 1 },
    approvals: { count: 1 },
  });
  expect((await homeOf(management)).approvals.count).toBe(2);
});
