import { once } from 'node:events';
import { request } from 'node:http';
import { HttpAdapterHost } from '@nestjs/core';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import {
  addCentre,
  ok,
  PDF,
  signIn,
  startServer,
  upload,
} from '../../test/index.ts';
import { useUp } from '../../test/rates.ts';
import { Rates } from '../access/rates.ts';
import { Database } from './database/database.ts';
import { LIMITS } from './limits.ts';

const server = await startServer();
const { nurse, caregiver, admin } = await addCentre(server);
beforeEach(() => void server.clock.advance(1));

const nested = (levels: number) => (levels ? [nested(levels - 1)] : 'x');

describe('a request', () => {
  test.each([
    [200, undefined, nested(LIMITS.nesting - 1)],
    [400, 'too_deep', nested(LIMITS.nesting)],
    [200, undefined, 'x'.repeat(LIMITS.bodyBytes - 100)],
    [413, 'too_large', 'x'.repeat(LIMITS.bodyBytes)],
  ])(
    'at the edge of nesting or size gets %i %s',
    async (status, code, more) => {
      const reply = await admin.post('/enquiries/search', {
        text: 'Tan',
        more,
      });
      expect([reply.status, reply.body.code]).toEqual([status, code]);
    },
  );

  test('with too much in its headers is refused', async () => {
    const more = 'x'.repeat(LIMITS.headerBytes);
    expect((await nurse.send('GET', '/me', undefined, { more })).status).toBe(
      431,
    );
  });

  test("that is too slow is left to Node's own deadlines", () => {
    const { headersTimeout, requestTimeout, timeout } = server
      .get(HttpAdapterHost)
      .httpAdapter.getHttpServer();
    expect([headersTimeout, requestTimeout, timeout]).toEqual([
      30_000, 300_000, 120_000,
    ]);
  });

  test('that stalls holds no database connection, however many do', async () => {
    const { headers } = await signIn(server.url, admin.email, admin.centreId);
    for (let count = 0; count < 40; count++) {
      const [path, type] =
        count % 2
          ? ['/files', 'multipart/form-data; boundary=x']
          : ['/residents', 'application/json'];
      const stalled = request(server.url + path, {
        method: 'POST',
        headers: { ...headers, 'content-type': type, expect: '100-continue' },
      });
      await once(stalled, 'continue');
      onTestFinished(() => void stalled.on('error', () => {}).destroy());
    }
    expect((await nurse.get('/residents')).status).toBe(200);
  });
});

describe('past its rate', () => {
  test('a sign-in waits for the next minute, and nobody else does', async () => {
    server.clock.advance(0.25);
    const busy = await signIn(server.url, nurse.email, nurse.centreId);
    await useUp(server, busy.tokens.access_token, { leaving: 1 });
    await ok(busy.get('/me'));
    const { status, body, headers } = await busy.get('/me');
    expect([status, body.code, headers.get('retry-after')]).toEqual([
      429,
      'too_often',
      '45',
    ]);

    await ok(nurse.get('/me'));
    await ok(server.anonymous.get('/info'));
    server.clock.advance(0.75);
    await ok(busy.get('/me'));
  });

  test('an address is refused only what has no sign-in, and never the health check', async () => {
    for (let count = 0; count < LIMITS.requestsAMinutePerAddress; count++)
      server.get(Rates).requestsByAddress.spend('127.0.0.1');
    const ask = async (path, headers?) =>
      (await server.anonymous.send('GET', path, undefined, headers)).status;
    expect(await ask('/info')).toBe(429);
    expect(await ask('/me', { authorization: 'Bearer forged' })).toBe(429);
    expect(await ask('/info', { 'x-forwarded-for': '192.0.2.7' })).toBe(200);
    expect(await ask('/health')).toBe(200);
    await ok(nurse.get('/me'));
  });
});

describe('a socket is closed', () => {
  test('for a frame that is too large', async () => {
    const socket = await nurse.socket();
    socket.send('ping', 'x'.repeat(LIMITS.frameBytes));
    expect(await socket.closed).toBe(1009);
  });

  test('for too many frames', async () => {
    const socket = await nurse.socket();
    for (let count = 0; count < LIMITS.framesAMinutePerSignIn; count++)
      socket.send('ping');
    await expect
      .poll(() => socket.received('pong').length)
      .toBe(LIMITS.framesAMinutePerSignIn);
    socket.send('ping');
    expect(await socket.closed).toBe(4429);
  });

  test('when it falls too far behind with reading', async () => {
    const socket = await admin.socket();
    const frame = { event: 'bulk', data: 'x'.repeat(LIMITS.unreadSocketBytes) };
    // The client shares this thread, so it reads nothing until the loop ends.
    for (let count = 0; count < 40; count++)
      server.get(Database).emit('signal', {
        kind: 'frame',
        centreId: admin.centreId,
        userIds: [admin.id],
        frame,
      });
    expect(await socket.closed).toBe(1006);
  });

  test('when its person already has too many', async () => {
    for (let count = 0; count < LIMITS.socketsPerPerson; count++)
      expect((await caregiver.socket()).received('ready')).toHaveLength(1);
    expect(await (await caregiver.socket()).closed).toBe(4429);
    expect((await nurse.socket()).received('ready')).toHaveLength(1);
  });
});

describe('a browser', () => {
  test.each([
    '/health',
    '/residents',
    '/nowhere',
    '/%zz',
    '/app/',
    '/files/viewer',
  ])('is given the security headers with %s', async path => {
    const { headers } = await server.anonymous.get(path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'cross-origin-resource-policy': 'same-origin',
      'strict-transport-security': expect.stringContaining('max-age='),
    });
    expect(headers.get('content-security-policy').split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self'",
        "style-src 'self' 'unsafe-inline'",
        "object-src 'none'",
        "frame-ancestors 'self'",
      ]),
    );
  });

  test('may not store a reply, nor show it to another site', async () => {
    const { headers } = await nurse.send('GET', '/residents', undefined, {
      origin: 'https://example.com',
    });
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('access-control-allow-origin')).toBeNull();
  });

  test('is never served an upload as a page', async () => {
    const script = '<script>alert(1)</script>';
    for (const page of [`<html>${script}</html>`, `<svg>${script}</svg>`])
      expect((await upload(nurse, page, 'a.png', 'image/png')).body.code).toBe(
        'unsupported_file',
      );

    const { url } = await ok(
      upload(nurse, `${PDF}${script}`, 'a.html', 'text/html'),
    );
    const { headers } = await fetch(new URL(url, server.url));
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
    });
  });
});
