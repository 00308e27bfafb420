import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  PDF,
  PNG,
  residentFields,
  startServer,
  upload,
} from '../../test/index.ts';
import { auditEvents } from '../audit/audit.tables.ts';
import { ResidentsService } from './residents.service.ts';
import { residents } from './residents.tables.ts';

const server = await startServer();
const [centre, other] = [
  await addCentre(server),
  await addCentre(server, 'Pusat Jagaan Damai'),
];
const { admin, caregiver, nurse, management } = centre;

const edit = (person, { id, version }, changes) =>
  person.patch(`/residents/${id}`, { version, ...changes });

describe('a create', () => {
  test('sent three times at once makes one resident', async () => {
    const body = residentFields({ id: randomUUID() });
    const [first, ...repeats] = await Promise.all(
      [1, 2, 3].map(() => ok(admin.post('/residents', body))),
    );
    expect(repeats).toEqual([first, first]);
  });

  test('whose id is reused with another body, author or centre is refused without the record', async () => {
    const body = residentFields({ id: randomUUID() });
    await ok(admin.post('/residents', body));
    for (const reply of [
      await admin.post('/residents', { ...body, room: '9' }),
      await management.post('/residents', body),
      await other.admin.post('/residents', body),
    ]) {
      expect([reply.status, Object.keys(reply.body)]).toEqual([
        409,
        ['code', 'message'],
      ]);
    }
  });

  test('with a number already in the centre points to its holder, however it is typed', async () => {
    const holder = await addResident(centre, { ic_no: '380912-02-5566' });
    const { status, body } = await admin.post(
      '/residents',
      residentFields({ ic_no: '380912025566' }),
    );
    expect([status, body.detail]).toEqual([409, { resident_id: holder.id }]);
    expect((await addResident(other, { ic_no: '380912025566' })).ic_no).toBe(
      '380912-02-5566',
    );
  });

  test('from an enquiry that is already admitted points to that resident', async () => {
    const enquiry = await ok(
      admin.post('/enquiries', {
        contact_name: 'Tan Li Hua',
        phone: '016-555 0178',
        source: 'phone',
      }),
    );
    const admitted = await addResident(centre, { enquiry_id: enquiry.id });
    expect(
      (
        await admin.post(
          '/residents',
          residentFields({ enquiry_id: enquiry.id }),
        )
      ).body,
    ).toEqual({
      code: 'already_admitted',
      message: 'Tan Ah Kow has already been admitted from this enquiry.',
      detail: { resident_id: admitted.id },
    });
  });

  test('needs a room in the house, and none for homecare', async () => {
    const unhoused = { ward: '', floor: '', room: '' };
    expect(
      Object.keys(
        (await admin.post('/residents', residentFields(unhoused))).body.fields,
      ).sort(),
    ).toEqual(['room', 'ward']);
    expect(
      await addResident(centre, {
        ...unhoused,
        status: 'homecare',
        address: '12 Jalan SS2/4',
      }),
    ).toMatchObject({ address: '12 Jalan SS2/4' });
  });

  test('refuses a birth date in the future', async () => {
    expect(
      (await admin.post('/residents', residentFields({ dob: '2027-03-02' })))
        .body.fields,
    ).toEqual({ dob: 'This cannot be in the future.' });
  });
});

describe('an edit', () => {
  test("on a stale version loses to the server's record", async () => {
    const resident = await addResident(centre);
    const replies = await Promise.all(
      ['201', '202'].map(room => edit(admin, resident, { room })),
    );
    const [winner, loser] = replies.sort(
      (one, another) => one.status - another.status,
    );
    expect([winner.status, loser.status, loser.body.current]).toEqual([
      200,
      409,
      winner.body,
    ]);
  });

  test('leaves the other fields alone, and is audited', async () => {
    const resident = await addResident(centre, { allergies: 'Penicillin' });
    expect(await ok(edit(admin, resident, { room: '7' }))).toEqual({
      ...resident,
      room: '7',
      version: 2,
    });
    const events = await server.asSystem(centre.id, ({ db }) =>
      db
        .select()
        .from(auditEvents)
        .where(eq(auditEvents.subject_id, resident.id)),
    );
    expect(
      events.find(({ action }) => action === 'resident.edit'),
    ).toMatchObject({
      actor: admin.id,
      detail: { before: { room: '101' }, after: { room: '7' } },
    });
  });

  test('by a nurse reaches the clinical fields only', async () => {
    const resident = await addResident(centre);
    expect((await edit(nurse, resident, { room: '7' })).status).toBe(403);
    expect((await edit(admin, resident, { spo2_scale: 2 })).status).toBe(403);
    expect(
      await ok(edit(nurse, resident, { allergies: 'Aspirin', spo2_scale: 2 })),
    ).toMatchObject({ allergies: 'Aspirin', spo2_scale: 2 });
  });

  test('records diagnoses and resuscitation wishes, and can take a wish back', async () => {
    const details = {
      diagnoses: 'Dementia',
      resuscitation: 'do_not_attempt',
      resuscitation_note: 'Dr Lim, with the family',
    };
    const resident = await addResident(centre);
    expect((await edit(caregiver, resident, details)).status).toBe(403);
    const recorded = await ok(edit(nurse, resident, details));
    const moved = await ok(edit(admin, recorded, { room: '8' }));
    expect(moved).toMatchObject(details);
    expect(
      (await ok(edit(nurse, moved, { resuscitation: null }))).resuscitation,
    ).toBeNull();
  });

  test('tells listeners of changed allergies only, cleared ones too', async () => {
    const heard = [];
    server
      .get(ResidentsService)
      .onAllergiesChanged(async (_scope, { allergies }) =>
        heard.push(allergies),
      );
    let resident = await addResident(centre);
    for (const changes of [
      { allergies: 'Sulfa' },
      { allergies: 'Sulfa', room: '9' },
      { allergies: '' },
    ])
      resident = await ok(edit(admin, resident, changes));
    expect(heard).toEqual(['Sulfa', '']);
  });

  test('deactivates with a reason and a time, and readmits', async () => {
    const leaving = {
      status: 'inactive',
      left_reason: 'discharged',
      left_at: at('2027-02-28 15:00'),
    };
    const inactive = await ok(edit(admin, await addResident(centre), leaving));
    expect(inactive).toMatchObject(leaving);
    expect(await ok(edit(admin, inactive, { status: 'active' }))).toMatchObject(
      { status: 'active', left_reason: null, left_at: null },
    );
  });
});

test('a ward keeps one spelling, which its only resident can correct', async () => {
  const first = await addResident(centre, { ward: 'wad melur', floor: 'G' });
  await ok(edit(admin, first, { ward: 'Wad Melur' }));
  expect(
    await addResident(centre, { ward: 'WAD  melur', floor: 'g' }),
  ).toMatchObject({ ward: 'Wad Melur', floor: 'G' });
});

describe('a photo', () => {
  const setPhoto = async (resident, content, uploader = nurse) =>
    edit(nurse, resident, {
      photo_id: (await ok(upload(uploader, content))).id,
    });

  test('is read by the centre, replaced and removed', async () => {
    const first = await ok(setPhoto(await addResident(centre), PNG));
    const second = await ok(setPhoto(first, PNG));
    const path = `/residents/${first.id}/photo`;
    expect(await ok(caregiver.get(path))).toEqual({
      id: second.photo_id,
      uri: `data:image/png;base64,${PNG.toString('base64')}`,
    });
    expect((await other.nurse.get(path)).status).toBe(404);
    await ok(edit(nurse, second, { photo_id: null }));
    expect((await caregiver.get(path)).status).toBe(404);
  });

  test.each([
    [PDF, nurse, 'This must be a photo.'],
    [
      Buffer.concat([PNG], 500 * 1024 + 1),
      nurse,
      'Use a photo of 500 KB or less.',
    ],
    [PNG, admin, 'This file is no longer available. Choose it again.'],
  ])(
    "is a small image of the editor's own: %#",
    async (content, uploader, reason) => {
      const { body } = await setPhoto(
        await addResident(centre),
        content,
        uploader,
      );
      expect(body.fields).toEqual({ photo_id: reason });
    },
  );
});

test("another centre's resident is absent", async () => {
  const stranger = await addResident(other);
  expect([
    (await admin.get(`/residents/${stranger.id}`)).status,
    (await edit(admin, stranger, { room: '1' })).status,
  ]).toEqual([404, 404]);
});

test('the list filters by ward, floor and status', async () => {
  const place = { ward: 'Melur', floor: '3' };
  const { id } = await addResident(centre, place);
  await addResident(centre, { ...place, floor: '2' });
  await addResident(centre, { ...place, ward: 'Mawar' });
  await addResident(centre, { ...place, status: 'inactive' });
  const { items } = await ok(
    caregiver.get('/residents?ward=Melur&floor=3&status=active'),
  );
  expect(items).toMatchObject([{ id }]);
});

test('a long list comes in pages that miss nobody, namesakes included', async () => {
  const large = await addCentre(server, 'Large home');
  const rows = Array.from({ length: 520 }, () => ({
    ...residentFields(),
    centre_id: large.id,
  }));
  await server.asSystem(large.id, ({ db }) =>
    db.insert(residents).values(rows),
  );
  const first = await ok(large.nurse.get('/residents'));
  const second = await ok(large.nurse.get(`/residents?cursor=${first.next}`));
  expect([
    new Set([...first.items, ...second.items].map(({ id }) => id)).size,
    second.next,
  ]).toEqual([520, null]);
});
