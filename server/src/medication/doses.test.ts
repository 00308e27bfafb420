import { randomUUID } from 'node:crypto';
import { concernsOf, rivalReports } from '@santun/domain/medication';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';
import {
  addOrder,
  concernsTold,
  marOf,
  recordDose,
} from '../../test/medication.ts';
import { auditEvents } from '../audit/audit.tables.ts';
import { doseOutcomes } from './dose-outcomes.ts';

const server = await startServer();
const centre = await addCentre(server);
const { caregiver, nurse, admin } = centre;
const devi = await addMember(
  server,
  centre.id,
  'caregiver',
  'Devi Subramaniam',
);

let resident, dose;
beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  resident = await addResident(centre, { allergies: 'NKDA' });
  await addOrder(nurse, resident);
  [dose] = await marOf(nurse, resident);
  server.clock.set('2027-03-01 08:10');
});

const monday = time => at(`2027-03-01 ${time}`);
const record = (person, body = {}, entry = dose) =>
  recordDose(person, entry, body);
const mar = (date?) => marOf(nurse, resident, date);
const concernsAlerted = (entry = dose) => concernsTold(nurse, entry);

describe('recording', () => {
  test('a dose given offline at 08:10 and synced at 10:00 reads given 08:10, with both times', async () => {
    server.clock.set('2027-03-01 10:00');
    expect(await mar()).toMatchObject([
      { status: 'missed', by: null, version: 0 },
    ]);
    const entry = await ok(
      record(caregiver, { acted_at: monday('08:10'), version: dose.version }),
    );
    expect(entry).toMatchObject({
      status: 'given',
      given_at: monday('08:10'),
      by: caregiver.id,
      records: [{ acted_at: monday('08:10'), synced_at: monday('10:00') }],
    });
    expect(await mar()).toEqual([{ ...entry, allergy_warning: false }]);
    expect(await concernsAlerted()).toEqual([]);
  });

  test.each([
    ['08:10', { status: 'refused' }, 'reason'],
    ['08:10', { status: 'held', reason: ' ' }, 'reason'],
    ['09:01', {}, 'reason'],
    ['08:10', { given_at: monday('06:59') }, 'reason'],
    ['08:10', { given_at: monday('08:30') }, 'given_at'],
    [
      '08:10',
      { given_at: at('2026-03-01 08:00'), reason: 'Wrong year' },
      'given_at',
    ],
    ['08:10', { status: 'due' }, 'status'],
    ['08:10', { status: 'entered_in_error', reason: 'Slip' }, 'status'],
  ])('at %s, %j is refused for its %s', async (time, body, field) => {
    server.clock.set(`2027-03-01 ${time}`);
    const reply = await record(caregiver, body);
    expect([reply.status, Object.keys(reply.body.fields)]).toEqual([
      400,
      [field],
    ]);
  });

  test('only a carer of this centre records, and only a dose that exists', async () => {
    const other = await addCentre(server, 'Pusat Jagaan Damai');
    const replies = [
      await record(admin),
      await record(other.nurse),
      await record(nurse, {}, { id: randomUUID() }),
      await record(nurse, {}, { id: `${dose.id.slice(0, -2)}ff` }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([403, 404, 404, 404]);
  });

  test('one write sent three times at once makes one record', async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => ok(record(caregiver, { id }))));
    expect((await mar())[0].records).toHaveLength(1);
  });

  test.each([
    'delete from dose_records',
    "update dose_records set status = 'held'",
    "update medication_versions set dose = '1 g'",
    'delete from medications',
  ])('the database refuses to %s', async statement => {
    await expect(
      server.asSystem(centre.id, ({ db }) => db.execute(sql.raw(statement))),
    ).rejects.toMatchObject({ cause: { code: '42501' } });
  });
});

describe('two people on one dose', () => {
  test('the second is told who recorded what and when, again on a replay, and their report is kept', async () => {
    await ok(record(caregiver));
    const id = randomUUID();
    const reply = await record(devi, { id });
    expect(reply).toMatchObject({
      status: 409,
      body: { code: 'dose_conflict', current: { by: caregiver.id } },
    });
    expect(reply.body.message).toContain(
      'Siti Aminah already recorded this dose as given at 08:10',
    );
    expect(await record(devi, { id })).toMatchObject({
      status: 409,
      body: reply.body,
    });
    expect((await mar())[0].records).toMatchObject([
      { by: caregiver.id },
      { id, by: devi.id, lost: true },
    ]);
    expect(await concernsAlerted()).toEqual(['double_dose']);
    expect(
      await server.asSystem(centre.id, ({ db }) =>
        db.$count(auditEvents, eq(auditEvents.id, id)),
      ),
    ).toBe(1);
  });

  test('of six simultaneous reports one stands and none is dropped', async () => {
    const replies = await Promise.all(
      [caregiver, devi, nurse, caregiver, devi, nurse].map(person =>
        record(person),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      201, 409, 409, 409, 409, 409,
    ]);
    const [{ version, records }] = await mar();
    expect([version, records.length]).toEqual([1, 6]);
  });

  test.each([
    ['refused', 'given', ['disputed']],
    ['held', 'given', ['disputed']],
    ['given', 'refused', ['disputed']],
    ['held', 'refused', []],
  ])('%s stands against a later %s', async (first, second, concerns) => {
    await ok(record(caregiver, { status: first, reason: 'First' }));
    expect(
      (await record(nurse, { status: second, reason: 'Second', version: 0 }))
        .status,
    ).toBe(409);
    expect(await mar()).toMatchObject([{ status: first }]);
    expect(await concernsAlerted()).toEqual(concerns);
  });

  test('sending the current version does not let a caregiver replace a colleague’s record', async () => {
    await ok(record(caregiver, { status: 'refused', reason: 'Asleep' }));
    expect(
      (await record(devi, { status: 'held', reason: 'Mine', version: 1 }))
        .status,
    ).toBe(403);
    expect((await record(devi, { reason: 'Woke up', version: 1 })).status).toBe(
      409,
    );
    expect(await mar()).toMatchObject([
      { status: 'refused', records: [{}, { status: 'given', lost: true }] },
    ]);
  });

  describe('after both report giving it', () => {
    let first, second;
    const strike = (person, amends) =>
      record(person, {
        status: 'entered_in_error',
        reason: 'Wrong resident',
        version: 1,
        amends,
      });
    const givenOnTime = async () =>
      (
        await server.asSystem(centre.id, scope =>
          doseOutcomes(scope, '2027-03-01', '2027-03-01'),
        )
      ).on_time;
    beforeEach(async () => {
      [first, second] = [randomUUID(), randomUUID()];
      await ok(record(caregiver, { id: first }));
      await record(devi, { id: second });
    });

    test('an offline amendment of the report that lost does not overwrite the one that won', async () => {
      const reply = await record(devi, {
        status: 'refused',
        reason: 'Spat it out',
        version: 1,
        amends: second,
      });
      expect(reply.status).toBe(409);
      expect(await mar()).toMatchObject([
        { status: 'given', by: caregiver.id },
      ]);
    });

    test('its author strikes the report that lost, and the other stands', async () => {
      expect((await strike(caregiver, second)).status).toBe(403);
      const entry = await ok(strike(devi, second));
      expect(entry).toMatchObject({
        status: 'given',
        by: caregiver.id,
        version: 1,
      });
      expect([rivalReports(entry.records), concernsOf(entry.records)]).toEqual([
        [],
        [],
      ]);
      expect(await ok(strike(caregiver, first))).toMatchObject({
        status: 'due',
      });
    });

    test('after two hours only a nurse strikes it', async () => {
      server.clock.set('2027-03-01 10:11');
      expect((await strike(devi, second)).status).toBe(403);
      await ok(strike(nurse, second));
    });

    test('striking the record that won leaves the dose given, by the other person', async () => {
      const counted = await givenOnTime();
      expect(await ok(strike(caregiver, first))).toMatchObject({
        status: 'given',
        by: devi.id,
      });
      expect(await givenOnTime()).toBe(counted);
      expect(await ok(strike(devi, second))).toMatchObject({ status: 'due' });
      expect(await givenOnTime()).toBe(counted - 1);
    });
  });
});

describe('amending', () => {
  const amend = (person, version, more = {}) =>
    record(person, {
      status: 'refused',
      reason: 'Spat it out',
      version,
      ...more,
    });

  test('the author’s two hours run from the first recording, and a nurse has no limit', async () => {
    await ok(record(caregiver));
    server.clock.set('2027-03-01 10:10');
    await ok(amend(caregiver, 1));
    server.clock.set('2027-03-01 10:11');
    expect((await amend(caregiver, 2)).status).toBe(403);
    expect(
      (await amend(caregiver, 2, { acted_at: monday('09:00') })).status,
    ).toBe(403);
    expect((await amend(nurse, 1)).status).toBe(409);
    expect(await ok(amend(nurse, 2, { status: 'held' }))).toMatchObject({
      status: 'held',
      version: 3,
    });
  });

  test('a nurse who corrects the time is not credited with the dose', async () => {
    await ok(record(caregiver));
    const given_at = monday('08:02');
    expect(
      await ok(amend(nurse, 1, { status: 'given', given_at })),
    ).toMatchObject({ given_at, by: caregiver.id });
  });

  test('striking a record reopens the dose without restarting the window', async () => {
    await ok(record(caregiver));
    server.clock.set('2027-03-01 10:00');
    expect(
      await ok(amend(caregiver, 1, { status: 'entered_in_error' })),
    ).toMatchObject({ status: 'missed', by: null });
    await ok(record(caregiver, { reason: 'Was at physio' }));
    server.clock.set('2027-03-01 10:30');
    expect((await amend(caregiver, 3)).status).toBe(403);
  });

  test('one made in time but synced late stands and alerts, unless it is days late', async () => {
    await ok(record(caregiver));
    server.clock.set('2027-03-01 13:00');
    await ok(amend(caregiver, 1, { acted_at: monday('08:30') }));
    expect(await concernsAlerted()).toEqual(['late_amendment']);
    server.clock.set('2027-03-05 13:00');
    expect(
      (await amend(caregiver, 2, { acted_at: monday('08:40') })).status,
    ).toBe(403);
  });
});
