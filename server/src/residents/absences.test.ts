import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';
import { addOrder, marOf } from '../../test/medication.ts';

const server = await startServer();
const centre = await addCentre(server);
const { admin, caregiver, nurse } = centre;

const edit = (person, { id, version }, changes) =>
  person.patch(`/residents/${id}`, { version, ...changes });

describe('time away', () => {
  const post = (person, { id }, action, body = {}) =>
    person.post(`/residents/${id}/${action}`, body);
  const historyOf = async ({ id }) =>
    (await ok(caregiver.get(`/residents/${id}/absences`))).items;
  const reviewAlerts = async ({ id }) =>
    (await ok(nurse.get('/alerts'))).items.filter(
      alert => alert.kind === 'medication_review' && alert.subject_id === id,
    );
  const toHospital = {
    reason: 'hospital',
    at: at('2027-02-26 14:00'),
    note: 'Hospital Selayang',
  };

  test('asks for a medication review on return, until a nurse confirms it', async () => {
    const resident = await addResident(centre);
    expect(await ok(post(nurse, resident, 'away', toHospital))).toMatchObject({
      away_reason: 'hospital',
      away_since: toHospital.at,
    });
    const back = { id: randomUUID(), at: at('2027-02-28 18:00') };
    for (const reply of await Promise.all(
      [1, 2, 3].map(() => ok(post(admin, resident, 'return', back))),
    ))
      expect(reply).toMatchObject({
        away_reason: null,
        review_due_since: back.at,
      });
    expect(await reviewAlerts(resident)).toHaveLength(1);

    expect(
      (await ok(post(nurse, resident, 'medication-review'))).review_due_since,
    ).toBeNull();
    expect(await reviewAlerts(resident)).toMatchObject([
      { read_at: server.clock.now() },
    ]);
    expect(await historyOf(resident)).toMatchObject([
      {
        kind: 'away',
        note: toHospital.note,
        starts_at: toHospital.at,
        ends_at: back.at,
        reviewer_name: nurse.full_name,
      },
    ]);
  });

  test('begun by two people at once has one winner', async () => {
    const resident = await addResident(centre);
    const replies = await Promise.all(
      [nurse, admin].map(person => post(person, resident, 'away', toHospital)),
    );
    expect(replies.map(({ body }) => body.code).sort()).toEqual([
      'already_away',
      undefined,
    ]);
  });

  test('keeps its times in order', async () => {
    const resident = await addResident(centre, { admitted_on: '2027-02-01' });
    const faultOf = async (action, time) =>
      (
        await post(nurse, resident, action, {
          reason: 'hospital',
          at: at(time),
        })
      ).body.fields?.at;
    expect((await post(nurse, resident, 'return')).body.code).toBe('not_away');
    expect(await faultOf('away', '2027-03-01 09:00')).toMatch('future');
    expect(await faultOf('away', '2026-02-26 14:00')).toMatch('admission');
    expect(await faultOf('away', '2027-02-26 14:00')).toBeUndefined();
    expect(await faultOf('return', '2027-02-26 13:00')).toMatch('went away');
    expect(await faultOf('return', '2027-02-27 13:00')).toBeUndefined();
    expect(await faultOf('away', '2027-02-27 12:00')).toMatch('came back');
  });

  async function correct(person, { id }, changes, index = 0) {
    const { version } = await ok(nurse.get(`/residents/${id}`));
    const absence = (await historyOf({ id }))[index];
    return person.patch(`/residents/${id}/absences/${absence.id}`, {
      ...absence,
      version,
      ...changes,
    });
  }

  test('entered with the wrong time is corrected, and the MAR follows', async () => {
    const resident = await addResident(centre);
    await addOrder(nurse, resident);
    server.clock.set('2027-03-01 10:00');
    onTestFinished(() => server.clock.set('2027-03-01 07:00'));
    await ok(post(nurse, resident, 'away', { reason: 'home_leave' }));
    expect(await marOf(nurse, resident)).toMatchObject([{ status: 'missed' }]);

    const starts_at = at('2027-03-01 07:30');
    expect(
      await ok(correct(nurse, resident, { reason: 'hospital', starts_at })),
    ).toMatchObject({ away_reason: 'hospital', away_since: starts_at });
    expect(await marOf(nurse, resident)).toMatchObject([{ status: 'held' }]);

    await ok(post(nurse, resident, 'return'));
    const ends_at = at('2027-03-01 07:45');
    expect(await ok(correct(nurse, resident, { ends_at }))).toMatchObject({
      away_reason: null,
      review_due_since: ends_at,
    });
    expect(await marOf(nurse, resident)).toMatchObject([{ status: 'missed' }]);
  });

  test('is not corrected into disorder', async () => {
    const resident = await addResident(centre, { admitted_on: '2027-02-01' });
    await ok(post(nurse, resident, 'away', toHospital));
    await ok(post(nurse, resident, 'return', { at: at('2027-02-27 09:00') }));
    await ok(
      post(nurse, resident, 'away', {
        ...toHospital,
        at: at('2027-02-28 09:00'),
      }),
    );
    const refusalOf = async (changes, index = 1) =>
      JSON.stringify((await correct(nurse, resident, changes, index)).body);
    expect(await refusalOf({ ends_at: at('2027-02-28 10:00') })).toMatch(
      'overlap',
    );
    expect(await refusalOf({ starts_at: at('2027-02-20 10:00') }, 0)).toMatch(
      'overlap',
    );
    expect(await refusalOf({ ends_at: at('2027-02-25 10:00') })).toMatch(
      'went away',
    );
    expect(await refusalOf({ starts_at: at('2027-01-25 10:00') })).toMatch(
      'admission date',
    );
    expect(await refusalOf({ starts_at: at('2027-03-02 10:00') }, 0)).toMatch(
      'future',
    );
    expect(await refusalOf({ reason: 'deceased' })).toMatch('invalid');
    expect(await refusalOf({ version: 1 })).toMatch('stale_version');
  });

  test('that ended in a death follows its corrected time, which only the office can change', async () => {
    const away = await ok(
      post(nurse, await addResident(centre), 'away', toHospital),
    );
    await ok(
      edit(admin, away, { status: 'inactive', left_reason: 'transferred' }),
    );
    const changes = { reason: 'deceased', starts_at: at('2027-02-28 03:15') };
    expect((await correct(nurse, away, changes)).status).toBe(403);
    expect(await ok(correct(admin, away, changes))).toMatchObject({
      left_reason: 'deceased',
      left_at: changes.starts_at,
    });
    expect(await historyOf(away)).toMatchObject([
      { ...changes, ends_at: null },
      { ends_at: changes.starts_at },
    ]);
  });

  test('ends with a deactivation, and readmission asks for a review', async () => {
    const away = await ok(
      post(nurse, await addResident(centre), 'away', toHospital),
    );
    const left_at = at('2027-02-28 10:00');
    const inactive = await ok(
      edit(admin, away, {
        status: 'inactive',
        left_reason: 'transferred',
        left_at,
      }),
    );
    expect(inactive).toMatchObject({
      away_reason: null,
      review_due_since: null,
    });
    expect((await post(nurse, inactive, 'away', toHospital)).body.code).toBe(
      'resident_inactive',
    );

    const now = server.clock.now();
    expect(
      (await ok(edit(admin, inactive, { status: 'active' }))).review_due_since,
    ).toBe(now);
    expect(await reviewAlerts(away)).toHaveLength(1);
    expect(await historyOf(away)).toMatchObject([
      {
        kind: 'inactive',
        reason: 'transferred',
        starts_at: left_at,
        ends_at: now,
      },
      { kind: 'away', ends_at: left_at },
    ]);
  });
});
