import { Agent, request } from 'node:http';
import { withTimeout } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { addCentre, signIn, startServer } from '../../test/index.ts';

const server = await startServer();
const centre = await addCentre(server);
const admin = await signIn(server.url, centre.admin.email, centre.id);

const LARGE = new Blob(['x'.repeat(1_000_000)]);

function statusOf(agent, method, path, headers = {}, body?) {
  const reply = new Promise((resolve, reject) =>
    request(server.url + path, { agent, method, headers }, response =>
      resolve(response.resume().statusCode),
    )
      .on('error', reject)
      .end(body),
  );
  return withTimeout(() => reply, 20_000);
}

test.each([[['sheet']], [['file', 'second']]])(
  'a connection serves its next request after an upload of %j is refused',
  async names => {
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    onTestFinished(() => agent.destroy());
    const form = new FormData();
    for (const name of names) form.append(name, LARGE, 'list.csv');
    const encoded = new Response(form);
    const headers = {
      ...admin.headers,
      ...Object.fromEntries(encoded.headers),
    };
    const body = Buffer.from(await encoded.arrayBuffer());

    expect(await statusOf(agent, 'POST', '/files', headers, body)).toBe(400);
    expect(await statusOf(agent, 'GET', '/health')).toBe(200);
  },
);
