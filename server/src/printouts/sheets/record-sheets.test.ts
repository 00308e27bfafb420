import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  PNG,
  startServer,
} from '../../../test/index.ts';
import { addOrder } from '../../../test/medication.ts';
import { printed, recordDose } from '../../../test/printouts.ts';

const server = await startServer();
let centre, nurse, caregiver, resident;

beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  ({ nurse, caregiver } = centre);
  resident = await addResident(centre, {
    emergency_contact: 'Mei (daughter) 012-345 6789',
  });
});

const print = (kind, request = { resident_id: resident.id }) =>
  printed(server, nurse, { kind, ...request });

const add = (path: string, body) =>
  ok(nurse.post(`/residents/${resident.id}/${path}`, body));

const edit = (changes, { id, version } = resident) =>
  ok(centre.admin.patch(`/residents/${id}`, { version, ...changes }));

const reportFall = (description: string) =>
  ok(
    caregiver.post('/incidents', {
      kind: 'fall',
      resident_id: resident.id,
      occurred_at: server.clock.now(),
      place: 'bathroom',
      harm: 'minor',
      description,
      action_note: 'Ice pack',
    }),
  );

function expectAll(text: string, ...passages: string[]) {
  for (const words of passages) expect(text).toContain(words);
}

test('the transfer sheet says what is not recorded, and leaves out what was struck or is old', async () => {
  expectAll(
    (await print('transfer_sheet')).text,
    'Allergies Not recorded Resuscitation wishes Not recorded',
    'Diagnoses Not recorded',
    'Latest vitals Not recorded',
  );

  await reportFall('Tripped in March');
  server.clock.set('2027-04-10 09:00');
  await edit({
    allergies: 'Penicillin',
    diagnoses: 'Dementia',
    resuscitation: 'do_not_attempt',
  });
  await reportFall('Slipped by the sink');
  const taken_at = server.clock.now();
  await add('vitals', { spo2: 89, taken_at });
  const wrong = await add('vitals', { pulse: 199, taken_at });
  await ok(
    nurse.post(`/vitals/${wrong.id}/strike`, {
      version: 1,
      reason: 'Wrong resident',
    }),
  );
  await add('daily-care', { kind: 'weight', weight_kg: 54.2 });

  const { text } = await print('transfer_sheet');
  expectAll(
    text,
    'Allergies Penicillin',
    'Do not resuscitate',
    'Dementia',
    '012-345 6789',
    'SpO2 89% (Low)',
    '54.2 kg',
    'Slipped by the sink',
  );
  expect(text).not.toMatch(/Pulse 199|Tripped in March/);
});

test('the transfer sheet has what followed a fall, a fluid limit and the last intake', async () => {
  const { id } = await reportFall('Slipped by the sink');
  await ok(nurse.post(`/incidents/${id}/follow-ups`, { body: 'Now drowsy' }));
  await ok(
    nurse.put(`/residents/${resident.id}/care-targets`, {
      version: 0,
      fluid_limit_ml: 900,
    }),
  );
  await add('daily-care', { kind: 'bowels', detail: 'type_4' });
  server.clock.set('2027-03-05 18:30');
  await add('daily-care', { kind: 'meal', meal: 'dinner', detail: 'half' });
  server.clock.set('2027-03-06 07:00');
  const { text } = await print('transfer_sheet');
  expectAll(text, '07:00: Now drowsy', 'Daily fluid limit: 900 mL');
  expect(text).toMatch(/18:30 Dinner · Ate half 1 Mar 2027\D+07:00 Bowels/);
});

test('the whole record says which of two records of a meal counts, and that output went unmeasured', async () => {
  for (const volume_ml of [100, 250]) {
    await add('daily-care', { kind: 'drink', meal: 'breakfast', volume_ml });
    server.clock.advance(5);
  }
  await add('daily-care', { kind: 'output', detail: 'wet_pad' });
  expectAll(
    (await print('whole_record')).text,
    'Fluids in 250 mL, out 0 mL Output not measured: 1',
    '100 mL Recorded again later',
  );
});

test('the register lists former residents only when asked', async () => {
  const leaver = await addResident(centre, { name: 'Wong Siew Lan' });
  await edit({ status: 'inactive', left_reason: 'deceased' }, leaver);
  await addResident(centre, {
    name: 'Zainab Omar',
    status: 'homecare',
    address: '12 Jalan Mawar',
  });

  const { text } = await print('register', {});
  expect(text).toMatch(
    /2 residents .*Tan Ah Kow.* Homecare clients .*Zainab Omar .*12 Jalan Mawar/,
  );
  expect(text).not.toContain('Wong Siew Lan');
  expect((await print('register', { with_former: true })).text).toMatch(
    /Former residents .*Wong Siew Lan .*Deceased/,
  );
});

test('an incident report shows its photos, says when one is damaged, and keeps its history', async () => {
  const incident = await reportFall('Found on the floor');
  const post = (path, body) =>
    ok(
      nurse.post(`/incidents/${incident.id}/${path}`, {
        ...body,
        id: randomUUID(),
      }),
    );
  for (const photo of [
    await sharp(PNG).webp().toBuffer(),
    PNG,
    PNG.subarray(0, 45),
  ])
    await post('photos', { attachment: photo.toString('base64') });
  await post('amend', {
    ...incident,
    description: 'Slid off the chair',
    reason: 'Seen on camera',
  });
  await post('follow-ups', {
    body: 'No swelling',
    told: [{ party: 'family', name: 'Mei', at: server.clock.now() }],
  });
  await post('sign-off', { version: 2, body: 'Mat ordered' });

  const { text, file } = await print('incident', { incident_id: incident.id });
  expect(file.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(2);
  expectAll(
    text,
    resident.ic_no,
    'Status Signed off',
    'Slid off the chair',
    'Family · Mei',
    'No swelling',
    'Mat ordered',
    'Reason: Seen on camera',
    'Found on the floor',
    'This photo could not be read.',
  );
});

test('the whole record holds every area, past the first page of each list, with what was changed', async () => {
  await edit({ allergies: 'Prawns' });
  const longest = range(1600)
    .map(n => `w${n}`)
    .join(' ');
  await add('notes', { type: 'doctor', body: longest });
  const notes = [];
  for (const n of range(32))
    notes.push(await add('notes', { type: 'clinical', body: `Entry ${n}.` }));
  await ok(
    nurse.post(`/notes/${notes[0].id}/amend`, {
      version: 1,
      type: 'clinical',
      body: 'Slept well',
      reason: 'Wrong night',
    }),
  );
  await ok(
    nurse.post(`/notes/${notes[1].id}/strike`, {
      version: 1,
      reason: 'Wrong resident',
    }),
  );
  await add('vitals', { pulse: 72, taken_at: server.clock.now() });
  await add('daily-care', { kind: 'drink', detail: 'water', volume_ml: 200 });
  const plan = await add('care-plans', {
    goal: 'Walk with a frame',
    review_date: '2027-04-01',
    tasks: [
      { title: 'Order the frame' },
      { title: 'Walk to lunch', repeat: { pattern: 'daily' } },
    ],
  });
  for (const { id } of plan.tasks)
    await ok(
      caregiver.post(`/care-tasks/${id}/ticks`, {
        id: randomUUID(),
        done: true,
      }),
    );
  await ok(nurse.patch(`/care-plans/${plan.id}`, { version: 1, tasks: [] }));
  const order = await addOrder(nurse, resident, {
    drug: 'Morphine',
    stock_unit: 'tablet',
    dose_quantity: 1,
    opening_quantity: 20,
  });
  server.clock.set('2027-03-01 08:05');
  await ok(recordDose(nurse, order));
  await reportFall('Slipped by the sink');
  await add('away', { reason: 'hospital', note: 'Hospital Ampang' });
  server.clock.set('2027-04-02 09:00');

  const { text } = await print('whole_record');
  expect(text.match(/\bw\d+\b/g).join(' ')).toBe(longest);
  expectAll(
    text,
    ...range(32).map(n => `Entry ${n}.`),
    'Allergies: Prawns Before this change: Not recorded',
    'Reason: Wrong night Before this change: Entry 0.',
    'Entry 1. Entered in error · Kavitha Raman',
    'Pulse 72/min',
    'Water · 200 mL',
    'Order the frame Removed from the plan Done · Siti Aminah',
    'Walk to lunch Every day Removed from the plan 1 Mar 2027 Done',
    'Awaiting witness 1 tablet 19 tablets',
    'Slipped by the sink',
    'Hospital Ampang',
    'Medication administration record · March 2027',
    'Medication administration record · April 2027',
  );
});
