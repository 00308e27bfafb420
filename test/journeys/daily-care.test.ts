import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { PHONE, startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);
let centre;
let resident;

beforeEach(async () => {
  server.clock.set('2027-03-10 12:30');
  centre = await addCentre(server);
  resident = await addResident(centre);
});

const path = list => `/residents/${resident.id}/${list}`;
const record = fields => ok(centre.nurse.post(path('daily-care'), fields));
const stored = async () =>
  (await ok(centre.nurse.get(path('daily-care')))).items;

test('offline, a carer sees the turn that is due, records in three taps, and takes back a slip', async () => {
  server.clock.set('2027-03-10 09:00');
  await ok(
    centre.nurse.put(path('care-targets'), {
      version: 0,
      turn_every_hours: 2,
      fluid_limit_ml: 1000,
    }),
  );
  await record({ kind: 'drink', volume_ml: 900 });
  server.clock.set('2027-03-10 12:30');
  const carer = await browser.signedInAs(centre.caregiver);
  await carer.sees('Turns due (1)');
  await carer.setOffline(true);
  await carer.openTab('Residents');
  await carer.tap(/Tan Ah Kow.*Assisted/);
  await carer.control('tab', 'Incidents').waitFor();
  await carer.settle();
  const lastTab = await carer.control('tab', 'Incidents').boundingBox();
  expect(lastTab.x + lastTab.width).toBeLessThanOrEqual(PHONE.width);

  await carer.tap('Daily care', 'tab');
  await carer.tap(/^Turn Overdue/);
  await carer.tap('Left side');
  await carer.sees(/Next at 14:3/);

  await carer.tap('Drink 900 mL today');
  await carer.tap('200 mL');
  await carer.sees('Over the fluid limit: 1100 mL');
  await carer.tap('Undo Drink · Water · 200 mL');
  await carer.sees('900 mL today');

  await carer.setOffline(false);
  await expect
    .poll(stored)
    .toMatchObject([
      { volume_ml: 200, struck: true },
      { detail: 'left' },
      { volume_ml: 900 },
    ]);
});

test("a ward's lunch leaves out who is away, shows a colleague's record, and counts once", async () => {
  const away = await addResident(centre, { name: 'Lee Siew Mooi' });
  await ok(
    centre.nurse.post(`/residents/${away.id}/away`, { reason: 'hospital' }),
  );
  const carer = await browser.signedInAs(centre.caregiver, 'daily-care');
  await carer.sees('0 of 1 recorded');
  await record({
    kind: 'drink',
    meal: 'lunch',
    volume_ml: 100,
    acted_at: at('2027-03-10 12:20'),
  });
  await carer.sees('12:20 · Kavitha Raman');

  await carer.control('radio', 'Ate half').click({ clickCount: 3 });
  await carer.sees('1 of 1 recorded');
  await carer.tap('200 mL', 'radio');
  await carer.tap('Record mine instead');
  await expect.poll(stored).toHaveLength(3);

  await carer.goTo(`residents/${resident.id}?tab=care`);
  await carer.sees('200 mL today');
  await carer.sees('Recorded again later');
});

test('a weight is never saved unmeasured, a loss is pointed out, and an amendment clears it', async () => {
  await record({
    kind: 'weight',
    weight_kg: 40,
    occurred_at: at('2027-02-08 09:00'),
  });
  const carer = await browser.signedInAs(
    centre.caregiver,
    `residents/${resident.id}?tab=care`,
  );
  await carer.tap(/^Weight 40 kg/);
  await carer.tap('39.3');
  await carer.tap('Undo Weight · 39.3 kg');

  await carer.tap(/^Weight 40 kg/);
  await carer.tap('Other weight, time or remark');
  await carer.tap('Save');
  await carer.sees('Fill this in.');
  await carer.type('Weight on the scale', '38');
  await carer.tap('Save');
  await carer.sees('Weight down 5%');

  await carer.tap(/^Weight · 38 kg/);
  await carer.tap('Amend');
  await carer.type('Weight on the scale', '39,8');
  await carer.type('When: time', '0915');
  await carer.type('Reason for the change', 'Misread');
  await carer.tap('Save');
  await carer.sees('39.8 kg · Today');
  await expect
    .poll(async () => (await stored()).filter(({ struck }) => !struck))
    .toMatchObject([
      { weight_kg: 39.8, occurred_at: at('2027-03-10 09:15') },
      { weight_kg: 40 },
    ]);
});

test('a daily task is due again the next day, and its history is readable', async () => {
  const nurse = await browser.signedInAs(
    centre.nurse,
    `residents/${resident.id}?tab=plan`,
  );
  await nurse.tap('Add goal');
  await nurse.type('Goal', 'Keep skin whole');
  await nurse.type('Task 1', 'Check heels');
  await nurse.tap('Every day', 'radio');
  await nurse.tap('Save');
  await nurse.tap(/^Check heels/, 'checkbox');
  await nurse.sees('100%');
  await nurse.seesNo('Pending sync');

  server.clock.set('2027-03-12 08:00');
  await nurse.reload();
  await nurse.sees('Every day · Due today');
  await nurse.tap('History of Check heels');
  await nurse.sees('Days done: 1 of 3');
  await nurse.tap('Yesterday', 'checkbox');
  await nurse.sees('Days done: 2 of 3');
});

test("yesterday's lunch does not pass for today's", async () => {
  await record({ kind: 'meal', meal: 'lunch', detail: 'all' });
  server.clock.set('2027-03-11 00:10');
  const carer = await browser.signedInAs(
    centre.caregiver,
    `residents/${resident.id}?tab=care`,
  );
  const tile = carer.control('button', /^Meal.*Lunch/);
  expect(await tile.textContent()).toContain('Yesterday');
});
