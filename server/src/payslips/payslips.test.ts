import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  ok,
  PDF,
  PNG,
  startServer,
  upload,
} from '../../test/index.ts';

const server = await startServer();
const [centre, other] = [
  await addCentre(server),
  await addCentre(server, 'Pusat Jagaan Damai'),
];
const { admin, management, nurse } = centre;
const month = '2027-02-01';

let serial = 0;
async function addCarer() {
  const staff_no = `SGR${100 + ++serial}`;
  return {
    ...(await addMember(server, centre.id, 'caregiver', 'Devi', { staff_no })),
    staff_no,
  };
}
async function add(fields, content = PDF) {
  const file_path = (await ok(upload(admin, content))).id;
  return admin.post('/payslips', { month, file_path, ...fields });
}
const publish = (payslips, person = admin) =>
  person.post('/payslips/publish', { payslips });
const seenBy = async person =>
  (await ok(person.get('/payslips'))).items.map(({ id }) => id);
const newsFor = async person =>
  (await ok(person.get('/alerts'))).items
    .filter(({ kind }) => kind === 'payslip_ready')
    .map(({ wording }) => wording.text.key)
    .sort();

async function published(person, fields = {}) {
  const payslip = await ok(add({ user_id: person.id, ...fields }));
  await ok(publish([payslip]));
  return payslip;
}

test('a file is matched by staff number, unseen until it is published, and announced once', async () => {
  const carer = await addCarer();
  const payslip = await ok(
    add({ file_name: `Slip Gaji ${carer.staff_no}.PDF`, month: '2027-02-25' }),
  );
  expect(payslip).toMatchObject({
    user_id: carer.id,
    month,
    published_at: null,
  });
  expect([
    await seenBy(carer),
    await newsFor(carer),
    (await carer.get(`/payslips/${payslip.id}/file`)).status,
  ]).toEqual([[], [], 404]);

  await Promise.all(
    [admin, admin, management].map(person => ok(publish([payslip], person))),
  );
  expect([await seenBy(carer), await newsFor(carer)]).toEqual([
    [payslip.id],
    ['payslips.ready'],
  ]);
  const { url } = await ok(carer.get(`/payslips/${payslip.id}/file`));
  expect(await ok(server.anonymous.get(url))).toBe(String(PDF));
});

test("one carer cannot reach another's payslip by any route", async () => {
  const [owner, colleague] = [await addCarer(), await addCarer()];
  const { id, file_path } = await published(owner);
  const resident = await addResident(centre);
  const claim = {
    kind: 'claim',
    payload: {
      amount_myr: 5,
      category: 'transport',
      date: month,
      receipt_path: file_path,
    },
  };

  expect(
    (await ok(colleague.get(`/payslips?user_id=${owner.id}`))).items,
  ).toEqual([]);
  expect(await newsFor(colleague)).toEqual([]);
  for (const [attempt, status] of [
    [colleague.get(`/payslips/${id}/file`), 404],
    [nurse.get(`/payslips/${id}/file`), 404],
    [other.admin.get(`/payslips/${id}/file`), 404],
    [colleague.get(`/payslips/all?month=${month}`), 403],
    [
      colleague.patch(`/payslips/${id}`, { version: 2, user_id: colleague.id }),
      403,
    ],
    [
      colleague.post('/payslips', { month, file_path, user_id: colleague.id }),
      403,
    ],
    [colleague.get(`/files/content?token=${file_path}`), 404],
    [colleague.post('/requests', claim), 400],
    [
      nurse.patch(`/residents/${resident.id}`, {
        version: 1,
        photo_id: file_path,
      }),
      400,
    ],
  ])
    expect(await attempt).toMatchObject({ status });
});

test('own payslips are listed newest month first', async () => {
  const carer = await addCarer();
  const [january, march, december] = [
    await published(carer, { month: '2027-01-01' }),
    await published(carer, { month: '2027-03-01' }),
    await published(carer, { month: '2026-12-01' }),
  ];
  expect(await seenBy(carer)).toEqual([march.id, january.id, december.id]);
});

test('nothing is published while a file is unassigned, doubled or changed since it was checked', async () => {
  const [one, another] = [await addCarer(), await addCarer()];
  const clear = await ok(add({ file_name: `${one.staff_no}.pdf` }));
  const unclear = await ok(
    add({ file_name: `${one.staff_no} ${another.staff_no}.pdf` }),
  );
  const assign = ({ id, version }, person) =>
    ok(management.patch(`/payslips/${id}`, { version, user_id: person.id }));

  expect((await publish([clear, unclear])).body.code).toBe(
    'payslip_unassigned',
  );
  const doubled = await assign(unclear, one);
  expect((await publish([clear, doubled])).body.code).toBe('payslip_doubled');
  const settled = await assign(doubled, another);
  expect((await publish([clear, doubled])).body.code).toBe('payslips_changed');
  expect(await seenBy(one)).toEqual([]);

  await ok(publish([clear, settled]));
  expect([await seenBy(one), await seenBy(another)]).toEqual([
    [clear.id],
    [unclear.id],
  ]);
  expect(
    (
      await admin.patch(`/payslips/${clear.id}`, {
        version: 2,
        user_id: another.id,
      })
    ).body.code,
  ).toBe('already_published');
});

test('replacing or withdrawing a payslip ends the links to it, and spares other months', async () => {
  const carer = await addCarer();
  const linkTo = async ({ id }) =>
    (await ok(carer.get(`/payslips/${id}/file`))).url;
  const january = await published(carer, { month: '2027-01-01' });
  const wrongLink = await linkTo(await published(carer));
  const corrected = await published(carer);
  expect([await seenBy(carer), await newsFor(carer)]).toEqual([
    [corrected.id, january.id],
    ['payslips.corrected', 'payslips.ready', 'payslips.ready'],
  ]);

  const correctedLink = await linkTo(corrected);
  await ok(admin.delete(`/payslips/${corrected.id}`));
  expect(await seenBy(carer)).toEqual([january.id]);
  for (const link of [wrongLink, correctedLink])
    expect((await server.anonymous.get(link)).status).toBe(404);
});

test('a repeated upload makes one payslip', async () => {
  const body = {
    id: randomUUID(),
    month,
    file_path: (await ok(upload(admin, PDF))).id,
  };
  const [first, second] = await Promise.all(
    [1, 2].map(() => ok(admin.post('/payslips', body))),
  );
  expect(second).toEqual(first);
});

test('a payslip is a PDF, for a month that has begun, for someone who works here', async () => {
  const faultsOf = async reply => Object.keys((await reply).body.fields);
  expect([
    await faultsOf(add({}, PNG)),
    await faultsOf(add({ month: '2027-04-01' })),
    await faultsOf(add({ user_id: other.nurse.id })),
  ]).toEqual([['file_path'], ['month'], ['user_id']]);
});
