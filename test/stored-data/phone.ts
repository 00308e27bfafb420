import { ModulesContainer } from '@nestjs/core';
import { POLICY } from '@santun/server/access/policy';
import { memberships } from '@santun/server/centres/centres.tables';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { addMember, addResident, ok } from '../../server/test/index.ts';
import { simulatedPhone } from '../support/device.ts';
import { QUEUED_WRITES } from './queued-writes.ts';

/** The patterns of a centre's routes that are marked `queued`. */
async function queuedRoutes(server) {
  const { paths } = await ok(server.anonymous.get('/openapi.json'));
  const handlers = [...server.get(ModulesContainer).values()]
    .flatMap(({ controllers }) => [...controllers.keys()])
    .flatMap(({ name, prototype }) =>
      Object.getOwnPropertyNames(prototype)
        .filter(method => {
          const policy = Reflect.getMetadata(POLICY, prototype[method]);
          return policy?.kind === 'member' && policy.queued;
        })
        .map(method => `${name}_${method}`),
    );
  return Object.keys(paths).filter(route =>
    handlers.includes(paths[route].post?.operationId),
  );
}

/**
 * A shared phone with a sent write, a rejected one, and every kind still waiting:
 * from someone since deactivated, someone signed out and someone signed in.
 */
export async function phoneAfterShift(server, centreId: string) {
  const member = (role: string, name: string) =>
    addMember(server, centreId, role, name);
  const admin = await member('admin', 'Chong Siew Mei');
  const nurse = await member('nurse', 'Anjali a/p Nair');
  const colleague = await member('nurse', 'Goh Li Ting');
  const former = await member('caregiver', 'Rashid bin Omar');
  const caregiver = await member('caregiver', 'Mary anak Ngau');
  const phone = simulatedPhone(server.url);

  async function queue({ id, full_name }, resident, write) {
    await phone.queue.add({
      subject: resident.id,
      summary: { title: resident.name, detail: write.kind },
      author: { id, full_name },
      centre_id: centreId,
      ...write,
    });
    phone.clock.offsetMs += 1000;
    await phone.queue.flush();
  }
  const noted = await addResident({ admin });
  const note = (author, body: string) =>
    queue(author, noted, {
      id: crypto.randomUUID(),
      kind: 'notes.record',
      topic: 'notes',
      url: `/residents/${noted.id}/notes`,
      body: { type: 'clinical', body },
    });

  await phone.signIn(former);
  await note(former, 'Sent at once.');
  await note(former, '');
  await server.asSystem(centreId, ({ db }) =>
    db
      .update(memberships)
      .set({ active: false })
      .where(eq(memberships.user_id, former.id)),
  );
  await note(former, 'Already with the nurses.');

  phone.fateOf = ({ url }) =>
    url === '/auth/login' ? 'delivered' : 'request lost';
  await note(former, 'Still to reach the nurses.');
  for (const author of [caregiver, nurse]) {
    await phone.signIn(author);
    const resident = await addResident({ admin });
    for (const writesFor of QUEUED_WRITES) {
      const scene = { nurse, colleague, author, resident };
      for (const write of await writesFor(scene))
        await queue(author, resident, write);
    }
  }
  phone.queue.stop();

  const routes = await queuedRoutes(server);
  const used = phone.queue.writes.map(({ url }) =>
    url.replace(/[0-9a-f-]{36}[^/]*/g, '{}'),
  );
  expect(routes).toContain('/mar/{id}/records');
  expect(
    routes.filter(route => !used.includes(route.replace(/{\w+}/g, '{}'))),
    'queued routes that have no write in queued-writes.ts',
  ).toEqual([]);
  return phone;
}
