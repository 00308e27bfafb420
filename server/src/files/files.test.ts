import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_FILE_BYTES } from '@santun/domain/files';
import { describe, expect, test } from 'vitest';
import {
  addCentre,
  ok,
  PDF,
  PNG,
  startServer,
  upload,
} from '../../test/index.ts';
import { FilesService } from './files.service.ts';

const server = await startServer();
const [centre, other] = [
  await addCentre(server),
  await addCentre(server, 'Pusat Jagaan Damai'),
];
const { caregiver, nurse } = centre;
const files = server.get(FilesService);

const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
const pdfOfSize = size => Buffer.concat([PDF], size);
const attach = (person, { id }, kind?) =>
  server.asSystem(person.centreId, scope =>
    files.attach(
      { ...scope, userId: person.id },
      { fileId: id, recordId: randomUUID(), field: 'file', kind },
    ),
  );
const linkTo = ({ id }) =>
  server.asSystem(centre.id, scope => files.link(scope, id));

async function beginUpload() {
  const sending = request(`${server.url}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${await caregiver.token()}`,
      'x-centre-id': centre.id,
      'content-type': 'multipart/form-data; boundary=cut',
    },
  });
  const status = once(sending, 'response').then(
    ([reply]) => reply.resume().statusCode,
  );
  await new Promise(sent =>
    sending.write(
      `--cut\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${PDF}`,
      sent,
    ),
  );
  return { sending, status };
}

describe('an upload', () => {
  test.each([
    ['a PDF named as a photo', PDF, 'SCAN0001.JPG', 'image/jpeg', 'pdf'],
    ['a photo named as a PDF', PNG, 'resit.pdf', 'application/pdf', 'photo'],
    ['a file with no extension', PDF, '工资单', '', 'pdf'],
    ['the largest file', pdfOfSize(MAX_FILE_BYTES), 'big.PDF', '', 'pdf'],
  ])(
    'of %s is judged by its content',
    async (_case, content, name, type, kind) => {
      expect(await ok(upload(caregiver, content, name, type))).toEqual({
        id: expect.any(String),
        path: expect.any(String),
        kind,
        size: content.length,
        url: expect.stringContaining('/files/content?token='),
      });
    },
  );

  test.each([
    ['an empty file', '', 400, 'This file is empty.'],
    ['a HEIC photo', HEIC, 400, 'Save it as a JPEG'],
    ['a web page', '<html><script>alert(1)</script>', 400, 'Use a PDF'],
    ['an SVG', '<?xml version="1.0"?><svg/>', 400, 'Use a PDF'],
    ['a cut-off archive', 'PK\x03\x04\x14\0', 400, 'Use a PDF'],
    [
      'one byte too many',
      pdfOfSize(MAX_FILE_BYTES + 1),
      413,
      'larger than 10 MB',
    ],
  ])(
    'of %s is refused with the reason',
    async (_case, content, status, reason) => {
      expect(
        await upload(caregiver, content, 'photo.jpg', 'image/jpeg'),
      ).toMatchObject({
        status,
        body: { message: expect.stringContaining(reason) },
      });
    },
  );

  test('needs a multipart file, whole', async () => {
    const { sending, status } = await beginUpload();
    sending.end();
    expect([
      await status,
      (await caregiver.post('/files', { file: 'x' })).status,
      (await caregiver.post('/files', new FormData())).status,
    ]).toEqual([400, 400, 400]);
  });

  test('needs a membership of the centre', async () => {
    const outsider = {
      post: (path, body) =>
        other.admin.send('POST', path, body, { 'x-centre-id': centre.id }),
    };
    expect((await upload(outsider, PDF)).status).toBe(403);
  });

  test('that stalls holds nobody else up', async () => {
    const { sending, status } = await beginUpload();
    await ok(nurse.get('/residents'));
    await ok(upload(nurse, PDF));
    sending.end('\r\n--cut--\r\n');
    expect(await status).toBe(201);
  });

  test('is attached once, by its uploader, as its own kind', async () => {
    const file = await ok(upload(caregiver, PNG));
    await expect(attach(nurse, file)).rejects.toMatchObject({ status: 400 });
    await expect(attach(caregiver, file, 'pdf')).rejects.toMatchObject({
      status: 400,
    });
    expect((await attach(caregiver, file, 'photo')).id).toBe(file.id);
    await expect(attach(caregiver, file)).rejects.toMatchObject({
      status: 400,
    });
  });

  test('is removed after a day unless it was attached', async () => {
    const [kept, abandoned] = [
      await ok(upload(nurse, PDF)),
      await ok(upload(nurse, PDF)),
    ];
    await attach(nurse, kept);
    server.clock.advance(24 * 60 + 1);
    await server.runJobs();
    expect(await linkTo(kept)).toMatchObject({ kind: 'pdf' });
    await expect(linkTo(abandoned)).rejects.toMatchObject({ status: 404 });
  });
});

describe('a signed link', () => {
  test('gives the same bytes, never as a page, for five minutes', async () => {
    const { url } = await linkTo(await ok(upload(caregiver, PNG)));
    const reply = await fetch(server.url + url);
    expect(Buffer.from(await reply.arrayBuffer())).toEqual(PNG);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'content-type': 'image/png',
      'content-disposition': 'attachment',
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    server.clock.advance(5);
    expect((await server.anonymous.get(url)).status).toBe(404);
  });

  test('cannot be stood in for by an id or a sign-in', async () => {
    const { id } = await ok(upload(caregiver, PDF));
    for (const path of [
      `/files/${id}`,
      `/files/content?token=${id}`,
      `/files/content?token=${await caregiver.token()}`,
    ])
      expect((await caregiver.get(path)).status).toBe(404);
  });
});

test('the viewer serves its own files and no others', async () => {
  const statusOf = async path =>
    (await server.anonymous.get(`/files/viewer${path}`)).status;
  expect(
    await Promise.all(
      [
        '?language=ms',
        '/page/viewer.js',
        '/pdfjs/pdf.min.mjs',
        '/page/absent.js',
        '/page/..%2Fpackage.json',
      ].map(statusOf),
    ),
  ).toEqual([200, 200, 200, 404, 404]);
});
