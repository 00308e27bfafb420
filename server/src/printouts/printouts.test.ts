import { randomUUID } from 'node:crypto';
import { lastWorkEvent } from '@santun/domain/core';
import { like } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  PDF,
  startServer,
  upload,
} from '../../test/index.ts';
import { addOrder } from '../../test/medication.ts';
import { printed } from '../../test/printouts.ts';
import { auditEvents } from '../audit/audit.tables.ts';
import { residents } from '../residents/residents.tables.ts';

const server = await startServer();
const centre = await addCentre(server);
const { nurse, admin } = centre;
const resident = await addResident(centre);
const transferSheet = { kind: 'transfer_sheet', resident_id: resident.id };

const withProgress = (person, request) =>
  person.send('POST', '/printouts', request, { accept: 'text/event-stream' });

test('a printout is audited, and opens only for whoever made it, for a day', async () => {
  const { printout } = await printed(server, nurse, transferSheet);
  expect(
    await server.asSystem(centre.id, ({ db }) =>
      db
        .select()
        .from(auditEvents)
        .where(like(auditEvents.action, 'printout.%')),
    ),
  ).toMatchObject([
    {
      actor: nurse.id,
      action: 'printout.transfer_sheet',
      subject_id: resident.id,
      detail: { resident_id: resident.id, pages: 1 },
    },
  ]);

  const path = `/printouts/${printout.id}/file`;
  const { headers } = await fetch(server.url + (await ok(nurse.get(path))).url);
  expect(headers.get('content-disposition')).toBe(
    'inline; filename="transfer-sheet-2027-03-01-0700.pdf"',
  );
  expect((await admin.get(path)).status).toBe(404);
  const { id } = await ok(upload(nurse, PDF));
  expect((await nurse.get(`/printouts/${id}/file`)).status).toBe(404);

  server.clock.advance(25 * 60);
  await server.runJobs();
  expect((await nurse.get(path)).status).toBe(404);
  server.clock.set('2027-03-01 07:00');
});

test("another centre's resident is not found, and a missing one is asked for", async () => {
  const other = await addCentre(server);
  for (const kind of ['transfer_sheet', 'whole_record', 'mar_chart'])
    expect(
      (await other.nurse.post('/printouts', { ...transferSheet, kind })).status,
    ).toBe(404);
  const { body } = await nurse.post('/printouts', { kind: 'whole_record' });
  expect(Object.keys(body.fields)).toEqual(['resident_id']);
});

test('progress only rises, and ends with the reply or the failure', async () => {
  const home = await addCentre(server);
  for (const room of ['1', '2', '3', '4']) await addResident(home, { room });
  const { body } = await withProgress(home.nurse, { kind: 'mar_chart' });
  const steps = [...body.matchAll(/"done":(\d+)/g)].map(([, done]) =>
    Number(done),
  );
  expect(new Set(steps).size).toBeGreaterThan(4);
  expect(steps).toEqual(steps.toSorted((one, other) => one - other));
  expect(lastWorkEvent(body).reply).toMatchObject({ pages: 4 });

  const refused = await withProgress(nurse, {
    ...transferSheet,
    resident_id: randomUUID(),
  });
  expect(lastWorkEvent(refused.body).failure).toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

test('more charts than one file holds are refused with advice', async () => {
  const home = await addCentre(server);
  const first = await addResident(home);
  await server.asSystem(home.id, ({ db }) =>
    db.insert(residents).values(
      range(200).map(n => ({
        ...first,
        id: randomUUID(),
        ic_no: `A${n}`,
        ward: 'Ward B',
      })),
    ),
  );
  const { status, body } = await home.nurse.post('/printouts', {
    kind: 'mar_chart',
  });
  expect([status, body.message]).toEqual([
    400,
    expect.stringContaining('one ward at a time'),
  ]);
  expect(
    await ok(
      home.nurse.post('/printouts', { kind: 'mar_chart', ward: 'Ward A' }),
    ),
  ).toMatchObject({ pages: 1 });
});

test('each script is drawn by a font that has it, and an unknown character by its number', async () => {
  const { id } = await addResident(centre, {
    name: '陈鄺㛢𤧚 ராஜன் Nguyễn محمد',
  });
  const { text } = await printed(server, nurse, {
    ...transferSheet,
    resident_id: id,
  });
  expect(text.replaceAll(' ', '')).toContain('陈鄺㛢[U+249DA]ராஜன்Nguyễn');
  expect(text).toContain('محمد');
});

test.for([
  [
    'en',
    'Printed from Santun by Kavitha Raman',
    (n, of) => `Page ${n} of ${of}`,
  ],
  [
    'ms',
    'Dicetak daripada Santun oleh Kavitha Raman',
    (n, of) => `Halaman ${n} daripada ${of}`,
  ],
  [
    'zh',
    '由 Kavitha Raman 从 Santun 打印',
    (n, of) => `第 ${n} 页，共 ${of} 页`,
  ],
])(
  'in %s, the longest texts that can be typed stay whole and on A4 pages that each name the resident',
  async ([language, printedBy, pageNumber]) => {
    const home = await addCentre(server);
    const { id, ic_no } = await addResident(home, {
      name: 'W'.repeat(150),
      allergies: '虾'.repeat(1000),
      emergency_contact: '¶\n'.repeat(150),
    });
    for (const n of range(25))
      await addOrder(
        home.nurse,
        { id },
        {
          drug: `Drug${n}# ${'Q'.repeat(n % 5 ? 5 : 140)}`,
          instructions: n % 8 ? '' : 'with food\n'.repeat(30),
          times: range(n % 12 ? 1 : 12).map(hour => `${hour + 10}:00`),
        },
      );

    for (const kind of ['transfer_sheet', 'mar_chart', 'rounds']) {
      const { pages, text } = await printed(
        server,
        home.nurse,
        { kind, resident_id: id },
        language,
      );
      for (const n of range(25)) expect(text).toContain(`Drug${n}#`);
      expect(text.match(/虾/g).length % 1000).toBe(0);
      if (kind === 'transfer_sheet') expect(text.match(/¶/g)).toHaveLength(150);
      for (const [index, page] of pages.entries()) {
        expect([page.width, page.height].map(Math.round).sort()).toEqual([
          595, 842,
        ]);
        for (const words of [
          ic_no,
          printedBy,
          pageNumber(index + 1, pages.length),
        ])
          expect(page.text).toContain(words);
        const outside = page.pieces.filter(
          ({ x, y, width }) =>
            x < 29 ||
            x + width > page.width - 29 ||
            y < 20 ||
            y > page.height - 29,
        );
        expect(outside).toEqual([]);
      }
    }
  },
);
