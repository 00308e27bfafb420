import { randomBytes, randomUUID } from 'node:crypto';
import { MOST_PHOTOS } from '@santun/domain/incidents';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { addFall, fallFields } from '../../test/incidents.ts';
import {
  addCentre,
  addResident,
  at,
  ok,
  PDF,
  PNG,
  startServer,
} from '../../test/index.ts';
import { alertsAbout } from '../../test/medication.ts';

const server = await startServer();
const centre = await addCentre(server);
const elsewhere = await addCentre(server, 'Rumah Lain');
const { caregiver, nurse, admin, management } = centre;
const FELL_AT = at('2027-03-01 07:40');
let resident;

beforeEach(async () => {
  server.clock.set('2027-03-01 08:00');
  resident = await addResident(centre);
});

const report = (fields = {}, person = caregiver) =>
  addFall(person, resident, FELL_AT, fields);
const amend = (person, { id, version }, fields = {}) =>
  person.post(`/incidents/${id}/amend`, {
    ...fallFields(resident, FELL_AT, { description: `Version ${version}` }),
    ...fields,
    version,
    reason: 'Looked again',
  });
const signOff = (person, { id, version }) =>
  person.post(`/incidents/${id}/sign-off`, { version, body: 'Mat ordered' });
const idsIn = async state =>
  (
    await ok(admin.get(`/incidents?resident_id=${resident.id}&state=${state}`))
  ).items.map(({ id }) => id);

describe('reporting', () => {
  test('every role can report, and the nurses are alerted once for each', async () => {
    for (const person of [caregiver, nurse, admin, management]) {
      const id = randomUUID();
      expect(await report({ id }, person)).toEqual(
        await report({ id }, person),
      );
      expect(await alertsAbout(nurse, id)).toMatchObject([
        { kind: 'incident_reported', link: `incidents/${id}` },
      ]);
    }
  });

  test('the reporter learns which nurse has it', async () => {
    const { id } = await report();
    const [alert] = await alertsAbout(nurse, id);
    await ok(nurse.post(`/alerts/${alert.id}/acknowledge`, {}));
    expect(await ok(caregiver.get(`/alerts/records/${id}`))).toMatchObject({
      alert: { acknowledged_by_name: nurse.full_name },
    });
  });

  test('only an "other" can be about no resident', async () => {
    const aboutNobody = {
      resident_id: undefined,
      circumstances: [],
      description: 'Leak',
    };
    const other = await report({ ...aboutNobody, kind: 'other' });
    expect(other.resident_id).toBeNull();
    const fall = await caregiver.post('/incidents', fallFields(null, FELL_AT));
    expect(fall.body.fields).toEqual({ resident_id: 'Choose the resident.' });
    expect((await amend(nurse, other)).body.fields).toHaveProperty('kind');
  });

  test.each([
    ['description', { circumstances: [] }],
    ['action_note', { actions: [], action_note: ' ' }],
    ['circumstances', { circumstances: ['wrong_dose'] }],
    ['occurred_at', { occurred_at: at('2027-03-01 09:00') }],
    ['told[0].at', { told: [{ party: 'family', at: at('2027-03-02 08:00') }] }],
    ['kind', { kind: 'constructor' }],
  ])('a faulty %s is refused by name', async (field, fields) => {
    const { status, body } = await caregiver.post(
      '/incidents',
      fallFields(resident, FELL_AT, fields),
    );
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test('the list is newest first, in pages', async () => {
    for (const minute of range(10, 41))
      await report({ occurred_at: at(`2027-03-01 06:${minute}`) });
    const path = `/incidents?resident_id=${resident.id}`;
    const { items, next } = await ok(admin.get(path));
    expect(items[0].occurred_at).toBe(at('2027-03-01 06:40'));
    expect((await ok(admin.get(`${path}&cursor=${next}`))).items).toMatchObject(
      [{ occurred_at: at('2027-03-01 06:10') }],
    );
  });
});

describe('afterwards', () => {
  test('a nurse or a manager signs off, and a follow-up leaves it signed', async () => {
    const incident = await report();
    const statuses = [];
    for (const person of [caregiver, admin, management, nurse])
      statuses.push((await signOff(person, incident)).status);
    expect(statuses).toEqual([403, 403, 201, 201]);

    const followUp = {
      id: randomUUID(),
      told: [{ party: 'family', name: 'Mei', at: at('2027-03-01 07:55') }],
    };
    const path = `/incidents/${incident.id}/follow-ups`;
    await ok(admin.post(path, followUp));
    expect((await ok(admin.post(path, followUp))).entries).toMatchObject([
      { kind: 'sign_off', author_name: management.full_name },
      { kind: 'sign_off', body: 'Mat ordered' },
      { kind: 'follow_up', told: followUp.told },
    ]);
    expect(await idsIn('signed_off')).toEqual([incident.id]);
    expect(await idsIn('open')).toEqual([]);
  });

  test('a sign-off covers only the version that was read', async () => {
    const incident = await report();
    const open = async () => (await ok(nurse.get('/home'))).open_incidents;
    const before = await open();
    await ok(signOff(nurse, incident));
    expect(await open()).toBe(before - 1);
    await ok(amend(caregiver, incident));
    expect(await idsIn('open')).toEqual([incident.id]);
    expect((await signOff(nurse, incident)).body.code).toBe('stale_version');
  });

  test('an administrator amends their own for two hours, and only a graver version alerts again', async () => {
    const first = await report({}, admin);
    expect((await amend(management, first)).status).toBe(403);
    const second = await ok(amend(admin, first));
    expect(await alertsAbout(nurse, first.id)).toHaveLength(1);
    const third = await ok(amend(admin, second, { harm: 'serious' }));
    expect(await alertsAbout(nurse, first.id)).toHaveLength(2);
    expect(third.amendments[1].before.harm).toBe('minor');
    server.clock.set('2027-03-01 10:01');
    expect((await amend(admin, third)).status).toBe(403);
  });

  test('a struck report stays readable, and awaits no sign-off', async () => {
    const { id } = await report();
    const struck = await ok(
      nurse.post(`/incidents/${id}/strike`, { version: 1, reason: 'Twice' }),
    );
    expect([await idsIn('struck'), await idsIn('open')]).toEqual([[id], []]);
    expect((await signOff(nurse, struck)).body.code).toBe('struck');
  });

  test.each([
    'delete from incidents',
    'delete from incident_entries',
    'delete from incident_photos',
    "update files set content = ''",
    'update incidents set resident_id = null',
    "update incident_entries set body = ''",
    "update handover_signatures set body = ''",
  ])('the database refuses to %s', async statement => {
    await expect(
      server.asSystem(centre.id, ({ db }) => db.execute(sql.raw(statement))),
    ).rejects.toMatchObject({
      cause: { message: expect.stringContaining('permission denied') },
    });
  });
});

describe('photos', () => {
  const addPhoto = (incident, content, id = randomUUID()) =>
    caregiver.post(`/incidents/${incident.id}/photos`, {
      id,
      attachment: content.toString('base64'),
    });
  const photoOf = kilobytes =>
    Buffer.concat([PNG, randomBytes(kilobytes * 1024 - PNG.length)]);

  test('one of the largest size is stored once, outlives the sweep of uploads, and opens only in its centre', async () => {
    const [incident, id, content] = [
      await report(),
      randomUUID(),
      photoOf(2048),
    ];
    await ok(addPhoto(incident, content, id));
    expect((await ok(addPhoto(incident, content, id))).photos).toHaveLength(1);
    server.clock.set('2027-03-04 08:00');
    await server.runJobs();
    const { url } = await ok(admin.get(`/incident-photos/${id}`));
    const download = await (await fetch(server.url + url)).arrayBuffer();
    expect(content.equals(Buffer.from(download))).toBe(true);
    expect((await elsewhere.nurse.get(`/incident-photos/${id}`)).status).toBe(
      404,
    );
  });

  test('a PDF and one photo too many are refused in words', async () => {
    const incident = await report();
    expect((await addPhoto(incident, PDF)).body.fields).toEqual({
      attachment: 'This must be a photo.',
    });
    await Promise.all(
      range(MOST_PHOTOS).map(() => ok(addPhoto(incident, PNG))),
    );
    expect((await addPhoto(incident, PNG)).body.code).toBe('too_many_photos');
  });
});
