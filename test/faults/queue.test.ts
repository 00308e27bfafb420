import { randomUUID } from 'node:crypto';
import { rowsOf } from '@santun/server/platform/database/queries';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  startServer,
} from '../../server/test/index.ts';
import { addOrder, marOf } from '../../server/test/medication.ts';
import { simulatedPhone } from '../support/device.ts';

const WRITES = 1000;
const SEED = 20270301;
const TIMES = ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00'];

const server = await startServer();

async function centreWithDoses(name: string) {
  const centre = await addCentre(server, name);
  const [residents, doses] = [[], []];
  for (let count = 0; count < 6; count++) {
    const resident = await addResident(centre);
    for (const drug of [
      'Amlodipine',
      'Metformin',
      'Senna',
      'Lactulose',
      'Paracetamol',
    ])
      await addOrder(centre.nurse, resident, { drug, times: TIMES });
    residents.push(resident);
    doses.push(...(await marOf(centre.nurse, resident)));
  }
  return { ...centre, residents, doses };
}

const weighted = (weights: Record<string, number>) =>
  fc.oneof(
    ...Object.entries(weights).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );

const steps = fc.sample(
  fc.record({
    before: weighted({
      nothing: 70,
      'wait for sync': 10,
      restart: 5,
      'token expires': 4,
      'change user': 4,
      'change centre': 4,
      'dead spot': 3,
    }),
    kind: fc.constantFrom('dose', 'vitals', 'notes'),
    pick: fc.nat(59),
  }),
  { seed: SEED, numRuns: WRITES, unbiased: true },
);
const fates = fc.sample(
  weighted({ delivered: 76, 'request lost': 10, 'reply lost': 12, portal: 2 }),
  { seed: SEED, numRuns: 4999, unbiased: true },
);

function writeFor(centre, { kind, pick }) {
  const dose = kind === 'dose' && centre.doses.pop();
  if (dose)
    return {
      subject: dose.resident_id,
      url: `/mar/${dose.id}/records`,
      body: { status: 'given', reason: 'Asked for it now' },
    };
  const subject = centre.residents[pick % centre.residents.length].id;
  return kind === 'vitals'
    ? {
        subject,
        url: `/residents/${subject}/vitals`,
        body: { pulse: 55 + pick },
      }
    : {
        subject,
        url: `/residents/${subject}/notes`,
        body: { type: 'clinical', body: `Note ${pick}` },
      };
}

/** A centre's bedside records, in the order of the transactions that stored them. */
const storedAt = centre =>
  server.asSystem(centre.id, scope =>
    rowsOf(
      scope,
      sql`select id, author from (
          select id, author, xmin from notes
          union all select id, recorded_by, xmin from vital_readings
          union all select id, "by", xmin from dose_records
        ) stored (id, author, transaction) order by transaction::text::bigint`,
    ),
  );

test(
  '1,000 writes through a faulty network, restarts and changes of user and centre arrive once each, in order, as their authors',
  { timeout: 600_000 },
  async () => {
    const centres = [
      await centreWithDoses('Kenanga'),
      await centreWithDoses('Padi Emas'),
    ];
    const authors = [
      centres[0].caregiver,
      centres[0].nurse,
      await addMember(server, centres[0].id, 'caregiver', 'Devi'),
    ];
    for (const author of authors)
      await addMember(server, centres[1].id, 'caregiver', author);

    const phone = simulatedPhone(server.url);
    let [author, centre, deadSteps, turn] = [authors[0], centres[0], 0, 0];
    phone.fateOf = ({ url }) =>
      url === '/auth/login'
        ? 'delivered'
        : deadSteps > 0
          ? 'request lost'
          : fates[turn++ % fates.length];
    await phone.signIn(author);

    const events = {
      nothing: () => {},
      'wait for sync': () => phone.queue.flush(),
      restart: () => phone.restart(),
      'token expires': () => server.clock.advance(16),
      'dead spot': pick => (deadSteps = pick % 20),
      'change centre': () => (centre = centres.find(other => other !== centre)),
      async 'change user'(pick) {
        const tokens = await phone.credentials.signInOf(author.id);
        await phone.credentials.replaceSignIn(null);
        await phone.client
          .request({ method: 'POST', url: '/auth/logout', data: tokens })
          .catch(() => {});
        await phone.signIn((author = authors[pick % authors.length]));
      },
    };

    const made = [];
    for (const step of steps) {
      await events[step.before](step.pick);
      const write = {
        ...writeFor(centre, step),
        id: randomUUID(),
        author: { id: author.id },
        centre_id: centre.id,
      };
      await phone.queue.add(write);
      made.push(write);
      deadSteps--;
      // Lets requests get under way, so that events strike in the middle of them.
      await new Promise(resolve => setTimeout(resolve, step.pick % 4));
    }

    deadSteps = 0;
    for (
      let pass = 0;
      pass < WRITES &&
      phone.queue.writes.some(({ state }) => state === 'waiting');
      pass++
    )
      await phone.queue.flush();

    expect(phone.queue.writes.filter(({ state }) => state !== 'sent')).toEqual(
      [],
    );
    for (const each of centres) {
      const expected = made
        .filter(({ centre_id }) => centre_id === each.id)
        .map(({ id, author }) => ({ id, author: author.id }));
      expect(await storedAt(each)).toEqual(expected);
    }
    expect(phone.requests).toContain('/auth/refresh');
    expect(phone.requests.length).toBeGreaterThan(1.2 * WRITES);
  },
);
