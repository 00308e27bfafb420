import { marksOf, progressOf } from '@santun/domain/handover';
import { DEFAULT_PRESETS } from '@santun/domain/roster';
import { beforeEach, expect, test } from 'vitest';
import { addFall } from '../../test/incidents.ts';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';
import { addOrder, AS_NEEDED } from '../../test/medication.ts';

const server = await startServer();
const NIGHT = { day: '2027-03-01', shift: 'night', ward: 'Ward A' };
const MORNING = { ...NIGHT, day: '2027-03-02', shift: 'morning' };
const AFTERNOON = { ...MORNING, shift: 'afternoon' };
let centre, nurse, tan;

beforeEach(async () => {
  server.clock.set('2027-03-01 12:00');
  centre = await addCentre(server);
  ({ nurse } = centre);
  tan = await addResident(centre);
});

const during = (time: string) => server.clock.set(`2027-03-02 ${time}`);
const read = (key, ward = key.ward) =>
  ok(nurse.get(`/handover?${new URLSearchParams({ ...key, ward })}`));
const typesIn = async (...handover) =>
  (await read(...handover)).items.map(({ type }) => type);
const post = (what, body) =>
  ok(nurse.post(`/residents/${tan.id}/${what}`, body));

async function edit(changes) {
  const path = `/residents/${tan.id}`;
  const { version } = await ok(nurse.get(path));
  await ok(centre.admin.patch(path, { version, ...changes }));
}

test('a resident who changes ward is handed over in both, and then only in the new one', async () => {
  during('03:00');
  await addFall(nurse, tan, at('2027-03-02 02:55'));
  during('08:00');
  await edit({ ward: 'Ward B' });
  for (const ward of ['Ward A', 'Ward B']) {
    expect(await typesIn(NIGHT, ward)).toEqual(['incident', 'move']);
    expect((await read(MORNING, ward)).items).toMatchObject([
      { type: 'move', from: 'Ward A', to: 'Ward B' },
    ]);
  }

  during('16:00');
  await post('vitals', { spo2: 85 });
  expect(await typesIn(AFTERNOON, 'Ward A')).toEqual([]);
  expect(await typesIn(AFTERNOON, 'Ward B')).toEqual(['vitals']);
});

test('later moves leave an old handover as it was', async () => {
  during('03:00');
  await addFall(nurse, tan, at('2027-03-02 02:55'));
  server.clock.set('2027-03-05 10:00');
  await edit({ ward: 'Ward B' });
  server.clock.set('2027-03-09 10:00');
  await edit({ status: 'homecare', address: '12 Jalan Mawar' });
  expect(await typesIn(NIGHT, 'Ward A')).toEqual(['incident']);
  expect(await typesIn(NIGHT, 'Ward B')).toEqual([]);
  expect(await typesIn(NIGHT, '')).toEqual([]);
});

test('the doses of a resident who has since died stay in it', async () => {
  await addOrder(nurse, tan, { times: ['01:00'] });
  const forPain = await addOrder(nurse, tan, AS_NEEDED);
  during('03:00');
  await ok(nurse.post(`/medications/${forPain.id}/doses`, { reason: 'Chest' }));
  during('05:00');
  await edit({ status: 'inactive', left_reason: 'deceased' });
  expect((await read(NIGHT)).items).toMatchObject([
    { dose: { status: 'missed' } },
    { dose: { as_needed: true } },
    { change: 'left' },
  ]);
});

test('a departure, a return or a death that is entered late is handed on by the shift that entered it', async () => {
  during('08:00');
  await post('away', { reason: 'hospital', at: at('2027-03-01 13:00') });
  expect((await read(MORNING)).items).toMatchObject([{ change: 'away' }]);

  during('16:00');
  await post('return', { at: at('2027-03-01 18:00') });
  during('16:05');
  await edit({
    status: 'inactive',
    left_reason: 'deceased',
    left_at: at('2027-03-02 02:00'),
  });
  expect((await read(AFTERNOON)).items).toMatchObject([
    { change: 'back' },
    { change: 'left', reason: 'deceased' },
  ]);
});

test('a departure with no stated reason can be acknowledged', async () => {
  during('05:00');
  await edit({ status: 'inactive' });
  const seen = marksOf(await read(NIGHT));
  await ok(nurse.post('/handover/acknowledgements', { ...NIGHT, seen }));
  expect(seen).toHaveLength(1);
  expect(progressOf(await read(NIGHT), nurse.id).unseen).toEqual([]);
});

test.each([
  [
    'note',
    () =>
      post('notes', {
        type: 'clinical',
        body: 'Her son collects her things tonight.',
        for_handover: true,
      }),
  ],
  ['incident', () => addFall(nurse, tan, at('2027-03-02 02:55'))],
])(
  'a new %s about someone who left a week ago is handed over',
  async (type, write) => {
    during('05:00');
    await edit({ status: 'inactive', left_reason: 'transferred' });
    server.clock.set('2027-03-09 10:00');
    await write();
    expect(await typesIn({ ...MORNING, day: '2027-03-09' })).toEqual([type]);
  },
);

test('with two long shifts, the day is handed to the night roster', async () => {
  const { admin, caregiver } = centre;
  const { day } = MORNING;
  const night = { start_time: '19:00', end_time: '07:00' };
  await ok(
    admin.put('/roster/presets', {
      ...DEFAULT_PRESETS,
      afternoon: night,
      night,
    }),
  );
  await ok(
    admin.post('/shifts', { user_id: caregiver.id, kind: 'night', day }),
  );
  await ok(admin.post('/roster/publish', { week: day }));
  during('18:50');
  expect((await read(MORNING)).incoming).toMatchObject([{ id: caregiver.id }]);
});
