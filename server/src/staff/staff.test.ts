import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  ok,
  startServer,
} from '../../test/index.ts';
import { auditEvents } from '../audit/audit.tables.ts';
import { StaffService } from './staff.service.ts';

const server = await startServer();
const theirs = await addCentre(server, 'Pusat Jagaan Damai');
let ours;
beforeEach(async () => {
  ours = await addCentre(server);
});

const edit = (editor, { id }, changes, version = 1) =>
  editor.patch(`/staff/${id}`, { ...changes, version });
const statuses = replies => replies.map(({ status }) => status);

describe('staff', () => {
  test('everyone reads the list, and only the office sees addresses', async () => {
    const { items } = await ok(ours.caregiver.get('/staff'));
    expect(items).toHaveLength(4);
    expect(items[1]).toEqual({
      user_id: ours.nurse.id,
      full_name: 'Kavitha Raman',
      role: 'nurse',
      staff_no: '',
      joined_on: '2026-01-05',
      active: true,
      version: 1,
    });
    expect((await ok(ours.admin.get('/staff'))).items[1].email).toBe(
      ours.nurse.email,
    );
  });

  test('an edit is versioned and audited', async () => {
    const edited = await ok(
      edit(ours.admin, ours.caregiver, { role: 'nurse' }),
    );
    const stale = await edit(ours.admin, ours.caregiver, { staff_no: '9' });
    expect([stale.status, stale.body.current]).toEqual([409, edited]);
    const trail = await server.asSystem(ours.id, ({ db }) =>
      db
        .select()
        .from(auditEvents)
        .where(eq(auditEvents.subject_id, ours.caregiver.id)),
    );
    expect(trail).toMatchObject([
      {
        actor: ours.admin.id,
        detail: { before: { role: 'caregiver' }, after: { role: 'nurse' } },
      },
    ]);
    expect(
      (await edit(ours.management, theirs.nurse, { active: false })).status,
    ).toBe(404);
  });

  test.each([
    { full_name: ' ' },
    { full_name: null },
    { joined_on: '' },
    { joined_on: '2027-02-30' },
    { role: null },
    { active: null },
  ])('an edit of %j is refused', async changes => {
    expect((await edit(ours.admin, ours.nurse, changes)).status).toBe(400);
  });

  test('a staff number is unique within a centre, whatever its case', async () => {
    const replies = await Promise.all([
      edit(ours.admin, ours.nurse, { staff_no: 'sk-01' }),
      edit(ours.management, ours.caregiver, { staff_no: 'SK-01' }),
    ]);
    expect(statuses(replies).sort()).toEqual([200, 409]);
    await ok(edit(theirs.admin, theirs.nurse, { staff_no: 'SK-01' }));
  });

  test('only management grants, changes or ends a senior role', async () => {
    const otherAdmin = await addMember(server, ours.id, 'admin');
    const replies = [
      await edit(ours.admin, ours.nurse, { role: 'admin' }),
      await edit(ours.admin, ours.admin, { role: 'management' }),
      await edit(ours.admin, otherAdmin, { role: 'nurse' }),
      await edit(ours.admin, otherAdmin, { active: false }),
      await ours.admin.post('/staff', {
        full_name: 'A',
        email: 'a@example.com',
        role: 'admin',
        temporary_password: 'sementara',
      }),
    ];
    expect(statuses(replies)).toEqual([403, 403, 403, 403, 403]);
    await ok(edit(ours.management, otherAdmin, { active: false }));
    expect(
      (await edit(ours.admin, otherAdmin, { active: true }, 2)).status,
    ).toBe(403);
  });

  test('a name can be corrected, unless another centre shares it', async () => {
    await ok(edit(ours.admin, ours.nurse, { full_name: 'Kavitha a/p Raman' }));
    expect((await ok(ours.nurse.get('/me'))).full_name).toBe(
      'Kavitha a/p Raman',
    );
    await addMember(server, theirs.id, 'nurse', ours.nurse);
    expect(
      (await edit(ours.admin, ours.nurse, { full_name: 'X' }, 2)).status,
    ).toBe(403);
  });

  test('deactivation ends access and sockets at that centre only, and can be undone', async () => {
    const elsewhere = await addMember(server, theirs.id, 'nurse', ours.nurse);
    const socket = await ours.nurse.socket();
    const former = await ok(edit(ours.admin, ours.nurse, { active: false }));
    await socket.closed;
    expect(
      statuses([
        await ours.nurse.get('/residents'),
        await elsewhere.get('/residents'),
      ]),
    ).toEqual([403, 200]);
    expect((await ok(ours.admin.get('/staff'))).items).toContainEqual(former);
    await ok(edit(ours.admin, ours.nurse, { active: true }, 2));
    await ok(ours.nurse.get('/residents'));
  });

  test.each([{ active: false }, { role: 'admin' }])(
    'a centre keeps one manager through %j',
    async change => {
      const first = ours.management;
      expect((await edit(first, first, change)).body.code).toBe('last_manager');
      const managers = [first];
      for (let count = 0; count < 3; count++)
        managers.push(await addMember(server, ours.id, 'management'));
      const replies = await Promise.all(
        managers.flatMap(editor =>
          managers.map(target => edit(editor, target, change)),
        ),
      );
      expect(Math.max(...statuses(replies))).toBeLessThan(500);
      const staff = await server.asSystem(ours.id, scope =>
        server.get(StaffService).list(scope),
      );
      expect(
        staff.filter(({ role, active }) => active && role === 'management'),
      ).toHaveLength(1);
    },
  );
});

describe('centres', () => {
  const kedah = () => ({ id: randomUUID(), name: 'Padi Emas', state: 'KDH' });

  test('a manager adds one, once, and manages it', async () => {
    const centre = kedah();
    const added = await Promise.all(
      [1, 2, 3].map(() => ok(ours.management.post('/centres', centre))),
    );
    expect(added).toEqual(
      Array(3).fill({ ...added[0], ...centre, timezone: 'Asia/Kuala_Lumpur' }),
    );
    expect((await ok(ours.management.get('/me'))).memberships).toMatchObject([
      { centre_id: centre.id, role: 'management' },
      { centre_id: ours.id },
    ]);
    expect((await ours.admin.post('/centres', kedah())).status).toBe(403);
  });

  test("reusing another centre's id gives no way into it", async () => {
    const reply = await ours.management.post('/centres', {
      id: theirs.id,
      name: theirs.name,
      state: 'SGR',
    });
    expect(reply.body.code).toBe('id_reused');
    expect((await ok(ours.management.get('/me'))).memberships).toHaveLength(1);
  });

  test('only its manager edits a centre, and open apps are made to read it again', async () => {
    const rename = editor =>
      editor.patch(`/centres/${ours.id}`, { name: 'Seri Melur', version: 1 });
    const socket = await ours.nurse.socket();
    const replies = [
      await rename(ours.admin),
      await rename(theirs.management),
      await rename(ours.management),
      await rename(ours.management),
    ];
    expect(statuses(replies)).toEqual([403, 404, 200, 409]);
    await socket.closed;
    expect((await ok(ours.nurse.get('/me'))).memberships[0].centre_name).toBe(
      'Seri Melur',
    );
    expect(
      (
        await ours.management.patch(`/centres/${ours.id}`, {
          name: '',
          version: 2,
        })
      ).status,
    ).toBe(400);
  });

  test('its clock cannot move once it has residents', async () => {
    const moveTo = (timezone, version) =>
      ours.management.patch(`/centres/${ours.id}`, { timezone, version });
    await ok(moveTo('Asia/Bangkok', 1));
    await addResident(ours);
    const replies = [
      await moveTo('Asia/Kuching', 2),
      await moveTo('Mars/Olympus', 2),
      await moveTo('Asia/Jakarta', 2),
    ];
    expect(statuses(replies)).toEqual([400, 400, 200]);
  });
});
