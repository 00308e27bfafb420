import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';
import { addOrder, marOf, recordDose } from '../../test/medication.ts';

const server = await startServer();

let centre, nurse, resident;
beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  await server.runJobs();
  centre = await addCentre(server);
  nurse = centre.nurse;
  resident = await addResident(centre);
});

async function alertsAt(time) {
  server.clock.set(time);
  await server.runJobs();
  const { items } = await ok(nurse.get('/alerts'));
  return items
    .filter(({ kind }) => kind === 'dose_missed')
    .map(
      ({ link, wording: { text } }) =>
        `${link} ${text.values.ward} ${text.values.count}`,
    )
    .sort();
}

const mondayFigures = () =>
  ok(centre.management.get('/analytics/doses?from=2027-03-01&to=2027-03-01'));

test('missed doses alert once per round and ward, also after downtime, and are counted', async () => {
  const people = [
    resident,
    await addResident(centre, { room: '102' }),
    await addResident(centre, { ward: 'Ward B' }),
  ];
  for (const person of people)
    await addOrder(nurse, person, { times: ['08:00', '09:00'] });
  await addOrder(nurse, await addResident(centre, { status: 'homecare' }), {
    administered_by: 'family',
  });
  const monday = [
    'rounds/2027-03-01-05 Ward A 2',
    'rounds/2027-03-01-05 Ward B 1',
  ];
  expect(await alertsAt('2027-03-01 08:59')).toEqual([]);
  expect(await alertsAt('2027-03-01 09:00')).toEqual(monday);
  expect(await alertsAt('2027-03-01 10:30')).toEqual(monday);

  const [first, second] = await marOf(nurse, resident);
  await ok(recordDose(nurse, first, { acted_at: at('2027-03-01 08:10') }));
  await ok(recordDose(nurse, second, { reason: 'At physio' }));
  expect(await alertsAt('2027-03-02 15:00')).toEqual([
    ...monday,
    'rounds/2027-03-02-05 Ward A 4',
    'rounds/2027-03-02-05 Ward B 2',
  ]);
  expect(await mondayFigures()).toMatchObject({
    on_time: 1,
    off_time: 1,
    refused: 0,
    held: 0,
    missed: 4,
  });
});

test('a return that is entered late alerts for the doses missed since', async () => {
  await addOrder(nurse, resident, { times: ['12:00'] });
  await ok(
    nurse.post(`/residents/${resident.id}/away`, { reason: 'hospital' }),
  );
  expect(await alertsAt('2027-03-01 15:00')).toEqual([]);
  await ok(
    nurse.post(`/residents/${resident.id}/return`, {
      at: at('2027-03-01 10:00'),
    }),
  );
  const { items } = await ok(nurse.get('/alerts'));
  expect(items.filter(({ kind }) => kind === 'dose_missed')).toMatchObject([
    { link: 'rounds/2027-03-01-11' },
  ]);
});

test('a record that is struck through after the hour leaves a missed dose, which alerts and is counted', async () => {
  await addOrder(nurse, resident);
  const [dose] = await marOf(nurse, resident);
  server.clock.set('2027-03-01 08:05');
  await ok(recordDose(centre.caregiver, dose));
  expect(await alertsAt('2027-03-01 09:30')).toEqual([]);

  await ok(
    recordDose(centre.caregiver, dose, {
      status: 'entered_in_error',
      reason: 'Wrong resident',
      version: 1,
    }),
  );
  expect(await alertsAt('2027-03-01 09:31')).toEqual([
    'rounds/2027-03-01-05 Ward A 1',
  ]);
  expect(await mondayFigures()).toMatchObject({ on_time: 0, missed: 1 });
});

test.each([
  ['07:30', '08:30'],
  ['08:30', '09:30'],
])(
  'time away from %s to %s that is entered late takes a missed dose out of the count, as on the MAR',
  async (from, to) => {
    await addOrder(nurse, resident);
    await alertsAt('2027-03-01 10:00');
    expect(await mondayFigures()).toMatchObject({ missed: 1 });
    await ok(
      nurse.post(`/residents/${resident.id}/away`, {
        reason: 'hospital',
        at: at(`2027-03-01 ${from}`),
      }),
    );
    await ok(
      nurse.post(`/residents/${resident.id}/return`, {
        at: at(`2027-03-01 ${to}`),
      }),
    );

    expect(await marOf(nurse, resident)).toMatchObject([{ status: 'held' }]);
    expect(await mondayFigures()).toMatchObject({ missed: 0 });
  },
);

test('a clock that ran ahead and was put back does not stop the sweep', async () => {
  await addOrder(nurse, resident, { times: ['20:00'] });
  expect(await alertsAt('2027-03-01 15:00')).toEqual([]);
  server.clock.set('2027-03-01 07:05');
  await addOrder(nurse, resident, { drug: 'Senna', times: ['08:00'] });
  expect(await alertsAt('2027-03-01 07:06')).toEqual([]);
  expect(await alertsAt('2027-03-01 09:00')).toEqual([
    'rounds/2027-03-01-05 Ward A 1',
  ]);
});
