import { DEFAULT_PRESETS } from '@santun/domain/roster';
import { expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { addOrder } from '../../server/test/medication.ts';
import { addEnquiry, addProduct } from '../../server/test/office.ts';
import { PHONE, startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

test('each tile and row counts what its list holds, and leads there', async () => {
  const centre = await addCentre(server);
  const { caregiver, nurse } = centre;
  await addOrder(nurse, await addResident(centre));
  await addProduct(centre, { name: 'Nitrile gloves', qty: 2 });
  await addProduct(centre);
  await addEnquiry(centre, { next_follow_up: '2027-02-28' });
  await addEnquiry(centre, { contact_name: 'Vijay Rajan' });
  await ok(caregiver.post('/attendance/clock-in', {}));
  await ok(
    caregiver.post('/requests', {
      kind: 'claim',
      payload: { amount_myr: 40, category: 'transport', date: '2027-02-26' },
    }),
  );

  const manager = await browser.signedInAs(centre.management);
  for (const [tile, path, listed] of [
    ['1 Residents in care', 'residents', 'Tan Ah Kow'],
    ['0 Unread messages', 'messages', 'General'],
    ['1 Low stock', 'inventory?show=low', '1 product'],
    ['1 Requests to decide', 'approvals', 'Transport claim'],
    ['1 Staff clocked in', 'attendance', 'In now (1)'],
    ['2 Open enquiries', 'enquiries', 'Vijay Rajan'],
    ['1 overdue follow-up', 'enquiries?show=overdue', 'Overdue: 28 Feb'],
    [/^Morning round/, 'rounds', 'Amlodipine'],
    ['Analytics', 'analytics', 'Conversion rate'],
  ]) {
    await manager.tap(tile);
    await expect.poll(() => manager.page.url()).toContain(`/app/${path}`);
    await manager.sees(listed);
    await manager.page.goBack();
  }
});

test('a long list of abnormal vitals starts with the sickest, and unfolds', async () => {
  const centre = await addCentre(server);
  const mild = { glucose_mmol: 16 };
  for (const [index, measures] of [
    { spo2: 85, pulse: 135 },
    ...Array(5).fill(mild),
  ].entries()) {
    const { id } = await addResident(centre, { name: `Resident ${index}` });
    server.clock.advance(1);
    await ok(centre.nurse.post(`/residents/${id}/vitals`, measures));
  }

  const caregiver = await browser.signedInAs(centre.caregiver);
  await caregiver.sees('Abnormal vitals (6)');
  await caregiver.sees('Resident 0');
  await caregiver.seesNo('Resident 1');
  await caregiver.tap('View all: Abnormal vitals');
  await caregiver.tap(/^Resident 1/);
  await caregiver.sees('Readings');
});

test("a nurse's first screenful has the round and who is unwell, and + starts from her own ward", async () => {
  const centre = await addCentre(server);
  const tan = await addResident(centre);
  await addResident(centre, { name: 'Zaharah binti Omar', ward: 'Ward B' });
  await addOrder(centre.nurse, tan, { times: ['08:45'] });
  await ok(centre.nurse.post(`/residents/${tan.id}/vitals`, { spo2: 85 }));
  await ok(
    centre.admin.post('/shifts', {
      ...DEFAULT_PRESETS.morning,
      user_id: centre.nurse.id,
      kind: 'morning',
      day: '2027-03-01',
      ward: 'Ward B',
    }),
  );
  await ok(centre.admin.post('/roster/publish', { week: '2027-03-01' }));

  const nurse = await browser.signedInAs(centre.nurse);
  await nurse.settle();
  for (const words of ['Abnormal vitals (1)', 'Morning round']) {
    const { y } = await nurse.text(words).first().boundingBox();
    expect(y).toBeLessThan(PHONE.height - 100);
  }
  await nurse.tap('Record vitals');
  await nurse.sees('Zaharah binti Omar');
  expect(
    await nurse.text(/^(Tan Ah Kow|Zaharah binti Omar)$/).allTextContents(),
  ).toEqual(['Zaharah binti Omar', tan.name]);

  await nurse.tap('Back');
  await nurse.tap('Quick actions');
  await nurse.tap('Handover');
  await nurse.sees('Ward B · 21:00–07:00');
});
